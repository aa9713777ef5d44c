import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useStartRide } from '../../hooks/ride/useStartRide.ts';
import { spacing } from '../../theme/metrics.ts';

interface Props {
  /** The map's bottom padding. The buttons leave room above it for the data credit. */
  bottom: number;
  onLocate: () => void;
}

export function MapButtons({ bottom, onLocate }: Props): ReactElement {
  const { t } = useTranslation();
  const startRide = useStartRide();

  return (
    <View style={[styles.buttons, { bottom: bottom + spacing.xl }]}>
      <Chip
        isFloating
        icon="material:record-circle-outline"
        label={t('map.recordRide')}
        onPress={startRide}
      />
      <IconButton
        variant="floating"
        icon="locate"
        color="primary"
        label={t('map.location.show')}
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
