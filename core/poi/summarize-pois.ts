import { groupBy, meanBy, partition } from 'es-toolkit';

import { computeBoundingBox } from '../geo/bounding-box.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import type { Poi } from './poi.ts';

const MAX_UNGROUPED_COUNT = 500;
const MAX_CELLS_PER_AXIS = 32;
/** About one metre. */
const MIN_CELL_DEGREES = 1e-5;

export interface PoiCluster extends LatLng {
  count: number;
}

/** Each POI is either one of `items` or counted in one of `clusters`. */
interface PoiSummary<Item extends Poi = Poi> {
  items: Item[];
  clusters: PoiCluster[];
}

/** Reduces any number of POIs to at most 33 × 33 entries, by counting those that share a cell. */
export function summarizePois<Item extends Poi>(pois: Item[]): PoiSummary<Item> {
  if (pois.length <= MAX_UNGROUPED_COUNT) return { items: pois, clusters: [] };

  const [west, south, east, north] = computeBoundingBox(pois);
  const cellWidth = getCellSize(east - west);
  const cellHeight = getCellSize(north - south);
  const cells = groupBy(pois, ({ lat, lng }) => {
    const row = Math.floor(lat / cellHeight) - Math.floor(south / cellHeight);
    const column = Math.floor(lng / cellWidth) - Math.floor(west / cellWidth);
    return row * (MAX_CELLS_PER_AXIS + 1) + column;
  });

  const [singles, groups] = partition(Object.values(cells), (cell) => cell.length === 1);
  return {
    items: singles.flat(),
    clusters: groups.map((group) => ({
      lat: meanBy(group, ({ lat }) => lat),
      lng: meanBy(group, ({ lng }) => lng),
      count: group.length,
    })),
  };
}

/** A power of two, so that neighbouring requests share their cell edges. */
function getCellSize(spanDegrees: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees / MAX_CELLS_PER_AXIS, MIN_CELL_DEGREES)));
}
