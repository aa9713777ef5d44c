import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeLevel } from '../../../core/trips/xp.ts';
import { spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';

interface Props {
  xp: number;
  /** Shown in place of the total. */
  gainedXp?: number;
}

export function LevelCard({ xp, gainedXp }: Props): ReactElement {
  const { t } = useTranslation();
  const { level, remainingXp, fraction } = computeLevel(xp);
  const title = t('profile.level.title', { level });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText weight="700">{title}</AppText>
        <AppText weight="700" color="primary">
          {gainedXp === undefined
            ? t('profile.level.xp', { xp })
            : t('profile.level.gainedXp', { xp: gainedXp })}
        </AppText>
      </View>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="caption" color="textSecondary">
        {t('profile.level.remaining', { xp: remainingXp, level: level + 1 })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
