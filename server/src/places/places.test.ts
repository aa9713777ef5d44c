import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer({ hasSampleRegion: true });

describe('GET /v1/places', () => {
  it('finds a street for a guest without a position', async () => {
    const response = await server.request.get('/v1/places?query=aleksanterink');

    expect(response.body.items[0]).toMatchObject({ name: 'Aleksanterinkatu', kind: 'street' });
  });

  it('ranks the branch at the given position first', async () => {
    const query = 'espresso house';
    const branches = (await server.request.get('/v1/places').query({ query })).body.items;
    const { lat, lng } = branches.findLast(({ name }) => name === 'Espresso House');

    const response = await server.request.get('/v1/places').query({ query, lat, lng });

    expect(response.body.items[0]).toMatchObject({ lat, lng });
  });

  it.each([
    ['a blank query', { query: '  ' }],
    ['an overlong query', { query: 'a'.repeat(101) }],
    ['a latitude out of range', { query: 'a', lat: 91, lng: 0 }],
  ])('refuses %s', async (_, query) => {
    const response = await server.request.get('/v1/places').query(query);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'VALIDATION_FAILED' });
  });
});

describe('GET /v1/places/nearest', () => {
  it('names a pin on a house after its address', async () => {
    const [house] = (await server.request.get('/v1/places?query=Aleksanterinkatu 52')).body.items;

    const response = await server.request.get(
      `/v1/places/nearest?lat=${house.lat}&lng=${house.lng}`,
    );

    expect(response.body.name).toBe('Aleksanterinkatu 52');
  });

  it('answers 404 far from every street', async () => {
    const response = await server.request.get('/v1/places/nearest?lat=0&lng=0');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'PLACE_NOT_FOUND' });
  });
});
