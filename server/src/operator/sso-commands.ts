import type { Command } from 'commander';
import { MembershipService } from '../organizations/membership.service.js';
import { SsoIdentitiesService } from '../sso/sso-identities.service.js';
import { SsoSettingsService } from '../sso/sso-settings.service.js';
import { type CommandContext, createDomainOption, getOrganization } from './command-context.js';

export function addSsoCommands(program: Command, { runAction }: CommandContext): void {
  program
    .command('approve-issuer')
    .description("let an organization's admins test and switch on an SSO provider")
    .addOption(createDomainOption())
    .argument('<issuer>', "the provider's issuer URL")
    .action((issuer: string, options: { domain: string }) =>
      runAction(async app => {
        const organization = await getOrganization(app, options.domain);
        await app.get(SsoSettingsService).approveIssuer(organization.id, issuer);
        return `Approved ${issuer} for ${organization.name}.`;
      }),
    );

  program
    .command('disable-sso')
    .description('switch SSO off, so that members sign in with a password')
    .addOption(createDomainOption())
    .action((options: { domain: string }) =>
      runAction(async app => {
        const organization = await getOrganization(app, options.domain);
        await app.get(SsoSettingsService).disableSso(organization.id);
        return `SSO is off for ${organization.name}. Members can set a password with a mailed code.`;
      }),
    );

  program
    .command('unlink-member')
    .description("unlink a member's SSO identity, after their account was recreated")
    .argument('<email>', "the member's address")
    .action((email: string) =>
      runAction(async app => {
        const member = await app.get(MembershipService).getMemberByEmail(email);
        return `SSO identities unlinked: ${await app.get(SsoIdentitiesService).unlinkMember(member.id)}`;
      }),
    );

  program
    .command('unlink-org')
    .description("unlink all of an organization's SSO identities, for a new provider")
    .addOption(createDomainOption())
    .action((options: { domain: string }) =>
      runAction(async app => {
        const { id } = await getOrganization(app, options.domain);
        return `SSO identities unlinked: ${await app.get(SsoIdentitiesService).unlinkOrganization(id)}`;
      }),
    );
}
