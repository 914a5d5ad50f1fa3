import { Injectable } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { GroupMemberEntity } from '../database/entities/group-member.entity.js';
import { GroupEntity } from '../database/entities/group.entity.js';
import { queryRows } from '../database/query.js';
import { buildSearchText } from '../search/search-text.js';
import { InputError, parseInput } from './input-error.js';
import { MembershipService } from './membership.service.js';
import { lockOrganization } from './organization-queries.js';
import { groupSchema } from './organization-schemas.js';

export interface ListedGroup {
  id: string;
  name: string;
  memberCount: number;
}

@Injectable()
export class GroupsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly membership: MembershipService,
  ) {}

  listGroups(orgId: string): Promise<ListedGroup[]> {
    return queryRows<ListedGroup>(
      this.dataSource.manager,
      sql`
        SELECT id, name,
          (SELECT count(*)::int FROM group_members WHERE group_id = groups.id) AS "memberCount"
        FROM groups WHERE org_id = ${orgId} ORDER BY search_text`,
    );
  }

  async getGroup(
    orgId: string,
    groupId: string,
    manager = this.dataSource.manager,
  ): Promise<GroupEntity> {
    const group = await manager.findOneBy(GroupEntity, { id: groupId, orgId });
    if (!group) throw new ApiError('not_found');
    return group;
  }

  createGroup(orgId: string, name: string): Promise<GroupEntity> {
    return this.saveGroup(orgId, { name });
  }

  renameGroup(orgId: string, groupId: string, name: string): Promise<GroupEntity> {
    return this.saveGroup(orgId, { id: groupId, name });
  }

  /** Questions keep their invitees, because an audience is expanded when it is saved. */
  deleteGroup(orgId: string, groupId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      await manager.remove(await this.getGroup(orgId, groupId, manager));
    });
  }

  addGroupMember(orgId: string, groupId: string, memberId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      await this.getGroup(orgId, groupId, manager);
      await this.membership.getMember(orgId, memberId, manager);
      await manager.save(GroupMemberEntity, { groupId, memberId, orgId });
    });
  }

  async removeGroupMember(orgId: string, groupId: string, memberId: string): Promise<void> {
    await this.getGroup(orgId, groupId);
    await this.dataSource.manager.delete(GroupMemberEntity, { groupId, memberId });
  }

  private async saveGroup(orgId: string, input: { id?: string; name: string }) {
    const { id } = input;
    const { name } = parseInput(groupSchema, input);
    const searchText = buildSearchText(name);
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      if (id) await this.getGroup(orgId, id, manager);
      const duplicate = await manager.findOneBy(GroupEntity, { orgId, searchText });
      if (duplicate && duplicate.id !== id) {
        throw new InputError({ name: 'Another group already has this name' });
      }
      return manager.save(manager.create(GroupEntity, { id, orgId, name, searchText }));
    });
  }
}
