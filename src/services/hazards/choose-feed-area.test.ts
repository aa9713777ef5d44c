import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import { chooseFeedArea } from './choose-feed-area.ts';

const STREET_VIEW: BoundingBox = [24.9412, 60.1681, 24.9478, 60.1733];
const WORLD: BoundingBox = [-180, -90, 180, 90];

describe('chooseFeedArea', () => {
  it('covers 10 km around the view, on a coarse grid', () => {
    expect(chooseFeedArea(STREET_VIEW).bbox).toEqual([24.76, 60.07, 25.13, 60.27]);
  });

  it('keeps the area while the view moves within it', () => {
    const area = chooseFeedArea(STREET_VIEW);
    expect(chooseFeedArea([25, 60.2, 25.01, 60.21], area)).toBe(area);
  });

  it('narrows an area whose list was truncated', () => {
    const area = { ...chooseFeedArea(STREET_VIEW), isTruncated: true };
    expect(chooseFeedArea(STREET_VIEW, area).bbox).toEqual([24.92, 60.15, 24.97, 60.19]);
  });

  it('stays within the world for a view that is wider', () => {
    expect(chooseFeedArea([-300, -90, 300, 90]).bbox).toEqual(WORLD);
  });

  it('shrinks again after the rider zooms in', () => {
    expect(chooseFeedArea(STREET_VIEW, chooseFeedArea(WORLD))).toEqual(chooseFeedArea(STREET_VIEW));
  });
});
