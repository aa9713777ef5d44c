import { offsetPoint } from '../geo/distance.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import { buildStreetGraph } from '../graph/build-street-graph.ts';
import type { StreetGraph } from '../graph/street-graph.ts';
import type { DirectedAttributes, NetworkSegment, StreetNetwork } from '../graph/street-network.ts';
import type { RouteRequest } from '../routing/route-request.ts';
import type { Route } from '../routing/route.ts';
import { Router } from '../routing/router.ts';

const GRID_ORIGIN: LatLng = { lat: 52.5, lng: 13.4 };

/** Metres east and north of a point in Berlin. */
type GridPosition = readonly [eastM: number, northM: number];

/** One segment. Streets whose paths start or end at the same position meet there. */
export interface TestStreet
  extends
    Partial<Omit<NetworkSegment, 'fromNode' | 'toNode' | 'points'>>,
    Partial<DirectedAttributes> {
  /** Positions, written as `'0,0 100,0 100,50'`. */
  path: string;
  isOneWay?: boolean;
}

type NetworkOptions = Partial<Omit<StreetNetwork, 'nodeCount' | 'segments'>>;

export function toGridPoint([eastM, northM]: GridPosition): LatLng {
  return offsetPoint(GRID_ORIGIN, eastM, northM);
}

export function parsePath(text: string): GridPosition[] {
  return text.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

/** A street is two-way, smooth, lit and calm unless it says otherwise. */
export function createTestNetwork(
  streets: readonly TestStreet[],
  options: NetworkOptions = {},
): StreetNetwork {
  const nodes = new Map<string, number>();
  const getNode = (position: GridPosition): number => {
    const node = nodes.get(String(position)) ?? nodes.size;
    nodes.set(String(position), node);
    return node;
  };

  const segments = streets.map((street): NetworkSegment => {
    const { path: pathText, isOneWay, isPushed, risk, reasons, signalCount, ...fields } = street;
    const path = parsePath(pathText);
    const attributes = {
      isPushed: isPushed ?? (street.wayKind === 'footway' || street.wayKind === 'steps'),
      risk: risk ?? 0.15,
      reasons: reasons ?? [],
      signalCount: signalCount ?? 0,
    };
    return {
      fromNode: getNode(path[0]),
      toNode: getNode(path[path.length - 1]),
      points: path.map(toGridPoint),
      wayKind: 'street',
      surface: 'smooth',
      lighting: 'lit',
      isRoundabout: false,
      treeCover: 0,
      forward: attributes,
      backward: isOneWay ? undefined : attributes,
      ...fields,
    };
  });
  return {
    nodeCount: nodes.size,
    segments,
    forbiddenPaths: [],
    hasElevation: streets.some(({ elevationsM }) => elevationsM !== undefined),
    hasTreeCover: streets.some(({ treeCover }) => treeCover !== undefined),
    drivingSide: 'right',
    ...options,
  };
}

export function createTestGraph(
  streets: readonly TestStreet[],
  options?: NetworkOptions,
): StreetGraph {
  return buildStreetGraph(createTestNetwork(streets, options));
}

export function createTestRouter(streets: readonly TestStreet[], options?: NetworkOptions): Router {
  return new Router(createTestGraph(streets, options));
}

/** Returns a Safe request from the first position of `path`, by way of the others, to the last. */
export function createGridRequest(path: string, options: Partial<RouteRequest> = {}): RouteRequest {
  const points = parsePath(path).map(toGridPoint);
  return {
    origin: points[0],
    stops: points.slice(1, -1),
    destination: points[points.length - 1],
    mode: 'safe',
    avoidUnpaved: false,
    ...options,
  };
}

/** Plans from the start of the first street to the end of the last. */
export function planTestRoute(
  streets: readonly TestStreet[],
  options?: Partial<RouteRequest>,
): Route {
  const [origin] = parsePath(streets[0].path);
  const [destination] = parsePath(streets[streets.length - 1].path).reverse();
  return createTestRouter(streets).planRoute(
    createGridRequest(`${origin} ${destination}`, options),
  );
}
