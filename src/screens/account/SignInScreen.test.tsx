import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressAndFlush } from '../../../test/press-and-flush.ts';
import { renderApp } from '../../../test/render-app.tsx';
import type { TestRuntime } from '../../../test/test-runtime.ts';

const EMAIL = 'tester@example.com';

const renderSignIn = () => renderApp({ route: { name: 'SignIn' } });

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressAndFlush('Send code');
}

async function enterCode({ server }: TestRuntime, formatCode = (code: string) => code) {
  const field = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(field, formatCode(server.accounts.codesByEmail.get(EMAIL) ?? ''));
}

function waitForUser({ runtime }: TestRuntime, expected: object) {
  return waitFor(() => expect(runtime.store.getState().session.user).toMatchObject(expected));
}

describe('SignInScreen', () => {
  it('signs in with a capitalised address and a code pasted with spaces', async () => {
    const app = await renderSignIn();
    app.server.accounts.createSession({ email: EMAIL });

    await submitEmail(' Tester@Example.com ');
    await enterCode(app, (code) => `${code.slice(0, 3)} ${code.slice(3)} `);

    await waitForUser(app, { email: EMAIL });
  });

  it('asks a new rider for a display name', async () => {
    const app = await renderSignIn();
    await submitEmail();
    await enterCode(app);

    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Tester');
    await pressAndFlush('Create account');

    await waitForUser(app, { displayName: 'Tester' });
  });

  it('says to try again when the email cannot be sent', async () => {
    const { server } = await renderSignIn();
    server.router.refuse('post', '/v1/auth/codes', 503, 'MAIL_UNAVAILABLE');

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send.*try again/);
  });

  it('explains a wrong code', async () => {
    const app = await renderSignIn();
    await submitEmail();

    await enterCode(app, () => '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
  });

  it('goes back from the code to the typed address', async () => {
    await renderSignIn();
    await submitEmail();
    await screen.findByLabelText('Six-digit code');

    await pressAndFlush('Back');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('offers a new code after the countdown', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    await renderSignIn();
    await submitEmail();
    await screen.findByText('New code available in 30 s');

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressAndFlush('Send a new code');

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  });
});
