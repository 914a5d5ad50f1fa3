/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { LARKSPUR } from '@upwell/dev/sample-data/organizations';
import { seedSampleData } from '@upwell/dev/sample-data/seed';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { test as baseTest } from './test.js';
import { WEB_EXPORT_DIRECTORY } from './web-export.js';

/** The browser `test` on a server with the sample data. A worker's tests share that data. */
export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await seedSampleData(database.url);
      const server = await startTestServer({
        databaseUrl: database.url,
        webAppDirectory: WEB_EXPORT_DIRECTORY,
      });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async sampleAdmin({ server }, provide) {
    const [member] = await server.dataSource.sql`
      SELECT id FROM members WHERE email = ${LARKSPUR.admin.email}`;
    await provide(member);
  },
});
