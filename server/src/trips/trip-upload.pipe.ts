import { HttpStatus, type PipeTransform } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';

import type { TrackPoint } from '../../../core/track/track-point.ts';
import { ApiError } from '../common/api-error.ts';
import { createValidationError, RequestValidationPipe } from '../common/validation-pipe.ts';
import { TripUploadDto } from './dto/trip-upload.dto.ts';

/** More than 16 hours at one point a second. */
export const MAX_TRACK_POINT_COUNT = 60_000;

/** Any time in epoch seconds is far below this. */
const MIN_TIME = Date.UTC(2020, 0);
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

/** Validates the track separately, because its points are too many for a class instance each. */
export class TripUploadPipe implements PipeTransform {
  private readonly validationPipe = new RequestValidationPipe();

  async transform(body: Record<string, unknown> = {}): Promise<TripUploadDto> {
    if (Array.isArray(body)) throw createValidationError('The body must be an object');
    const { track, ...fields } = body;
    const upload = await this.validationPipe.transform(fields, {
      type: 'body',
      metatype: TripUploadDto,
    });
    return { ...(upload as TripUploadDto), track: parseTrack(track) };
  }
}

function parseTrack(track: unknown): TrackPoint[] {
  if (!Array.isArray(track)) throw createValidationError('track must be an array');
  if (track.length > MAX_TRACK_POINT_COUNT) {
    const message = `track must contain no more than ${MAX_TRACK_POINT_COUNT} points`;
    throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, 'TRIP_TOO_LONG', message);
  }

  const maxTime = Date.now() + MAX_CLOCK_SKEW_MS;
  return track.map((point: Record<string, unknown> | null, index) => {
    const { lat, lng, t } = point ?? {};
    if (!isNumberBetween(lat, -90, 90) || !isNumberBetween(lng, -180, 180)) {
      throw createValidationError(`track.${index} must have lat and lng in degrees`);
    }
    if (!isNumberBetween(t, MIN_TIME, maxTime)) {
      throw createValidationError(
        `track.${index}.t must be epoch milliseconds between 2020 and tomorrow`,
      );
    }
    return { lat, lng, t: Math.round(t) };
  });
}

function isNumberBetween(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}
