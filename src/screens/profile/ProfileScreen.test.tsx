import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';

// A list renders its batches on a timer, which must not fire outside `act`.
jest.useFakeTimers();

const route = { name: 'Tabs', params: { screen: 'Profile' } } as const;

async function submitName(name: string) {
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  await pressButton('Save');
}

describe('Profile', () => {
  it('says how a locked badge is earned', async () => {
    await renderApp({ route, user: {} });

    await pressButton('First ride, 0 of 1');

    expect(screen.getByText('Finish a ride')).toBeOnTheScreen();
  });

  it('shows a changed name', async () => {
    await renderApp({ route, user: {} });

    await submitName(' New Name ');

    expect(await screen.findByText('New Name')).toBeOnTheScreen();
  });

  it('refuses a name of two characters', async () => {
    await renderApp({ route, user: {} });

    await submitName('Al ');

    expect(screen.getByText('Use 3 to 30 characters.')).toBeOnTheScreen();
  });

  it('unblocks a rider', async () => {
    const { server } = await renderApp({ route, user: {} });
    server.community.blockedIds.add('other-id');
    await pressButton('Blocked riders');

    await pressButton('Unblock Other Rider');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });
});

describe('Moderation', () => {
  it('is not offered to a rider', async () => {
    await renderApp({ route, user: {} });
    await screen.findByText('Level 1');

    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });

  it.each([
    ['Hide', 'Hidden'],
    ['Restore', 'All clear'],
  ])('answers %s with "%s"', async (decision, expectedText) => {
    const { server } = await renderApp({ route, user: { role: 'moderator' } });
    const { id, authorName, createdAt } = server.community.addPost();
    server.community.flaggedItems.push({
      kind: 'post',
      id,
      authorName,
      createdAt,
      text: 'Spam',
      flags: 3,
      isHidden: false,
    });
    await pressButton('Moderation');

    await pressButton(`${decision}: Post by Other Rider`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  const renderDeletion = () => renderApp({ route: { name: 'DeleteAccount' }, user: {} });

  it('exports the trips of every page', async () => {
    const { server, services } = await renderDeletion();
    range(3).forEach(() => server.trips.addTrip());

    await pressButton('Export my data');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const [[, text]] = jest.mocked(services.sharing.shareFile).mock.calls;
    expect(JSON.parse(text).trips).toHaveLength(3);
  });

  it('signs out after the deletion', async () => {
    const { runtime } = await renderDeletion();

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted');
    expect(runtime.session.getToken()).toBeUndefined();
  });

  it('stays signed in when the deletion fails', async () => {
    const { runtime, server } = await renderDeletion();
    server.router.refuse('delete', '/v1/me', 503, 'SERVICE_UNAVAILABLE');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText(/unavailable for a moment/);
    expect(runtime.session.getToken()).toBeDefined();
  });
});
