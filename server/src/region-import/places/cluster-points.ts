import { offsetPoint } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';

/** A cell's key is its row times this, plus its column. */
const ROW_STRIDE = 2 ** 16;
const NEIGHBOUR_KEY_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((row) => [
  row - 1,
  row,
  row + 1,
]);

/** Groups the points that are connected through touching grid cells of `cellSizeM`. */
export function clusterPoints<Point extends LatLng>(points: Point[], cellSizeM: number): Point[][] {
  const remainingCells = groupByCell(points, cellSizeM);
  const clusters: Point[][] = [];
  for (const firstKey of remainingCells.keys()) {
    const cells: Point[][] = [];
    const keyQueue = [firstKey];
    for (const key of keyQueue) {
      const cell = remainingCells.get(key);
      if (!cell) continue;
      remainingCells.delete(key);
      cells.push(cell);
      keyQueue.push(...NEIGHBOUR_KEY_OFFSETS.map((offset) => key + offset));
    }
    clusters.push(cells.flat());
  }
  return clusters;
}

function groupByCell<Point extends LatLng>(
  points: Point[],
  cellSizeM: number,
): Map<number, Point[]> {
  const [origin] = points;
  const corner = offsetPoint(origin, cellSizeM, cellSizeM);
  const cells = new Map<number, Point[]>();
  for (const point of points) {
    const row = Math.floor((point.lat - origin.lat) / (corner.lat - origin.lat));
    const column = Math.floor((point.lng - origin.lng) / (corner.lng - origin.lng));
    const key = row * ROW_STRIDE + column;
    const cell = cells.get(key) ?? [];
    cell.push(point);
    cells.set(key, cell);
  }
  return cells;
}
