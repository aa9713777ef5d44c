import { HttpStatus, Injectable } from '@nestjs/common';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { findNearestPlace } from '../../../core/search/find-nearest-place.ts';
import { decodePlaceIndex } from '../../../core/search/place-index-format.ts';
import type { PlaceIndex } from '../../../core/search/place-index.ts';
import type { Place } from '../../../core/search/place.ts';
import { searchPlaces } from '../../../core/search/search-places.ts';
import { ApiError } from '../common/api-error.ts';
import { RegionsService, type ArtifactGetter } from '../regions/regions.service.ts';

@Injectable()
export class PlacesService {
  private readonly getIndex: ArtifactGetter<PlaceIndex>;

  constructor(private readonly regions: RegionsService) {
    this.getIndex = regions.registerArtifact('places', decodePlaceIndex);
  }

  searchPlaces(query: string, near?: LatLng): Place[] {
    return searchPlaces(this.listIndexes(), query, near);
  }

  getNearestPlace(point: LatLng): Place {
    const place = findNearestPlace(this.listIndexes(), point);
    if (!place) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'PLACE_NOT_FOUND', 'No street is near lat and lng');
    }
    return place;
  }

  private listIndexes(): PlaceIndex[] {
    return this.regions.listRegions().map(this.getIndex);
  }
}
