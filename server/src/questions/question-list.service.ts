import { Injectable } from '@nestjs/common';
import type {
  Page,
  Question,
  QuestionListQuery,
  QuestionTab,
  SimilarQuestions,
} from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import * as z from 'zod/mini';
import { isOpenAt, isVisibleTo } from '../access/question-conditions.js';
import type { ContentViewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { hideFromPlanner } from '../database/planner.js';
import { queryRows } from '../database/query.js';
import { buildPage, decodeCursor, timeCursorSchema } from '../http/paging.js';
import { buildSearchCondition } from '../search/search-text.js';
import { findSimilarIds } from '../search/similarity.js';
import { selectQuestionPage, selectQuestionPageByAudience } from './question-page.js';
import { type QuestionRow, selectQuestions, toQuestion } from './question.queries.js';

type Section = Question['status'];

/** A tab lists its sections in turn. Each section has an index for its order. */
const TAB_SECTIONS: Record<QuestionTab, Section[]> = {
  invited: ['open'],
  mine: ['open', 'closed'],
  closed: ['closed'],
};

const SECTION_SORT_TIMES: Record<Section, Sql> = {
  open: sql`question.created_at`,
  closed: sql`coalesce(question.closed_at, question.closes_at)`,
};

const cursorSchema = z.extend(timeCursorSchema, { section: z.enum(['open', 'closed']) });

function toCursor({ id, createdAt, closedAt }: QuestionRow): z.input<typeof cursorSchema> {
  return { section: closedAt ? 'closed' : 'open', time: (closedAt ?? createdAt).getTime(), id };
}

function buildAuthorCondition(viewer: ContentViewer, tab: QuestionTab): Sql {
  if (tab === 'invited') return sql`question.author_id <> ${viewer.id}`;
  return tab === 'mine' ? sql`question.author_id = ${viewer.id}` : sql`true`;
}

@Injectable()
export class QuestionListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listQuestions(
    viewer: ContentViewer,
    { tab, q, cursor, limit }: QuestionListQuery,
  ): Promise<Page<Question>> {
    const after = decodeCursor(cursorSchema, cursor);
    const now = this.clock.now();
    const sections = TAB_SECTIONS[tab].filter(
      section => section === 'closed' || after?.section !== 'closed',
    );

    const { manager } = this.dataSource;
    const selectPage = tab === 'mine' ? selectQuestionPage : selectQuestionPageByAudience;
    const rows: QuestionRow[] = [];
    for (const section of sections) {
      if (rows.length > limit) break;
      const sortTime = SECTION_SORT_TIMES[section];
      const order = sql`ORDER BY ${sortTime} DESC, question.id DESC`;
      // The time bound skips the index entries of open questions that have a closing date.
      const isInSection =
        section === 'open' ? isOpenAt(now) : sql`NOT ${isOpenAt(now)} AND ${sortTime} <= ${now}`;
      const isAfterCursor =
        after?.section === section
          ? sql`(${sortTime}, question.id) < (${after.time}, ${after.id})`
          : sql`true`;
      const page = selectPage({
        viewer,
        filter: sql`${isVisibleTo(viewer)} AND ${buildAuthorCondition(viewer, tab)} AND ${isInSection}
          AND ${buildSearchCondition(sql`question.search_text`, q)} AND ${isAfterCursor}`,
        order,
        limit: hideFromPlanner(limit + 1 - rows.length, 'int'),
      });
      const statement = sql`${selectQuestions(viewer, now, page)} ${order}`;
      rows.push(...(await queryRows<QuestionRow>(manager, statement, { prepared: !q })));
    }
    return buildPage(rows, { limit, toItem: toQuestion, toCursor });
  }

  async findSimilarQuestions(viewer: ContentViewer, title: string): Promise<SimilarQuestions> {
    const { manager } = this.dataSource;
    const openTitles = sql`
      SELECT id, split_part(search_text, ${'\n'}, 1) AS search_text FROM questions question
      WHERE ${isVisibleTo(viewer)} AND ${isOpenAt(this.clock.now())}`;
    const ids = await findSimilarIds(manager, title, openTitles);
    const items = await queryRows<SimilarQuestions['items'][number]>(
      manager,
      sql`SELECT id, title FROM questions WHERE id = ANY(${ids}) ORDER BY array_position(${ids}, id)`,
    );
    return { items };
  }
}
