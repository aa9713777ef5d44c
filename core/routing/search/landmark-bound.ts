import type { StreetGraph } from '../../graph/street-graph.ts';
import type { CostModel } from '../costs/cost-model.ts';
import type { Anchor } from './anchors.ts';

/** A search reads only the columns that give the highest bounds at its origin. */
const ACTIVE_COLUMN_COUNT = 8;

/** A lower bound on the cost from any node to a destination, by the triangle inequality. */
export class LandmarkBound {
  private readonly table: Uint16Array;
  private readonly rowWidth: number;
  private readonly unit: number;
  private readonly columns: Int32Array;
  /** The value that the destination would have in each of `columns`. */
  private readonly goalValues: Int32Array;

  constructor(graph: StreetGraph, model: CostModel, originNode: number, goals: readonly Anchor[]) {
    const table = graph[`${model.mode}Landmarks`];
    const rowWidth = Math.round(table.length / graph.nodeIds.length);
    const unit = graph.metadata.landmarkUnits[model.mode] * model.boundScale;
    const approaches = goals.map(({ directedSegment, fraction }) => ({
      row: graph.directedStartNodes[directedSegment] * rowWidth,
      // Table values are rounded, so the difference of two can be one unit too high.
      remainder: Math.floor((model.getCost(directedSegment) * fraction) / unit) - 1,
    }));

    const ranking = [];
    for (let column = 0; column < rowWidth; column++) {
      const values = approaches.map(({ row, remainder }) => table[row + column] - remainder);
      const goalValue = Math.max(...values);
      ranking.push({ column, goalValue, bound: table[originNode * rowWidth + column] - goalValue });
    }
    const active = ranking.sort((a, b) => b.bound - a.bound).slice(0, ACTIVE_COLUMN_COUNT);

    this.table = table;
    this.rowWidth = rowWidth;
    this.unit = unit;
    this.columns = new Int32Array(active.map(({ column }) => column));
    this.goalValues = new Int32Array(active.map(({ goalValue }) => goalValue));
  }

  getBound(node: number): number {
    const { table, columns, goalValues } = this;
    const row = node * this.rowWidth;
    let bound = 0;
    for (let index = columns.length - 1; index >= 0; index--) {
      const difference = table[row + columns[index]] - goalValues[index];
      if (difference > bound) bound = difference;
    }
    return bound * this.unit;
  }
}
