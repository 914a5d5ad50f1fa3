import { expect, onTestFinished } from 'vitest';
import {
  castVote,
  closeQuestion,
  listAll,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { createStandardFixture } from '../support/organizations.js';
import { test } from '../support/standard-test.js';
import { startTestServer } from '../support/test-server.js';

async function getMails(server, question) {
  await server.waitForJobs();
  return server.mails.filter(mail => mail.text.includes(question.id));
}

const getRecipients = mails => mails.map(mail => mail.to).sort();

async function startServerWithMailer(sendMail) {
  const server = await startTestServer({ mailer: { sendMail } });
  onTestFinished(server.stop);
  return { server, ...(await createStandardFixture(server)) };
}

test('an asker inside the audience gets the same mail as the others', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestionTo(alice, [alice, bob], { anonymous: true });

  const [first, second] = await getMails(server, question);

  expect(getRecipients([first, second])).toEqual([alice.email, bob.email]);
  expect(second).toEqual({ ...first, to: second.to });
});

test('only invitations and closings are mailed, and only to the audience', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestionTo(alice, [bob], { title: 'Any ideas?' });
  const answer = await postAnswer(bob, question);
  await castVote(alice, answer);
  await postComment(alice, answer);
  await server.waitForJobs();
  await closeQuestion(alice, question);

  expect(await getMails(server, question)).toMatchObject([
    { to: bob.email, subject: 'New question: Any ideas?' },
    { to: bob.email, subject: 'Question closed: Any ideas?' },
  ]);
});

test('a member who turned email off gets none', async ({ server, alice, bob, carol }) => {
  await bob.patch('/me', { emailOptIn: false });

  const question = await postQuestionTo(alice, [bob, carol]);

  expect(getRecipients(await getMails(server, question))).toEqual([carol.email]);
});

test('a title stays text in both parts of the mail', async ({ server, alice, bob }) => {
  const title = "<img src=x> {{count}} $t(a) 100%_'";

  const [mail] = await getMails(server, await postQuestionTo(alice, [bob], { title }));

  expect(mail.text).toContain(title);
  expect(mail.html).toContain('&lt;img src=x&gt; {{count}} $t(a) 100%_&#39;');
  expect(mail.html).not.toContain('<img');
});

test('a refused address stops no other mail', async () => {
  const recipients = [];
  const { alice, bob } = await startServerWithMailer(async ({ to }) => {
    if (to === bob.email) throw new Error('550 mailbox unavailable');
    recipients.push(to);
  });

  await postQuestion(alice);

  await expect.poll(() => recipients).toHaveLength(4);
});

test('a stalled mail server does not delay in-app invitations', async () => {
  let resumeMail;
  const stalledSend = new Promise(resolve => (resumeMail = resolve));
  const { alice, bob } = await startServerWithMailer(() => stalledSend);
  onTestFinished(() => resumeMail());

  for (const count of [1, 2, 3]) {
    await postQuestion(alice);
    await expect.poll(() => listAll(bob, '/notifications')).toHaveLength(count);
  }
});
