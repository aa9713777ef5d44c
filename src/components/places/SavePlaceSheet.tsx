import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedPlaceForm } from '../../hooks/places/useSavedPlaceForm.ts';
import {
  MAX_PLACE_LABEL_LENGTH,
  SAVED_PLACE_KINDS,
  type NamedPlace,
} from '../../store/places/places.ts';
import { Notice } from '../feedback/Notice.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { OptionTabs } from '../ui/OptionTabs.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { TextField } from '../ui/TextField.tsx';

interface Props {
  place: NamedPlace;
  onClose: () => void;
}

/** Saves `place`, or edits it if it is already saved. */
export function SavePlaceSheet({ place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSavedPlaceForm(place, onClose);
  const { name, context } = form.mapPlace;

  return (
    <Sheet
      title={t(form.isSaved ? 'search.saved.editTitle' : 'search.saved.saveTitle')}
      hasUnsavedInput={form.hasUnsavedLabel}
      onClose={form.cancel}
    >
      <AppText color="textSecondary">{context ? `${name}, ${context}` : name}</AppText>
      <OptionTabs
        label={t('search.saved.kind')}
        options={SAVED_PLACE_KINDS}
        value={form.kind}
        getLabel={(kind) => t(`search.saved.kinds.${kind}`)}
        onChange={form.setKind}
      />
      {form.kind === 'other' && (
        <TextField
          label={t('search.saved.name')}
          placeholder={name}
          value={form.label}
          maxLength={MAX_PLACE_LABEL_LENGTH}
          enterKeyHint="done"
          onChangeText={form.setLabel}
          onSubmitEditing={form.submit}
        />
      )}
      {form.replacedPlace && (
        <Notice
          icon="swap-horizontal"
          tone="warning"
          message={t('search.saved.replaces', { name: form.replacedPlace.place.name })}
        />
      )}
      <Button label={t('actions.save')} onPress={form.submit} />
    </Sheet>
  );
}
