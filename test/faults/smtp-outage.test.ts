import { listAll, postQuestionTo } from '@upwell/server/test-support/content';
import { expect } from 'vitest';
import { test } from './support/process-test.js';
import { startTcpProxy } from './support/tcp-proxy.js';

test('invitations that fail during an SMTP outage are mailed once after it', async ({
  startServer,
  database,
  mailbox,
  fixture: { alice, bob, carol },
}) => {
  const proxy = await startTcpProxy(mailbox.smtpUrl);
  await startServer({ SMTP_URL: proxy.url });
  const findFailedJobs = () =>
    database.queryRows('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
  proxy.startOutage();

  await postQuestionTo(alice, [bob, carol]);
  await expect.poll(findFailedJobs).toHaveLength(2);
  expect(await listAll(bob, '/notifications')).toMatchObject([{ type: 'invite' }]);
  proxy.endOutage();

  await expect.poll(findFailedJobs).toHaveLength(0);
  expect(mailbox.mails.map(mail => mail.to).sort()).toEqual([bob.email, carol.email].sort());
});
