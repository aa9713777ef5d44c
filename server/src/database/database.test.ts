import { beforeEach, describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';
import { DatabaseListener } from './database-listener.ts';

const server = setUpTestServer();

describe('Database.runTransaction', () => {
  const insertRow = () => server.database.query('INSERT INTO samples VALUES (1)');
  const listRows = () => server.database.query('SELECT * FROM samples');

  beforeEach(() =>
    server.database.query('DROP TABLE IF EXISTS samples; CREATE TABLE samples (value integer)'),
  );

  it('commits the queries of the operation', async () => {
    await server.database.runTransaction(insertRow);

    expect(await listRows()).toEqual([{ value: 1 }]);
  });

  it('rolls back a nested transaction when the outer operation throws', async () => {
    const transaction = server.database.runTransaction(async () => {
      await server.database.runTransaction(insertRow);
      throw new Error('operation failed');
    });

    await expect(transaction).rejects.toThrow('operation failed');
    expect(await listRows()).toEqual([]);
  });
});

describe('DatabaseListener', () => {
  it('receives notifications again after its connection is terminated', async () => {
    const subscriber = { onNotification: vi.fn(), onReconnect: vi.fn() };
    await server.app.get(DatabaseListener).subscribe('samples', subscriber);

    await server.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    await vi.waitFor(() => expect(subscriber.onReconnect).toHaveBeenCalled(), 20_000);
    await server.database.sendNotification('samples', 'payload');

    await vi.waitFor(() => expect(subscriber.onNotification).toHaveBeenCalledWith('payload'), 5000);
  });
});
