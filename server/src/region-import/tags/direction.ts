import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import type { Side } from './country.ts';

/** Relative to the order of a way's nodes. */
export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function reverseDirection(direction: Direction): Direction {
  return direction === 'forward' ? 'backward' : 'forward';
}

/** Returns the side of the way on which traffic in `direction` keeps. */
export function getKerbSide(direction: Direction, drivingSide: Side): Side {
  if (direction === 'forward') return drivingSide;
  return drivingSide === 'right' ? 'left' : 'right';
}

export function parseOneway(value: string | undefined): Direction | undefined {
  if (isOneOf(value, ['yes', 'true', '1'])) return 'forward';
  return isOneOf(value, ['-1', 'reverse']) ? 'backward' : undefined;
}

/** Returns the only direction of general traffic, or undefined on a two-way street. */
export function getOnewayDirection(tags: OsmTags): Direction | undefined {
  return parseOneway(tags.oneway ?? (isRoundabout(tags) ? 'yes' : 'no'));
}

export function isRoundabout(tags: OsmTags): boolean {
  return isOneOf(tags.junction, ['roundabout', 'circular']);
}
