import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
      <IconButton
        variant="floating"
        icon="material:record-circle-outline"
        color="danger"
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
  buttons: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
});
