import { range } from 'es-toolkit';

import { expandBoundingBox, type BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { offsetPoint } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { findFloorIndex } from '../../../../core/geo/polyline.ts';
import { getSegmentPoints } from '../../../../core/graph/points.ts';
import type { StreetGraph } from '../../../../core/graph/street-graph.ts';

interface PackArea {
  /** Column and row in the region's grid. */
  key: string;
  /** The grid cell, which no other area's cell overlaps. */
  cell: BoundingBox;
  /** The cell with its overlap. */
  bbox: BoundingBox;
}

const MAX_SMALL_CITY_SEGMENT_COUNT = 70_000;
const SMALL_CITY_CELL_SIZE_M = 20_000;
/** Keeps the centre of a city as dense as Berlin under 40 MB. */
const LARGE_CITY_CELL_SIZE_M = 12_000;
/** Lets a route near the edge of a cell take a detour outside it. */
const OVERLAP_M = 1000;

export function chooseCellSizeM(graph: StreetGraph): number {
  const isSmallCity = graph.segmentIds.length <= MAX_SMALL_CITY_SEGMENT_COUNT;
  return isSmallCity ? SMALL_CITY_CELL_SIZE_M : LARGE_CITY_CELL_SIZE_M;
}

/**
 * Divides a graph into a grid, and returns the cells that contain a street. One cell is centred on
 * `center`, so that one pack covers the inner city.
 */
export function splitRegion(graph: StreetGraph, center: LatLng, cellSizeM: number): PackArea[] {
  const [west, south, east, north] = graph.metadata.bbox;
  const corner = offsetPoint(center, cellSizeM, cellSizeM);
  const lngs = listCellEdges(west, east, center.lng, corner.lng - center.lng);
  const lats = listCellEdges(south, north, center.lat, corner.lat - center.lat);

  const areas = new Map<string, PackArea>();
  for (let segment = 0; segment < graph.segmentIds.length; segment++) {
    const [{ lat, lng }] = getSegmentPoints(graph, segment);
    const column = Math.min(findFloorIndex(lngs, lng), lngs.length - 2);
    const row = Math.min(findFloorIndex(lats, lat), lats.length - 2);
    const key = `${column}-${row}`;
    if (areas.has(key)) continue;

    const cell: BoundingBox = [lngs[column], lats[row], lngs[column + 1], lats[row + 1]];
    areas.set(key, { key, cell, bbox: addOverlap(cell, graph.metadata.bbox) });
  }
  return [...areas.values()];
}

function addOverlap(cell: BoundingBox, limit: BoundingBox): BoundingBox {
  const [west, south, east, north] = expandBoundingBox(cell, OVERLAP_M);
  return [
    Math.max(west, limit[0]),
    Math.max(south, limit[1]),
    Math.min(east, limit[2]),
    Math.min(north, limit[3]),
  ];
}

/** The outer cells stretch to fit, and a remainder under half a cell joins the central one. */
function listCellEdges(min: number, max: number, center: number, cellSize: number): number[] {
  function listInnerEdges(from: number, length: number, direction: 1 | -1): number[] {
    const cellCount = Math.round(length / cellSize);
    return range(cellCount).map((index) => from + (direction * index * length) / cellCount);
  }
  const [low, high] = [center - cellSize / 2, center + cellSize / 2];
  return [
    min,
    ...listInnerEdges(low, low - min, -1).reverse(),
    ...listInnerEdges(high, max - high, 1),
    max,
  ];
}
