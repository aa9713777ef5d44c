import { createFakeRoute } from '../../../../test/fakes/fake-router.ts';
import { compareRoutes } from './compare-routes.ts';

const fastRoute = createFakeRoute({ mode: 'fast', busyRoadM: 1700, climbM: 40, shadePct: 12 });

const getMessage = (fields, units = 'km') =>
  compareRoutes(createFakeRoute(fields), fastRoute, units).message;

describe('compareRoutes', () => {
  it.each([
    [1600, '100 m less on busy roads than the fast route'],
    [1601, 'Similar to the fast route'],
    [1900, 'Similar to the fast route'],
  ])('words %i m of busy road on Safe against 1700 m as "%s"', (busyRoadM, expected) => {
    expect(getMessage({ busyRoadM })).toBe(expected);
  });

  it('uses the rider’s units', () => {
    expect(getMessage({ busyRoadM: 90 }, 'mi')).toMatch(/^1\.0 mi less/);
  });

  it('states the busy roads of Fast', () => {
    expect(getMessage(fastRoute)).toBe('1.7 km on busy roads');
  });

  it('states the climb that Flat saves', () => {
    expect(getMessage({ mode: 'flat', climbM: 15 })).toBe('25 m less climbing than the fast route');
  });

  it('shows the shade of Cool beside that of Fast', () => {
    expect(getMessage({ mode: 'cool', shadePct: 46 })).toBe(
      '46% under trees, 12% on the fast route',
    );
  });

  it.each([
    [{ mode: 'flat', elevationProfile: [] }, 'No elevation data for this area'],
    [{ mode: 'cool', shadePct: undefined }, 'No tree data for this area'],
  ])('claims no gain for %j', (fields, expected) => {
    expect(getMessage(fields)).toBe(expected);
  });

  it('claims no similarity when Fast failed to load', () => {
    expect(compareRoutes(createFakeRoute(), undefined, 'km').message).toBe(
      'No busy roads on this route',
    );
  });
});
