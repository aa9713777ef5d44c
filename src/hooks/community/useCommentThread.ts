import { differenceBy } from 'es-toolkit';

import { COMMENT_WRITE } from '../../api/community/comment-write.ts';
import { useComments, type PostComment } from '../../api/community/community-queries.ts';
import { listItems, type PagedQuery } from '../../api/paging.ts';
import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import type { User } from '../../store/session/session-slice.ts';
import { useQueuedWrites } from '../sync/useQueuedWrites.ts';

export interface ThreadComment extends PostComment {
  /** Set until the server has the comment. */
  write?: QueuedWrite;
}

interface CommentThread {
  query: PagedQuery<PostComment>;
  comments: ThreadComment[];
}

/** Returns a post's comments, newest first, beginning with the rider's unsent ones. */
export function useCommentThread(postId: string, user: User): CommentThread {
  const query = useComments(postId);
  const sentComments = listItems(query.data);
  const unsentComments = useQueuedWrites(COMMENT_WRITE)
    .filter(({ payload }) => payload.postId === postId)
    .map((write) => ({
      ...write.payload,
      id: write.id,
      createdAt: write.createdAt,
      authorId: user.id,
      authorName: user.displayName,
      write,
    }))
    .reverse();

  return {
    query,
    comments: [...differenceBy(unsentComments, sentComments, ({ id }) => id), ...sentComments],
  };
}
