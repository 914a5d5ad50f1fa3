import { Injectable } from '@nestjs/common';
import { type Answer, type AnswerListQuery, ApiError, type Page } from '@upwell/contract';
import sql, { join, type Sql } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { QuestionAccess } from '../access/question-access.js';
import { isVisibleTo } from '../access/question-conditions.js';
import type { ContentViewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { hideFromPlanner } from '../database/planner.js';
import { queryRows } from '../database/query.js';
import { buildPage } from '../http/paging.js';
import { buildSearchCondition } from '../search/search-text.js';
import { findSimilarIds } from '../search/similarity.js';
import type { AnswerPager } from './answer-pager.js';
import {
  type AnswerRow,
  isUnvotedBy,
  loadAnswers,
  selectAnswerColumns,
  toAnswer,
} from './answer.queries.js';
import { createNewestPager } from './newest-pager.js';
import { createPopularPager } from './popular-pager.js';

function buildFilter(viewer: ContentViewer, { q, filter }: AnswerListQuery): Sql {
  const conditions = [sql`answer.question_id = question.id AND answer.status = 'active'`];
  if (q) conditions.push(buildSearchCondition(sql`answer.search_text`, q));
  if (filter === 'mine') conditions.push(sql`answer.author_id = ${viewer.id}`);
  if (filter === 'unvoted') conditions.push(isUnvotedBy(viewer));
  return join(conditions, ' AND ');
}

@Injectable()
export class AnswerListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly access: QuestionAccess,
  ) {}

  async listAnswers(
    viewer: ContentViewer,
    questionId: string,
    query: AnswerListQuery,
  ): Promise<Page<Answer>> {
    const createPager = query.sort === 'popular' ? createPopularPager : createNewestPager;
    const pager: AnswerPager = createPager({
      filter: buildFilter(viewer, query),
      limit: hideFromPlanner(query.limit + 1, 'int'),
      cursor: query.cursor,
      now: this.clock.now(),
    });

    // One round trip: no row means no access, and one row of nulls means no answers.
    const rows = await queryRows<AnswerRow | { id: null }>(
      this.dataSource.manager,
      sql`
        SELECT ${join([selectAnswerColumns(viewer), ...pager.cursorColumns])}
        FROM questions question LEFT JOIN LATERAL (${pager.page}) answer ON true
        WHERE question.id = ${questionId} AND ${isVisibleTo(viewer)}`,
      { prepared: !query.q },
    );
    if (rows.length === 0) throw new ApiError('no_access');
    const answerRows = rows.filter(row => row.id !== null);
    return buildPage(answerRows, {
      limit: query.limit,
      toItem: toAnswer,
      toCursor: pager.toCursor,
    });
  }

  async findSimilarAnswers(
    viewer: ContentViewer,
    questionId: string,
    text: string,
  ): Promise<{ items: Answer[] }> {
    await this.access.requireQuestion(viewer, questionId);
    const { manager } = this.dataSource;
    const candidates = sql`SELECT id, search_text FROM answers WHERE question_id = ${questionId} AND status = 'active'`;
    const answerIds = await findSimilarIds(manager, text, candidates);
    return { items: await loadAnswers(manager, viewer, answerIds) };
  }
}
