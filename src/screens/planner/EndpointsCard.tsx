import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { SEARCH_PROMPT_KEYS, type ShowOverlay } from '../../hooks/planner/planner-overlay.ts';
import type { Endpoint } from '../../hooks/planner/route-draft.ts';
import type { Planner } from '../../hooks/planner/usePlanner.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { radii, shadows, sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';

const ENDPOINT_ICONS = {
  origin: { name: 'radio-button-on', color: MARKER_COLORS.position },
  destination: { name: 'location', color: MARKER_COLORS.destination },
} as const;

interface Props {
  planner: Planner;
  showOverlay: ShowOverlay;
}

/** All stops share one row, so that five of them still leave room for the map. */
export function EndpointsCard({ planner, showOverlay }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles();
  const { stops } = planner.draft;
  const nameProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.5, style: styles.name };

  function renderEndpoint(endpoint: Endpoint): ReactElement {
    const place = planner.endpoints[endpoint];
    const isMissing = !place && planner.isPositionUnavailable;
    const name =
      place?.name ?? t(isMissing ? SEARCH_PROMPT_KEYS[endpoint] : 'map.location.current');
    return (
      <Touchable
        aria-label={t('planner.waypoints.field', {
          role: t(`planner.waypoints.${endpoint}`),
          name,
        })}
        onPress={() => showOverlay({ kind: 'search', target: endpoint })}
        style={[styles.row, endpoint === 'destination' && styles.divider]}
      >
        <Icon {...ENDPOINT_ICONS[endpoint]} size={17} />
        <AppText
          {...nameProps}
          weight={endpoint === 'destination' ? '700' : '500'}
          color={isMissing ? 'primary' : 'text'}
        >
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigation.goBack} />
      <View style={styles.rows}>
        {renderEndpoint('origin')}
        {stops.length > 0 && (
          <Touchable
            onPress={() => showOverlay({ kind: 'stops' })}
            style={[styles.row, styles.divider]}
          >
            <Icon name="ellipsis-vertical" color={palette.textSecondary} size={17} />
            <AppText {...nameProps} color="textSecondary">
              {t('planner.stops.summary', { count: stops.length, name: stops[0].name })}
            </AppText>
          </Touchable>
        )}
        {renderEndpoint('destination')}
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('planner.waypoints.swap')}
        onPress={() => planner.dispatch({ type: 'reverse' })}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  rows: { flex: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.border },
  name: { flex: 1 },
}));
