import './installFinalizationRegistry';

import { createRenderer } from '@glowsmith/engine/render/3d/createRenderer';
import type { WebGLRenderer } from 'three';

import type { GlContext } from '~/services/GlView';

/** Returns a three.js renderer that fills the context's drawing buffer. */
export function createGlRenderer(context: GlContext): WebGLRenderer {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = context;
  // Passed as `context`, expo-gl's would be refused as WebGL 1, because it inherits from that class.
  const canvas = {
    width,
    height,
    style: {},
    getContext: () => context,
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = createRenderer({ canvas: canvas as unknown as HTMLCanvasElement });
  renderer.setSize(width, height, false);
  return renderer;
}
