import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { createOutline } from '../../../../core/trips/outline.ts';
import { sampleTrack } from '../analysis/sample-track.ts';
import type { SharedRideDto } from '../dto/shared-ride.dto.ts';
import type { TripDto } from '../dto/trip.dto.ts';
import { createHiddenZones, isHiddenPoint } from './hidden-zones.ts';

// An exact total, minus the visible length, would measure the way from a zone's edge to the door.
export const DISTANCE_STEP_M = 100;
const DURATION_STEP_S = 60;

type SharedFields = Exclude<keyof SharedRideDto, 'outline'>;

/** Returns all that other riders may see of a trip. */
export function createSharedRide(
  trip: Pick<TripDto, SharedFields | 'track'>,
  zoneSecret: string,
): SharedRideDto {
  return {
    localDate: trip.localDate,
    mode: trip.mode,
    distanceM: roundToStep(trip.distanceM, DISTANCE_STEP_M),
    durationS: roundToStep(trip.durationS, DURATION_STEP_S),
    climbM: trip.climbM,
    safetyScore: trip.safetyScore,
    outline: createOutline(listVisibleParts(trip.track, zoneSecret)),
  };
}

function listVisibleParts(track: readonly LatLng[], zoneSecret: string): LatLng[][] {
  const zones = createHiddenZones(track, zoneSecret);
  const parts: LatLng[][] = [];
  let isPreviousHidden = true;
  // Sampling first also cuts a long step that crosses a zone between two visible points.
  for (const point of sampleTrack(track).points) {
    const isHidden = isHiddenPoint(zones, point);
    if (!isHidden && isPreviousHidden) parts.push([]);
    if (!isHidden) parts[parts.length - 1].push(point);
    isPreviousHidden = isHidden;
  }
  return parts;
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
