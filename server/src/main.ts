import { readFileSync } from 'node:fs';

import { ConsoleLogger, Logger } from '@nestjs/common';

import { AppModule } from './app.module.ts';
import { runProgram } from './cli/run-program.ts';
import { requireHttps } from './common/require-https.ts';
import { parseEnvironment } from './config/parse-environment.ts';
import { productionConfigSchema } from './config/production-config.ts';
import { createApplication } from './create-application.ts';

await runProgram(async () => {
  const config = parseEnvironment(productionConfigSchema, process.env);
  const app = await createApplication(
    AppModule.register(() => config),
    {
      logger: new ConsoleLogger({ json: true }),
      httpsOptions:
        config.TLS_CERT_FILE && config.TLS_KEY_FILE
          ? { cert: readFileSync(config.TLS_CERT_FILE), key: readFileSync(config.TLS_KEY_FILE) }
          : undefined,
    },
  );
  app.set('trust proxy', config.TRUSTED_PROXIES ?? false);
  app.use(requireHttps);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`);
});
