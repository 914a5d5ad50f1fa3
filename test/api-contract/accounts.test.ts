import { profileSchema } from '@upwell/contract';
import { expect } from 'vitest';
import { postQuestion } from '../../app/test/support/fixture';
import { describeContract } from './backends';

const PASSWORD = 'marble otter sings at noon';

describeContract(test => {
  test('a mailed code sets a password that signs in', async ({ backend, alice: { id, email } }) => {
    const client = backend.createClient();
    expect(await client.startSignIn({ email })).toEqual({ mode: 'password' });
    await client.sendCode({ email });
    await backend.waitForJobs();
    await client.setPassword({ email, code: backend.readMailedCode(email), password: PASSWORD });
    await client.signIn({ grant: 'password', email, password: PASSWORD });
    expect(profileSchema.parse(await client.getProfile())).toMatchObject({
      id,
      email,
      role: 'member',
    });
  });

  test('a wrong password is unauthenticated', async ({ backend, alice: { email } }) => {
    await expect(
      backend.createClient().signIn({ grant: 'password', email, password: PASSWORD }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a wrong code is a field error', async ({ backend, alice: { email } }) => {
    await expect(
      backend.createClient().setPassword({ email, code: '00000000', password: PASSWORD }),
    ).rejects.toMatchObject({ fieldIssues: { code: { code: 'invalid_code' } } });
  });

  test('signing out ends both tokens', async ({ alice }) => {
    await alice.signOut();
    await expect(alice.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a profile change leaves the other toggle alone', async ({ alice }) => {
    expect(await alice.updateProfile({ emailOptIn: false })).toMatchObject({
      emailOptIn: false,
      pushOptIn: true,
    });
  });

  test('only an admin lists the members', async ({ backend, alice }) => {
    const admin = await backend.addMember('Erin Evans', { role: 'admin' });
    expect((await admin.listMembers({})).items).toMatchObject([
      { id: alice.id, role: 'member' },
      { id: admin.id, role: 'admin' },
    ]);
    await expect(alice.listMembers({})).rejects.toMatchObject({ code: 'admin_only' });
  });

  test('directory search ignores case and accents', async ({ backend, alice }) => {
    const { id, email } = await backend.addMember('Zoë Núñez');
    expect(await alice.searchDirectory({ q: 'NUNEZ' })).toEqual({
      members: [{ id, email, displayName: 'Zoë Núñez' }],
      groups: [],
    });
  });

  test("an empty directory search gives the viewer's groups", async ({ backend, alice, bob }) => {
    const group = await backend.addGroup('Support', [alice, bob]);
    await backend.addGroup('Sales', [bob]);
    expect(await alice.searchDirectory({})).toEqual({
      members: [],
      groups: [{ id: group.id, name: 'Support', memberCount: 2 }],
    });
  });

  test("a group's members are listed by name", async ({ backend, alice, bob, carol }) => {
    const group = await backend.addGroup('Support', [carol, bob]);
    expect((await alice.listGroupMembers(group.id, {})).items).toMatchObject([
      { id: bob.id },
      { id: carol.id },
    ]);
  });

  test('the head count has each person once', async ({ backend, alice, bob, carol }) => {
    const group = await backend.addGroup('Support', [bob, carol]);
    expect(
      await alice.countAudience({
        audience: 'selected',
        groupIds: [group.id],
        inviteeIds: [bob.id],
      }),
    ).toEqual({ inviteeCount: 2, includesViewer: false });
  });

  test('a selected audience is read back as it was chosen', async ({
    backend,
    alice,
    bob,
    carol,
  }) => {
    const group = await backend.addGroup('Support', [bob, carol]);
    const question = await postQuestion(alice, {
      audience: 'selected',
      groupIds: [group.id],
      excludedIds: [carol.id],
    });
    const expectedSelection = {
      members: [],
      groups: [{ id: group.id, name: 'Support', memberCount: 2 }],
      excludedIds: [carol.id],
    };
    expect(await alice.getQuestionAudience(question.id)).toEqual(expectedSelection);
    expect(await alice.getQuestionSelection(question.id)).toEqual(expectedSelection);
    expect(await alice.listRecentAudiences()).toEqual({ items: [expectedSelection] });
  });
});
