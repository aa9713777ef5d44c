import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  url: string;
  close: () => Promise<void>;
}

export type RequestHandler = (url: URL) => Response | Promise<Response>;

/** Answers HTTP requests on a free loopback port. */
export async function startLoopbackServer(handleRequest: RequestHandler): Promise<LoopbackServer> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  server.on('request', (request, outgoing) => {
    const sendResponse = async (): Promise<void> => {
      const response = await handleRequest(new URL(url + request.url));
      const body = await response.text();
      outgoing.writeHead(response.status, Object.fromEntries(response.headers)).end(body);
    };
    sendResponse().catch((error: unknown) => outgoing.writeHead(500).end(String(error)));
  });

  return {
    url,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
