import { groupRings, joinRings } from './assemble-rings.ts';
import { indexNodeIds, MISSING_NODE } from './node-id-index.ts';
import type {
  NodeCoordinates,
  OsmExtract,
  OsmMultipolygon,
  OsmNode,
  OsmRestriction,
  OsmWay,
} from './osm-extract.ts';
import { isOneOf } from './osm-tags.ts';
import type { OsmElement, RelationElement, WayElement } from './read-osm-elements.ts';

type NodeIndexLookup = (nodeId: number) => number;

/** Collects elements in any order, then resolves the references between them. */
export class OsmExtractBuilder {
  private readonly nodeIds: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly nodes: OsmNode[] = [];
  private readonly ways: WayElement[] = [];
  private readonly areaRelations: RelationElement[] = [];
  private readonly restrictionRelations: RelationElement[] = [];
  private dataDate?: string;

  addElement(element: OsmElement): void {
    if (element.type === 'node') {
      const { id, lat, lon: lng, tags } = element;
      if (tags) this.nodes.push({ id, nodeIndex: this.nodeIds.length, lat, lng, tags });
      this.nodeIds.push(id);
      this.lats.push(lat);
      this.lngs.push(lng);
    } else if (element.type === 'way') {
      this.ways.push(element);
    } else if (element.type === 'relation') {
      const type = element.tags?.type;
      if (isOneOf(type, ['multipolygon', 'boundary'])) this.areaRelations.push(element);
      if (type?.startsWith('restriction')) this.restrictionRelations.push(element);
    } else if (element.osmosis_replication_timestamp > 0) {
      const date = new Date(element.osmosis_replication_timestamp * 1000);
      [this.dataDate] = date.toISOString().split('T');
    }
  }

  buildExtract(): OsmExtract {
    const findNodeIndex = indexNodeIds(this.nodeIds);
    const coordinates = { lats: new Float64Array(this.lats), lngs: new Float64Array(this.lngs) };
    return {
      coordinates,
      nodes: this.nodes,
      ways: this.ways.flatMap((way) => resolveWay(way, findNodeIndex)),
      multipolygons: this.assembleMultipolygons(coordinates, findNodeIndex),
      restrictions: this.restrictionRelations.map((each) =>
        resolveRestriction(each, findNodeIndex),
      ),
      dataDate: this.dataDate,
    };
  }

  private assembleMultipolygons(
    coordinates: NodeCoordinates,
    findNodeIndex: NodeIndexLookup,
  ): OsmMultipolygon[] {
    const memberIds = new Set(
      this.areaRelations.flatMap(({ members }) => members.map(({ ref }) => ref)),
    );
    const nodeIdsByWayId = new Map(
      this.ways.filter(({ id }) => memberIds.has(id)).map(({ id, refs }) => [id, refs]),
    );
    const assembleRings = (wayIds: number[]): number[][] =>
      joinRings(
        wayIds.map((id) => nodeIdsByWayId.get(id)).filter((nodeIds) => nodeIds !== undefined),
      ).flatMap((ring) => closeRing(ring.map(findNodeIndex)));

    return this.areaRelations
      .map((relation) => ({
        id: relation.id,
        tags: relation.tags ?? {},
        polygons: groupRings(
          coordinates,
          assembleRings(getMemberIds(relation, 'way', ['outer', ''])),
          assembleRings(getMemberIds(relation, 'way', ['inner'])),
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

function resolveRestriction(
  relation: RelationElement,
  findNodeIndex: NodeIndexLookup,
): OsmRestriction {
  return {
    fromWayIds: getMemberIds(relation, 'way', ['from']),
    viaNodeIndex: getMemberIds(relation, 'node', ['via']).map(findNodeIndex).at(0),
    viaWayIds: getMemberIds(relation, 'way', ['via']),
    toWayIds: getMemberIds(relation, 'way', ['to']),
    tags: relation.tags ?? {},
  };
}

/** An area that the extract cuts is closed along the cut. A line is never joined across a gap. */
function resolveWay({ id, refs, tags }: WayElement, findNodeIndex: NodeIndexLookup): OsmWay[] {
  if (!tags || refs.length < 2) return [];
  const nodeIndexes = refs.map(findNodeIndex);
  if (!nodeIndexes.includes(MISSING_NODE)) return [{ id, nodeIndexes, tags }];

  const isArea = refs[0] === refs.at(-1) && !tags.highway;
  const parts = isArea ? closeRing(nodeIndexes) : splitAtMissingNodes(nodeIndexes);
  return parts.map((part) => ({ id, nodeIndexes: part, tags }));
}

/** Returns the ring without its missing nodes, or no ring when fewer than three remain. */
function closeRing(nodeIndexes: number[]): number[][] {
  const corners = nodeIndexes.slice(0, -1).filter((index) => index !== MISSING_NODE);
  return corners.length < 3 ? [] : [[...corners, corners[0]]];
}

function splitAtMissingNodes(nodeIndexes: number[]): number[][] {
  const parts: number[][] = [[]];
  for (const index of nodeIndexes) {
    if (index === MISSING_NODE) parts.push([]);
    else parts[parts.length - 1].push(index);
  }
  return parts.filter((part) => part.length > 1);
}
