import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { intersectsBoundingBox } from '../../../core/geo/bounding-box.ts';
import { useRegions } from '../../api/regions/useRegions.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Chip } from '../../components/ui/Chip.tsx';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import type { MoveCamera } from '../../hooks/map/useMapCamera.ts';
import type { MapViewport } from '../../services/map/map-adapter.ts';
import { shadows, spacing } from '../../theme/metrics.ts';

const CITY_ZOOM = 14;

interface Props {
  viewport: MapViewport;
  onMoveCamera: MoveCamera;
}

/** Offers the covered cities while the map shows none of them. */
export function CoverageCard({ viewport, onMoveCamera }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: regions } = useRegions();
  const isCityInView = regions?.some(({ bbox }) => intersectsBoundingBox(bbox, viewport.bbox));
  const isVisible = regions !== undefined && !isCityInView;
  useAnnouncement(isVisible ? t('map.coverage.title') : undefined);

  if (!isVisible) return null;
  return (
    <Card style={styles.card}>
      <View>
        <AppText weight="700">{t('map.coverage.title')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t(regions.length > 0 ? 'map.coverage.chooseCity' : 'map.coverage.noCities')}
        </AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cities}
      >
        {regions.map(({ id, name, center }) => (
          <Chip
            key={id}
            icon="business-outline"
            label={name}
            onPress={() => onMoveCamera({ center, zoom: CITY_ZOOM })}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md, boxShadow: shadows.floating },
  cities: { gap: spacing.sm },
});
