const INITIAL_CAPACITY = 1024;

/** A growing list of numbers outside the JavaScript heap. */
export class NumberList {
  length = 0;
  private values = new Float64Array(INITIAL_CAPACITY);

  addValue(value: number): void {
    if (this.length === this.values.length) {
      const values = new Float64Array(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  getValues(): Float64Array {
    return this.values.subarray(0, this.length);
  }
}
