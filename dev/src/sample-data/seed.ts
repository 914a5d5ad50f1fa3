import { createServer, parseSettings } from '@upwell/server';
import { setTimeout as sleep } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import { consoleLogger } from '../console-logger.js';
import { SHARED_SERVER_ENVIRONMENT } from '../server-environment.js';
import { createOrganizationClient } from './organization-client.js';
import { BLUEBIRD, LARKSPUR, TIDEWATER } from './organizations.js';
import { seedOrganization } from './seed-organization.js';
import { planTimeline } from './timeline.js';

const MILLISECONDS_PER_HOUR = 3_600_000;
const ORGANIZATIONS_CREATED_AT_HOUR = -2000;

async function waitForJobs(dataSource: DataSource): Promise<void> {
  const dueJobs = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now() LIMIT 1';
  while ((await dataSource.query(dueJobs)).length > 0) await sleep(10);
}

/**
 * Migrates the database and adds the sample organizations. Their history is replayed against a
 * temporary server whose clock is set back, so counts and notifications are the server's own.
 */
export async function seedSampleData(databaseUrl: string): Promise<void> {
  const startTime = Date.now();
  const getDate = (hour: number) => new Date(startTime + hour * MILLISECONDS_PER_HOUR);
  let currentHour = ORGANIZATIONS_CREATED_AT_HOUR;
  const { app, listen, close } = await createServer({
    settings: parseSettings({
      ...SHARED_SERVER_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'http://localhost',
      PORT: '0',
      SMTP_URL: 'smtp://localhost',
    }),
    clock: { now: () => getDate(currentHour) },
    mailer: { sendMail: async () => undefined },
    logger: consoleLogger,
  });

  try {
    const serverUrl = await listen();
    await seedOrganization(app, BLUEBIRD);
    await seedOrganization(app, TIDEWATER);
    const larkspurId = await seedOrganization(app, LARKSPUR);
    const { getId, sendRequest } = await createOrganizationClient(app, serverUrl, larkspurId);
    const requests = planTimeline({ getId, getDate });
    for (const hour of new Set(requests.map(request => request.hour))) {
      currentHour = hour;
      await Promise.all(requests.filter(request => request.hour === hour).map(sendRequest));
      await waitForJobs(app.get(DataSource));
    }
  } finally {
    await close();
  }
}
