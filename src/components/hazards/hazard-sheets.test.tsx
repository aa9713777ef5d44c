import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { computeBoundingBox, expandBoundingBox } from '../../../core/geo/bounding-box.ts';
import { offsetPoint } from '../../../core/geo/distance.ts';
import { FakeLocation, SAMPLE_POSITION } from '../../../test/fakes/fake-location.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pressAndFlush } from '../../../test/press-and-flush.ts';
import { renderApp } from '../../../test/render-app.tsx';
import type { TestRuntime, TestRuntimeOptions } from '../../../test/test-runtime.ts';
import type { Hazard } from '../../store/hazards/hazards-slice.ts';

const NEARBY_POSITION = offsetPoint(SAMPLE_POSITION, 60, 0);

function moveMap(center = SAMPLE_POSITION, zoom = 18) {
  const bbox = expandBoundingBox(computeBoundingBox([center]), 500);
  return act(async () => getMapProps().onViewportChange?.({ bbox, center, zoom }));
}

async function renderMap(hazards: Partial<Hazard>[] = [], options?: TestRuntimeOptions) {
  const app = await renderApp({ user: {}, ...options });
  for (const fields of hazards) app.server.hazards.addHazard({ ...SAMPLE_POSITION, ...fields });
  await moveMap();
  return app;
}

async function startPotholeReport() {
  await pressAndFlush('Report hazard');
  fireEvent.press(await screen.findByRole('radio', { name: 'Pothole' }));
}

function waitForServerHazards({ server }: TestRuntime, expected: Partial<Hazard>[]) {
  return waitFor(() => expect([...server.hazards.hazardsById.values()]).toMatchObject(expected));
}

describe('the report sheet', () => {
  it("sends the type and note from the rider's position", async () => {
    const app = await renderMap();
    await startPotholeReport();
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'By the kerb ');

    await pressAndFlush('Send report');

    await waitForServerHazards(app, [{ type: 'pothole', note: 'By the kerb', ...SAMPLE_POSITION }]);
  });

  it('shows a pin marked as unsent while offline', async () => {
    const { services } = await renderMap();
    await startPotholeReport();
    act(() => services.connectivity.setOnline(false));

    await pressAndFlush('Send report');

    expect(await screen.findByRole('button', { name: 'Pothole, not sent yet' })).toBeOnTheScreen();
  });

  it('lets a rider without location permission place a pin', async () => {
    const location = Object.assign(new FakeLocation(), { permission: 'denied' });
    const app = await renderMap([], { services: { location } });
    await startPotholeReport();

    await pressAndFlush(/Choose on the map/);
    await moveMap(NEARBY_POSITION);
    await pressAndFlush('Use this spot');
    await pressAndFlush('Send report');

    await waitForServerHazards(app, [NEARBY_POSITION]);
  });

  it('offers to confirm the same hazard instead of adding another', async () => {
    const app = await renderMap([offsetPoint(SAMPLE_POSITION, 15, 0)]);
    await startPotholeReport();

    await pressAndFlush('Confirm that report');

    await waitForServerHazards(app, [{ confirms: 1 }]);
  });

  it('asks before it discards a typed note', async () => {
    await renderMap();
    await startPotholeReport();
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'By the kerb');

    await pressAndFlush('Close');
    await pressAndFlush('Keep editing');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('By the kerb');
  });
});

describe('the detail sheet', () => {
  it.each([
    ['Confirm', { confirms: 1 }],
    ['Dismiss', { dismisses: 1 }],
  ])('sends %s with one tap', async (label, expected) => {
    const app = await renderMap([{}]);
    await pressAndFlush('Pothole');

    await pressAndFlush(label);

    await waitForServerHazards(app, [expected]);
  });

  it('sends a flag after a confirmation', async () => {
    const app = await renderMap([{}]);
    await pressAndFlush('Pothole');

    await pressAndFlush('Flag as false or offensive');
    await pressAndFlush('Flag');

    await waitForServerHazards(app, [{ flags: 1 }]);
  });
});

describe('a cluster of pins', () => {
  it('zooms the map in', async () => {
    await renderMap([{}, NEARBY_POSITION]);
    await moveMap(SAMPLE_POSITION, 11);

    await pressAndFlush('2 hazards');

    expect(getMapProps().camera.zoom).toBe(13);
  });

  it('opens each of the hazards at one spot in turn', async () => {
    await renderMap([{ note: 'First' }, { note: 'Second' }]);
    await pressAndFlush('2 hazards');
    await screen.findByText('First');
    await pressAndFlush('Close');

    await pressAndFlush('2 hazards');

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});
