import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { Button } from '../../components/ui/Button.tsx';
import { Sheet } from '../../components/ui/Sheet.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useNameForm } from '../../hooks/profile/useNameForm.ts';

interface Props {
  currentName: string;
  onClose: () => void;
}

export function NameSheet({ currentName, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm(currentName, onClose);

  return (
    <Sheet
      title={t('profile.name.edit')}
      onClose={form.requestClose}
      hasUnsavedInput={form.hasUnsavedInput}
    >
      <TextField
        label={t('account.create.label')}
        hint={t('account.create.hint')}
        error={form.error}
        value={form.name}
        onChangeText={form.changeName}
        onSubmitEditing={form.submit}
        maxLength={TEXT_LIMITS.displayName.max}
        autoCapitalize="words"
        returnKeyType="done"
        hasCounter
      />
      <Button label={t('actions.save')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
