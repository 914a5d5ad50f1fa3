import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  hasDatabase,
  queryDatabase,
} from '../postgres.js';

// Seeding takes many transactions. This table exists from before the first until after the last.
const MARKER_TABLE = 'sample_data_in_progress';

async function hasTable(databaseName: string, tableName: string): Promise<boolean> {
  const text = 'SELECT WHERE to_regclass($1) IS NOT NULL';
  return (await queryDatabase(databaseName, text, [tableName])).rowCount === 1;
}

async function hasOrganizations(databaseName: string): Promise<boolean> {
  if (!(await hasTable(databaseName, 'organizations'))) return false;
  return (await queryDatabase(databaseName, 'SELECT FROM organizations LIMIT 1')).rowCount === 1;
}

/** Creates the development database if it is missing, and seeds it if it has no organization. */
export async function prepareDatabase({ shouldReset }: { shouldReset: boolean }): Promise<void> {
  const name = getDatabaseName();
  if (shouldReset) await dropDatabase(name);
  if (!(await hasDatabase(name))) await createDatabase(name);

  if (await hasOrganizations(name)) {
    const wasSeedingInterrupted = await hasTable(name, MARKER_TABLE);
    if (!wasSeedingInterrupted) return;
    await queryDatabase(name, 'TRUNCATE organizations CASCADE');
  }

  console.log(`Migrating the database ${name} and adding the sample data...`);
  // Imported here because loading the server takes seconds, and most starts do not seed.
  const { seedSampleData } = await import('../sample-data/seed.js');
  await queryDatabase(name, `CREATE TABLE IF NOT EXISTS ${MARKER_TABLE} ()`);
  await seedSampleData(getDatabaseUrl());
  await queryDatabase(name, `DROP TABLE ${MARKER_TABLE}`);
}
