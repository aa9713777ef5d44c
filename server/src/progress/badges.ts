import { listStreakLengths, type RideDay } from './streaks.ts';

const MIN_CALM_SCORE = 85;

export const BADGE_MEASURES = [
  'rides',
  'calmRides',
  'streakDays',
  'distanceM',
  'climbM',
  'hazards',
] as const;
export type BadgeMeasure = (typeof BADGE_MEASURES)[number];

const BADGE_RULES = [
  { code: 'first-ride', title: 'First ride', measure: 'rides', target: 1 },
  { code: 'streak-7', title: '7-day streak', measure: 'streakDays', target: 7 },
  { code: 'distance-100', title: '100 km', measure: 'distanceM', target: 100_000 },
  { code: 'hazards-10', title: '10 hazards', measure: 'hazards', target: 10 },
  { code: 'calm-10', title: 'Calm rider', measure: 'calmRides', target: 10 },
  { code: 'climb-1000', title: 'Climber', measure: 'climbM', target: 1000 },
  { code: 'rides-50', title: '50 rides', measure: 'rides', target: 50 },
  { code: 'streak-30', title: '30-day streak', measure: 'streakDays', target: 30 },
  { code: 'distance-1000', title: '1,000 km', measure: 'distanceM', target: 1_000_000 },
] as const;

export const BADGE_CODES = BADGE_RULES.map(({ code }) => code);
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface CountedRide extends RideDay {
  id: string;
  endedAt: Date;
  countedDistanceM: number;
  climbM: number | null;
  safetyScore: number | null;
}

export interface Badge {
  code: BadgeCode;
  title: string;
  measure: BadgeMeasure;
  target: number;
  progress: number;
  earnedAt: Date | null;
  tripId: string | null;
}

/** The value of a measure after one ride or report. */
interface MeasurePoint {
  value: number;
  at: Date;
  tripId: string | null;
}

/** Derives every badge from a rider's history, so upload order and deletions need no upkeep. */
export function computeBadges(
  rides: readonly CountedRide[],
  reportTimes: readonly Date[],
): Badge[] {
  const attachRides = (values: number[]): MeasurePoint[] =>
    rides.map(({ id, endedAt }, index) => ({ value: values[index], at: endedAt, tripId: id }));
  const accumulateRides = (getAmount: (ride: CountedRide) => number): MeasurePoint[] => {
    let total = 0;
    return attachRides(rides.map((ride) => (total += getAmount(ride))));
  };
  const series: Record<BadgeMeasure, MeasurePoint[]> = {
    rides: accumulateRides(() => 1),
    calmRides: accumulateRides(({ safetyScore }) => Number((safetyScore ?? 0) >= MIN_CALM_SCORE)),
    streakDays: attachRides(listStreakLengths(rides)),
    distanceM: accumulateRides(({ countedDistanceM }) => countedDistanceM),
    climbM: accumulateRides(({ climbM }) => climbM ?? 0),
    hazards: reportTimes.map((at, index) => ({ value: index + 1, at, tripId: null })),
  };

  return BADGE_RULES.map((rule) => {
    const points = series[rule.measure];
    const bestValue = points.reduce((best, { value }) => Math.max(best, value), 0);
    const earningPoint = points.find(({ value }) => value >= rule.target);
    return {
      ...rule,
      progress: Math.min(bestValue, rule.target),
      earnedAt: earningPoint?.at ?? null,
      tripId: earningPoint?.tripId ?? null,
    };
  });
}
