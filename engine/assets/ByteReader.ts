import { AppError } from '../errors/AppError';

/** Reads the fields of a binary file. A read past the end throws `assets.truncatedFile`. */
export class ByteReader {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  get length(): number {
    return this.bytes.length;
  }

  requireLength(byteCount: number): void {
    if (byteCount > this.bytes.length) throw new AppError('assets.truncatedFile');
  }

  /** Whether the bytes at `offset` are the Latin-1 `text`. It is false past the end. */
  hasText(offset: number, text: string): boolean {
    for (let index = 0; index < text.length; index++) {
      if (this.bytes[offset + index] !== text.charCodeAt(index)) return false;
    }
    return true;
  }

  readUint8(offset: number): number {
    this.requireLength(offset + 1);
    return this.bytes[offset];
  }

  readUint16(offset: number, byteOrder: ByteOrder): number {
    this.requireLength(offset + 2);
    return this.view.getUint16(offset, byteOrder === 'little');
  }

  readUint32(offset: number, byteOrder: ByteOrder): number {
    this.requireLength(offset + 4);
    return this.view.getUint32(offset, byteOrder === 'little');
  }

  readBytes(offset: number, length: number): Uint8Array {
    this.requireLength(offset + length);
    return this.bytes.subarray(offset, offset + length);
  }
}

export type ByteOrder = 'big' | 'little';
