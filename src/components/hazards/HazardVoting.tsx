import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VOTE_WRITE } from '../../api/hazards/hazard-writes.ts';
import { useHazardActions } from '../../hooks/hazards/useHazardActions.ts';
import { useQueuedWrites } from '../../hooks/sync/useQueuedWrites.ts';
import type { Hazard } from '../../store/hazards/hazards-slice.ts';
import { spacing } from '../../theme/metrics.ts';
import { WriteStatus } from '../sync/WriteStatus.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { MetricTiles } from '../ui/MetricTiles.tsx';
import { Tag } from '../ui/Tag.tsx';

interface Props {
  hazard: Hazard;
}

export function HazardVoting({ hazard }: Props): ReactElement {
  const { t } = useTranslation();
  const { ownVote, castVote, flagHazard } = useHazardActions(hazard);
  const unsentVote = useQueuedWrites(VOTE_WRITE).find(({ payload }) => payload.id === hazard.id);

  return (
    <>
      <MetricTiles
        metrics={[
          { label: t('hazards.detail.confirms'), value: String(hazard.confirms) },
          { label: t('hazards.detail.dismisses'), value: String(hazard.dismisses) },
        ]}
      />
      <View style={styles.voting}>
        <View style={styles.question}>
          <AppText role="heading" variant="heading">
            {t('hazards.detail.question')}
          </AppText>
          {ownVote && (
            <Tag icon="checkmark" tone="primary" label={t(`hazards.detail.ownVote.${ownVote}`)} />
          )}
        </View>
        {unsentVote && <WriteStatus write={unsentVote} />}
        <View style={styles.buttons}>
          <Button
            label={t('hazards.votes.confirm')}
            onPress={() => castVote('confirm')}
            style={styles.button}
          />
          <Button
            label={t('hazards.votes.dismiss')}
            variant="neutral"
            onPress={() => castVote('dismiss')}
            style={styles.button}
          />
        </View>
        <Button
          label={t('hazards.flag.action')}
          icon="flag-outline"
          variant="text"
          size="compact"
          onPress={flagHazard}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  voting: { gap: spacing.sm },
  question: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
