import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HazardVote } from '../../../core/hazards/hazard.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { MAX_RIDING_FONT_SCALE, spacing } from '../../theme/metrics.ts';
import { describeHazardAhead, describeHazardEvidence } from '../../utils/describe-hazard.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { showErrorToast } from '../feedback/show-toast.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { HazardBadge } from './HazardBadge.tsx';
import { RideCard } from './RideCard.tsx';

/** Warns of the nearest hazard ahead, if there is one. */
export function HazardAlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { hazards, hazardAlerter } = useRuntime();
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  const alert = useAppSelector((state) => state.hazards.alert);

  if (!alert) return null;
  const { hazard, distanceM } = alert;
  const answers: { label: string; vote?: HazardVote }[] = [
    { label: t('hazards.votes.confirm'), vote: 'confirm' },
    { label: t('hazards.votes.dismiss'), vote: 'dismiss' },
    { label: t('hazards.alert.ignore') },
  ];

  function answerAlert(vote?: HazardVote): void {
    hazardAlerter.closeAlert(hazard.id);
    if (vote) hazards.voteOnHazard(hazard, vote).catch(showErrorToast);
  }

  return (
    <RideCard>
      <View accessible role="alert" style={styles.heading}>
        <HazardBadge type={hazard.type} />
        <View style={styles.text}>
          <AppText variant="metric" maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}>
            {describeHazardAhead(alert, formatDistance(distanceM, units))}
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
          >
            {describeHazardEvidence(hazard, currentTime)}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {answers.map(({ label, vote }) => (
          <Button
            key={label}
            label={label}
            variant={vote === 'confirm' ? 'primary' : 'neutral'}
            size="riding"
            onPress={() => answerAlert(vote)}
            style={styles.button}
          />
        ))}
      </View>
    </RideCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 88, paddingHorizontal: spacing.xs },
});
