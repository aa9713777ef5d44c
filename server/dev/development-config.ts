import { addDays, formatISO } from 'date-fns';

import { parseEnvironment, type Environment } from '../src/config/parse-environment.ts';
import { serverConfigSchema, type ServerConfig } from '../src/config/server-config.ts';

const COOL_FREE_DAYS = 90;

/** High enough that a benchmark is never throttled. */
const GENEROUS_LIMIT = '1000000';

/** Validates `environment` on top of the defaults for development and tests. */
export function createDevelopmentConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, {
    MAIL_FROM: 'Calmlane <sign-in@calmlane.example>',
    SIGN_IN_CODE_SECRET: 'development-only-sign-in-code-secret',
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: GENEROUS_LIMIT,
    SIGN_IN_CODES_PER_IP_PER_HOUR: GENEROUS_LIMIT,
    REQUESTS_PER_CLIENT_PER_MINUTE: GENEROUS_LIMIT,
    REQUESTS_PER_IP_PER_MINUTE: GENEROUS_LIMIT,
    COOL_FREE_UNTIL: formatISO(addDays(new Date(), COOL_FREE_DAYS), { representation: 'date' }),
    ...environment,
  });
}
