import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { CANDIDATE_MEMBERS, isVisibleTo } from '../access/question-conditions.js';
import { Clock } from '../core/clock.js';
import { acquireLock } from '../database/advisory-lock.js';
import { queryRows } from '../database/query.js';
import { runTransaction } from '../database/transaction.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Job } from '../jobs/job.js';
import { buildNotificationInsert, type CreatedNotification } from './notification-insert.js';
import { NotificationPublisher } from './notification.publisher.js';
import { type Mailing, queueQuestionMailsJob } from './question-mail.service.js';

interface Announcement extends Mailing {
  actorId: string | null;
}

/** Tells a question's audience that it was posted or closed. Nobody is told the same thing twice. */
export const announceQuestionJob = new Job<Announcement>('announce_question');

@Injectable()
export class AnnouncementsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly publisher: NotificationPublisher,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(announceQuestionJob, payload => this.announceQuestion(payload));
  }

  private announceQuestion({ questionId, type, actorId }: Announcement): Promise<void> {
    return runTransaction(this.dataSource, async ({ manager, afterCommit }) => {
      await acquireLock(manager, questionId, 'shared');
      const recipients = sql`
        SELECT question.org_id, question.id AS question_id, member.id AS recipient_id
        FROM questions question
        JOIN ${CANDIDATE_MEMBERS} member ON ${isVisibleTo({ id: sql`member.id`, orgId: sql`member.org_id` })}
        WHERE question.id = ${questionId} AND member.deactivated_at IS NULL
        ORDER BY member.id`;
      const notifications = await queryRows<CreatedNotification>(
        manager,
        buildNotificationInsert({ type, recipients, actorId, now: this.clock.now() }),
      );
      await queueQuestionMailsJob.enqueue(manager, [{ questionId, type }]);
      afterCommit(() => this.publisher.publishCreated(notifications));
    });
  }
}
