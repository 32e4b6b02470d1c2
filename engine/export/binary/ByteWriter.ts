/** A growing buffer of little-endian values. */
export class ByteWriter {
  private buffer = new Uint8Array(256);
  length = 0;

  writeUint8(...values: number[]): this {
    return this.writeBytes(Uint8Array.from(values));
  }

  writeUint16(...values: number[]): this {
    for (const value of values) this.writeUint8(value, value >>> 8);
    return this;
  }

  writeUint32(...values: number[]): this {
    for (const value of values) this.writeUint16(value, value >>> 16);
    return this;
  }

  /** Writes unsigned LEB128, the variable-length integer of DEX and of Protocol Buffers. */
  writeVarint(...values: number[]): this {
    for (let value of values) {
      for (; value > 0x7f; value >>>= 7) this.writeUint8((value & 0x7f) | 0x80);
      this.writeUint8(value);
    }
    return this;
  }

  writeBytes(...parts: Uint8Array[]): this {
    for (const bytes of parts) {
      const requiredLength = this.length + bytes.length;
      if (requiredLength > this.buffer.length) {
        const grownBuffer = new Uint8Array(Math.max(requiredLength, this.buffer.length * 2));
        grownBuffer.set(this.buffer);
        this.buffer = grownBuffer;
      }
      this.buffer.set(bytes, this.length);
      this.length = requiredLength;
    }
    return this;
  }

  writeZeros(byteCount: number): this {
    return this.writeBytes(new Uint8Array(byteCount));
  }

  /** Pads with zeros until `length` is a multiple of `alignment`. */
  alignTo(alignment: number): this {
    return this.writeZeros(countPaddingBytes(this.length, alignment));
  }

  toBytes(): Uint8Array {
    return this.buffer.slice(0, this.length);
  }
}

export function countPaddingBytes(offset: number, alignment: number): number {
  return (alignment - (offset % alignment)) % alignment;
}

export function joinBytes(...parts: Uint8Array[]): Uint8Array {
  return new ByteWriter().writeBytes(...parts).toBytes();
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
