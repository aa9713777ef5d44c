import type { LatLng } from '../geo/lat-lng.ts';

const CELLS_PER_DEGREE = 10;

/** Returns the centre of the grid cell, about 11 km high, that stands in for an exact position. */
export function getWeatherCell({ lat, lng }: LatLng): LatLng {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    lng: Math.round(lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}
