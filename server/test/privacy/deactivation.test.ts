import { expect } from 'vitest';
import { closeQuestion, postAnswer, postQuestion, postQuestionTo } from '../support/content.js';
import { test } from '../support/standard-test.js';

const deactivateMember = (server, member) =>
  server.dataSource.sql`UPDATE members SET deactivated_at = now() WHERE id = ${member.id}`;

test.for([
  ['org', { inviteeCount: 5, activeInviteeCount: 3 }],
  ['selected', { inviteeCount: 2, activeInviteeCount: 1 }],
])(
  'activeInviteeCount of an audience of kind %s leaves out deactivated members',
  async ([audience, expected], { server, alice, bob, carol, dave }) => {
    const question = await postQuestionTo(alice, [bob, carol], { audience, anonymous: true });

    await deactivateMember(server, carol);
    await deactivateMember(server, dave);

    expect((await bob.get(`/questions/${question.id}`)).body).toMatchObject(expected);
  },
);

test('a deactivated member gets no notification or mail', async ({ server, alice, bob }) => {
  await deactivateMember(server, bob);

  await closeQuestion(alice, await postQuestion(alice));
  await server.waitForJobs();

  expect(
    await server.dataSource.sql`SELECT FROM notifications WHERE recipient_id = ${bob.id}`,
  ).toEqual([]);
  expect(server.mails.filter(mail => mail.to === bob.email)).toEqual([]);
});

test('a deactivated participant still counts when the audience widens to everyone', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestionTo(alice, [bob]);
  await postAnswer(bob, question);
  await deactivateMember(server, bob);

  await alice.patch(`/questions/${question.id}`, { audience: 'org' });

  expect((await alice.get(`/questions/${question.id}/dashboard`)).body).toMatchObject({
    participants: 1,
    invitees: 5,
  });
});
