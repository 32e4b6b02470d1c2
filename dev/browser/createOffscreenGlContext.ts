import type { GlContext } from '~/services/GlView';

import { restrictToExpoGl } from './restrictToExpoGl';

export async function createOffscreenGlContext(): Promise<GlContext> {
  const context = new OffscreenCanvas(1, 1).getContext('webgl2');
  if (!context) throw new Error('This browser has no WebGL2');
  return restrictToExpoGl(context);
}
