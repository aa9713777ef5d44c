import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { measurePolyline } from '../geo/polyline.ts';
import { MAX_AVOIDED_STRETCH_COUNT } from '../routing/route-request.ts';
import { createGridFixes, parseGridPoints } from '../testing/guided-rides.ts';
import { createGridRequest, createTestRouter } from '../testing/street-networks.ts';
import { updateMotion } from './motion.ts';
import { avoidWayAhead, createRerouteRequest } from './reroute-request.ts';

const router = createTestRouter([
  { path: '0,0 0,300', name: 'West Street' },
  { path: '0,300 0,600', name: 'West Street' },
  { path: '0,300 100,300', name: 'South Link' },
  { path: '100,300 100,620', name: 'East Street' },
  { path: '100,620 0,620 0,600', name: 'North Link' },
]);
const line = measurePolyline(parseGridPoints('0,0 0,300 0,600'));

const getMotion = (path) => createGridFixes(path).reduce(updateMotion, undefined);
const listStreetNames = (request) => router.planRoute(request).steps.map((step) => step.streetName);

describe('createRerouteRequest', () => {
  it('gives a route that follows the heading, although turning back is shorter', () => {
    const motion = getMotion('100,280 100,312');

    const request = createRerouteRequest(createGridRequest('0,0 0,600'), motion, 0);

    expect(listStreetNames(request)).toContain('North Link');
  });

  it('keeps the mode and options', () => {
    const options = { mode: 'flat', avoidUnpaved: true, bikeType: 'cargo' };
    const request = createGridRequest('0,0 0,600', options);

    expect(createRerouteRequest(request, getMotion('0,0 50,0'), 0)).toMatchObject(options);
  });

  it.each([
    [1, parseGridPoints('0,400')],
    [0, []],
  ])('keeps the last %i of the stops', (unvisitedStopCount, expected) => {
    const request = createGridRequest('0,0 0,100 0,400 0,600');

    const { stops } = createRerouteRequest(request, getMotion('0,0 50,0'), unvisitedStopCount);

    expect(stops).toEqual(expected);
  });
});

describe('avoidWayAhead', () => {
  it('gives a route around the segment ahead', () => {
    const request = avoidWayAhead(createGridRequest('0,350 0,600', { heading: 0 }), line, 350);

    expect(listStreetNames(request)).toContain('East Street');
  });

  it('stays within the limit of a request', () => {
    const avoidedStretches = range(MAX_AVOIDED_STRETCH_COUNT).map(() => ({ polyline: [] }));

    const request = avoidWayAhead(createGridRequest('0,0 0,600', { avoidedStretches }), line, 0);

    expect(request.avoidedStretches).toHaveLength(MAX_AVOIDED_STRETCH_COUNT);
  });
});
