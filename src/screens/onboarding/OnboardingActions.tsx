import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { OptionTabs } from '../../components/ui/OptionTabs.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useSettings, useUpdateSettings } from '../../hooks/common/useSettings.ts';
import type { Onboarding } from '../../hooks/onboarding/useOnboarding.ts';
import { THEMES } from '../../store/settings/settings.ts';

interface Props {
  onboarding: Onboarding;
}

export function OnboardingActions({ onboarding }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { step, goForward, requestLocation, finish } = onboarding;

  switch (step) {
    case 'welcome':
      return <Button label={t('onboarding.welcome.start')} onPress={goForward} />;
    case 'location':
      return (
        <>
          <Button icon="locate" label={t('onboarding.location.allow')} onPress={requestLocation} />
          <Button variant="text" label={t('actions.notNow')} onPress={goForward} />
        </>
      );
    case 'theme':
      return (
        <>
          <OptionTabs
            label={t('onboarding.theme.label')}
            options={THEMES}
            value={settings.theme}
            getLabel={(theme) => t(`settings.themes.${theme}`)}
            onChange={(theme) => updateSettings({ theme })}
          />
          <Button label={t('actions.continue')} onPress={goForward} />
        </>
      );
    case 'account':
      return user ? (
        <>
          <Notice
            icon="checkmark-circle"
            message={t('onboarding.account.signedIn', { name: user.displayName })}
          />
          <Button label={t('onboarding.account.finish')} onPress={finish} />
        </>
      ) : (
        <>
          <Button label={t('actions.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button variant="secondary" label={t('onboarding.account.guest')} onPress={finish} />
        </>
      );
  }
}
