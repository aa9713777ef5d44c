import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HAZARD_TYPES, type HazardType } from '../../../core/hazards/hazard.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { HAZARD_ICONS } from './hazard-icons.ts';

interface Props {
  /** `radio` in a form; `button` where one tap sends the report. */
  tileRole: 'radio' | 'button';
  selectedType?: HazardType;
  onSelect: (type: HazardType) => void;
}

export function HazardTypeGrid({ tileRole, selectedType, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const isRadio = tileRole === 'radio';

  return (
    <View
      role={isRadio ? 'radiogroup' : 'group'}
      aria-label={t('hazards.report.typeLabel')}
      style={styles.grid}
    >
      {HAZARD_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role={tileRole}
            aria-label={t(`hazards.types.${type}`)}
            aria-checked={isRadio ? isSelected : undefined}
            onPress={() => onSelect(type)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon
              name={HAZARD_ICONS[type]}
              color={isSelected ? palette.onPrimary : palette.warning}
              size={24}
            />
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {t(`hazards.types.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  selectedTile: { backgroundColor: palette.primary },
}));
