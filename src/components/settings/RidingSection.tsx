import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTE_MODES, type RouteMode } from '../../../core/routing/route-request.ts';
import { useSettings, useUpdateSettings } from '../../hooks/common/useSettings.ts';
import { useCoolAccess } from '../../hooks/plus/useCoolAccess.ts';
import { useDefaultMode } from '../../hooks/plus/useDefaultMode.ts';
import { ListSection } from '../ui/ListSection.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { OptionRow } from './OptionRow.tsx';

export function RidingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const defaultMode = useDefaultMode();
  const isCoolLocked = !useCoolAccess().isAllowed;

  function selectMode(mode: RouteMode): void {
    if (mode === 'cool' && isCoolLocked) navigation.navigate('Plus');
    else updateSettings({ defaultMode: mode });
  }

  return (
    <ListSection title={t('settings.sections.riding')}>
      <OptionRow
        icon="navigate-outline"
        label={t('settings.defaultMode')}
        subtitle={isCoolLocked ? t('settings.coolLocked') : undefined}
        options={ROUTE_MODES}
        value={defaultMode}
        getLabel={(mode) => t(`modes.${mode}`)}
        onChange={selectMode}
      />
      <SwitchRow
        icon="trail-sign-outline"
        title={t('settings.avoidUnpaved.title')}
        subtitle={t('settings.avoidUnpaved.detail')}
        value={settings.avoidUnpaved}
        onChange={(avoidUnpaved) => updateSettings({ avoidUnpaved })}
      />
      <SwitchRow
        icon="volume-high-outline"
        title={t('settings.voice.title')}
        subtitle={t('settings.voice.detail')}
        value={settings.voice}
        onChange={(voice) => updateSettings({ voice })}
      />
    </ListSection>
  );
}
