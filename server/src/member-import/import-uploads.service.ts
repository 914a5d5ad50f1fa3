import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import { sub } from 'date-fns/sub';
import { randomUUID } from 'node:crypto';
import { DataSource, LessThan, Not } from 'typeorm';
import { Clock } from '../core/clock.js';
import { ImportUploadEntity } from '../database/entities/import-upload.entity.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Job } from '../jobs/job.js';
import { ImportError } from './import-error.js';
import { type ImportPlan, type MemberChange, summarizePlan } from './import-plan.js';
import { MemberImportService } from './member-import.service.js';

const MAX_PREVIEW_ENTRIES = 100;
const UPLOAD_RETENTION = { hours: 1 };

const importJob = new Job<{ uploadId: string }>('import_members');

/** Role changes are the most important to review, then other changes to existing members. */
function getPreviewPriority({ before, after }: MemberChange): number {
  if (after.role !== (before?.role ?? 'member')) return 2;
  return before ? 1 : 0;
}

function buildPreview({ changes, newGroups }: ImportPlan): ImportUploadEntity['preview'] {
  return {
    changes: changes
      .toSorted((first, second) => getPreviewPriority(second) - getPreviewPriority(first))
      .slice(0, MAX_PREVIEW_ENTRIES),
    newGroups: newGroups.slice(0, MAX_PREVIEW_ENTRIES),
  };
}

/** The portal's import: an upload is previewed, confirmed, and then applied by a job. */
@Injectable()
export class ImportUploadsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobRunner: JobRunner,
    private readonly memberImport: MemberImportService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(importJob, ({ uploadId }) => this.runImport(uploadId));
    this.jobRunner.scheduleEveryMinute('delete_expired_uploads', () => this.deleteExpiredUploads());
  }

  /** Resolves to the upload's id. An invalid file throws an `ImportError` and is not stored. */
  async createUpload(orgId: string, file: Buffer): Promise<string> {
    const plan = await this.memberImport.buildPlan(orgId, file);
    const id = randomUUID();
    await this.dataSource.manager.insert(ImportUploadEntity, {
      id,
      orgId,
      file,
      preview: buildPreview(plan),
      summary: summarizePlan(plan),
      createdAt: this.clock.now(),
    });
    return id;
  }

  async getUpload(orgId: string, id: string): Promise<ImportUploadEntity> {
    const upload = await this.dataSource.manager.findOneBy(ImportUploadEntity, { id, orgId });
    if (!upload) throw new ApiError('not_found');
    return upload;
  }

  /** Does nothing if the upload has been confirmed already. */
  async confirmUpload(orgId: string, id: string): Promise<void> {
    await this.getUpload(orgId, id);
    await this.dataSource.transaction(async manager => {
      const { affected } = await manager.update(
        ImportUploadEntity,
        { id, status: 'preview' },
        { status: 'running' },
      );
      if (affected) await importJob.enqueue(manager, [{ uploadId: id }]);
    });
  }

  private async runImport(id: string): Promise<void> {
    const uploads = this.dataSource.getRepository(ImportUploadEntity);
    const upload = await uploads.findOne({ select: { orgId: true, file: true }, where: { id } });
    if (!upload?.file) return;

    try {
      const summary = await this.memberImport.importMembers(upload.orgId, upload.file, savedCount =>
        uploads.update(id, { savedCount }),
      );
      await uploads.update(id, { status: 'succeeded', summary, file: null });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      await uploads.update(id, { status: 'failed', problems: error.problems, file: null });
    }
  }

  private async deleteExpiredUploads(): Promise<void> {
    await this.dataSource.manager.delete(ImportUploadEntity, {
      status: Not('running'),
      createdAt: LessThan(sub(this.clock.now(), UPLOAD_RETENTION)),
    });
  }
}
