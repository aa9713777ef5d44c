import type { RoutingHazard } from '../routing/costs/hazard-risks.ts';

export const HAZARD_TYPES = ['pothole', 'construction', 'glass', 'junction', 'other'] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const HAZARD_STATUSES = ['active', 'expired', 'hidden'] as const;
export type HazardStatus = (typeof HAZARD_STATUSES)[number];

export const HAZARD_VOTES = ['confirm', 'dismiss'] as const;
export type HazardVote = (typeof HAZARD_VOTES)[number];

/** A hazard expires 14 days after its last confirmation. */
export const HAZARD_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const EXPIRING_NET_DISMISSES = 3;

interface VotedHazard {
  confirms: number;
  dismisses: number;
  lastConfirmedAt: Date | string;
}

export function hasHazardExpired(hazard: VotedHazard, currentTime: number): boolean {
  return (
    hazard.dismisses - hazard.confirms >= EXPIRING_NET_DISMISSES ||
    currentTime - new Date(hazard.lastConfirmedAt).getTime() >= HAZARD_LIFETIME_MS
  );
}

/** The reporter's own confirmation does not count towards changing other riders' routes. */
export function toRoutingHazard(hazard: RoutingHazard & { peerConfirms: number }): RoutingHazard {
  const { type, lat, lng, peerConfirms, dismisses } = hazard;
  return { type, lat, lng, confirms: peerConfirms, dismisses };
}
