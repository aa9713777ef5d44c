import { meanBy, uniqBy } from 'es-toolkit';

import type { MatchedStreet } from '../../../../core/graph/match-track.ts';
import { computeSafetyScore, getRiskBand } from '../../../../core/graph/risk.ts';
import { describeElevation } from '../../../../core/routing/description/elevation.ts';
import type { TrackPoint } from '../../../../core/track/track-point.ts';
import type { TripDto, TripElevationDto, TripStretchDto } from '../dto/trip.dto.ts';
import { matchRide, type GraphFinder, type RideSample } from './match-ride.ts';

/** A ride with less of its cycled distance on known streets has no score and no climb. */
const MIN_MATCHED_FRACTION = 0.5;

interface TrackAnalysis extends Pick<TripDto, 'safetyScore' | 'stretches' | 'elevation'> {
  streets: MatchedStreet[];
}

/** Derives the figures that depend on the streets under a track. */
export async function analyzeTrack(
  track: readonly TrackPoint[],
  findGraph: GraphFinder,
): Promise<TrackAnalysis> {
  const samples = await matchRide(track, findGraph);
  const matches = samples.flatMap(({ match }) => match ?? []);
  const cycledCount = samples.filter(({ isMotorSpeed }) => !isMotorSpeed).length;
  const isCovered = matches.length > cycledCount * MIN_MATCHED_FRACTION;
  return {
    safetyScore: isCovered ? computeSafetyScore(meanBy(matches, ({ risk }) => risk)) : null,
    elevation: isCovered ? describeTerrain(samples) : null,
    stretches: listStretches(samples),
    streets: uniqBy(matches, ({ street }) => street.key).map(({ street }) => street),
  };
}

function describeTerrain(samples: readonly RideSample[]): TripElevationDto | null {
  const terrain = samples.flatMap(({ point, offsetM, match }) =>
    match?.elevationM === undefined ? [] : { point, offsetM, elevationM: match.elevationM },
  );
  if (terrain.length < 2) return null;

  const line = {
    points: terrain.map(({ point }) => point),
    offsetsM: terrain.map(({ offsetM }) => offsetM),
    lengthM: samples[samples.length - 1].offsetM,
  };
  const elevationsM = terrain.map(({ elevationM }) => elevationM);
  return describeElevation({ line, elevationsM }, line.lengthM);
}

function listStretches(samples: readonly RideSample[]): TripStretchDto[] {
  const stretches: TripStretchDto[] = [];
  for (let index = 1; index < samples.length; index++) {
    const { match, offsetM } = samples[index];
    if (!match) continue;

    const startM = Math.round(samples[index - 1].offsetM);
    const stretch = { startM, endM: Math.round(offsetM), riskBand: getRiskBand(match.risk) };
    const last = stretches.at(-1);
    if (last?.endM === startM && last.riskBand === stretch.riskBand) last.endM = stretch.endM;
    else stretches.push(stretch);
  }
  return stretches;
}
