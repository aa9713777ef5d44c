import type { WayKind } from '../../../../core/graph/street-network.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';

export type RoadClass =
  | 'service'
  | 'residential'
  | 'unclassified'
  | 'tertiary'
  | 'secondary'
  | 'primary'
  | 'trunk'
  | 'motorway';

const ROAD_CLASSES = new Map<string | undefined, RoadClass>([
  ['service', 'service'],
  ['busway', 'service'],
  ['living_street', 'residential'],
  ['residential', 'residential'],
  ['unclassified', 'unclassified'],
  ['road', 'unclassified'],
  ['tertiary', 'tertiary'],
  ['tertiary_link', 'tertiary'],
  ['secondary', 'secondary'],
  ['secondary_link', 'secondary'],
  ['primary', 'primary'],
  ['primary_link', 'primary'],
  ['trunk', 'trunk'],
  ['trunk_link', 'trunk'],
  ['motorway', 'motorway'],
  ['motorway_link', 'motorway'],
]);

const PATH_KINDS = new Map<string | undefined, WayKind>([
  ['cycleway', 'cycleway'],
  ['path', 'path'],
  ['track', 'path'],
  ['bridleway', 'path'],
  ['footway', 'footway'],
  ['pedestrian', 'footway'],
  ['steps', 'steps'],
]);

/** Returns undefined for a way that is not built for motor traffic. */
export function getRoadClass(tags: OsmTags): RoadClass | undefined {
  return ROAD_CLASSES.get(tags.highway);
}

/** A motorway is none: it has no side streets, so no traffic turns across a path beside it. */
export function isThroughRoad(tags: OsmTags): boolean {
  return isOneOf(getRoadClass(tags), ['tertiary', 'secondary', 'primary', 'trunk']);
}

export function isCycleStreet(tags: OsmTags): boolean {
  return tags.bicycle_road === 'yes' || tags.cyclestreet === 'yes';
}

/** Returns undefined for a way that cannot be travelled, such as a proposed road or a wall. */
export function getWayKind(tags: OsmTags): WayKind | undefined {
  if (!tags.highway) return tags.route === 'ferry' ? 'ferry' : undefined;
  if (getRoadClass(tags)) return 'street';
  const isSignedForBicycles =
    tags.bicycle === 'designated' && isOneOf(tags.highway, ['path', 'footway']);
  return isSignedForBicycles ? 'cycleway' : PATH_KINDS.get(tags.highway);
}
