import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PERIODS, useLeaderboard, type Period } from '../../../api/community/community-queries.ts';
import { QueryList } from '../../../components/feedback/QueryList.tsx';
import { StatusPanel } from '../../../components/feedback/StatusPanel.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { OptionTabs } from '../../../components/ui/OptionTabs.tsx';
import { defineStyles } from '../../../theme/define-styles.ts';
import { spacing } from '../../../theme/metrics.ts';
import { LeaderRow } from './LeaderRow.tsx';

interface Props {
  userId: string;
}

export function Leaderboard({ userId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [period, setPeriod] = useState<Period>('week');
  const query = useLeaderboard(period);
  const entries = query.data?.items.map((entry) => ({ ...entry, id: entry.userId })) ?? [];
  const ownEntry = entries.find(({ id }) => id === userId);

  if (query.data?.neighbourhood === null) {
    return (
      <ScrollView contentContainerStyle={styles.prompt}>
        <StatusPanel
          icon="location-outline"
          title={t('community.leaderboard.pickTitle')}
          message={t('community.leaderboard.pickMessage')}
          action={{
            label: t('community.leaderboard.pickAction'),
            onPress: () => navigation.navigate('Neighbourhood'),
          }}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={entries.filter(({ rank }) => rank !== null)}
        renderItem={(entry) => <LeaderRow entry={entry} isOwn={entry.id === userId} />}
        itemHeight={58}
        header={
          <View style={styles.header}>
            <View style={styles.title}>
              <AppText role="heading" variant="metric">
                {query.data?.neighbourhood.name ?? t('profile.neighbourhood.title')}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {t(`community.leaderboard.subtitles.${period}`)}
              </AppText>
            </View>
            <View style={styles.periods}>
              <OptionTabs
                label={t('community.leaderboard.periodLabel')}
                options={PERIODS}
                value={period}
                getLabel={(option) => t(`community.leaderboard.periods.${option}`)}
                onChange={setPeriod}
              />
            </View>
          </View>
        }
        empty={
          <StatusPanel
            icon="podium-outline"
            title={t('community.leaderboard.emptyTitle')}
            message={t('community.leaderboard.emptyMessage')}
          />
        }
      />
      {ownEntry && (
        <View style={styles.ownEntry}>
          <LeaderRow entry={ownEntry} isOwn />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  prompt: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  periods: { width: 144 },
  ownEntry: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
