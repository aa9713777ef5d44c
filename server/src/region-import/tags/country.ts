import { driveSide, iso1A2Code } from '@rapideditor/country-coder';

import { toPosition, type LatLng } from '../../../../core/geo/lat-lng.ts';

export type Side = 'left' | 'right';

export interface Country {
  /** ISO 3166-1 alpha-2, or null outside every country. */
  code: string | null;
  drivingSide: Side;
}

export function findCountry(point: LatLng): Country {
  const position = toPosition(point);
  return {
    code: iso1A2Code(position),
    drivingSide: driveSide(position) === 'left' ? 'left' : 'right',
  };
}
