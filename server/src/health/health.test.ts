import { describe, expect, it } from 'vitest';

import { dropTestDatabase } from '../../test/test-database.ts';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

describe('GET /health', () => {
  it('answers 200 with the database', async () => {
    const response = await server.request.get('/health');

    expect(response.status).toBe(200);
  });

  it('answers 503 without the database', async () => {
    await dropTestDatabase(server.databaseUrl);

    const response = await server.request.get('/health');

    expect(response.body).toMatchObject({ statusCode: 503, code: 'SERVICE_UNAVAILABLE' });
  });
});
