import { createFakeRoute } from '../../../../test/fakes/fake-router.ts';
import { listRouteNotes } from './list-route-notes.ts';

const listMessages = (fields) =>
  listRouteNotes(createFakeRoute(fields), 'km').map(({ message }) => message);

describe('listRouteNotes', () => {
  it('has none for a calm ride in daylight', () => {
    expect(listMessages({})).toEqual([]);
  });

  it('says when Safe cannot stay off busy roads', () => {
    expect(listMessages({ busyRoadM: 420 })).toEqual([
      'No fully calm route nearby. This one has 420 m on busy roads.',
    ]);
  });

  it('says when Safe preferred lit streets', () => {
    expect(listMessages({ isAfterDusk: true })).toEqual([
      expect.stringContaining('prefers lit streets'),
    ]);
  });

  it('claims neither for a mode that ignores risk', () => {
    expect(listMessages({ mode: 'fast', busyRoadM: 420, isAfterDusk: true })).toEqual([]);
  });

  it('adds up the sections to push', () => {
    const stretches = [
      { startM: 0, endM: 30, riskBand: 0, isPushed: true },
      { startM: 30, endM: 2950, riskBand: 0, isPushed: false },
      { startM: 2950, endM: 3000, riskBand: 0, isPushed: true },
    ];

    expect(listMessages({ stretches })).toEqual([
      expect.stringContaining('push your bike for 80 m'),
    ]);
  });
});
