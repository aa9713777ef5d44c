import { createParser } from 'eventsource-parser';
import { randomUUID } from 'expo-crypto';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import { HEARTBEAT_INTERVAL_MS } from '../../../core/hazards/hazard-stream.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { computeBackoffMs } from '../../utils/compute-backoff.ts';
import { readData, REQUEST_TIMEOUT_MS, type Schemas } from '../api-client.ts';
import { NetworkError } from '../api-errors.ts';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const MAX_BACKOFF_MS = 15_000;

interface StreamListener {
  /** Called once for each connection, before its changes. */
  onList: (list: Schemas['HazardListDto']) => void;
  onChange: (hazard: Schemas['HazardDto']) => void;
  /** Called whenever data arrives, heartbeats included. */
  onActivity: () => void;
  /** Called when a connection fails before its list has arrived. */
  onFailure: () => void;
}

/** Follows the hazards of one box from construction until `close`, reconnecting as needed. */
export class HazardStream {
  /** The stream carries no token, so this separates its rate limit from other riders'. */
  private readonly clientId = randomUUID();
  private controller = new AbortController();
  private failureCount = 0;
  private isClosed = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly dependencies: Pick<RuntimeBase, 'api' | 'services'>,
    private readonly bbox: BoundingBox,
    private readonly listener: StreamListener,
  ) {
    void this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    this.isClosed = true;
    this.controller.abort();
  }

  private async connect(): Promise<void> {
    this.controller = new AbortController();
    this.scheduleAbort(REQUEST_TIMEOUT_MS);
    let hasList = false;
    try {
      // Subscribing first leaves no gap: a change made during the list request waits in `body`.
      const body = await this.openEvents();
      await this.fetchList();
      hasList = true;
      this.failureCount = 0;
      await this.readEvents(body);
    } catch {
      if (!this.isClosed && !hasList) this.listener.onFailure();
    }

    this.controller.abort();
    if (this.isClosed) return;
    this.failureCount += 1;
    this.startTimer(computeBackoffMs(this.failureCount, MAX_BACKOFF_MS), () => void this.connect());
  }

  private async openEvents(): Promise<ReadableStream<Uint8Array>> {
    const { apiBaseUrl, fetch } = this.dependencies.services;
    const response = await fetch(`${apiBaseUrl}/v1/hazards/events?bbox=${this.bbox.join()}`, {
      headers: { Accept: 'text/event-stream', 'X-Client-Id': this.clientId },
      signal: this.controller.signal,
    });
    if (!response.ok || !response.body) {
      throw new NetworkError(`The event stream answered with HTTP status ${response.status}`);
    }
    return response.body;
  }

  private async fetchList(): Promise<void> {
    const { signal } = this.controller;
    const params = { query: { bbox: this.bbox.join() } };
    const list = await readData(this.dependencies.api.GET('/v1/hazards', { params, signal }));
    if (!signal.aborted) this.listener.onList(list);
  }

  private async readEvents(body: ReadableStream<Uint8Array>): Promise<void> {
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => this.listener.onChange(JSON.parse(data)),
    });

    while (!this.controller.signal.aborted) {
      this.scheduleAbort(IDLE_TIMEOUT_MS);
      this.listener.onActivity();
      const { done, value } = await reader.read();
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  private scheduleAbort(timeoutMs: number): void {
    this.startTimer(timeoutMs, () => this.controller.abort());
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
