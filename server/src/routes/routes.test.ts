import { randomUUID } from 'node:crypto';

import { sum } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import { getPointAtOffset, measurePolyline, slicePolyline } from '../../../core/geo/polyline.ts';
import { ROUTE_MODES } from '../../../core/routing/route-request.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import type { RouteDto } from './dto/route.dto.ts';

const ORIGIN = { lat: 60.1655, lng: 24.9395 };
const DESTINATION = { lat: 60.1782, lng: 24.9505 };

const server = setUpTestServer({ hasSampleRegion: true });

const postRoute = (fields: object) =>
  server.request.post('/v1/routes').send({
    origin: ORIGIN,
    destination: DESTINATION,
    mode: 'safe',
    avoidUnpaved: false,
    ...fields,
  });

const planRoute = async (fields: object = {}): Promise<RouteDto> =>
  (await postRoute(fields).expect(200)).body;

describe('POST /v1/routes', () => {
  it.each(ROUTE_MODES)('plans a %s route for a guest on real streets', async (mode) => {
    const route = await planRoute({ mode });

    expect(measureDistanceM(route.polyline[0], ORIGIN)).toBeLessThan(60);
    expect(measureDistanceM(route.polyline[route.polyline.length - 1], DESTINATION)).toBeLessThan(
      60,
    );
    expect(sum(route.riskBandsM)).toBe(route.distanceM);
    expect(route.elevationProfile.at(-1)?.distM).toBe(route.distanceM);
  });

  it('gives Safe a higher score and a longer time than Fast', async () => {
    const destination = { lat: 60.1742, lng: 24.9505 };
    const safe = await planRoute({ destination });
    const fast = await planRoute({ destination, mode: 'fast' });
    expect(safe.safetyScore).toBeGreaterThan(fast.safetyScore);
    expect(safe.durationS).toBeGreaterThan(fast.durationS);
  });

  it('replans without a stretch of an earlier route', async () => {
    const polyline = slicePolyline(measurePolyline((await planRoute()).polyline), 600, 900);
    const route = await planRoute({ avoidedStretches: [{ polyline }] });
    expect(route.polyline).not.toEqual(expect.arrayContaining(polyline.slice(1, -1)));
  });

  it('treats null like an absent optional field', async () => {
    const nulls = {
      departAt: null,
      stops: null,
      bikeType: null,
      avoidedStretches: null,
      heading: null,
    };
    const reversed = { origin: DESTINATION, destination: ORIGIN };
    expect(await planRoute({ ...reversed, ...nulls })).toEqual(await planRoute(reversed));
  });

  it.each([
    ['a destination', { destination: { lat: 48.85, lng: 2.35 } }],
    ['a stop', { stops: [{ lat: -90, lng: 180 }] }],
  ])('answers OUTSIDE_COVERAGE for %s outside every region', async (_, fields) => {
    expect((await postRoute(fields).expect(422)).body.code).toBe('OUTSIDE_COVERAGE');
  });

  it.each([
    ['origin', undefined],
    ['origin', [ORIGIN]],
    ['destination', { lat: 91, lng: 0 }],
    ['mode', 'scenic'],
    ['avoidUnpaved', 'yes'],
    ['departAt', 'tonight'],
    ['departAt', '2026-02-03T12:00:00'],
    ['departAt', '2026-02-30T12:00:00Z'],
    ['stops', Array(6).fill(ORIGIN)],
    ['stops', [[]]],
    ['stops', [null]],
    ['heading', -1],
    ['avoidedStretches', [{ polyline: [ORIGIN] }]],
    ['avoidedStretches', Array(21).fill({ polyline: [ORIGIN, DESTINATION] })],
  ])('refuses an invalid %s by name (case %#)', async (field, value) => {
    expect((await postRoute({ [field]: value }).expect(400)).body.message).toContain(field);
  });
});

describe('reported hazards', () => {
  it('raises the risk of a street once two other riders confirm construction on it', async () => {
    const before = await planRoute({ mode: 'fast' });
    const point = getPointAtOffset(measurePolyline(before.polyline), 300);
    const path = `/v1/hazards/${randomUUID()}`;
    const reporter = await server.createRider();
    await reporter.request
      .put(path)
      .send({ type: 'construction', ...point })
      .expect(200);
    for (const voter of [await server.createRider(), await server.createRider()]) {
      await voter.request.put(`${path}/vote`).send({ vote: 'confirm' }).expect(200);
    }

    await expect
      .poll(async () => (await planRoute({ mode: 'fast' })).riskBandsM, { timeout: 10_000 })
      .not.toEqual(before.riskBandsM);
  });
});
