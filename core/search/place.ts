export const PLACE_KINDS = ['street', 'address', 'station', 'park', 'district', 'venue'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place {
  name: string;
  kind: PlaceKind;
  lat: number;
  lng: number;
  /** Distinguishes places of one name: the street, the district or both. */
  context?: string;
  /** True when the typed house number is not mapped and the position is the street's. */
  isApproximate?: boolean;
}
