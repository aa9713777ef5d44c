import { flatten, meanBy } from 'es-toolkit';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { NetworkSegment } from '../../../../core/graph/street-network.ts';
import { listRiddenAttributes } from '../network/draft-segment.ts';
import { indexPointsForLines } from '../spatial/point-index.ts';
import { raiseRisk } from './way-risk.ts';

const CRASH_RADIUS_M = 40;
/** Popular cycle routes collect more crashes, so crashes alone never make a calm street busy. */
const MAX_INCREASE = 0.4;
/** Each crash adds this share of the increase that is still possible. */
const SHARE_PER_CRASH = 0.5;

/** Raises the risk around crash sites. A segment takes the mean over its length. */
export function addCrashRisk(segments: NetworkSegment[], crashSites: LatLng[]): void {
  const findCrashes = indexPointsForLines(crashSites);

  for (const segment of segments) {
    const crashesBySample = findCrashes(segment.points, CRASH_RADIUS_M);
    const share = meanBy(crashesBySample, (crashes) => 1 - (1 - SHARE_PER_CRASH) ** crashes.length);
    if (share === 0) continue;

    const value = new Set(flatten(crashesBySample)).size;
    for (const attributes of listRiddenAttributes(segment)) {
      const increase = Math.min(MAX_INCREASE, 1 - attributes.risk) * share;
      raiseRisk(attributes, increase, { code: 'crash-site', value, isAssumed: false });
    }
  }
}
