import type { OsmWay } from '../osm/osm-extract.ts';
import type { WayProfile } from '../tags/way-profile.ts';

/** The part of one way between two junctions, in the way's direction. */
export interface Link {
  fromNode: number;
  toNode: number;
  nodeIndexes: number[];
  lengthM: number;
  way: OsmWay;
  profile: WayProfile;
}

export function isRideable({ profile }: Link): boolean {
  return profile.forward?.isPushed === false || profile.backward?.isPushed === false;
}
