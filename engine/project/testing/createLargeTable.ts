export const FULL_CHUNK = '0*256';

/** Returns 16 by 16 full chunks around the origin: the cells from -128 to 127, in four regions. */
export function createLargeTable() {
  return Object.fromEntries(
    Array.from({ length: 256 }, (_, index) => [
      `${(index % 16) - 8},${Math.floor(index / 16) - 8}`,
      FULL_CHUNK,
    ]),
  );
}
