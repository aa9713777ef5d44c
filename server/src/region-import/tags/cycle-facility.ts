import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import type { Side } from './country.ts';
import {
  DIRECTIONS,
  getKerbSide,
  getOnewayDirection,
  reverseDirection,
  type Direction,
} from './direction.ts';

/** A `track` is separated from the carriageway; a `lane` is painted on it. */
type CycleFacility = 'track' | 'lane';

const SIDES = ['left', 'right'] as const;

export function getCyclewayValue(tags: OsmTags, side: Side): string | undefined {
  return tags[`cycleway:${side}`] ?? tags['cycleway:both'] ?? tags.cycleway;
}

/** Returns the `cycleway` values, such as `lane`, that serve riders in `direction`. */
export function listCyclewayValues(
  tags: OsmTags,
  direction: Direction,
  drivingSide: Side,
): string[] {
  return SIDES.flatMap((side) => {
    const value = getCyclewayValue(tags, side);
    if (!value || isOneOf(value, ['no', 'none', 'separate'])) return [];
    return listServedDirections(tags, side, value, drivingSide).includes(direction) ? [value] : [];
  });
}

export function getCycleFacility(
  tags: OsmTags,
  direction: Direction,
  drivingSide: Side,
): CycleFacility | undefined {
  const values = listCyclewayValues(tags, direction, drivingSide);
  return (['track', 'lane'] as const).find(
    (facility) => values.includes(facility) || values.includes(`opposite_${facility}`),
  );
}

function listServedDirections(
  tags: OsmTags,
  side: Side,
  value: string,
  drivingSide: Side,
): readonly Direction[] {
  const sideOneway =
    tags[`cycleway:${side}:oneway`] ?? tags['cycleway:both:oneway'] ?? tags['cycleway:oneway'];
  if (sideOneway === 'no') return DIRECTIONS;
  if (sideOneway === '-1') return ['backward'];

  const kerbDirection = side === getKerbSide('forward', drivingSide) ? 'forward' : 'backward';
  const trafficDirection = getOnewayDirection(tags);
  if (!trafficDirection) return [kerbDirection];
  if (value.startsWith('opposite')) return [reverseDirection(trafficDirection)];

  // On a one-way street both sides follow the traffic, unless riders may go both ways.
  const isSideTagged = (tags[`cycleway:${side}`] ?? tags['cycleway:both']) !== undefined;
  const followsKerb = tags['oneway:bicycle'] === 'no' && isSideTagged && !sideOneway;
  return [followsKerb ? kerbDirection : trafficDirection];
}
