import { HttpStatus, Injectable } from '@nestjs/common';

import type { MatchedStreet } from '../../../core/graph/match-track.ts';
import { isTooShortForTrip, measureTrack } from '../../../core/track/measure-track.ts';
import { filterTrack } from '../../../core/track/track-recorder.ts';
import { createOutline } from '../../../core/trips/outline.ts';
import { ApiError } from '../common/api-error.ts';
import { formatLocalDate } from '../common/format-local-date.ts';
import type { RiddenStreet } from '../heatmap/heatmap.repository.ts';
import { RegionsService } from '../regions/regions.service.ts';
import { RoutesService } from '../routes/routes.service.ts';
import { UsersService } from '../users/users.service.ts';
import { analyzeTrack } from './analysis/analyze-track.ts';
import { sampleTrack } from './analysis/sample-track.ts';
import type { TripUploadDto } from './dto/trip-upload.dto.ts';
import { createHiddenZones, isHiddenPoint, type HiddenZone } from './privacy/hidden-zones.ts';
import type { NewTrip } from './trips.repository.ts';

/** The work of the analysis grows with the distance, which the point limit does not bound. */
const MAX_TRIP_DISTANCE_M = 1_000_000;

/** Derives every figure of a trip from its track. */
@Injectable()
export class TripBuilderService {
  constructor(
    private readonly regions: RegionsService,
    private readonly routes: RoutesService,
    private readonly users: UsersService,
  ) {}

  async buildTrip(
    userId: string,
    id: string,
    upload: TripUploadDto,
  ): Promise<{ trip: NewTrip; heatmapStreets: RiddenStreet[] }> {
    const track = filterTrack(upload.track);
    const measures = measureTrack(track);
    if (isTooShortForTrip(measures)) {
      const message = 'track must cover at least 200 m and 60 s';
      throw new ApiError(HttpStatus.UNPROCESSABLE_ENTITY, 'TRIP_TOO_SHORT', message);
    }
    if (measures.distanceM > MAX_TRIP_DISTANCE_M) {
      const message = `track must cover no more than ${MAX_TRIP_DISTANCE_M} m`;
      throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, 'TRIP_TOO_LONG', message);
    }

    const { streets, ...figures } = await analyzeTrack(track, (point) =>
      this.routes.findGraphAt(point),
    );
    const zones = createHiddenZones(track, await this.users.getZoneSecret(userId));
    const heatmapStreets = this.selectHeatmapStreets(streets, zones);
    const coveredPoint = track.find((point) => this.regions.findRegionAt(point));
    const trip: NewTrip = {
      ...figures,
      id,
      userId,
      regionId: coveredPoint && this.regions.findRegionAt(coveredPoint)?.id,
      mode: upload.mode ?? null,
      routeId: upload.routeId ?? null,
      startedAt: new Date(track[0].t),
      endedAt: new Date(track[track.length - 1].t),
      timeZone: upload.timeZone,
      localDate: formatLocalDate(track[0].t, upload.timeZone),
      distanceM: Math.round(measures.distanceM),
      durationS: Math.round(measures.durationS),
      track,
      outline: createOutline([track]),
      streetKeys: heatmapStreets.map(({ key }) => key),
    };
    return { trip, heatmapStreets };
  }

  /** A street counts only if no part of it lies in a hidden zone. */
  private selectHeatmapStreets(streets: MatchedStreet[], zones: HiddenZone[]): RiddenStreet[] {
    return streets.flatMap((street) => {
      const region = this.regions.findRegionAt(street.polyline[0]);
      const { points } = sampleTrack(street.polyline);
      const isHidden = points.some((point) => isHiddenPoint(zones, point));
      return region && !isHidden ? { ...street, regionId: region.id } : [];
    });
  }
}
