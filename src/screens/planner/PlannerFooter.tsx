import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import type { Planner } from '../../hooks/planner/usePlanner.ts';
import type { PlanProblem } from '../../hooks/planner/usePlanProblem.ts';
import { useStartRide } from '../../hooks/ride/useStartRide.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { sizes, spacing } from '../../theme/metrics.ts';

interface Props {
  planner: Planner;
  problem?: PlanProblem;
  /** Separates the footer from details that scroll behind it. */
  hasDivider: boolean;
  onShowOptions: () => void;
}

export function PlannerFooter({
  planner,
  problem,
  hasDivider,
  onShowOptions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const startRide = useStartRide();
  const { selected, isReplanning } = planner.plans;
  const { destination } = planner.endpoints;
  const ridePlan = selected && destination && { ...selected, destinationName: destination.name };

  return (
    <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>
      <IconButton
        variant="inset"
        size={sizes.control}
        icon="options-outline"
        label={t('planner.options.title')}
        onPress={onShowOptions}
      />
      {problem ? (
        <Button {...problem.action} style={styles.action} />
      ) : (
        <Button
          icon="navigate"
          label={t('planner.start')}
          isDisabled={!ridePlan}
          isBusy={isReplanning}
          onPress={() => startRide(ridePlan)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.surface,
    backgroundColor: palette.surface,
  },
  divider: { borderTopColor: palette.border },
  action: { flex: 1 },
}));
