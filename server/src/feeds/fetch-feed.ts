import type { z } from 'zod';

/** Fetches and validates JSON. An error omits the URL, which can hold a key or a position. */
export async function fetchFeed<Body>(
  url: string | URL,
  schema: z.ZodType<Body>,
  signal: AbortSignal,
): Promise<Body> {
  const response = await fetch(url, { signal, headers: { Accept: 'application/json' } });
  const text = await response.text();
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);

  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`Malformed body at "${path.join('.')}": ${message}`);
}
