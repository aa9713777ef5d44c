import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { IconCircle } from '../../../components/ui/IconCircle.tsx';
import { useAnnouncement } from '../../../hooks/common/useAnnouncement.ts';
import type { PlanProblem } from '../../../hooks/planner/usePlanProblem.ts';
import { spacing } from '../../../theme/metrics.ts';

interface Props {
  problem: PlanProblem;
}

export function ProblemPanel({ problem }: Props): ReactElement {
  const { icon, title, message, secondaryAction } = problem;
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.panel}>
      <IconCircle icon={icon} tone="warning" size={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
        {secondaryAction && (
          <Button {...secondaryAction} variant="text" size="compact" style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md, paddingHorizontal: 0 },
});
