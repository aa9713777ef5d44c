import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_STOP_COUNT } from '../../../../core/routing/route-request.ts';
import { StopPin } from '../../../components/route/StopPin.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import { ListSection } from '../../../components/ui/ListSection.tsx';
import { Sheet } from '../../../components/ui/Sheet.tsx';
import type { ShowOverlay } from '../../../hooks/planner/planner-overlay.ts';
import { canAddStop } from '../../../hooks/planner/route-draft.ts';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import { spacing } from '../../../theme/metrics.ts';

interface Props {
  planner: Planner;
  showOverlay: ShowOverlay;
}

export function StopsSheet({ planner: { draft, dispatch }, showOverlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { stops } = draft;

  function removeStop(index: number): void {
    dispatch({ type: 'removeStop', index });
    if (stops.length === 1) showOverlay(undefined);
  }

  return (
    <Sheet title={t('planner.stops.title')} onClose={() => showOverlay(undefined)}>
      <ListSection
        footer={canAddStop(draft) ? undefined : t('planner.stops.limit', { count: MAX_STOP_COUNT })}
      >
        {stops.map(({ name }, index) => (
          <View key={index} style={styles.row}>
            <StopPin index={index} />
            <AppText weight="500" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <IconButton
              icon="arrow-up"
              label={t('planner.stops.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => dispatch({ type: 'moveStop', fromIndex: index, toIndex: index - 1 })}
            />
            <IconButton
              icon="arrow-down"
              label={t('planner.stops.moveDown', { name })}
              isDisabled={index === stops.length - 1}
              onPress={() => dispatch({ type: 'moveStop', fromIndex: index, toIndex: index + 1 })}
            />
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={t('planner.stops.remove', { name })}
              onPress={() => removeStop(index)}
            />
          </View>
        ))}
      </ListSection>
      {canAddStop(draft) && (
        <Button
          variant="secondary"
          icon="add"
          label={t('planner.stops.add')}
          onPress={() => showOverlay({ kind: 'search', target: 'stop' })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  name: { flex: 1 },
});
