import { type DynamicModule, Module } from '@nestjs/common';
import { AdminModule } from './admin/admin.module.js';
import { AnswersModule } from './answers/answers.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CommentsModule } from './comments/comments.module.js';
import { type CoreDependencies, CoreModule } from './core/core.module.js';
import { DashboardModule } from './dashboard/dashboard.module.js';
import { DirectoryModule } from './directory/directory.module.js';
import { HealthModule } from './health/health.module.js';
import { HelpModule } from './help/help.module.js';
import { HttpModule } from './http/http.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { MembersModule } from './members/members.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { QuestionsModule } from './questions/questions.module.js';
import { QuickVoteModule } from './quick-vote/quick-vote.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { SignInModule } from './sign-in/sign-in.module.js';
import { SocketsModule } from './sockets/sockets.module.js';
import { VotesModule } from './votes/votes.module.js';

@Module({
  imports: [
    AdminModule,
    AnswersModule,
    AuthModule,
    CommentsModule,
    DashboardModule,
    DirectoryModule,
    HealthModule,
    HelpModule,
    HttpModule,
    JobsModule,
    MembersModule,
    NotificationsModule,
    QuestionsModule,
    QuickVoteModule,
    RealtimeModule,
    SignInModule,
    SocketsModule,
    VotesModule,
  ],
})
export class AppModule {
  static register(dependencies: CoreDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
