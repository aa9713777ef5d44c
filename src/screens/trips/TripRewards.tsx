import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeTripXp } from '../../../core/trips/xp.ts';
import { useProgress } from '../../api/profile/profile-queries.ts';
import { CardSkeleton } from '../../components/feedback/CardSkeleton.tsx';
import { QueryContent } from '../../components/feedback/QueryContent.tsx';
import { BadgeArt } from '../../components/progress/BadgeArt.tsx';
import { LevelCard } from '../../components/progress/LevelCard.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { spacing } from '../../theme/metrics.ts';

interface Props {
  tripId: string;
  countedDistanceM: number;
}

/** The XP and the badges that a synced trip earned. */
export function TripRewards({ tripId, countedDistanceM }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useProgress();

  return (
    <QueryContent query={query} skeleton={<CardSkeleton heights={[96]} />}>
      {({ xp, badges }) => (
        <>
          <LevelCard xp={xp} gainedXp={computeTripXp(countedDistanceM)} />
          {badges
            .filter((badge) => badge.tripId === tripId)
            .map((badge) => (
              <Card key={badge.code} accessible style={styles.badge}>
                <BadgeArt badge={badge} size={48} />
                <View style={styles.text}>
                  <AppText weight="700">
                    {t('trips.newBadge', { title: t(`profile.badges.${badge.code}.title`) })}
                  </AppText>
                  <AppText variant="caption" color="textSecondary">
                    {t(`profile.badges.${badge.code}.praise`)}
                  </AppText>
                </View>
              </Card>
            ))}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
