import { getCenter, type BoundingBox } from '../../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { OsmTags } from './osm-tags.ts';

/** The position of every node of an extract, by node index. */
export interface NodeCoordinates {
  lats: Float64Array;
  lngs: Float64Array;
}

export interface OsmNode extends LatLng {
  id: number;
  nodeIndex: number;
  tags: OsmTags;
}

/** A way that refers to missing nodes appears once for each run of two or more present nodes. */
export interface OsmWay {
  id: number;
  nodeIndexes: number[];
  tags: OsmTags;
}

/** A multipolygon or boundary relation with its rings assembled. */
export interface OsmMultipolygon {
  id: number;
  /** Each polygon is an outer ring followed by its holes. A ring is a closed list of node indexes. */
  polygons: number[][][];
  tags: OsmTags;
}

export interface OsmRestriction {
  fromWayIds: number[];
  /** Absent when the restriction leads via ways. */
  viaNodeIndex?: number;
  viaWayIds: number[];
  toWayIds: number[];
  tags: OsmTags;
}

/** The elements of an .osm.pbf file that have at least one key of `OSM_TAG_KEYS`. */
export interface OsmExtract {
  coordinates: NodeCoordinates;
  nodes: OsmNode[];
  /** Lines and simple areas alike; see `isClosedWay`. */
  ways: OsmWay[];
  multipolygons: OsmMultipolygon[];
  restrictions: OsmRestriction[];
  /** The replication date in the file's header, as YYYY-MM-DD. */
  dataDate?: string;
}

export function isClosedWay({ nodeIndexes }: Pick<OsmWay, 'nodeIndexes'>): boolean {
  return nodeIndexes.length > 3 && nodeIndexes[0] === nodeIndexes.at(-1);
}

export function getPoints({ lats, lngs }: NodeCoordinates, nodeIndexes: number[]): LatLng[] {
  return nodeIndexes.map((index) => ({ lat: lats[index], lng: lngs[index] }));
}

/** Returns the coordinates in GeoJSON order. */
export function getPositions(
  { lats, lngs }: NodeCoordinates,
  nodeIndexes: number[],
): [lng: number, lat: number][] {
  return nodeIndexes.map((index) => [lngs[index], lats[index]]);
}

/** Unlike `computeBoundingBox` it needs no point objects, which for all buildings take 500 MB. */
export function computeNodeBounds(
  { lats, lngs }: NodeCoordinates,
  nodeIndexes: number[],
): BoundingBox {
  const bbox: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const index of nodeIndexes) {
    bbox[0] = Math.min(bbox[0], lngs[index]);
    bbox[1] = Math.min(bbox[1], lats[index]);
    bbox[2] = Math.max(bbox[2], lngs[index]);
    bbox[3] = Math.max(bbox[3], lats[index]);
  }
  return bbox;
}

export function computeCenter(coordinates: NodeCoordinates, nodeIndexes: number[]): LatLng {
  return getCenter(computeNodeBounds(coordinates, nodeIndexes));
}
