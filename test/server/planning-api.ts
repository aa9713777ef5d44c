import { minBy } from 'es-toolkit';

import { measureDistanceM } from '../../core/geo/distance.ts';
import type { Schemas } from '../../src/api/api-client.ts';
import { findRegionAt, type Region } from '../../src/api/regions/region.ts';
import { FAKE_DESTINATION, FAKE_ORIGIN, FakeRouter } from '../fakes/fake-router.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

/** Regions, place search and routes. */
export class PlanningApi {
  readonly fakeRouter = new FakeRouter();

  regions: Region[] = [
    {
      id: 'helsinki',
      importId: 'first-import',
      name: 'Helsinki',
      bbox: [24.8, 60.1, 25.1, 60.3],
      center: FAKE_ORIGIN,
      countryCode: 'FI',
      drivingSide: 'right',
      timeZone: 'Europe/Helsinki',
      dataDate: '2026-01-01',
      importedAt: '2026-01-02T00:00:00.000Z',
      hasElevation: true,
      hasTreeCover: true,
      hasCrashData: false,
    },
  ];

  places: Schemas['PlaceDto'][] = [
    { kind: 'street', name: 'Linden Street', context: 'Old Town', ...FAKE_ORIGIN },
    { kind: 'venue', name: 'City Library', context: 'Canal Road', ...FAKE_DESTINATION },
    { kind: 'park', name: 'Harbour Park', context: 'Docklands', lat: 60.16, lng: 24.96 },
    { kind: 'station', name: 'North Station', context: 'Uptown', lat: 60.19, lng: 24.93 },
  ];

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/regions', () => ({ items: this.regions }));

    router.handle('get', '/v1/places', ({ query }) => {
      const text = (query.get('query') ?? '').toLowerCase();
      return { items: this.places.filter(({ name }) => name.toLowerCase().includes(text)) };
    });

    router.handle('get', '/v1/places/nearest', ({ query }) => {
      const point = { lat: Number(query.get('lat')), lng: Number(query.get('lng')) };
      const place = minBy(this.places, (candidate) => measureDistanceM(point, candidate));
      if (!place || !findRegionAt(this.regions, point)) throw new Refusal(404, 'PLACE_NOT_FOUND');
      return place;
    });

    router.handle('post', '/v1/routes', ({ body }) => this.fakeRouter.planRoute(body));
  }
}
