import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useModerateItem,
  type Decision,
  type FlaggedItem,
} from '../../api/moderation/moderation-queries.ts';
import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { formatDay } from '../../utils/format-time.ts';
import { describeFlaggedItem } from './describe-flagged-item.ts';

interface Props {
  item: FlaggedItem;
}

export function FlaggedItemCard({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTime = useCurrentTime();
  const { mutateAsync, isPending, variables } = useModerateItem(item);
  const { title, context } = describeFlaggedItem(item);
  const decisions: Decision[] = item.isHidden ? ['restore'] : ['restore', 'hide'];

  function applyDecision(decision: Decision): void {
    mutateAsync(decision).then(() => showToast(t(`moderation.done.${decision}`)), showErrorToast);
  }

  return (
    <Card>
      <View style={styles.row}>
        <Tag icon="flag" tone="danger" label={t('moderation.flags', { count: item.flags })} />
        <Tag label={formatDay(item.createdAt, currentTime)} />
        {item.isHidden && <Tag icon="eye-off" tone="warning" label={t('moderation.hidden')} />}
      </View>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {context !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {context}
          </AppText>
        )}
      </View>
      <View style={styles.quote}>
        <AppText color={item.text ? 'text' : 'textSecondary'}>
          {item.text || t('moderation.noText')}
        </AppText>
      </View>
      <View style={styles.row}>
        {decisions.map((decision) => (
          <Button
            key={decision}
            label={t(`moderation.decisions.${decision}`)}
            accessibilityLabel={`${t(`moderation.decisions.${decision}`)}: ${title}`}
            variant={decision === 'hide' ? 'dangerSecondary' : 'secondary'}
            size="compact"
            isBusy={isPending && variables === decision}
            isDisabled={isPending}
            onPress={() => applyDecision(decision)}
            style={styles.decision}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quote: { padding: spacing.md, borderRadius: radii.small, backgroundColor: palette.inset },
  decision: { flex: 1 },
}));
