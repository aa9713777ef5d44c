import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPanel } from '../../components/account/SignInPanel.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { AccountLinks } from './AccountLinks.tsx';
import { ProfileHeader } from './ProfileHeader.tsx';
import { ProgressOverview } from './ProgressOverview.tsx';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <Screen
      isTab
      title={t('tabs.Profile')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {user ? (
        <>
          <ProfileHeader user={user} />
          <ProgressOverview />
          <AccountLinks user={user} />
        </>
      ) : (
        <SignInPanel
          icon="ribbon-outline"
          title={t('profile.signedOut.title')}
          message={t('profile.signedOut.message')}
        />
      )}
    </Screen>
  );
}
