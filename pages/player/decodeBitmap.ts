export function decodeBitmap(
  bytes: Uint8Array,
  premultiplyAlpha: 'premultiply' | 'none',
  colorSpaceConversion: ColorSpaceConversion = 'default',
): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]), {
    premultiplyAlpha,
    colorSpaceConversion,
  });
}
