import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { describeError } from '../../api/describe-error.ts';
import { useUpdateAccount } from '../../api/profile/profile-mutations.ts';
import { useDiscardPrompt } from '../common/useDiscardPrompt.ts';

interface NameForm {
  name: string;
  error?: string;
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  changeName: (name: string) => void;
  submit: () => void;
  requestClose: () => void;
}

export function useNameForm(currentName: string, onClose: () => void): NameForm {
  const { t } = useTranslation();
  const { mutate, isPending } = useUpdateAccount();
  const [name, setName] = useState(currentName);
  const [error, setError] = useState<string>();
  const displayName = name.trim();
  const hasUnsavedInput = displayName !== currentName;
  const confirmDiscard = useDiscardPrompt(hasUnsavedInput, t('profile.name.discardTitle'));

  function submit(): void {
    if ([...displayName].length < TEXT_LIMITS.displayName.min) {
      return setError(t('account.create.invalid', TEXT_LIMITS.displayName));
    }
    mutate(
      { displayName },
      { onSuccess: onClose, onError: (cause) => setError(describeError(cause)) },
    );
  }

  return {
    name,
    error,
    hasUnsavedInput,
    isSubmitting: isPending,
    changeName: (text) => {
      setName(text);
      setError(undefined);
    },
    submit,
    requestClose: () => void confirmDiscard(onClose),
  };
}
