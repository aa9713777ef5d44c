import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import openApi from '../openapi.json' with { type: 'json' };
import { createValueArbitrary } from './malformed-values.ts';
import { createResource, createUpload, shareTrip, uploadTrip } from './test-rides.ts';
import { setUpTestServer } from './test-server.ts';

const server = setUpTestServer({ hasSampleRegion: true });

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters, requestBody }]) => ({
    path,
    method: method.toUpperCase(),
    parameters: parameters.filter((parameter) => parameter.in !== 'header'),
    bodySchema: requestBody?.content['application/json'].schema,
  })),
);

async function createValidValues(rider, path) {
  const position = { lat: 60.17, lng: 24.944 };
  const now = new Date().toISOString();
  const post = await shareTrip(rider);
  const trip = await uploadTrip(rider);
  const hazard = await createResource(rider, 'hazards', { type: 'glass', ...position });
  const existingIds = { posts: post.id, trips: trip.id, hazards: hazard.id, regions: 'helsinki' };
  return {
    ...position,
    ...createUpload(),
    ...{ at: now, createdAt: now, departAt: now, rideStartedAt: now, startDate: now.slice(0, 10) },
    id: (path.includes('{id}/') && existingIds[path.split('/')[2]]) || randomUUID(),
    postId: post.id,
    tripId: trip.id,
    bbox: '24.93,60.16,24.96,60.18',
    email: rider.email,
    code: '123456',
  };
}

function encodeParameter(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed());
}

async function sendRequest(rider, { method, path }, values, body) {
  const query = Object.entries(values).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) => encodeParameter(values[name]));
  const response = await fetch(`${server.url}${pathname}?${query.join('&')}`, {
    method,
    body,
    headers: { Authorization: `Bearer ${rider.token}`, 'Content-Type': 'application/json' },
  });
  if (!response.ok) return response.json();
  await response.body?.cancel();
  return { statusCode: response.status };
}

describe('malformed input', () => {
  it.each(operations.filter(({ parameters, bodySchema }) => parameters.length > 0 || bodySchema))(
    'never causes an internal error in $method $path',
    async (operation) => {
      const rider = await server.createRider({ role: 'moderator' });
      const validValues = await createValidValues(rider, operation.path);
      const createArbitrary = (name, schema) =>
        createValueArbitrary(name, schema, { schemas: openApi.components.schemas, validValues });
      const parameters = operation.parameters.map(({ name, schema }) => [
        name,
        createArbitrary(name, schema),
      ]);

      await fc.assert(
        fc.asyncProperty(
          fc.record(Object.fromEntries(parameters)),
          operation.bodySchema ? createArbitrary('', operation.bodySchema) : fc.constant(undefined),
          async (values, body) => {
            const { statusCode } = await sendRequest(
              rider,
              operation,
              values,
              JSON.stringify(body),
            );

            expect(statusCode).not.toBe(500);
          },
        ),
        { seed: 1, numRuns: operation.bodySchema ? 100 : 25 },
      );
    },
  );
});

describe.each(operations.filter(({ bodySchema }) => bodySchema))('$method $path', (operation) => {
  it.each([
    ['an oversized body', JSON.stringify({ note: 'x'.repeat(7_000_000) }), 413],
    ['a deeply nested body', `{"note":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400],
    ['an array as its body', '[]', 400],
  ])('refuses %s', async (_description, body, expected) => {
    const rider = await server.createRider();

    const { statusCode } = await sendRequest(rider, operation, { id: randomUUID() }, body);

    expect(statusCode).toBe(expected);
  });
});
