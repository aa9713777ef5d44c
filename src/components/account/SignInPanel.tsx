import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPanel } from '../feedback/StatusPanel.tsx';
import type { IconName } from '../ui/Icon.tsx';

interface Props {
  icon: IconName;
  title: string;
  /** What the rider gains here by signing in. */
  message: string;
}

/** The signed-out state of content that needs an account. */
export function SignInPanel(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StatusPanel
      {...props}
      action={{ label: t('actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
