import { measurePolyline } from '../../../core/geo/polyline.ts';
import {
  createConnectorLine,
  createProgressLines,
  createTrackLine,
} from '../../components/ride/ride-lines.ts';
import type { MapLine } from '../../services/map/map-adapter.ts';
import { useActiveRide } from './useActiveRide.ts';

/** The route is redrawn in steps of this length. The rider's arrow hides the difference. */
const PROGRESS_STEP_M = 10;

export function useRideLines(): MapLine[] {
  const route = useActiveRide(({ plan }) => plan?.route);
  const progressM = useActiveRide(
    ({ progress }) => Math.round((progress?.progressM ?? 0) / PROGRESS_STEP_M) * PROGRESS_STEP_M,
  );
  const freeRide = useActiveRide((ride) => (ride.plan ? undefined : ride));
  const rideAwayFromRoute = useActiveRide((ride) =>
    ride.progress?.status === 'approaching' || ride.progress?.status === 'off-route'
      ? ride
      : undefined,
  );
  if (!route) {
    return freeRide?.pose ? [createTrackLine([...freeRide.track, freeRide.pose.position])] : [];
  }

  const lines = createProgressLines(
    measurePolyline(route.polyline),
    route.stretches,
    progressM ?? 0,
  );
  const { pose, progress } = rideAwayFromRoute ?? {};
  return pose && progress
    ? [...lines, createConnectorLine(pose.position, progress.routePoint)]
    : lines;
}
