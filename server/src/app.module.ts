import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.js';
import { type CoreDependencies, CoreModule } from './core/core.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { MemberImportModule } from './member-import/member-import.module.js';
import { MembersModule } from './members/members.module.js';
import { OrganizationsModule } from './organizations/organizations.module.js';
import { SignInModule } from './sign-in/sign-in.module.js';
import { SocketsModule } from './sockets/sockets.module.js';

@Module({
  imports: [
    AuthModule,
    HealthModule,
    HttpModule,
    JobsModule,
    MemberImportModule,
    MembersModule,
    OrganizationsModule,
    SignInModule,
    SocketsModule,
  ],
})
export class AppModule {
  static register(dependencies: CoreDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
