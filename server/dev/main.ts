import { runProgram } from '../src/cli/run-program.ts';
import { getDatabaseUrl } from './development-database.ts';
import { startDevelopmentServer } from './start-development-server.ts';

await runProgram(() => startDevelopmentServer(getDatabaseUrl()));
