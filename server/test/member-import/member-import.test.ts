import { GroupsService, MemberImportService, MembershipService } from '@upwell/server';
import { expect, vi } from 'vitest';
import { postQuestion } from '../support/content.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest
  .extend('newEmail', ({ organization }) => `fay@${organization.domain}`)
  .extend('importRows', ({ server, organization }) => (rows, onProgress) => {
    const file = Buffer.from(['email,name,role,groups', ...rows].join('\n'));
    return server.app.get(MemberImportService).importMembers(organization.id, file, onProgress);
  })
  .extend('readDirectory', ({ server, organization }) => async () => ({
    members: await server.dataSource.sql`
      SELECT * FROM members WHERE org_id = ${organization.id} ORDER BY email`,
    groups: await server.app.get(GroupsService).listGroups(organization.id),
  }));

const buildLargeFileRows = ({ domain }) =>
  Array.from({ length: 2600 }, (_, index) => `p${index}@${domain},Pat,,IT`);

test('adds, updates and counts members', async ({ importRows, newEmail, alice, bob }) => {
  const summary = await importRows([
    `${newEmail},Fay Fox,,Design`,
    `${alice.email},Alicia Archer,admin,`,
    `${bob.email},Bob Baker,member,`,
  ]);

  expect(summary).toEqual({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    deactivatedCount: 0,
    newGroupCount: 1,
  });
  expect((await alice.get('/me')).body).toMatchObject({
    displayName: 'Alicia Archer',
    role: 'admin',
  });
});

test('a second run changes nothing', async ({ importRows, readDirectory, newEmail, alice }) => {
  const rows = [`${newEmail},Fay Fox,admin,Design|IT`, `${alice.email},Alicia,,IT`];
  await importRows(rows);
  const directory = await readDirectory();

  expect(await importRows(rows)).toMatchObject({ unchangedCount: 2, newGroupCount: 0 });
  expect(await readDirectory()).toEqual(directory);
});

test('concurrent runs add each member once', async ({ importRows, newEmail }) => {
  const rows = [`${newEmail},Fay Fox,,Design`];

  const summaries = await Promise.all([importRows(rows), importRows(rows)]);

  expect(summaries.map(summary => summary.addedCount).sort()).toEqual([0, 1]);
});

test('members missing from the file are unchanged', async ({
  importRows,
  readDirectory,
  newEmail,
}) => {
  const { members } = await readDirectory();

  await importRows([`${newEmail},Fay Fox,,`]);

  expect((await readDirectory()).members).toEqual(expect.arrayContaining(members));
});

test('empty cells keep the role and the groups', async ({ importRows, organization, admin }) => {
  await organization.addGroup('Design', [admin]);

  expect(await importRows([`${admin.email},Erin Evans,,`])).toMatchObject({ unchangedCount: 1 });
});

test('group names match without case and accents', async ({
  importRows,
  readDirectory,
  organization,
  alice,
  bob,
}) => {
  await organization.addGroup('Diseño', [alice]);

  await importRows([`${bob.email},Bob Baker,,DISENO|diseño`]);

  expect((await readDirectory()).groups).toMatchObject([{ name: 'Diseño', memberCount: 2 }]);
});

test('a deactivated member is skipped', async ({ server, importRows, readDirectory, bob }) => {
  await server.app.get(MembershipService).deactivateMember(bob.orgId, bob.id);
  const directory = await readDirectory();

  expect(await importRows([`${bob.email},Robert,admin,IT`])).toMatchObject({ deactivatedCount: 1 });
  expect(await readDirectory()).toEqual(directory);
});

test('refuses to demote the last admin', async ({ importRows, admin }) => {
  await expect(importRows([`${admin.email},Erin,member,`])).rejects.toThrow(
    /^Line 2: .* one admin/,
  );
});

test('can replace the last admin with another', async ({ importRows, admin, alice }) => {
  const summary = await importRows([`${admin.email},Erin,member,`, `${alice.email},Alice,admin,`]);

  expect(summary.updatedCount).toBe(2);
});

test('one invalid row stops all rows', async ({
  importRows,
  readDirectory,
  newEmail,
  outsider,
}) => {
  const directory = await readDirectory();

  await expect(importRows([`${newEmail},Fay,,IT`, `${outsider.email},Oscar,,`])).rejects.toThrow(
    'Line 3',
  );

  expect(await readDirectory()).toEqual(directory);
});

test('a failure after the first batch rolls it back', async ({
  importRows,
  readDirectory,
  newEmail,
}) => {
  const directory = await readDirectory();
  const onProgress = () => Promise.reject(new Error('Interrupted'));

  await expect(importRows([`${newEmail},Fay,,IT`], onProgress)).rejects.toThrow('Interrupted');

  expect(await readDirectory()).toEqual(directory);
});

test('reports progress after each batch', async ({ importRows, readDirectory, organization }) => {
  const onProgress = vi.fn();

  await importRows(buildLargeFileRows(organization), onProgress);

  expect(onProgress.mock.calls).toEqual([
    [2500, 2600],
    [2600, 2600],
  ]);
  expect((await readDirectory()).groups).toMatchObject([{ memberCount: 2600 }]);
});

test("a large import refreshes the planner's statistics", async ({
  server,
  importRows,
  organization,
}) => {
  await importRows(buildLargeFileRows(organization));

  const [{ estimate, count }] = await server.dataSource.sql`
    SELECT reltuples AS estimate, (SELECT count(*)::int FROM members)
    FROM pg_class WHERE relname = 'members'`;
  expect(estimate).toBeGreaterThanOrEqual(count - 100);
});

test('new members count in open questions to everyone', async ({ importRows, newEmail, alice }) => {
  const question = await postQuestion(alice);

  await importRows([`${newEmail},Fay,,`, `${alice.email},Alicia,,`]);

  const { body } = await alice.get(`/questions/${question.id}`);
  expect(body.inviteeCount).toBe(question.inviteeCount + 1);
});
