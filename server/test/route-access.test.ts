import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { addComment, createResource, createRiders, createUpload, shareTrip } from './test-rides.ts';
import { setUpTestServer } from './test-server.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /v1/entitlements/cool',
  'GET /v1/glyphs/{font}/{range}',
  'GET /v1/hazards',
  'GET /v1/hazards/events',
  'GET /v1/neighbourhoods',
  'GET /v1/packs',
  'GET /v1/packs/{id}/versions/{md5}',
  'GET /v1/places',
  'GET /v1/places/nearest',
  'GET /v1/pois',
  'GET /v1/regions',
  'GET /v1/regions/{id}/dashboard',
  'GET /v1/tiles/{z}/{x}/{y}',
  'GET /v1/weather',
  'POST /v1/auth/accounts',
  'POST /v1/auth/codes',
  'POST /v1/auth/sessions',
  'POST /v1/routes',
];

/** The owner created the resource in the path. On moderation routes, the owner is a moderator. */
const PROTECTED_ROUTES: [route: string, otherRiderStatus: number, ownerStatus: number][] = [
  ['DELETE /v1/auth/sessions/current', 204, 204],
  ['GET /v1/me', 200, 200],
  ['PATCH /v1/me', 200, 200],
  ['DELETE /v1/me', 204, 204],
  ['GET /v1/me/export', 200, 200],
  ['GET /v1/me/export/trips', 200, 200],
  ['GET /v1/me/progress', 200, 200],
  ['PUT /v1/hazards/{id}', 409, 200],
  ['PUT /v1/hazards/{id}/vote', 200, 200],
  ['PUT /v1/hazards/{id}/flag', 200, 200],
  ['GET /v1/trips', 200, 200],
  ['GET /v1/trips/totals', 200, 200],
  ['GET /v1/trips/{id}', 404, 200],
  ['GET /v1/trips/{id}/shared-ride', 404, 200],
  ['PUT /v1/trips/{id}', 409, 200],
  ['DELETE /v1/trips/{id}', 404, 204],
  ['GET /v1/posts', 200, 200],
  ['GET /v1/posts/{id}', 200, 200],
  ['PUT /v1/posts/{id}', 404, 200],
  ['DELETE /v1/posts/{id}', 404, 204],
  ['PUT /v1/posts/{id}/like', 204, 204],
  ['DELETE /v1/posts/{id}/like', 204, 204],
  ['PUT /v1/posts/{id}/reaction', 204, 204],
  ['DELETE /v1/posts/{id}/reaction', 204, 204],
  ['PUT /v1/posts/{id}/flag', 204, 204],
  ['GET /v1/posts/{id}/comments', 200, 200],
  ['PUT /v1/comments/{id}', 409, 200],
  ['DELETE /v1/comments/{id}', 404, 204],
  ['PUT /v1/comments/{id}/flag', 204, 204],
  ['GET /v1/blocks', 200, 200],
  ['PUT /v1/blocks/{id}', 204, 204],
  ['DELETE /v1/blocks/{id}', 204, 204],
  ['GET /v1/leaderboard', 200, 200],
  ['GET /v1/moderation', 403, 200],
  ['POST /v1/moderation/{kind}/{id}/hide', 403, 204],
  ['POST /v1/moderation/{kind}/{id}/restore', 403, 204],
];

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

const server = setUpTestServer();

/** Creates the owner's resources, and returns one request that is valid for `route`. */
async function prepareRequest(route: string) {
  const [method, template] = route.split(' ');
  const collection = template.split('/')[2];
  const owner = await server.createRider({
    role: collection === 'moderation' ? 'moderator' : 'rider',
  });
  const [otherRider, blockedRider] = await createRiders(server, 2);
  const report = { type: 'glass', lat: 60, lng: 25 };
  const post = await shareTrip(owner);
  const ids: Record<string, string> = {
    trips: post.tripId,
    posts: post.id,
    moderation: post.id,
    blocks: blockedRider.id,
    comments: (await addComment(owner, post.id)).id,
    hazards: (await createResource(owner, 'hazards', report)).id,
  };

  // Each route reads only its own fields from the body and the query.
  const fields = { tripId: post.tripId, postId: post.id, text: 'Hi', emoji: '🔥', vote: 'confirm' };
  const path = template.replace('{kind}', 'post').replace('{id}', ids[collection]);
  const sendAs = ({ request }: Pick<typeof owner, 'request'>) =>
    request[method.toLowerCase() as Method](path)
      .query({ startDate: '2026-05-04' })
      .send(method === 'GET' ? undefined : { ...createUpload(), ...report, ...fields });
  return { owner, otherRider, sendAs };
}

describe('route access', () => {
  it('is declared here for every route in openapi.json', () => {
    const { paths } = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));
    const documentedRoutes = Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
    );

    const declaredRoutes = [...PUBLIC_ROUTES, ...PROTECTED_ROUTES.map(([route]) => route)];

    expect(declaredRoutes.sort()).toEqual(documentedRoutes.sort());
  });

  it.each(PROTECTED_ROUTES)(
    '%s answers a guest 401, another rider %i and the owner %i',
    async (route, ...statuses) => {
      const { owner, otherRider, sendAs } = await prepareRequest(route);

      const responses = [await sendAs(server), await sendAs(otherRider), await sendAs(owner)];

      expect(responses.map(({ status }) => status)).toEqual([401, ...statuses]);
      expect(responses[1].text).not.toContain(owner.email);
    },
  );
});
