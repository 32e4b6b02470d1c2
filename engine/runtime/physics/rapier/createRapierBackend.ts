import type { PhysicsBackend } from '../physicsBackend';
import type { RapierModule } from './RapierWorld';
import { RapierWorld } from './RapierWorld';
import { warmUpRapier } from './warmUpRapier';

/** `rapier` is the module of @dimforge/rapier3d-simd-compat, after its `init()`. */
export function createRapierBackend(rapier: RapierModule): PhysicsBackend {
  return {
    createWorld: (gravity, listener, iterationCount) =>
      new RapierWorld(rapier, gravity, listener, iterationCount),
    warmUp: () => warmUpRapier(rapier),
  };
}
