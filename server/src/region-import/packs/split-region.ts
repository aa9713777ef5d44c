import { expandBoundingBox, type BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { measureDistanceM } from '../../../../core/geo/distance.ts';
import { getSegmentPoints } from '../../../../core/graph/points.ts';
import type { StreetGraph } from '../../../../core/graph/street-graph.ts';

export interface PackArea {
  /** Column and row in the region's grid. */
  key: string;
  /** The grid cell, which no other area's cell overlaps. */
  cell: BoundingBox;
  /** The cell with its overlap. */
  bbox: BoundingBox;
}

/** About 20 MB of pack. A city with fewer segments stays whole unless it is very wide. */
const MAX_SMALL_CITY_SEGMENT_COUNT = 100_000;
const SMALL_CITY_CELL_SIZE_M = 32_000;
const LARGE_CITY_CELL_SIZE_M = 16_000;
/** Lets a route near the edge of a cell take a detour outside it. */
const OVERLAP_M = 1000;

export function chooseCellSizeM(graph: StreetGraph): number {
  const isSmallCity = graph.segmentIds.length <= MAX_SMALL_CITY_SEGMENT_COUNT;
  return isSmallCity ? SMALL_CITY_CELL_SIZE_M : LARGE_CITY_CELL_SIZE_M;
}

/** Divides a graph into a grid of equal cells, and returns those that contain a street. */
export function splitRegion(graph: StreetGraph, maxCellSizeM: number): PackArea[] {
  const [west, south, east, north] = graph.metadata.bbox;
  const countCells = (lat: number, lng: number): number =>
    Math.ceil(measureDistanceM({ lat: south, lng: west }, { lat, lng }) / maxCellSizeM);
  const [columnCount, rowCount] = [countCells(south, east), countCells(north, west)];
  const [width, height] = [(east - west) / columnCount, (north - south) / rowCount];

  const areas = new Map<string, PackArea>();
  for (let segment = 0; segment < graph.segmentIds.length; segment++) {
    const [{ lat, lng }] = getSegmentPoints(graph, segment);
    const column = Math.min(Math.floor((lng - west) / width), columnCount - 1);
    const row = Math.min(Math.floor((lat - south) / height), rowCount - 1);
    const key = `${column}-${row}`;
    if (areas.has(key)) continue;

    const [cellWest, cellSouth] = [west + column * width, south + row * height];
    const cell: BoundingBox = [cellWest, cellSouth, cellWest + width, cellSouth + height];
    areas.set(key, { key, cell, bbox: expandBoundingBox(cell, OVERLAP_M) });
  }
  return [...areas.values()];
}
