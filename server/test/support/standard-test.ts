import { test as baseTest } from 'vitest';
import { createStandardFixture } from './organizations.js';
import { startTestServer } from './test-server.js';

/** Vitest's `test`, with one server a file and a fresh standard fixture for each test. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer();
    onCleanup(server.stop);
    return server;
  })
  .extend('fixture', ({ server }) => createStandardFixture(server))
  .extend('organization', ({ fixture }) => fixture.organization)
  .extend('otherOrganization', ({ fixture }) => fixture.otherOrganization)
  .extend('alice', ({ fixture }) => fixture.alice)
  .extend('bob', ({ fixture }) => fixture.bob)
  .extend('carol', ({ fixture }) => fixture.carol)
  .extend('dave', ({ fixture }) => fixture.dave)
  .extend('admin', ({ fixture }) => fixture.admin)
  .extend('outsider', ({ fixture }) => fixture.outsider);
