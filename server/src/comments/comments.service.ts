import { Injectable } from '@nestjs/common';
import type { Comment, CreateCommentRequest, Page, PageQuery } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { DataSource, Not } from 'typeorm';
import { assertAuthor } from '../access/authorship.js';
import {
  assertOpen,
  QuestionAccess,
  type QuestionTransaction,
  selectQuestionIdOfAnswer,
  selectQuestionIdOfComment,
} from '../access/question-access.js';
import type { ContentViewer } from '../access/viewer.js';
import { AnswerPublisher } from '../answers/answer.publisher.js';
import { loadAnswer, lockAnswer } from '../answers/answer.queries.js';
import { AnswersService } from '../answers/answers.service.js';
import { AnswerEntity } from '../database/entities/answer.entity.js';
import { CommentEntity } from '../database/entities/comment.entity.js';
import { insertOnce } from '../database/insert-once.js';
import { queryRows } from '../database/query.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { buildPage, decodeCursor, timeCursorSchema, toTimeCursor } from '../http/paging.js';
import {
  buildNotificationInsert,
  type CreatedNotification,
} from '../notifications/notification-insert.js';
import { NotificationPublisher } from '../notifications/notification.publisher.js';
import { CommentPublisher } from './comment.publisher.js';
import { findComments, loadComment, lockComment, toComment } from './comment.queries.js';

@Injectable()
export class CommentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly access: QuestionAccess,
    private readonly answers: AnswersService,
    private readonly publisher: CommentPublisher,
    private readonly answerPublisher: AnswerPublisher,
    private readonly notificationPublisher: NotificationPublisher,
  ) {}

  async listComments(
    viewer: ContentViewer,
    answerId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<Comment>> {
    const answer = await this.answers.getAnswer(viewer, answerId);
    const after = decodeCursor(timeCursorSchema, cursor);
    const isAfterCursor = after
      ? sql`(comment.created_at, comment.id) > (${after.time}, ${after.id})`
      : sql`true`;
    const condition = sql`comment.answer_id = ${answer.id} AND ${isAfterCursor}`;
    const rows = await findComments(this.dataSource.manager, viewer, condition, limit + 1);
    return buildPage(rows, { limit, toItem: toComment, toCursor: toTimeCursor });
  }

  createComment(
    viewer: ContentViewer,
    answerId: string,
    { id = randomUUID(), text }: CreateCommentRequest,
  ): Promise<Comment> {
    const identity = { id, orgId: viewer.orgId, authorId: viewer.id, answerId, text };
    const questionId = selectQuestionIdOfAnswer(answerId);

    return this.access.runLocked(viewer, questionId, 'shared', async transaction => {
      const { manager, question, now, afterCommit } = transaction;
      const answer = await lockAnswer(manager, answerId);
      const isNew = await insertOnce(manager, CommentEntity, identity, { createdAt: now });
      const comment = await loadComment(manager, viewer, id);
      if (!isNew) return comment;

      assertOpen(question);
      afterCommit(() => this.publisher.publishCreated(viewer.id, comment));
      await this.changeCommentCount(transaction, answer, 1);
      const recipients = sql`SELECT org_id, question_id, author_id AS recipient_id FROM answers WHERE id = ${answerId}`;
      const notifications = await queryRows<CreatedNotification>(
        manager,
        buildNotificationInsert({
          type: 'comment',
          recipients,
          actorId: viewer.id,
          answerId,
          commentId: id,
          now,
        }),
      );
      afterCommit(() => this.notificationPublisher.publishCreated(notifications));
      return comment;
    });
  }

  updateComment(viewer: ContentViewer, commentId: string, text: string): Promise<Comment> {
    return this.runAsAuthor(viewer, commentId, async ({ manager, question, now, afterCommit }) => {
      assertOpen(question);
      const { affected } = await manager.update(
        CommentEntity,
        { id: commentId, text: Not(text) },
        { text, editedAt: now, revision: () => 'revision + 1' },
      );
      const comment = await loadComment(manager, viewer, commentId);
      if (affected) afterCommit(() => this.publisher.publishUpdated(comment));
      return comment;
    });
  }

  deleteComment(viewer: ContentViewer, commentId: string): Promise<void> {
    return this.runAsAuthor(viewer, commentId, transaction =>
      this.markDeleted(transaction, commentId),
    );
  }

  /** Deletes for the operator, who needs no access. Throws `gone` if there is nothing to delete. */
  removeComment(commentId: string): Promise<void> {
    return runTransaction(this.dataSource, transaction => this.markDeleted(transaction, commentId));
  }

  private async markDeleted(transaction: Transaction, commentId: string): Promise<void> {
    const { manager, afterCommit } = transaction;
    const { answer } = await lockComment(manager, commentId);
    await manager.update(CommentEntity, commentId, { status: 'deleted' });
    afterCommit(() => {
      this.publisher.publishDeleted({
        id: commentId,
        answerId: answer.id,
        questionId: answer.questionId,
      });
      this.notificationPublisher.publishStale(answer.authorId);
    });
    await this.changeCommentCount(transaction, answer, -1);
  }

  private runAsAuthor<Result>(
    viewer: ContentViewer,
    commentId: string,
    work: (transaction: QuestionTransaction) => Promise<Result>,
  ): Promise<Result> {
    const questionId = selectQuestionIdOfComment(commentId);
    return this.access.runLocked(viewer, questionId, 'shared', async transaction => {
      const { comment } = await lockComment(transaction.manager, commentId);
      assertAuthor({ isMine: comment.authorId === viewer.id });
      return work(transaction);
    });
  }

  private async changeCommentCount(
    { manager, afterCommit }: Transaction,
    lockedAnswer: AnswerEntity,
    delta: 1 | -1,
  ): Promise<void> {
    const { id, authorId, orgId, commentCount, revision } = lockedAnswer;
    await manager.update(AnswerEntity, id, {
      commentCount: commentCount + delta,
      revision: revision + 1,
    });
    const answer = await loadAnswer(manager, { id: authorId, orgId }, id);
    afterCommit(() => this.answerPublisher.publishUpdated(answer));
  }
}
