import { randomUUID } from 'expo-crypto';

import type { LocationFix } from '../../../core/track/location-fix.ts';
import { isTooShortForTrip, measureTrack } from '../../../core/track/measure-track.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { finishRide, setInterruptedRide, setTrackingMode } from '../../store/ride/ride-slice.ts';
import { watchState } from '../../store/watch-state.ts';
import { logError } from '../../utils/log-error.ts';
import { subscribeToResume } from '../connectivity/subscribe-to-resume.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import type { TripLibrary } from '../trips/trip-library.ts';
import { createRideRecord, RideJournal, type RideRecord } from './ride-journal.ts';
import type { RidePlan } from './ride-plan.ts';
import { RideSession } from './ride-session.ts';
import type { RideUpdate } from './ride-update.ts';
import type { RouteChange } from './route-follower.ts';

interface Dependencies extends RuntimeBase {
  router: RoutePlanner;
  trips: TripLibrary;
}

/** Starts, resumes and ends rides. A ride needs no mounted screen. */
export class RideController implements RuntimeProcess {
  private readonly journal: RideJournal;
  private readonly listeners = new Set<(update: RideUpdate) => void>();
  private session?: RideSession;
  private interruptedRecord?: RideRecord;
  private subscriptions: (() => void)[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.journal = new RideJournal(dependencies.services.files);
  }

  async start(): Promise<void> {
    const { store, services } = this.dependencies;
    // The system keeps a location task registered after its process was killed.
    await this.stopTracking();
    this.subscriptions = [
      watchState(
        store,
        (state) => state.settings.voice,
        () => this.session?.stopSpeech(),
      ),
      subscribeToResume(services.connectivity, () => this.session?.publishState()),
    ];

    this.interruptedRecord = await this.journal.readRecord();
    if (!this.interruptedRecord) return;
    const { track, plan } = this.interruptedRecord;
    const destinationName = plan?.destinationName;
    store.dispatch(setInterruptedRide({ ...measureTrack(track), destinationName }));
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.session?.stop();
    this.session = undefined;
  }

  /** Without a plan, the ride is only recorded. Does nothing during a ride. */
  async startRide(plan?: RidePlan): Promise<void> {
    if (this.interruptedRecord) await this.endRide();
    if (this.session) return;

    const id = randomUUID();
    const rideStartedAt = new Date().toISOString();
    const startedPlan = plan && { ...plan, request: { ...plan.request, rideStartedAt } };
    this.journal.append({ type: 'start', id, plan: startedPlan }).catch(logError);
    await this.openSession(createRideRecord(id, startedPlan));
  }

  async resumeRide(): Promise<void> {
    const record = this.interruptedRecord;
    this.interruptedRecord = undefined;
    if (record) await this.openSession(record);
  }

  /**
   * Ends the active or interrupted ride. Resolves to the trip's id, or to undefined if the ride
   * was too short to save. If saving fails, it rejects and the ride continues.
   */
  async endRide(): Promise<string | undefined> {
    const { store, trips } = this.dependencies;
    const ride = this.session ?? this.interruptedRecord;
    if (!ride) return undefined;

    const { id, track, plan } = ride;
    const savedTripId = isTooShortForTrip(measureTrack(track)) ? undefined : id;
    if (savedTripId) {
      await trips.saveTrip({ id, track, mode: plan?.route.mode, routeId: plan?.route.id });
    }

    this.session?.stop();
    this.session = undefined;
    this.interruptedRecord = undefined;
    await Promise.all([this.journal.remove().catch(logError), this.stopTracking()]);
    store.dispatch(finishRide({ savedTripId }));
    return savedTripId;
  }

  /** Rejects, and keeps the current route, if no other can be planned. */
  async changeRoute(change: RouteChange): Promise<void> {
    await this.session?.changeRoute(change);
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (update: RideUpdate) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getLastFix(): LocationFix | undefined {
    return this.session?.motion?.fix;
  }

  /** Speaks an alert between the turn prompts, unless the voice is off. */
  speak(text: string): void {
    this.session?.speak(text);
  }

  /** Returns true if `recordAlert` was called with `id` during this ride, even before a kill. */
  hasAlerted(id: string): boolean {
    return this.session?.alertedIds.has(id) ?? false;
  }

  recordAlert(id: string): void {
    this.session?.recordAlert(id);
  }

  private async openSession(record: RideRecord): Promise<void> {
    const { store, services } = this.dependencies;
    this.session = new RideSession({ ...this.dependencies, journal: this.journal }, record);
    this.session.publishState();
    const trackingMode = await services.location.startTracking((fix) => this.handleFix(fix));
    store.dispatch(setTrackingMode(trackingMode));
  }

  private handleFix(fix: LocationFix): void {
    const update = this.session?.handleFix(fix);
    if (update) this.listeners.forEach((listener) => listener(update));
    // A phone that stays in a pocket would otherwise keep its GPS on all day.
    if (this.session?.isIdleAfterArrival(fix.t)) this.endRide().catch(logError);
  }

  private stopTracking(): Promise<void> {
    return this.dependencies.services.location.stopTracking().catch(logError);
  }
}
