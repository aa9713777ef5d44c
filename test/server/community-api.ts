import { remove } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../src/api/api-client.ts';
import type { AccountsApi } from './accounts-api.ts';
import { createPage } from './create-page.ts';
import { Refusal, type RequestRouter } from './request-router.ts';
import type { TripsApi } from './trips-api.ts';

type Post = Schemas['PostDto'];

const FAKE_NEIGHBOURHOOD = {
  id: 'helsinki.kluuvi',
  name: 'Kluuvi',
  regionId: 'helsinki',
  regionName: 'Helsinki',
  timeZone: 'Europe/Helsinki',
};

/** Likes, reactions and flags are accepted but not stored: tests read them from the requests. */
export class CommunityApi {
  readonly posts: Post[] = [];
  readonly comments: Schemas['CommentDto'][] = [];
  readonly blockedIds = new Set<string>();
  readonly leaders: Schemas['LeaderboardEntryDto'][] = [];
  readonly flaggedItems: Schemas['FlaggedItemDto'][] = [];
  readonly dashboard: Schemas['DashboardDto'] = {
    today: '2026-05-04',
    rideCountToday: 12,
    distanceThisWeekM: 48_000,
    activeHazardCount: 3,
    days: [{ date: '2026-05-04', rideCount: 12, distanceM: 48_000 }],
    heatmap: [],
  };

  constructor(
    router: RequestRouter,
    private readonly accounts: AccountsApi,
    private readonly trips: TripsApi,
  ) {
    this.handleFeedRoutes(router);
    this.handleCityRoutes(router);
    this.handleModerationRoutes(router);
  }

  addPost(fields: Partial<Post> = {}): Post {
    const trip = fields.tripId ? this.trips.getTrip(fields.tripId) : this.trips.addTrip();
    const post: Post = {
      id: randomUUID(),
      tripId: trip.id,
      authorId: randomUUID(),
      authorName: 'Other Rider',
      caption: 'A calm ride',
      ride: trip,
      likeCount: 0,
      isLiked: false,
      reactions: {},
      ownReaction: null,
      commentCount: 0,
      createdAt: trip.endedAt,
      ...fields,
    };
    trip.shared = true;
    this.posts.unshift(post);
    return post;
  }

  private handleFeedRoutes(router: RequestRouter): void {
    router.handle('get', '/v1/posts', ({ query }) => {
      const visiblePosts = this.posts.filter(({ authorId }) => !this.blockedIds.has(authorId));
      return createPage(visiblePosts, query);
    });
    router.handle('get', '/v1/posts/{id}', ({ params }) => this.getPost(params.id));
    router.handle('put', '/v1/posts/{id}', ({ params: { id }, body, token }) =>
      this.addPost({ id, ...body, ...this.getAuthor(token) }),
    );
    router.handle(
      'delete',
      '/v1/posts/{id}',
      ({ params }) => void remove(this.posts, ({ id }) => id === params.id),
    );
    router.handle('get', '/v1/posts/{id}/comments', ({ params }) => {
      const { id } = this.getPost(params.id);
      return { items: this.comments.filter(({ postId }) => postId === id) };
    });
    router.handle('put', '/v1/comments/{id}', ({ params: { id }, body, token }) => {
      this.comments.unshift({
        id,
        ...body,
        ...this.getAuthor(token),
        createdAt: new Date().toISOString(),
      });
      return this.comments[0];
    });
    router.handle(
      'delete',
      '/v1/comments/{id}',
      ({ params }) => void remove(this.comments, ({ id }) => id === params.id),
    );

    const acceptRequest = (): void => undefined;
    router.handle('put', '/v1/posts/{id}/like', acceptRequest);
    router.handle('delete', '/v1/posts/{id}/like', acceptRequest);
    router.handle('put', '/v1/posts/{id}/reaction', acceptRequest);
    router.handle('delete', '/v1/posts/{id}/reaction', acceptRequest);
    router.handle('put', '/v1/posts/{id}/flag', acceptRequest);
    router.handle('put', '/v1/comments/{id}/flag', acceptRequest);
  }

  private handleCityRoutes(router: RequestRouter): void {
    router.handle('get', '/v1/neighbourhoods', () => ({ items: [FAKE_NEIGHBOURHOOD] }));
    router.handle('get', '/v1/regions/{id}/dashboard', () => this.dashboard);
    router.handle('get', '/v1/leaderboard', ({ token }) => {
      const { id, displayName, neighbourhoodId } = this.accounts.requireUser(token);
      if (!neighbourhoodId) return { neighbourhood: null, items: [] };
      const ownEntry = { userId: id, displayName, distanceM: 1000, rank: this.leaders.length + 1 };
      return { neighbourhood: FAKE_NEIGHBOURHOOD, items: [...this.leaders, ownEntry] };
    });
  }

  private handleModerationRoutes(router: RequestRouter): void {
    router.handle('get', '/v1/blocks', () => ({
      items: [...this.blockedIds].map((id) => ({ id, displayName: 'Other Rider' })),
    }));
    router.handle('put', '/v1/blocks/{id}', ({ params }) => void this.blockedIds.add(params.id));
    router.handle(
      'delete',
      '/v1/blocks/{id}',
      ({ params }) => void this.blockedIds.delete(params.id),
    );
    router.handle('get', '/v1/moderation', () => ({ items: this.flaggedItems }));
    router.handle('post', '/v1/moderation/{kind}/{id}/hide', ({ params }) => {
      for (const item of this.flaggedItems) item.isHidden ||= item.id === params.id;
    });
    router.handle(
      'post',
      '/v1/moderation/{kind}/{id}/restore',
      ({ params }) => void remove(this.flaggedItems, ({ id }) => id === params.id),
    );
  }

  private getPost(id: string): Post {
    const post = this.posts.find((each) => each.id === id);
    if (!post) throw new Refusal(404, 'POST_NOT_FOUND');
    return post;
  }

  private getAuthor(token?: string): Pick<Post, 'authorId' | 'authorName'> {
    const { id, displayName } = this.accounts.requireUser(token);
    return { authorId: id, authorName: displayName };
  }
}
