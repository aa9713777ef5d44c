import { getUnixTime } from 'date-fns';

import type { Poi } from '../../../core/poi/poi.ts';
import { extractPois } from '../../src/region-import/extract-pois.ts';
import { readOsmExtract } from '../../src/region-import/osm/read-osm-extract.ts';
import { SAMPLE_REGION } from '../sample-region/import-sample-region.ts';

const DEFAULT_CAPACITY = 16;
const DEMAND_PERIOD_S = 7_200;

export async function readSampleStations(): Promise<Poi[]> {
  const pois = extractPois(await readOsmExtract(SAMPLE_REGION.osmPath), [-180, -90, 180, 90]);
  return pois.filter(({ category }) => category === 'rental');
}

/** Returns the files of a GBFS 2.3 system by path. Each station fills and empties in turn. */
export function createGbfsFiles(origin: string, stations: Poi[]): Record<string, object> {
  const currentTime = getUnixTime(new Date());
  const header = { last_updated: currentTime, ttl: 60, version: '2.3' };

  const information = stations.map(({ id, name, lat, lng, extra }) => ({
    station_id: id,
    name,
    lat,
    lon: lng,
    capacity: extra.capacity ?? DEFAULT_CAPACITY,
  }));
  const statuses = information.map(({ station_id, capacity }, index) => {
    const fillRatio = (1 + Math.sin(index + (2 * Math.PI * currentTime) / DEMAND_PERIOD_S)) / 2;
    return {
      station_id,
      num_bikes_available: Math.round(capacity * fillRatio),
      is_installed: true,
      is_renting: true,
    };
  });
  const feeds = ['station_information', 'station_status'].map((name) => ({
    name,
    url: `${origin}/${name}.json`,
  }));

  return {
    '/gbfs.json': { ...header, data: { en: { feeds } } },
    '/station_information.json': { ...header, data: { stations: information } },
    '/station_status.json': { ...header, data: { stations: statuses } },
  };
}
