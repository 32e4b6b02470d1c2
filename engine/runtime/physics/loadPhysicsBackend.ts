import type { Dimension } from '../../project/primitives';
import { createBox2dBackend } from './box2d/createBox2dBackend';
import type { PhysicsBackend } from './physicsBackend';
import { createRapierBackend } from './rapier/createRapierBackend';

/** Loads a physics library from its package, for Node. The player page embeds its own instead. */
export async function loadPhysicsBackend(dimension: Dimension): Promise<PhysicsBackend> {
  if (dimension === '2d') {
    const { default: createBox2dModule } = await import('box2d3-wasm');
    return createBox2dBackend(await createBox2dModule({ pthreadCount: 0 }));
  }
  const { default: rapier } = await import('@dimforge/rapier3d-simd-compat');
  await rapier.init();
  return createRapierBackend(rapier);
}
