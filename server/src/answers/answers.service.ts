import { Injectable } from '@nestjs/common';
import {
  type Answer,
  ApiError,
  type CreateAnswerRequest,
  FIRST_TERMS_VERSION,
  type Question,
} from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { assertAuthor } from '../access/authorship.js';
import {
  assertOpen,
  QuestionAccess,
  type QuestionTransaction,
  selectQuestionIdOfAnswer,
} from '../access/question-access.js';
import type { ContentViewer } from '../access/viewer.js';
import { AnswerEntity } from '../database/entities/answer.entity.js';
import { insertOnce } from '../database/insert-once.js';
import { queryRow } from '../database/query.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { NotificationPublisher } from '../notifications/notification.publisher.js';
import { buildSearchText } from '../search/search-text.js';
import { AnswerPublisher } from './answer.publisher.js';
import { loadAnswer, lockAnswer } from './answer.queries.js';

function changeAnswerCount(manager: EntityManager, questionId: string, delta: 1 | -1) {
  return queryRow<Pick<Question, 'answerCount' | 'answerCountRevision'>>(
    manager,
    sql`
      UPDATE questions
      SET answer_count = answer_count + ${delta}, answer_count_revision = answer_count_revision + 1
      WHERE id = ${questionId}
      RETURNING answer_count AS "answerCount", answer_count_revision AS "answerCountRevision"`,
  );
}

@Injectable()
export class AnswersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly access: QuestionAccess,
    private readonly publisher: AnswerPublisher,
    private readonly notificationPublisher: NotificationPublisher,
  ) {}

  async getAnswer(viewer: ContentViewer, answerId: string): Promise<Answer> {
    await this.access.requireQuestion(viewer, selectQuestionIdOfAnswer(answerId));
    return loadAnswer(this.dataSource.manager, viewer, answerId);
  }

  createAnswer(viewer: ContentViewer, request: CreateAnswerRequest): Promise<Answer> {
    const { id = randomUUID(), questionId, text, termsVersion = FIRST_TERMS_VERSION } = request;
    const identity = { id, orgId: viewer.orgId, authorId: viewer.id, questionId, text };

    return this.access.runLocked(viewer, questionId, 'shared', async transaction => {
      const { manager, question, now, afterCommit } = transaction;
      const isNew = await insertOnce(manager, AnswerEntity, identity, {
        searchText: buildSearchText(text),
        createdAt: now,
      });
      if (!isNew) return loadAnswer(manager, viewer, id);

      assertOpen(question);
      if (termsVersion !== question.termsVersion) throw new ApiError('terms_changed');
      const answer = await loadAnswer(manager, viewer, id);
      const answerCount = await changeAnswerCount(manager, questionId, 1);
      afterCommit(() => this.publisher.publishCreated(viewer.id, { ...answer, ...answerCount }));
      return answer;
    });
  }

  updateAnswer(viewer: ContentViewer, answerId: string, text: string): Promise<Answer> {
    return this.runAsAuthor(viewer, answerId, async ({ manager, question, now, afterCommit }) => {
      assertOpen(question);
      const { affected } = await manager.update(
        AnswerEntity,
        { id: answerId, text: Not(text) },
        { text, searchText: buildSearchText(text), editedAt: now, revision: () => 'revision + 1' },
      );
      const answer = await loadAnswer(manager, viewer, answerId);
      if (affected) afterCommit(() => this.publisher.publishUpdated(answer));
      return answer;
    });
  }

  deleteAnswer(viewer: ContentViewer, answerId: string): Promise<void> {
    return this.runAsAuthor(viewer, answerId, transaction =>
      this.markDeleted(transaction, answerId),
    );
  }

  /** Deletes for the operator, who needs no access. Throws `gone` if there is nothing to delete. */
  removeAnswer(answerId: string): Promise<void> {
    return runTransaction(this.dataSource, transaction => this.markDeleted(transaction, answerId));
  }

  private async markDeleted(
    { manager, afterCommit }: Transaction,
    answerId: string,
  ): Promise<void> {
    const { questionId, authorId } = await lockAnswer(manager, answerId);
    await manager.update(AnswerEntity, answerId, { status: 'deleted' });
    const answerCount = await changeAnswerCount(manager, questionId, -1);
    afterCommit(() => {
      this.publisher.publishDeleted({ id: answerId, questionId, ...answerCount });
      this.notificationPublisher.publishStale(authorId);
    });
  }

  private runAsAuthor<Result>(
    viewer: ContentViewer,
    answerId: string,
    work: (transaction: QuestionTransaction) => Promise<Result>,
  ): Promise<Result> {
    const questionId = selectQuestionIdOfAnswer(answerId);
    return this.access.runLocked(viewer, questionId, 'shared', async transaction => {
      const { authorId } = await lockAnswer(transaction.manager, answerId);
      assertAuthor({ isMine: authorId === viewer.id });
      return work(transaction);
    });
  }
}
