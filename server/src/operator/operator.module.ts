import { type DynamicModule, Module } from '@nestjs/common';
import { AnswersModule } from '../answers/answers.module.js';
import { CommentsModule } from '../comments/comments.module.js';
import { type CoreDependencies, CoreModule } from '../core/core.module.js';
import { MemberImportModule } from '../member-import/member-import.module.js';
import { OrganizationsModule } from '../organizations/organizations.module.js';
import { QuestionsModule } from '../questions/questions.module.js';
import { SsoModule } from '../sso/sso.module.js';

/** The root module of `npm run admin`, which starts no HTTP listener and no job workers. */
@Module({
  imports: [
    AnswersModule,
    CommentsModule,
    MemberImportModule,
    OrganizationsModule,
    QuestionsModule,
    SsoModule,
  ],
})
export class OperatorModule {
  static register(dependencies: CoreDependencies): DynamicModule {
    return { module: OperatorModule, imports: [CoreModule.register(dependencies)] };
  }
}
