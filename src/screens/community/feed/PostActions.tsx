import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REACTION_EMOJIS, type ReactionEmoji } from '../../../../core/trips/reactions.ts';
import type { Post } from '../../../api/community/community-queries.ts';
import { usePostFeedback } from '../../../api/community/usePostFeedback.ts';
import { showErrorToast } from '../../../components/feedback/show-toast.ts';
import { CountButton } from './CountButton.tsx';

interface Props {
  post: Post;
}

export function PostActions({ post }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleLike, toggleReaction } = usePostFeedback(post, showErrorToast);
  const [isChoosingEmoji, setIsChoosingEmoji] = useState(false);

  const renderReaction = (emoji: ReactionEmoji): ReactElement => (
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
  );

  if (isChoosingEmoji) {
    return (
      <View style={styles.row}>
        {REACTION_EMOJIS.map(renderReaction)}
        <CountButton
          icon="close"
          label={t('actions.cancel')}
          onPress={() => setIsChoosingEmoji(false)}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <CountButton
        icon={post.isLiked ? 'heart' : 'heart-outline'}
        label={t('community.post.like', { count: post.likeCount })}
        count={post.likeCount}
        isSelected={post.isLiked}
        onPress={toggleLike}
      />
      <CountButton
        icon="chatbubble-outline"
        label={t('community.post.comments', { count: post.commentCount })}
        count={post.commentCount}
        onPress={() => navigation.navigate('Comments', { postId: post.id })}
      />
      {REACTION_EMOJIS.filter((emoji) => post.reactions[emoji] > 0).map(renderReaction)}
      <CountButton
        icon="material:emoticon-plus-outline"
        label={t('community.post.react')}
        onPress={() => setIsChoosingEmoji(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
