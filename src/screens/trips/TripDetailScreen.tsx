import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips/trip.ts';
import { MapPin } from '../../components/map/MapPin.tsx';
import { WAYPOINT_Z_INDEX } from '../../components/route/route-markers.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { useShareGpx } from '../../hooks/common/useShareGpx.ts';
import { useDeleteTrip } from '../../hooks/trips/useDeleteTrip.ts';
import { useReplay } from '../../hooks/trips/useReplay.ts';
import { PALETTES } from '../../theme/palettes.ts';
import { getTripTitle } from '../../utils/describe-trip.ts';
import { ReplayControls } from './ReplayControls.tsx';
import { ShareButton } from './ShareButton.tsx';
import { TripElevation } from './TripElevation.tsx';
import { TripFigures } from './TripFigures.tsx';
import { TripLayout } from './TripLayout.tsx';
import { TripLoader } from './TripLoader.tsx';

export function TripDetailScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId}>
      {(trip) => <TripDetail key={trip.id} trip={trip} />}
    </TripLoader>
  );
}

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareGpx = useShareGpx();
  const deleteTrip = useDeleteTrip(trip.id);
  const replay = useReplay(trip.track);
  const hasReplayStarted = replay.elapsedS > 0;
  const replayMarker = {
    id: 'replay',
    position: replay.position,
    view: <MapPin color={PALETTES.light.text} icon="bicycle" size={34} />,
    accessibilityLabel: t('trips.replay.rider'),
    zIndex: WAYPOINT_Z_INDEX + 1,
  };

  return (
    <TripLayout
      trip={trip}
      exitButton={
        <IconButton
          icon="chevron-back"
          variant="floating"
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      }
      replayMarker={hasReplayStarted ? replayMarker : undefined}
      toolbar={<ReplayControls replay={replay} />}
      footer={<ShareButton trip={trip} />}
    >
      <TripFigures trip={trip} />
      {trip.elevation && (
        <TripElevation
          elevation={trip.elevation}
          cursorM={hasReplayStarted ? replay.offsetM : undefined}
        />
      )}
      <ListSection>
        <ListRow
          icon="document-outline"
          title={t('trips.shareGpx')}
          subtitle={t('trips.shareGpxHint')}
          onPress={() => shareGpx({ name: getTripTitle(trip), points: trip.track })}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('trips.delete.action')}
          accessory={null}
          onPress={deleteTrip}
        />
      </ListSection>
    </TripLayout>
  );
}
