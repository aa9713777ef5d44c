import { i18n } from '../../i18n/i18n.ts';
import type { ActiveRide } from '../../store/ride/ride-slice.ts';
import type { Units } from '../../store/settings/settings.ts';
import { formatDistance, formatSpeed } from '../../utils/format-distance.ts';
import { formatClockTime, formatDuration } from '../../utils/format-time.ts';

interface RideFigures {
  headline: string;
  details: string[];
  accessibilityLabel?: string;
}

/** Returns what is left of the route or, without one ahead, what has been ridden. */
export function describeRide(ride: ActiveRide, units: Units, currentTime: number): RideFigures {
  const { progress, track, fixTime } = ride;
  const speed = formatSpeed(ride.speedMps, units);
  const hasArrived = progress?.status === 'arrived';

  if (!progress || hasArrived) {
    const elapsedS = fixTime && track.length > 0 ? (fixTime - track[0].t) / 1000 : 0;
    const elapsedTime = formatDuration(elapsedS);
    return {
      headline: formatDistance(ride.distanceM, units),
      details: hasArrived ? [elapsedTime] : [elapsedTime, speed],
    };
  }

  const duration = formatDuration(progress.remainingS);
  const distance = formatDistance(progress.remainingM, units);
  const arrivalTime = formatClockTime(currentTime + progress.remainingS * 1000);
  return {
    headline: duration,
    details: [distance, arrivalTime, speed],
    accessibilityLabel: i18n.t('ride.summary', { duration, distance, arrivalTime, speed }),
  };
}
