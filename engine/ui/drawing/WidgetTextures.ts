import type { BoxStyle } from '../../catalog/elements/boxStyle';
import type { WidgetIcon } from '../../catalog/elements/widget';
import type { FontStyle } from '../../project/records/interfaceStyles';
import type { TextAlignment } from '../../render/2d/textLayout';
import { layOutText } from '../../render/2d/textLayout';
import type { PixelTexture, TextTexture } from '../../render/2d/textureSources';
import { createTextTexture } from '../../render/2d/textureSources';
import { fitText, measureTextBox } from './fitText';
import type { VectorImage, WidgetRasterizer } from './vectorImage';
import { createBoxImage, createIconImage, getCornerSize, getShadowExtent } from './vectorImage';

/** A cache that reaches this many entries starts again, so that a running score or an animated size cannot fill memory. */
const MAX_ENTRY_COUNT = 256;
const MAX_ICON_SIZE = 1024;
/** Two lengths below this bound pack into an integer that V8 does not box. */
const KEY_BASE = 2 ** 15;

interface TextEntry {
  style: FontStyle;
  fontSize: number;
  /** Whether the text was neither wrapped nor shrunk. It then serves each box of at least `width` by `height`. */
  fitsLargerBoxes: boolean;
  width: number;
  height: number;
  alignment: TextAlignment;
  texture: TextTexture;
}

function storeEntry<Key, Value>(cache: Map<Key, Value>, key: Key, value: Value): Value {
  if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
  cache.set(key, value);
  return value;
}

/** The bitmaps of boxes, icons and text at one density. Sizes are in device pixels. A lookup that succeeds allocates nothing. */
export class WidgetTextures {
  private readonly boxes = new WeakMap<BoxStyle, Map<number, PixelTexture>>();
  private readonly icons = new Map<WidgetIcon, Map<number, PixelTexture>>();
  private readonly texts = new Map<string, TextEntry[]>();

  /** `density` is the number of device pixels in one interface unit. */
  constructor(
    private readonly rasterizer: WidgetRasterizer,
    readonly density: number,
  ) {}

  /** The bitmap omits the uniform middle of a long box, which drawing restores by stretching its centre. */
  getBox(style: BoxStyle, width: number, height: number): PixelTexture {
    const { density } = this;
    const cornerSize = Math.floor(getCornerSize(style, width, height, density));
    const shortestLength =
      2 * Math.ceil(cornerSize + style.borderWidth * density + getShadowExtent(style, density) + 1);
    const bitmapWidth = Math.min(width, shortestLength);
    const bitmapHeight =
      style.topColor === style.bottomColor ? Math.min(height, shortestLength) : height;
    // A side that limits the corner is never shortened, so the bitmap's size determines `cornerSize`.
    const key = bitmapWidth * KEY_BASE + bitmapHeight;
    const cache = this.boxes.get(style) ?? new Map<number, PixelTexture>();
    this.boxes.set(style, cache);
    return (
      cache.get(key) ??
      storeEntry(
        cache,
        key,
        this.createTexture(createBoxImage(style, bitmapWidth, bitmapHeight, cornerSize, density)),
      )
    );
  }

  getIcon(icon: Exclude<WidgetIcon, 'none'>, size: number): PixelTexture {
    const key = Math.min(size, MAX_ICON_SIZE);
    const cache =
      this.icons.get(icon) ?? storeEntry(this.icons, icon, new Map<number, PixelTexture>());
    return cache.get(key) ?? storeEntry(cache, key, this.createTexture(createIconImage(icon, key)));
  }

  getText(
    text: string,
    style: FontStyle,
    fontSize: number,
    width: number,
    height: number,
    alignment: TextAlignment,
  ): TextTexture {
    const entries = this.texts.get(text) ?? storeEntry(this.texts, text, []);
    for (let index = 0; index < entries.length; index += 1) {
      const entry = entries[index];
      const fitsBox = entry.fitsLargerBoxes
        ? entry.width <= width && entry.height <= height
        : entry.width === width && entry.height === height;
      if (
        fitsBox &&
        entry.alignment === alignment &&
        entry.style === style &&
        entry.fontSize === fontSize
      )
        return entry.texture;
    }
    const { measureLine } = this.rasterizer;
    const fitted = fitText(text, style, fontSize, { width, height }, measureLine);
    const texture = createTextTexture(
      layOutText(fitted.text, style, alignment, fitted.fontSize, measureLine),
    );
    // A font of one pixel or less is kept even if it overflows the box.
    const fitsLargerBoxes = fitted.text === text && fitted.fontSize === fontSize && fontSize > 1;
    const box = fitsLargerBoxes
      ? measureTextBox(text, style, fontSize, measureLine)
      : { width, height };
    entries.unshift({
      style,
      fontSize,
      fitsLargerBoxes,
      width: Math.ceil(box.width),
      height: Math.ceil(box.height),
      alignment,
      texture,
    });
    if (entries.length > MAX_ENTRY_COUNT) entries.pop();
    return texture;
  }

  private createTexture(image: VectorImage): PixelTexture {
    return {
      type: 'pixels',
      key: JSON.stringify(image),
      image: this.rasterizer.rasterizeVector(image),
      filtering: 'smooth',
      isRepeating: false,
      usesMipmaps: false,
    };
  }
}
