import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BUSY_RISK_BAND } from '../../../../core/graph/risk.ts';
import type { HardStretch } from '../../../../core/routing/route.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { Card } from '../../../components/ui/Card.tsx';
import { IconCircle } from '../../../components/ui/IconCircle.tsx';
import { Touchable } from '../../../components/ui/Touchable.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { spacing } from '../../../theme/metrics.ts';
import { formatDistance } from '../../../utils/format-distance.ts';
import { describeRiskReasons, getHardStretchName } from '../wording/describe-hard-stretch.ts';

interface Props {
  stretch: HardStretch;
  isHighlighted: boolean;
  canAvoid: boolean;
  onPress: () => void;
  onAvoid: () => void;
}

export function HardStretchCard({
  stretch,
  isHighlighted,
  canAvoid,
  onPress,
  onAvoid,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const styles = useStyles();
  const name = getHardStretchName(stretch);
  const isCrossing = stretch.kind === 'crossing';
  const distance = formatDistance(stretch.endM - stretch.startM, units);

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <Touchable
        accessibilityHint={t('planner.stretches.showHint')}
        onPress={onPress}
        style={styles.summary}
      >
        <IconCircle
          icon={isCrossing ? 'material:sign-caution' : 'alert-circle'}
          tone={stretch.riskBand > BUSY_RISK_BAND ? 'danger' : 'accent'}
        />
        <View style={styles.text}>
          <AppText weight="700">
            {isCrossing ? name : t('planner.stretches.title', { name, distance })}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {describeRiskReasons(stretch.reasons, units)}
          </AppText>
        </View>
      </Touchable>
      <Button
        variant="text"
        size="compact"
        label={t('planner.stretches.avoid')}
        accessibilityLabel={t('planner.stretches.avoidNamed', { name })}
        isDisabled={!canAvoid}
        onPress={onAvoid}
        style={styles.avoid}
      />
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  highlighted: { borderColor: palette.text },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  avoid: { paddingHorizontal: spacing.md },
}));
