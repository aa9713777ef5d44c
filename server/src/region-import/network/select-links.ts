import FlatQueue from 'flatqueue';

import { isOneOf } from '../osm/osm-tags.ts';
import { Adjacency, getDirectionFrom, getOtherNode } from './adjacency.ts';
import { isRideable, type Link } from './link.ts';

// Costs are weighted metres, between those of the Fast and the Safe mode.
const RISK_WEIGHT = 3;
const PUSHED_WEIGHT = 5;
const STEPS_WEIGHT = 12;
const MIN_SAVED_COST = 150;

const ACCESS_ROAD_SERVICES = ['driveway', 'parking_aisle', 'drive-through', 'emergency_access'];

interface Visit {
  node: number;
  startNode: number;
  cost: number;
  arrival?: { link: Link; from: Visit };
}

/** A path of optional links between two nodes of the selected network. */
interface Shortcut {
  fromNode: number;
  toNode: number;
  cost: number;
  links: Link[];
}

/**
 * Keeps every street and rideable path. Pavements, steps, driveways, squares and ferries are
 * optional: they stay only where they connect two kept nodes at a clearly lower cost.
 */
export function selectLinks(links: Link[]): Link[] {
  const selected = new Set(links.filter((link) => !isOptional(link)));
  const network = new Adjacency(selected);

  // Steps come last, so that they never displace the ramp that a cargo bike needs.
  for (const allowsSteps of [false, true]) {
    const candidates = links.filter(
      (link) => !selected.has(link) && (allowsSteps || !isSteps(link)),
    );
    const shortcuts = findShortcuts(network, candidates)
      .filter((shortcut) => shortcut.links.some(isSteps) === allowsSteps)
      .sort((a, b) => a.cost - b.cost);

    for (const shortcut of shortcuts) {
      if (isRedundant(network, shortcut)) continue;
      for (const link of shortcut.links.filter((each) => !selected.has(each))) {
        selected.add(link);
        network.addEdge(link);
      }
    }
  }
  return links.filter((link) => selected.has(link));
}

function isOptional(link: Link): boolean {
  const { service, area } = link.way.tags;
  const { name, wayKind } = link.profile.properties;
  const isAccessRoad = !name && isOneOf(service, ACCESS_ROAD_SERVICES);
  return !isRideable(link) || isAccessRoad || area === 'yes' || wayKind === 'ferry';
}

function isSteps(link: Link): boolean {
  return link.profile.properties.wayKind === 'steps';
}

function getCost(link: Link): number {
  if (!isRideable(link)) return link.lengthM * (isSteps(link) ? STEPS_WEIGHT : PUSHED_WEIGHT);
  const risk = Math.max(link.profile.forward?.risk ?? 0, link.profile.backward?.risk ?? 0);
  return link.lengthM * (1 + RISK_WEIGHT * risk);
}

/** Grows paths of candidates from all network nodes at once. Two paths that meet are a shortcut. */
function findShortcuts(network: Adjacency<Link>, candidates: Link[]): Shortcut[] {
  const adjacency = new Adjacency(candidates);
  const startNodes = adjacency.listNodes().filter((node) => network.getEdges(node).length > 0);
  const visits = new Map<number, Visit>();
  for (const visit of visitNodes(adjacency, startNodes, () => true)) visits.set(visit.node, visit);

  return candidates.flatMap((link) => {
    const from = visits.get(link.fromNode);
    const to = visits.get(link.toNode);
    if (!from || !to || from.startNode === to.startNode) return [];
    return {
      fromNode: from.startNode,
      toNode: to.startNode,
      cost: from.cost + getCost(link) + to.cost,
      links: traceLinks(from).concat(link, traceLinks(to)),
    };
  });
}

function traceLinks(visit: Visit): Link[] {
  const links: Link[] = [];
  for (let { arrival } = visit; arrival; { arrival } = arrival.from) links.push(arrival.link);
  return links;
}

function isRedundant(network: Adjacency<Link>, { fromNode, toNode, cost }: Shortcut): boolean {
  const maxCost = cost + MIN_SAVED_COST;
  return hasPath(network, fromNode, toNode, maxCost) && hasPath(network, toNode, fromNode, maxCost);
}

function hasPath(
  network: Adjacency<Link>,
  fromNode: number,
  toNode: number,
  maxCost: number,
): boolean {
  for (const { node, cost } of visitNodes(network, [fromNode], isOpenFrom)) {
    if (cost > maxCost) return false;
    if (node === toNode) return true;
  }
  return false;
}

function isOpenFrom(link: Link, node: number): boolean {
  return link.profile[getDirectionFrom(link, node)] !== undefined;
}

/** Yields each reachable node once, in order of cost (Dijkstra's algorithm). */
function* visitNodes(
  adjacency: Adjacency<Link>,
  startNodes: number[],
  canLeave: (link: Link, node: number) => boolean,
): Generator<Visit> {
  const visitedNodes = new Set<number>();
  const queue = new FlatQueue<Visit>();
  for (const node of startNodes) queue.push({ node, startNode: node, cost: 0 }, 0);

  for (let from = queue.pop(); from; from = queue.pop()) {
    if (visitedNodes.has(from.node)) continue;
    visitedNodes.add(from.node);
    yield from;
    for (const link of adjacency.getEdges(from.node)) {
      const node = getOtherNode(link, from.node);
      if (visitedNodes.has(node) || !canLeave(link, from.node)) continue;
      const cost = from.cost + getCost(link);
      queue.push({ node, startNode: from.startNode, cost, arrival: { link, from } }, cost);
    }
  }
}
