import { Client, DatabaseError, escapeIdentifier, type QueryResult } from 'pg';
import { SetupError } from './setup-error.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/upwell_dev';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECT_TIMEOUT_MS = 4000;
const INSUFFICIENT_PRIVILEGE = '42501';
const DATABASE_URL_ADVICE =
  'Set DATABASE_URL to a running server and a role that may create databases, for example:\n' +
  '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/upwell_dev';

/** `DATABASE_URL` or the development default, pointed at `databaseName` if that is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres') || !/^\/./.test(url.pathname)) {
    throw new SetupError(
      `DATABASE_URL is not a postgres:// URL with a database name.\n${DATABASE_URL_ADVICE}`,
    );
  }
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(): string {
  return decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase(
  databaseName: string,
  text: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const throwSetupError = (error: Error & { code?: string }): never => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as ${client.user}: ` +
        `${error.message || error.code}\n${DATABASE_URL_ADVICE}`,
    );
  };

  await client.connect().catch(throwSetupError);
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throwSetupError(error);
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function checkConnection(): Promise<void> {
  await queryDatabase(MAINTENANCE_DATABASE, 'SELECT');
}

export async function hasDatabase(name: string): Promise<boolean> {
  const text = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await queryDatabase(MAINTENANCE_DATABASE, text, [name]);
  return rowCount === 1;
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await queryDatabase(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(
    MAINTENANCE_DATABASE,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
