import { afterAll, beforeAll, beforeEach } from 'vitest';

import {
  startLoopbackServer,
  type LoopbackServer,
  type RequestHandler,
} from '../dev/feeds/loopback-server.ts';

/** An outside feed whose answers a test sets. An unknown path gets status 404. */
class TestFeed {
  readonly requests: URL[] = [];
  readonly handlers = new Map<string, RequestHandler>();
  url = '';

  serveJson(path: string, body: unknown): void {
    this.handlers.set(path, () => Response.json(body));
  }

  refuseRequests(path: string, status = 500): void {
    this.handlers.set(path, () => Response.json({ error: true }, { status }));
  }
}

/** Runs a loopback feed for the tests of the enclosing file, and empties it before each. */
export function setUpTestFeed(): TestFeed {
  const feed = new TestFeed();
  let server: LoopbackServer;

  beforeAll(async () => {
    server = await startLoopbackServer((url) => {
      feed.requests.push(url);
      return feed.handlers.get(url.pathname)?.(url) ?? new Response(null, { status: 404 });
    });
    feed.url = server.url;
  });
  beforeEach(() => {
    feed.requests.length = 0;
    feed.handlers.clear();
  });
  afterAll(() => server.close());
  return feed;
}
