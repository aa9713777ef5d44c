import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreditLink } from '../../components/settings/open-credit-link.ts';
import { Icon } from '../../components/ui/Icon.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { usePalette } from '../../theme/usePalette.ts';

const TOPICS = [
  { key: 'advertising', icon: 'eye-off-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'trips', icon: 'bicycle-outline' },
  { key: 'community', icon: 'people-outline' },
  { key: 'encryption', icon: 'lock-closed-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

const CREDITS = [
  { key: 'map', icon: 'map-outline' },
  { key: 'weather', icon: 'partly-sunny-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Screen title={t('settings.privacy.title')}>
      <ListSection title={t('settings.privacy.topicsTitle')}>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.privacy.topics.${key}.title`)}
            subtitle={t(`settings.privacy.topics.${key}.detail`)}
          />
        ))}
      </ListSection>
      <ListSection
        title={t('settings.privacy.creditsTitle')}
        footer={t('settings.privacy.otherCredits')}
      >
        {CREDITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.privacy.credits.${key}.title`)}
            subtitle={t(`settings.privacy.credits.${key}.detail`)}
            accessory={<Icon name="open-outline" color={palette.textSecondary} size={18} />}
            onPress={() => openCreditLink(key)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy.score.title')}
          subtitle={t('settings.privacy.score.detail')}
        />
      </ListSection>
    </Screen>
  );
}
