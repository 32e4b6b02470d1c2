import type { AssetOfType } from '../../project/records/asset';
import type { TextLayout } from './textLayout';

/** Rows from the top, four bytes a pixel, with alpha that is not premultiplied. */
export interface RgbaImage {
  width: number;
  height: number;
  rgba: Uint8Array;
}

export interface TextureSampling {
  filtering: 'smooth' | 'pixel';
  isRepeating: boolean;
  /** False for an atlas, where a mipmap would mix neighbouring frames. */
  usesMipmaps: boolean;
}

type SourceOf<Content> = TextureSampling & { key: string } & Content;
export type PixelTexture = SourceOf<{ type: 'pixels'; image: RgbaImage }>;
export type ImageTexture = SourceOf<{ type: 'image'; asset: AssetOfType<'image'> }>;
export type TextTexture = SourceOf<{ type: 'text'; layout: TextLayout }>;

/** What a painter turns into a texture. Equal keys mean equal pixels. (0, 0) is the top left. */
export type TextureSource = PixelTexture | ImageTexture | TextTexture;

const SMOOTH_SAMPLING: TextureSampling = {
  filtering: 'smooth',
  isRepeating: false,
  usesMipmaps: false,
};
const DISC_SIZE = 64;

const imageTextures = new WeakMap<AssetOfType<'image'>, ImageTexture[]>();

/** Returns the same object for the same record and sampling, so that sprites share batches. */
export function getImageTexture(
  asset: AssetOfType<'image'>,
  sampling: TextureSampling,
): ImageTexture {
  const textures = imageTextures.get(asset) ?? [];
  imageTextures.set(asset, textures);
  const index =
    Number(sampling.filtering === 'pixel') +
    2 * Number(sampling.isRepeating) +
    4 * Number(sampling.usesMipmaps);
  return (textures[index] ??= { ...sampling, type: 'image', key: asset.contentHash, asset });
}

export function createTextTexture(layout: TextLayout): TextTexture {
  return { ...SMOOTH_SAMPLING, type: 'text', key: JSON.stringify(layout), layout };
}

/** `getPixel` returns red, green, blue and alpha from 0 to 255. */
export function createPixelTexture(
  key: string,
  width: number,
  height: number,
  getPixel: (x: number, y: number) => number[],
): PixelTexture {
  const rgba = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1)
    rgba.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  return { ...SMOOTH_SAMPLING, type: 'pixels', key, image: { width, height, rgba } };
}

/**
 * Transparent up to `EDGE_V` and white from half a unit further. Filled shapes sample it so that
 * their outermost screen pixel fades, which antialiases them without multisampling.
 */
export const EDGE_TEXTURE = createPixelTexture('edge', 1, 2, (_x, y) => [255, 255, 255, y * 255]);
export const EDGE_V = 0.25;
export const EDGE_V_PER_PIXEL = 0.5;
/** Where `EDGE_TEXTURE` is plain white. */
export const SOLID_V = 1;

/** Drawn in place of an image that is missing or damaged. */
export const PLACEHOLDER_TEXTURE: PixelTexture = {
  ...createPixelTexture('placeholder', 4, 4, (x, y) =>
    (x + y) % 2 === 0 ? [255, 94, 200, 255] : [36, 52, 68, 255],
  ),
  filtering: 'pixel',
};

let discTexture: PixelTexture | undefined;

/** A white disc with a soft edge: the default particle. */
export function getDiscTexture(): PixelTexture {
  return (discTexture ??= createPixelTexture('disc', DISC_SIZE, DISC_SIZE, (x, y) => {
    const distance = Math.hypot(x + 0.5 - DISC_SIZE / 2, y + 0.5 - DISC_SIZE / 2) / (DISC_SIZE / 2);
    const coverage = Math.max(0, Math.min(1, (1 - distance) / 0.6));
    return [255, 255, 255, Math.round(255 * coverage * coverage * (3 - 2 * coverage))];
  }));
}
