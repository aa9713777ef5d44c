import { AppState } from 'react-native';

import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import { updateMotion, type Motion } from '../../../core/guidance/motion.ts';
import type { RiderPose } from '../../../core/guidance/route-progress.ts';
import type { LocationFix } from '../../../core/track/location-fix.ts';
import type { TrackPoint } from '../../../core/track/track-point.ts';
import { MAX_ACCURACY_M, TrackRecorder } from '../../../core/track/track-recorder.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { setActiveRide } from '../../store/ride/ride-slice.ts';
import { logError } from '../../utils/log-error.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import type { JournalEntry, RideJournal, RideRecord } from './ride-journal.ts';
import type { RidePlan } from './ride-plan.ts';
import type { RideUpdate } from './ride-update.ts';
import { RouteFollower, type RouteChange } from './route-follower.ts';
import { VoiceQueue } from './voice-queue.ts';

const ALERT_SPEECH_EXPIRY_MS = 20_000;
const MAX_FIRST_FIX_AGE_MS = 30_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

interface Dependencies extends RuntimeBase {
  router: RoutePlanner;
  journal: RideJournal;
}

/** One ride. It turns fixes into the track, the guidance and the state that the screens show. */
export class RideSession {
  readonly id: string;
  readonly alertedIds: Set<string>;
  track: TrackPoint[];
  motion?: Motion;

  private recorder = new TrackRecorder();
  private readonly voice: VoiceQueue;
  private readonly follower?: RouteFollower;
  private firstPosition?: LatLng;
  private isStopped = false;

  constructor(
    private readonly dependencies: Dependencies,
    { id, plan, progressM, track, alertedIds }: RideRecord,
  ) {
    const { services, store, router } = dependencies;
    this.id = id;
    this.alertedIds = new Set(alertedIds);
    this.track = track.flatMap((point) => this.recorder.addFix(point));
    this.voice = new VoiceQueue(
      services.speech,
      () => !this.isStopped && store.getState().settings.voice,
    );
    const followerDependencies = {
      store,
      router,
      voice: this.voice,
      onNewPlan: (newPlan: RidePlan) => this.appendEntry({ type: 'plan', plan: newPlan }),
      onChange: () => this.publishState(),
    };
    this.follower = plan && new RouteFollower(followerDependencies, plan, progressM);
  }

  get plan(): RidePlan | undefined {
    return this.follower?.plan;
  }

  /** Returns undefined for a fix that is inaccurate or out of order. */
  handleFix(fix: LocationFix): RideUpdate | undefined {
    if (!this.firstPosition) {
      this.firstPosition = toLatLng(fix);
      this.publishState();
    }
    const gapMs = fix.t - (this.motion?.fix.t ?? 0);
    if (fix.accuracyM > MAX_ACCURACY_M || gapMs <= 0) return undefined;
    // The system can open with a cached fix from somewhere else, which is no part of this ride.
    if (this.track.length === 0 && gapMs > MAX_FIRST_FIX_AGE_MS)
      this.recorder = new TrackRecorder();

    const { follower } = this;
    this.motion = updateMotion(this.motion, fix);
    follower?.handleMotion(this.motion);
    const { status, progressM = 0 } = follower?.getProgress() ?? {};
    this.recordFix(fix, progressM);
    this.voice.advance();
    // In the background, Android queues every view update and replays them all at unlock.
    if (AppState.currentState !== 'background') this.publishState();

    const routeProgress =
      follower && status === 'on-route' ? { line: follower.route.line, progressM } : undefined;
    return { rideId: this.id, fix, heading: this.motion.heading, routeProgress };
  }

  isIdleAfterArrival(time: number): boolean {
    const idleMs = time - (this.track.at(-1)?.t ?? time);
    return idleMs >= IDLE_TIMEOUT_MS && this.follower?.getProgress().status === 'arrived';
  }

  async changeRoute(change: RouteChange): Promise<void> {
    if (this.motion) await this.follower?.changeRoute(change, this.motion);
  }

  speak(text: string): void {
    const getTime = (): number => this.motion?.fix.t ?? 0;
    const expiryTime = getTime() + ALERT_SPEECH_EXPIRY_MS;
    this.voice.enqueue({ text, isCurrent: () => getTime() < expiryTime });
  }

  recordAlert(id: string): void {
    this.alertedIds.add(id);
    this.appendEntry({ type: 'alert', id });
  }

  stopSpeech(): void {
    this.voice.clear();
  }

  stop(): void {
    this.isStopped = true;
    this.follower?.stop();
    this.stopSpeech();
  }

  publishState(): void {
    if (this.isStopped) return;
    const { id, plan, track, motion, follower } = this;
    this.dependencies.store.dispatch(
      setActiveRide({
        id,
        plan,
        track,
        progress: follower?.getProgress(),
        rerouteStatus: follower?.rerouteStatus,
        firstPosition: this.firstPosition,
        pose: motion && this.getPose(motion),
        fixTime: motion?.fix.t,
        speedMps: motion?.speedMps ?? 0,
        distanceM: this.recorder.distanceM,
      }),
    );
  }

  private getPose(motion: Motion): RiderPose {
    const { fix, heading = 0 } = motion;
    return this.follower?.getPose(motion) ?? { position: toLatLng(fix), heading };
  }

  private recordFix(fix: LocationFix, progressM: number): void {
    const points = this.recorder.addFix(fix);
    if (points.length === 0) return;
    this.track = [...this.track, ...points];
    this.appendEntry({ type: 'points', points, progressM });
  }

  /** A failed write does not stop the ride, whose track is also in memory. */
  private appendEntry(entry: JournalEntry): void {
    if (!this.isStopped) this.dependencies.journal.append(entry).catch(logError);
  }
}
