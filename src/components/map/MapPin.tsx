import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows } from '../../theme/metrics.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon, type IconName } from '../ui/Icon.tsx';

interface Props {
  color: string;
  contentColor?: string;
  icon?: IconName;
  /** Shown in place of an icon: a cluster's size or a stop's number. */
  text?: string;
  size?: number;
}

/** An outlined circular marker, inside a transparent touch target. */
export function MapPin({
  color,
  contentColor = MARKER_COLORS.outline,
  icon,
  text,
  size = 30,
}: Props): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
        {icon && <Icon name={icon} size={Math.round(size / 2)} color={contentColor} />}
        {text !== undefined && (
          <AppText
            variant="caption"
            weight="700"
            allowFontScaling={false}
            style={{ color: contentColor }}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: MARKER_COLORS.outline,
    boxShadow: shadows.low,
  },
});
