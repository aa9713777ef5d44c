import { clamp, range, round } from 'es-toolkit';

import { interpolateValue } from '../../graph/interpolate-value.ts';
import type { ElevationSample, Route } from '../route.ts';
import type { RoutePath } from './route-path.ts';

/** A gradient is measured over this distance, so that one bad elevation value is not a hill. */
const GRADIENT_WINDOW_M = 100;
const GRADIENT_STEP_M = 25;
const MIN_PROFILE_SPACING_M = 25;
const MAX_PROFILE_INTERVAL_COUNT = 80;

type ElevatedLine = Pick<RoutePath, 'line' | 'elevationsM'>;
type ElevationFields = Pick<Route, 'climbM' | 'descentM' | 'maxGradientPct' | 'elevationProfile'>;

export function describeElevation(path: ElevatedLine, lengthM: number): ElevationFields {
  const { elevationsM } = path;
  let climbM = 0;
  for (let index = 1; index < elevationsM.length; index++) {
    climbM += Math.max(elevationsM[index] - elevationsM[index - 1], 0);
  }
  const netRiseM = elevationsM[elevationsM.length - 1] - elevationsM[0];
  return {
    climbM: Math.round(climbM),
    descentM: Math.max(Math.round(climbM) - Math.round(netRiseM), 0),
    maxGradientPct: round(100 * measureMaxGradient(path, lengthM), 1),
    elevationProfile: sampleProfile(path, lengthM),
  };
}

/** Counts descents too. */
function measureMaxGradient({ line, elevationsM }: ElevatedLine, lengthM: number): number {
  const samplesM: number[] = [];
  let maxChangeM = 0;
  for (let offsetM = 0; offsetM < lengthM + GRADIENT_STEP_M; offsetM += GRADIENT_STEP_M) {
    const windowStart = Math.max(samplesM.length - GRADIENT_WINDOW_M / GRADIENT_STEP_M, 0);
    const elevationM = interpolateValue(line.offsetsM, elevationsM, offsetM);
    samplesM.push(elevationM);
    maxChangeM = Math.max(maxChangeM, Math.abs(elevationM - samplesM[windowStart]));
  }
  return maxChangeM / GRADIENT_WINDOW_M;
}

function sampleProfile({ line, elevationsM }: ElevatedLine, lengthM: number): ElevationSample[] {
  const intervalCount = clamp(
    Math.floor(lengthM / MIN_PROFILE_SPACING_M),
    1,
    MAX_PROFILE_INTERVAL_COUNT,
  );
  return range(intervalCount + 1).map((index) => {
    const distM = lengthM * (index / intervalCount);
    const elevM = interpolateValue(line.offsetsM, elevationsM, distM);
    return { distM: Math.round(distM), elevM: round(elevM, 1) };
  });
}
