import { MAX_STOP_COUNT } from '../../../core/routing/route-request.ts';
import {
  createRouteQuery,
  CURRENT_LOCATION,
  reduceDraft,
  resolveEndpoints,
} from './route-draft.ts';

const [bakery, school, gym, work] = ['Bakery', 'School', 'Gym', 'Work'].map((name, index) => ({
  name,
  lat: 60,
  lng: index,
}));
const draft = {
  origin: CURRENT_LOCATION,
  stops: [bakery, school, gym],
  destination: work,
  avoidUnpaved: false,
  avoidances: [],
};

describe('reduceDraft', () => {
  it('reverses the stops along with the endpoints', () => {
    expect(reduceDraft(draft, { type: 'reverse' })).toMatchObject({
      origin: work,
      stops: [gym, school, bakery],
      destination: CURRENT_LOCATION,
    });
  });

  it.each([
    [0, 1, [school, bakery, gym]],
    [2, 1, [bakery, gym, school]],
  ])('moves the stop at index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(reduceDraft(draft, { type: 'moveStop', fromIndex, toIndex }).stops).toEqual(expected);
  });

  it('removes one visit of a repeated stop', () => {
    const repeatingDraft = { ...draft, stops: [bakery, school, bakery] };

    expect(reduceDraft(repeatingDraft, { type: 'removeStop', index: 0 }).stops).toEqual([
      school,
      bakery,
    ]);
  });

  it('adds no stop beyond the limit', () => {
    const fullDraft = { ...draft, stops: Array(MAX_STOP_COUNT).fill(bakery) };

    expect(reduceDraft(fullDraft, { type: 'addStop', place: gym })).toBe(fullDraft);
  });
});

describe('createRouteQuery', () => {
  it('waits for the current position', () => {
    expect(createRouteQuery(draft, resolveEndpoints(draft, undefined), 'city')).toBeUndefined();
  });

  it('holds no place names', () => {
    const query = createRouteQuery(draft, resolveEndpoints(draft, { lat: 61, lng: 0 }), 'city');

    expect(JSON.stringify(query)).not.toContain('name');
  });
});
