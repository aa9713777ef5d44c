import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { Button } from '../../components/ui/Button.tsx';
import { WeatherCard } from '../../components/weather/WeatherCard.tsx';
import { shadows, spacing } from '../../theme/metrics.ts';

interface Props {
  center?: LatLng;
  onReportHazard: () => void;
}

export function MapFooter({ center, onReportHazard }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <WeatherCard position={center} />
      <Button
        size="compact"
        icon="warning"
        label={t('hazards.report.action')}
        onPress={onReportHazard}
        style={styles.report}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  report: { maxWidth: '50%', paddingHorizontal: spacing.md, boxShadow: shadows.floating },
});
