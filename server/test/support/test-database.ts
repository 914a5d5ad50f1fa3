import { createDatabase, dropDatabase, getDatabaseUrl } from '@upwell/dev/postgres';
import { openDatabase } from '@upwell/server';
import { randomBytes } from 'node:crypto';

/** A copy of the migrated template if `createTemplateDatabase` has run, otherwise empty. */
export async function createTestDatabase({ empty = false } = {}) {
  const name = `upwell_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, empty ? undefined : process.env.UPWELL_TEMPLATE_DATABASE);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** For a test runner's global setup. Returns the teardown function. */
export async function createTemplateDatabase() {
  const template = await createTestDatabase({ empty: true });
  const dataSource = await openDatabase(template.url);
  await dataSource.destroy();
  process.env.UPWELL_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
