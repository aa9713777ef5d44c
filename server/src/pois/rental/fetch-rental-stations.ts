import { sumBy } from 'es-toolkit';
import type { z } from 'zod';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { fetchFeed } from '../../feeds/fetch-feed.ts';
import {
  discoverySchema,
  stationInformationSchema,
  stationStatusSchema,
  vehicleTypesSchema,
  type StationStatus,
} from './gbfs-schemas.ts';

const BICYCLE_FORM_FACTORS = ['bicycle', 'cargo_bicycle'];

export interface RentalStation extends LatLng {
  id: string;
  name: string;
  capacity?: number;
  freeBikes: number;
  updatedAt: Date;
}

/** Reads the installed stations of the GBFS system (version 1, 2 or 3) at `discoveryUrl`. */
export async function fetchRentalStations(
  discoveryUrl: string,
  signal: AbortSignal,
): Promise<RentalStation[]> {
  const { feeds } = (await fetchFeed(discoveryUrl, discoverySchema, signal)).data;

  function fetchListedFeed<Body>(name: string, schema: z.ZodType<Body>): Promise<Body> | undefined {
    const feed = feeds.find((each) => each.name === name);
    return feed && fetchFeed(feed.url, schema, signal);
  }

  const [information, statuses, vehicleTypes] = await Promise.all([
    fetchListedFeed('station_information', stationInformationSchema),
    fetchListedFeed('station_status', stationStatusSchema),
    fetchListedFeed('vehicle_types', vehicleTypesSchema),
  ]);
  if (!information || !statuses) {
    throw new Error('The discovery file must list station_information and station_status');
  }

  const statusesById = new Map(statuses.data.stations.map((each) => [each.station_id, each]));
  const excludedTypeIds = (vehicleTypes?.data.vehicle_types ?? [])
    .filter((type) => !BICYCLE_FORM_FACTORS.includes(type.form_factor))
    .map((type) => type.vehicle_type_id);
  const updatedAt = statuses.last_updated ?? new Date();

  return information.data.stations.flatMap(({ station_id: id, name, lat, lon: lng, capacity }) => {
    const status = statusesById.get(id);
    const freeBikes = status?.is_installed ? countFreeBikes(status, excludedTypeIds) : undefined;
    return freeBikes === undefined ? [] : { id, name, lat, lng, capacity, freeBikes, updatedAt };
  });
}

/** The feed's total includes scooters and other vehicles, which `excludedTypeIds` identifies. */
function countFreeBikes(status: StationStatus, excludedTypeIds: string[]): number | undefined {
  if (!status.is_renting) return 0;
  const vehicleCount = status.num_vehicles_available ?? status.num_bikes_available;
  if (typeof vehicleCount !== 'number') return undefined;

  const excludedCount = sumBy(status.vehicle_types_available ?? [], (type) =>
    excludedTypeIds.includes(type.vehicle_type_id) ? type.count : 0,
  );
  return Math.max(vehicleCount - excludedCount, 0);
}
