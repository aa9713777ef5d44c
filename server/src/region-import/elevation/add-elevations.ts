import { measureDistanceM } from '../../../../core/geo/distance.ts';
import { interpolatePoint, type LatLng } from '../../../../core/geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline } from '../../../../core/geo/polyline.ts';
import { isOnGround, type DraftSegment } from '../network/draft-segment.ts';
import { ElevationMesh } from './elevation-mesh.ts';
import type { ElevationSource } from './elevation-source.ts';

const MEASUREMENT_SPACING_M = 30;
const MAX_POINT_SPACING_M = 80;
const MIN_COVERED_SHARE = 0.9;

/**
 * Sets the smoothed elevation of every point. Bridges, tunnels, ferries and voids take no
 * measurement, so they run straight between the ground at their ends.
 */
export function addElevations(segments: DraftSegment[], getElevationM: ElevationSource): void {
  assertCoverage(segments, getElevationM);

  const mesh = new ElevationMesh();
  const verticesByNode = new Map<number, number>();
  function getNodeVertex(node: number): number {
    const vertex = verticesByNode.get(node) ?? mesh.addVertex();
    verticesByNode.set(node, vertex);
    return vertex;
  }

  /** Adds evenly spaced vertices along the segment and returns them. */
  function addToMesh(segment: DraftSegment): number[] {
    const polyline = measurePolyline(segment.points);
    const isMeasured = isOnGround(segment);
    const stepCount = isMeasured ? Math.ceil(polyline.lengthM / MEASUREMENT_SPACING_M) || 1 : 1;
    const stepM = polyline.lengthM / stepCount;

    const vertices = [getNodeVertex(segment.fromNode)];
    while (vertices.length < stepCount) vertices.push(mesh.addVertex());
    vertices.push(getNodeVertex(segment.toNode));

    vertices.forEach((vertex, index) => {
      if (index > 0) mesh.connectVertices(vertices[index - 1], vertex, stepM);
      const heightM = getElevationM(getPointAtOffset(polyline, index * stepM));
      if (!isMeasured || heightM === undefined) return;
      const isEnd = index === 0 || index === stepCount;
      mesh.addMeasurement(vertex, heightM, isEnd ? stepM / 2 : stepM);
    });
    return vertices;
  }

  const verticesBySegment = segments.map(addToMesh);
  const heightsM = mesh.solveHeights();
  segments.forEach((segment, index) => {
    // A fragment that is connected to no measurement is level.
    const profileM = verticesBySegment[index].map((vertex) => heightsM[vertex] || 0);
    segment.points = subdivideLine(segment.points);
    const { offsetsM, lengthM } = measurePolyline(segment.points);
    segment.elevationsM = offsetsM.map((offsetM) =>
      interpolateProfile(profileM, offsetM / lengthM || 0),
    );
  });
}

function assertCoverage(segments: DraftSegment[], getElevationM: ElevationSource): void {
  const uncovered = segments.filter(({ points }) => getElevationM(points[0]) === undefined);
  const coveredShare = 1 - uncovered.length / segments.length;
  if (uncovered.length === 0 || coveredShare >= MIN_COVERED_SHARE) return;

  const [{ lat, lng }] = uncovered[0].points;
  throw new Error(
    `The elevation data covers ${Math.floor(coveredShare * 100)}% of the region's streets, ` +
      `and ${MIN_COVERED_SHARE * 100}% is required. ` +
      `Add a raster that includes latitude ${lat.toFixed(2)}, longitude ${lng.toFixed(2)}`,
  );
}

/** Adds points to long straight pieces, so that a hill between two map nodes is not lost. */
function subdivideLine(points: LatLng[]): LatLng[] {
  const result = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const count = Math.ceil(measureDistanceM(from, to) / MAX_POINT_SPACING_M);
    for (let step = 1; step < count; step++) result.push(interpolatePoint(from, to, step / count));
    result.push(to);
  }
  return result.length > points.length ? result : points;
}

function interpolateProfile(profileM: number[], fraction: number): number {
  const position = fraction * (profileM.length - 1);
  const [lowerM, upperM] = [profileM[Math.floor(position)], profileM[Math.ceil(position)]];
  return lowerM + (upperM - lowerM) * (position % 1);
}
