import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Question } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { assertAuthor } from '../access/authorship.js';
import { QuestionAccess, type QuestionTransaction } from '../access/question-access.js';
import type { ContentViewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { QuestionEntity } from '../database/entities/question.entity.js';
import { queryRows } from '../database/query.js';
import { JobRunner } from '../jobs/job-runner.js';
import { announceQuestionJob } from '../notifications/announcements.service.js';
import { QuestionPublisher } from './question.publisher.js';
import { loadQuestion } from './question.queries.js';

@Injectable()
export class QuestionClosingService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly access: QuestionAccess,
    private readonly publisher: QuestionPublisher,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleEveryMinute('close_due_questions', () => this.closeDueQuestions());
  }

  closeQuestion(viewer: ContentViewer, questionId: string): Promise<Question> {
    return this.access.runLocked(viewer, questionId, 'exclusive', transaction => {
      assertAuthor(transaction.question);
      return this.markClosed(viewer, transaction);
    });
  }

  private async closeDueQuestions(): Promise<void> {
    const dueQuestions = await this.dataSource.manager.find(QuestionEntity, {
      select: { id: true, orgId: true, authorId: true },
      where: { status: 'open', closesAt: LessThanOrEqual(this.clock.now()) },
    });
    for (const { id, orgId, authorId } of dueQuestions) {
      const asker = { id: authorId, orgId };
      await this.access.runLocked(asker, id, 'exclusive', async transaction => {
        // An edit that was still committing may have moved `closesAt`.
        if (!transaction.question.isOpen) await this.markClosed(asker, transaction);
      });
    }
  }

  /** Changes and announces nothing the second time. */
  private async markClosed(
    asker: ContentViewer,
    { manager, question, now, afterCommit }: QuestionTransaction,
  ): Promise<Question> {
    const [update] = await queryRows<{ closedAt: Date }>(
      manager,
      sql`
        UPDATE questions
        SET status = 'closed', closed_at = least(closes_at, ${now}), revision = revision + 1
        WHERE id = ${question.id} AND status = 'open' RETURNING closed_at AS "closedAt"`,
    );
    const closedQuestion = await loadQuestion(manager, asker, question.id, now);
    if (update) {
      // A question that is past `closesAt` was closed by nobody, so the asker is notified too.
      const actorId = question.isOpen ? asker.id : null;
      await announceQuestionJob.enqueue(manager, [
        { questionId: question.id, type: 'closed', actorId },
      ]);
      afterCommit(() => this.publisher.publishClosed(asker.id, closedQuestion, update.closedAt));
    }
    return closedQuestion;
  }
}
