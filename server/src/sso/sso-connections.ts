import type { EntityManager } from 'typeorm';
import { OrganizationDomainEntity } from '../database/entities/organization-domain.entity.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';
import { SsoApprovedIssuerEntity } from '../database/entities/sso-approved-issuer.entity.js';
import { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

export function isSsoEnabled(manager: EntityManager, orgId: string): Promise<boolean> {
  return manager.existsBy(OrganizationEntity, { id: orgId, ssoEnabled: true });
}

export function isIssuerApproved(
  manager: EntityManager,
  { orgId, issuer }: SsoConnectionEntity,
): Promise<boolean> {
  return manager.existsBy(SsoApprovedIssuerEntity, { orgId, issuer });
}

/** Depends on the domain only, so the result does not show whether `email` is a member's. */
export function findEnabledConnection(
  manager: EntityManager,
  email: string,
): Promise<SsoConnectionEntity | null> {
  return manager
    .createQueryBuilder(SsoConnectionEntity, 'connection')
    .innerJoin(OrganizationEntity, 'organization', 'organization.id = connection.orgId')
    .innerJoin(OrganizationDomainEntity, 'domain', 'domain.orgId = connection.orgId')
    .where('domain.domain = :domain', { domain: getEmailDomain(email) })
    .andWhere('organization.ssoEnabled')
    .getOne();
}
