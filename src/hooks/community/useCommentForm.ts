import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMENT_WRITE } from '../../api/community/comment-write.ts';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { useDiscardPrompt } from '../common/useDiscardPrompt.ts';
import { useRuntime } from '../common/useRuntime.ts';

interface CommentForm {
  text: string;
  hasText: boolean;
  setText: (text: string) => void;
  submit: () => void;
}

export function useCommentForm(postId: string): CommentForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writeQueue } = useRuntime();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const confirmDiscard = useDiscardPrompt(hasText, t('community.comments.discardTitle'));

  usePreventRemove(hasText, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  function submit(): void {
    setText('');
    writeQueue.enqueue(COMMENT_WRITE, { postId, text: text.trim() }).catch((error: unknown) => {
      setText(text);
      showErrorToast(error);
    });
  }

  return { text, hasText, setText, submit };
}
