import { unpackColor } from '@glowsmith/engine/math/color';
import type { DrawBatch, DrawList } from '@glowsmith/engine/render/2d/DrawList';
import type { TextureSampling } from '@glowsmith/engine/render/2d/textureSources';
import type { Triangles } from '@glowsmith/engine/render/2d/triangulateBatch';
import { triangulateBatch } from '@glowsmith/engine/render/2d/triangulateBatch';
import type {
  SkCanvas,
  SkColor,
  SkImage,
  SkPoint,
  SkShader,
  SkVertices,
} from '@shopify/react-native-skia';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

import { withDisposal } from './skiaImages';
import type { TextureCache } from './TextureCache';

/** Keeps each call's vertices well below the 16-bit limit of Skia's indices. */
const MAX_INSTANCES_PER_CALL = 128;

function createImageShader(
  image: SkImage,
  { filtering, isRepeating, usesMipmaps }: TextureSampling,
): SkShader {
  const tileMode = isRepeating ? TileMode.Repeat : TileMode.Clamp;
  const filterMode = filtering === 'pixel' ? FilterMode.Nearest : FilterMode.Linear;
  return image.makeShaderOptions(
    tileMode,
    tileMode,
    filterMode,
    usesMipmaps ? MipmapMode.Linear : MipmapMode.None,
  );
}

function createVertices(
  { positions, uvs, colors, indices }: Triangles,
  image: SkImage,
): SkVertices {
  const [width, height] = [image.width(), image.height()];
  const points: SkPoint[] = [];
  const texturePoints: SkPoint[] = [];
  const vertexColors: SkColor[] = [];
  for (let index = 0; index < colors.length; index += 1) {
    points.push({ x: positions[2 * index], y: positions[2 * index + 1] });
    // Skia's CPU rasterizer skips a triangle whose texture area is zero, as a shape's is. In one column any x will do.
    texturePoints.push({
      x: width === 1 ? index % 2 : uvs[2 * index] * width,
      y: uvs[2 * index + 1] * height,
    });
    if (colors[index] === colors[index - 1]) {
      vertexColors.push(vertexColors[index - 1]);
    } else {
      const { r, g, b, a } = unpackColor(colors[index]);
      vertexColors.push(Float32Array.of(r, g, b, a));
    }
  }
  return Skia.MakeVertices(VertexMode.Triangles, points, texturePoints, vertexColors, indices);
}

function paintBatch(canvas: SkCanvas, list: DrawList, batch: DrawBatch, image: SkImage): void {
  const paint = Skia.Paint();
  withDisposal(createImageShader(image, batch.textures[0]), (shader) => paint.setShader(shader));
  paint.setBlendMode(batch.isAdditive ? BlendMode.Plus : BlendMode.SrcOver);
  const end = batch.start + batch.count;
  for (let start = batch.start; start < end; start += MAX_INSTANCES_PER_CALL) {
    const triangles = triangulateBatch(list, {
      start,
      count: Math.min(MAX_INSTANCES_PER_CALL, end - start),
    });
    withDisposal(createVertices(triangles, image), (vertices) =>
      canvas.drawVertices(vertices, BlendMode.Modulate, paint),
    );
  }
  paint.dispose();
}

/**
 * Paints a `new DrawList(1)` without lighting, under the canvas's current transform. Returns false
 * if it left out an image that is still loading; `textures` then notifies its subscribers.
 */
export function paintDrawList(canvas: SkCanvas, list: DrawList, textures: TextureCache): boolean {
  let isComplete = true;
  for (const batch of list.batches.slice(0, list.batchCount)) {
    const image = textures.getImage(batch.textures[0]);
    if (image) paintBatch(canvas, list, batch, image);
    else isComplete = false;
  }
  return isComplete;
}
