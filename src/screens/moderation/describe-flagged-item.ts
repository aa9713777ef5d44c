import { compact } from 'es-toolkit';

import type { FlaggedItem } from '../../api/moderation/moderation-queries.ts';
import { i18n } from '../../i18n/i18n.ts';

interface ItemDescription {
  title: string;
  /** Where the item appears. */
  context?: string;
}

export function describeFlaggedItem(item: FlaggedItem): ItemDescription {
  const { hazard, streetName, authorName, postAuthorName, postCaption } = item;
  if (hazard) {
    const street = streetName && i18n.t('moderation.nearStreet', { street: streetName });
    const votes = i18n.t('moderation.votes', {
      confirms: hazard.confirms,
      dismisses: hazard.dismisses,
    });
    return {
      title: i18n.t(`hazards.types.${hazard.type}`),
      context: compact([street, votes]).join(' · '),
    };
  }
  if (item.kind === 'post')
    return { title: i18n.t('community.menu.post.title', { name: authorName }) };

  return {
    title: i18n.t('community.menu.comment.title', { name: authorName }),
    context: compact([i18n.t('moderation.onPost', { name: postAuthorName }), postCaption]).join(
      ': ',
    ),
  };
}
