import { expect } from '@playwright/test';
import { startMailbox } from '@upwell/dev/mailbox';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import getPort from 'get-port';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');

/** Runs the production entry points as processes, on an empty database and a real SMTP server. */
export async function startInstallation() {
  const database = await createTestDatabase({ empty: true });
  const mailbox = await startMailbox();
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const processOptions = {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      PORT: String(port),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'upwell@example.com',
      SECRET_KEY: randomBytes(32).toString('hex'),
    },
  };
  const serverProcess = spawn(process.execPath, ['server/dist/main.js'], {
    ...processOptions,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(serverProcess, 'exit');

  return {
    url,
    mailbox,
    waitUntilReady: () => expect(() => fetch(`${url}/health`)).toPass(),
    runAdminCommand: (...args) =>
      promisify(execFile)('npm', ['run', 'admin', '--', ...args], processOptions),
    async stop() {
      serverProcess.kill();
      await serverExit;
      await mailbox.close();
      await database.drop();
    },
  };
}
