import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuickReport } from '../../hooks/hazards/useQuickReport.ts';
import { MAX_RIDING_FONT_SCALE, sizes, spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { HazardTypeGrid } from './HazardTypeGrid.tsx';
import { RideCard } from './RideCard.tsx';

interface Props {
  onClose: () => void;
}

/** The second tap of a report during a ride. */
export function QuickReportPanel({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { outcome, submitReport } = useQuickReport(onClose);

  if (outcome) {
    return (
      <RideCard>
        <View style={styles.row}>
          <IconCircle
            icon={outcome.isSaved ? 'checkmark' : 'alert'}
            tone={outcome.isSaved ? 'primary' : 'danger'}
            size={46}
          />
          <AppText
            variant="metric"
            maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
            style={styles.text}
          >
            {outcome.message}
          </AppText>
        </View>
      </RideCard>
    );
  }

  return (
    <RideCard>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="metric"
          maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
          style={styles.text}
        >
          {t('hazards.report.typeLabel')}
        </AppText>
        <IconButton
          icon="close"
          label={t('actions.cancel')}
          size={sizes.ridingTarget}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <HazardTypeGrid tileRole="button" onSelect={submitReport} />
    </RideCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, paddingLeft: spacing.xs },
  closeButton: { margin: -spacing.md },
});
