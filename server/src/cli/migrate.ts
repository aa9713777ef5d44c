import { parseEnvironment } from '../config/parse-environment.ts';
import { databaseConfigSchema } from '../config/server-config.ts';
import { runMigrations } from '../database/run-migrations.ts';
import { runProgram } from './run-program.ts';

await runProgram(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const names = await runMigrations(DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
