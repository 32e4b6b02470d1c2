import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType, FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { Camera, Object3D, WebGLRenderer } from 'three';
import { SRGBColorSpace, WebGLRenderTarget } from 'three';

import type { DeviceServices } from '~/services/DeviceServices';

import type { PixelSize } from '../skia/skiaImages';
import { createImage, renderImage, withDisposal } from '../skia/skiaImages';
import { createGlRenderer } from './createGlRenderer';

/** expo-gl has no multisampled render targets, so edges are smoothed by rendering larger. */
const SUPERSAMPLING = 2;

export type OffscreenServices = Pick<DeviceServices, 'createOffscreenGlContext'>;

let sharedRenderer: Promise<WebGLRenderer> | undefined;

/** Returns the one renderer that all thumbnails share. */
export function getOffscreenRenderer(services: OffscreenServices): Promise<WebGLRenderer> {
  return (sharedRenderer ??= services.createOffscreenGlContext().then(createGlRenderer));
}

/** The image is transparent where the scene has no background. The caller owns it. */
export function renderOffscreen(
  renderer: WebGLRenderer,
  scene: Object3D,
  camera: Camera,
  size: PixelSize,
): SkImage {
  const [width, height] = [size.width * SUPERSAMPLING, size.height * SUPERSAMPLING];
  const rgba = new Uint8Array(width * height * 4);
  withDisposal(new WebGLRenderTarget(width, height, { colorSpace: SRGBColorSpace }), (target) => {
    renderer.setRenderTarget(target);
    renderer.setClearColor(0, 0);
    renderer.render(scene, camera);
    renderer.readRenderTargetPixels(target, 0, 0, width, height, rgba);
    renderer.setRenderTarget(null);
  });
  return renderImage(size, (canvas) => {
    // GL's first row is the bottom one.
    canvas.translate(0, size.height);
    canvas.scale(1 / SUPERSAMPLING, -1 / SUPERSAMPLING);
    withDisposal(createImage({ width, height, rgba }, AlphaType.Premul), (frame) =>
      canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, MipmapMode.None),
    );
  });
}
