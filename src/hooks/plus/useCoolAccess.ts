import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useCoolEntitlement } from '../../api/plus/useCoolEntitlement.ts';
import { readBuildConfig } from '../../config/build-config.ts';
import { useCurrentUser } from '../account/useCurrentUser.ts';
import { useCurrentTime } from '../common/useCurrentTime.ts';

/** A day and month further ahead than this would be mistaken for an earlier year's. */
const MAX_DAYS_WITHOUT_YEAR = 300;

interface CoolAccess {
  isAllowed: boolean;
  hasPlus: boolean;
  /** "Free until 31 Aug", for a rider without Plus during the free period. */
  badge?: string;
}

/** The server's date overrides the one that the app was built with. */
export function useCoolAccess(): CoolAccess {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const hasPlus = useCurrentUser()?.plan === 'plus';
  const freeUntil = useCoolEntitlement().data?.freeUntil ?? readBuildConfig().coolFreeUntil;
  if (hasPlus || !freeUntil) return { isAllowed: hasPlus, hasPlus };

  const lastFreeDay = parseISO(freeUntil);
  const remainingDays = differenceInCalendarDays(lastFreeDay, currentTime);
  if (remainingDays < 0) return { isAllowed: false, hasPlus };

  const date = format(lastFreeDay, remainingDays > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM');
  return { isAllowed: true, hasPlus, badge: t('plus.freeUntil', { date }) };
}
