import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreatePost } from '../../api/community/community-mutations.ts';
import { describeError } from '../../api/describe-error.ts';
import { showToast } from '../../components/feedback/show-toast.ts';
import { useDiscardPrompt } from '../common/useDiscardPrompt.ts';

interface ShareForm {
  caption: string;
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  error?: string;
  setCaption: (caption: string) => void;
  submit: () => void;
  requestClose: () => void;
}

export function useShareForm(tripId: string, onClose: () => void): ShareForm {
  const { t } = useTranslation();
  const [caption, setCaption] = useState('');
  // A retry keeps the id, so a lost response cannot cause a second post.
  const [postId] = useState(randomUUID);
  const { mutate, isPending, error } = useCreatePost(postId);
  const hasUnsavedInput = caption.trim() !== '';
  const confirmDiscard = useDiscardPrompt(hasUnsavedInput, t('trips.share.discardTitle'));

  function handleSuccess(): void {
    showToast(t('trips.share.posted'));
    onClose();
  }

  return {
    caption,
    hasUnsavedInput,
    isSubmitting: isPending,
    error: error ? describeError(error) : undefined,
    setCaption,
    submit: () => mutate({ tripId, caption }, { onSuccess: handleSuccess }),
    requestClose: () => void confirmDiscard(onClose),
  };
}
