import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HazardAlertBanner } from '../../components/hazards/HazardAlertBanner.tsx';
import { QuickReportPanel } from '../../components/hazards/QuickReportPanel.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { useBackButton } from '../../hooks/common/useBackButton.ts';
import { useEndRide } from '../../hooks/ride/useEndRide.ts';
import { useRideCamera } from '../../hooks/ride/useRideCamera.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, spacing } from '../../theme/metrics.ts';
import { GuidanceBanner } from './GuidanceBanner.tsx';
import { RideControls } from './RideControls.tsx';
import { RideFooter } from './RideFooter.tsx';
import { RideMap } from './RideMap.tsx';
import { RideNotices } from './RideNotices.tsx';
import { RouteOptionsSheet } from './RouteOptionsSheet.tsx';

export function NavigationLayout(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useRideCamera();
  const { endRide, isEnding } = useEndRide();
  const [footerHeight, setFooterHeight] = useState(0);
  const [openPanel, setOpenPanel] = useState<'report' | 'options'>();
  const closePanel = (): void => setOpenPanel(undefined);
  useBackButton(true, openPanel ? closePanel : endRide);

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <RideMap camera={camera} footerHeight={footerHeight} />
      <View style={styles.overlays}>
        <GuidanceBanner />
        <View style={styles.middle}>
          <View style={styles.leftColumn}>
            <RideNotices />
            {camera.detachedCamera && (
              <Button
                label={t('ride.controls.recenter')}
                icon="navigate"
                size="riding"
                onPress={camera.recenter}
                style={styles.recenter}
              />
            )}
          </View>
          <RideControls
            onReport={() => setOpenPanel(openPanel ? undefined : 'report')}
            onOpenOptions={() => setOpenPanel('options')}
          />
        </View>
        {openPanel === 'report' ? <QuickReportPanel onClose={closePanel} /> : <HazardAlertBanner />}
      </View>
      <RideFooter
        onEnd={endRide}
        isEnding={isEnding}
        onHeightChange={(height) => {
          setFooterHeight(height);
          camera.refresh();
        }}
      />
      {openPanel === 'options' && (
        <RouteOptionsSheet onShowOverview={camera.showOverview} onClose={closePanel} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  overlays: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    // Leaves the map's credit visible.
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  leftColumn: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  recenter: {
    alignSelf: 'flex-start',
    marginTop: 'auto',
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
}));
