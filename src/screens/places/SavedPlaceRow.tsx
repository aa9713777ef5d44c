import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SAVED_PLACE_ICONS } from '../../components/places/place-icons.ts';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { useConfirmation } from '../../hooks/common/useConfirmation.ts';
import { useAppDispatch } from '../../store/hooks.ts';
import { removeSavedPlace } from '../../store/places/places-slice.ts';
import { toNamedPlace, type SavedPlace } from '../../store/places/places.ts';
import { spacing } from '../../theme/metrics.ts';

interface Props {
  savedPlace: SavedPlace;
  onEdit: () => void;
}

export function SavedPlaceRow({ savedPlace, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { name, context } = toNamedPlace(savedPlace);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('search.saved.removeQuestion', { name }),
      confirmLabel: t('search.saved.remove'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(removeSavedPlace(savedPlace.id));
  }

  return (
    <ListRow
      icon={SAVED_PLACE_ICONS[savedPlace.kind]}
      title={name}
      subtitle={context}
      style={styles.row}
      accessory={
        <View style={styles.actions}>
          <IconButton
            icon="material:pencil-outline"
            color="textSecondary"
            label={t('search.saved.editNamed', { name })}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('search.saved.removeNamed', { name })}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  actions: { flexDirection: 'row' },
});
