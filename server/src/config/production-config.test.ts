import { describe, expect, it } from 'vitest';

import { parseEnvironment } from './parse-environment.ts';
import { productionConfigSchema } from './production-config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/calmlane',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Calmlane <sign-in@example.com>',
  SIGN_IN_CODE_SECRET: 'x'.repeat(32),
  COOL_FREE_UNTIL: '2030-01-01',
  TRUSTED_PROXIES: 'loopback',
};

const parseWith = (overrides) =>
  parseEnvironment(productionConfigSchema, { ...environment, ...overrides });

describe('production configuration', () => {
  it('lists every invalid variable in one error', () => {
    expect(() => parseWith({ DATABASE_URL: undefined, PORT: 'http' })).toThrow(
      /DATABASE_URL: is required[^]*PORT/,
    );
  });

  it('requires TLS or a trusted proxy', () => {
    expect(() => parseWith({ TRUSTED_PROXIES: undefined })).toThrow('TLS_CERT_FILE: is required');
  });

  it('requires the key with the certificate', () => {
    expect(() => parseWith({ TLS_CERT_FILE: 'cert.pem' })).toThrow('TLS_KEY_FILE');
  });

  it('treats an empty value as unset', () => {
    expect(parseWith({ WEATHER_FORECAST_URL: '' }).WEATHER_FORECAST_URL).toBeUndefined();
  });
});
