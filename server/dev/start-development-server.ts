import { createApplication } from '../src/create-application.ts';
import { Database } from '../src/database/database.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { prepareDatabase } from './development-database.ts';
import { DevelopmentModule } from './development.module.ts';
import { startFeedServer } from './feeds/feed-server.ts';
import { MailServer } from './mail/mail-server.ts';
import { importSampleRegion } from './sample-region/import-sample-region.ts';
import { seedAccounts } from './seed/seed-accounts.ts';
import { seedHazards } from './seed/seed-hazards.ts';
import { seedRides } from './seed/seed-rides.ts';

const DEFAULT_PORT = 3000;

/** Boots the application with sample data and loopback stand-ins. Returns its stop function. */
export async function startDevelopmentServer(databaseUrl: string): Promise<() => Promise<void>> {
  await prepareDatabase(databaseUrl);

  const mailServer = new MailServer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const feedServer = await startFeedServer();
  const config = createDevelopmentConfig({
    ...feedServer.environment,
    ...process.env,
    SMTP_URL: await mailServer.start(),
    DATABASE_URL: databaseUrl,
  });

  const app = await createApplication(DevelopmentModule.register(config, mailServer), {
    logger: ['warn', 'error'],
    // The browser preview runs on another port. A phone needs no CORS headers.
    cors: { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*', maxAge: 3600 },
  });
  await importSampleRegion(app.get(Database));
  await app.init();
  if (await seedAccounts(app)) {
    await seedHazards(app);
    await seedRides(app);
  }

  await app.listen(process.env.PORT || DEFAULT_PORT, process.env.DEV_HOST || '127.0.0.1');
  console.log(`Calmlane API: ${await app.getUrl()}`);

  return async () => {
    await app.close();
    await Promise.all([mailServer.close(), feedServer.close()]);
  };
}
