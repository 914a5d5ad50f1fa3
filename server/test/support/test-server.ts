import { createServer, parseSettings } from '@upwell/server';
import getPort from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import { createTestDatabase } from './test-database.js';

/** Runs with the system clock, plus an offset that tests can raise. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    getTimeAfter: durationMs => new Date(Date.now() + offsetMs + durationMs).toISOString(),
    advance: durationMs => void (offsetMs += durationMs),
  };
}

/**
 * Boots the real server on a database of its own, or on `databaseUrl` for a second instance.
 * `environment` adds settings. Any other option replaces the `createServer` option of that name.
 */
export async function startTestServer({ databaseUrl, environment, ...overrides } = {}) {
  const database = databaseUrl ? undefined : await createTestDatabase();
  const port = await getPort();
  const settings = parseSettings({
    DATABASE_URL: databaseUrl ?? database.url,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Upwell <upwell@example.com>',
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
    REQUESTS_PER_MINUTE: '100000',
    ...environment,
  });
  const mails = [];
  const logLines = [];
  const writeLog = (fields, message) => logLines.push(JSON.stringify({ ...fields, message }));
  const options = {
    settings,
    clock: createTestClock(),
    mailer: { sendMail: async mail => void mails.push(mail) },
    logger: { info: writeLog, warn: writeLog, error: writeLog },
    ...overrides,
  };
  const server = await createServer(options);
  const dataSource = server.app.get(DataSource);

  /** Resolves once no job is running or due. */
  async function waitForJobs() {
    const dueJobs = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now() LIMIT 1';
    while ((await dataSource.query(dueJobs)).length > 0) await sleep(15);
  }

  return {
    url: await server.listen(),
    app: server.app,
    clock: options.clock,
    settings,
    dataSource,
    mails,
    logLines,
    waitForJobs,
    /** Runs a job that is scheduled every minute, without waiting for the minute. */
    async runScheduledJob(name) {
      await dataSource.query('SELECT graphile_worker.add_job($1)', [name]);
      await waitForJobs();
    },
    async stop() {
      await server.close();
      await database?.drop();
    },
  };
}
