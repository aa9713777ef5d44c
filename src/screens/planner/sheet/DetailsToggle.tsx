import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RISK_BANDS } from '../../../../core/graph/risk.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Icon } from '../../../components/ui/Icon.tsx';
import { Touchable } from '../../../components/ui/Touchable.tsx';
import { sizes, spacing } from '../../../theme/metrics.ts';
import { RISK_COLORS } from '../../../theme/palettes.ts';
import { usePalette } from '../../../theme/usePalette.ts';

interface Props {
  riskBandsM: readonly number[];
  isExpanded: boolean;
  onPress: () => void;
}

/** Collapsed, it sums up the risk chart in one bar. Expanded, it is that chart's title. */
export function DetailsToggle({ riskBandsM, isExpanded, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(isExpanded ? 'planner.details.hide' : 'planner.details.show');

  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <View style={styles.bar}>
        {isExpanded ? (
          <AppText variant="heading" maxFontSizeMultiplier={1.4}>
            {t('planner.risk.title')}
          </AppText>
        ) : (
          RISK_BANDS.filter((band) => riskBandsM[band] > 0).map((band) => (
            <View
              key={band}
              style={[styles.band, { flex: riskBandsM[band], backgroundColor: RISK_COLORS[band] }]}
            />
          ))
        )}
      </View>
      <AppText variant="label" color="primary" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={palette.primary} size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 6,
  },
  bar: { flex: 1, flexDirection: 'row', gap: spacing.xxs, marginRight: spacing.md },
  band: { minWidth: 6, height: 10, borderRadius: spacing.xs },
});
