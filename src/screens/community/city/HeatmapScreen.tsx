import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDashboard } from '../../../api/community/community-queries.ts';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton.tsx';
import { QueryContent } from '../../../components/feedback/QueryContent.tsx';
import { Screen } from '../../../components/ui/Screen.tsx';
import { spacing } from '../../../theme/metrics.ts';
import { Heatmap } from './Heatmap.tsx';

export function HeatmapScreen({ route }: StaticScreenProps<{ regionId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useDashboard(route.params.regionId);

  return (
    <Screen title={t('community.city.heatmapTitle')} isScrollable={false}>
      <View style={styles.content}>
        <QueryContent query={query} skeleton={<CardSkeleton heights={[480]} />}>
          {({ heatmap }) => <Heatmap streets={heatmap} isInteractive />}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
