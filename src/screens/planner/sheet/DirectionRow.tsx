import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteStep } from '../../../../core/routing/route.ts';
import { ManeuverIcon } from '../../../components/ride/ManeuverIcon.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Touchable } from '../../../components/ui/Touchable.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import type { RouteHighlight } from '../../../hooks/planner/useRouteHighlight.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { sizes, spacing } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.ts';
import { describeStep } from '../../../utils/describe-step.ts';
import { formatDistance } from '../../../utils/format-distance.ts';

interface Props {
  step: RouteStep;
  highlight: RouteHighlight;
}

export function DirectionRow({
  step,
  highlight: { isHighlighted, toggleRange },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const palette = usePalette();
  const styles = useStyles();
  const range = { startM: step.startM, endM: step.startM + step.distM };

  return (
    <Touchable
      accessibilityHint={t('planner.stretches.showHint')}
      onPress={() => toggleRange(range)}
      style={[styles.row, isHighlighted(range) && styles.highlighted]}
    >
      <ManeuverIcon maneuver={step.maneuver} size={22} color={palette.primary} />
      <AppText style={styles.instruction}>{describeStep(step)}</AppText>
      {step.distM > 0 && (
        <AppText variant="label" color="textSecondary">
          {formatDistance(step.distM, units)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: palette.inset },
  instruction: { flex: 1 },
}));
