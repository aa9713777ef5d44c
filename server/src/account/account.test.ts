import { beforeAll, describe, expect, it, vi } from 'vitest';

import { reportHazard } from '../../test/test-hazards.ts';
import { addComment, createResource, createRiders, shareTrip } from '../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { AccountService } from './account.service.ts';

const server = setUpTestServer();

/** Creates a rider with a row in every table that refers to riders. */
async function createActiveRider() {
  const [rider, other, third] = await createRiders(server, 3);
  const report = { type: 'glass', lat: 60, lng: 25, note: 'Outside my house' };
  const ownHazard = await createResource(rider, 'hazards', report);
  const otherHazard = await createResource(other, 'hazards', report);
  const ownPost = await shareTrip(rider);
  const otherPost = await shareTrip(other);
  const otherComment = await addComment(other, ownPost.id);

  await addComment(rider, otherPost.id);
  await rider.request.put(`/v1/hazards/${otherHazard.id}/vote`).send({ vote: 'confirm' });
  await rider.request.put(`/v1/hazards/${otherHazard.id}/flag`);
  await rider.request.put(`/v1/posts/${otherPost.id}/like`);
  await rider.request.put(`/v1/posts/${otherPost.id}/reaction`).send({ emoji: '🔥' });
  await rider.request.put(`/v1/posts/${otherPost.id}/flag`);
  await rider.request.put(`/v1/comments/${otherComment.id}/flag`);
  await rider.request.put(`/v1/blocks/${third.id}`);
  await third.request.put(`/v1/blocks/${rider.id}`);
  await server.request.post('/v1/auth/codes').send({ email: rider.email });
  await server.database.query(`INSERT INTO heatmap_riders VALUES ($1, 'street', 1)`, [rider.id]);
  return { rider, other, ownHazard, otherHazard, ownPost, otherPost };
}

/** Counts the rider's rows behind every foreign key to `users`, by table and column. */
async function countReferences(userId: string) {
  const foreignKeys = await server.database.query<{ table: string; column: string }>(
    `SELECT conrelid::regclass AS table, attname AS column
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
     WHERE confrelid = 'users'::regclass`,
  );
  return Promise.all(
    foreignKeys.map(async ({ table, column }) => {
      const rows = await server.database.query(`SELECT FROM ${table} WHERE ${column} = $1`, [
        userId,
      ]);
      return { table, column, rowCount: rows.length };
    }),
  );
}

async function findHazard(id: string) {
  const response = await server.request.get('/v1/hazards?bbox=24.9,59.9,25.1,60.1');
  return response.body.items.find((hazard: { id: string }) => hazard.id === id);
}

describe('PATCH /v1/me', () => {
  it('stores a trimmed name', async () => {
    const rider = await server.createRider();

    const response = await rider.request.patch('/v1/me').send({ displayName: '  New Name ' });

    expect(response.body.displayName).toBe('New Name');
  });

  it('stores a name on one line', async () => {
    const rider = await server.createRider();

    const response = await rider.request.patch('/v1/me').send({ displayName: 'New\n\n Name' });

    expect(response.body.displayName).toBe('New Name');
  });

  it('ignores role, plan and XP', async () => {
    const rider = await server.createRider();

    const response = await rider.request
      .patch('/v1/me')
      .send({ role: 'moderator', plan: 'plus', xp: 999 });

    expect(response.body).toMatchObject({ role: 'rider', plan: 'free', xp: 0 });
  });

  it.each([
    ['a name of two characters', { displayName: 'Al ' }, 'VALIDATION_FAILED'],
    ['a name of 31 characters', { displayName: 'a'.repeat(31) }, 'VALIDATION_FAILED'],
    ['an invisible name', { displayName: '\u3164\u200b\u2800' }, 'VALIDATION_FAILED'],
    ['an unknown neighbourhood', { neighbourhoodId: 'atlantis' }, 'NEIGHBOURHOOD_NOT_FOUND'],
  ])('refuses %s', async (_, changes, expectedCode) => {
    const rider = await server.createRider();

    expect((await rider.request.patch('/v1/me').send(changes)).body.code).toBe(expectedCode);
  });
});

describe('data export', () => {
  it('holds the rider’s own activity and nobody else’s', async () => {
    const { rider, ownPost } = await createActiveRider();

    const { user, activity } = (await rider.request.get('/v1/me/export')).body;

    expect(user.email).toBe(rider.email);
    expect(activity).toMatchObject({
      posts: [{ id: ownPost.id }],
      comments: [{ text: 'Nice' }],
      likes: [{}],
      reactions: [{ emoji: '🔥' }],
      blocks: [{}],
      hazards: [{ note: 'Outside my house' }],
      hazardVotes: [{ vote: 'confirm' }],
      flags: [{ kind: 'hazard' }, { kind: 'post' }, { kind: 'comment' }],
    });
  });

  it('holds each trip with its track', async () => {
    const { rider, ownPost } = await createActiveRider();

    const { items } = (await rider.request.get('/v1/me/export/trips')).body;

    expect(items).toEqual([(await rider.request.get(`/v1/trips/${ownPost.tripId}`)).body]);
  });
});

describe('DELETE /v1/me', () => {
  let account: Awaited<ReturnType<typeof createActiveRider>>;

  beforeAll(async () => {
    account = await createActiveRider();
    await account.rider.request.delete('/v1/me').expect(204);
  });

  it('is tested with a row behind every foreign key to users', async () => {
    const references = await countReferences((await createActiveRider()).rider.id);

    expect(references.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
  });

  it('leaves the rider’s id and address in no table', async () => {
    const tables = await server.database.query<{ name: string }>(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
    );

    for (const { name } of tables) {
      const rows = await server.database.query(`SELECT * FROM ${name} WHERE ${name}::text ~ $1`, [
        `${account.rider.id}|${account.rider.email}`,
      ]);
      expect(rows, name).toEqual([]);
    }
  });

  it('rejects the rider’s token', async () => {
    expect((await account.rider.request.get('/v1/me')).status).toBe(401);
  });

  it('corrects the counts of other riders’ posts', async () => {
    const response = await account.other.request.get(`/v1/posts/${account.otherPost.id}`);

    expect(response.body).toEqual(account.otherPost);
  });

  it('corrects the counts of other riders’ hazards', async () => {
    expect(await findHazard(account.otherHazard.id)).toMatchObject({ confirms: 0, flags: 0 });
  });

  it('keeps the rider’s hazard, without its note', async () => {
    expect(await findHazard(account.ownHazard.id)).toMatchObject({ status: 'active', note: null });
  });

  it('changes nothing when its last step fails', async () => {
    const { rider, ownHazard } = await createActiveRider();
    vi.spyOn(server.app.get(UsersRepository), 'deleteUser').mockImplementationOnce(async () => {
      await server.database.query('SELECT 1 / 0');
    });

    await rider.request.delete('/v1/me');

    expect(await findHazard(ownHazard.id)).toMatchObject({ note: 'Outside my house' });
  });
});

describe('a vote during an account deletion', () => {
  /** Sends the vote after the deletion's first lock, and continues once the vote waits for it. */
  async function voteDuringDeletion(voter: TestRider, hazardId: string, deletedUserId: string) {
    const { pendingStatus } = await server.database.runTransaction(async () => {
      await server.app.get(UsersRepository).lockUser(deletedUserId);
      const request = voter.request.put(`/v1/hazards/${hazardId}/vote`).send({ vote: 'confirm' });
      const vote = { pendingStatus: request.then(({ status }) => status) };
      await expect.poll(listBlockedQueries, { timeout: 10_000 }).toHaveLength(1);
      await server.app.get(AccountService).deleteAccount(deletedUserId);
      return vote;
    });
    return pendingStatus;
  }

  const listBlockedQueries = () =>
    server.database.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );

  it('does not deadlock with the deletion of the reporter', async () => {
    const [reporter, voter] = await createRiders(server, 2);
    const { id } = await reportHazard(reporter);

    expect(await voteDuringDeletion(voter, id, reporter.id)).toBe(200);
  });

  it('is refused when the voter is the one deleted', async () => {
    const [reporter, voter] = await createRiders(server, 2);
    const { id } = await reportHazard(reporter);

    expect(await voteDuringDeletion(voter, id, voter.id)).toBe(404);
  });
});
