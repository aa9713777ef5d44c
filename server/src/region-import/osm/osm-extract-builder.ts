import { groupRings, joinRings } from './assemble-rings.ts';
import { indexNodeIds, MISSING_NODE } from './node-id-index.ts';
import { NumberList } from './number-list.ts';
import type {
  NodeCoordinates,
  OsmExtract,
  OsmMultipolygon,
  OsmNode,
  OsmRestriction,
  OsmWay,
} from './osm-extract.ts';
import { isOneOf, type OsmTags } from './osm-tags.ts';
import type { NodeElement, OsmElement, RelationElement, WayElement } from './read-osm-elements.ts';

const NO_TAGS: OsmTags = {};

/** Resolves the references between elements as they arrive. Nodes must come first. */
export class OsmExtractBuilder {
  private readonly nodeIds = new NumberList();
  private readonly lats = new NumberList();
  private readonly lngs = new NumberList();
  private readonly nodes: OsmNode[] = [];
  /** Includes the ways without tags, and negative indexes for missing nodes. */
  private readonly ways: OsmWay[] = [];
  private readonly taggedWays: OsmWay[] = [];
  private readonly areaRelations: RelationElement[] = [];
  private readonly restrictions: OsmRestriction[] = [];
  private readonly sharedTags = new Map<string, OsmTags>();
  private findNodeIndex?: (nodeId: number) => number;
  private dataDate?: string;

  addElement(element: OsmElement): void {
    if (element.type === 'node') {
      this.addNode(element);
    } else if (element.type === 'way') {
      this.addWay(element);
    } else if (element.type === 'relation') {
      const type = element.tags?.type;
      if (isOneOf(type, ['multipolygon', 'boundary'])) this.areaRelations.push(element);
      if (type?.startsWith('restriction')) this.addRestriction(element);
    } else if (element.osmosis_replication_timestamp > 0) {
      const date = new Date(element.osmosis_replication_timestamp * 1000);
      [this.dataDate] = date.toISOString().split('T');
    }
  }

  buildExtract(): OsmExtract {
    const coordinates = { lats: this.lats.getValues(), lngs: this.lngs.getValues() };
    return {
      coordinates,
      nodes: this.nodes,
      ways: this.taggedWays,
      multipolygons: this.assembleMultipolygons(coordinates),
      restrictions: this.restrictions,
      dataDate: this.dataDate,
    };
  }

  private addNode({ id, lat, lon: lng, tags }: NodeElement): void {
    if (this.findNodeIndex) throw new Error('a node follows a way; sort the file with osmium sort');
    const nodeIndex = this.nodeIds.length;
    if (tags) this.nodes.push({ id, nodeIndex, lat, lng, tags: this.shareTags(tags) });
    this.nodeIds.addValue(id);
    this.lats.addValue(lat);
    this.lngs.addValue(lng);
  }

  private addWay({ id, refs, tags }: WayElement): void {
    if (refs.length < 2) return;
    const way = {
      id,
      nodeIndexes: this.resolveNodes(refs),
      tags: tags ? this.shareTags(tags) : NO_TAGS,
    };
    this.ways.push(way);
    if (tags) this.taggedWays.push(...removeMissingNodes(way));
  }

  /** Returns one object for equal tags. Addresses rarely repeat, nor do names except a street's. */
  private shareTags(tags: OsmTags): OsmTags {
    if (tags['addr:housenumber'] || (tags.name && !tags.highway)) return tags;
    const key = JSON.stringify(tags);
    const shared = this.sharedTags.get(key);
    if (!shared) this.sharedTags.set(key, tags);
    return shared ?? tags;
  }

  private addRestriction(relation: RelationElement): void {
    this.restrictions.push({
      fromWayIds: getMemberIds(relation, 'way', ['from']),
      viaNodeIndex: this.resolveNodes(getMemberIds(relation, 'node', ['via'])).at(0),
      viaWayIds: getMemberIds(relation, 'way', ['via']),
      toWayIds: getMemberIds(relation, 'way', ['to']),
      tags: relation.tags ?? NO_TAGS,
    });
  }

  /** Each missing node gets its own negative index, so that ways can still be joined at it. */
  private resolveNodes(nodeIds: number[]): number[] {
    const findNodeIndex = (this.findNodeIndex ??= indexNodeIds(this.nodeIds.getValues()));
    return nodeIds.map((nodeId) => {
      const index = findNodeIndex(nodeId);
      return index === MISSING_NODE ? MISSING_NODE - Math.abs(nodeId) : index;
    });
  }

  private assembleMultipolygons(coordinates: NodeCoordinates): OsmMultipolygon[] {
    const memberIds = new Set(
      this.areaRelations.flatMap(({ members }) => members.map(({ ref }) => ref)),
    );
    const memberWays = new Map(
      this.ways.filter(({ id }) => memberIds.has(id)).map((way) => [way.id, way.nodeIndexes]),
    );
    const assembleRings = (relation: RelationElement, roles: string[]): number[][] => {
      const ways = getMemberIds(relation, 'way', roles).map((id) => memberWays.get(id));
      return joinRings(ways.filter((way) => way !== undefined)).flatMap(closeRing);
    };

    return this.areaRelations
      .map((relation) => ({
        id: relation.id,
        tags: relation.tags ?? NO_TAGS,
        polygons: groupRings(
          coordinates,
          assembleRings(relation, ['outer', '']),
          assembleRings(relation, ['inner']),
        ),
      }))
      .filter(({ polygons }) => polygons.length > 0);
  }
}

function getMemberIds({ members }: RelationElement, type: string, roles: string[]): number[] {
  return members
    .filter((member) => member.type === type && roles.includes(member.role))
    .map(({ ref }) => ref);
}

function isPresent(nodeIndex: number): boolean {
  return nodeIndex >= 0;
}

/** An area that the extract cuts is closed along the cut. A line is never joined across a gap. */
function removeMissingNodes(way: OsmWay): OsmWay[] {
  const { id, nodeIndexes, tags } = way;
  if (nodeIndexes.every(isPresent)) return [way];

  const isArea = nodeIndexes[0] === nodeIndexes.at(-1) && !tags.highway;
  const parts = isArea ? closeRing(nodeIndexes) : splitAtMissingNodes(nodeIndexes);
  return parts.map((part) => ({ id, nodeIndexes: part, tags }));
}

/** Returns the ring without its missing nodes, or no ring when fewer than three remain. */
function closeRing(nodeIndexes: number[]): number[][] {
  const corners = nodeIndexes.slice(0, -1).filter(isPresent);
  return corners.length < 3 ? [] : [[...corners, corners[0]]];
}

function splitAtMissingNodes(nodeIndexes: number[]): number[][] {
  const parts: number[][] = [[]];
  for (const index of nodeIndexes) {
    if (isPresent(index)) parts[parts.length - 1].push(index);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}
