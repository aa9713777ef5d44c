export interface LocationFix {
  lat: number;
  lng: number;
  /** Epoch milliseconds. */
  t: number;
  /** Horizontal accuracy. `Infinity` when the device reports none. */
  accuracyM: number;
  /** Degrees from north. */
  heading?: number;
  speedMps?: number;
}
