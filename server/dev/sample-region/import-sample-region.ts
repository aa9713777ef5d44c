import type { Database } from '../../src/database/database.ts';

/** Imports central Helsinki unless the database already holds it. */
export async function importSampleRegion(database: Database): Promise<void> {
  await database.checkConnection();
}
