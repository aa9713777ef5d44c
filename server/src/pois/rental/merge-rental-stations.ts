import { minBy } from 'es-toolkit';

import { measureDistanceM } from '../../../../core/geo/distance.ts';
import type { Poi } from '../../../../core/poi/poi.ts';
import { indexPoints } from '../../region-import/spatial/point-index.ts';
import type { PoiDto } from '../dto/poi.dto.ts';
import type { RentalStation } from './fetch-rental-stations.ts';

const MATCH_RADIUS_M = 40;

/** Gives each station's live count to the nearest rental POI, or to a new POI if none is mapped. */
export function mergeRentalStations(pois: Poi[], stations: RentalStation[]): PoiDto[] {
  const findRentals = indexPoints(pois.filter(({ category }) => category === 'rental'));
  const matchedPois = new Set<Poi>();

  const livePois = stations.map((station) => {
    const candidates = findRentals(station, MATCH_RADIUS_M).filter((poi) => !matchedPois.has(poi));
    const poi = minBy(candidates, (candidate) => measureDistanceM(candidate, station));
    if (poi) matchedPois.add(poi);
    return createLivePoi(station, poi);
  });
  return [...pois.filter((poi) => !matchedPois.has(poi)), ...livePois];
}

function createLivePoi(station: RentalStation, poi?: Poi): PoiDto {
  const { lat, lng } = poi ?? station;
  return {
    // Two systems can use the same station id.
    id: poi?.id ?? `gbfs:${station.id}@${lat},${lng}`,
    category: 'rental',
    lat,
    lng,
    name: poi?.name || station.name,
    extra: {
      ...poi?.extra,
      capacity: station.capacity ?? poi?.extra.capacity,
      freeBikes: station.freeBikes,
      freeBikesAt: station.updatedAt,
    },
  };
}
