import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { admitToOpenQuestions } from '../access/organization-audience.js';
import { Clock } from '../core/clock.js';
import { listDomains, lockOrganization } from '../organizations/organization-queries.js';
import { type ImportPlan, type ImportSummary, planImport, summarizePlan } from './import-plan.js';
import {
  insertGroupMembers,
  insertGroups,
  loadDirectory,
  refreshStatistics,
  upsertMembers,
} from './import-queries.js';
import { parseMemberFile } from './member-file.js';

const BATCH_SIZE = 2500;

type ProgressListener = (savedCount: number, totalCount: number) => unknown;

/** Both methods throw an `ImportError` if any line of `file` is invalid. */
@Injectable()
export class MemberImportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Computes what importing `file` would change, and writes nothing. */
  async buildPlan(
    orgId: string,
    file: Uint8Array,
    manager: EntityManager = this.dataSource.manager,
  ): Promise<ImportPlan> {
    const rows = parseMemberFile(file, await listDomains(manager, orgId));
    return planImport(rows, await loadDirectory(manager, orgId));
  }

  /** Applies `file` in one transaction. */
  importMembers(
    orgId: string,
    file: Uint8Array,
    onProgress?: ProgressListener,
  ): Promise<ImportSummary> {
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      const plan = await this.buildPlan(orgId, file, manager);
      const now = this.clock.now();

      await insertGroups(manager, orgId, plan.newGroups);
      for (let offset = 0; offset < plan.changes.length; offset += BATCH_SIZE) {
        const batch = plan.changes.slice(offset, offset + BATCH_SIZE);
        await upsertMembers(manager, orgId, batch, now);
        if (offset === 0 && batch.length === BATCH_SIZE) await refreshStatistics(manager);
        await insertGroupMembers(manager, orgId, batch);
        await onProgress?.(offset + batch.length, plan.changes.length);
      }

      const summary = summarizePlan(plan);
      await admitToOpenQuestions(manager, { orgId, memberCount: summary.addedCount, now });
      return summary;
    });
  }
}
