import type { Lighting } from '@glowsmith/engine/render/2d/Lighting';
import { LIGHTING_SHADER_SOURCE } from '@glowsmith/engine/render/2d/lightingShader';
import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia';
import { BlendMode, Skia } from '@shopify/react-native-skia';

import { withDisposal } from './skiaImages';

const BAND_SHADER_SOURCE = `${LIGHTING_SHADER_SOURCE}
uniform float bandStart;
uniform float bandWidth;

vec4 main(vec2 position) {
  return vec4(clamp((getLight(position) - bandStart) / bandWidth, 0.0, 1.0), 1.0);
}`;

/** Light above 1 is painted up to `1 + EXCESS_BAND_WIDTH`. A wider band would show steps in 8-bit layers. */
const EXCESS_BAND_WIDTH = 4;

let bandEffect: SkRuntimeEffect | null = null;

function paintBand(
  canvas: SkCanvas,
  lighting: Lighting,
  band: { start: number; width: number; blendMode: BlendMode },
  drawContent: () => void,
): void {
  bandEffect ??= Skia.RuntimeEffect.Make(BAND_SHADER_SOURCE);
  if (!bandEffect) throw new Error('Skia could not compile the lighting shader');
  const { ambientColor, lightCount, lightCircles, lightColors } = lighting;
  const { start, width, blendMode } = band;
  const layerPaint = Skia.Paint();
  layerPaint.setBlendMode(blendMode);
  const gainMatrix = [width, 0, 0, 0, 0, 0, width, 0, 0, 0, 0, 0, width, 0, 0, 0, 0, 0, 1, 0];
  withDisposal(Skia.ColorFilter.MakeMatrix(gainMatrix), (filter) =>
    layerPaint.setColorFilter(filter),
  );
  const lightPaint = Skia.Paint();
  lightPaint.setBlendMode(BlendMode.Modulate);
  withDisposal(
    bandEffect.makeShader([
      ...ambientColor,
      lightCount,
      ...lightCircles,
      ...lightColors,
      start,
      width,
    ]),
    (shader) => lightPaint.setShader(shader),
  );

  canvas.saveLayer(layerPaint);
  drawContent();
  canvas.drawPaint(lightPaint);
  canvas.restore();
  layerPaint.dispose();
  lightPaint.dispose();
}

/**
 * Draws content multiplied by the light, on a canvas whose coordinates are the world's. A
 * shader on Skia vertices sees texture coordinates only, so the light is applied to a layer, and a blend
 * cannot multiply by more than 1, so the excess is added from a second layer.
 */
export function paintLit(
  canvas: SkCanvas,
  lighting: Lighting,
  isAdditive: boolean,
  drawContent: () => void,
): void {
  const { lightCount, ambientColor } = lighting;
  if (lightCount === 0 && ambientColor.every((component) => component === 1)) return drawContent();
  paintBand(
    canvas,
    lighting,
    { start: 0, width: 1, blendMode: isAdditive ? BlendMode.Plus : BlendMode.SrcOver },
    drawContent,
  );
  if (lightCount > 0 || ambientColor.some((component) => component > 1)) {
    paintBand(
      canvas,
      lighting,
      { start: 1, width: EXCESS_BAND_WIDTH, blendMode: BlendMode.Plus },
      drawContent,
    );
  }
}
