import { describe, expect, it } from 'vitest';

import { setUpTestFeed } from '../../../test/test-feed.ts';
import { fetchRentalStations } from './fetch-rental-stations.ts';

const STATION = { station_id: '7', name: 'Market', lat: 50, lon: 3, capacity: 20 };
const STATUS = { station_id: '7', is_installed: true, is_renting: true, num_bikes_available: 5 };
const EXPECTED = { id: '7', name: 'Market', lat: 50, lng: 3, capacity: 20, freeBikes: 5 };

const feed = setUpTestFeed();

interface System {
  version?: number;
  stations?: object[];
  status?: object;
  lastUpdated?: unknown;
  vehicleTypes?: object[];
}

function serveSystem({ version = 2, stations = [STATION], ...system }: System) {
  const files = {
    station_information: { data: { stations } },
    station_status: {
      last_updated: system.lastUpdated,
      data: { stations: [{ ...STATUS, ...system.status }] },
    },
    ...(system.vehicleTypes && { vehicle_types: { data: { vehicle_types: system.vehicleTypes } } }),
  };
  const feeds = Object.keys(files).map((name) => ({ name, url: `${feed.url}/${name}` }));
  feed.serveJson('/gbfs', { data: version === 3 ? { feeds } : { fr: { feeds } } });
  for (const [name, body] of Object.entries(files)) feed.serveJson(`/${name}`, body);
}

const fetchStations = (signal = new AbortController().signal) =>
  fetchRentalStations(`${feed.url}/gbfs`, signal);

describe('fetchRentalStations', () => {
  it('reads version 1, with numeric ids and flags', async () => {
    serveSystem({
      version: 1,
      stations: [{ ...STATION, station_id: 7 }],
      status: { station_id: 7, is_installed: 1, is_renting: 1 },
    });
    expect(await fetchStations()).toMatchObject([EXPECTED]);
  });

  it('reads version 2', async () => {
    serveSystem({ lastUpdated: 1_800_000_000 });
    expect(await fetchStations()).toEqual([{ ...EXPECTED, updatedAt: new Date(1.8e12) }]);
  });

  it('reads version 3, with localised names and RFC 3339 times', async () => {
    serveSystem({
      version: 3,
      stations: [{ ...STATION, name: [{ text: 'Market', language: 'en' }] }],
      status: { num_bikes_available: undefined, num_vehicles_available: 5 },
      lastUpdated: '2026-06-01T14:00:00+02:00',
    });
    const updatedAt = new Date('2026-06-01T12:00:00Z');
    expect(await fetchStations()).toEqual([{ ...EXPECTED, updatedAt }]);
  });

  it('counts no bike at a station that is not renting', async () => {
    serveSystem({ status: { is_renting: false } });
    expect(await fetchStations()).toMatchObject([{ freeBikes: 0 }]);
  });

  it('leaves out a station that is not installed', async () => {
    serveSystem({ status: { is_installed: 0 } });
    expect(await fetchStations()).toEqual([]);
  });

  it('does not count scooters as bikes', async () => {
    serveSystem({
      vehicleTypes: [
        { vehicle_type_id: 'a', form_factor: 'bicycle' },
        { vehicle_type_id: 'b', form_factor: 'scooter' },
      ],
      status: {
        vehicle_types_available: [
          { vehicle_type_id: 'a', count: 2 },
          { vehicle_type_id: 'b', count: 3 },
        ],
      },
    });
    expect(await fetchStations()).toMatchObject([{ freeBikes: 2 }]);
  });

  it('skips a malformed station and keeps the others', async () => {
    serveSystem({ stations: [{ ...STATION, lat: null }, STATION] });
    expect(await fetchStations()).toMatchObject([EXPECTED]);
  });

  it('rejects a system without stations', async () => {
    feed.serveJson('/gbfs', { data: { feeds: [] } });
    await expect(fetchStations()).rejects.toThrow('must list station_information');
  });

  it('stops waiting for a slow file when the signal aborts', async () => {
    serveSystem({});
    feed.handlers.set('/station_status', () => new Promise(() => undefined));
    await expect(fetchStations(AbortSignal.timeout(100))).rejects.toThrow('timeout');
  });
});
