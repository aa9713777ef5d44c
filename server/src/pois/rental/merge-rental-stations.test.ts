import { describe, expect, it } from 'vitest';

import type { Poi } from '../../../../core/poi/poi.ts';
import { mergeRentalStations } from './merge-rental-stations.ts';

const DEGREES_PER_METER = 1 / 111_200;
const POI: Poi = { id: 'n1', category: 'rental', lat: 50, lng: 3, name: 'Market', extra: {} };

const createStation = (offsetM: number, freeBikes = 5) => ({
  id: `station-${offsetM}`,
  name: 'MARKET SQUARE',
  lat: POI.lat + offsetM * DEGREES_PER_METER,
  lng: POI.lng,
  freeBikes,
  updatedAt: new Date(0),
});

describe('mergeRentalStations', () => {
  it('gives a mapped station the count and its time', () => {
    expect(mergeRentalStations([POI], [createStation(30)])).toEqual([
      { ...POI, extra: { freeBikes: 5, freeBikesAt: new Date(0) } },
    ]);
  });

  it('adds a station that the map lacks', () => {
    expect(mergeRentalStations([POI], [createStation(60)])).toMatchObject([
      POI,
      { category: 'rental', name: 'MARKET SQUARE', extra: { freeBikes: 5 } },
    ]);
  });

  it('matches a mapped station only once', () => {
    const [first, second] = mergeRentalStations([POI], [createStation(5), createStation(20)]);
    expect(second.id).not.toBe(first.id);
  });

  it('gives no count to a POI of another category', () => {
    const stand: Poi = { ...POI, category: 'parking' };
    expect(mergeRentalStations([stand], [createStation(0)])).toContainEqual(stand);
  });
});
