export interface LatLng {
  lat: number;
  lng: number;
}

/** Copies only the coordinates of a value that has more fields, such as a fix or a place. */
export function toLatLng({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}

/** Returns the coordinates in GeoJSON order. */
export function toPosition({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

export function interpolatePoint(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
