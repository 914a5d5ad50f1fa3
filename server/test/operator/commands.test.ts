import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished } from 'vitest';
import { test } from './operator-test.js';

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'upwell-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'members.csv');
  await writeFile(path, content);
  return path;
}

async function linkIdentities(server, members) {
  for (const { id, orgId } of members) {
    await server.dataSource.sql`
      INSERT INTO sso_identities (member_id, org_id, issuer, subject)
      VALUES (${id}, ${orgId}, 'https://provider.invalid', ${id})`;
  }
}

test('--help lists the commands', async ({ runCommand }) => {
  expect(await runCommand('--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/create-org.*import-members.*remove-content/s),
  });
});

test('a missing option is named', async ({ runCommand }) => {
  expect(await runCommand('create-org', '--name', 'Acme')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("required option '--domain <domain>'"),
  });
});

test('an unknown organization is named', async ({ runCommand }) => {
  expect(await runCommand('disable-sso', '--domain', 'unknown.example')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: domain: No organization has the domain unknown.example\n',
  });
});

test('create-org creates the first admin', async ({ server, runCommand }) => {
  await runCommand(
    'create-org',
    '--name=Acme',
    '--domain=acme.example',
    '--admin=ana@acme.example',
    '--admin-name=Ana Ruiz',
  );

  const members = await server.dataSource.sql`
    SELECT display_name, role FROM members WHERE email = 'ana@acme.example'`;
  expect(members).toEqual([{ display_name: 'Ana Ruiz', role: 'admin' }]);
});

describe('import-members', () => {
  test('prints progress and a summary', async ({ runCommand, organization: { domain } }) => {
    const path = await writeTemporaryFile(`email,name,groups\nfay@${domain},Fay Fox,Design`);

    expect(await runCommand('import-members', '--domain', domain, path)).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/Members added: 1\n.*Groups created: 1\n/s),
      stderr: 'Importing: 1 of 1\n',
    });
  });

  test('reports an invalid line', async ({ runCommand, organization: { domain } }) => {
    const path = await writeTemporaryFile('email,name\nfay,Fay Fox');

    expect(await runCommand('import-members', '--domain', domain, path)).toMatchObject({
      exitCode: 1,
      stderr: 'error: Nothing was imported.\nLine 2, email "fay": Enter a valid email address.\n',
    });
  });

  test('reports a missing file', async ({ runCommand, organization: { domain } }) => {
    const { stderr } = await runCommand('import-members', '--domain', domain, 'missing.csv');

    expect(stderr).toMatch(/^error: file: ENOENT.*missing\.csv'\n$/);
  });
});

describe('change-email', () => {
  test('accepts a domain only after add-domain', async ({ runCommand, organization, alice }) => {
    expect((await runCommand('change-email', alice.email, 'alice@new.example')).exitCode).toBe(1);

    await runCommand('add-domain', '--domain', organization.domain, 'new.example');
    await runCommand('change-email', alice.email, 'alice@new.example');

    expect((await alice.get('/me')).body.email).toBe('alice@new.example');
  });

  test('revokes a code sent to the old address', async ({ server, runCommand, alice }) => {
    await alice.post('/auth/code', { email: alice.email });
    await server.waitForJobs();
    const [code] = server.mails.find(mail => mail.to === alice.email).text.match(/^\d{8}$/m);
    const email = `new.${alice.email}`;

    await runCommand('change-email', alice.email, email);

    const { body } = await alice.post('/auth/password', {
      email,
      code,
      password: 'seven lanterns on a pier',
    });
    expect(body.fieldIssues).toEqual({ code: { code: 'invalid_code' } });
  });
});

test('approve-issuer approves for one organization', async ({
  server,
  runCommand,
  organization,
}) => {
  await runCommand('approve-issuer', '--domain', organization.domain, 'https://provider.invalid/');

  expect(await server.dataSource.sql`SELECT org_id, issuer FROM sso_approved_issuers`).toEqual([
    { org_id: organization.id, issuer: 'https://provider.invalid' },
  ]);
});

test('disable-sso switches SSO off', async ({
  server,
  runCommand,
  organization: { id, domain },
}) => {
  await server.dataSource.sql`UPDATE organizations SET sso_enabled = true WHERE id = ${id}`;

  await runCommand('disable-sso', '--domain', domain);

  expect(await server.dataSource.sql`SELECT FROM organizations WHERE sso_enabled`).toEqual([]);
});

test('unlink-member unlinks one member', async ({ server, runCommand, alice, bob }) => {
  await linkIdentities(server, [alice, bob]);

  expect((await runCommand('unlink-member', alice.email)).stdout).toContain('unlinked: 1');
});

test('unlink-org unlinks one organization', async ({
  server,
  runCommand,
  organization,
  alice,
  bob,
  outsider,
}) => {
  await linkIdentities(server, [alice, bob, outsider]);

  const { stdout } = await runCommand('unlink-org', '--domain', organization.domain);

  expect(stdout).toContain('unlinked: 2');
});
