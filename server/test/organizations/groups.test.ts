import { GroupsService } from '@upwell/server';
import { expect } from 'vitest';
import { postQuestion } from '../support/content.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest.extend('groups', ({ server }) => server.app.get(GroupsService));

test('refuses a name that differs only in case or accents', async ({ groups, organization }) => {
  await groups.createGroup(organization.id, 'Diseño');

  await expect(groups.createGroup(organization.id, 'DISENO')).rejects.toThrow('Another group');
});

test('a group can be renamed to another spelling of its name', async ({ groups, organization }) => {
  const { id } = await groups.createGroup(organization.id, 'it');

  await groups.renameGroup(organization.id, id, 'IT');

  expect(await groups.listGroups(organization.id)).toEqual([{ id, name: 'IT', memberCount: 0 }]);
});

test('a member who is added twice counts once', async ({ groups, organization, alice }) => {
  const { id } = await organization.addGroup('Design', [alice]);

  await groups.addGroupMember(organization.id, id, alice.id);

  expect(await groups.listGroups(organization.id)).toMatchObject([{ memberCount: 1 }]);
});

test("refuses another organization's member", async ({ groups, organization, outsider }) => {
  const { id } = await groups.createGroup(organization.id, 'Design');

  await expect(groups.addGroupMember(organization.id, id, outsider.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("a deleted group's members keep their invitations", async ({
  groups,
  organization,
  alice,
  bob,
}) => {
  const group = await organization.addGroup('Design', [bob]);
  const question = await postQuestion(alice, { audience: 'selected', groupIds: [group.id] });

  await groups.deleteGroup(organization.id, group.id);

  expect((await bob.get(`/questions/${question.id}`)).status).toBe(200);
});
