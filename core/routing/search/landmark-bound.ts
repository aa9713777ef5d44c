import type { StreetGraph } from '../../graph/street-graph.ts';
import type { CostModel } from '../costs/cost-model.ts';
import type { Anchor } from './snap-waypoints.ts';

/** A search reads only the landmarks that give the highest bounds at its origin. */
const ACTIVE_LANDMARK_COUNT = 6;

/** A lower bound on the cost from any node to a destination, by the triangle inequality. */
export class LandmarkBound {
  private readonly table: Uint16Array;
  private readonly rowWidth: number;
  private readonly unit: number;
  private readonly landmarks: { column: number; low: number; high: number }[];

  constructor(graph: StreetGraph, model: CostModel, originNode: number, goals: readonly Anchor[]) {
    const table = graph[`${model.mode}Landmarks`];
    const rowWidth = Math.round(table.length / graph.nodeIds.length);
    const unit = graph.metadata.landmarkUnits[model.mode] * model.boundScale;
    const approaches = goals.map(({ directedSegment, fraction }) => ({
      row: graph.directedStartNodes[directedSegment] * rowWidth,
      // Table values are rounded down, so a difference of two can be one unit too high.
      remainder: Math.floor((model.getCost(directedSegment) * fraction) / unit) - 1,
    }));

    // A node with table value `v` is at least max(low − v, v − high) units from the destination.
    const landmarks = Array.from({ length: rowWidth }, (_, column) => {
      const low = Math.min(...approaches.map((each) => table[each.row + column] + each.remainder));
      const high = Math.max(...approaches.map((each) => table[each.row + column] - each.remainder));
      const originValue = table[originNode * rowWidth + column];
      return { column, low, high, originBound: Math.max(low - originValue, originValue - high) };
    });
    this.landmarks = landmarks
      .sort((a, b) => b.originBound - a.originBound)
      .slice(0, ACTIVE_LANDMARK_COUNT);
    this.table = table;
    this.rowWidth = rowWidth;
    this.unit = unit;
  }

  getBound(node: number): number {
    const { table, landmarks } = this;
    const row = node * this.rowWidth;
    let bound = 0;
    for (let index = 0; index < landmarks.length; index++) {
      const { column, low, high } = landmarks[index];
      const value = table[row + column];
      if (low - value > bound) bound = low - value;
      if (value - high > bound) bound = value - high;
    }
    return bound * this.unit;
  }
}
