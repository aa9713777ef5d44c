import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isPost,
  useContentAction,
  type Content,
  type ContentAction,
} from '../../api/community/community-mutations.ts';
import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import { useConfirmation } from '../common/useConfirmation.ts';

interface ContentMenuState {
  kind: 'post' | 'comment';
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
  runAction: (action: ContentAction) => Promise<void>;
}

export function useContentMenu(content: Content): ContentMenuState {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { mutate } = useContentAction(content);
  const [isOpen, setIsOpen] = useState(false);
  const kind = isPost(content) ? 'post' : 'comment';
  const confirmations = {
    delete: {
      title: t(`community.menu.${kind}.deleteTitle`),
      message: t(`community.menu.${kind}.deleteMessage`),
      confirmLabel: t('actions.delete'),
    },
    block: {
      title: t('community.menu.blockTitle', { name: content.authorName }),
      message: t('community.menu.blockMessage'),
      confirmLabel: t('community.menu.blockConfirm'),
    },
  };

  async function runAction(action: ContentAction): Promise<void> {
    setIsOpen(false);
    const isConfirmed =
      action === 'flag' ||
      (await requestConfirmation({ ...confirmations[action], isDestructive: true }));
    if (!isConfirmed) return;

    mutate(action, {
      onSuccess: () => showToast(t(`community.menu.done.${action}`)),
      onError: showErrorToast,
    });
  }

  return { kind, isOpen, setIsOpen, runAction };
}
