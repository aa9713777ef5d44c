import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '../../components/settings/AccountSection.tsx';
import { DailyWeatherSection } from '../../components/settings/DailyWeatherSection.tsx';
import { DisplaySection } from '../../components/settings/DisplaySection.tsx';
import { PlanRow } from '../../components/settings/PlanRow.tsx';
import { RidingSection } from '../../components/settings/RidingSection.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('settings.title')}>
      <ListSection>
        <PlanRow />
        <ListRow
          icon="cloud-download-outline"
          title={t('settings.offlineMaps.title')}
          subtitle={t('settings.offlineMaps.detail')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
      </ListSection>
      <RidingSection />
      <DailyWeatherSection />
      <DisplaySection />
      <AccountSection />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
