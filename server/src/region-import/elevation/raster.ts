import type { LatLng } from '../../../../core/geo/lat-lng.ts';

// Values beyond any land surface mark a void, whether or not the file declares them.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** A grid of heights in geographic coordinates, row by row from the north-west. */
export interface Raster {
  /** The position of the first value. */
  origin: LatLng;
  /** Degrees between columns. */
  lngStep: number;
  /** Degrees between rows; negative when the first row is the northernmost. */
  latStep: number;
  columnCount: number;
  rowCount: number;
  values: ArrayLike<number>;
  noDataValue?: number;
}

/** Interpolates bilinearly between those of the four surrounding values that are not voids. */
export function sampleRaster(raster: Raster, { lat, lng }: LatLng): number | undefined {
  const x = (lng - raster.origin.lng) / raster.lngStep;
  const y = (lat - raster.origin.lat) / raster.latStep;
  let weightedSum = 0;
  let totalWeight = 0;
  for (let row = Math.floor(y); row <= Math.ceil(y); row++) {
    for (let column = Math.floor(x); column <= Math.ceil(x); column++) {
      const value = getValue(raster, row, column);
      if (value === undefined) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      weightedSum += value * weight;
      totalWeight += weight;
    }
  }
  return totalWeight > 0 ? weightedSum / totalWeight : undefined;
}

function getValue(raster: Raster, row: number, column: number): number | undefined {
  if (row < 0 || row >= raster.rowCount || column < 0 || column >= raster.columnCount) {
    return undefined;
  }
  const value = raster.values[row * raster.columnCount + column];
  const isValid =
    value !== raster.noDataValue && value > MIN_ELEVATION_M && value < MAX_ELEVATION_M;
  return isValid ? value : undefined;
}
