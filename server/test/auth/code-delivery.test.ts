import { expect, test } from 'vitest';
import { createStandardFixture } from '../support/organizations.js';
import { createAuthClient, dumpTables } from '../support/sign-in-test.js';
import { startTestServer } from '../support/test-server.js';

test('a code mail that fails stays queued ahead of other mail, without its code', async ({
  onTestFinished,
}) => {
  const attemptedCodes = [];
  const mailer = {
    async sendMail({ text }) {
      attemptedCodes.push(text.match(/\b\d{8}\b/)[0]);
      throw new Error('SMTP connection refused');
    },
  };
  const server = await startTestServer({ mailer });
  onTestFinished(server.stop);
  const { alice } = await createStandardFixture(server);
  const listFailedJobs = () => server.dataSource.sql`
    SELECT priority < 0 AS "isAheadOfDefault" FROM graphile_worker.jobs WHERE last_error IS NOT NULL`;

  await createAuthClient(server).post('/auth/code', { email: alice.email });

  await expect.poll(listFailedJobs).toEqual([{ isAheadOfDefault: true }]);
  expect(await dumpTables(server, 'graphile_worker._private_jobs')).not.toContain(
    attemptedCodes[0],
  );
});
