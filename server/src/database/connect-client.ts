import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database.ts';

/** Opens one connection. A failure names the address, without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = new URL(databaseUrl);
    address.password = '';
    throw new Error(
      `Cannot connect to PostgreSQL at ${address.href} (${error.message || error.code}). ` +
        'Start PostgreSQL there, or set DATABASE_URL to its address.',
    );
  });
  return client;
}
