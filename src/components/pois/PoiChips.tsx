import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { POI_CATEGORIES } from '../../../core/poi/poi.ts';
import type { PoiLayer } from '../../hooks/pois/usePoiLayer.ts';
import { spacing } from '../../theme/metrics.ts';
import { Chip } from '../ui/Chip.tsx';
import { POI_ICONS } from './poi-icons.ts';
import { PoiStatus } from './PoiStatus.tsx';

interface Props {
  layer: PoiLayer;
}

export function PoiChips({ layer }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {POI_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`pois.chips.${category}`)}
            icon={POI_ICONS[category]}
            isFloating
            isSelected={layer.categories.includes(category)}
            onPress={() => layer.toggleCategory(category)}
          />
        ))}
      </ScrollView>
      <View style={styles.status}>
        <PoiStatus pois={layer.pois} hasMarkers={layer.markers.length > 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  status: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
