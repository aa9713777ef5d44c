import { once } from 'es-toolkit';

import { isTransientError } from '../../api/api-errors.ts';
import type { ReachabilityMonitor } from './reachability-monitor.ts';

const SLOW_RESPONSE_MS = 2000;

interface FallbackRequest<Result> {
  requestFromServer: () => Promise<Result>;
  /** Resolves to undefined when the packs have no answer. */
  computeFromPacks: () => Promise<Result | undefined>;
  signal?: AbortSignal;
}

/**
 * Resolves to the server's answer, or to the packs' when the server is unreachable, failing or
 * slow. Where the packs have no answer, the server's outcome stands, however long it takes.
 */
export async function requestWithFallback<Result>(
  reachability: ReachabilityMonitor,
  { requestFromServer, computeFromPacks, signal }: FallbackRequest<Result>,
): Promise<Result> {
  const getServerResult = once(requestFromServer);
  if (!reachability.isUnreachable()) {
    if ((await isAnsweredInTime(getServerResult())) || signal?.aborted) return getServerResult();
    reachability.reportFailure();
  }
  return (await computeFromPacks()) ?? getServerResult();
}

/** A refusal, such as `NO_ROUTE`, is an answer too. */
function isAnsweredInTime(serverResult: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), SLOW_RESPONSE_MS);
    void serverResult
      .then(
        () => resolve(true),
        (error: unknown) => resolve(!isTransientError(error)),
      )
      .finally(() => clearTimeout(timer));
  });
}
