import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HazardSheet } from '../../components/hazards/HazardSheet.tsx';
import { ReportHazardSheet } from '../../components/hazards/ReportHazardSheet.tsx';
import { StaleHazardsTag } from '../../components/hazards/StaleHazardsTag.tsx';
import { PlaceSearch } from '../../components/places/PlaceSearch.tsx';
import { PoiChips } from '../../components/pois/PoiChips.tsx';
import { PoiSheet } from '../../components/pois/PoiSheet.tsx';
import { createDestinationMarker } from '../../components/route/route-markers.tsx';
import { useHazardLayer } from '../../hooks/hazards/useHazardLayer.ts';
import { useHazardReport } from '../../hooks/hazards/useHazardReport.ts';
import { useMapCamera } from '../../hooks/map/useMapCamera.ts';
import { useMapPlaces } from '../../hooks/map/useMapPlaces.ts';
import { usePoiLayer } from '../../hooks/pois/usePoiLayer.ts';
import type { MapViewport } from '../../services/map/map-adapter.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { sizes, spacing } from '../../theme/metrics.ts';
import { CoverageCard } from './CoverageCard.tsx';
import { MapButtons } from './MapButtons.tsx';
import { MapFooter } from './MapFooter.tsx';
import { MapStatus } from './MapStatus.tsx';
import { PinCard } from './PinCard.tsx';
import { RiderMap } from './RiderMap.tsx';
import { SearchButton } from './SearchButton.tsx';

/** The search field and the chips. */
const HEADER_HEIGHT = spacing.sm + sizes.control + sizes.touchTarget;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const [viewport, setViewport] = useState<MapViewport>();
  const [footerHeight, setFooterHeight] = useState(sizes.control + spacing.md);
  const { camera, moveCamera, holdCamera, locateRider } = useMapCamera();
  const places = useMapPlaces(viewport, moveCamera);
  const poiLayer = usePoiLayer(viewport, moveCamera);
  const hazardLayer = useHazardLayer(viewport, moveCamera);
  const hazardReport = useHazardReport();
  const pinMarkers = places.pin ? [createDestinationMarker(places.pin)] : [];

  function reportHazardAtPin(place: NamedPlace): void {
    places.removePin();
    hazardReport.open(place);
  }

  return (
    <View style={styles.screen}>
      <RiderMap
        camera={camera}
        padding={{ top: topInset + HEADER_HEIGHT, bottom: footerHeight }}
        markers={[...poiLayer.markers, ...hazardLayer.markers, ...pinMarkers]}
        onPress={places.removePin}
        onLongPress={places.dropPin}
        onPan={holdCamera}
        onViewportChange={setViewport}
      />
      <View style={[styles.header, { top: topInset + spacing.sm }]}>
        <SearchButton onPress={places.openSearch} />
        <PoiChips layer={poiLayer} />
        <View style={styles.notices}>
          <MapStatus onEnableLocation={locateRider} />
          <StaleHazardsTag />
          {viewport && <CoverageCard viewport={viewport} onMoveCamera={moveCamera} />}
        </View>
      </View>
      {!places.pin && <MapButtons bottom={footerHeight} onLocate={locateRider} />}
      <View
        style={styles.footer}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {places.pin ? (
          <PinCard
            pin={places.pin}
            onRoute={places.planRouteTo}
            onReport={reportHazardAtPin}
            onClose={places.removePin}
          />
        ) : (
          <MapFooter center={viewport?.center} onReportHazard={hazardReport.open} />
        )}
      </View>
      {places.isSearching && (
        <PlaceSearch
          placeholder={t('map.search')}
          near={viewport?.center}
          onSelect={places.selectResult}
          onClose={places.closeSearch}
        />
      )}
      <PoiSheet layer={poiLayer} />
      <HazardSheet layer={hazardLayer} />
      <ReportHazardSheet report={hazardReport} mapCenter={viewport?.center} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    paddingBottom: spacing.md,
  },
});
