import { startMailbox } from '@upwell/dev/mailbox';
import { startServerProcess } from '@upwell/server/test-support/server-process';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');

/** Runs the production entry points as processes, on an empty database and a real SMTP server. */
export async function startInstallation() {
  const database = await createTestDatabase({ empty: true });
  const mailbox = await startMailbox();
  let server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: mailbox.smtpUrl });

  return {
    url: server.url,
    databaseUrl: database.url,
    mailbox,
    runAdminCommand: (...args) =>
      promisify(execFile)('npm', ['run', 'admin', '--', ...args], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, ...server.environment },
      }),
    async restart() {
      await server.stop();
      server = await startServerProcess(server.environment);
    },
    async stop() {
      await server.stop();
      await mailbox.close();
      await database.drop();
    },
  };
}
