export interface TrackPoint {
  lat: number;
  lng: number;
  /** Epoch milliseconds. */
  t: number;
  elev?: number;
}
