import { meanBy } from 'es-toolkit';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { NetworkSegment } from '../../../../core/graph/street-network.ts';
import { listRiddenAttributes } from '../network/draft-segment.ts';
import { sampleLine } from '../spatial/line-samples.ts';
import { indexPoints } from '../spatial/point-index.ts';
import { raiseRisk } from './way-risk.ts';

const CRASH_RADIUS_M = 30;
/** The share of the gap to risk 1 that each crash closes. */
const GAP_SHARE_PER_CRASH = 0.3;

/** Raises the risk around crash sites. A segment takes the mean over its length. */
export function addCrashRisk(segments: NetworkSegment[], crashSites: LatLng[]): void {
  const findCrashes = indexPoints(crashSites);

  for (const segment of segments) {
    const crashesBySample = sampleLine(segment.points).map(({ point }) =>
      findCrashes(point, CRASH_RADIUS_M),
    );
    const gapShare = meanBy(
      crashesBySample,
      (crashes) => 1 - (1 - GAP_SHARE_PER_CRASH) ** crashes.length,
    );
    if (gapShare === 0) continue;

    const value = new Set(crashesBySample.flat()).size;
    for (const attributes of listRiddenAttributes(segment)) {
      const increase = (1 - attributes.risk) * gapShare;
      raiseRisk(attributes, increase, { code: 'crash-site', value, isAssumed: false });
    }
  }
}
