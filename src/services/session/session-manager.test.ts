import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { restartApp, startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import { ACTIVITY_KEYS } from '../../api/activity-keys.ts';

const EMAIL = 'tester@example.com';

const startSignedIn = () => startTestRuntime({ user: { id: 'tester', email: EMAIL } });
const getUser = ({ runtime }: TestRuntime) => runtime.store.getState().session.user;

async function expireSession({ runtime, server }: TestRuntime) {
  server.accounts.usersByToken.clear();
  await runtime.session.refreshUser();
}

describe('a session', () => {
  it('survives a cold start without a network', async () => {
    const app = await startSignedIn();
    app.services.connectivity.setOnline(false);

    const restartedApp = await restartApp(app);
    await restartedApp.runtime.session.refreshUser();

    expect(getUser(restartedApp)?.email).toBe(EMAIL);
  });

  it('survives a server failure', async () => {
    const app = await startSignedIn();
    app.server.router.refuse('get', '/v1/me', 503, 'SERVICE_UNAVAILABLE');

    await app.runtime.session.refreshUser();

    expect(getUser(app)).toBeDefined();
  });

  it('ends with a 401', async () => {
    const app = await startSignedIn();
    await expireSession(app);
    expect(getUser(app)).toBeUndefined();
  });

  it('ignores a late 401 for an earlier token', async () => {
    const app = await startSignedIn();
    app.runtime.session.handleRejectedToken('earlier-token');
    expect(getUser(app)).toBeDefined();
  });

  it('counts as expired when the keychain cannot be read', async () => {
    const app = await startSignedIn();
    jest.spyOn(app.services.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('decrypt'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    const { runtime } = await restartApp(app);

    expect(runtime.store.getState().session.expiredAccount?.email).toBe(EMAIL);
  });

  it('is not resumed from a token that outlived an uninstall', async () => {
    const app = await startSignedIn();
    await AsyncStorage.removeItem('session:v1');
    expect((await restartApp(app)).runtime.session.getToken()).toBeUndefined();
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const { runtime, server } = await startSignedIn();
    await runtime.session.signOut();
    await waitFor(() => expect(server.accounts.usersByToken.size).toBe(0));
  });

  it('works without a network', async () => {
    const app = await startSignedIn();
    app.services.connectivity.setOnline(false);

    await app.runtime.session.signOut();

    expect((await restartApp(app)).runtime.store.getState().session).toEqual({});
  });

  it('is not undone by a late response', async () => {
    const app = await startSignedIn();
    const lateUser = app.server.accounts.createSession({ id: 'tester' }).user;

    await app.runtime.session.signOut();
    app.runtime.session.updateUser(lateUser);

    expect(getUser(app)).toBeUndefined();
  });
});

describe("an account's cached data", () => {
  it('is cleared at sign-out', async () => {
    const { queryClient, session } = (await startSignedIn()).runtime;
    queryClient.setQueryData(['private'], 'data');

    await session.signOut();

    expect(queryClient.getQueryData(['private'])).toBeUndefined();
  });

  it('is cleared at the next sign-in if a kill left it in the cache', async () => {
    const { runtime, server } = await startTestRuntime();
    runtime.queryClient.setQueryData(ACTIVITY_KEYS.trips, 'data');

    await runtime.session.signIn(server.accounts.createSession({}));

    expect(runtime.queryClient.getQueryData(ACTIVITY_KEYS.trips)).toBeUndefined();
  });

  it.each([
    ['cleared when another rider', 'other', undefined],
    ['kept when the same rider', 'tester', 'data'],
  ])('is %s signs in after a 401', async (_, id, expectedData) => {
    const app = await startSignedIn();
    app.runtime.queryClient.setQueryData(['private'], 'data');
    await expireSession(app);

    await app.runtime.session.signIn(app.server.accounts.createSession({ id }));

    expect(app.runtime.queryClient.getQueryData(['private'])).toBe(expectedData);
  });
});
