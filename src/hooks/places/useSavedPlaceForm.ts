import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/show-toast.ts';
import { useAppDispatch } from '../../store/hooks.ts';
import { savePlace } from '../../store/places/places-slice.ts';
import type { NamedPlace, SavedPlace, SavedPlaceKind } from '../../store/places/places.ts';
import { useDiscardPrompt } from '../common/useDiscardPrompt.ts';
import { usePlaces } from './usePlaces.ts';

interface SavedPlaceForm {
  /** The place under its map name. */
  mapPlace: NamedPlace;
  isSaved: boolean;
  kind: SavedPlaceKind;
  setKind: (kind: SavedPlaceKind) => void;
  label: string;
  setLabel: (label: string) => void;
  hasUnsavedLabel: boolean;
  /** The Home or Work that saving would replace. */
  replacedPlace?: SavedPlace;
  submit: () => void;
  cancel: () => Promise<void>;
}

/** Edits the saved place at the position of `place`, or saves a new one. */
export function useSavedPlaceForm(place: NamedPlace, onClose: () => void): SavedPlaceForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saved } = usePlaces();
  const existing = saved.find(({ place: { lat, lng } }) => lat === place.lat && lng === place.lng);
  const initialLabel = existing?.label ?? '';
  const [kind, setKind] = useState(existing?.kind ?? 'other');
  const [label, setLabel] = useState(initialLabel);
  const mapPlace = existing?.place ?? place;
  const hasUnsavedLabel = label !== initialLabel;
  const confirmDiscard = useDiscardPrompt(hasUnsavedLabel, t('search.saved.discardName'));

  function submit(): void {
    dispatch(savePlace({ id: existing?.id, kind, label: label.trim(), place: mapPlace }));
    showToast(t(`search.saved.confirmations.${kind}`));
    onClose();
  }

  return {
    mapPlace,
    isSaved: existing !== undefined,
    kind,
    setKind,
    label,
    setLabel,
    hasUnsavedLabel,
    replacedPlace: saved.find(
      (each) => kind !== 'other' && each.kind === kind && each !== existing,
    ),
    submit,
    cancel: () => confirmDiscard(onClose),
  };
}
