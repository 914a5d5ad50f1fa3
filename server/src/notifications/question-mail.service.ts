import { Injectable, type OnModuleInit } from '@nestjs/common';
import { getQuestionPath } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { selectAuthoredColumns } from '../access/authorship.js';
import { CANDIDATE_MEMBERS, isInAudience } from '../access/question-conditions.js';
import { Settings } from '../core/settings.js';
import { queryRows } from '../database/query.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Job } from '../jobs/job.js';
import { Mailer } from '../mail/mailer.js';
import { type MailedQuestion, renderClosingMail, renderInvitationMail } from './question-mail.js';

export interface Mailing {
  questionId: string;
  type: 'invite' | 'closed';
}

interface MailDelivery extends Mailing {
  memberId: string;
}

// Behind in-app notifications, and behind mail that a member is waiting for.
const BULK_PRIORITY = 10;

export const queueQuestionMailsJob = new Job<Mailing>('queue_question_mails', {
  priority: BULK_PRIORITY,
});
const sendQuestionMailJob = new Job<MailDelivery>('send_question_mail', {
  pool: 'mail',
  priority: BULK_PRIORITY,
});

// Exactly the audience, whoever asked: a mail log with one member missing or added would name them.
const IS_RECIPIENT = sql`${isInAudience({ id: sql`member.id`, orgId: sql`member.org_id` })}
  AND question.status <> 'deleted' AND member.deactivated_at IS NULL AND member.email_opt_in`;

@Injectable()
export class QuestionMailService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(queueQuestionMailsJob, payload => this.queueMails(payload));
    this.jobs.registerHandler(sendQuestionMailJob, payload => this.sendMail(payload));
  }

  /** One job a recipient, in random order, so that one bad address stops no others. */
  private queueMails({ questionId, type }: Mailing): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const deliveries = await queryRows<MailDelivery>(
        manager,
        sql`
          WITH queued AS (
            INSERT INTO question_mails (question_id, type, member_id, org_id)
            SELECT question.id, ${type}, member.id, member.org_id
            FROM questions question JOIN ${CANDIDATE_MEMBERS} member ON ${IS_RECIPIENT}
            WHERE question.id = ${questionId} ORDER BY member.id
            ON CONFLICT DO NOTHING
            RETURNING question_id AS "questionId", type, member_id AS "memberId"
          )
          SELECT * FROM queued ORDER BY random()`,
      );
      await sendQuestionMailJob.enqueue(manager, deliveries);
    });
  }

  /** Reads at send time, so a queued mail honours a later removal, opt-out or change of anonymity. */
  private async sendMail({ questionId, type, memberId }: MailDelivery): Promise<void> {
    const [row] = await queryRows<MailedQuestion & { email: string }>(
      this.dataSource.manager,
      sql`
        SELECT ${selectAuthoredColumns('question', { id: memberId })}, member.email, question.title,
          question.details, question.anonymous, question.closes_at AS "closesAt",
          (SELECT name FROM organizations WHERE id = question.org_id) AS "organizationName"
        FROM questions question JOIN members member ON ${IS_RECIPIENT}
        WHERE question.id = ${questionId} AND member.id = ${memberId}`,
      { prepared: true },
    );
    if (!row) return;
    const renderContent = type === 'invite' ? renderInvitationMail : renderClosingMail;
    const url = this.settings.webAppUrl + getQuestionPath(questionId);
    await this.mailer.sendMail({ to: row.email, ...renderContent(row, url) });
  }
}
