import { mean } from 'es-toolkit';
import whichPolygon from 'which-polygon';

import { toPosition, type LatLng } from '../../../../core/geo/lat-lng.ts';
import { isOnGround, type DraftSegment } from '../network/draft-segment.ts';
import { getPoints, getPositions, isClosedWay, type OsmExtract } from '../osm/osm-extract.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import { computeShare, isMajority, sampleLine, type LineSample } from '../spatial/line-samples.ts';
import { indexPointsForLines } from '../spatial/point-index.ts';

/** A crown's radius plus the distance between a rider and the street's centre line. */
const TREE_REACH_M = 8;
/** The cover assumed where a park's trees are not mapped one by one. */
const PARK_TREE_COVER = 0.5;
const AREA_SAMPLE_SPACING_M = 40;

/** Sets each segment's tree cover, and marks the unlit paths of parks and woods. */
export function applyGreenery(
  segments: DraftSegment[],
  extract: OsmExtract,
): { hasTreeCover: boolean } {
  const trees = listTrees(extract);
  const woods = listPolygons(extract, isWood);
  const hasTreeCover = trees.length > 0 || woods.length > 0;
  const findTrees = indexPointsForLines(trees);
  const isInWood = indexPolygons(woods);
  const isInPark = indexPolygons(listPolygons(extract, isPark));

  function getAreaCover({ point }: LineSample): number {
    if (isInWood(point)) return 1;
    return isInPark(point) ? PARK_TREE_COVER : 0;
  }

  for (const segment of segments.filter(isOnGround)) {
    const areaCovers = sampleLine(segment.points, AREA_SAMPLE_SPACING_M).map(getAreaCover);
    const treesBySample = findTrees(segment.points, TREE_REACH_M);
    const treeShare = computeShare(treesBySample, (nearby) => nearby.length > 0);
    if (hasTreeCover) segment.treeCover = treeShare + (1 - treeShare) * mean(areaCovers);

    const isUnlitPath = segment.lighting === 'unlit' && segment.wayKind !== 'street';
    if (isUnlitPath && isMajority(areaCovers, (cover) => cover > 0)) {
      segment.lighting = 'unlit-park';
    }
  }
  return { hasTreeCover };
}

function isWood(tags: OsmTags): boolean {
  return tags.natural === 'wood' || tags.landuse === 'forest';
}

function isPark(tags: OsmTags): boolean {
  return tags.leisure === 'park' || isOneOf(tags.landuse, ['cemetery', 'orchard']);
}

/** Returns single trees, and points along each tree row. */
function listTrees({ coordinates, nodes, ways }: OsmExtract): LatLng[] {
  return ways
    .filter(({ tags }) => tags.natural === 'tree_row')
    .flatMap(({ nodeIndexes }) => sampleLine(getPoints(coordinates, nodeIndexes)))
    .map(({ point }) => point)
    .concat(nodes.filter(({ tags }) => tags.natural === 'tree'));
}

function listPolygons(
  { coordinates, ways, multipolygons }: OsmExtract,
  isMatch: (tags: OsmTags) => boolean,
): GeoJSON.Polygon[] {
  return ways
    .filter((way) => isMatch(way.tags) && isClosedWay(way))
    .map(({ nodeIndexes }) => [nodeIndexes])
    .concat(multipolygons.filter(({ tags }) => isMatch(tags)).flatMap(({ polygons }) => polygons))
    .map((rings) => ({
      type: 'Polygon',
      coordinates: rings.map((ring) => getPositions(coordinates, ring)),
    }));
}

function indexPolygons(polygons: GeoJSON.Polygon[]): (point: LatLng) => boolean {
  const findPolygon = whichPolygon({
    type: 'FeatureCollection',
    features: polygons.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  });
  return (point) => findPolygon(toPosition(point)) !== null;
}
