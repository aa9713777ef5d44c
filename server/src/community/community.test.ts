import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import { toGridPoint } from '../../../core/testing/street-networks.ts';
import { addComment, createRiders, shareTrip, uploadTrip } from '../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import type { PostDto } from './dto/post.dto.ts';

const server = setUpTestServer();
let author: TestRider;
let reader: TestRider;
let post: PostDto;
let postPath: string;

beforeEach(async () => {
  await server.database.query('DELETE FROM posts');
  [author, reader] = await createRiders(server, 2);
  post = await shareTrip(author);
  postPath = `/v1/posts/${post.id}`;
});

const listPosts = async (rider: TestRider): Promise<PostDto[]> =>
  (await rider.request.get('/v1/posts')).body.items;
const listComments = async (rider: TestRider) =>
  (await rider.request.get(`${postPath}/comments`)).body.items;

describe('posts', () => {
  it('shows another rider exactly the previewed ride', async () => {
    const preview = await author.request.get(`/v1/trips/${post.tripId}/shared-ride`);

    expect((await listPosts(reader))[0].ride).toEqual(preview.body);
  });

  it('holds no point within 200 m of either end', async () => {
    const endpoints = [toGridPoint([0, 0]), toGridPoint([2000, 0])];
    const { text } = await reader.request.get('/v1/posts');

    const distancesM = [...text.matchAll(/\{"lat".*?\}/g)].flatMap(([json]) =>
      endpoints.map((endpoint) => measureDistanceM(endpoint, JSON.parse(json))),
    );

    expect(distancesM).not.toEqual([]);
    expect(Math.min(...distancesM)).toBeGreaterThan(200);
  });

  it('holds no time more exact than the hour', async () => {
    const { text } = await reader.request.get('/v1/posts');

    expect(text.match(/T\d\d:[\d:.]+Z|:\d{13}/g)).toEqual([expect.stringMatching(/:00:00\.000Z$/)]);
  });

  it('marks the trip as shared', async () => {
    expect((await author.request.get(`/v1/trips/${post.tripId}`)).body.shared).toBe(true);
  });

  it('answers a repeated request with the stored post', async () => {
    const response = await author.request.put(postPath).send({ tripId: post.tripId });

    expect(response.body).toEqual(post);
  });

  it('refuses a second post of one trip', async () => {
    const response = await author.request
      .put(`/v1/posts/${randomUUID()}`)
      .send({ tripId: post.tripId });

    expect(response.body.code).toBe('ALREADY_SHARED');
  });

  it.each([
    [280, 200],
    [281, 400],
  ])('answers a caption of %i characters with status %i', async (length, expectedStatus) => {
    const body = { tripId: (await uploadTrip(author)).id, caption: '🚲'.repeat(length) };

    const response = await author.request.put(`/v1/posts/${randomUUID()}`).send(body);

    expect(response.status).toBe(expectedStatus);
  });

  it('continues a page without repeats after a new post', async () => {
    await Promise.all(range(20).map(() => shareTrip(reader)));
    const { nextCursor } = (await reader.request.get('/v1/posts')).body;
    await shareTrip(reader);

    const response = await reader.request.get('/v1/posts').query({ cursor: nextCursor });

    expect(response.body).toEqual({ items: [post] });
  });

  it('reads a page with one query besides the session', async () => {
    await Promise.all(range(3).map(() => shareTrip(reader)));
    const querySpy = vi.spyOn(server.database, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await listPosts(reader);

    expect(querySpy.mock.calls.filter(([sql]) => /posts|comments|users/.test(sql))).toHaveLength(2);
  });
});

describe('likes and reactions', () => {
  it('counts a repeated like once', async () => {
    await Promise.all(range(3).map(() => reader.request.put(`${postPath}/like`)));

    expect(await listPosts(reader)).toMatchObject([{ likeCount: 1, isLiked: true }]);
  });

  it('removes only the requesting rider’s like', async () => {
    await author.request.put(`${postPath}/like`);
    await reader.request.put(`${postPath}/like`);

    await reader.request.delete(`${postPath}/like`);

    expect(await listPosts(reader)).toMatchObject([{ likeCount: 1, isLiked: false }]);
  });

  it('replaces a rider’s earlier reaction', async () => {
    await author.request.put(`${postPath}/reaction`).send({ emoji: '🔥' });
    await reader.request.put(`${postPath}/reaction`).send({ emoji: '👏' });

    await reader.request.put(`${postPath}/reaction`).send({ emoji: '🔥' });

    expect((await listPosts(reader))[0].reactions).toEqual({ '🔥': 2 });
  });

  it('refuses a reaction that is not on offer', async () => {
    const response = await reader.request.put(`${postPath}/reaction`).send({ emoji: 'boo' });

    expect(response.status).toBe(400);
  });
});

describe('comments', () => {
  it('stores a replayed comment once, with its text unchanged', async () => {
    const text = `<b>It's</b> "fine"; DROP TABLE comments`;
    const { id } = await addComment(reader, post.id, text);

    await reader.request.put(`/v1/comments/${id}`).send({ postId: post.id, text }).expect(200);

    expect(await listComments(author)).toMatchObject([{ id, text }]);
  });

  it.each([
    ['a blank comment', ' \n '],
    ['a comment of 501 characters', 'a'.repeat(501)],
    ['an invisible comment', '\u200b\u3164'],
    ['a comment with a NUL character', 'a\0b'],
  ])('refuses %s', async (_, text) => {
    const response = await reader.request
      .put(`/v1/comments/${randomUUID()}`)
      .send({ postId: post.id, text });

    expect(response.status).toBe(400);
  });

  it('ends its last page with the oldest comment', async () => {
    const oldestComment = await addComment(reader, post.id);
    await Promise.all(range(30).map(() => addComment(reader, post.id)));
    const { nextCursor } = (await author.request.get(`${postPath}/comments`)).body;

    const response = await author.request.get(`${postPath}/comments`).query({ cursor: nextCursor });

    expect(response.body).toEqual({ items: [oldestComment] });
  });
});

describe('blocks', () => {
  it('hides the blocked rider’s posts', async () => {
    await reader.request.put(`/v1/blocks/${author.id}`);

    expect(await listPosts(reader)).toEqual([]);
  });

  it('hides the blocked rider’s comments, also from the count', async () => {
    await addComment(reader, post.id);

    await author.request.put(`/v1/blocks/${reader.id}`);

    expect(await listComments(author)).toEqual([]);
    expect(await listPosts(author)).toMatchObject([{ commentCount: 0 }]);
  });

  it('stops the blocked rider from commenting', async () => {
    await author.request.put(`/v1/blocks/${reader.id}`);

    const response = await reader.request
      .put(`/v1/comments/${randomUUID()}`)
      .send({ postId: post.id, text: 'Hello' });

    expect(response.body.code).toBe('POST_NOT_FOUND');
  });

  it('cannot be lifted by the blocked rider', async () => {
    await author.request.put(`/v1/blocks/${reader.id}`);

    await reader.request.delete(`/v1/blocks/${author.id}`);

    expect((await author.request.get('/v1/blocks')).body.items).toEqual([
      { id: reader.id, displayName: 'Test Rider' },
    ]);
  });

  it('shows the posts again after unblocking', async () => {
    await reader.request.put(`/v1/blocks/${author.id}`);

    await reader.request.delete(`/v1/blocks/${author.id}`);

    expect(await listPosts(reader)).toEqual([post]);
  });

  it('refuses to block oneself', async () => {
    expect((await reader.request.put(`/v1/blocks/${reader.id}`)).status).toBe(400);
  });
});
