import AsyncStorage from '@react-native-async-storage/async-storage';

import { startTestRuntime, type TestRuntimeOptions } from '../../../test/test-runtime.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';
import { ApiError, NetworkError } from '../api-errors.ts';
import type { QueuedWrite, WriteKind } from './queued-write.ts';

const NOTE_WRITE: WriteKind<string> = { name: 'note:v1', describe: (text) => text };
const LIMIT_ERROR = new ApiError(429, 'HAZARD_LIMIT_REACHED', 'limit');

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function startQueue(options: TestRuntimeOptions = { user: { id: 'owner' } }) {
  const { runtime, server, services } = await startTestRuntime(options);
  const send = jest.fn(async (_write: QueuedWrite<string>) => undefined);
  const discard = jest.fn(async () => undefined);
  runtime.writeQueue.register(NOTE_WRITE, { send, discard });

  return {
    runtime,
    server,
    services,
    send,
    discard,
    listAttempts: () => send.mock.calls.map(([write]) => write.payload),
    listWrites: () => selectOwnWrites(runtime.store.getState()),
    enqueueNotes: async (...notes: string[]) => {
      await Promise.all(notes.map((note) => runtime.writeQueue.enqueue(NOTE_WRITE, note)));
      await jest.advanceTimersByTimeAsync(0);
    },
    signInAs: async (id: string) => {
      await runtime.session.signIn(server.accounts.createSession({ id }));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function startQueueWithUnsentNote() {
  const queue = await startQueue();
  queue.services.connectivity.setOnline(false);
  await queue.enqueueNotes('first');
  return queue;
}

describe('a write made offline', () => {
  it('is sent with its original time when the network returns', async () => {
    const createdAt = new Date().toISOString();
    const queue = await startQueueWithUnsentNote();
    await jest.advanceTimersByTimeAsync(60_000);

    queue.services.connectivity.setOnline(true);

    expect(queue.send.mock.calls).toMatchObject([[{ payload: 'first', createdAt }]]);
  });

  it('survives a restart', async () => {
    const { runtime, server } = await startQueueWithUnsentNote();
    runtime.stop();
    expect((await startQueue({ server })).listAttempts()).toEqual(['first']);
  });

  it('is rejected if the phone cannot store it', async () => {
    const queue = await startQueue();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await expect(queue.enqueueNotes('first')).rejects.toThrow('disk full');

    expect(queue.listWrites()).toEqual([]);
  });
});

describe('a transient failure', () => {
  it('is retried before any later write', async () => {
    const queue = await startQueue();
    queue.send.mockRejectedValueOnce(new NetworkError());

    await queue.enqueueNotes('first', 'second');
    await jest.advanceTimersByTimeAsync(1000);

    expect(queue.listAttempts()).toEqual(['first', 'first', 'second']);
  });

  it('is retried at growing intervals', async () => {
    const queue = await startQueue();
    queue.send.mockRejectedValue(new NetworkError());

    await queue.enqueueNotes('first');
    await jest.advanceTimersByTimeAsync(31_000);

    expect(queue.send).toHaveBeenCalledTimes(6);
  });

  it("waits for the server's Retry-After, even if another write is made", async () => {
    const queue = await startQueue();
    queue.send.mockRejectedValueOnce(new ApiError(429, 'TOO_MANY_REQUESTS', 'throttled', 30));
    await queue.enqueueNotes('first');
    await queue.enqueueNotes('second');

    await jest.advanceTimersByTimeAsync(29_000);
    expect(queue.listAttempts()).toEqual(['first']);

    await jest.advanceTimersByTimeAsync(1000);
    expect(queue.listAttempts()).toEqual(['first', 'first', 'second']);
  });
});

describe('a refused write', () => {
  async function startQueueWithRefusal() {
    const queue = await startQueue();
    queue.send.mockRejectedValueOnce(LIMIT_ERROR);
    await queue.enqueueNotes('first', 'second');
    return queue;
  }

  it('stays, with its reason, while later writes are sent', async () => {
    const queue = await startQueueWithRefusal();
    expect(queue.listWrites()).toMatchObject([
      { payload: 'first', refusal: expect.stringContaining('10 hazards an hour') },
    ]);
  });

  it('is sent again on retry', async () => {
    const queue = await startQueueWithRefusal();
    queue.runtime.writeQueue.retry(queue.listWrites()[0]);
    expect(queue.listAttempts()).toEqual(['first', 'second', 'first']);
  });

  it('releases its resources on discard', async () => {
    const queue = await startQueueWithRefusal();
    const [write] = queue.listWrites();

    await queue.runtime.writeQueue.discard(write);

    expect(queue.discard).toHaveBeenCalledWith(write);
  });

  it('includes one that keeps crashing the server', async () => {
    const queue = await startQueue();
    queue.send.mockRejectedValue(new ApiError(500, 'INTERNAL_SERVER_ERROR', 'crash'));

    await queue.enqueueNotes('first');
    await jest.advanceTimersByTimeAsync(180_000);

    expect(queue.listWrites()[0].refusal).toBeDefined();
  });
});

describe('accounts', () => {
  it('pauses after a 401 until the same rider signs in', async () => {
    const queue = await startQueueWithUnsentNote();
    const { session } = queue.runtime;
    session.handleRejectedToken(session.getToken() ?? '');
    queue.services.connectivity.setOnline(true);
    await queue.enqueueNotes('second');
    expect(queue.listAttempts()).toEqual([]);

    await queue.signInAs('owner');

    expect(queue.listAttempts()).toEqual(['first', 'second']);
  });

  it("neither sends nor shows one account's writes under another", async () => {
    const queue = await startQueueWithUnsentNote();

    await queue.signInAs('other');
    queue.services.connectivity.setOnline(true);

    expect(queue.listAttempts()).toEqual([]);
    expect(queue.listWrites()).toEqual([]);
  });

  it("keeps an account's writes across a sign-out", async () => {
    const queue = await startQueueWithUnsentNote();

    await queue.runtime.session.signOut();
    await queue.signInAs('owner');

    expect(queue.listWrites()).toHaveLength(1);
  });

  it("sends a guest's write after sign-in", async () => {
    const queue = await startQueue({});
    await queue.enqueueNotes('first');

    await queue.signInAs('owner');

    expect(queue.send.mock.calls).toMatchObject([[{ payload: 'first', ownerId: 'owner' }]]);
  });

  it("erases a deleted account's writes from the phone", async () => {
    const queue = await startQueueWithUnsentNote();
    await queue.runtime.session.removeDeletedAccount();
    expect(await AsyncStorage.getItem('write-queue:v1')).toBe('[]');
  });
});
