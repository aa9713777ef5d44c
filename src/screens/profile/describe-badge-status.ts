import { format } from 'date-fns/format';

import type { Badge } from '../../api/profile/profile-queries.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { Units } from '../../store/settings/settings.ts';
import { formatDistance, formatElevation } from '../../utils/format-distance.ts';

/** "Earned on 4 May 2026", or the progress of a locked badge, such as "3 of 10". */
export function describeBadgeStatus(
  { earnedAt, measure, progress, target }: Badge,
  units: Units,
): string {
  if (earnedAt) return i18n.t('profile.badges.earnedOn', { date: format(earnedAt, 'd MMM yyyy') });

  function formatAmount(amount: number): string {
    if (measure === 'distanceM') return formatDistance(amount, units);
    return measure === 'climbM' ? formatElevation(amount, units) : String(amount);
  }
  return i18n.t('profile.badges.progress', {
    progress: formatAmount(progress),
    target: formatAmount(target),
  });
}
