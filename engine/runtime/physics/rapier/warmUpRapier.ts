import type { RapierModule } from './RapierWorld';

const BOX_COUNT = 4;
const STEP_COUNT = 30;

/**
 * Steps a small stack, which makes V8 compile Rapier's step and start to optimize it in the
 * background. That takes seconds, and until then a step takes two to three times as long.
 */
export function warmUpRapier({ World, ColliderDesc, RigidBodyDesc }: RapierModule): void {
  const world = new World({ x: 0, y: -10, z: 0 });
  const box = ColliderDesc.cuboid(0.5, 0.5, 0.5);
  world.createCollider(box);
  for (let y = 1; y <= BOX_COUNT; y += 1)
    world.createCollider(
      box,
      world.createRigidBody(RigidBodyDesc.dynamic().setTranslation(0, y, 0)),
    );
  for (let step = 0; step < STEP_COUNT; step += 1) world.step();
  world.free();
}
