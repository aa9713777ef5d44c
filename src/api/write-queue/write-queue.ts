import { randomUUID } from 'expo-crypto';

import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { subscribeToResume } from '../../services/connectivity/subscribe-to-resume.ts';
import type { SessionManager } from '../../services/session/session-manager.ts';
import { selectOwnerId } from '../../store/session/session-slice.ts';
import { watchState } from '../../store/watch-state.ts';
import {
  appendWrites,
  removeWrite,
  selectOwnWrites,
  setRefusal,
} from '../../store/write-queue/write-queue-slice.ts';
import { computeBackoffMs } from '../../utils/compute-backoff.ts';
import { logError } from '../../utils/log-error.ts';
import { ApiError, hasErrorCode, isTransientError } from '../api-errors.ts';
import { describeError } from '../describe-error.ts';
import {
  storedWrites,
  type QueuedWrite,
  type WriteHandler,
  type WriteKind,
} from './queued-write.ts';

const MAX_BACKOFF_MS = 60_000;

/** A write that crashes the server this often counts as refused, so that it blocks no other. */
const MAX_SERVER_CRASH_COUNT = 8;

interface Dependencies extends RuntimeBase {
  session: SessionManager;
}

/** Stores the rider's writes, and sends them one at a time in the order they were made. */
export class WriteQueue implements RuntimeProcess {
  private readonly kinds = new Map<string, WriteKind<unknown> & WriteHandler<unknown>>();
  private subscriptions: (() => void)[] = [];
  private isSending = false;
  /** The failures since the last write was sent or refused. */
  private failures: unknown[] = [];
  private throttledUntil = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastSave = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    dependencies.session.registerCleanup(async ({ userId, isDeleted }) => {
      for (const write of dependencies.store.getState().writeQueue) {
        if (isDeleted && write.ownerId === userId) await this.discard(write);
      }
    });
  }

  async start(): Promise<void> {
    const { store, services } = this.dependencies;
    store.dispatch(appendWrites((await storedWrites.read()) ?? []));

    const flush = (): void => void this.flush();
    this.subscriptions = [
      watchState(
        store,
        (state) => state.writeQueue,
        (writes) => this.saveWrites(writes),
      ),
      watchState(store, (state) => state.session.user?.id, flush),
      subscribeToResume(services.connectivity, flush),
    ];
    flush();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.retryTimer);
  }

  /** A stored write, and those behind it, wait until its kind is registered. */
  register<Payload>(kind: WriteKind<Payload>, handler: WriteHandler<Payload>): void {
    this.kinds.set(kind.name, { ...kind, ...handler });
    void this.flush();
  }

  /** Resolves once the write is stored on the phone, and rejects if it cannot be stored. */
  async enqueue<Payload>(kind: WriteKind<Payload>, payload: Payload): Promise<void> {
    const { store } = this.dependencies;
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const ownerId = selectOwnerId(store.getState());
    store.dispatch(appendWrites([{ id, kind: kind.name, payload, createdAt, ownerId }]));
    try {
      await this.lastSave;
    } catch (error) {
      store.dispatch(removeWrite(id));
      throw error;
    }
    void this.flush();
  }

  retry({ id }: QueuedWrite): void {
    this.dependencies.store.dispatch(setRefusal({ id, refusal: undefined }));
    void this.flush();
  }

  async discard(write: QueuedWrite): Promise<void> {
    this.dependencies.store.dispatch(removeWrite(write.id));
    await this.kinds.get(write.kind)?.discard?.(write);
  }

  describeWrite({ kind, payload }: QueuedWrite): string | undefined {
    return this.kinds.get(kind)?.describe(payload);
  }

  private saveWrites(writes: QueuedWrite[]): void {
    this.lastSave = storedWrites.write(writes);
    this.lastSave.catch(logError);
  }

  /** Sends the waiting writes now, which cuts a backoff short but not the server's throttling. */
  private async flush(): Promise<void> {
    const write = this.findNextWrite();
    const kind = write && this.kinds.get(write.kind);
    if (!write || !kind || this.isSending) return;
    if (Date.now() < this.throttledUntil) {
      return this.scheduleFlush(this.throttledUntil - Date.now());
    }

    this.isSending = true;
    try {
      await kind.send(write);
      this.dependencies.store.dispatch(removeWrite(write.id));
    } catch (error) {
      this.failures.push(error);
      if (this.isRetryable(error)) return this.scheduleRetry(error);
      this.dependencies.store.dispatch(setRefusal({ id: write.id, refusal: describeError(error) }));
    } finally {
      this.isSending = false;
    }
    this.failures = [];
    void this.flush();
  }

  private findNextWrite(): QueuedWrite | undefined {
    const { store, services, session } = this.dependencies;
    if (!session.getToken() || !services.connectivity.isOnline()) return undefined;
    return selectOwnWrites(store.getState()).find(({ refusal }) => !refusal);
  }

  private isRetryable(error: unknown): boolean {
    const crashes = this.failures.filter((each) => hasErrorCode(each, 'INTERNAL_SERVER_ERROR'));
    if (crashes.length >= MAX_SERVER_CRASH_COUNT) return false;
    return isTransientError(error) || (error instanceof ApiError && error.status === 401);
  }

  private scheduleRetry(error: unknown): void {
    if (error instanceof ApiError && error.retryAfterS) {
      this.throttledUntil = Date.now() + error.retryAfterS * 1000;
    }
    const delayMs = computeBackoffMs(this.failures.length, MAX_BACKOFF_MS);
    if (this.findNextWrite()) this.scheduleFlush(delayMs);
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
