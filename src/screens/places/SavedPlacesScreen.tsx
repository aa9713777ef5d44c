import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from '../../components/places/PlaceSearch.tsx';
import { SAVED_PLACE_ICONS } from '../../components/places/place-icons.ts';
import { SavePlaceSheet } from '../../components/places/SavePlaceSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { usePlaces } from '../../hooks/places/usePlaces.ts';
import { useAppDispatch } from '../../store/hooks.ts';
import { savePlace } from '../../store/places/places-slice.ts';
import { SHORTCUT_KINDS, type NamedPlace, type SavedPlaceKind } from '../../store/places/places.ts';
import { SavedPlaceRow } from './SavedPlaceRow.tsx';

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saved } = usePlaces();
  const [searchedKind, setSearchedKind] = useState<SavedPlaceKind>();
  const [editedPlace, setEditedPlace] = useState<NamedPlace>();
  const otherPlaces = saved.filter(({ kind }) => kind === 'other');

  function saveFoundPlace(kind: SavedPlaceKind, place: NamedPlace): void {
    setSearchedKind(undefined);
    if (kind === 'other') setEditedPlace(place);
    else dispatch(savePlace({ kind, place }));
  }

  return (
    <Screen
      title={t('search.saved.title')}
      footer={
        <Button icon="add" label={t('search.saved.add')} onPress={() => setSearchedKind('other')} />
      }
    >
      <ListSection footer={t('search.saved.privacy')}>
        {SHORTCUT_KINDS.map((kind) => {
          const savedPlace = saved.find((candidate) => candidate.kind === kind);
          return savedPlace ? (
            <SavedPlaceRow
              key={kind}
              savedPlace={savedPlace}
              onEdit={() => setSearchedKind(kind)}
            />
          ) : (
            <ListRow
              key={kind}
              icon={SAVED_PLACE_ICONS[kind]}
              tone="neutral"
              title={t(`search.saved.kinds.${kind}`)}
              subtitle={t('search.saved.setAddress')}
              onPress={() => setSearchedKind(kind)}
            />
          );
        })}
        {otherPlaces.map((savedPlace) => (
          <SavedPlaceRow
            key={savedPlace.id}
            savedPlace={savedPlace}
            onEdit={() => setEditedPlace(savedPlace.place)}
          />
        ))}
      </ListSection>
      {searchedKind && (
        <PlaceSearch
          isSaving
          placeholder={t(`search.saved.prompts.${searchedKind}`)}
          onSelect={(place) => saveFoundPlace(searchedKind, place)}
          onClose={() => setSearchedKind(undefined)}
        />
      )}
      {editedPlace && (
        <SavePlaceSheet place={editedPlace} onClose={() => setEditedPlace(undefined)} />
      )}
    </Screen>
  );
}
