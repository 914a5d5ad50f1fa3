import { Injectable } from '@nestjs/common';
import { createTextSchema, TEXT_LIMITS } from '@upwell/contract';
import sql from 'sql-template-tag';
import { DataSource, type EntityManager } from 'typeorm';
import { admitToOpenQuestions } from '../access/organization-audience.js';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../core/clock.js';
import { acquireLock } from '../database/advisory-lock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import type { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { SsoIdentityEntity } from '../database/entities/sso-identity.entity.js';
import { listDomains, lockOrganization } from '../organizations/organization-queries.js';
import { buildSearchText } from '../search/search-text.js';
import { type ProviderClaims, readIdentity } from './provider-claims.js';
import { getEmailDomain } from './sso-connections.js';
import { SsoError } from './sso-error.js';

const displayNameSchema = createTextSchema(TEXT_LIMITS.name);

type MemberMatch =
  { kind: 'linked' | 'listed'; memberId: string } | { kind: 'unlisted'; email: string };

function getActiveMemberId(member: MemberEntity): string {
  if (member.deactivatedAt) throw new SsoError('member_deactivated');
  return member.id;
}

/** Finds whom `claims` stand for, within the connection's organization only. Writes nothing. */
async function matchMember(
  manager: EntityManager,
  { orgId, issuer }: SsoConnectionEntity,
  claims: ProviderClaims,
): Promise<MemberMatch> {
  const domains = await listDomains(manager, orgId);
  const { subject, email } = readIdentity(claims, issuer, domains);

  const link = await manager.findOneBy(SsoIdentityEntity, { orgId, issuer, subject });
  if (link) {
    const linkedMember = await manager.findOneByOrFail(MemberEntity, { id: link.memberId });
    return { kind: 'linked', memberId: getActiveMemberId(linkedMember) };
  }

  if (!email) throw new SsoError('email_missing');
  if (!domains.includes(getEmailDomain(email))) throw new SsoError('foreign_domain');
  const member = await manager.findOneBy(MemberEntity, { orgId, email });
  if (!member) return { kind: 'unlisted', email };
  if (await manager.existsBy(SsoIdentityEntity, { memberId: member.id })) {
    throw new SsoError('identity_mismatch');
  }
  return { kind: 'listed', memberId: getActiveMemberId(member) };
}

@Injectable()
export class SsoIdentitiesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
  ) {}

  /** Resolves to the member's id. A first sign-in links the identity, and may create the member. */
  resolveMemberId(connection: SsoConnectionEntity, claims: ProviderClaims): Promise<string> {
    const { orgId, issuer } = connection;
    return this.dataSource.transaction(async manager => {
      // Concurrent first sign-ins of one identity would both try to link it.
      await acquireLock(manager, sql`md5(${orgId + claims.sub})::uuid`, 'exclusive');
      const match = await matchMember(manager, connection, claims);
      if (match.kind === 'linked') return match.memberId;

      const memberId =
        match.kind === 'unlisted'
          ? await this.createMember(manager, connection, match.email, claims.name)
          : match.memberId;
      await manager.insert(SsoIdentityEntity, { memberId, orgId, issuer, subject: claims.sub });
      return memberId;
    });
  }

  /** Links nothing, so a test against the wrong provider needs no operator to undo it. */
  async assertIsMember(
    connection: SsoConnectionEntity,
    claims: ProviderClaims,
    memberId: string,
  ): Promise<void> {
    const match = await matchMember(this.dataSource.manager, connection, claims);
    if (match.kind === 'unlisted' || match.memberId !== memberId) {
      throw new SsoError('wrong_test_account');
    }
  }

  /** For the operator. Also signs the member out. Resolves to the number of links removed. */
  async unlinkMember(memberId: string): Promise<number> {
    const { affected } = await this.dataSource.manager.delete(SsoIdentityEntity, { memberId });
    if (affected) await this.sessions.endMemberSessions(memberId);
    return affected ?? 0;
  }

  /** For the operator, when the provider changes. Resolves to the number of links removed. */
  async unlinkOrganization(orgId: string): Promise<number> {
    const { affected } = await this.dataSource.manager.delete(SsoIdentityEntity, { orgId });
    return affected ?? 0;
  }

  private async createMember(
    manager: EntityManager,
    { orgId, createsMembers }: SsoConnectionEntity,
    email: string,
    nameClaim: unknown,
  ): Promise<string> {
    if (!createsMembers) throw new SsoError('member_not_listed');
    await lockOrganization(manager, orgId);
    const now = this.clock.now();
    const displayName =
      displayNameSchema.safeParse(nameClaim).data ?? email.slice(0, TEXT_LIMITS.name.max);
    const { id } = await manager.save(MemberEntity, {
      orgId,
      email,
      displayName,
      searchText: buildSearchText(displayName, email),
      createdAt: now,
    });
    await admitToOpenQuestions(manager, { orgId, memberCount: 1, now });
    return id;
  }
}
