import { HttpStatus, Injectable } from '@nestjs/common';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Place } from '../../../core/search/place.ts';
import { ApiError } from '../common/api-error.ts';

@Injectable()
export class PlacesService {
  searchPlaces(_query: string, _near?: LatLng): Place[] {
    return [];
  }

  getNearestPlace(_point: LatLng): Place {
    throw new ApiError(HttpStatus.NOT_FOUND, 'PLACE_NOT_FOUND', 'No named place is near lat, lng');
  }
}
