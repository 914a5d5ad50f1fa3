import { DataSource, DefaultNamingStrategy } from 'typeorm';
import { migrateJobSchema } from '../jobs/job-schema.js';
import { CONNECTION_OPTIONS } from './connection-options.js';
import { ENTITIES } from './entities/index.js';
import { MIGRATIONS } from './migrations/index.js';

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = await new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    namingStrategy: new SnakeCaseNamingStrategy(),
    installExtensions: false,
    extra: CONNECTION_OPTIONS,
  }).initialize();

  // Instances that start together wait here, then find nothing left to apply.
  await dataSource.transaction(async manager => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await dataSource.runMigrations();
    await migrateJobSchema(databaseUrl);
  });
  return dataSource;
}
