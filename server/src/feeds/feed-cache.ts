import { Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

/** Well inside the app's own timeout, so that a rider gets the last value instead of an error. */
const TIMEOUT_MS = 4_000;
const RETRY_DELAY_MS = 30_000;
const MAX_ENTRY_COUNT = 1_000;

interface FeedReading<Value> {
  value: Value;
  fetchedAt: Date;
}

interface FeedCacheOptions<Value> {
  /** Names the feed in the log. */
  name: string;
  maxAgeMs: number;
  fetchValue: (url: string, signal: AbortSignal) => Promise<Value>;
}

/** Caches an outside feed by URL, with one request in flight for each. */
export class FeedCache<Value> {
  private readonly logger = new Logger(FeedCache.name);
  private readonly entries: LRUCache<string, { reading?: FeedReading<Value> }>;

  constructor({ name, maxAgeMs, fetchValue }: FeedCacheOptions<Value>) {
    this.entries = new LRUCache({
      max: MAX_ENTRY_COUNT,
      ttl: maxAgeMs,
      // Entries age by the same clock that stamps `fetchedAt`.
      perf: { now: () => Date.now() },
      ttlResolution: 0,
      ignoreFetchAbort: true,
      fetchMethod: async (url, previousEntry, { options }) => {
        try {
          const value = await fetchValue(url, AbortSignal.timeout(TIMEOUT_MS));
          return { reading: { value, fetchedAt: new Date() } };
        } catch (error) {
          this.logger.warn(`The ${name} feed failed. ${String(error)}`);
          options.ttl = RETRY_DELAY_MS;
          return { ...previousEntry };
        }
      },
    });
  }

  /** While the feed fails, returns its last reading, or undefined if there never was one. */
  async getReading(url: string): Promise<FeedReading<Value> | undefined> {
    return (await this.entries.forceFetch(url)).reading;
  }
}
