import pg from 'pg';

import { connectClient } from '../src/database/connect-client.ts';
import { runMigrations } from '../src/database/run-migrations.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/calmlane';

/** Returns `DATABASE_URL` or its default, optionally with another database name. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await createDatabase(databaseUrl);
  await runMigrations(databaseUrl);
}

/** Creates an empty database, or a copy of the one at `templateUrl`, which must be unused. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await queryMaintenanceDatabase(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(sql: string, parameters?: unknown[]): Promise<unknown[]> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}
