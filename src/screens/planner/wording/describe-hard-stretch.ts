import { upperFirst } from 'es-toolkit';

import type { RiskReason } from '../../../../core/graph/risk-reason.ts';
import type { HardStretch } from '../../../../core/routing/route.ts';
import { i18n } from '../../../i18n/i18n.ts';
import type { Units } from '../../../store/settings/settings.ts';
import { formatSpeed, KPH_PER_MPS } from '../../../utils/format-distance.ts';

export function getHardStretchName({ kind, streetName }: HardStretch): string {
  if (kind === 'stretch') return streetName ?? i18n.t('planner.stretches.unnamed');
  return streetName
    ? i18n.t('planner.stretches.crossing', { street: streetName })
    : i18n.t('planner.stretches.unnamedCrossing');
}

/** "50 km/h (assumed), four lanes, no bike lane". */
export function describeRiskReasons(reasons: readonly RiskReason[], units: Units): string {
  return upperFirst(reasons.map((reason) => describeRiskReason(reason, units)).join(', '));
}

function describeRiskReason({ code, value = 1, isAssumed }: RiskReason, units: Units): string {
  const reason = i18n.t(`planner.reasons.${code}`, {
    count: value,
    number: i18n.t('planner.numberWords', { returnObjects: true })[value] ?? value,
    speed: formatSpeed(value / KPH_PER_MPS, units),
  });
  return isAssumed ? i18n.t('planner.assumedReason', { reason }) : reason;
}
