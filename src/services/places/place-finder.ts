import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import type { Place } from '../../../core/search/place.ts';
import { readData } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { PackManager } from '../packs/pack-manager.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
}

export class PlaceFinder {
  constructor(private readonly dependencies: Dependencies) {}

  async searchPlaces(query: string, near?: LatLng, signal?: AbortSignal): Promise<Place[]> {
    const params = { query: { query, ...(near && toLatLng(near)) } };
    return (await readData(this.dependencies.api.GET('/v1/places', { params, signal }))).items;
  }

  async findNearestPlace(point: LatLng): Promise<Place | undefined> {
    const params = { query: toLatLng(point) };
    try {
      return await readData(this.dependencies.api.GET('/v1/places/nearest', { params }));
    } catch (error) {
      if (hasErrorCode(error, 'PLACE_NOT_FOUND')) return undefined;
      throw error;
    }
  }
}
