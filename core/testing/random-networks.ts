import fc from 'fast-check';

import type { DirectedSegment, StreetNetwork } from '../graph/street-network.ts';
import { BIKE_TYPES, ROUTE_MODES, type RouteRequest } from '../routing/route-request.ts';
import { createTestNetwork, toGridPoint } from './street-networks.ts';

const NODES_PER_SIDE = 6;
const BLOCK_LENGTH_M = 200;
const GRID_LENGTH_M = (NODES_PER_SIDE - 1) * BLOCK_LENGTH_M;

const GRID_LINES = Array.from({ length: NODES_PER_SIDE }, (_, index) => index * BLOCK_LENGTH_M);
const GRID_SIDES = GRID_LINES.flatMap((line) =>
  GRID_LINES.slice(1).flatMap((end) => [
    [end - BLOCK_LENGTH_M, line, end, line],
    [line, end - BLOCK_LENGTH_M, line, end],
  ]),
);

/** Yields `usual` four times in five. */
const mostly = <const Value>(usual: Value, ...others: Value[]): fc.Arbitrary<Value> =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, fc.constantFrom(...others));

const percentage = fc.integer({ min: 0, max: 100 }).map((value) => value / 100);

const attributes = fc.record({
  isPushed: mostly(false, true),
  risk: percentage,
  reasons: fc.constant([]),
  signalCount: mostly(0, 1, 2),
});

const street = fc.record({
  bendM: fc.integer({ min: -60, max: 60 }),
  wayKind: mostly('street', 'cycleway', 'steps', 'ferry'),
  surface: mostly('smooth', 'rough', 'unpaved'),
  lighting: mostly('lit', 'unlit', 'unlit-park'),
  treeCover: percentage,
  crestM: fc.integer({ min: -10, max: 10 }),
  ferryDurationS: fc.integer({ min: 5, max: 300 }),
  forward: attributes,
  backward: fc.option(attributes, { nil: undefined }),
});

/** A forbidden path is a walk; each number chooses among the segments that can come next. */
const walk = fc.array(fc.nat(), { minLength: 2, maxLength: 4 });

/** A street grid with random attributes and turn restrictions. A segment's name is its index. */
export const randomNetwork: fc.Arbitrary<StreetNetwork> = fc
  .record({
    streets: fc.array(street, { minLength: GRID_SIDES.length, maxLength: GRID_SIDES.length }),
    walks: fc.array(walk, { minLength: 60, maxLength: 120 }),
    drivingSide: fc.constantFrom('left', 'right'),
  })
  .map(({ streets, walks, drivingSide }) => {
    const network = createTestNetwork(
      streets.map(({ bendM, crestM, ...fields }, index) => {
        const [x1, y1, x2, y2] = GRID_SIDES[index];
        const path = `${x1},${y1} ${(x1 + x2) / 2 + bendM},${(y1 + y2) / 2 + bendM} ${x2},${y2}`;
        const elevationsM = [x1 / 50, x1 / 50 + crestM, x2 / 50];
        return { ...fields, path, elevationsM, name: String(index) };
      }),
      { drivingSide },
    );
    const paths = walks.map((choices) => followWalk(network, choices));
    return { ...network, forbiddenPaths: paths.filter((path) => path.length >= 2) };
  });

const coordinate = fc.oneof(fc.constantFrom(...GRID_LINES), fc.nat(GRID_LENGTH_M));

/** One point in four is a junction. */
export const randomPoint = fc.tuple(coordinate, coordinate).map(toGridPoint);

export const randomRequest: fc.Arbitrary<RouteRequest> = fc.record({
  origin: randomPoint,
  destination: randomPoint,
  stops: fc.array(randomPoint, { maxLength: 2 }),
  mode: fc.constantFrom(...ROUTE_MODES),
  avoidUnpaved: mostly(false, true),
  bikeType: fc.constantFrom(...BIKE_TYPES),
  departAt: fc.constantFrom(undefined, '2026-06-01T12:00:00Z', '2026-12-01T22:00:00Z'),
  heading: fc.option(fc.nat(359), { nil: undefined, freq: 2 }),
});

function followWalk({ segments }: StreetNetwork, choices: number[]): DirectedSegment[] {
  const allMoves = segments.flatMap(({ fromNode, toNode, backward }, segmentIndex) => [
    { segmentIndex, isForward: true, start: fromNode, end: toNode },
    ...(backward ? [{ segmentIndex, isForward: false, start: toNode, end: fromNode }] : []),
  ]);
  const path: DirectedSegment[] = [];
  let moves = allMoves;
  for (const choice of choices) {
    if (moves.length === 0) break;
    const { segmentIndex, isForward, end } = moves[choice % moves.length];
    path.push({ segmentIndex, isForward });
    moves = allMoves.filter(({ start }) => start === end);
  }
  return path;
}
