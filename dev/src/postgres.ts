import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/upwell_dev';
const CONNECT_TIMEOUT_MS = 4000;

/** `DATABASE_URL` or the development default, pointed at `databaseName` if that is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Runs one statement in the server's maintenance database. */
async function queryServer(text: string, values?: unknown[]) {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ` +
        `${error.message || error.code}\n` +
        'Start the server, or set DATABASE_URL to a role that may create databases, for example:\n' +
        '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/upwell_dev',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await queryServer(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
