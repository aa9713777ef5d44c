import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { createGridTrack } from '../../../core/testing/timed-tracks.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import type { Post } from '../../api/community/community-queries.ts';

// A list renders its batches on a timer, which must not fire outside `act`.
jest.useFakeTimers();

const route = { name: 'Tabs', params: { screen: 'Community' } } as const;
const user = { id: 'own-id' };

function renderFeed(...posts: Partial<Post>[]) {
  const server = createInMemoryServer();
  for (const post of posts) server.community.addPost(post);
  return renderApp({ server, user, route });
}

async function pressControl(role: 'checkbox' | 'radio', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function typeComment(text: string) {
  await pressButton('0 comments');
  await screen.findByText(/No comments yet/);
  fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
}

describe('feed', () => {
  it('loads the next page at the end of the list', async () => {
    await renderFeed({ caption: 'Oldest' }, {}, { caption: 'Newest' });
    await screen.findByText('Newest');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  it('shows a new post after a pull', async () => {
    const { server } = await renderFeed();
    await screen.findByText('Be the first to share');
    server.community.addPost({ caption: 'Newest' });

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('Newest')).toBeOnTheScreen();
  });

  it('shows a like before the server answers', async () => {
    const { server } = await renderFeed({ likeCount: 2 });
    let answerRequest = () => {};
    server.router.handle(
      'put',
      '/v1/posts/{id}/like',
      () => new Promise<void>((resolve) => (answerRequest = resolve)),
    );

    await pressControl('checkbox', 'Like, 2 likes');

    expect(await screen.findByRole('checkbox', { name: 'Like, 3 likes' })).toBeChecked();
    await act(async () => answerRequest());
  });

  it('takes back a like that fails', async () => {
    const { services } = await renderFeed({ likeCount: 2 });
    await screen.findByText('A calm ride');
    act(() => services.connectivity.setOnline(false));

    await pressControl('checkbox', 'Like, 2 likes');

    await screen.findByText(/Can’t update right now/);
    expect(screen.getByRole('checkbox', { name: 'Like, 2 likes' })).not.toBeChecked();
  });

  it('moves the rider’s reaction to another emoji', async () => {
    await renderFeed({ reactions: { '🔥': 2 }, ownReaction: '🔥' });
    await pressButton('Add a reaction');

    await pressControl('checkbox', '👏 reaction, 0');

    expect(await screen.findByRole('checkbox', { name: '👏 reaction, 1' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: '🔥 reaction, 1' })).not.toBeChecked();
  });

  it.each([
    ['the rider deletes their post', { authorId: user.id }, 'Delete post', 'Delete'],
    ['the rider blocks the author', {}, 'Block rider', 'Block'],
  ])('removes a post when %s', async (_, post, action, confirmation) => {
    await renderFeed(post);
    await pressButton(/Options for the post/);

    await pressButton(action);
    await pressButton(confirmation);

    expect(await screen.findByText('Be the first to share')).toBeOnTheScreen();
  });

  it('flags another rider’s post', async () => {
    const { server } = await renderFeed({ id: 'post' });
    await pressButton(/Options for the post/);

    await pressButton(/Flag post/);

    await screen.findByText(/flagged for the moderators/);
    expect(server.router.requests).toContainEqual({ method: 'put', path: '/v1/posts/post/flag' });
  });
});

describe('comments', () => {
  it('sends an offline comment when the network returns', async () => {
    const { server, services } = await renderFeed({});
    await typeComment('Lovely');
    act(() => services.connectivity.setOnline(false));
    await pressButton('Send comment');
    await screen.findByText('Waiting to sync');

    act(() => services.connectivity.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
    expect(server.community.comments).toMatchObject([{ text: 'Lovely' }]);
  });

  it('offers no comment field on a removed post', async () => {
    const { server } = await renderFeed({});
    await screen.findByText('A calm ride');
    server.community.posts.pop();

    await pressButton('0 comments');

    await screen.findByText('Post removed');
    expect(screen.queryByLabelText('Add a comment')).not.toBeOnTheScreen();
  });

  it('asks before going back discards a comment', async () => {
    await renderFeed({});
    await typeComment('Lovely');

    await pressButton('Back');

    expect(await screen.findByText('Discard your comment?')).toBeOnTheScreen();
  });
});

describe('leaderboard', () => {
  it('ranks the rider once they have picked a neighbourhood', async () => {
    await renderFeed();
    await pressControl('radio', 'Leaderboard');

    await pressButton('Pick a neighbourhood');
    await pressButton(/Kluuvi/);

    expect(await screen.findAllByLabelText('Rank 1, You, 1.0 km')).not.toEqual([]);
  });
});

describe('city dashboard', () => {
  it('draws a guest the more ridden street bolder', async () => {
    const server = createInMemoryServer();
    const polyline = createGridTrack('0,0 100,0');
    server.community.dashboard.heatmap = [40, 5].map((rideCount) => ({
      name: null,
      polyline,
      rideCount,
    }));
    await renderApp({ server, route });

    await pressControl('radio', 'City');

    await screen.findByText('Rides today');
    const [busyLine, quietLine] = getMapProps().lines;
    expect(busyLine.width).toBeGreaterThan(quietLine.width);
  });
});
