import type { OsmTags } from '../osm/osm-tags.ts';
import type { Country } from './country.ts';
import { getOnewayDirection, type Direction } from './direction.ts';
import { getRoadClass, isThroughRoad } from './road-class.ts';

interface TrafficValue {
  value: number;
  /** True when the map has no usable value and a default applies. */
  isAssumed: boolean;
}

const KPH_PER_MPH = 1.609344;
const KPH_PER_KNOT = 1.852;

const NAMED_SPEEDS_KPH = new Map([
  ['walk', 7],
  ['living_street', 7],
  ['bicycle_road', 30],
  ['rural', 90],
  ['national', 97],
  ['nsl_single', 97],
  ['nsl_dual', 113],
  ['motorway', 130],
  ['none', 130],
]);

const URBAN_SPEEDS_KPH = new Map<string | null, { local: number; through: number }>([
  ['GB', { local: 48, through: 48 }],
  ['US', { local: 40, through: 56 }],
  ['AU', { local: 50, through: 60 }],
]);
const DEFAULT_URBAN_SPEEDS_KPH = { local: 50, through: 50 };
const SERVICE_ROAD_SPEED_KPH = 30;
const TRUNK_ROAD_SPEED_KPH = 80;

/** Returns the speed limit in km/h. */
export function getSpeedLimit(tags: OsmTags, direction: Direction, country: Country): TrafficValue {
  const text =
    tags[`maxspeed:${direction}`] ??
    tags.maxspeed ??
    tags['zone:maxspeed'] ??
    tags['maxspeed:type'];
  const speeds = (text?.split(/[;|]/) ?? [])
    .map((part) => parseSpeedKph(part.trim().toLowerCase()))
    .filter((speed) => speed !== undefined);
  if (speeds.length === 0) return { value: getDefaultSpeedKph(tags, country), isAssumed: true };
  return { value: Math.round(Math.max(...speeds)), isAssumed: false };
}

/** Returns the lane count of the carriageway if `direction` has several lanes. */
export function getMultipleLanes(tags: OsmTags, direction: Direction): TrafficValue | undefined {
  const isOneway = getOnewayDirection(tags) !== undefined;
  const total = parseLaneCount(tags.lanes);
  const directed = parseLaneCount(tags[`lanes:${direction}`]);
  if (directed) return directed > 1 ? { value: total ?? directed, isAssumed: false } : undefined;
  if (total) return total >= (isOneway ? 2 : 4) ? { value: total, isAssumed: false } : undefined;

  const isDualCarriageway = isOneway && (tags.highway === 'primary' || tags.highway === 'trunk');
  return isDualCarriageway ? { value: 2, isAssumed: true } : undefined;
}

function parseLaneCount(text = ''): number | undefined {
  return Number.parseInt(text) || undefined;
}

/** Parses `50`, `20 mph`, `walk`, `de:rural`, `de:zone30` and the like. */
function parseSpeedKph(text: string): number | undefined {
  const digits = /\d+(\.\d+)?/.exec(text);
  if (!digits) return NAMED_SPEEDS_KPH.get(text.slice(text.indexOf(':') + 1));

  const speed = Number(digits[0]);
  if (speed === 0) return undefined;
  if (/mph$|^(gb|uk|us):/.test(text)) return speed * KPH_PER_MPH;
  return text.endsWith('knots') ? speed * KPH_PER_KNOT : speed;
}

function getDefaultSpeedKph(tags: OsmTags, country: Country): number {
  const roadClass = getRoadClass(tags);
  if (roadClass === 'service') return SERVICE_ROAD_SPEED_KPH;
  if (roadClass === 'trunk' || roadClass === 'motorway') return TRUNK_ROAD_SPEED_KPH;
  const speeds = URBAN_SPEEDS_KPH.get(country.code) ?? DEFAULT_URBAN_SPEEDS_KPH;
  return isThroughRoad(tags) ? speeds.through : speeds.local;
}
