import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { RISK_BANDS } from '../../../../core/graph/risk.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { RISK_COLORS } from '../../../theme/palettes.ts';
import { usePalette } from '../../../theme/usePalette.ts';
import { formatDistance } from '../../../utils/format-distance.ts';

const BAR = { height: 10, rx: 5 };
const LABEL_WIDTH = 78;
const VALUE_WIDTH = 58;

/** Keeps a short band visible. */
const MIN_BAR_PERCENT = 4;

interface Props {
  riskBandsM: readonly number[];
}

/** The route's distance in each risk band. */
export function RiskChart({ riskBandsM }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const palette = usePalette();
  const textScale = Math.min(useWindowDimensions().fontScale, 2);
  const totalM = sum(riskBandsM);

  return (
    <View role="list" aria-label={t('planner.risk.title')} style={styles.chart}>
      {RISK_BANDS.map((band) => {
        const name = t('planner.risk.bandNames', { returnObjects: true })[band];
        const distance = formatDistance(riskBandsM[band], units);
        const percent = Math.max((100 * riskBandsM[band]) / totalM, MIN_BAR_PERCENT);
        return (
          <View
            key={band}
            accessible
            role="listitem"
            aria-label={t('planner.risk.band', { band: name, distance })}
            style={styles.row}
          >
            <AppText variant="label" weight="500" style={{ width: LABEL_WIDTH * textScale }}>
              {name}
            </AppText>
            <View style={styles.track}>
              <Svg width="100%" height={BAR.height}>
                <Rect {...BAR} width="100%" fill={palette.inset} />
                {riskBandsM[band] > 0 && (
                  <Rect {...BAR} width={`${percent}%`} fill={RISK_COLORS[band]} />
                )}
              </Svg>
            </View>
            <AppText variant="label" style={[styles.value, { width: VALUE_WIDTH * textScale }]}>
              {distance}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  value: { textAlign: 'right' },
});
