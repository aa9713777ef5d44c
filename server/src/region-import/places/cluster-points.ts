import { groupBy } from 'es-toolkit';

import { offsetPoint } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';

const NEIGHBOUR_OFFSETS = [-1, 0, 1];

/** Groups the points that are connected through touching grid cells of `cellSizeM`. */
export function clusterPoints<Point extends LatLng>(points: Point[], cellSizeM: number): Point[][] {
  const [origin] = points;
  const corner = offsetPoint(origin, cellSizeM, cellSizeM);
  const getCellKey = ({ lat, lng }: LatLng, columnOffset = 0, rowOffset = 0): string => {
    const column = Math.floor((lng - origin.lng) / (corner.lng - origin.lng));
    const row = Math.floor((lat - origin.lat) / (corner.lat - origin.lat));
    return `${column + columnOffset},${row + rowOffset}`;
  };
  const remainingCells = new Map(Object.entries(groupBy(points, (point) => getCellKey(point))));

  const clusters: Point[][] = [];
  for (const [firstKey, firstCell] of remainingCells) {
    remainingCells.delete(firstKey);
    const cells = [firstCell];
    for (const [point] of cells) {
      for (const columnOffset of NEIGHBOUR_OFFSETS) {
        for (const rowOffset of NEIGHBOUR_OFFSETS) {
          const key = getCellKey(point, columnOffset, rowOffset);
          const cell = remainingCells.get(key);
          if (cell) cells.push(cell);
          remainingCells.delete(key);
        }
      }
    }
    clusters.push(cells.flat());
  }
  return clusters;
}
