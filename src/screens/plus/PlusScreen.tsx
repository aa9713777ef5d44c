import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';

export function PlusScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('plus.title')}>
      <AppText>{t('plus.lockedMessage')}</AppText>
    </Screen>
  );
}
