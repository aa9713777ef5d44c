import { z } from 'zod';

import { commaSeparatedList, serverConfigSchema } from './server-config.ts';

const transportConfigSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: commaSeparatedList.optional(),
  })
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    message: 'must be set together with TLS_CERT_FILE',
  })
  .refine((config) => config.TLS_CERT_FILE ?? config.TRUSTED_PROXIES, {
    path: ['TLS_CERT_FILE'],
    message: 'is required unless TRUSTED_PROXIES names a proxy that terminates TLS',
  });

export const productionConfigSchema = serverConfigSchema.and(transportConfigSchema);
