/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
import { startMailbox } from '@upwell/dev/mailbox';
import { createStandardFixture } from '@upwell/server/test-support/organizations';
import { startServerProcess } from '@upwell/server/test-support/server-process';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { Client } from 'pg';
import { test as baseTest } from 'vitest';

/** Vitest's `test`, for tests that run the production build in processes of its own. */
export const test = baseTest
  .extend('mailbox', async ({}, { onCleanup }) => {
    const mailbox = await startMailbox();
    onCleanup(mailbox.close);
    return mailbox;
  })
  .extend('database', async ({}, { onCleanup }) => {
    const { url, drop } = await createTestDatabase();
    const client = new Client(url);
    await client.connect();
    onCleanup(() => client.end().then(drop));
    return { url, queryRows: async (text, values) => (await client.query(text, values)).rows };
  })
  // The server that creates the members is stopped again, so that it runs none of the test's jobs.
  .extend('fixture', async ({ database }) => {
    const server = await startTestServer({ databaseUrl: database.url });
    const fixture = await createStandardFixture(server);
    const voters = await fixture.organization.addMembers(12);
    await server.stop();
    return { ...fixture, voters, port: String(server.settings.port) };
  })
  /** Starts a process on the port that the fixture's members call. */
  .extend('startServer', ({ mailbox, database, fixture }, { onCleanup }) => {
    const servers = [];
    onCleanup(() => Promise.all(servers.map(server => server.stop('SIGKILL'))));
    return async overrides => {
      const server = await startServerProcess({
        DATABASE_URL: database.url,
        SMTP_URL: mailbox.smtpUrl,
        PORT: fixture.port,
        ...overrides,
      });
      servers.push(server);
      return server;
    };
  });
