const FIRST_DELAY_MS = 1000;

/** Doubles with each failure up to `maxDelayMs`. Jitter keeps phones from retrying together. */
export function computeBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
