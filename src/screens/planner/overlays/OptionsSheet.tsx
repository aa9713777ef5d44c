import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BIKE_TYPES } from '../../../../core/routing/route-request.ts';
import type { Route } from '../../../../core/routing/route.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { ListRow } from '../../../components/ui/ListRow.tsx';
import { ListSection } from '../../../components/ui/ListSection.tsx';
import { OptionTabs } from '../../../components/ui/OptionTabs.tsx';
import { Sheet } from '../../../components/ui/Sheet.tsx';
import { useSettings, useUpdateSettings } from '../../../hooks/common/useSettings.ts';
import { useShareGpx } from '../../../hooks/common/useShareGpx.ts';
import type { ShowOverlay } from '../../../hooks/planner/planner-overlay.ts';
import { canAddStop, CURRENT_LOCATION } from '../../../hooks/planner/route-draft.ts';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import { spacing } from '../../../theme/metrics.ts';
import { formatClockTime } from '../../../utils/format-time.ts';

interface Props {
  planner: Planner;
  route?: Route;
  showOverlay: ShowOverlay;
}

export function OptionsSheet({ planner, route, showOverlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { bikeType } = useSettings();
  const updateSettings = useUpdateSettings();
  const shareGpx = useShareGpx();
  const { draft, dispatch, plans } = planner;
  const { destination } = planner.endpoints;

  return (
    <Sheet title={t('planner.options.title')} onClose={() => showOverlay(undefined)}>
      <View style={styles.bike}>
        <OptionTabs
          label={t('planner.options.bike')}
          options={BIKE_TYPES}
          value={bikeType}
          getLabel={(type) => t(`planner.options.bikeTypes.${type}`)}
          onChange={(type) => updateSettings({ bikeType: type })}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          {t(`planner.options.bikeHints.${bikeType}`)}
        </AppText>
      </View>
      <ListSection>
        <ListRow
          icon="time-outline"
          title={t('planner.options.departure')}
          value={draft.departAt ? formatClockTime(draft.departAt) : t('planner.options.now')}
          onPress={() => showOverlay({ kind: 'departure' })}
        />
        {draft.departAt !== undefined && (
          <ListRow
            icon="refresh"
            title={t('planner.options.leaveNow')}
            accessory={null}
            onPress={() => dispatch({ type: 'setDepartAt', departAt: undefined })}
          />
        )}
        {canAddStop(draft) && (
          <ListRow
            icon="add"
            title={t('planner.stops.add')}
            onPress={() => showOverlay({ kind: 'search', target: 'stop' })}
          />
        )}
        {draft.destination !== CURRENT_LOCATION && (
          <ListRow
            icon="bookmark-outline"
            title={t('planner.options.saveDestination')}
            onPress={() => showOverlay({ kind: 'save' })}
          />
        )}
        {route && destination && (
          <ListRow
            icon="share-outline"
            title={t('planner.options.share')}
            accessory={null}
            onPress={
              plans.isReplanning
                ? undefined
                : () =>
                    shareGpx({
                      name: t('planner.options.gpxName', { name: destination.name }),
                      points: route.polyline,
                      waypoints: [...draft.stops, destination],
                    })
            }
          />
        )}
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({ bike: { gap: spacing.sm } });
