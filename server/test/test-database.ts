import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, prepareDatabase } from '../dev/development-database.ts';

export { dropDatabase as dropTestDatabase } from '../dev/development-database.ts';

export function createTestDatabaseUrl(): string {
  return getDatabaseUrl(`calmlane_test_${randomBytes(6).toString('hex')}`);
}

/** Creates a migrated database with a random name and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}
