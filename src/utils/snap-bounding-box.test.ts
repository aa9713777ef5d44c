import { snapBoundingBox } from './snap-bounding-box.ts';

describe('snapBoundingBox', () => {
  it('widens a box to its grid', () => {
    expect(snapBoundingBox([13.1, 52.3, 13.9, 52.7])).toEqual([13, 52.25, 14, 52.75]);
  });

  it('gives the same box after a small pan', () => {
    expect(snapBoundingBox([13.15, 52.32, 13.95, 52.72])).toEqual([13, 52.25, 14, 52.75]);
  });

  it('stays within the world', () => {
    expect(snapBoundingBox([-250, -85, 250, 85])).toEqual([-180, -90, 180, 90]);
  });
});
