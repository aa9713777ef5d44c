import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { indexBoxes } from './box-index.ts';
import { sampleLine, type LineSample } from './line-samples.ts';

/** Returns the matches around each sample of `line`. A line far from every item is one sample. */
export type LineSearch<Match> = (line: LatLng[], radiusM: number) => Match[][];

/** The search queries the index once for a whole line, and its samples share the candidates. */
export function createLineSearch<Item, Match>(
  items: readonly Item[],
  getBox: (item: Item) => BoundingBox,
  selectMatches: (candidates: Item[], sample: LineSample, radiusM: number) => Match[],
): LineSearch<Match> {
  const findCandidates = indexBoxes(items, getBox);
  return (line, radiusM) => {
    const candidates = findCandidates(line, radiusM);
    if (candidates.length === 0) return [[]];
    return sampleLine(line).map((sample) => selectMatches(candidates, sample, radiusM));
  };
}
