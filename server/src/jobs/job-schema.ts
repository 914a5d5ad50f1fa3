import { Logger, runMigrations } from 'graphile-worker';

// A failed migration rejects, so the progress log adds nothing.
const silentLogger = new Logger(() => () => undefined);

export function migrateJobSchema(databaseUrl: string): Promise<void> {
  return runMigrations({ connectionString: databaseUrl, logger: silentLogger });
}
