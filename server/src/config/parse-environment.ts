import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Validates `environment`. An empty value counts as unset; the error lists every invalid one. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
