import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useActiveRide } from '../../hooks/ride/useActiveRide.ts';
import { useIsSignalWeak } from '../../hooks/ride/useIsSignalWeak.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { MAX_RIDING_FONT_SCALE } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';

const STRETCH_STYLES = {
  busy: { icon: 'car', tone: 'accent' },
  pushed: { icon: 'walk', tone: 'primary' },
} as const;

/** Large enough to read from the handlebar. */
const TEXT_PROPS = { variant: 'heading', maxFontSizeMultiplier: MAX_RIDING_FONT_SCALE } as const;

/** A shorter distance would be shown as zero. */
const MIN_SHOWN_DISTANCE_M = 10;

export function RideNotices(): ReactElement {
  const { t } = useTranslation();
  const isSignalWeak = useIsSignalWeak();
  const isForegroundOnly = useAppSelector((state) => state.ride.trackingMode === 'foreground');

  return (
    <>
      {isSignalWeak ? (
        <Notice
          icon="material:crosshairs-question"
          tone="warning"
          textProps={TEXT_PROPS}
          message={t('ride.notices.weakSignal')}
        />
      ) : (
        <StretchNotice />
      )}
      {isForegroundOnly && (
        <Notice
          icon="phone-portrait"
          tone="neutral"
          textProps={{ ...TEXT_PROPS, variant: 'label' }}
          message={t('ride.notices.foregroundOnly')}
        />
      )}
    </>
  );
}

function StretchNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const progress = useActiveRide((ride) => ride.progress);
  if (!progress?.warning) return null;

  const { kind, startM, endM } = progress.warning;
  const phase = progress.progressM < startM ? 'ahead' : 'inside';
  const lengthM = endM - Math.max(startM, progress.progressM);
  const distance = formatDistance(Math.max(lengthM, MIN_SHOWN_DISTANCE_M), units);
  return (
    <Notice
      {...STRETCH_STYLES[kind]}
      textProps={TEXT_PROPS}
      message={t(`ride.stretches.${kind}.${phase}`, { distance })}
    />
  );
}
