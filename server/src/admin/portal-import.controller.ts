import { Get, HttpStatus, Post, UploadedFile } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-fastify/multipart';
import { IdParam } from '../http/decorators.js';
import { ImportError } from '../member-import/import-error.js';
import { IMPORT_LIMIT_MESSAGE, MAX_IMPORT_BYTES } from '../member-import/import-limits.js';
import { ImportUploadsService } from '../member-import/import-uploads.service.js';
import { PortalController } from './portal-controller.js';
import { CurrentPage, PortalPage } from './portal-page.js';

const PROGRESS_REFRESH_SECONDS = 1;

const FileParser = FileInterceptor('file', { limits: { fileSize: MAX_IMPORT_BYTES } });

function renderUploadForm(page: PortalPage, problems: string[]): string {
  return page.renderView('import', { problems, limitMessage: IMPORT_LIMIT_MESSAGE });
}

@PortalController('admin/import', FileParser)
export class PortalImportController {
  constructor(private readonly uploads: ImportUploadsService) {}

  @Get()
  showUploadForm(@CurrentPage() page: PortalPage) {
    return renderUploadForm(page, []);
  }

  @Post()
  async uploadFile(@CurrentPage() page: PortalPage, @UploadedFile() file?: { buffer: Buffer }) {
    try {
      if (!file) throw new ImportError(['Choose a CSV file.']);
      const id = await this.uploads.createUpload(page.orgId, file.buffer);
      return page.redirectTo(`/admin/import/${id}`);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      page.reply.status(HttpStatus.BAD_REQUEST);
      return renderUploadForm(page, error.problems);
    }
  }

  @Get(':id')
  async showUpload(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    const upload = await this.uploads.getUpload(page.orgId, id);
    const changeCount = upload.summary.addedCount + upload.summary.updatedCount;
    switch (upload.status) {
      case 'preview':
        return page.renderView('import-preview', { upload, changeCount });
      case 'running':
        page.reply.header('refresh', PROGRESS_REFRESH_SECONDS);
        return page.renderView('import-progress', { upload, changeCount });
      case 'succeeded':
        return page.renderView('import-result', { upload });
      case 'failed':
        return renderUploadForm(page, upload.problems);
    }
  }

  @Post(':id')
  async confirmUpload(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    await this.uploads.confirmUpload(page.orgId, id);
    return page.redirectTo(`/admin/import/${id}`);
  }
}
