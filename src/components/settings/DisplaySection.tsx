import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../hooks/common/useSettings.ts';
import { THEMES, UNITS } from '../../store/settings/settings.ts';
import { ListSection } from '../ui/ListSection.tsx';
import { OptionRow } from './OptionRow.tsx';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ListSection title={t('settings.sections.display')}>
      <OptionRow
        icon="contrast-outline"
        label={t('settings.theme')}
        options={THEMES}
        value={settings.theme}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => updateSettings({ theme })}
      />
      <OptionRow
        icon="speedometer-outline"
        label={t('settings.units')}
        options={UNITS}
        value={settings.units}
        getLabel={(units) => t(`settings.unitNames.${units}`)}
        onChange={(units) => updateSettings({ units })}
      />
    </ListSection>
  );
}
