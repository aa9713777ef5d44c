import { flatMap } from 'es-toolkit';

import { isOneOf } from '../osm/osm-tags.ts';
import { LinkSearch } from './link-search.ts';
import { isRideable, type Link } from './link.ts';

// Costs are weighted metres, between those of the Fast and the Safe mode.
const RISK_WEIGHT = 3;
const PUSHED_WEIGHT = 6;
const STEPS_WEIGHT = 12;
const MIN_SAVED_COST = 200;

const ACCESS_ROAD_SERVICES = ['driveway', 'parking_aisle', 'drive-through', 'emergency_access'];

/** A path of optional links between two vertices of the selected network. */
interface Shortcut {
  fromVertex: number;
  toVertex: number;
  cost: number;
  linkIndexes: number[];
}

/**
 * Keeps every street and rideable path. Pavements, steps, driveways, squares and ferries are
 * optional: they stay only where they connect two kept nodes at a clearly lower cost.
 */
export function selectLinks(links: Link[]): Link[] {
  const search = new LinkSearch(links, getLinkCost);
  const selectedArcs = new Uint8Array(links.length * 2);

  function selectLink(index: number): void {
    if (links[index].profile.forward) selectedArcs[index * 2] = 1;
    if (links[index].profile.backward) selectedArcs[index * 2 + 1] = 1;
  }

  function isSelected(index: number): boolean {
    return selectedArcs[index * 2] === 1 || selectedArcs[index * 2 + 1] === 1;
  }

  function isTwoWay(index: number): boolean {
    return selectedArcs[index * 2] === 1 && selectedArcs[index * 2 + 1] === 1;
  }

  function isRedundant({ fromVertex, toVertex, cost }: Shortcut): boolean {
    const maxCost = cost + MIN_SAVED_COST;
    const hasPath = (startVertex: number, goalVertex: number): boolean =>
      search.runSearch([startVertex], selectedArcs, { goalVertex, maxCost });
    if (!hasPath(fromVertex, toVertex)) return false;
    return search.tracePath(toVertex).linkIndexes.every(isTwoWay) || hasPath(toVertex, fromVertex);
  }

  links.forEach((link, index) => {
    if (!isOptional(link)) selectLink(index);
  });
  // Steps come last, so that they never displace the ramp that a cargo bike needs.
  for (const hasSteps of [false, true]) {
    const isCandidate = (index: number): boolean =>
      !isSelected(index) && (hasSteps || !isSteps(links[index]));
    const shortcuts = [...findShortcuts(search, links, isSelected, isCandidate)]
      .filter(({ linkIndexes }) => linkIndexes.some((index) => isSteps(links[index])) === hasSteps)
      // Most are redundant from the start, and are tested faster while still in link order.
      .filter((shortcut) => !isRedundant(shortcut))
      .sort((a, b) => a.cost - b.cost);
    for (const shortcut of shortcuts) {
      if (!isRedundant(shortcut)) shortcut.linkIndexes.forEach(selectLink);
    }
  }
  return links.filter((_, index) => isSelected(index));
}

/** Grows paths of candidates from the whole selected network. Two paths that meet are a shortcut. */
function* findShortcuts(
  search: LinkSearch,
  links: Link[],
  isSelected: (linkIndex: number) => boolean,
  isCandidate: (linkIndex: number) => boolean,
): Generator<Shortcut> {
  const linkIndexes = links.map((_, index) => index);
  const candidates = linkIndexes.filter(isCandidate);
  const candidateArcs = new Uint8Array(links.length * 2);
  for (const index of candidates) candidateArcs[index * 2] = candidateArcs[index * 2 + 1] = 1;
  search.runSearch(
    flatMap(linkIndexes.filter(isSelected), (index) => search.getLinkVertices(index)),
    candidateArcs,
  );

  for (const index of candidates) {
    const [from, to] = search.getLinkVertices(index);
    const cost = search.getCost(from) + search.linkCosts[index] + search.getCost(to);
    if (cost === Infinity) continue;
    const [head, tail] = [search.tracePath(from), search.tracePath(to)];
    if (head.startVertex === tail.startVertex) continue;
    yield {
      fromVertex: head.startVertex,
      toVertex: tail.startVertex,
      cost,
      linkIndexes: head.linkIndexes.concat(index, tail.linkIndexes),
    };
  }
}

function isOptional(link: Link): boolean {
  if (!isRideable(link)) return true;
  const { service, area } = link.way.tags;
  const { name, wayKind } = link.profile.properties;
  const isAccessRoad = !name && isOneOf(service, ACCESS_ROAD_SERVICES);
  return isAccessRoad || area === 'yes' || wayKind === 'ferry';
}

function isSteps(link: Link): boolean {
  return link.profile.properties.wayKind === 'steps';
}

function getLinkCost(link: Link): number {
  if (!isRideable(link)) return link.lengthM * (isSteps(link) ? STEPS_WEIGHT : PUSHED_WEIGHT);
  const risk = Math.max(link.profile.forward?.risk ?? 0, link.profile.backward?.risk ?? 0);
  return link.lengthM * (1 + RISK_WEIGHT * risk);
}
