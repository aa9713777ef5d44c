import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTE_MODES, type RouteMode } from '../../../../core/routing/route-request.ts';
import type { RoutePlans } from '../../../api/routes/useRoutePlans.ts';
import { SkeletonBlock } from '../../../components/feedback/Skeleton.tsx';
import { MODE_ICONS } from '../../../components/route/mode-icons.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Icon } from '../../../components/ui/Icon.tsx';
import { Touchable } from '../../../components/ui/Touchable.tsx';
import { useCoolAccess } from '../../../hooks/plus/useCoolAccess.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { radii, spacing } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.ts';
import { formatDuration } from '../../../utils/format-time.ts';

const TILE_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

/** A longer duration, such as "1 h 25 min", needs smaller type to fit its tile. */
const MAX_LARGE_TEXT_LENGTH = 6;

interface Props {
  selectedMode: RouteMode;
  routesByMode: RoutePlans['routesByMode'];
  isLoading: boolean;
  onSelect: (mode: RouteMode) => void;
}

export function ModeTiles({
  selectedMode,
  routesByMode,
  isLoading,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const coolAccess = useCoolAccess();

  return (
    <View role="tablist" aria-label={t('planner.modes.label')} style={styles.row}>
      {ROUTE_MODES.map((mode) => (
        <ModeTile
          key={mode}
          mode={mode}
          durationS={routesByMode[mode]?.durationS}
          isSelected={mode === selectedMode}
          isLocked={mode === 'cool' && !coolAccess.isAllowed}
          isLoading={isLoading}
          onPress={() => onSelect(mode)}
        />
      ))}
      {coolAccess.badge !== undefined && (
        <AppText color="warning" weight="700" maxFontSizeMultiplier={1.2} style={styles.badge}>
          {coolAccess.badge}
        </AppText>
      )}
    </View>
  );
}

interface TileProps {
  mode: RouteMode;
  durationS?: number;
  isSelected: boolean;
  isLocked: boolean;
  isLoading: boolean;
  onPress: () => void;
}

function ModeTile({
  mode,
  durationS,
  isSelected,
  isLocked,
  isLoading,
  onPress,
}: TileProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const name = t(`modes.${mode}`);
  const duration = durationS === undefined ? undefined : formatDuration(durationS);
  const value = isLocked ? t('planner.modes.plus') : duration;

  return (
    <Touchable
      role="tab"
      aria-label={
        value
          ? t(isLocked ? 'planner.modes.locked' : 'planner.modes.withDuration', {
              mode: name,
              duration,
            })
          : name
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={styles.line}>
        <Icon name={MODE_ICONS[mode]} color={palette[color]} size={14} />
        <AppText {...TILE_TEXT} variant="label" color={color}>
          {name}
        </AppText>
      </View>
      <View style={[styles.line, styles.value]}>
        {isLocked && <Icon name="lock-closed" color={palette[color]} size={13} />}
        {value === undefined && isLoading ? (
          <SkeletonBlock width={44} height={13} />
        ) : (
          <AppText
            {...TILE_TEXT}
            variant={value && value.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'heading'}
            weight="700"
            color={color}
          >
            {value ?? '–'}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: 9 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  selected: { backgroundColor: palette.primary },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minHeight: 23 },
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.sm,
    paddingHorizontal: 5,
    borderRadius: spacing.sm,
    backgroundColor: palette.warningTint,
    fontSize: 10,
    lineHeight: 15,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
