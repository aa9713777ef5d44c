import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuickReportButton } from '../../components/hazards/QuickReportButton.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useSettings, useUpdateSettings } from '../../hooks/common/useSettings.ts';
import { useActiveRide } from '../../hooks/ride/useActiveRide.ts';
import { sizes, spacing } from '../../theme/metrics.ts';

interface Props {
  onReport: () => void;
  onOpenOptions: () => void;
}

export function RideControls({ onReport, onOpenOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { voice } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasRouteAhead = useActiveRide(({ progress }) => progress && progress.status !== 'arrived');

  return (
    <View style={styles.column}>
      <IconButton
        icon={voice ? 'volume-high' : 'volume-mute'}
        label={t(voice ? 'ride.controls.mute' : 'ride.controls.unmute')}
        color={voice ? 'text' : 'danger'}
        variant="floating"
        size={sizes.ridingTarget}
        onPress={() => updateSettings({ voice: !voice })}
      />
      <QuickReportButton onPress={onReport} />
      {hasRouteAhead && (
        <IconButton
          icon="material:directions-fork"
          label={t('ride.options.title')}
          variant="floating"
          size={sizes.ridingTarget}
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above a hazard card on a small phone, the last button moves to a second column.
  column: { flexWrap: 'wrap-reverse', gap: spacing.sm, pointerEvents: 'box-none' },
});
