import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { addComment, createResource, createRiders, shareTrip } from '../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import type { FlaggedKind } from './dto/flagged-item.dto.ts';

const server = setUpTestServer();
let moderator: TestRider;
let author: TestRider;
let flaggers: TestRider[];

beforeAll(async () => {
  moderator = await server.createRider({ role: 'moderator' });
  author = await server.createRider({ displayName: 'Flagged Author' });
  flaggers = await createRiders(server, 3);
});

/** Each creates an item, and returns the path of the list in which riders see it. */
const ITEM_FACTORIES = {
  hazard: async () => {
    const report = { type: 'other', lat: 60, lng: 25, note: 'Buy now' };
    const { id } = await createResource(author, 'hazards', report);
    return { id, listPath: '/v1/hazards?bbox=24.9,59.9,25.1,60.1' };
  },
  post: async () => ({ id: (await shareTrip(author)).id, listPath: '/v1/posts' }),
  comment: async () => {
    const { id, postId } = await addComment(author, (await shareTrip(moderator)).id, 'Buy now');
    return { id, listPath: `/v1/posts/${postId}/comments` };
  },
};

async function createFlaggedItem(kind: FlaggedKind, riders = flaggers) {
  const item = await ITEM_FACTORIES[kind]();
  for (const rider of riders) await rider.request.put(`/v1/${kind}s/${item.id}/flag`);
  return item;
}

async function findItem(rider: TestRider, listPath: string, id: string) {
  const items: { id: string }[] = (await rider.request.get(listPath)).body.items;
  return items.find((item) => item.id === id);
}

const findQueuedItem = (id: string) => findItem(moderator, '/v1/moderation', id);

describe.each(['hazard', 'post', 'comment'] as const)('a flagged %s', (kind) => {
  const moderateItem = (id: string, action: string) =>
    moderator.request.post(`/v1/moderation/${kind}/${id}/${action}`);

  it('enters the queue with three flags', async () => {
    const { id } = await createFlaggedItem(kind);

    expect(await findQueuedItem(id)).toMatchObject({ kind, flags: 3, isHidden: false });
  });

  it('stays out of the queue when the third flag repeats a rider', async () => {
    const { id } = await createFlaggedItem(kind, [flaggers[0], flaggers[1], flaggers[1]]);

    expect(await findQueuedItem(id)).toBeUndefined();
  });

  it('disappears for riders when hidden', async () => {
    const { id, listPath } = await createFlaggedItem(kind);

    await moderateItem(id, 'hide');

    expect(await findItem(flaggers[0], listPath, id)).toBeUndefined();
  });

  it('stays restorable when hidden, after its flaggers have deleted their accounts', async () => {
    const riders = await createRiders(server, 3);
    const { id } = await createFlaggedItem(kind, riders);
    await moderateItem(id, 'hide');

    for (const rider of riders) await rider.request.delete('/v1/me');

    expect(await findQueuedItem(id)).toMatchObject({ isHidden: true });
  });

  it('returns for riders when restored', async () => {
    const { id, listPath } = await createFlaggedItem(kind);
    await moderateItem(id, 'hide');

    await moderateItem(id, 'restore');

    expect(await findItem(flaggers[0], listPath, id)).toBeDefined();
  });

  it('loses its flags when restored', async () => {
    const { id } = await createFlaggedItem(kind);

    await moderateItem(id, 'restore');

    expect(await findQueuedItem(id)).toBeUndefined();
  });

  it('answers 404 for an unknown id', async () => {
    expect((await moderateItem(randomUUID(), 'hide')).status).toBe(404);
  });
});

it('shows a comment with the post that it answers', async () => {
  const { id } = await createFlaggedItem('comment');

  expect(await findQueuedItem(id)).toMatchObject({
    text: 'Buy now',
    authorName: 'Flagged Author',
    postCaption: 'A calm ride',
  });
});

it('keeps the reporter of a hazard anonymous to moderators', async () => {
  const { id } = await createFlaggedItem('hazard');

  expect(JSON.stringify(await findQueuedItem(id))).not.toMatch(
    new RegExp(`Flagged Author|${author.id}`),
  );
});
