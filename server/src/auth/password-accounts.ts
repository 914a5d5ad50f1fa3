import type { EntityManager } from 'typeorm';
import { MemberEntity } from '../database/entities/member.entity.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';

/** The member who may use passwords and codes as `email`: active, and with SSO off. */
export function findPasswordAccount(
  manager: EntityManager,
  email: string,
): Promise<MemberEntity | null> {
  return manager
    .createQueryBuilder(MemberEntity, 'member')
    .addSelect('member.passwordHash')
    .innerJoin(OrganizationEntity, 'organization', 'organization.id = member.orgId')
    .where('member.email = :email', { email })
    .andWhere('member.deactivatedAt IS NULL')
    .andWhere('NOT organization.ssoEnabled')
    .getOne();
}
