import type { Position } from 'geojson';
import { clipPolyline } from 'lineclip';
import whichPolygon from 'which-polygon';

import { containsPoint, type BoundingBox } from '../../../../core/geo/bounding-box.ts';

type Line = [lng: number, lat: number][];

/** A piece of coastline whose ends lie on the boundary, at the given perimeter offsets. */
interface Shore {
  line: Line;
  startOffset: number;
  endOffset: number;
}

/** A perimeter offset runs clockwise from the north-west corner, by 1 for each side. */
const SIDE_COUNT = 4;

/**
 * Returns the sea inside `bbox` as polygons. OpenStreetMap maps no sea area, only coastlines with
 * the water on their right, so each is closed clockwise along the boundary of `bbox`.
 */
export function buildSeaPolygons(coastlines: Line[], bbox: BoundingBox): Position[][][] {
  const islands = coastlines.filter((line) => isIsland(line, bbox));
  const shores = coastlines
    .filter((line) => !isIsland(line, bbox))
    .flatMap((line) => clipPolyline(line, bbox))
    .map((line) => createShore(line, bbox));
  const isOpenSea = shores.length === 0 && islands.length > 0;
  const outerRings = isOpenSea
    ? [listBoundaryPositions(0, SIDE_COUNT, bbox)]
    : closeShores(shores, bbox);

  return outerRings.map((ring) => {
    const findPolygon = whichPolygon({
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } },
      ],
    });
    return [ring, ...islands.filter((island) => findPolygon(island[0]))];
  });
}

function isIsland(line: Line, bbox: BoundingBox): boolean {
  const isClosed = String(line[0]) === String(line.at(-1));
  return isClosed && line.every(([lng, lat]) => containsPoint(bbox, { lat, lng }));
}

function createShore(line: Line, bbox: BoundingBox): Shore {
  return {
    line,
    startOffset: findNearestOffset(line[0], bbox),
    endOffset: findNearestOffset(line[line.length - 1], bbox),
  };
}

function closeShores(shores: Shore[], bbox: BoundingBox): Line[] {
  const remainingShores = new Set(shores);
  const rings: Line[] = [];
  for (let shore of remainingShores) {
    const parts: Line[] = [];
    while (remainingShores.delete(shore)) {
      const { line, endOffset } = shore;
      const measureGap = ({ startOffset }: Shore): number =>
        (startOffset - endOffset + SIDE_COUNT) % SIDE_COUNT;
      shore = shores.reduce((best, each) => (measureGap(each) < measureGap(best) ? each : best));
      parts.push(line, listBoundaryPositions(endOffset, endOffset + measureGap(shore), bbox));
    }
    rings.push([...parts.flat(), parts[0][0]]);
  }
  return rings;
}

/** An extract may cut a coastline short of the boundary, so `position` need not lie on it. */
function findNearestOffset([lng, lat]: Position, [west, south, east, north]: BoundingBox): number {
  const x = (lng - west) / (east - west);
  const y = (north - lat) / (north - south);
  const sideDistances = [y, 1 - x, 1 - y, x];
  const side = sideDistances.indexOf(Math.min(...sideDistances));
  return side + [x, y, 1 - x, 1 - y][side];
}

/** Returns the positions at both offsets and at the corners between them. */
function listBoundaryPositions(fromOffset: number, toOffset: number, bbox: BoundingBox): Line {
  const [west, south, east, north] = bbox;
  const offsets = [fromOffset];
  for (let corner = Math.floor(fromOffset) + 1; corner < toOffset; corner++) offsets.push(corner);
  return [...offsets, toOffset].map((offset) => {
    const side = Math.floor(offset) % SIDE_COUNT;
    const fraction = offset % 1;
    const x = [fraction, 1, 1 - fraction, 0][side];
    const y = [0, fraction, 1, 1 - fraction][side];
    return [west + x * (east - west), north - y * (north - south)];
  });
}
