/** A response body that another thread has encoded, because copying and encoding a large value holds the request thread. */
export class SerializedJson<Value> {
  /** Never set: it carries the value's type to defineRoute. */
  declare readonly value?: Value;

  constructor(readonly bytes: Uint8Array) {}
}
