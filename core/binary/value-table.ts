/** Numbers distinct values in the order of their first use. */
export class ValueTable<Value> {
  readonly values: Value[] = [];
  private readonly indexes = new Map<unknown, number>();

  getIndex(value: Value, key: unknown = value): number {
    let index = this.indexes.get(key);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexes.set(key, index);
    }
    return index;
  }
}
