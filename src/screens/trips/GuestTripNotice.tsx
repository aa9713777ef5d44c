import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice.tsx';

export function GuestTripNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      icon="phone-portrait-outline"
      message={t('trips.signedOut.notice')}
      action={{ label: t('actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
