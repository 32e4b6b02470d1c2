import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const UNDEFINED_DATABASE_ERROR_CODE = '3D000';

export function getDevelopmentDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${userName}@127.0.0.1:5432/glowsmith_development`;
}

/** Returns the URL of a database that does not exist yet, on the development database's server. */
export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `glowsmith_test_${randomUUID().slice(0, 8)}`,
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function queryDatabase(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 3000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNDEFINED_DATABASE_ERROR_CODE) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${name} with (force)`,
  );
}
