import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { useAreaActions } from '../../hooks/offline/useAreaActions.ts';
import type { OfflineArea } from '../../store/packs/offline-areas.ts';
import { sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { formatFileSize } from '../../utils/format-file-size.ts';
import { AreaStatusLine } from './AreaStatusLine.tsx';

interface Props {
  area: OfflineArea;
  onSelect: () => void;
}

export function AreaRow({ area, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, districts } = area.pack;
  const { sizeBytes, dataDate, updatedAt } = area.readyPack ?? area.pack;
  const date = format(parseISO(dataDate ?? updatedAt), 'd MMM yyyy');

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          onPress={onSelect}
          accessibilityHint={t('offline.showOnMap')}
          style={styles.text}
        >
          <View style={styles.title}>
            <AppText weight="600">{name}</AppText>
            {area.isRidersArea && <Tag label={t('offline.yourArea')} icon="navigate" />}
          </View>
          {districts.length > 0 && (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {districts.join(', ')}
            </AppText>
          )}
          <AppText variant="detail" color="textSecondary">
            {formatFileSize(sizeBytes)} ·{' '}
            {t(dataDate ? 'offline.mapDate' : 'offline.addedDate', { date })}
          </AppText>
        </Touchable>
        <AreaButton area={area} />
      </View>
      <AreaStatusLine area={area} />
    </View>
  );
}

function AreaButton({ area }: Pick<Props, 'area'>): ReactElement {
  const { t } = useTranslation();
  const { primaryTint } = usePalette();
  const { startDownload, cancelDownload, deleteArea } = useAreaActions(area);
  const { name } = area.pack;

  if (area.download) {
    const label = t('offline.actions.cancel', { name });
    return <IconButton icon="close" color="textSecondary" label={label} onPress={cancelDownload} />;
  }
  if (area.readyPack) {
    const label = t('offline.actions.delete', { name });
    return (
      <IconButton icon="trash-outline" color="textSecondary" label={label} onPress={deleteArea} />
    );
  }
  return (
    <IconButton
      icon="download-outline"
      color="primary"
      label={t('offline.actions.download', { name })}
      onPress={startDownload}
      style={{ backgroundColor: primaryTint }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
