/** A map from a key to the list of values added under it. */
export class Multimap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Value[]>();

  add(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values === undefined) {
      this.valuesByKey.set(key, [value]);
    } else {
      values.push(value);
    }
  }

  get(key: Key): readonly Value[] {
    return this.valuesByKey.get(key) ?? [];
  }
}
