import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { HazardType, HazardVote } from '../../../core/hazards/hazard.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { WriteKind } from '../write-queue/queued-write.ts';

export interface HazardReference {
  id: string;
  type: HazardType;
}

export interface HazardReport extends HazardReference, LatLng {
  note?: string;
}

export const REPORT_WRITE: WriteKind<HazardReport> = {
  name: 'hazard-report:v1',
  describe: ({ type }) => describeWrite('report', type),
};

export const VOTE_WRITE: WriteKind<HazardReference & { vote: HazardVote }> = {
  name: 'hazard-vote:v1',
  describe: ({ type }) => describeWrite('vote', type),
};

export const FLAG_WRITE: WriteKind<HazardReference> = {
  name: 'hazard-flag:v1',
  describe: ({ type }) => describeWrite('flag', type),
};

function describeWrite(action: 'report' | 'vote' | 'flag', type: HazardType): string {
  return i18n.t(`hazards.writes.${action}`, { type: i18n.t(`hazards.types.${type}`) });
}
