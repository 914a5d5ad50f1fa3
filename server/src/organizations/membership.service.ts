import { Injectable } from '@nestjs/common';
import { ApiError, emailSchema } from '@upwell/contract';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import * as z from 'zod/mini';
import { admitToOpenQuestions } from '../access/organization-audience.js';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../core/clock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { PasswordCodeEntity } from '../database/entities/password-code.entity.js';
import { buildSearchText } from '../search/search-text.js';
import { InputError, parseInput } from './input-error.js';
import { findDomainError, LAST_ADMIN_ERROR } from './member-rules.js';
import { listDomains, lockOrganization } from './organization-queries.js';
import {
  type MemberChanges,
  memberChangesSchema,
  type NewMember,
  newMemberSchema,
} from './organization-schemas.js';

function parseEmail(email: string): string {
  return parseInput(z.object({ email: emailSchema }), { email }).email;
}

async function assertEmailAvailable(manager: EntityManager, orgId: string, email: string) {
  const domainError = findDomainError(email, await listDomains(manager, orgId));
  if (domainError) throw new InputError({ email: domainError });
  if (await manager.existsBy(MemberEntity, { email })) {
    throw new InputError({ email: `${email} already belongs to a member` });
  }
}

async function assertAdminRemains(manager: EntityManager, orgId: string, errorField: string) {
  const activeAdmins = { orgId, role: 'admin', deactivatedAt: IsNull() } as const;
  if (!(await manager.existsBy(MemberEntity, activeAdmins))) {
    throw new InputError({ [errorField]: LAST_ADMIN_ERROR });
  }
}

/** Adds and changes an organization's members. Callers check that the user may do so. */
@Injectable()
export class MembershipService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
  ) {}

  async getMember(
    orgId: string,
    memberId: string,
    manager = this.dataSource.manager,
  ): Promise<MemberEntity> {
    const member = await manager.findOneBy(MemberEntity, { id: memberId, orgId });
    if (!member) throw new ApiError('not_found');
    return member;
  }

  async getMemberByEmail(email: string): Promise<MemberEntity> {
    const { manager } = this.dataSource;
    const member = await manager.findOneBy(MemberEntity, { email: parseEmail(email) });
    if (!member) throw new InputError({ email: `No member has the address ${email}` });
    return member;
  }

  async addMember(orgId: string, input: NewMember): Promise<MemberEntity> {
    const { email, name, role = 'member' } = parseInput(newMemberSchema, input);
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      await assertEmailAvailable(manager, orgId, email);
      const now = this.clock.now();
      const member = await manager.save(MemberEntity, {
        orgId,
        displayName: name,
        email,
        searchText: buildSearchText(name, email),
        role,
        createdAt: now,
      });
      await admitToOpenQuestions(manager, { orgId, memberCount: 1, now });
      return member;
    });
  }

  async updateMember(orgId: string, memberId: string, input: MemberChanges): Promise<void> {
    const { name, role } = parseInput(memberChangesSchema, input);
    await this.dataSource.transaction(async manager => {
      const { email } = await this.getMemberForUpdate(manager, orgId, memberId);
      const searchText = buildSearchText(name, email);
      await manager.update(MemberEntity, memberId, { displayName: name, role, searchText });
      await assertAdminRemains(manager, orgId, 'role');
    });
  }

  /** For the operator only: an admin who could change an address could sign in as that member. */
  async changeEmail(orgId: string, memberId: string, newEmail: string): Promise<void> {
    const email = parseEmail(newEmail);
    await this.dataSource.transaction(async manager => {
      const { displayName } = await this.getMemberForUpdate(manager, orgId, memberId);
      await assertEmailAvailable(manager, orgId, email);
      const searchText = buildSearchText(displayName, email);
      await manager.update(MemberEntity, memberId, { email, searchText });
      // A pending code went to the old address.
      await manager.delete(PasswordCodeEntity, { memberId });
    });
  }

  deactivateMember(orgId: string, memberId: string): Promise<void> {
    return this.sessions.endMemberSessions(memberId, async manager => {
      const { deactivatedAt } = await this.getMemberForUpdate(manager, orgId, memberId);
      if (deactivatedAt) return;
      await manager.update(MemberEntity, memberId, { deactivatedAt: this.clock.now() });
      await assertAdminRemains(manager, orgId, 'form');
    });
  }

  reactivateMember(orgId: string, memberId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const { deactivatedAt } = await this.getMemberForUpdate(manager, orgId, memberId);
      if (!deactivatedAt) return;
      await manager.update(MemberEntity, memberId, { deactivatedAt: null });
      const now = this.clock.now();
      await admitToOpenQuestions(manager, { orgId, memberCount: 1, now, deactivatedAt });
    });
  }

  private async getMemberForUpdate(manager: EntityManager, orgId: string, memberId: string) {
    await lockOrganization(manager, orgId);
    return this.getMember(orgId, memberId, manager);
  }
}
