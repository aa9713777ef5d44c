import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBilling } from '../../../test/fakes/fake-billing.ts';
import { renderScreen } from '../../../test/render-screen.tsx';
import { PlusScreen } from './PlusScreen.tsx';

const BUY_LABEL = 'Get Plus for €2.99 a month';
const RESTORE_LABEL = 'Restore purchase';

function renderWithStore(fields: Partial<FakeBilling> = {}) {
  const billing = Object.assign(new FakeBilling(), fields);
  return renderScreen(<PlusScreen />, { user: {}, services: { createBilling: () => billing } });
}

describe('Plus with a store', () => {
  it('activates the plan after a purchase', async () => {
    await renderWithStore();
    fireEvent.press(await screen.findByText(BUY_LABEL));
    expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'cancelled', /You weren’t charged/],
    ['failed', new Error('Declined'), /didn’t go through/],
  ])('explains a %s purchase and keeps the offer', async (_title, purchaseOutcome, expected) => {
    await renderWithStore({ purchaseOutcome });

    fireEvent.press(await screen.findByText(BUY_LABEL));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText(BUY_LABEL)).toBeEnabled();
  });

  it('restores an earlier purchase', async () => {
    await renderWithStore({ hasRestorablePurchase: true });
    fireEvent.press(screen.getByText(RESTORE_LABEL));
    expect(await screen.findByText('Your Plus plan is restored.')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderWithStore();
    fireEvent.press(screen.getByText(RESTORE_LABEL));
    expect(await screen.findByText(/No Plus purchase was found/)).toBeOnTheScreen();
  });

  it('offers a retry when the store does not answer', async () => {
    await renderWithStore({ getStatus: () => Promise.reject(new Error('Timeout')) });
    expect(await screen.findByText('Try again')).toBeOnTheScreen();
  });
});

describe('Plus in a release build', () => {
  it('says that purchasing is unavailable', async () => {
    await renderScreen(<PlusScreen />);
    expect(await screen.findByText(/can’t be bought in this version/)).toBeOnTheScreen();
  });

  it('restores a plan that an operator set', async () => {
    const { runtime, server } = await renderScreen(<PlusScreen />, { user: {} });
    await screen.findByText(/can’t be bought/);
    server.accounts.requireUser(runtime.session.getToken()).plan = 'plus';

    fireEvent.press(screen.getByText(RESTORE_LABEL));

    expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
  });
});
