export const POI_CATEGORIES = [
  'parking',
  'rental',
  'repair',
  'water',
  'toilet',
  'transit',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

/** A field is absent when it is unknown. */
export interface PoiExtra {
  capacity?: number;
  isCovered?: boolean;
  hasFee?: boolean;
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours?: string;
  /** From a live rental feed; the region import never sets it. */
  freeBikes?: number;
}

export interface Poi {
  /** The OpenStreetMap element, such as `n123` or `w45`. */
  id: string;
  category: PoiCategory;
  lat: number;
  lng: number;
  /** Empty when the map has none, as for most bike stands. */
  name: string;
  extra: PoiExtra;
}
