import { Injectable } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { Clock } from '../core/clock.js';
import { acquireLock, type LockMode } from '../database/advisory-lock.js';
import { queryRows } from '../database/query.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { isOpenAt, isVisibleTo } from './question-conditions.js';
import type { ContentViewer } from './viewer.js';

interface AccessibleQuestion {
  id: string;
  isMine: boolean;
  isOpen: boolean;
  termsVersion: number;
}

export interface QuestionTransaction extends Transaction {
  question: AccessibleQuestion;
  now: Date;
}

export function selectQuestionIdOfAnswer(answerId: string | Sql): Sql {
  return sql`(SELECT question_id FROM answers WHERE id = ${answerId})`;
}

export function selectQuestionIdOfComment(commentId: string): Sql {
  return selectQuestionIdOfAnswer(sql`(SELECT answer_id FROM comments WHERE id = ${commentId})`);
}

export function assertOpen(question: { isOpen: boolean }): void {
  if (!question.isOpen) throw new ApiError('question_closed');
}

@Injectable()
export class QuestionAccess {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** An unknown, deleted, foreign or forbidden question throws the same `no_access`. */
  async requireQuestion(
    viewer: ContentViewer,
    questionId: string | Sql,
    manager = this.dataSource.manager,
  ): Promise<AccessibleQuestion> {
    const [question] = await queryRows<AccessibleQuestion>(
      manager,
      sql`
        SELECT id, author_id = ${viewer.id} AS "isMine", terms_version AS "termsVersion",
          ${isOpenAt(this.clock.now())} AS "isOpen"
        FROM questions question WHERE id = ${questionId} AND ${isVisibleTo(viewer)}`,
      { prepared: true },
    );
    if (!question) throw new ApiError('no_access');
    return question;
  }

  /**
   * Locks the question, checks access, then runs `work` in the same transaction. Writes to the
   * question itself lock it `exclusive`, and writes under it `shared`, so a write that races a
   * close or an edit is either counted or refused.
   */
  runLocked<Result>(
    viewer: ContentViewer,
    questionId: string | Sql,
    mode: LockMode,
    work: (transaction: QuestionTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.dataSource, async transaction => {
      await acquireLock(transaction.manager, questionId, mode);
      const now = this.clock.now();
      const question = await this.requireQuestion(viewer, questionId, transaction.manager);
      return work({ ...transaction, question, now });
    });
  }
}
