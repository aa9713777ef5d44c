import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useBackButton } from '../../hooks/common/useBackButton.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { radii, shadows, spacing } from '../../theme/metrics.ts';
import { CityMap } from '../map/CityMap.tsx';
import { MapPin } from '../map/MapPin.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { SheetPortal } from '../ui/SheetHost.tsx';

const ZOOM = 17;
const STEM_HEIGHT = 16;

interface Props {
  initialPosition: LatLng;
  /** Called without a position if the rider goes back. */
  onFinish: (position?: LatLng) => void;
}

/** A full-screen map that moves under a fixed pin. */
export function PinPicker({ initialPosition, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A later location fix must not move the camera.
  const [camera] = useState({ center: initialPosition, zoom: ZOOM });
  const [position, setPosition] = useState(initialPosition);
  useBackButton(true, onFinish);

  return (
    <SheetPortal>
      <View role="dialog" aria-modal aria-label={t('hazards.picker.title')} style={styles.picker}>
        {/* Under the status bar, MapLibre on iOS would shift its centre away from the pin. */}
        <View style={[styles.map, { marginTop: insets.top }]}>
          <CityMap camera={camera} onViewportChange={({ center }) => setPosition(center)} />
          <View style={styles.pin}>
            <MapPin
              icon="warning"
              color={MARKER_COLORS.hazard}
              contentColor={MARKER_COLORS.onHazard}
              size={44}
            />
            <View style={styles.stem} />
          </View>
          <View style={styles.header}>
            <IconButton icon="chevron-back" label={t('actions.back')} onPress={onFinish} />
            <AppText role="heading" weight="600" style={styles.title}>
              {t('hazards.picker.title')}
            </AppText>
          </View>
        </View>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Button label={t('hazards.picker.confirm')} onPress={() => onFinish(position)} />
        </View>
      </View>
    </SheetPortal>
  );
}

const useStyles = defineStyles((palette) => ({
  picker: { position: 'absolute', inset: 0, backgroundColor: palette.surface },
  map: { flex: 1 },
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  stem: { width: 3, height: STEM_HEIGHT, borderRadius: radii.full, backgroundColor: palette.text },
  header: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  title: { flex: 1 },
  footer: {
    padding: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
