import { lowerFirst, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteProgress } from '../../../core/guidance/route-progress.ts';
import type { RouteStep } from '../../../core/routing/route.ts';
import { ManeuverIcon } from '../../components/ride/ManeuverIcon.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { MAX_RIDING_FONT_SCALE, radii, shadows, spacing } from '../../theme/metrics.ts';
import { NAVIGATION_COLORS } from '../../theme/navigation-colors.ts';
import { describeStep, describeWay } from '../../utils/describe-step.ts';
import { formatDistance } from '../../utils/format-distance.ts';

const NOW_DISTANCE_M = 15;
/** A maneuver that follows later than this is not worth a second glance. */
const MAX_FOLLOWING_DISTANCE_M = 300;

interface Props {
  progress: RouteProgress;
  destinationName: string;
}

export function ManeuverBanner({ progress, destinationName }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { nextStep, nextStepDistanceM, followingStep } = progress;
  const { exitNumber } = nextStep;

  function getWaypointName({ maneuver }: RouteStep): string | undefined {
    if (maneuver === 'stop') return t('ride.banner.stop');
    return maneuver === 'arrive' ? destinationName : undefined;
  }

  const way = getWaypointName(nextStep) ?? describeWay(nextStep);
  const distance =
    nextStepDistanceM < NOW_DISTANCE_M
      ? t('ride.banner.now')
      : formatDistance(nextStepDistanceM, units);

  return (
    <View style={styles.banner}>
      <View
        accessible
        role="heading"
        aria-label={t('ride.banner.maneuver', { distance, instruction: describeStep(nextStep) })}
        style={styles.next}
      >
        <ManeuverIcon maneuver={nextStep.maneuver} size={56} color={NAVIGATION_COLORS.onBanner} />
        <View style={styles.flexible}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
            style={styles.distance}
          >
            {distance}
          </AppText>
          <AppText
            weight="600"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
            style={styles.way}
          >
            {exitNumber ? t('ride.banner.exit', { exitNumber, way }) : upperFirst(way)}
          </AppText>
        </View>
      </View>
      {followingStep && nextStep.distM <= MAX_FOLLOWING_DISTANCE_M && (
        <FollowingManeuver step={followingStep} waypointName={getWaypointName(followingStep)} />
      )}
    </View>
  );
}

interface FollowingManeuverProps {
  step: RouteStep;
  waypointName?: string;
}

function FollowingManeuver({ step, waypointName }: FollowingManeuverProps): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    variant: 'heading',
    weight: '500',
    maxFontSizeMultiplier: MAX_RIDING_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      aria-label={t('ride.banner.thenStep', { instruction: lowerFirst(describeStep(step)) })}
      style={styles.following}
    >
      <AppText {...textProps}>{t('ride.banner.then')}</AppText>
      <ManeuverIcon maneuver={step.maneuver} size={20} color={NAVIGATION_COLORS.onBanner} />
      <AppText {...textProps} numberOfLines={1} style={styles.flexible}>
        {waypointName ?? t('ride.banner.ontoWay', { way: describeWay(step) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: NAVIGATION_COLORS.banner,
    boxShadow: shadows.floating,
  },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  distance: {
    fontSize: 40,
    lineHeight: 46,
    fontVariant: ['tabular-nums'],
    color: NAVIGATION_COLORS.onBanner,
  },
  way: { fontSize: 21, lineHeight: 27, color: NAVIGATION_COLORS.onBanner },
  following: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: NAVIGATION_COLORS.bannerFooter,
  },
  flexible: { flex: 1 },
});
