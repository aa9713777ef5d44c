import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRegions } from '../../api/regions/useRegions.ts';
import { Notice } from '../../components/feedback/Notice.tsx';
import { useIsOnline } from '../../hooks/common/useIsOnline.ts';
import { useLocationPermission } from '../../hooks/location/useLocationPermission.ts';
import { shadows } from '../../theme/metrics.ts';

interface Props {
  onEnableLocation: () => void;
}

/** Shows the most pressing of: offline, server unreachable, location off. */
export function MapStatus({ onEnableLocation }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const regions = useRegions();
  const { status, canLocate } = useLocationPermission();

  if (!isOnline || regions.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        message={t(isOnline ? 'map.unreachable' : 'map.offline')}
        action={
          isOnline
            ? { label: t('actions.retry'), onPress: regions.refetch }
            : { label: t('map.offlineMaps'), onPress: () => navigation.navigate('OfflineMaps') }
        }
        style={styles.notice}
      />
    );
  }
  if (canLocate || status === undefined) return null;
  return (
    <Notice
      icon="material:crosshairs-off"
      tone="warning"
      message={t('map.location.offTitle')}
      action={{ label: t('map.location.turnOn'), onPress: onEnableLocation }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { boxShadow: shadows.low },
});
