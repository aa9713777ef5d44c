/** Index into `riskBandsM`: calm, quiet, moderate, busy, very busy. */
export type RiskBand = 0 | 1 | 2 | 3 | 4;

export const RISK_BANDS = [0, 1, 2, 3, 4] as const;

/** The lowest band that counts as a busy road (risk of 0.6 or more). */
export const BUSY_RISK_BAND: RiskBand = 3;

/** The reported risk of a way along which the bike is pushed. */
export const PUSHED_RISK = 0.15;

/** A band includes its lower edge. */
export function getRiskBand(risk: number): RiskBand {
  if (risk >= 0.8) return 4;
  if (risk >= 0.6) return 3;
  if (risk >= 0.4) return 2;
  return risk >= 0.2 ? 1 : 0;
}

/** `meanRisk` is weighted by length. */
export function computeSafetyScore(meanRisk: number): number {
  return Math.round(100 * (1 - meanRisk));
}
