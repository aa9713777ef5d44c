import { createCameraMove } from './map-camera.ts';

const size = { width: 400, height: 800 };
const padding = { top: 0, right: 0, bottom: 0, left: 0 };
const center = { lat: 52.5, lng: 13.4 };

describe('createCameraMove', () => {
  it('zooms out one level for bounds twice as wide', () => {
    const narrow = createCameraMove({ bounds: [13.4, 52.5, 13.5, 52.5] }, size, padding);
    const wide = createCameraMove({ bounds: [13.4, 52.5, 13.6, 52.5] }, size, padding);

    expect(narrow.zoom - wide.zoom).toBeCloseTo(1);
  });

  it('zooms out when an overlay covers part of the map', () => {
    const camera = { bounds: [13.4, 52.5, 13.4, 52.6] };

    const covered = createCameraMove(camera, size, { ...padding, bottom: 400 });

    expect(covered.zoom).toBeLessThan(createCameraMove(camera, size, padding).zoom - 1);
  });

  it('limits the zoom for bounds around a single point', () => {
    expect(createCameraMove({ bounds: [13.4, 52.5, 13.4, 52.5] }, size, padding).zoom).toBe(16.5);
  });

  it('starts no new move for an equal target', () => {
    const first = createCameraMove({ center, zoom: 15 }, size, padding);

    expect(createCameraMove({ center: { ...center }, zoom: 15 }, size, padding).id).toBe(first.id);
  });

  it('starts a new move when the revision changes', () => {
    const first = createCameraMove({ center, zoom: 15 }, size, padding);

    expect(createCameraMove({ center, zoom: 15, revision: 1 }, size, padding).id).not.toBe(
      first.id,
    );
  });
});
