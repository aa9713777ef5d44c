import { clamp } from 'es-toolkit';

import { expandBoundingBox, type BoundingBox } from '../../../core/geo/bounding-box.ts';

/** Covers a typical ride, so that its hazards are on the phone before the network is lost. */
const WIDE_MARGIN_M = 10_000;

/** For an area that holds more hazards than one response may. */
const NARROW_MARGIN_M = 1000;

/** Edges snap to this grid, so that a request does not reveal the rider's exact position. */
const CELLS_PER_DEGREE = 100;

export interface FeedArea {
  bbox: BoundingBox;
  isTruncated: boolean;
}

/** Returns the area to follow for a view of `focus`. It is `area` itself while that still fits. */
export function chooseFeedArea(focus: BoundingBox, area?: FeedArea): FeedArea {
  const marginM = area?.isTruncated ? NARROW_MARGIN_M : WIDE_MARGIN_M;
  const bbox = snapToGrid(expandBoundingBox(focus, marginM));
  const isFitting =
    area && containsBox(area.bbox, snapToGrid(focus)) && getWidth(area.bbox) <= 2 * getWidth(bbox);
  return isFitting ? area : { bbox, isTruncated: false };
}

function snapToGrid([west, south, east, north]: BoundingBox): BoundingBox {
  const snapEdge = (degrees: number, round: (value: number) => number, limit: number): number =>
    clamp(round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE, -limit, limit);
  return [
    snapEdge(west, Math.floor, 180),
    snapEdge(south, Math.floor, 90),
    snapEdge(east, Math.ceil, 180),
    snapEdge(north, Math.ceil, 90),
  ];
}

function containsBox(outer: BoundingBox, [west, south, east, north]: BoundingBox): boolean {
  return outer[0] <= west && outer[1] <= south && outer[2] >= east && outer[3] >= north;
}

function getWidth([west, , east]: BoundingBox): number {
  return east - west;
}
