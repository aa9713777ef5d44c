import { parseEnvironment } from '../config/parse-environment.ts';
import { databaseConfigSchema } from '../config/server-config.ts';
import { connectClient } from '../database/connect-client.ts';
import { Database } from '../database/database.ts';

/** Runs an operator command against `DATABASE_URL`, after checking that it is reachable. */
export async function runWithDatabase<T>(command: (database: Database) => Promise<T>): Promise<T> {
  const config = parseEnvironment(databaseConfigSchema, process.env);
  await (await connectClient(config.DATABASE_URL)).end();

  const database = new Database(config);
  try {
    return await command(database);
  } finally {
    await database.close();
  }
}
