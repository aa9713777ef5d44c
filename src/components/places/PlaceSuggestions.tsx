import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { usePlaces } from '../../hooks/places/usePlaces.ts';
import { useAppDispatch } from '../../store/hooks.ts';
import { clearRecentPlaces } from '../../store/places/places-slice.ts';
import { toNamedPlace, type NamedPlace, type ShortcutKind } from '../../store/places/places.ts';
import { sizes, spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { SAVED_PLACE_ICONS } from './place-icons.ts';
import { PlaceShortcuts } from './PlaceShortcuts.tsx';

interface Props {
  /** Leaves only the recent places. */
  isSaving: boolean;
  onSelectCurrentLocation?: () => void;
  onSelectSaved: (place: NamedPlace) => void;
  onSelectRecent: (place: NamedPlace) => void;
  onSetShortcut: (kind: ShortcutKind) => void;
}

/** What the search offers before the rider types. */
export function PlaceSuggestions({
  isSaving,
  onSelectCurrentLocation,
  onSelectSaved,
  onSelectRecent,
  onSetShortcut,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { saved, recent } = usePlaces();
  const otherPlaces = isSaving
    ? []
    : saved.filter(({ kind }) => kind === 'other').map(toNamedPlace);

  const savedHeader = (
    <>
      {onSelectCurrentLocation && (
        <ListRow
          icon="locate"
          title={t('map.location.current')}
          accessory={null}
          onPress={onSelectCurrentLocation}
        />
      )}
      <SectionHeader title={t('search.saved.title')}>
        <Button
          variant="text"
          size="compact"
          label={t('search.saved.edit')}
          accessibilityLabel={t('search.saved.editAll')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </SectionHeader>
      <PlaceShortcuts onSelect={onSelectSaved} onSet={onSetShortcut} />
    </>
  );
  const recentHeader =
    recent.length > 0 ? (
      <SectionHeader title={t('search.recent.title')}>
        <Button
          variant="text"
          size="compact"
          label={t('search.recent.clear')}
          accessibilityLabel={t('search.recent.clearAll')}
          onPress={() => dispatch(clearRecentPlaces())}
        />
      </SectionHeader>
    ) : (
      <AppText color="textSecondary" isCentered style={styles.hint}>
        {t('search.hint')}
      </AppText>
    );

  return (
    <SectionList
      sections={[
        { key: 'saved', data: otherPlaces, isRecent: false },
        { key: 'recent', data: recent, isRecent: true },
      ]}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={isSaving ? null : savedHeader}
      renderSectionHeader={({ section }) => (section.isRecent ? recentHeader : null)}
      renderItem={({ item: place, section: { isRecent } }) => (
        <ListRow
          icon={isRecent ? 'time-outline' : SAVED_PLACE_ICONS.other}
          tone={isRecent ? 'neutral' : 'primary'}
          title={place.name}
          subtitle={place.context}
          accessory={null}
          onPress={() => (isRecent ? onSelectRecent(place) : onSelectSaved(place))}
        />
      )}
    />
  );
}

function SectionHeader({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  hint: { padding: spacing.xxl },
});
