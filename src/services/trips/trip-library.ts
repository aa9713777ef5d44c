import { orderBy, omit, uniqBy } from 'es-toolkit';
import { getCalendars } from 'expo-localization';

import { measureTrack } from '../../../core/track/measure-track.ts';
import { ACTIVITY_KEYS, getTripKey, invalidateActivity } from '../../api/activity-keys.ts';
import { readData, type Schemas } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { mapPages } from '../../api/paging.ts';
import { TRIP_DELETION_WRITE, TRIP_WRITE } from '../../api/trips/trip-write.ts';
import type { Trip, TripBasics, TripOverview } from '../../api/trips/trip.ts';
import { filterWrites, type QueuedWrite } from '../../api/write-queue/queued-write.ts';
import type { WriteQueue } from '../../api/write-queue/write-queue.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';

type TripUpload = Schemas['TripUploadDto'];

interface Dependencies extends RuntimeBase {
  writeQueue: WriteQueue;
}

interface RecordedTrip extends Omit<TripUpload, 'timeZone'> {
  id: string;
}

/** Keeps each recorded trip in a file on the phone until the server has it. */
export class TripLibrary {
  constructor(private readonly dependencies: Dependencies) {
    dependencies.writeQueue.register(TRIP_WRITE, {
      send: ({ payload }) => this.uploadTrip(payload.id),
      discard: ({ payload }) => dependencies.services.files.remove(getUploadPath(payload.id)),
    });
    dependencies.writeQueue.register(TRIP_DELETION_WRITE, {
      send: ({ payload }) => this.deleteFromServer(payload.id),
    });
  }

  /** Resolves once the trip is stored on the phone. Saving an id twice queues it once. */
  async saveTrip({ id, mode, routeId, track }: RecordedTrip): Promise<void> {
    const { services, writeQueue } = this.dependencies;
    const upload = { mode, routeId, track, timeZone: getCalendars()[0].timeZone ?? 'UTC' };
    await services.files.write(getUploadPath(id), JSON.stringify(upload));
    if (!this.findWrite(id)) await writeQueue.enqueue(TRIP_WRITE, measureTrip(id, upload));
  }

  async loadTrip(id: string): Promise<Trip> {
    const upload = await this.readUpload(id);
    if (upload) return { ...measureTrip(id, upload), track: upload.track };
    return readData(this.dependencies.api.GET('/v1/trips/{id}', { params: { path: { id } } }));
  }

  async deleteTrip(id: string): Promise<void> {
    const { writeQueue } = this.dependencies;
    const write = this.findWrite(id);
    if (!write) return this.deleteFromServer(id);

    await writeQueue.discard(write);
    // Unless the trip is a guest's, its upload may be under way or may have lost its response.
    if (write.ownerId) await writeQueue.enqueue(TRIP_DELETION_WRITE, { id });
  }

  private async deleteFromServer(id: string): Promise<void> {
    try {
      await this.dependencies.api.DELETE('/v1/trips/{id}', { params: { path: { id } } });
    } catch (error) {
      if (!hasErrorCode(error, 'TRIP_NOT_FOUND')) throw error;
    }
    this.updateCachedList((trips) => trips.filter((trip) => trip.id !== id));
  }

  private async uploadTrip(id: string): Promise<void> {
    const { api, queryClient, services } = this.dependencies;
    const body = await this.readUpload(id);
    // The app stopped after an earlier attempt had succeeded and removed the file.
    if (!body) return;

    const trip = await readData(api.PUT('/v1/trips/{id}', { params: { path: { id } }, body }));
    await services.files.remove(getUploadPath(id));
    await queryClient.cancelQueries({ queryKey: getTripKey(id) });
    // During the upload, the rider may have deleted the trip or signed out.
    if (this.findWrite(id)) this.cacheTrip(trip);
  }

  private cacheTrip(trip: Schemas['TripDto']): void {
    this.dependencies.queryClient.setQueryData(getTripKey(trip.id), trip);
    const overview = omit(trip, ['track', 'stretches', 'elevation']);
    this.updateCachedList((trips, pageIndex) => {
      if (pageIndex > 0) return trips;
      const uniqueTrips = uniqBy([overview, ...trips], ({ id }) => id);
      return orderBy(uniqueTrips, ['startedAt'], ['desc']);
    });
  }

  /** Edits the list at once, so that it is right even if the refetch fails. */
  private updateCachedList(
    mapTrips: (trips: TripOverview[], pageIndex: number) => TripOverview[],
  ): void {
    const { queryClient } = this.dependencies;
    queryClient.setQueryData(ACTIVITY_KEYS.trips, mapPages(mapTrips));
    void invalidateActivity(queryClient);
  }

  private async readUpload(id: string): Promise<TripUpload | undefined> {
    const text = await this.dependencies.services.files.readText(getUploadPath(id));
    return text === undefined ? undefined : JSON.parse(text);
  }

  private findWrite(id: string): QueuedWrite | undefined {
    const writes = selectOwnWrites(this.dependencies.store.getState());
    return filterWrites(writes, TRIP_WRITE).find(({ payload }) => payload.id === id);
  }
}

function getUploadPath(id: string): string {
  return `trips-v1/${id}.json`;
}

function measureTrip(id: string, { mode, track }: TripUpload): TripBasics {
  const startedAt = new Date(track[0].t).toISOString();
  return { id, mode: mode ?? null, startedAt, ...measureTrack(track) };
}
