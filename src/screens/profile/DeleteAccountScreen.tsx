import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPanel } from '../../components/account/SignInPanel.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useAccountDeletion } from '../../hooks/profile/useAccountDeletion.ts';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { isExporting, isDeleting, exportData, deleteAccount } = useAccountDeletion();

  if (!user) {
    return (
      <Screen title={t('profile.deletion.title')}>
        <SignInPanel
          icon="person-outline"
          title={t('profile.deletion.signedOutTitle')}
          message={t('profile.deletion.signedOutMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        <>
          <Button
            label={t('profile.deletion.export')}
            icon="download-outline"
            variant="secondary"
            isBusy={isExporting}
            isDisabled={isDeleting}
            onPress={exportData}
          />
          <Button
            label={t('profile.deletion.submit')}
            variant="danger"
            isBusy={isDeleting}
            isDisabled={isExporting}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <AppText>{t('profile.deletion.introduction', { email: user.email })}</AppText>
      <ListSection title={t('profile.deletion.removedTitle')} footer={t('profile.deletion.kept')}>
        <ListRow icon="bicycle-outline" tone="neutral" title={t('profile.deletion.trips')} />
        <ListRow icon="chatbubbles-outline" tone="neutral" title={t('profile.deletion.posts')} />
        <ListRow icon="phone-portrait-outline" tone="neutral" title={t('profile.deletion.phone')} />
      </ListSection>
    </Screen>
  );
}
