import { Injectable } from '@nestjs/common';
import { ApiError, type Dashboard, TOP_ANSWER_COUNT } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { QuestionAccess } from '../access/question-access.js';
import { isInAudience } from '../access/question-conditions.js';
import type { ContentViewer } from '../access/viewer.js';
import { AnswerListService } from '../answers/answer-list.service.js';
import { coalesceCalls } from '../core/coalesce-calls.js';
import { queryRow } from '../database/query.js';

type Totals = Omit<Dashboard, 'topAnswers' | 'participationRate'>;

@Injectable()
export class DashboardService {
  // The totals read every vote, and a whole audience asks for them when a question closes.
  private readonly loadTotals = coalesceCalls(questionId => this.countTotals(questionId));

  constructor(
    private readonly dataSource: DataSource,
    private readonly access: QuestionAccess,
    private readonly answerList: AnswerListService,
  ) {}

  async getDashboard(viewer: ContentViewer, questionId: string): Promise<Dashboard> {
    const question = await this.access.requireQuestion(viewer, questionId);
    if (question.isOpen && !question.isMine) throw new ApiError('results_not_ready');

    const [totals, ranking] = await Promise.all([
      this.loadTotals(questionId),
      this.answerList.listAnswers(viewer, questionId, { sort: 'popular', limit: TOP_ANSWER_COUNT }),
    ]);
    return {
      ...totals,
      topAnswers: ranking.items,
      participationRate: totals.participants / totals.invitees,
    };
  }

  private countTotals(questionId: string): Promise<Totals> {
    return queryRow(
      this.dataSource.manager,
      sql`
        WITH answer AS (
          SELECT id, author_id, up_count + down_count AS vote_count, comment_count
          FROM answers WHERE question_id = ${questionId} AND status = 'active'
        ),
        contributor AS (
          SELECT author_id AS id FROM answer
          UNION SELECT voter_id FROM votes WHERE answer_id = ANY(ARRAY(
            SELECT id FROM answer WHERE vote_count > 0
          ))
          UNION SELECT author_id FROM comments WHERE status = 'active' AND answer_id = ANY(ARRAY(
            SELECT id FROM answer WHERE comment_count > 0
          ))
        )
        SELECT question.invitee_count AS invitees, question.answer_count AS answers,
          (SELECT coalesce(sum(vote_count), 0)::int FROM answer) AS votes,
          (SELECT coalesce(sum(comment_count), 0)::int FROM answer) AS comments,
          (SELECT count(*)::int FROM contributor
            WHERE ${isInAudience({ id: sql`contributor.id`, orgId: sql`question.org_id` })}) AS participants
        FROM questions question WHERE question.id = ${questionId}`,
    );
  }
}
