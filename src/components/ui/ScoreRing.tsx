import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getRiskBand } from '../../../core/graph/risk.ts';
import { RISK_COLORS } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';

interface Props {
  /** A safety score from 0 to 100. */
  score: number;
  size?: number;
}

export function ScoreRing({ score, size = 56 }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const strokeWidth = size / 9;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={t('safetyScore.description', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={palette.inset} />
        <Circle
          {...circle}
          stroke={RISK_COLORS[getRiskBand((100 - score) / 100)]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
        />
      </Svg>
      <AppText variant={size < 50 ? 'label' : 'metric'} weight="700" allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
