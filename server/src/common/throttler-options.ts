import { minutes, type ThrottlerModuleOptions } from '@nestjs/throttler';

import type { AuthenticatedRequest } from '../auth/session-user.ts';
import type { ServerConfig } from '../config/server-config.ts';

/**
 * Limits requests per route. A client is a signed-in rider or one run of a guest's app, so that
 * riders who share a carrier's IP address have separate limits. A guest chooses its own client
 * id, so the guests of one address also share a higher limit.
 */
export function createThrottlerOptions(config: ServerConfig): ThrottlerModuleOptions {
  return {
    throttlers: [
      {
        name: 'default',
        ttl: minutes(1),
        limit: config.REQUESTS_PER_CLIENT_PER_MINUTE,
        getTracker: (request) => getClientKey(request as AuthenticatedRequest),
      },
      {
        name: 'ip',
        ttl: minutes(1),
        limit: config.REQUESTS_PER_IP_PER_MINUTE,
        skipIf: (context) =>
          Boolean(context.switchToHttp().getRequest<AuthenticatedRequest>().user),
      },
    ],
  };
}

function getClientKey(request: AuthenticatedRequest): string {
  return request.user?.id ?? `${request.ip} ${request.get('X-Client-Id')}`;
}
