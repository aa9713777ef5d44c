import { randomUUID } from 'node:crypto';

import type { INestApplicationContext } from '@nestjs/common';

import { REACTION_EMOJIS } from '../../../core/trips/reactions.ts';
import { CommentsService } from '../../src/community/comments/comments.service.ts';
import { PostFeedbackService } from '../../src/community/posts/post-feedback.service.ts';
import { PostsService } from '../../src/community/posts/posts.service.ts';
import type { TripDto } from '../../src/trips/dto/trip.dto.ts';

/** Three riders flag this comment, so that the Moderation screen has an item. */
const SPAM_COMMENT = 'CHEAP BIKES, no questions asked!!! Message me';

const SAMPLE_POSTS = [
  {
    caption: 'First week of commuting by bike.',
    comments: ['It gets easier every day.', SPAM_COMMENT],
  },
  { caption: '', comments: [] },
  { caption: 'Mind the tram rails near the station.', comments: ['Thanks for the warning.'] },
  { caption: 'Took the long way round through the park.', comments: [] },
  { caption: 'Headwind both ways, somehow.', comments: [] },
  {
    caption: 'Quiet loop by the bay. Hardly a car in sight.',
    comments: ['My favourite stretch.', 'Is it fine with a cargo bike?'],
  },
];

/** Shares the latest of `trips`, which is in order of date, and lets other riders respond. */
export async function seedFeed(
  app: INestApplicationContext,
  riderIds: string[],
  trips: TripDto[],
): Promise<void> {
  const feedback = app.get(PostFeedbackService);
  for (const [index, trip] of trips.slice(-SAMPLE_POSTS.length).entries()) {
    const { caption, comments } = SAMPLE_POSTS[index];
    const post = await app
      .get(PostsService)
      .createPost(trip.userId, randomUUID(), { tripId: trip.id, caption });

    const readerIds = riderIds.filter((id) => id !== trip.userId).reverse();
    for (const [readerIndex, readerId] of readerIds.slice(0, index).entries()) {
      await feedback.setLike(readerId, post.id, true);
      if (readerIndex > 1)
        await feedback.setReaction(readerId, post.id, REACTION_EMOJIS[readerIndex % 2]);
    }
    await addComments(app.get(CommentsService), post.id, readerIds, comments);
  }
}

async function addComments(
  comments: CommentsService,
  postId: string,
  readerIds: string[],
  texts: string[],
): Promise<void> {
  for (const [index, text] of texts.entries()) {
    const { id } = await comments.createComment(readerIds[index], randomUUID(), { postId, text });
    const flaggerIds = text === SPAM_COMMENT ? readerIds.slice(-3) : [];
    for (const flaggerId of flaggerIds) await comments.flagComment(flaggerId, id);
  }
}
