import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestPack } from '../../../core/testing/test-packs.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { renderScreen } from '../../../test/render-screen.tsx';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import { OfflineMapsScreen } from './OfflineMapsScreen.tsx';

const berlin = { ...createTestPack(0, 4000), name: 'Mitte' };

async function renderAreas() {
  const server = createInMemoryServer();
  server.packs.publishPack(berlin);
  server.packs.publishPack({ ...createTestPack(0, 2000), name: 'Kluuvi', bbox: [24, 60, 25, 61] });
  const app = await renderScreen(<OfflineMapsScreen />, { server });
  await screen.findByText('Your area');
  return app;
}

async function renderReadyArea() {
  const app = await renderAreas();
  await pressButton('Download Mitte');
  await screen.findByText('Ready to use offline');
  return app;
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('lists the area of the rider first', async () => {
  await renderAreas();

  expect(screen.getAllByLabelText(/^Download/)[0]).toHaveAccessibleName('Download Kluuvi');
});

it('shows the outline of a pressed area', async () => {
  await renderAreas();

  await pressButton(/^Mitte/);

  expect(getMapProps().lines[0].points[0]).toEqual({ lng: berlin.bbox[0], lat: berlin.bbox[1] });
});

it('updates an area to the newer map', async () => {
  const { server, runtime } = await renderReadyArea();
  server.packs.publishPack({ ...createTestPack(0, 6000), name: 'Mitte', dataDate: '2026-12-24' });
  await act(() => runtime.queryClient.invalidateQueries());

  await pressButton('Update');

  expect(await screen.findByText(/Map from 24 Dec 2026/)).toBeOnTheScreen();
});

it('deletes an area after confirmation', async () => {
  await renderReadyArea();

  await pressButton('Delete Mitte');
  await pressButton('Delete');

  expect(await screen.findByLabelText('Download Mitte')).toBeOnTheScreen();
});

it('keeps listing a ready area that the server no longer offers', async () => {
  const { server, runtime } = await renderReadyArea();
  server.router.handle('get', '/v1/packs', () => ({ items: [] }));

  await act(() => runtime.queryClient.invalidateQueries());

  expect(screen.getByLabelText('Delete Mitte')).toBeOnTheScreen();
});
