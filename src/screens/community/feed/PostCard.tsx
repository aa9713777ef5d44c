import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REACTION_EMOJIS } from '../../../../core/trips/reactions.ts';
import type { Post } from '../../../api/community/community-queries.ts';
import { usePostFeedback } from '../../../api/community/usePostFeedback.ts';
import { SharedRideView } from '../../../components/community/SharedRideView.tsx';
import { showErrorToast } from '../../../components/feedback/show-toast.ts';
import { Card } from '../../../components/ui/Card.tsx';
import { spacing } from '../../../theme/metrics.ts';
import { ContentMenu } from './ContentMenu.tsx';
import { CountButton } from './CountButton.tsx';

interface Props {
  post: Post;
  onOpenComments?: () => void;
  /** The rider deleted the post or blocked its author. */
  onRemoved?: () => void;
}

export function PostCard({ post, onOpenComments, onRemoved }: Props): ReactElement {
  const { t } = useTranslation();
  const { toggleLike, toggleReaction } = usePostFeedback(post, showErrorToast);
  const [isChoosingEmoji, setIsChoosingEmoji] = useState(false);
  const emojis = REACTION_EMOJIS.filter((emoji) => isChoosingEmoji || post.reactions[emoji] > 0);

  return (
    <Card style={styles.card}>
      <SharedRideView post={post} menu={<ContentMenu content={post} onRemoved={onRemoved} />} />
      <View style={styles.actions}>
        <CountButton
          icon={post.isLiked ? 'heart' : 'heart-outline'}
          label={t('community.post.like', { count: post.likeCount })}
          count={post.likeCount}
          isSelected={post.isLiked}
          onPress={toggleLike}
        />
        {onOpenComments && (
          <CountButton
            icon="chatbubble-outline"
            label={t('community.post.comments', { count: post.commentCount })}
            count={post.commentCount}
            onPress={onOpenComments}
          />
        )}
        {emojis.map((emoji) => (
          <CountButton
            key={emoji}
            emoji={emoji}
            label={t('community.post.reaction', { emoji, count: post.reactions[emoji] ?? 0 })}
            count={post.reactions[emoji]}
            isSelected={emoji === post.ownReaction}
            onPress={() => {
              toggleReaction(emoji);
              setIsChoosingEmoji(false);
            }}
          />
        ))}
        {emojis.length < REACTION_EMOJIS.length && (
          <CountButton
            icon="material:emoticon-plus-outline"
            label={t('community.post.react')}
            onPress={() => setIsChoosingEmoji(true)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
