import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon.tsx';
import { radii, shadows } from '../../theme/metrics.ts';
import { NAVIGATION_COLORS } from '../../theme/navigation-colors.ts';

const SIZE = 50;

interface Props {
  /** Distance from the top of the map to the arrow's centre. */
  centerY: number;
}

/** Fixed to the screen, because a map marker would jump from fix to fix while the camera glides. */
export function RiderArrow({ centerY }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('ride.controls.position')}
      testID="rider-arrow"
      style={[styles.circle, { top: centerY - SIZE / 2 }]}
    >
      <Icon name="material:navigation" size={32} color={NAVIGATION_COLORS.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: NAVIGATION_COLORS.onBanner,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
