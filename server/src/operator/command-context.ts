import type { INestApplicationContext } from '@nestjs/common';
import { Option } from 'commander';
import type { OrganizationEntity } from '../database/entities/organization.entity.js';
import { OrganizationsService } from '../organizations/organizations.service.js';

export interface CommandContext {
  /** Connects to the database, runs `action`, prints the text that it returns, and disconnects. */
  runAction(action: (app: INestApplicationContext) => Promise<string>): Promise<void>;
  printProgress(text: string): void;
}

export function createDomainOption(): Option {
  return new Option(
    '--domain <domain>',
    "any of the organization's email domains",
  ).makeOptionMandatory();
}

export function getOrganization(
  app: INestApplicationContext,
  domain: string,
): Promise<OrganizationEntity> {
  return app.get(OrganizationsService).getOrganizationByDomain(domain);
}
