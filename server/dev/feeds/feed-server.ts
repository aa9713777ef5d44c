import type { Environment } from '../../src/config/parse-environment.ts';

export interface FeedServer {
  /** The variables that point the application at this server. */
  environment: Environment;
  close: () => Promise<void>;
}

export async function startFeedServer(): Promise<FeedServer> {
  return { environment: {}, close: async () => undefined };
}
