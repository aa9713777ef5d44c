import { maxBy, random, range } from 'es-toolkit';

import { measureDistanceM, offsetPoint } from '../../core/geo/distance.ts';
import type { LatLng } from '../../core/geo/lat-lng.ts';
import {
  getPointAtOffset,
  measurePolyline,
  slicePolyline,
  type MeasuredPolyline,
} from '../../core/geo/polyline.ts';
import { getBearingAtOffset } from '../../core/guidance/route-line.ts';
import { addNoise } from '../../core/testing/location-fixes.ts';
import type { AppRuntime } from '../../src/runtime/app-runtime.ts';
import type { ActiveRide } from '../../src/store/ride/ride-slice.ts';
import { watchState } from '../../src/store/watch-state.ts';
import { logError } from '../../src/utils/log-error.ts';
import type { Simulator } from './simulator.ts';

const SPEED_MPS = 5;
const FIX_INTERVAL_MS = 1000;
const WRONG_TURN_DISTANCE_M = 200;
/** A rider who is farther than this from the start of a route is moved there. */
const MAX_APPROACH_M = 200;
const TOUR_RADIUS_M = 400;

/** Rides the active route at a cycling pace on a simulated clock, and otherwise stands still. */
export class SimulatedRider {
  private path?: { line: MeasuredPolyline; offsetM: number; onEnd?: () => void };

  constructor(
    private readonly simulator: Simulator,
    private readonly runtime: AppRuntime,
  ) {}

  start(): void {
    setInterval(() => this.advanceClock(), FIX_INTERVAL_MS);
    watchState(
      this.runtime.store,
      ({ ride }) => ride.active?.plan ?? ride.active?.id,
      () => this.choosePath(),
    );
  }

  /** Leaves the route in a straight line, and returns to it unless a new route arrives first. */
  takeWrongTurn(): void {
    const polyline = this.getRide()?.plan?.route.polyline;
    if (!polyline) return;
    const { position } = this.simulator.getSettings();
    this.setPath([findPointAwayFrom(polyline, position), position], () => this.choosePath());
  }

  /** Rides back to the start of the route, and then forward again. */
  turnAround(): void {
    const { plan, progress } = this.getRide() ?? {};
    if (!plan || !progress) return;
    const points = slicePolyline(measurePolyline(plan.route.polyline), 0, progress.progressM);
    this.setPath(points.reverse(), () => this.choosePath());
  }

  private getRide(): ActiveRide | undefined {
    return this.runtime.store.getState().ride.active;
  }

  private choosePath(): void {
    const ride = this.getRide();
    this.path = undefined;
    if (!ride) return;
    if (!ride.plan) return void this.startTour().catch(logError);

    const line = measurePolyline(ride.plan.route.polyline);
    const points = slicePolyline(line, ride.progress?.progressM ?? 0, line.lengthM);
    const approachM = measureDistanceM(this.simulator.getSettings().position, points[0]);
    if (!ride.pose && approachM > MAX_APPROACH_M) {
      this.simulator.updateSettings({ position: points[0] });
    }
    this.setPath(points);
  }

  /** Without a destination, the rider makes random loops through the nearby streets. */
  private async startTour(): Promise<void> {
    const rideId = this.getRide()?.id;
    const { position } = this.simulator.getSettings();
    const pickOffsetM = (): number => random(-TOUR_RADIUS_M, TOUR_RADIUS_M);
    const { polyline } = await this.runtime.router.planRoute({
      origin: position,
      stops: range(3).map(() => offsetPoint(position, pickOffsetM(), pickOffsetM())),
      destination: position,
      mode: 'safe',
      avoidUnpaved: false,
    });
    if (rideId === this.getRide()?.id) this.setPath(polyline, () => this.choosePath());
  }

  private setPath(points: readonly LatLng[], onEnd?: () => void): void {
    const line = measurePolyline([this.simulator.getSettings().position, ...points]);
    this.path = { line, offsetM: 0, onEnd };
  }

  private advanceClock(): void {
    // The rider waits for a reroute, which takes real time and would otherwise be far behind.
    const canMove = (): boolean =>
      this.path !== undefined && this.getRide()?.rerouteStatus !== 'pending';
    const { speedFactor, position } = this.simulator.getSettings();

    if (speedFactor === 0 || !canMove()) return this.emitFix(position, 0);
    for (let second = 0; second < speedFactor && canMove(); second++) this.moveAlongPath();
  }

  private moveAlongPath(): void {
    if (!this.path) return;
    const { line, onEnd } = this.path;
    const offsetM = this.path.offsetM + SPEED_MPS;
    const isAtEnd = offsetM >= line.lengthM;
    this.path = isAtEnd ? undefined : { line, offsetM, onEnd };
    this.emitFix(getPointAtOffset(line, offsetM), SPEED_MPS, getBearingAtOffset(line, offsetM));
    if (isAtEnd) onEnd?.();
  }

  private emitFix(position: LatLng, speedMps: number, heading?: number): void {
    const { clockTime, noiseM } = this.simulator.getSettings();
    const t = Math.max(clockTime + FIX_INTERVAL_MS, Date.now());
    this.simulator.updateSettings({ position, clockTime: t });
    const fix = { ...position, t, accuracyM: 5, speedMps, heading };
    this.simulator.location.emitFix(addNoise(fix, noiseM, Math.random));
  }
}

/** Returns the point around `origin` that is farthest from `polyline`. */
function findPointAwayFrom(polyline: readonly LatLng[], origin: LatLng): LatLng {
  const candidates = range(8).map((index) => {
    const angle = (index * Math.PI) / 4;
    const distanceM = WRONG_TURN_DISTANCE_M;
    return offsetPoint(origin, distanceM * Math.sin(angle), distanceM * Math.cos(angle));
  });
  const measureClearanceM = (candidate: LatLng): number =>
    Math.min(...polyline.map((point) => measureDistanceM(point, candidate)));
  return maxBy(candidates, measureClearanceM) ?? origin;
}
