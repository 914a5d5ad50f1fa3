import { Injectable } from '@nestjs/common';
import type { Member } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { queryRow, queryRows } from '../database/query.js';
import { buildSearchCondition } from '../search/search-text.js';

const PAGE_SIZE = 50;

interface MemberSearch {
  query: string;
  /** Starts at 1. A number past the end selects the last page. */
  pageNumber: number;
  /** The group that `isInGroup` refers to. With an empty `query`, only its members are listed. */
  groupId?: string;
}

interface ListedMember extends Member {
  isDeactivated: boolean;
  isInGroup: boolean;
}

export interface MemberSearchResult {
  members: ListedMember[];
  totalCount: number;
  pageNumber: number;
  pageCount: number;
}

function buildGroupCondition(groupId: string | undefined): Sql {
  if (!groupId) return sql`false`;
  return sql`EXISTS (SELECT FROM group_members WHERE group_id = ${groupId} AND member_id = member.id)`;
}

/** The admin's view of the member list. Unlike the directory, it includes deactivated members. */
@Injectable()
export class MemberSearchService {
  constructor(private readonly dataSource: DataSource) {}

  async searchMembers(orgId: string, search: MemberSearch): Promise<MemberSearchResult> {
    const { manager } = this.dataSource;
    const { query, groupId } = search;
    const isInGroup = buildGroupCondition(groupId);
    const isMatch = groupId && !query ? isInGroup : buildSearchCondition(sql`search_text`, query);
    const matches = sql`members member WHERE org_id = ${orgId} AND ${isMatch}`;

    const { count: totalCount } = await queryRow<{ count: number }>(
      manager,
      sql`SELECT count(*)::int FROM ${matches}`,
    );
    const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
    const pageNumber = Math.min(search.pageNumber, pageCount);
    const members = await queryRows<ListedMember>(
      manager,
      sql`
        SELECT id, display_name AS "displayName", email, role,
          deactivated_at IS NOT NULL AS "isDeactivated", ${isInGroup} AS "isInGroup"
        FROM ${matches}
        ORDER BY search_text, id
        LIMIT ${PAGE_SIZE} OFFSET ${(pageNumber - 1) * PAGE_SIZE}`,
    );
    return { members, totalCount, pageNumber, pageCount };
  }
}
