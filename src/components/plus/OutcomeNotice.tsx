import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlusOutcome } from '../../hooks/plus/usePlusPurchase.ts';
import type { Tone } from '../../theme/palettes.ts';
import { Notice } from '../feedback/Notice.tsx';
import type { IconName } from '../ui/Icon.tsx';

const SUCCESS = { icon: 'checkmark-circle', tone: 'primary' } as const;
const INFORMATION = { icon: 'information-circle', tone: 'neutral' } as const;
const FAILURE = { icon: 'alert-circle', tone: 'danger' } as const;

const APPEARANCES: Record<PlusOutcome, { icon: IconName; tone: Tone }> = {
  purchased: SUCCESS,
  restored: SUCCESS,
  cancelled: INFORMATION,
  nothingToRestore: INFORMATION,
  unavailable: { icon: 'storefront-outline', tone: 'warning' },
  purchaseFailed: FAILURE,
  restoreFailed: FAILURE,
};

interface Props {
  outcome: PlusOutcome;
}

export function OutcomeNotice({ outcome }: Props): ReactElement {
  const { t } = useTranslation();
  return <Notice {...APPEARANCES[outcome]} message={t(`plus.outcomes.${outcome}`)} isAnnounced />;
}
