/** Terrain features much shorter than this are treated as noise from buildings and trees. */
const SMOOTHING_LENGTH_M = 70;
/** Shorter edges count as this long, which bounds the number of iterations. */
const MIN_EDGE_LENGTH_M = 10;
const TOLERANCE_M = 0.005;
const NO_EDGE = -1;

/**
 * Smooths heights along a graph. Each vertex settles at the weighted mean of its measured height
 * and its neighbours' heights, so a vertex without a measurement is interpolated linearly.
 */
export class ElevationMesh {
  private readonly measuredHeightsM: number[] = [];
  /** The length of street that each measurement represents. */
  private readonly measurementWeights: number[] = [];
  // The edges of a vertex form a linked list, to avoid an array for each of a million vertices.
  private readonly firstEdges: number[] = [];
  private readonly nextEdges: number[] = [];
  private readonly edgeTargets: number[] = [];
  private readonly edgeWeights: number[] = [];

  addVertex(): number {
    this.measuredHeightsM.push(NaN);
    this.measurementWeights.push(0);
    return this.firstEdges.push(NO_EDGE) - 1;
  }

  addMeasurement(vertex: number, heightM: number, lengthM: number): void {
    this.measuredHeightsM[vertex] = heightM;
    this.measurementWeights[vertex] += lengthM;
  }

  connectVertices(a: number, b: number, lengthM: number): void {
    const weight = SMOOTHING_LENGTH_M ** 2 / Math.max(lengthM, MIN_EDGE_LENGTH_M);
    this.addEdge(a, b, weight);
    this.addEdge(b, a, weight);
  }

  /** Returns the height of each vertex (Gauss-Seidel); NaN if it is connected to no measurement. */
  solveHeights(): Float64Array {
    const heightsM = new Float64Array(this.measuredHeightsM);
    const isStale = new Uint8Array(heightsM.length).fill(1);
    while (isStale.includes(1)) {
      for (let vertex = 0; vertex < heightsM.length; vertex++) {
        if (!isStale[vertex]) continue;
        isStale[vertex] = 0;
        const heightM = this.computeMeanHeightM(vertex, heightsM);
        if (Number.isNaN(heightM) || Math.abs(heightM - heightsM[vertex]) < TOLERANCE_M) continue;

        heightsM[vertex] = heightM;
        for (let edge = this.firstEdges[vertex]; edge !== NO_EDGE; edge = this.nextEdges[edge]) {
          isStale[this.edgeTargets[edge]] = 1;
        }
      }
    }
    return heightsM;
  }

  private addEdge(source: number, target: number, weight: number): void {
    this.nextEdges.push(this.firstEdges[source]);
    this.edgeWeights.push(weight);
    this.firstEdges[source] = this.edgeTargets.push(target) - 1;
  }

  private computeMeanHeightM(vertex: number, heightsM: Float64Array): number {
    let totalWeight = this.measurementWeights[vertex];
    let weightedSum = totalWeight > 0 ? totalWeight * this.measuredHeightsM[vertex] : 0;
    for (let edge = this.firstEdges[vertex]; edge !== NO_EDGE; edge = this.nextEdges[edge]) {
      const heightM = heightsM[this.edgeTargets[edge]];
      if (Number.isNaN(heightM)) continue;
      weightedSum += this.edgeWeights[edge] * heightM;
      totalWeight += this.edgeWeights[edge];
    }
    return weightedSum / totalWeight;
  }
}
