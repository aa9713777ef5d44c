// Preloaded by the npm scripts, so that a command run from source finds a migrated database.
import { runProgram } from '../src/cli/run-program.ts';
import { getDatabaseUrl, prepareDatabase } from './development-database.ts';

process.env.DATABASE_URL = getDatabaseUrl();
await runProgram(() => prepareDatabase(getDatabaseUrl()));
