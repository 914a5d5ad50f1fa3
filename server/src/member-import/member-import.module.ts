import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { ImportUploadsService } from './import-uploads.service.js';
import { MemberImportService } from './member-import.service.js';

const services = [ImportUploadsService, MemberImportService];

@Module({ imports: [JobsModule], providers: services, exports: services })
export class MemberImportModule {}
