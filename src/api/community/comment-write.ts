import { i18n } from '../../i18n/i18n.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { invalidateActivity } from '../activity-keys.ts';
import type { Schemas } from '../api-client.ts';
import type { WriteKind } from '../write-queue/queued-write.ts';
import type { WriteQueue } from '../write-queue/write-queue.ts';

/** The id of the write becomes the id of the comment. */
export const COMMENT_WRITE: WriteKind<Schemas['NewCommentDto']> = {
  name: 'comment:v1',
  describe: ({ text }) => i18n.t('community.comments.write', { text }),
};

export function registerCommentWrites(
  writeQueue: WriteQueue,
  { api, queryClient }: RuntimeBase,
): void {
  writeQueue.register(COMMENT_WRITE, {
    send: async ({ id, payload }) => {
      await api.PUT('/v1/comments/{id}', { params: { path: { id } }, body: payload });
      // The unsent copy stays on screen until the refetched list holds the comment.
      await invalidateActivity(queryClient);
    },
  });
}
