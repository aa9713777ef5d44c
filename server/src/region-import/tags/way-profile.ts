import { PUSHED_RISK } from '../../../../core/graph/risk.ts';
import type { Surface, WayKind } from '../../../../core/graph/street-network.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import { assessWayRisk, isBusyRoad, type AssessedRisk } from '../risk/way-risk.ts';
import { getAccess } from './access.ts';
import type { Country } from './country.ts';
import { DIRECTIONS, isRoundabout, type Direction } from './direction.ts';
import { getRoadClass, getWayKind, isThroughRoad } from './road-class.ts';
import { getSurface } from './surface.ts';
import { getSpeedLimit } from './traffic.ts';

const MAX_URBAN_SPEED_KPH = 60;

export type Level = 'ground' | 'bridge' | 'tunnel';

/** The properties of a way that are the same in both directions. */
export interface WayProperties {
  name?: string;
  wayKind: WayKind;
  surface: Surface;
  level: Level;
  /** Undefined when the way is lit only if a lit street is beside it. */
  isLit?: boolean;
  isRoundabout: boolean;
  isBusyRoad: boolean;
}

export interface DirectionProfile extends AssessedRisk {
  isPushed: boolean;
}

/** What a way's own tags mean for a rider. A closed direction is absent. */
export interface WayProfile extends Partial<Record<Direction, DirectionProfile>> {
  properties: WayProperties;
}

/** Returns undefined for a way that a rider cannot use in either direction. */
export function createWayProfile(tags: OsmTags, country: Country): WayProfile | undefined {
  const wayKind = getWayKind(tags);
  if (!wayKind || isTagSet(tags.indoor)) return undefined;

  const [forward, backward] = DIRECTIONS.map((each) => createDirectionProfile(tags, each, country));
  if (!forward && !backward) return undefined;

  const properties = {
    name: getWayName(tags),
    wayKind,
    surface: getSurface(tags),
    level: getLevel(tags),
    isLit: isWayLit(tags, country),
    isRoundabout: isRoundabout(tags),
    isBusyRoad: isBusyRoad(tags, country),
  };
  return { properties, forward, backward };
}

export function getWayName(tags: OsmTags): string | undefined {
  return tags.name ?? (isThroughRoad(tags) ? tags.ref?.split(';')[0] : undefined);
}

export function getLevel(tags: OsmTags): Level {
  if (isTagSet(tags.bridge)) return 'bridge';
  return isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage' ? 'tunnel' : 'ground';
}

/** Without a `lit` tag, only residential streets and through roads at urban speeds count as lit. */
export function isWayLit(tags: OsmTags, country: Country): boolean | undefined {
  if (tags.lit) return !isOneOf(tags.lit, ['no', 'disused']);
  if (getRoadClass(tags) !== 'residential' && !isThroughRoad(tags)) return undefined;
  return getSpeedLimit(tags, 'forward', country).value <= MAX_URBAN_SPEED_KPH;
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function createDirectionProfile(
  tags: OsmTags,
  direction: Direction,
  country: Country,
): DirectionProfile | undefined {
  const access = getAccess(tags, direction, country);
  if (access === 'closed') return undefined;
  const { risk, reasons } =
    access === 'push'
      ? { risk: PUSHED_RISK, reasons: [] }
      : assessWayRisk(tags, direction, country);
  return { isPushed: access === 'push', risk, reasons };
}
