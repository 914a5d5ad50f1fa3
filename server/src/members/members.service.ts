import { Injectable } from '@nestjs/common';
import {
  ApiError,
  idSchema,
  type Member,
  opaqueStringSchema,
  type Page,
  type PageQuery,
  type Profile,
  type UpdateProfileRequest,
} from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import * as z from 'zod/mini';
import type { Viewer } from '../access/viewer.js';
import { Settings } from '../core/settings.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { queryRow } from '../database/query.js';
import { buildPage, decodeCursor } from '../http/paging.js';

const memberCursorSchema = z.object({ searchText: opaqueStringSchema, id: idSchema });

function toMember({ id, displayName, email, role }: MemberEntity): Member {
  return { id, displayName, email, role };
}

@Injectable()
export class MembersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
  ) {}

  async getProfile(viewer: Viewer): Promise<Profile> {
    const profile = await queryRow<Omit<Profile, 'webAppUrl'>>(
      this.dataSource.manager,
      sql`
        SELECT id, display_name AS "displayName", email, role,
          push_opt_in AS "pushOptIn", email_opt_in AS "emailOptIn",
          (SELECT json_build_object('id', id, 'name', name) FROM organizations WHERE id = org_id) AS organization
        FROM members WHERE id = ${viewer.id}`,
      { prepared: true },
    );
    return { webAppUrl: this.settings.webAppUrl, ...profile };
  }

  async updateProfile(
    viewer: Viewer,
    { pushOptIn, emailOptIn }: UpdateProfileRequest,
  ): Promise<Profile> {
    if (pushOptIn !== undefined || emailOptIn !== undefined) {
      await this.dataSource.manager.update(MemberEntity, viewer.id, { pushOptIn, emailOptIn });
    }
    return this.getProfile(viewer);
  }

  /** Active members, by name. */
  async listMembers(viewer: Viewer, query: PageQuery): Promise<Page<Member>> {
    if (viewer.role !== 'admin') throw new ApiError('admin_only');
    const cursor = decodeCursor(memberCursorSchema, query.cursor);

    const builder = this.dataSource.manager
      .createQueryBuilder(MemberEntity, 'member')
      .where('member.orgId = :orgId AND member.deactivatedAt IS NULL', { orgId: viewer.orgId })
      .orderBy({ 'member.searchText': 'ASC', 'member.id': 'ASC' })
      .limit(query.limit + 1);
    if (cursor) builder.andWhere('(member.searchText, member.id) > (:searchText, :id)', cursor);

    return buildPage(await builder.getMany(), {
      limit: query.limit,
      toItem: toMember,
      toCursor: ({ searchText, id }) => ({ searchText, id }),
    });
  }
}
