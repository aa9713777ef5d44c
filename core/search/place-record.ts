import type { LatLng } from '../geo/lat-lng.ts';
import type { Place } from './place.ts';

export interface StreetAddress extends LatLng {
  /** Empty for a plain point on the street, which only serves to name a dropped pin. */
  houseNumber: string;
  context?: string;
}

/** The input of the place index. */
export interface PlaceRecord extends Omit<Place, 'isApproximate'> {
  /** From 0 to 1: how likely a rider means this place rather than another of a similar name. */
  importance: number;
  /** Other names that find the place, such as its English name, brand or category. */
  aliases?: string[];
  /** Texts that narrow a search but find nothing alone, such as the district and the city. */
  keywords?: string[];
  addresses?: StreetAddress[];
}

export interface PlaceCatalog {
  records: PlaceRecord[];
  /** True where addresses are written as "12 High Street". */
  isNumberFirst: boolean;
}
