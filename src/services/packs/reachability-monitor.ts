import { isTransientError } from '../../api/api-errors.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { selectReadyPacks, setServerUnreachable } from '../../store/packs/packs-slice.ts';

/** How long a connection must last before the map returns to the server's tiles. */
const STABLE_CONNECTION_MS = 30_000;

/** Keeps `isServerUnreachable` current, also on a network that carries no data. */
export class ReachabilityMonitor {
  private unsubscribeFunctions: (() => void)[] = [];
  private probeTimer?: ReturnType<typeof setTimeout>;
  private activeProbe?: AbortController;

  constructor(private readonly dependencies: RuntimeBase) {}

  start(): void {
    const { services, queryClient } = this.dependencies;
    this.unsubscribeFunctions = [
      services.connectivity.subscribe(() => this.markUnreachable()),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (isTransientError(event.action.error)) this.reportFailure();
      }),
    ];
    if (!services.connectivity.isOnline()) this.markUnreachable();
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.cancelProbe();
  }

  isUnreachable(): boolean {
    return this.dependencies.store.getState().packs.isServerUnreachable;
  }

  /** One failed request proves little, so the server's health check decides. */
  reportFailure(): void {
    const hasPacks = selectReadyPacks(this.dependencies.store.getState()).length > 0;
    if (hasPacks && !this.isUnreachable() && !this.activeProbe) void this.probeServer();
  }

  /** Also restarts the wait for a stable connection. */
  private markUnreachable(): void {
    const { services, store } = this.dependencies;
    store.dispatch(setServerUnreachable(true));
    this.cancelProbe();
    if (!services.connectivity.isOnline()) return;
    this.probeTimer = setTimeout(() => void this.probeServer(), STABLE_CONNECTION_MS);
  }

  private async probeServer(): Promise<void> {
    const { api, store } = this.dependencies;
    const { signal } = (this.activeProbe = new AbortController());
    const [{ status }] = await Promise.allSettled([api.GET('/health', { signal })]);
    if (signal.aborted) return;

    this.activeProbe = undefined;
    if (status === 'fulfilled') store.dispatch(setServerUnreachable(false));
    else this.markUnreachable();
  }

  private cancelProbe(): void {
    clearTimeout(this.probeTimer);
    this.activeProbe?.abort();
    this.activeProbe = undefined;
  }
}
