import { strToU8, zlibSync } from 'fflate';

import { computeCrc32 } from '../../export/binary/checksums';
import type { ImageSize } from './imageSize';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BYTES_PER_PIXEL = 4;
const RGBA_COLOR_TYPE = 6;
const SUBTRACT_LEFT_FILTER = 1;

function filterRows(pixels: Uint8Array, { width, height }: ImageSize): Uint8Array {
  const rowLength = width * BYTES_PER_PIXEL;
  const filtered = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    const source = row * rowLength;
    const target = row * (rowLength + 1) + 1;
    filtered[target - 1] = SUBTRACT_LEFT_FILTER;
    for (let index = 0; index < rowLength; index++) {
      const left = index < BYTES_PER_PIXEL ? 0 : pixels[source + index - BYTES_PER_PIXEL];
      filtered[target + index] = pixels[source + index] - left;
    }
  }
  return filtered;
}

/** Encodes RGBA rows. Unlike a canvas, it keeps the colour of transparent pixels. */
export function encodePng(pixels: Uint8Array, size: ImageSize): Uint8Array {
  const header = new Uint8Array(13);
  new DataView(header.buffer).setUint32(0, size.width);
  new DataView(header.buffer).setUint32(4, size.height);
  header.set([8, RGBA_COLOR_TYPE], 8);
  const chunks = Object.entries({
    IHDR: header,
    IDAT: zlibSync(filterRows(pixels, size), { level: 3 }),
    IEND: new Uint8Array(),
  });

  const file = new Uint8Array(
    chunks.reduce((sum, [, data]) => sum + 12 + data.length, SIGNATURE.length),
  );
  const view = new DataView(file.buffer);
  file.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const crcOffset = offset + 8 + data.length;
    view.setUint32(offset, data.length);
    file.set(strToU8(type), offset + 4);
    file.set(data, offset + 8);
    view.setUint32(crcOffset, computeCrc32(file.subarray(offset + 4, crcOffset)));
    offset = crcOffset + 4;
  }
  return file;
}
