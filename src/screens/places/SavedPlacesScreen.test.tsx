import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { pickPlace, pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { savePlace } from '../../store/places/places-slice.ts';

const place = { name: 'Canal Road 5', lat: 60.18, lng: 24.95 };

/** Returns a function that lists the saved places. */
async function renderWithPlace(fields) {
  const { runtime } = await renderApp({ route: { name: 'SavedPlaces' } });
  act(() => void runtime.store.dispatch(savePlace({ ...fields, place })));
  return () => runtime.store.getState().places.saved;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('SavedPlacesScreen', () => {
  it('changes the address of Work', async () => {
    const listSavedPlaces = await renderWithPlace({ kind: 'work' });

    await pressButton('Edit Work');
    await pickPlace('City Library');

    expect(listSavedPlaces()).toMatchObject([{ kind: 'work', place: { name: 'City Library' } }]);
  });

  it('renames a place', async () => {
    const listSavedPlaces = await renderWithPlace({ kind: 'other', label: 'Gym' });

    await pressButton('Edit Gym');
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), ' Pool ');
    await pressButton('Save');

    expect(listSavedPlaces()).toMatchObject([{ label: 'Pool', place }]);
  });

  it('removes a place after a confirmation', async () => {
    const listSavedPlaces = await renderWithPlace({ kind: 'home' });

    await pressButton('Remove Home');
    await fireEventAsync.press(screen.getByText('Remove'));

    expect(listSavedPlaces()).toEqual([]);
  });
});
