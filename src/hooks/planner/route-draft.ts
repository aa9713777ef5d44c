import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import {
  MAX_AVOIDED_STRETCH_COUNT,
  MAX_STOP_COUNT,
  type AvoidedStretch,
  type BikeType,
} from '../../../core/routing/route-request.ts';
import type { RouteQuery } from '../../api/routes/useRoutePlans.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { NamedPlace } from '../../store/places/places.ts';

export const CURRENT_LOCATION = 'current-location';

type Waypoint = NamedPlace | typeof CURRENT_LOCATION;
export type Endpoint = 'origin' | 'destination';
export type WaypointRole = Endpoint | 'stop';

interface Avoidance extends AvoidedStretch {
  name: string;
}

/** What the rider has entered in the Planner. */
export interface RouteDraft {
  origin: Waypoint;
  stops: NamedPlace[];
  destination: Waypoint;
  avoidUnpaved: boolean;
  /** Oldest first. */
  avoidances: Avoidance[];
  /** Epoch milliseconds. Without it, the rider leaves now. */
  departAt?: number;
}

export type DraftAction =
  | { type: 'setEndpoint'; endpoint: Endpoint; waypoint: Waypoint }
  | { type: 'reverse' }
  | { type: 'addStop'; place: NamedPlace }
  | { type: 'moveStop'; fromIndex: number; toIndex: number }
  | { type: 'removeStop'; index: number }
  | { type: 'addAvoidance'; avoidance: Avoidance }
  | { type: 'removeAvoidance'; avoidance: Avoidance }
  | { type: 'setAvoidUnpaved'; avoidUnpaved: boolean }
  | { type: 'setDepartAt'; departAt: number | undefined };

export function reduceDraft(draft: RouteDraft, action: DraftAction): RouteDraft {
  const { origin, stops, destination, avoidances } = draft;
  switch (action.type) {
    case 'setEndpoint':
      return { ...draft, [action.endpoint]: action.waypoint };
    case 'reverse':
      return { ...draft, origin: destination, stops: [...stops].reverse(), destination: origin };
    case 'addStop':
      return canAddStop(draft) ? { ...draft, stops: [...stops, action.place] } : draft;
    case 'moveStop': {
      const movedStops = stops.filter((_, index) => index !== action.fromIndex);
      movedStops.splice(action.toIndex, 0, stops[action.fromIndex]);
      return { ...draft, stops: movedStops };
    }
    case 'removeStop':
      return { ...draft, stops: stops.filter((_, index) => index !== action.index) };
    case 'addAvoidance':
      return {
        ...draft,
        avoidances: [...avoidances, action.avoidance].slice(-MAX_AVOIDED_STRETCH_COUNT),
      };
    case 'removeAvoidance':
      return { ...draft, avoidances: avoidances.filter((each) => each !== action.avoidance) };
    case 'setAvoidUnpaved':
      return { ...draft, avoidUnpaved: action.avoidUnpaved };
    case 'setDepartAt':
      return { ...draft, departAt: action.departAt };
  }
}

export function canAddStop({ stops }: RouteDraft): boolean {
  return stops.length < MAX_STOP_COUNT;
}

/** An endpoint at the current location is missing while the rider's position is unknown. */
export type ResolvedEndpoints = Partial<Record<Endpoint, NamedPlace>>;

export function resolveEndpoints(
  { origin, destination }: RouteDraft,
  position: LatLng | undefined,
): ResolvedEndpoints {
  const currentPlace = position && { ...position, name: i18n.t('map.location.current') };
  return {
    origin: origin === CURRENT_LOCATION ? currentPlace : origin,
    destination: destination === CURRENT_LOCATION ? currentPlace : destination,
  };
}

/** Returns undefined until both endpoints are known. The query holds no place names. */
export function createRouteQuery(
  draft: RouteDraft,
  { origin, destination }: ResolvedEndpoints,
  bikeType: BikeType,
): RouteQuery | undefined {
  if (!origin || !destination) return undefined;
  return {
    origin: toLatLng(origin),
    stops: draft.stops.map(toLatLng),
    destination: toLatLng(destination),
    avoidUnpaved: draft.avoidUnpaved,
    avoidedStretches: draft.avoidances.map(({ polyline }) => ({ polyline })),
    departAt: draft.departAt === undefined ? undefined : new Date(draft.departAt).toISOString(),
    bikeType,
  };
}
