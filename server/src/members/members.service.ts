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
import { DataSource } from 'typeorm';
import * as z from 'zod/mini';
import type { Viewer } from '../access/viewer.js';
import { Settings } from '../core/settings.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';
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
    const { manager } = this.dataSource;
    const member = await manager.findOneByOrFail(MemberEntity, { id: viewer.id });
    const organization = await manager.findOneByOrFail(OrganizationEntity, { id: viewer.orgId });
    return {
      ...toMember(member),
      organization: { id: organization.id, name: organization.name },
      pushOptIn: member.pushOptIn,
      emailOptIn: member.emailOptIn,
      webAppUrl: this.settings.webAppUrl,
    };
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
