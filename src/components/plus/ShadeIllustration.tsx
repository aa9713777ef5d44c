import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { radii } from '../../theme/metrics.ts';
import { RISK_COLORS } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';

const [DARK_LEAF_COLOR, LIGHT_LEAF_COLOR, SUN_COLOR] = RISK_COLORS;
const GROUND_Y = 168;
const CLOUDS_PATH = 'M44 44h52M60 35h20M204 34h64M226 25h24';

const TREES = [
  { x: 22, scale: 0.8, color: LIGHT_LEAF_COLOR },
  { x: 118, scale: 1.05, color: LIGHT_LEAF_COLOR },
  { x: 68, scale: 1, color: DARK_LEAF_COLOR },
  { x: 262, scale: 0.75, color: LIGHT_LEAF_COLOR },
  { x: 214, scale: 1.05, color: DARK_LEAF_COLOR },
  { x: 312, scale: 0.55, color: DARK_LEAF_COLOR },
];

/** A bicycle on a tree-lined street. It takes the spare height, and crops the sky when short. */
export function ShadeIllustration(): ReactElement {
  const palette = usePalette();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.primaryTint }]}>
      <View style={styles.scene}>
        <Svg width="100%" height="100%" viewBox="0 0 328 184">
          <Path
            {...line}
            d={CLOUDS_PATH}
            stroke={palette.primary}
            strokeWidth={14}
            opacity={0.12}
          />
          <Circle cx={294} cy={98} r={22} fill={SUN_COLOR} opacity={0.25} />
          <Circle cx={294} cy={98} r={14} fill={SUN_COLOR} />
          <Rect y={GROUND_Y} width={328} height={16} fill={DARK_LEAF_COLOR} opacity={0.22} />
          {TREES.map(({ x, scale, color }) => (
            <G key={x} transform={`translate(${x} ${GROUND_Y}) scale(${scale})`}>
              <Ellipse cx={-20} cy={6} rx={38} ry={4} fill={DARK_LEAF_COLOR} opacity={0.3} />
              <Circle cy={-64} r={22} fill={color} />
              <Circle cx={-17} cy={-46} r={17} fill={color} />
              <Circle cx={16} cy={-47} r={18} fill={color} />
              <Path
                {...line}
                d="M0 2V-52M0-32l-9-9M0-40l8-8"
                stroke={palette.text}
                strokeWidth={2.5}
              />
            </G>
          ))}
          <G {...line} transform="translate(166 161)" stroke={palette.text} strokeWidth={2.5}>
            <Circle cx={-18} r={12} />
            <Circle cx={18} r={12} />
            <Path d="M-18 0H-3L12-17H-8ZM-3 0l-7-23m-4 0h9M18 0 9-26h7" />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 116,
    maxHeight: 230,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  scene: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 328 / 184 },
});
