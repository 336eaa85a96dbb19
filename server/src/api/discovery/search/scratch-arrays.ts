// Without it, every query during an import would allocate its arrays again.
const SPARE_BYTE_LENGTH = 16_384;

/** Arrays with one element per product id. The next call with the same name reuses the array's memory. */
export class ScratchArrays {
  private readonly buffersByName = new Map<string, ArrayBuffer>();

  constructor(private readonly getLength: () => number) {}

  /** For a list that is written before it is read: the elements keep their previous values. */
  getIntegers(name: string): Int32Array {
    return new Int32Array(this.getBuffer(name, Int32Array.BYTES_PER_ELEMENT), 0, this.getLength());
  }

  resetIntegers(name: string): Int32Array {
    return this.getIntegers(name).fill(0);
  }

  resetBytes(name: string): Uint8Array {
    return new Uint8Array(this.getBuffer(name, 1), 0, this.getLength()).fill(0);
  }

  private getBuffer(name: string, bytesPerElement: number): ArrayBuffer {
    const byteLength = this.getLength() * bytesPerElement;
    let buffer = this.buffersByName.get(name);
    if (buffer === undefined || buffer.byteLength < byteLength) {
      buffer = new ArrayBuffer(byteLength + SPARE_BYTE_LENGTH);
      this.buffersByName.set(name, buffer);
    }
    return buffer;
  }
}
