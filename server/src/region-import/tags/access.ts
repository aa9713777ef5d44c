import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import type { Country } from './country.ts';
import { listCyclewayValues } from './cycle-facility.ts';
import { getOnewayDirection, parseOneway, reverseDirection, type Direction } from './direction.ts';
import { getRoadClass, isCycleStreet } from './road-class.ts';

type Access = 'ride' | 'push' | 'closed';

const ALLOWING_VALUES = ['yes', 'designated', 'official', 'permissive', 'destination'];
const DENYING_VALUES = [
  'no',
  'private',
  'agricultural',
  'forestry',
  'delivery',
  'customers',
  'emergency',
  'military',
  'permit',
  'use_sidepath',
];
const BLOCKING_BARRIERS = [
  'wall',
  'fence',
  'hedge',
  'retaining_wall',
  'stile',
  'kissing_gate',
  'turnstile',
  'full-height_turnstile',
];

/** Decides how a bicycle may travel along a way in one direction. */
export function getAccess(tags: OsmTags, direction: Direction, country: Country): Access {
  if (isAgainstOneway(tags, direction, country)) return 'closed';

  const bicycle =
    tags[`bicycle:${direction}`] ?? tags.bicycle ?? (isCycleStreet(tags) ? 'yes' : undefined);
  if (isDenied(bicycle)) return 'closed';
  if (bicycle === 'dismount') return isDenied(tags.foot ?? tags.access) ? 'closed' : 'push';
  if (isOneOf(bicycle, ALLOWING_VALUES)) return tags.highway === 'steps' ? 'push' : 'ride';

  // A general permission, such as `access=yes` on a footway, does not allow cycling.
  const general =
    tags[`vehicle:${direction}`] ?? tags.vehicle ?? tags[`access:${direction}`] ?? tags.access;
  return isDenied(general) ? 'closed' : getDefaultAccess(tags, country);
}

/** Only a barrier can block: access tags on other nodes describe a crossing, not the road. */
export function isBlockingBarrier(tags: OsmTags): boolean {
  if (!tags.barrier || tags.highway === 'crossing') return false;
  const access = tags.bicycle ?? tags.vehicle ?? tags.access;
  if (access) return isDenied(access);
  return tags.locked === 'yes' || isOneOf(tags.barrier, BLOCKING_BARRIERS);
}

function isDenied(value: string | undefined): boolean {
  return value?.split(';').every((part) => DENYING_VALUES.includes(part.trim())) ?? false;
}

function isAgainstOneway(tags: OsmTags, direction: Direction, country: Country): boolean {
  const opposite = reverseDirection(direction);
  if (tags['oneway:bicycle']) return parseOneway(tags['oneway:bicycle']) === opposite;
  return (
    getOnewayDirection(tags) === opposite &&
    !isOneOf(tags[`bicycle:${direction}`], ALLOWING_VALUES) &&
    listCyclewayValues(tags, direction, country.drivingSide).length === 0 &&
    !tags.cycleway?.startsWith('opposite')
  );
}

function getDefaultAccess(tags: OsmTags, country: Country): Access {
  const isMotorOnly =
    getRoadClass(tags) === 'motorway' || tags.motorroad === 'yes' || tags.highway === 'busway';
  const isMountainTrail = /mountain|alpine/.test(tags.sac_scale ?? '');
  if (isMotorOnly || isMountainTrail) return 'closed';

  const isForWalking =
    isOneOf(tags.highway, ['footway', 'pedestrian', 'steps']) ||
    (tags.highway === 'path' && tags.foot === 'designated') ||
    (tags.highway === 'bridleway' && country.code !== 'GB');
  if (!isForWalking) return 'ride';
  return isDenied(tags.foot) ? 'closed' : 'push';
}
