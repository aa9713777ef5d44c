import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import {
  createGridTrack,
  createTimedTrack,
  type TrackTiming,
} from '../../core/testing/timed-tracks.ts';
import type { TrackPoint } from '../../core/track/track-point.ts';
import type { CommentDto } from '../src/community/dto/comment.dto.ts';
import type { PostDto } from '../src/community/dto/post.dto.ts';
import { RoutesService } from '../src/routes/routes.service.ts';
import type { TripUploadDto } from '../src/trips/dto/trip-upload.dto.ts';
import type { TripDto } from '../src/trips/dto/trip.dto.ts';
import type { TestRider, TestServer } from './test-server.ts';

export function createRiders(server: TestServer, count: number): Promise<TestRider[]> {
  return Promise.all(range(count).map(() => server.createRider()));
}

/** Returns a ride across the sample region, whose middle lies outside any hidden zone. */
export async function createSampleTrack(
  server: TestServer,
  timing?: TrackTiming,
): Promise<TrackPoint[]> {
  const { polyline } = await server.app.get(RoutesService).planRoute({
    origin: { lat: 60.1648, lng: 24.9385 },
    destination: { lat: 60.1785, lng: 24.9505 },
    mode: 'safe',
    avoidUnpaved: false,
  });
  return createTimedTrack(polyline, timing);
}

/** The default track is 2 km long, starts now, and lies outside the sample region. */
export function createUpload(fields: Partial<TripUploadDto> = {}): TripUploadDto {
  return {
    mode: 'safe',
    timeZone: 'Europe/Helsinki',
    track: createGridTrack('0,0 2000,0'),
    ...fields,
  };
}

export function uploadTrip(rider: TestRider, fields?: Partial<TripUploadDto>): Promise<TripDto> {
  return createResource(rider, 'trips', createUpload(fields));
}

export async function shareTrip(
  rider: TestRider,
  fields?: Partial<TripUploadDto>,
): Promise<PostDto> {
  const trip = await uploadTrip(rider, fields);
  return createResource(rider, 'posts', { tripId: trip.id, caption: 'A calm ride' });
}

export function addComment(rider: TestRider, postId: string, text = 'Nice'): Promise<CommentDto> {
  return createResource(rider, 'comments', { postId, text });
}

/** Creates a resource under a new id, and fails unless the server accepts it. */
export async function createResource<Resource = { id: string }>(
  rider: TestRider,
  collection: string,
  body: object,
): Promise<Resource> {
  const response = await rider.request
    .put(`/v1/${collection}/${randomUUID()}`)
    .send(body)
    .expect(200);
  return response.body;
}
