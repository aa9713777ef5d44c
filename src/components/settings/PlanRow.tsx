import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { ListRow } from '../ui/ListRow.tsx';

export function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useCurrentUser()?.plan ?? 'free';

  return (
    <ListRow
      icon="leaf-outline"
      title={t('settings.plan')}
      subtitle={t(`settings.plans.${plan}.detail`)}
      value={t(`settings.plans.${plan}.name`)}
      onPress={() => navigation.navigate('Plus')}
    />
  );
}
