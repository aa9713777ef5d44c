import { clamp } from 'es-toolkit';

import type { BoundingBox } from '../../core/geo/bounding-box.ts';

const STEPS_PER_SPAN = 4;
const MIN_STEP_DEGREES = 1e-4;

/** Widens `bbox` to a grid and keeps it within the world, so that a small pan changes nothing. */
export function snapBoundingBox([west, south, east, north]: BoundingBox): BoundingBox {
  const [snappedWest, snappedEast] = snapRange(west, east, 180);
  const [snappedSouth, snappedNorth] = snapRange(south, north, 90);
  return [snappedWest, snappedSouth, snappedEast, snappedNorth];
}

function snapRange(min: number, max: number, limit: number): [number, number] {
  const minStep = Math.max((max - min) / STEPS_PER_SPAN, MIN_STEP_DEGREES);
  const step = 2 ** Math.ceil(Math.log2(minStep));
  return [
    clamp(Math.floor(min / step) * step, -limit, limit),
    clamp(Math.ceil(max / step) * step, -limit, limit),
  ];
}
