import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useSignOut } from '../../hooks/account/useSignOut.ts';
import { ListRow } from '../ui/ListRow.tsx';
import { ListSection } from '../ui/ListSection.tsx';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <ListSection title={t('settings.sections.account')}>
      <ListRow
        icon="lock-closed-outline"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {!user && (
        <ListRow
          icon="log-in-outline"
          title={t('actions.signIn')}
          subtitle={t('settings.guest')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {user && (
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut')}
          subtitle={user.email}
          accessory={null}
          onPress={() => void signOut()}
        />
      )}
      {user && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </ListSection>
  );
}
