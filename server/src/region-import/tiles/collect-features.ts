import { groupBy } from 'es-toolkit';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { getPositions, isClosedWay, type OsmExtract } from '../osm/osm-extract.ts';
import { buildSeaPolygons } from './build-sea.ts';
import { classifyArea, classifyLine, classifyPoint, WATER } from './classify-feature.ts';
import { joinLines } from './join-lines.ts';
import { createLineFeature, createPolygonFeature, type TileFeature } from './tile-feature.ts';

export function collectFeatures(extract: OsmExtract, bbox: BoundingBox): TileFeature[] {
  return [
    ...collectSea(extract, bbox),
    ...collectAreas(extract),
    ...collectLines(extract),
    ...collectPoints(extract),
  ];
}

function collectSea({ ways, coordinates }: OsmExtract, bbox: BoundingBox): TileFeature[] {
  const lines = ways
    .filter(({ tags }) => tags.natural === 'coastline')
    .map((way) => way.nodeIndexes);
  const coastlines = joinLines(lines, { isDirected: true }).map((line) =>
    getPositions(coordinates, line),
  );
  return buildSeaPolygons(coastlines, bbox).map((rings) => ({
    classification: WATER,
    bbox,
    getGeometry: () => ({ type: 'Polygon', coordinates: rings }),
  }));
}

function* collectAreas({ ways, multipolygons, coordinates }: OsmExtract): Generator<TileFeature> {
  for (const way of ways) {
    const classification = isClosedWay(way) && classifyArea(way.tags);
    if (classification) yield createPolygonFeature(classification, coordinates, [way.nodeIndexes]);
  }
  for (const { tags, polygons } of multipolygons) {
    const classification = classifyArea(tags);
    if (!classification) continue;
    for (const rings of polygons) yield createPolygonFeature(classification, coordinates, rings);
  }
}

/** Joins the ways of one class and name, so that a label fits along a street of short ways. */
function collectLines({ ways, coordinates }: OsmExtract): TileFeature[] {
  const lines = ways.flatMap(({ tags, nodeIndexes }) => {
    const classification = classifyLine(tags);
    return classification ? [{ classification, nodeIndexes }] : [];
  });
  const groups = groupBy(lines, ({ classification }) => Object.values(classification).join());
  return Object.values(groups).flatMap((group) =>
    joinLines(group.map(({ nodeIndexes }) => nodeIndexes)).map((nodeIndexes) =>
      createLineFeature(group[0].classification, coordinates, nodeIndexes),
    ),
  );
}

function* collectPoints({ nodes }: OsmExtract): Generator<TileFeature> {
  for (const { tags, lat, lng } of nodes) {
    const classification = classifyPoint(tags);
    if (!classification) continue;
    yield {
      classification,
      bbox: [lng, lat, lng, lat],
      getGeometry: () => ({ type: 'Point', coordinates: [lng, lat] }),
    };
  }
}
