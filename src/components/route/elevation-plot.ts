import { interpolateValue } from '../../../core/graph/interpolate-value.ts';
import type { ElevationSample } from '../../../core/routing/route.ts';

/** The least vertical range, so that a level route does not look like a mountain stage. */
const MIN_RANGE_M = 20;

/** Keeps the line clear of the labels at the top and bottom of the plot. */
const VERTICAL_MARGIN = 20;

interface ElevationPlot {
  lengthM: number;
  minElevationM: number;
  maxElevationM: number;
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  getElevationM: (offsetM: number) => number;
  getPoint: (offsetM: number) => { x: number; y: number };
}

/** Scales `profile`, which has at least two samples, to a plot of `width` × `height` points. */
export function createElevationPlot(
  profile: readonly ElevationSample[],
  width: number,
  height: number,
): ElevationPlot {
  const offsetsM = profile.map(({ distM }) => distM);
  const elevationsM = profile.map(({ elevM }) => elevM);
  const lengthM = Math.max(offsetsM[offsetsM.length - 1], 1);
  const minElevationM = Math.min(...elevationsM);
  const maxElevationM = Math.max(...elevationsM);
  const middleElevationM = (minElevationM + maxElevationM) / 2;
  const pointsPerMeter =
    (height - 2 * VERTICAL_MARGIN) / Math.max(maxElevationM - minElevationM, MIN_RANGE_M);

  const getElevationM = (offsetM: number): number =>
    interpolateValue(offsetsM, elevationsM, offsetM);
  const getPoint: ElevationPlot['getPoint'] = (offsetM) => ({
    x: (width * offsetM) / lengthM,
    y: height / 2 - (getElevationM(offsetM) - middleElevationM) * pointsPerMeter,
  });

  const coordinates = offsetsM.map(getPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const linePath = `M${coordinates.join('L')}`;
  const areaPath = `${linePath}V${height}H0Z`;
  return { lengthM, minElevationM, maxElevationM, linePath, areaPath, getElevationM, getPoint };
}
