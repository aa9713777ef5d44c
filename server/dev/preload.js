// Preloaded by the npm scripts, so that a command runs from source and finds a migrated database.
import process from 'node:process';

import '@swc-node/register/esm-register';

// TypeScript can be imported only after the registration above has run.
const { runProgram } = await import('../src/cli/run-program.ts');
const { getDatabaseUrl, prepareDatabase } = await import('./development-database.ts');

process.env.DATABASE_URL = getDatabaseUrl();
await runProgram(() => prepareDatabase(getDatabaseUrl()));
