import type { LatLng } from '../../../core/geo/lat-lng.ts';

export interface Neighbourhood extends LatLng {
  /** Derived from the region's id and the name, so it is the same after a re-import. */
  id: string;
  name: string;
}
