import { range } from 'es-toolkit';

import { createAppStore } from '../store.ts';
import { addRecentPlace, erasePlaces, restorePlaces, savePlace } from './places-slice.ts';
import { MAX_RECENT_PLACE_COUNT } from './places.ts';

const library = { name: 'City Library', lat: 60.17, lng: 24.94 };
const park = { name: 'Harbour Park', lat: 60.16, lng: 24.96 };

async function startStore(...actions) {
  const store = createAppStore();
  await restorePlaces(store);
  actions.forEach((action) => store.dispatch(action));
  return store;
}

const getPlacesAfter = async (...actions) => (await startStore(...actions)).getState().places;

describe('places', () => {
  it('survive a restart', async () => {
    await startStore(savePlace({ kind: 'work', place: library }), addRecentPlace(park));

    expect(await getPlacesAfter()).toMatchObject({
      saved: [{ kind: 'work', place: library }],
      recent: [park],
    });
  });

  it('hold one Home', async () => {
    const { saved } = await getPlacesAfter(
      savePlace({ kind: 'home', place: library }),
      savePlace({ kind: 'home', place: park }),
    );

    expect(saved).toMatchObject([{ kind: 'home', place: park }]);
  });

  it('hold several other places', async () => {
    const { saved } = await getPlacesAfter(
      savePlace({ kind: 'other', place: library }),
      savePlace({ kind: 'other', place: park }),
    );

    expect(saved).toHaveLength(2);
  });

  it('list a repeated search once, as the newest', async () => {
    const { recent } = await getPlacesAfter(
      addRecentPlace(library),
      addRecentPlace(park),
      addRecentPlace(library),
    );

    expect(recent).toEqual([library, park]);
  });

  it('drop the oldest search beyond the limit', async () => {
    const actions = range(MAX_RECENT_PLACE_COUNT + 1).map((index) =>
      addRecentPlace({ ...park, name: `Place ${index}` }),
    );

    expect((await getPlacesAfter(...actions)).recent.at(-1).name).toBe('Place 1');
  });

  it('stay erased after a restart', async () => {
    await erasePlaces(await startStore(savePlace({ kind: 'home', place: park })));

    expect(await getPlacesAfter()).toEqual({ saved: [], recent: [] });
  });
});
