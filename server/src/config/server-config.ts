import { Inject } from '@nestjs/common';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();

export const commaSeparatedList = z
  .string()
  .transform((value) => value.split(',').map((item) => item.trim()));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: positiveInteger.default(5),
  SIGN_IN_CODES_PER_IP_PER_HOUR: positiveInteger.default(200),
  REQUESTS_PER_CLIENT_PER_MINUTE: positiveInteger.default(300),
  REQUESTS_PER_IP_PER_MINUTE: positiveInteger.default(12_000),
  COOL_FREE_UNTIL: z.iso.date(),
  WEATHER_FORECAST_URL: httpUrl.optional(),
  WEATHER_AIR_QUALITY_URL: httpUrl.optional(),
  WEATHER_API_KEY: z.string().optional(),
  GBFS_FEED_URLS: commaSeparatedList.pipe(z.array(httpUrl)).default([]),
});

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

export const InjectConfig = (): ParameterDecorator => Inject(SERVER_CONFIG);
