import { interpolateValue } from '../../graph/interpolate-value.ts';
import type { ElevationSample, Route } from '../route.ts';
import type { RoutePath } from './route-path.ts';

/** A gradient is measured over this distance, so that one bad elevation value is not a hill. */
const GRADIENT_WINDOW_M = 100;
const GRADIENT_STEP_M = 25;
const MIN_PROFILE_SPACING_M = 25;
const MAX_PROFILE_INTERVAL_COUNT = 80;

type ElevationFields = Pick<Route, 'climbM' | 'descentM' | 'maxGradientPct' | 'elevationProfile'>;

export function describeElevation(
  { line, elevationsM }: RoutePath,
  lengthM: number,
): ElevationFields {
  const getElevationM = (offsetM: number): number =>
    interpolateValue(line.offsetsM, elevationsM, offsetM);

  let climbM = 0;
  for (let index = 1; index < elevationsM.length; index++) {
    climbM += Math.max(elevationsM[index] - elevationsM[index - 1], 0);
  }
  const netRiseM = elevationsM[elevationsM.length - 1] - elevationsM[0];

  let maxChangeM = 0;
  for (let startM = 0; startM < lengthM; startM += GRADIENT_STEP_M) {
    const changeM = getElevationM(startM + GRADIENT_WINDOW_M) - getElevationM(startM);
    maxChangeM = Math.max(maxChangeM, Math.abs(changeM));
  }

  const intervalCount = Math.min(
    Math.floor(lengthM / MIN_PROFILE_SPACING_M) || 1,
    MAX_PROFILE_INTERVAL_COUNT,
  );
  const elevationProfile: ElevationSample[] = [];
  for (let index = 0; index <= intervalCount; index++) {
    const distM = lengthM * (index / intervalCount);
    elevationProfile.push({ distM: Math.round(distM), elevM: roundToTenth(getElevationM(distM)) });
  }

  return {
    climbM: Math.round(climbM),
    descentM: Math.max(Math.round(climbM) - Math.round(netRiseM), 0),
    maxGradientPct: roundToTenth((100 * maxChangeM) / GRADIENT_WINDOW_M),
    elevationProfile,
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
