// The development server on an empty database of its own, for the end-to-end tests.
import { dropDatabase, getDatabaseUrl } from '../dev/development-database.ts';
import { startDevelopmentServer } from '../dev/start-development-server.ts';
import { runProgram } from '../src/cli/run-program.ts';

await runProgram(async () => {
  const databaseUrl = getDatabaseUrl(`calmlane_e2e_${process.env.PORT}`);
  await dropDatabase(databaseUrl);
  const stopServer = await startDevelopmentServer(databaseUrl);

  await new Promise((resolve) => process.on('SIGTERM', resolve));
  await stopServer();
  await dropDatabase(databaseUrl);
});
