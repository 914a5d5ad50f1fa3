import { Injectable } from '@nestjs/common';
import { QUICK_VOTE_BATCH_SIZE, type UnscoredAnswer } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { QuestionAccess } from '../access/question-access.js';
import type { ContentViewer } from '../access/viewer.js';
import { isUnvotedBy, loadAnswers } from '../answers/answer.queries.js';
import { existsByKey, hideFromPlanner } from '../database/planner.js';
import { queryRows } from '../database/query.js';
import { selectQuickVoteBatch, type VerdictTotals } from './select-batch.js';

interface Candidate extends VerdictTotals {
  id: string;
}

@Injectable()
export class QuickVoteService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly access: QuestionAccess,
  ) {}

  async getBatch(viewer: ContentViewer, questionId: string): Promise<{ items: UnscoredAnswer[] }> {
    const batch = selectQuickVoteBatch(await this.findCandidates(viewer, questionId));
    return {
      items: await loadAnswers(
        this.dataSource.manager,
        viewer,
        batch.map(({ id }) => id),
      ),
    };
  }

  async countBatch(viewer: ContentViewer, questionId: string): Promise<{ count: number }> {
    const candidates = await this.findCandidates(viewer, questionId, QUICK_VOTE_BATCH_SIZE);
    return { count: candidates.length };
  }

  /** Answers that the viewer did not write, and has neither voted on nor skipped. */
  private async findCandidates(
    viewer: ContentViewer,
    questionId: string,
    limit?: number,
  ): Promise<Candidate[]> {
    const question = await this.access.requireQuestion(viewer, questionId);
    if (!question.isOpen) return [];
    return queryRows(
      this.dataSource.manager,
      sql`
        SELECT id, score, verdict_count AS "verdictCount", verdict_sum AS "verdictSum"
        FROM answers answer
        WHERE question_id = ${questionId} AND status = 'active' AND ${isUnvotedBy(viewer)}
          AND NOT ${existsByKey(sql`verdicts`, sql`member_id = ${viewer.id} AND answer_id = answer.id`)}
        LIMIT ${hideFromPlanner(limit, 'int')}`,
      { prepared: true },
    );
  }
}
