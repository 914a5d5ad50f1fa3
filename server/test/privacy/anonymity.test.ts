import { expect } from 'vitest';
import {
  castVote,
  closeQuestion,
  postAnswer,
  postComment,
  postQuestionTo,
} from '../support/content.js';
import { connectToQuestion } from '../support/socket-client.js';
import { test } from '../support/standard-test.js';

test('no response, cursor, socket frame, mail or log line identifies an author or voter', async ({
  server,
  organization,
  alice,
  bob,
  carol,
  admin,
}) => {
  const group = await organization.addGroup('Platform Team', [alice, bob, carol, admin]);
  const question = await postQuestionTo(alice, [], { anonymous: true, groupIds: [group.id] });
  const clients = await Promise.all(
    [bob, admin].map(member => connectToQuestion(server, member, question)),
  );
  const answer = await postAnswer(bob, question);
  await postAnswer(carol, question);
  const comment = await postComment(carol, answer);
  await postComment(bob, answer);
  await castVote(carol, answer);
  await bob.patch(`/answers/${answer.id}`, { text: 'Edited answer' });
  await carol.patch(`/comments/${comment.id}`, { text: 'Edited comment' });
  await alice.patch(`/questions/${question.id}`, { details: 'Edited details' });
  // A failed write is the only request that is logged.
  await server.dataSource.query(`ALTER TABLE comments ADD CHECK (text <> 'Failing comment')`);
  await expect(postComment(bob, answer, 'Failing comment')).rejects.toThrow('internal');
  const responses = [await admin.get(`/questions/${question.id}/quick-vote`)];
  await closeQuestion(alice, question);
  await server.waitForJobs();
  await Promise.all(clients.map(client => client.waitForEvent('vote:update')));

  const paths = [
    '/questions',
    `/questions/${question.id}`,
    `/questions/${question.id}/answers`,
    `/questions/${question.id}/dashboard`,
    `/answers/${answer.id}`,
    `/answers/${answer.id}/comments`,
    '/notifications',
  ];
  for (const member of [bob, admin]) {
    for (const path of paths) responses.push(await member.get(path, { tab: 'closed', limit: 1 }));
  }
  const output = JSON.stringify({
    bodies: responses.map(({ body }) => body),
    cursors: responses.map(({ body }) =>
      Buffer.from(body.nextCursor ?? '', 'base64url').toString(),
    ),
    frames: clients.map(client => client.events),
    mails: server.mails.map(({ to, ...content }) => content),
    logLines: server.logLines,
  });

  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  expect(server.logLines.join()).toContain('Request failed');
  const identifiers = [alice, bob, carol].flatMap(({ id, displayName, email, token }) => [
    id,
    displayName,
    email,
    token,
  ]);
  for (const secret of [...identifiers, 'authorId', 'voterId', group.name, 'Failing comment']) {
    expect(output).not.toContain(secret);
  }
});

test('an invitee of a named question sees its groups and head count but not its invitees', async ({
  organization,
  alice,
  bob,
  carol,
}) => {
  const group = await organization.addGroup('Design', [bob]);
  const question = await postQuestionTo(alice, [carol], { groupIds: [group.id] });

  const { body } = await bob.get(`/questions/${question.id}`);

  expect(body).toMatchObject({ groupNames: ['Design'], inviteeCount: 2 });
  expect(body).not.toHaveProperty('inviteeIds');
});

test('responses forbid caching', async ({ alice }) => {
  expect((await alice.get('/questions')).headers.get('cache-control')).toBe('no-store');
});
