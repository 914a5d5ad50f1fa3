import type { Command } from 'commander';
import { Settings } from '../core/settings.js';
import type { NewOrganization } from '../organizations/organization-schemas.js';
import { OrganizationsService } from '../organizations/organizations.service.js';
import { type CommandContext, createDomainOption, getOrganization } from './command-context.js';

export function addOrganizationCommands(program: Command, { runAction }: CommandContext): void {
  program
    .command('create-org')
    .description('create an organization and its first admin')
    .requiredOption('--name <name>', "the organization's name")
    .requiredOption('--domain <domain>', 'its email domain, such as example.com')
    .requiredOption('--admin <email>', "the first admin's address, in that domain")
    .option('--admin-name <name>', "the admin's name (default: the address before the @)")
    .action((options: NewOrganization) =>
      runAction(async app => {
        const { organization, admin } = await app
          .get(OrganizationsService)
          .createOrganization(options);
        const { webAppUrl, publicUrl } = app.get(Settings);
        return [
          `Created ${organization.name} with the admin ${admin.email}.`,
          `The admin sets a password at ${webAppUrl} and then signs in at ${publicUrl}/admin`,
        ].join('\n');
      }),
    );

  program
    .command('add-domain')
    .description('add an email domain to an organization')
    .addOption(createDomainOption())
    .argument('<new-domain>', 'the domain to add')
    .action((newDomain: string, options: { domain: string }) =>
      runAction(async app => {
        const organization = await getOrganization(app, options.domain);
        await app.get(OrganizationsService).addDomain(organization.id, newDomain);
        return `Added ${newDomain} to ${organization.name}.`;
      }),
    );
}
