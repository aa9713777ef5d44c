import { containsPoint } from '../../../core/geo/bounding-box.ts';
import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import { findNearestPlace } from '../../../core/search/find-nearest-place.ts';
import type { Place } from '../../../core/search/place.ts';
import { searchPlaces } from '../../../core/search/search-places.ts';
import { readData } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { PackManager } from '../packs/pack-manager.ts';
import { requestWithFallback } from '../packs/request-with-fallback.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
}

/** Finds places on the server, or on the phone with the same code. */
export class PlaceFinder {
  constructor(private readonly dependencies: Dependencies) {}

  searchPlaces(query: string, near?: LatLng, signal?: AbortSignal): Promise<Place[]> {
    const { api, packs } = this.dependencies;
    const params = { query: { query, ...(near && toLatLng(near)) } };
    return requestWithFallback(packs.reachability, {
      requestFromServer: async () =>
        (await readData(api.GET('/v1/places', { params, signal }))).items,
      computeFromPacks: () => this.searchPacks(query, near),
      signal,
    });
  }

  /** Resolves to undefined when no street is near `point`. */
  findNearestPlace(point: LatLng): Promise<Place | undefined> {
    const { library, reachability } = this.dependencies.packs;
    const packs = library.listPacks().filter(({ bbox }) => containsPoint(bbox, point));
    return requestWithFallback(reachability, {
      requestFromServer: () => this.requestNearestPlace(point),
      computeFromPacks: async () => findNearestPlace(await library.loadPlaceIndexes(packs), point),
    });
  }

  private async searchPacks(query: string, near?: LatLng): Promise<Place[] | undefined> {
    const { packs, services } = this.dependencies;
    const indexes = await packs.library.loadPlaceIndexes(packs.library.listPacks());
    if (indexes.length === 0) return undefined;
    const places = searchPlaces(indexes, query, near);
    // A slow server may still know a place outside the packs.
    return places.length === 0 && services.connectivity.isOnline() ? undefined : places;
  }

  private async requestNearestPlace(point: LatLng): Promise<Place | undefined> {
    const params = { query: toLatLng(point) };
    try {
      return await readData(this.dependencies.api.GET('/v1/places/nearest', { params }));
    } catch (error) {
      if (hasErrorCode(error, 'PLACE_NOT_FOUND')) return undefined;
      throw error;
    }
  }
}
