import { useMutation, type QueryClient } from '@tanstack/react-query';

import type { ReactionEmoji } from '../../../core/trips/reactions.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { ACTIVITY_KEYS, invalidateActivity } from '../activity-keys.ts';
import { mapPages } from '../paging.ts';
import type { Post } from './community-queries.ts';

interface PostFeedback {
  toggleLike: () => void;
  toggleReaction: (emoji: ReactionEmoji) => void;
}

interface OptimisticChange {
  changes: Partial<Post>;
  sendRequest: () => Promise<unknown>;
}

/** Shows a like or a reaction at once, and takes it back if its request fails. */
export function usePostFeedback(post: Post, onError: (error: Error) => void): PostFeedback {
  const { api, queryClient } = useRuntime();
  const params = { path: { id: post.id } };

  const { mutate } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: post.id },
    mutationFn: ({ sendRequest }: OptimisticChange) => sendRequest(),
    onMutate: async ({ changes }) => {
      await cachePost(queryClient, { ...post, ...changes });
      return post;
    },
    onError: async (error, _change, previousPost) => {
      onError(error);
      if (previousPost) await cachePost(queryClient, previousPost);
      void invalidateActivity(queryClient);
    },
  });

  function toggleLike(): void {
    const isLiked = !post.isLiked;
    mutate({
      changes: { isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) },
      sendRequest: () =>
        isLiked
          ? api.PUT('/v1/posts/{id}/like', { params })
          : api.DELETE('/v1/posts/{id}/like', { params }),
    });
  }

  function toggleReaction(emoji: ReactionEmoji): void {
    const ownReaction = emoji === post.ownReaction ? null : emoji;
    const reactions = { ...post.reactions };
    if (post.ownReaction) reactions[post.ownReaction] -= 1;
    if (ownReaction) reactions[emoji] = (reactions[emoji] ?? 0) + 1;
    mutate({
      changes: { ownReaction, reactions },
      sendRequest: () =>
        ownReaction
          ? api.PUT('/v1/posts/{id}/reaction', { params, body: { emoji } })
          : api.DELETE('/v1/posts/{id}/reaction', { params }),
    });
  }

  return { toggleLike, toggleReaction };
}

async function cachePost(queryClient: QueryClient, post: Post): Promise<void> {
  // A response that is already on its way would undo the change.
  await queryClient.cancelQueries({ queryKey: ACTIVITY_KEYS.feed });
  queryClient.setQueryData(
    ACTIVITY_KEYS.feed,
    mapPages<Post>((posts) => posts.map((each) => (each.id === post.id ? post : each))),
  );
}
