import { measureBearing, measureDistanceM, measureTurnAngle } from '../geo/distance.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline, type MeasuredPolyline } from '../geo/polyline.ts';
import { interpolateValue } from './interpolate-value.ts';
import { matchSamples, MAX_MATCH_DISTANCE_M } from './match-samples.ts';
import { getSegmentElevationsM, getSegmentPoints } from './points.ts';
import { projectOntoSegments, type Projection } from './projection.ts';
import { getStreetName, reverseDirection, toDirectedSegment } from './segments.ts';
import { ACCESS, FRACTION_SCALE, type StreetGraph } from './street-graph.ts';

const SAMPLE_SPACING_M = 12;
const KEY_DECIMAL_COUNT = 5;

/** A street between two junctions. */
export interface MatchedStreet {
  /** Derived from the geometry, so a re-import keeps it unless the street was redrawn. */
  key: string;
  name?: string;
  polyline: LatLng[];
}

export interface MatchedPoint {
  /** The points that lie on one street share this object. */
  street: MatchedStreet;
  /** Daylight risk in the direction of travel. */
  risk: number;
  /** Terrain elevation. Absent when the region has no elevation data. */
  elevationM?: number;
}

interface SegmentDetails {
  street: MatchedStreet;
  line: MeasuredPolyline;
  elevationsM: number[];
}

/** Returns the street under each point of a track, or `undefined` where none is near. */
export function matchTrack(
  graph: StreetGraph,
  points: readonly LatLng[],
): (MatchedPoint | undefined)[] {
  const samplePoints: LatLng[] = [];
  const sampleIndexes = points.map((point) => {
    const previous = samplePoints.at(-1);
    if (!previous || measureDistanceM(previous, point) >= SAMPLE_SPACING_M) {
      samplePoints.push(point);
    }
    return samplePoints.length - 1;
  });
  const samples = samplePoints.map((point, index) => ({
    point,
    bearing: measureBearing(samplePoints[index - 1] ?? point, samplePoints[index + 1] ?? point),
  }));
  const sampleSegments = matchSamples(graph, samples);

  const detailsBySegment = new Map<number, SegmentDetails>();
  return points.map((point, index) => {
    const sampleIndex = sampleIndexes[index];
    const segments = sampleSegments
      .slice(sampleIndex, sampleIndex + 2)
      .filter((segment) => segment !== undefined);
    const projection = projectOntoSegments(graph, point, segments, MAX_MATCH_DISTANCE_M)
      .sort((a, b) => a.distanceM - b.distanceM)
      .at(0);
    if (!projection) return undefined;

    const { segment, fraction } = projection;
    const details = detailsBySegment.get(segment) ?? describeSegment(graph, segment);
    detailsBySegment.set(segment, details);
    const { street, line, elevationsM } = details;
    return {
      street,
      risk: getRiddenRisk(graph, projection, samples[sampleIndex].bearing),
      elevationM: graph.metadata.hasElevation
        ? interpolateValue(line.offsetsM, elevationsM, fraction * line.lengthM)
        : undefined,
    };
  });
}

function describeSegment(graph: StreetGraph, segment: number): SegmentDetails {
  const polyline = getSegmentPoints(graph, segment);
  const line = measurePolyline(polyline);
  const { lat, lng } = getPointAtOffset(line, line.lengthM / 2);
  const key = `${lat.toFixed(KEY_DECIMAL_COUNT)},${lng.toFixed(KEY_DECIMAL_COUNT)}`;
  return {
    street: { key, name: getStreetName(graph, segment), polyline },
    line,
    elevationsM: getSegmentElevationsM(graph, segment),
  };
}

/** Riding against a one-way street has the risk of its legal direction. */
function getRiddenRisk(graph: StreetGraph, projection: Projection, bearing: number): number {
  const isForward = Math.abs(measureTurnAngle(projection.bearing, bearing)) <= 90;
  const travelled = toDirectedSegment(projection.segment, isForward);
  const risk = graph.directedRisks[travelled];
  if (graph.directedAccess[travelled] === ACCESS.ridden) return risk / FRACTION_SCALE;
  return Math.max(risk, graph.directedRisks[reverseDirection(travelled)]) / FRACTION_SCALE;
}
