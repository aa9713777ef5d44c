const NO_SOURCE = -1;

/** Rows that are consecutive in both a source graph and the graph being assembled. */
interface RowRun {
  source: number;
  sourceRow: number;
  targetRow: number;
  rowCount: number;
}

/** Chooses the nodes or segments of a new graph from source graphs, by region-wide id. */
export class RowSelection {
  /** The new row of each selected id. This and the next two are set by `numberRows`. */
  readonly targetRows: Uint32Array;
  readonly runs: RowRun[] = [];
  rowCount = 0;
  private readonly sources: Int16Array;
  private readonly sourceRows: Uint32Array;

  constructor(idCount: number) {
    this.targetRows = new Uint32Array(idCount);
    this.sources = new Int16Array(idCount).fill(NO_SOURCE);
    this.sourceRows = new Uint32Array(idCount);
  }

  /** Replaces an earlier selection of `id`. */
  selectRow(id: number, source: number, sourceRow: number): void {
    this.sources[id] = source;
    this.sourceRows[id] = sourceRow;
  }

  isSelectedFrom(id: number, source: number): boolean {
    return this.sources[id] === source;
  }

  /** Numbers the selected rows in the order of their ids. Call it once. */
  numberRows(): void {
    const { sources, sourceRows, targetRows } = this;
    let run: RowRun | undefined;
    for (let id = 0; id < sources.length; id++) {
      const source = sources[id];
      if (source === NO_SOURCE) continue;
      if (run?.source !== source || run.sourceRow + run.rowCount !== sourceRows[id]) {
        run = { source, sourceRow: sourceRows[id], targetRow: this.rowCount, rowCount: 0 };
        this.runs.push(run);
      }
      run.rowCount++;
      targetRows[id] = this.rowCount++;
    }
  }
}
