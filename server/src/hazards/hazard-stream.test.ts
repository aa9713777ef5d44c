import { PassThrough, Writable } from 'node:stream';

import { addDays } from 'date-fns';
import { describe, expect, it, onTestFinished } from 'vitest';

import { castVotes, openHazardStream, reportHazard } from '../../test/test-hazards.ts';
import { setUpTestServer, TestServer } from '../../test/test-server.ts';
import { HazardStreamService, MAX_BUFFERED_BYTES } from './hazard-stream.service.ts';
import { HazardsService } from './hazards.service.ts';

const server = setUpTestServer();

const addHazard = async (fields?: object) => reportHazard(await server.createRider(), fields);

describe('the hazard event stream', () => {
  it('delivers a hazard that was reported to another instance', async () => {
    const otherInstance = await new TestServer().start(server.databaseUrl);
    onTestFinished(() => otherInstance.close());
    const stream = await openHazardStream(otherInstance);

    const hazard = await addHazard({ note: 'First line\nsecond line' });

    await expect.poll(() => stream.hazards).toEqual([hazard]);
  });

  it('leaves out hazards outside its box', async () => {
    const stream = await openHazardStream(server, '24,60,25,61');

    await addHazard({ lat: 52.5, lng: 13.4 });
    const hazardInBox = await addHazard();

    await expect.poll(() => stream.hazards).toEqual([hazardInBox]);
  });

  it('announces an expiry by votes', async () => {
    const { id } = await addHazard();
    const stream = await openHazardStream(server);

    await castVotes(server, id, 'dismiss', 3);

    await expect.poll(() => stream.hazards.at(-1)).toMatchObject({ id, status: 'expired' });
  });

  it('announces an expiry by age once when several instances run the job', async () => {
    const stream = await openHazardStream(server, '0,0,2,2');
    await addHazard({ lat: 1, lng: 1 });
    const runJob = () =>
      server.app.get(HazardsService).expireUnconfirmedHazards(addDays(new Date(), 15));

    await Promise.all([runJob(), runJob(), runJob()]);
    await addHazard({ lat: 1, lng: 1 });

    await expect
      .poll(() => stream.hazards.map(({ status }) => status))
      .toEqual(['active', 'expired', 'active']);
  });

  it('sends a heartbeat at once and on each interval', () => {
    const streams = server.app.get(HazardStreamService);
    const client = new PassThrough({ encoding: 'utf8' });

    streams.addClient(client, [0, 0, 0, 0]);
    streams.sendHeartbeats();

    expect(client.read()).toBe(': heartbeat\n\n'.repeat(2));
  });

  it('drops a client that has stopped reading', () => {
    const streams = server.app.get(HazardStreamService);
    const stalledClient = new Writable({ write: () => undefined });
    streams.addClient(stalledClient, [0, 0, 0, 0]);
    stalledClient.write(Buffer.alloc(MAX_BUFFERED_BYTES));

    streams.sendHeartbeats();

    expect(stalledClient.destroyed).toBe(true);
  });

  it('ends after the LISTEN connection was lost, so that its client resynchronises', async () => {
    const stream = await openHazardStream(server);

    await server.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );

    await expect(stream.closed).resolves.toBeUndefined();
  });

  it('ends at shutdown', async () => {
    const otherInstance = await new TestServer().start(server.databaseUrl);
    const stream = await openHazardStream(otherInstance);

    await otherInstance.close();

    await expect(stream.closed).resolves.toBeUndefined();
  });
});
