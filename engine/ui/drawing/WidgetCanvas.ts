import type { BoxStyle } from '../../catalog/elements/boxStyle';
import type { WidgetIcon, WidgetProps } from '../../catalog/elements/widget';
import { packColor, parseColor } from '../../math/color';
import type { AssetOfType } from '../../project/records/asset';
import type { FontStyle } from '../../project/records/interfaceStyles';
import type { DrawStyle } from '../../render/2d/DrawList';
import { DrawList, INSTANCE_LENGTH } from '../../render/2d/DrawList';
import type { TextAlignment } from '../../render/2d/textLayout';
import type { TextureSampling, TextureSource } from '../../render/2d/textureSources';
import {
  EDGE_TEXTURE,
  getImageTexture,
  PLACEHOLDER_TEXTURE,
  SOLID_V,
} from '../../render/2d/textureSources';
import type { InterfaceScreen } from '../layout/interfaceScreen';
import type { ScreenRectangle } from '../layout/rectangles';
import {
  centerRectangle,
  createRectangle,
  intersectRectangles,
  setRectangle,
} from '../layout/rectangles';
import type { WidgetRasterizer } from './vectorImage';
import { getShadowExtent } from './vectorImage';
import { WidgetTextures } from './WidgetTextures';

export const WHITE = '#FFFFFF';

const WHOLE_TEXTURE = createRectangle(0, 0, 1, 1);
const SOLID_TEXELS = createRectangle(0, SOLID_V, 0, 0.5);
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const IMAGE_SAMPLINGS: Record<WidgetProps['filtering'], TextureSampling> = {
  smooth: { filtering: 'smooth', isRepeating: false, usesMipmaps: true },
  pixel: { filtering: 'pixel', isRepeating: false, usesMipmaps: false },
};

const pixels = createRectangle();
const target = createRectangle();
const source = createRectangle();
const visiblePart = createRectangle();
const color = parseColor(WHITE);
const targetXs = [0, 0, 0, 0];
const targetYs = [0, 0, 0, 0];
const sourceXs = [0, 0, 0, 0];
const sourceYs = [0, 0, 0, 0];

/** Writes the edges of three slices. The outer two keep their size, and the centre texel fills the middle one. */
function computeSlices(
  targetEdges: number[],
  sourceEdges: number[],
  start: number,
  length: number,
  textureLength: number,
): void {
  const firstLength = Math.floor(textureLength / 2);
  const middleLength = length > textureLength ? 1 : 0;
  targetEdges[0] = start;
  targetEdges[1] = start + firstLength;
  targetEdges[2] = start + length - (textureLength - firstLength - middleLength);
  targetEdges[3] = start + length;
  sourceEdges[1] = firstLength / textureLength;
  sourceEdges[2] = (firstLength + middleLength) / textureLength;
  sourceEdges[3] = 1;
}

/**
 * Adds boxes, icons, images and text to a draw list whose units are screen pixels from the
 * viewport's bottom left. It takes interface units, and snaps everything to device pixels.
 */
export class WidgetCanvas {
  private list = new DrawList(1);
  private textures: WidgetTextures;
  private viewportHeight = 0;
  private readonly clipPixels = createRectangle();
  private readonly tint = parseColor(WHITE);
  private readonly style: DrawStyle = { color: 0, isAdditive: false, isLit: false };

  constructor(private readonly rasterizer: WidgetRasterizer) {
    this.textures = new WidgetTextures(rasterizer, 0);
  }

  begin(list: DrawList, screen: InterfaceScreen): void {
    const density = screen.scale * list.view.pixelsPerUnit;
    if (density !== this.textures.density)
      this.textures = new WidgetTextures(this.rasterizer, density);
    this.list = list;
    this.viewportHeight = screen.viewport.height;
  }

  setClip(clip: ScreenRectangle): void {
    this.convertToPixels(this.clipPixels, clip);
  }

  /** Multiplies everything that is drawn from now on. */
  setTint(tint: string, opacity: number): void {
    parseColor(tint, this.tint).a *= opacity;
  }

  drawBox(style: BoxStyle, frame: ScreenRectangle, boxColor = WHITE): void {
    const { x, y, width, height } = this.convertToPixels(pixels, frame);
    if (width < 1 || height < 1) return;
    const texture = this.textures.getBox(style, width, height);
    const padding = getShadowExtent(style, this.textures.density);
    computeSlices(targetXs, sourceXs, x - padding, width + 2 * padding, texture.image.width);
    computeSlices(targetYs, sourceYs, y - padding, height + 2 * padding, texture.image.height);
    this.setColor(boxColor);
    for (let row = 0; row < 3; row += 1) {
      target.y = targetYs[row];
      target.height = targetYs[row + 1] - targetYs[row];
      source.y = sourceYs[row];
      source.height = sourceYs[row + 1] - sourceYs[row];
      for (let column = 0; column < 3; column += 1) {
        target.x = targetXs[column];
        target.width = targetXs[column + 1] - targetXs[column];
        source.x = sourceXs[column];
        source.width = sourceXs[column + 1] - sourceXs[column];
        this.addClippedQuad(texture, source);
      }
    }
  }

  fillRectangle(frame: ScreenRectangle, fillColor: string): void {
    this.convertToPixels(target, frame);
    this.addQuad(EDGE_TEXTURE, SOLID_TEXELS, fillColor);
  }

  drawIcon(icon: Exclude<WidgetIcon, 'none'>, frame: ScreenRectangle, iconColor: string): void {
    const { x, y, width, height } = this.convertToPixels(pixels, frame);
    const size = Math.min(width, height);
    if (size < 1) return;
    setRectangle(
      target,
      Math.round(x + (width - size) / 2),
      Math.round(y + (height - size) / 2),
      size,
      size,
    );
    this.addQuad(this.textures.getIcon(icon, size), WHOLE_TEXTURE, iconColor);
  }

  /** An `image` of undefined, as a deleted asset gives, draws the placeholder. */
  drawImage(
    image: AssetOfType<'image'> | undefined,
    frame: ScreenRectangle,
    fit: WidgetProps['imageFit'],
    filtering: WidgetProps['filtering'],
  ): void {
    const { x, y, width, height } = this.convertToPixels(target, frame);
    if (!image) return this.addQuad(PLACEHOLDER_TEXTURE, WHOLE_TEXTURE, WHITE);
    const scale = (fit === 'cover' ? Math.max : Math.min)(
      width / image.width,
      height / image.height,
    );
    if (fit === 'contain')
      centerRectangle(
        target,
        x + width / 2,
        y + height / 2,
        image.width * scale,
        image.height * scale,
      );
    const region =
      fit === 'cover'
        ? centerRectangle(
            source,
            0.5,
            0.5,
            width / (image.width * scale),
            height / (image.height * scale),
          )
        : WHOLE_TEXTURE;
    this.addQuad(getImageTexture(image, IMAGE_SAMPLINGS[filtering]), region, WHITE);
  }

  /** Returns the width that `drawText` gives the text. */
  measureText(text: string, style: FontStyle, fontSize: number, frame: ScreenRectangle): number {
    const { width, height } = this.convertToPixels(pixels, frame);
    const { density } = this.textures;
    const { layout } = this.textures.getText(
      text,
      style,
      fontSize * density,
      width,
      height,
      'center',
    );
    return (layout.width - 2 * layout.padding) / density;
  }

  /** Wraps and shrinks the text to fit `frame`, and centres it vertically. */
  drawText(
    text: string,
    style: FontStyle,
    fontSize: number,
    frame: ScreenRectangle,
    alignment: TextAlignment,
    textColor: string,
  ): void {
    const { x, y, width, height } = this.convertToPixels(pixels, frame);
    if (text === '' || width < 1 || height < 1) return;
    const texture = this.textures.getText(
      text,
      style,
      fontSize * this.textures.density,
      width,
      height,
      alignment,
    );
    const { layout } = texture;
    const left =
      x -
      layout.padding +
      (width - layout.width + 2 * layout.padding) * ALIGNMENT_FRACTIONS[alignment];
    setRectangle(
      target,
      Math.round(left),
      Math.round(y + (height - layout.height) / 2),
      layout.width,
      layout.height,
    );
    this.addQuad(texture, WHOLE_TEXTURE, textColor);
  }

  /** Rounds the size on its own, so that a moving widget keeps its bitmaps. */
  private convertToPixels(
    result: ScreenRectangle,
    { x, y, width, height }: ScreenRectangle,
  ): ScreenRectangle {
    const { density } = this.textures;
    return setRectangle(
      result,
      Math.round(x * density),
      Math.round(y * density),
      Math.round(width * density),
      Math.round(height * density),
    );
  }

  private setColor(quadColor: string): void {
    const { tint } = this;
    const { r, g, b, a } = parseColor(quadColor, color);
    this.style.color = packColor(r * tint.r, g * tint.g, b * tint.b, a * tint.a);
  }

  private addQuad(texture: TextureSource, region: ScreenRectangle, quadColor: string): void {
    this.setColor(quadColor);
    this.addClippedQuad(texture, region);
  }

  /** Adds the part of `target` that is inside the clip, in the current colour. `region` is in texture coordinates. */
  private addClippedQuad(texture: TextureSource, region: ScreenRectangle): void {
    const { x, y, width, height } = intersectRectangles(visiblePart, target, this.clipPixels);
    if (width === 0 || height === 0) return;
    const { list, style } = this;
    const offset = list.instanceCount * INSTANCE_LENGTH;
    const flags = list.reserveInstances(1, texture, style);
    const {
      floats,
      integers,
      view: { pixelsPerUnit },
    } = list;
    floats[offset] = x / pixelsPerUnit;
    floats[offset + 1] = this.viewportHeight - (y + height) / pixelsPerUnit;
    floats[offset + 2] = width / pixelsPerUnit;
    floats[offset + 3] = floats[offset + 4] = 0;
    floats[offset + 5] = height / pixelsPerUnit;
    floats[offset + 6] = region.x + (region.width * (x - target.x)) / target.width;
    floats[offset + 7] = region.y + (region.height * (y + height - target.y)) / target.height;
    floats[offset + 8] = region.x + (region.width * (x + width - target.x)) / target.width;
    floats[offset + 9] = region.y + (region.height * (y - target.y)) / target.height;
    integers[offset + 10] = style.color;
    integers[offset + 11] = flags;
  }
}
