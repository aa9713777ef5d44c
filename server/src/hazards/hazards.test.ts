import { randomUUID } from 'node:crypto';

import { addDays, addHours, subDays, subMinutes } from 'date-fns';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  castVote,
  castVotes,
  findListedHazard,
  POTHOLE,
  reportHazard,
  WORLD_BOX,
} from '../../test/test-hazards.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import { HazardsService, MAX_LIST_LENGTH } from './hazards.service.ts';

const server = setUpTestServer();
let service: HazardsService;
let reporter: TestRider;
let rider: TestRider;
let id: string;

beforeEach(async () => {
  await server.database.query('DELETE FROM hazards');
  service = server.app.get(HazardsService);
  [reporter, rider] = await Promise.all([server.createRider(), server.createRider()]);
  ({ id } = await reportHazard(reporter, { note: ' By the kerb ' }));
});

function sendReport(fields: object = {}) {
  return rider.request.put(`/v1/hazards/${randomUUID()}`).send({ ...POTHOLE, ...fields });
}

describe('a report', () => {
  it('is listed to guests with its trimmed note', async () => {
    const expected = { ...POTHOLE, note: 'By the kerb', status: 'active', confirms: 0 };
    expect(await findListedHazard(server, id)).toMatchObject(expected);
  });

  it('is not listed outside the box', async () => {
    expect(await findListedHazard(server, id, '13,52,14,53')).toBeUndefined();
  });

  it('does not reveal its reporter', async () => {
    expect(JSON.stringify(await findListedHazard(server, id))).not.toContain(reporter.id);
  });

  it('needs a session', async () => {
    await server.request.put(`/v1/hazards/${randomUUID()}`).send(POTHOLE).expect(401);
  });

  it('is stored once however often it is sent', async () => {
    const path = `/v1/hazards/${randomUUID()}`;
    await Promise.all(range(12).map(() => rider.request.put(path).send(POTHOLE).expect(200)));

    expect(await service.countActiveHazards([24, 60, 25, 61])).toBe(2);
  });

  it("cannot replace another rider's hazard", async () => {
    await rider.request.put(`/v1/hazards/${id}`).send(POTHOLE).expect(409);
  });

  it('keeps the time at which it was made offline', async () => {
    const createdAt = subDays(new Date(), 2).toISOString();
    expect(await reportHazard(rider, { createdAt })).toMatchObject({ createdAt });
  });

  it('cannot be dated in the future', async () => {
    const { createdAt } = await reportHazard(rider, { createdAt: addDays(new Date(), 2) });
    expect(new Date(createdAt).getTime()).toBeLessThanOrEqual(Date.now());
  });

  it.each([
    ['type', 'dragon'],
    ['lat', 91],
    ['note', 'x'.repeat(201)],
    ['createdAt', 'yesterday'],
  ])('is refused with an invalid %s', async (field, value) => {
    const { body } = await sendReport({ [field]: value }).expect(400);
    expect(body.message).toContain(field);
  });
});

describe('the report limit', () => {
  it('accepts exactly ten of fifteen concurrent, backdated reports', async () => {
    const createdAt = subDays(new Date(), 1);
    const responses = await Promise.all(range(15).map(() => sendReport({ createdAt })));

    const counts = countBy(responses, ({ body }) => body.code ?? body.status);
    expect(counts).toEqual({ active: 10, HAZARD_LIMIT_REACHED: 5 });
  });

  it('ignores reports older than an hour', async () => {
    await Promise.all(range(10).map(() => sendReport()));
    await server.database.query(`UPDATE hazards SET received_at = now() - interval '61 minutes'`);

    await sendReport().expect(200);
  });
});

describe('the list', () => {
  it('is bounded for a world-sized box', async () => {
    await server.database.query(
      `INSERT INTO hazards (id, type, lat, lng, created_at, last_confirmed_at)
       SELECT gen_random_uuid(), 'glass', 0, 0, now(), now() FROM generate_series(1, $1)`,
      [MAX_LIST_LENGTH],
    );

    const { body } = await server.request.get(`/v1/hazards?bbox=${WORLD_BOX}`);

    expect(body.items).toHaveLength(MAX_LIST_LENGTH);
    expect(body.isTruncated).toBe(true);
  });
});

describe('a vote', () => {
  it('counts once for a rider who sends it concurrently', async () => {
    await Promise.all(range(5).map(() => castVote(rider, id, 'confirm')));
    expect(await findListedHazard(server, id)).toMatchObject({ confirms: 1 });
  });

  it('counts for each of many concurrent riders', async () => {
    await castVotes(server, id, 'confirm', 12);
    expect(await findListedHazard(server, id)).toMatchObject({ confirms: 12 });
  });

  it("replaces the rider's earlier vote", async () => {
    await castVote(rider, id, 'confirm');
    expect(await castVote(rider, id, 'dismiss')).toMatchObject({ confirms: 0, dismisses: 1 });
  });

  it('loses to a later vote that arrived first', async () => {
    await castVote(rider, id, 'confirm');
    const hazard = await castVote(rider, id, 'dismiss', subMinutes(new Date(), 5));
    expect(hazard).toMatchObject({ confirms: 1, dismisses: 0 });
  });

  it('is refused for an unknown hazard', async () => {
    const path = `/v1/hazards/${randomUUID()}/vote`;
    await rider.request.put(path).send({ vote: 'confirm' }).expect(404);
  });
});

describe('expiry', () => {
  it('follows three dismissals', async () => {
    await castVotes(server, id, 'dismiss', 3);
    expect(await findListedHazard(server, id)).toBeUndefined();
  });

  it('needs one more dismissal for each confirmation', async () => {
    await castVotes(server, id, 'confirm', 1);
    await castVotes(server, id, 'dismiss', 3);
    expect(await castVote(rider, id, 'dismiss')).toMatchObject({ status: 'expired', dismisses: 4 });
  });

  it('is not undone by a later confirmation', async () => {
    await castVotes(server, id, 'dismiss', 3);
    expect(await castVote(rider, id, 'confirm')).toMatchObject({ status: 'expired', confirms: 0 });
  });

  it('follows 14 days without a confirmation', async () => {
    await service.expireUnconfirmedHazards(addHours(new Date(), 14 * 24));
    expect(await findListedHazard(server, id)).toBeUndefined();
  });

  it('is postponed by a confirmation', async () => {
    const oldHazard = await reportHazard(reporter, { createdAt: subDays(new Date(), 13) });
    await castVote(rider, oldHazard.id, 'confirm');

    await service.expireUnconfirmedHazards(addDays(new Date(), 13));

    expect(await findListedHazard(server, oldHazard.id)).toBeDefined();
  });

  it('applies to the list before the scheduled job has run', async () => {
    await server.database.query(
      `UPDATE hazards SET last_confirmed_at = now() - interval '15 days'`,
    );
    expect(await findListedHazard(server, id)).toBeUndefined();
  });
});

describe("the reporter's XP", () => {
  const fetchXp = async () => (await reporter.request.get('/v1/me')).body.xp;

  it('rises by 20 once, however many riders confirm', async () => {
    await castVotes(server, id, 'confirm', 5);
    expect(await fetchXp()).toBe(20);
  });

  it("does not rise for the reporter's own vote", async () => {
    await castVote(reporter, id, 'confirm');
    expect(await fetchXp()).toBe(0);
  });

  it('does not rise again when a vote is changed and changed back', async () => {
    for (const vote of ['confirm', 'dismiss', 'confirm'] as const) await castVote(rider, id, vote);
    expect(await fetchXp()).toBe(20);
  });
});

describe('moderation', () => {
  const sendFlag = () => rider.request.put(`/v1/hazards/${id}/flag`).expect(200);

  it('counts one flag per rider', async () => {
    await Promise.all([sendFlag(), sendFlag()]);
    expect(await findListedHazard(server, id)).toMatchObject({ flags: 1 });
  });

  it("withholds a hidden hazard's note from riders", async () => {
    await service.hideHazard(id);
    expect(await castVote(rider, id, 'confirm')).toMatchObject({ status: 'hidden', note: null });
  });

  it('restores a hidden hazard with its note and without flags', async () => {
    await sendFlag();
    await service.hideHazard(id);

    await service.restoreHazard(id);

    expect(await findListedHazard(server, id)).toMatchObject({ note: 'By the kerb', flags: 0 });
  });
});

describe("removing a rider's data", () => {
  it('corrects the vote and flag counts', async () => {
    await castVote(rider, id, 'confirm');
    await service.flagHazard(id, rider.id);

    await service.removeRiderData(rider.id);

    expect(await findListedHazard(server, id)).toMatchObject({ confirms: 0, flags: 0 });
  });

  it("keeps the rider's hazards without their notes", async () => {
    await service.removeRiderData(reporter.id);
    expect(await findListedHazard(server, id)).toMatchObject({ note: null });
  });
});
