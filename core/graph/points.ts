import type { LatLng } from '../geo/lat-lng.ts';
import type { PointColumns } from './street-graph.ts';
import type { NetworkSegment } from './street-network.ts';

export const UNITS_PER_DEGREE = 1_000_000;
export const DECIMETRES_PER_METRE = 10;

/** Elevations are stored in decimetres above this level, which covers land up to 6,000 m. */
const ELEVATION_DATUM_M = -500;

export function buildPointColumns(segments: readonly NetworkSegment[]): PointColumns {
  const pointOffsets = new Uint32Array(segments.length + 1);
  segments.forEach(({ points }, segment) => {
    pointOffsets[segment + 1] = pointOffsets[segment] + points.length;
  });

  const pointCoordinates = new Int32Array(2 * pointOffsets[segments.length]);
  const pointElevations = new Uint16Array(pointOffsets[segments.length]);
  segments.forEach(({ points, elevationsM }, segment) => {
    points.forEach(({ lat, lng }, index) => {
      const point = pointOffsets[segment] + index;
      const elevationM = elevationsM?.[index] ?? 0;
      pointCoordinates[2 * point] = Math.round(lng * UNITS_PER_DEGREE);
      pointCoordinates[2 * point + 1] = Math.round(lat * UNITS_PER_DEGREE);
      pointElevations[point] = Math.round((elevationM - ELEVATION_DATUM_M) * DECIMETRES_PER_METRE);
    });
  });
  return { pointOffsets, pointCoordinates, pointElevations };
}

/** Returns the points of `segment` in its forward direction. */
export function getSegmentPoints(graph: PointColumns, segment: number): LatLng[] {
  const { pointOffsets, pointCoordinates } = graph;
  const points: LatLng[] = [];
  for (let point = pointOffsets[segment]; point < pointOffsets[segment + 1]; point++) {
    points.push({
      lat: pointCoordinates[2 * point + 1] / UNITS_PER_DEGREE,
      lng: pointCoordinates[2 * point] / UNITS_PER_DEGREE,
    });
  }
  return points;
}

/** Returns the elevation of each point of `segment` in its forward direction. */
export function getSegmentElevationsM(graph: PointColumns, segment: number): number[] {
  const { pointOffsets, pointElevations } = graph;
  const elevationsM: number[] = [];
  for (let point = pointOffsets[segment]; point < pointOffsets[segment + 1]; point++) {
    elevationsM.push(pointElevations[point] / DECIMETRES_PER_METRE + ELEVATION_DATUM_M);
  }
  return elevationsM;
}
