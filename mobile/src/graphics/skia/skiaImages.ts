import type { RgbaImage } from '@glowsmith/engine/render/2d/textureSources';
import type { ImageInfo, SkCanvas, SkImage, SkPicture, SkRect } from '@shopify/react-native-skia';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export interface PixelSize {
  width: number;
  height: number;
}

/** Nothing that is drawn lies outside it, so no part of a picture is culled. */
const UNBOUNDED_RECTANGLE: SkRect = { x: -1e7, y: -1e7, width: 2e7, height: 2e7 };

function getRgbaInfo({ width, height }: PixelSize, alphaType = AlphaType.Unpremul): ImageInfo {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType };
}

/** Returns what `callback` returns, and disposes `resource` afterwards. */
export function withDisposal<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}

// The caller owns each image and picture that these functions return.

/** Throws if `bytes` is not a PNG, JPEG or WebP image. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = withDisposal(Skia.Data.fromBytes(bytes), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!image) throw new Error(`Skia could not decode an image of ${bytes.length} bytes`);
  return image;
}

export function createImage({ rgba, ...size }: RgbaImage, alphaType?: AlphaType): SkImage {
  const image = withDisposal(Skia.Data.fromBytes(rgba), (data) =>
    Skia.Image.MakeImage(getRgbaInfo(size, alphaType), data, size.width * 4),
  );
  if (!image)
    throw new Error(`Skia could not create an image of ${size.width} by ${size.height} pixels`);
  return image;
}

export function readRgbaImage(image: SkImage): RgbaImage {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, getRgbaInfo(size));
  if (!pixels)
    throw new Error(`Skia could not read an image of ${size.width} by ${size.height} pixels`);
  return { ...size, rgba: pixels as Uint8Array };
}

/** Draws on the CPU, onto a transparent image. */
export function renderImage(
  { width, height }: PixelSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not create a surface of ${width} by ${height} pixels`);
  return withDisposal(surface, () => {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  return withDisposal(Skia.PictureRecorder(), (recorder) => {
    draw(recorder.beginRecording(UNBOUNDED_RECTANGLE));
    return recorder.finishRecordingAsPicture();
  });
}

/** Disposes `image`, and returns it as a PNG data URI. */
export function convertToDataUri(image: SkImage): string {
  return `data:image/png;base64,${withDisposal(image, () => image.encodeToBase64())}`;
}
