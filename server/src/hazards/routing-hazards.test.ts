import { beforeEach, describe, expect, it } from 'vitest';

import { castVote, castVotes, reportHazard } from '../../test/test-hazards.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import { DatabaseListener } from '../database/database-listener.ts';
import { HazardsRepository } from './hazards.repository.ts';
import { HazardsService } from './hazards.service.ts';
import { RoutingHazardsService } from './routing-hazards.service.ts';

const server = setUpTestServer();
let reporter: TestRider;

beforeEach(async () => {
  reporter = await server.createRider();
});

function listLatitudes(service = server.app.get(RoutingHazardsService)) {
  return service.listRoutingHazards().map(({ lat }) => lat);
}

/** Notifications arrive in order, so this also waits for every earlier change. */
async function addRoutedHazard(lat: number) {
  const { id } = await reportHazard(reporter, { type: 'construction', lat });
  await castVotes(server, id, 'confirm', 2);
  await expect.poll(() => listLatitudes()).toContain(lat);
  return id;
}

describe('the hazards that affect routes', () => {
  it("exclude one whose second confirmation is the reporter's", async () => {
    const { id } = await reportHazard(reporter, { type: 'junction', lat: 1 });
    await castVote(reporter, id, 'confirm');
    await castVotes(server, id, 'confirm', 1);
    await addRoutedHazard(2);

    expect(listLatitudes()).not.toContain(1);
  });

  it('lose one that a moderator hides', async () => {
    await server.app.get(HazardsService).hideHazard(await addRoutedHazard(3));
    await expect.poll(() => listLatitudes()).not.toContain(3);
  });

  it('are loaded by an instance that starts later', async () => {
    await addRoutedHazard(4);
    const { app } = server;
    const service = new RoutingHazardsService(
      app.get(DatabaseListener),
      app.get(HazardsRepository),
    );

    await service.onModuleInit();

    expect(listLatitudes(service)).toContain(4);
  });
});
