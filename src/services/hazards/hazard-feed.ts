import { throttle } from 'es-toolkit';
import { AppState } from 'react-native';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { HazardVote } from '../../../core/hazards/hazard.ts';
import type { RoutingHazard } from '../../../core/routing/costs/hazard-risks.ts';
import { HazardStream } from '../../api/hazards/hazard-stream.ts';
import {
  FLAG_WRITE,
  REPORT_WRITE,
  VOTE_WRITE,
  type HazardReference,
  type HazardReport,
} from '../../api/hazards/hazard-writes.ts';
import type { WriteQueue } from '../../api/write-queue/write-queue.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { selectRoutingHazards } from '../../store/hazards/hazard-selectors.ts';
import {
  clearOwnVotes,
  markHazardsCurrent,
  markHazardsStale,
  receiveHazard,
  receiveHazardList,
  recordOwnVote,
  removeExpiredHazards,
  restoreHazards,
} from '../../store/hazards/hazards-slice.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { watchState } from '../../store/watch-state.ts';
import { logError } from '../../utils/log-error.ts';
import type { SessionManager } from '../session/session-manager.ts';
import { chooseFeedArea, type FeedArea } from './choose-feed-area.ts';
import { readHazardCache, writeHazardCache } from './hazard-cache.ts';
import { registerHazardSenders } from './hazard-senders.ts';

const SAVE_INTERVAL_MS = 5000;

interface Dependencies extends RuntimeBase {
  session: SessionManager;
  writeQueue: WriteQueue;
}

/** Keeps the hazards around the map or the rider current, and queues the rider's changes. */
export class HazardFeed implements RuntimeProcess {
  private subscriptions: (() => void)[] = [];
  private focus?: BoundingBox;
  private area?: FeedArea;
  private stream?: HazardStream;

  constructor(private readonly dependencies: Dependencies) {
    const { session, writeQueue, store } = dependencies;
    registerHazardSenders(writeQueue, dependencies);
    session.registerCleanup(({ isDeleted }) => {
      store.dispatch(clearOwnVotes());
      if (isDeleted) {
        // The known hazards may hold notes that the account wrote.
        store.dispatch(restoreHazards({ items: [], ownVotes: {} }));
        this.restartStream();
      }
      return this.saveCache();
    });
  }

  async start(): Promise<void> {
    const { services, store } = this.dependencies;
    store.dispatch(restoreHazards(await readHazardCache(services.files)));
    this.restartStream();

    const scheduleSave = throttle(() => this.saveCache(), SAVE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void this.saveCache();
      if (state === 'active' || !this.isStreamNeeded()) this.restartStream();
    });
    this.subscriptions = [
      watchState(store, (state) => state.hazards.items, scheduleSave),
      watchState(store, (state) => state.hazards.ownVotes, scheduleSave),
      watchState(store, selectIsRiding, () => {
        if (!this.isStreamNeeded()) this.restartStream();
      }),
      services.connectivity.subscribe(() => this.restartStream()),
      () => appStateSubscription.remove(),
      scheduleSave.cancel,
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.stream?.close();
  }

  /** Follows the hazards in and around `focus`, which replaces the previous focus. */
  watchArea(focus: BoundingBox): void {
    this.focus = focus;
    this.updateArea();
  }

  /** Returns the same array until the known hazards change. */
  listRoutingHazards(): readonly RoutingHazard[] {
    return selectRoutingHazards(this.dependencies.store.getState());
  }

  reportHazard(report: HazardReport): Promise<void> {
    return this.dependencies.writeQueue.enqueue(REPORT_WRITE, report);
  }

  async voteOnHazard({ id, type }: HazardReference, vote: HazardVote): Promise<void> {
    await this.dependencies.writeQueue.enqueue(VOTE_WRITE, { id, type, vote });
    this.dependencies.store.dispatch(recordOwnVote({ id, vote }));
  }

  flagHazard({ id, type }: HazardReference): Promise<void> {
    return this.dependencies.writeQueue.enqueue(FLAG_WRITE, { id, type });
  }

  private updateArea(): void {
    const area = this.focus && chooseFeedArea(this.focus, this.area);
    if (area === this.area) return;
    this.area = area;
    this.restartStream();
  }

  private isStreamNeeded(): boolean {
    return (
      AppState.currentState !== 'background' || selectIsRiding(this.dependencies.store.getState())
    );
  }

  private restartStream(): void {
    const { services, store } = this.dependencies;
    this.stream?.close();
    this.stream = undefined;
    store.dispatch(removeExpiredHazards(Date.now()));

    if (!services.connectivity.isOnline()) store.dispatch(markHazardsStale());
    else if (this.area && this.isStreamNeeded()) this.stream = this.openStream(this.area.bbox);
  }

  private openStream(bbox: BoundingBox): HazardStream {
    const { dispatch } = this.dependencies.store;
    return new HazardStream(this.dependencies, bbox, {
      onList: (list) => {
        dispatch(markHazardsCurrent(Date.now()));
        dispatch(receiveHazardList({ ...list, bbox }));
        this.area = { bbox, isTruncated: list.isTruncated };
        this.updateArea();
      },
      onChange: (hazard) => dispatch(receiveHazard(hazard)),
      onActivity: () => dispatch(markHazardsCurrent(Date.now())),
      onFailure: () => dispatch(markHazardsStale()),
    });
  }

  private saveCache(): Promise<void> {
    const { services, store } = this.dependencies;
    return writeHazardCache(services.files, store.getState().hazards).catch(logError);
  }
}
