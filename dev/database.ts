import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { ScriptError } from './ScriptError';

const CONNECTION_TIMEOUT_MS = 10_000;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ScriptError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL to its address, ` +
        'such as postgresql://user:password@127.0.0.1:5432/teian_dev.',
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** The `postgres` database exists on every server, while the one at `databaseUrl` may not. */
export function getMaintenanceDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

export function queryDatabaseServer(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  return queryDatabase(getMaintenanceDatabaseUrl(databaseUrl), sql, values);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existsSql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await queryDatabaseServer(databaseUrl, existsSql, [name])).length > 0) return;

  // A server that was set up without a locale defaults to SQL_ASCII.
  const createSql = `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`;
  await queryDatabaseServer(databaseUrl, createSql).catch((error: Error) => {
    throw new ScriptError(
      `Cannot create the database ${name} (${error.message}). ` +
        'Set DATABASE_URL to an address whose role has CREATEDB.',
    );
  });
}

/** Creates a uniquely named database on the server of `databaseUrl` and returns its URL. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<string> {
  const url = replaceDatabaseName(databaseUrl, `teian_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  return url;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabaseServer(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
