import { createSelector } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit';

import { toRoutingHazard } from '../../../core/hazards/hazard.ts';
import { REPORT_WRITE, type HazardReport } from '../../api/hazards/hazard-writes.ts';
import { filterWrites, type QueuedWrite } from '../../api/write-queue/queued-write.ts';
import type { AppState } from '../store.ts';
import { selectOwnWrites } from '../write-queue/write-queue-slice.ts';
import type { Hazard } from './hazards-slice.ts';

export interface VisibleHazard extends Hazard {
  /** Present while the rider's own report has not reached the server. */
  unsentReport?: QueuedWrite;
}

const selectKnownHazards = (state: AppState): Hazard[] => state.hazards.items;

/** The active hazards, and the rider's unsent reports. */
export const selectVisibleHazards = createSelector(
  [selectKnownHazards, selectOwnWrites],
  (hazards, writes): VisibleHazard[] => {
    const unsentHazards = filterWrites(writes, REPORT_WRITE).map(toUnsentHazard);
    return unionBy(hazards, unsentHazards, ({ id }) => id).filter(isActive);
  },
);

/** Leaves out refused reports, for which the server would refuse a vote too. */
export const selectVotableHazards = createSelector([selectVisibleHazards], (hazards) =>
  hazards.filter(({ unsentReport }) => !unsentReport?.refusal),
);

export const selectRoutingHazards = createSelector([selectKnownHazards], (hazards) =>
  hazards.filter(isActive).map(toRoutingHazard),
);

function isActive({ status }: Hazard): boolean {
  return status === 'active';
}

function toUnsentHazard(unsentReport: QueuedWrite<HazardReport>): VisibleHazard {
  const { payload, createdAt } = unsentReport;
  return {
    ...payload,
    note: payload.note || null,
    confirms: 0,
    peerConfirms: 0,
    dismisses: 0,
    flags: 0,
    status: 'active',
    revision: 0,
    createdAt,
    lastConfirmedAt: createdAt,
    unsentReport,
  };
}
