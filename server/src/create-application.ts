import type { DynamicModule, NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';

import { ApiErrorFilter } from './common/api-error.filter.ts';
import { disableCaching } from './common/disable-caching.ts';
import { RequestValidationPipe } from './common/validation-pipe.ts';

const BODY_LIMIT = '100kb';
const TRIP_BODY_LIMIT = '6mb';

/** Builds the HTTP application that production, development and the tests all run. */
export async function createApplication(
  rootModule: DynamicModule,
  options: NestApplicationOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    bodyParser: false,
    abortOnError: false,
    ...options,
  });
  app.use(helmet());
  app.use(disableCaching);
  // An uncached response has no use for the hash of its body.
  app.set('etag', false);
  // The fastest level: a route takes less than half the time to compress, for slightly more bytes.
  app.use(compression({ level: 1 }));
  app.useBodyParser('json', {
    limit: TRIP_BODY_LIMIT,
    type: (request) => request.method === 'PUT' && request.url?.startsWith('/v1/trips/'),
  });
  app.useBodyParser('json', { limit: BODY_LIMIT });
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
  return app;
}
