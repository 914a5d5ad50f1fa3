import type { EntityManager } from 'typeorm';
import { OrganizationDomainEntity } from '../database/entities/organization-domain.entity.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';

/** Serializes changes to one organization's members and groups until the transaction ends. */
export async function lockOrganization(manager: EntityManager, orgId: string): Promise<void> {
  await manager.findOneOrFail(OrganizationEntity, {
    where: { id: orgId },
    lock: { mode: 'for_no_key_update' },
  });
}

export async function listDomains(manager: EntityManager, orgId: string): Promise<string[]> {
  const rows = await manager.find(OrganizationDomainEntity, {
    where: { orgId },
    order: { domain: 'ASC' },
  });
  return rows.map(row => row.domain);
}
