import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { MemberImportModule } from '../member-import/member-import.module.js';
import { OrganizationsModule } from '../organizations/organizations.module.js';
import { StaticFilesModule } from '../pages/static-files.module.js';
import { SsoModule } from '../sso/sso.module.js';
import { PortalCookies } from './portal-cookies.js';
import { PortalGroupsController } from './portal-groups.controller.js';
import { PortalHomeController } from './portal-home.controller.js';
import { PortalImportController } from './portal-import.controller.js';
import { PortalMembersController } from './portal-members.controller.js';
import { PortalSignInController } from './portal-sign-in.controller.js';
import { PortalSsoController } from './portal-sso.controller.js';

/** The server-rendered admin portal. It imports no content module, so it can show no content. */
@Module({
  imports: [AuthModule, MemberImportModule, OrganizationsModule, SsoModule, StaticFilesModule],
  controllers: [
    PortalGroupsController,
    PortalHomeController,
    PortalImportController,
    PortalMembersController,
    PortalSignInController,
    PortalSsoController,
  ],
  providers: [PortalCookies],
})
export class AdminModule {}
