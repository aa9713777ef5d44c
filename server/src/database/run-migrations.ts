import { runner } from 'node-pg-migrate';

import { connectClient } from './connect-client.ts';

/** Applies the pending files of `migrations/` in the working directory and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: 'migrations',
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
