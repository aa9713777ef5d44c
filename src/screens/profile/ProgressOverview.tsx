import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../api/profile/profile-queries.ts';
import { CardSkeleton } from '../../components/feedback/CardSkeleton.tsx';
import { QueryContent } from '../../components/feedback/QueryContent.tsx';
import { LevelCard } from '../../components/progress/LevelCard.tsx';
import { MetricTiles } from '../../components/ui/MetricTiles.tsx';
import { TitledCard } from '../../components/ui/TitledCard.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { BadgeTile } from './BadgeTile.tsx';

export function ProgressOverview(): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const query = useProgress();

  return (
    <QueryContent query={query} skeleton={<CardSkeleton heights={[96, 68, 400]} />}>
      {({ xp, streakDays, rideCount, distanceM, badges }) => (
        <View style={styles.cards}>
          <LevelCard xp={xp} />
          <MetricTiles
            metrics={[
              {
                label: t('profile.totals.streak'),
                value: t('profile.totals.streakDays', { count: streakDays }),
              },
              { label: t('profile.totals.rides'), value: String(rideCount) },
              { label: t('trips.metrics.distance'), value: formatDistance(distanceM, units) },
            ]}
          />
          <TitledCard
            title={t('profile.badges.title')}
            detail={t('profile.badges.progress', {
              progress: badges.filter(({ earnedAt }) => earnedAt).length,
              target: badges.length,
            })}
          >
            <View style={styles.badges}>
              {badges.map((badge) => (
                <BadgeTile key={badge.code} badge={badge} />
              ))}
            </View>
          </TitledCard>
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
});
