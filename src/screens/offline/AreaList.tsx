import { groupBy, sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import type { OfflineArea } from '../../store/packs/offline-areas.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatFileSize } from '../../utils/format-file-size.ts';
import { AreaRow } from './AreaRow.tsx';

interface Props {
  areas: OfflineArea[];
  onSelect: (id: string) => void;
  /** Shown above the areas. */
  children: ReactNode;
}

export function AreaList({ areas, onSelect, children }: Props): ReactElement {
  const { t } = useTranslation();
  const usedBytes = sumBy(
    areas,
    ({ readyPack, download }) => (readyPack?.sizeBytes ?? 0) + (download?.receivedBytes ?? 0),
  );

  return (
    <FlatList
      data={Object.entries(groupBy(areas, ({ pack }) => pack.regionName))}
      keyExtractor={([regionName]) => regionName}
      contentContainerStyle={styles.content}
      renderItem={({ item: [regionName, regionAreas] }) => (
        <ListSection title={regionName}>
          {regionAreas.map((area) => (
            <AreaRow key={area.pack.id} area={area} onSelect={() => onSelect(area.pack.id)} />
          ))}
        </ListSection>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View style={styles.text}>
            <AppText weight="600">
              {t(usedBytes > 0 ? 'offline.storageUsed' : 'offline.nothingStored', {
                size: formatFileSize(usedBytes),
              })}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t('offline.introduction')}
            </AppText>
          </View>
        </View>
      }
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {t('offline.credit')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md },
  text: { paddingHorizontal: spacing.xs },
});
