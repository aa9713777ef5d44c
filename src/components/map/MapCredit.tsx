import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAP_PALETTES } from '../../theme/map-palettes.ts';
import { spacing } from '../../theme/metrics.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { AppText } from '../ui/AppText.tsx';

interface Props {
  bottom: number;
}

/** On the right, because the Google map puts its logo on the left. */
export function MapCredit({ bottom }: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = MAP_PALETTES[useScheme()].land;

  return (
    <AppText
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
      style={[styles.credit, { bottom: bottom + spacing.xs, backgroundColor }]}
    >
      {t('mapCredit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
