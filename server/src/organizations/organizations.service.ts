import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import * as z from 'zod/mini';
import { Clock } from '../core/clock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { OrganizationDomainEntity } from '../database/entities/organization-domain.entity.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';
import { buildSearchText } from '../search/search-text.js';
import { InputError, parseInput } from './input-error.js';
import { findDomainError } from './member-rules.js';
import { listDomains } from './organization-queries.js';
import {
  domainSchema,
  type NewOrganization,
  newOrganizationSchema,
} from './organization-schemas.js';

function parseDomain(domain: string): string {
  return parseInput(z.object({ domain: domainSchema }), { domain }).domain;
}

async function insertDomain(manager: EntityManager, orgId: string, domain: string): Promise<void> {
  if (await manager.existsBy(OrganizationDomainEntity, { domain })) {
    throw new InputError({ domain: `${domain} already belongs to an organization` });
  }
  await manager.insert(OrganizationDomainEntity, { domain, orgId });
}

@Injectable()
export class OrganizationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async createOrganization(
    input: NewOrganization,
  ): Promise<{ organization: OrganizationEntity; admin: MemberEntity }> {
    const { name, domain, admin: email, adminName } = parseInput(newOrganizationSchema, input);
    const domainError = findDomainError(email, [domain]);
    if (domainError) throw new InputError({ admin: domainError });
    const displayName = adminName ?? email.slice(0, email.indexOf('@'));
    const createdAt = this.clock.now();

    return this.dataSource.transaction(async manager => {
      const organization = await manager.save(OrganizationEntity, { name, createdAt });
      await insertDomain(manager, organization.id, domain);
      const admin = manager.create(MemberEntity, {
        orgId: organization.id,
        displayName,
        email,
        searchText: buildSearchText(displayName, email),
        role: 'admin',
        createdAt,
      });
      return { organization, admin: await manager.save(admin) };
    });
  }

  getOrganization(orgId: string): Promise<OrganizationEntity> {
    return this.dataSource.manager.findOneByOrFail(OrganizationEntity, { id: orgId });
  }

  async getOrganizationByDomain(domain: string): Promise<OrganizationEntity> {
    const row = await this.dataSource.manager.findOneBy(OrganizationDomainEntity, {
      domain: parseDomain(domain),
    });
    if (!row) throw new InputError({ domain: `No organization has the domain ${domain}` });
    return this.getOrganization(row.orgId);
  }

  listDomains(orgId: string): Promise<string[]> {
    return listDomains(this.dataSource.manager, orgId);
  }

  async addDomain(orgId: string, domain: string): Promise<void> {
    await insertDomain(this.dataSource.manager, orgId, parseDomain(domain));
  }
}
