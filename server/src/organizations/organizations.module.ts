import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { GroupsService } from './groups.service.js';
import { MemberSearchService } from './member-search.service.js';
import { MembershipService } from './membership.service.js';
import { OrganizationsService } from './organizations.service.js';
import { WelcomeMailService } from './welcome-mail.service.js';

const services = [
  GroupsService,
  MemberSearchService,
  MembershipService,
  OrganizationsService,
  WelcomeMailService,
];

@Module({ imports: [AuthModule, JobsModule], providers: services, exports: services })
export class OrganizationsModule {}
