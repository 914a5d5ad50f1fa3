import { Injectable } from '@nestjs/common';
import {
  type AudienceCount,
  type AudienceRequest,
  type AudienceSelection,
  type DirectoryResult,
  idSchema,
  type MemberSummary,
  normalizeForSearch,
  type Page,
  type PageQuery,
} from '@upwell/contract';
import sql, { empty } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import * as z from 'zod/mini';
import { countActiveMembers } from '../access/organization-audience.js';
import type { ContentViewer } from '../access/viewer.js';
import { queryRow, queryRows } from '../database/query.js';
import { buildPage, decodeCursor } from '../http/paging.js';
import { buildSearchCondition } from '../search/search-text.js';
import {
  describeSelection,
  type SelectedIds,
  selectExpandedIds,
  validateSelection,
} from './audience-selection.js';
import { findGroups, findMembers } from './directory.queries.js';

const MAX_MEMBER_RESULTS = 20;
const MAX_GROUP_RESULTS = 10;
const MAX_RECENT_AUDIENCES = 3;
const RECENT_QUESTION_COUNT = 50;

const memberCursorSchema = z.object({ id: idSchema });

@Injectable()
export class DirectoryService {
  constructor(private readonly dataSource: DataSource) {}

  async searchDirectory(viewer: ContentViewer, query?: string): Promise<DirectoryResult> {
    const { manager } = this.dataSource;
    if (!query) {
      const condition = sql`id IN (SELECT group_id FROM group_members WHERE member_id = ${viewer.id})`;
      const groups = await findGroups(manager, viewer.orgId, {
        condition,
        limit: MAX_GROUP_RESULTS,
      });
      return { members: [], groups };
    }

    const condition = buildSearchCondition(sql`search_text`, query);
    const prefix = normalizeForSearch(query);
    const isPrefixMatch = sql`starts_with(search_text, ${prefix})`;
    // Matches at the start of the name come first, then those at the start of a word or address.
    const order = sql`
      CASE WHEN ${isPrefixMatch} THEN 0
        WHEN strpos(search_text, ${` ${prefix}`}) > 0 OR strpos(search_text, ${`\n${prefix}`}) > 0 THEN 1
        ELSE 2
      END, search_text`;
    // A letter or two matches most members. An index range then fills the result without ranking them.
    const prefixMatches = await findMembers(manager, viewer.orgId, {
      condition: isPrefixMatch,
      limit: MAX_MEMBER_RESULTS,
    });
    const [members, groups] = await Promise.all([
      prefixMatches.length === MAX_MEMBER_RESULTS
        ? prefixMatches
        : findMembers(manager, viewer.orgId, { condition, order, limit: MAX_MEMBER_RESULTS }),
      findGroups(manager, viewer.orgId, { condition, order, limit: MAX_GROUP_RESULTS }),
    ]);
    return { members, groups };
  }

  async listGroupMembers(
    viewer: ContentViewer,
    groupId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<MemberSummary>> {
    const after = decodeCursor(memberCursorSchema, cursor);
    const afterCursor = after
      ? sql`AND search_text > (SELECT search_text FROM members WHERE id = ${after.id} AND org_id = ${viewer.orgId})`
      : empty;
    const members = await findMembers(this.dataSource.manager, viewer.orgId, {
      condition: sql`id IN (SELECT member_id FROM group_members WHERE group_id = ${groupId}) ${afterCursor}`,
      limit: limit + 1,
    });
    return buildPage(members, { limit, toItem: member => member, toCursor: ({ id }) => ({ id }) });
  }

  async countAudience(viewer: ContentViewer, request: AudienceRequest): Promise<AudienceCount> {
    const { manager } = this.dataSource;
    if (request.audience === 'org') {
      return {
        inviteeCount: await countActiveMembers(manager, viewer.orgId),
        includesViewer: true,
      };
    }
    await validateSelection(manager, viewer.orgId, request);
    return queryRow(
      manager,
      sql`
        SELECT count(*)::int AS "inviteeCount",
          count(*) FILTER (WHERE id = ${viewer.id}) > 0 AS "includesViewer"
        FROM (${selectExpandedIds(request)}) invitee`,
    );
  }

  async listRecentAudiences(viewer: ContentViewer): Promise<{ items: AudienceSelection[] }> {
    const { manager } = this.dataSource;
    const selections = await queryRows<Required<SelectedIds>>(
      manager,
      sql`
        SELECT individual_ids AS "inviteeIds", group_ids AS "groupIds", excluded_ids AS "excludedIds"
        FROM (
          SELECT * FROM questions
          WHERE author_id = ${viewer.id} AND audience = 'selected' AND status <> 'deleted'
          ORDER BY created_at DESC LIMIT ${RECENT_QUESTION_COUNT}
        ) question
        GROUP BY individual_ids, group_ids, excluded_ids
        ORDER BY max(created_at) DESC LIMIT ${MAX_RECENT_AUDIENCES}`,
    );
    const items = await Promise.all(
      selections.map(selection => describeSelection(manager, viewer.orgId, selection)),
    );
    return { items: items.filter(({ groups, members }) => groups.length + members.length > 0) };
  }
}
