import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import type { ImportSummary } from '../member-import/import-plan.js';
import { MemberImportService } from '../member-import/member-import.service.js';
import { InputError } from '../organizations/input-error.js';
import { MembershipService } from '../organizations/membership.service.js';
import { type CommandContext, createDomainOption, getOrganization } from './command-context.js';

function readMemberFile(path: string): Promise<Buffer> {
  return readFile(path).catch((error: Error) => {
    throw new InputError({ file: error.message });
  });
}

function formatSummary(summary: ImportSummary): string {
  return [
    `Members added: ${summary.addedCount}`,
    `Members updated: ${summary.updatedCount}`,
    `Members unchanged: ${summary.unchangedCount}`,
    `Deactivated members skipped: ${summary.deactivatedCount}`,
    `Groups created: ${summary.newGroupCount}`,
  ].join('\n');
}

export function addMemberCommands(
  program: Command,
  { runAction, printProgress }: CommandContext,
): void {
  program
    .command('import-members')
    .description('add and update members and groups from a CSV file')
    .addOption(createDomainOption())
    .argument('<file>', 'UTF-8 CSV with the columns email, name, and optionally role and groups')
    .action((path: string, options: { domain: string }) =>
      runAction(async app => {
        const organization = await getOrganization(app, options.domain);
        const file = await readMemberFile(path);
        const summary = await app
          .get(MemberImportService)
          .importMembers(organization.id, file, (savedCount, totalCount) =>
            printProgress(`Importing: ${savedCount} of ${totalCount}`),
          );
        return formatSummary(summary);
      }),
    );

  program
    .command('change-email')
    .description("change a member's address")
    .argument('<email>', 'the current address')
    .argument('<new-email>', "the new address, in one of the organization's domains")
    .action((email: string, newEmail: string) =>
      runAction(async app => {
        const membership = app.get(MembershipService);
        const member = await membership.getMemberByEmail(email);
        await membership.changeEmail(member.orgId, member.id, newEmail);
        return `Changed ${member.email} to ${newEmail}.`;
      }),
    );
}
