export const RISK_REASON_CODES = [
  'traffic-free',
  'calm-street',
  'roadside-track',
  'speed-limit',
  'lane-count',
  'painted-lane',
  'no-bike-lane',
  'tram-rails',
  'steep-descent',
  'door-zone',
  'unsignalled-crossing',
  'crash-site',
  'unlit',
  'reported-hazard',
] as const;

export type RiskReasonCode = (typeof RISK_REASON_CODES)[number];

export interface RiskReason {
  code: RiskReasonCode;
  /** km/h for `speed-limit`, a count for `lane-count` and `crash-site`, otherwise absent. */
  value?: number;
  /** True when the map has no value and a default for the road class applies. */
  isAssumed: boolean;
}
