import type { PhysicsBackend } from '../physicsBackend';
import type { Box2dModule } from './box2dModule';
import { Box2dContext } from './box2dModule';
import { Box2dWorld } from './Box2dWorld';

/** `box2d` is an instance of either build of box2d3-wasm, created with `pthreadCount: 0`. */
export function createBox2dBackend(box2d: Box2dModule): PhysicsBackend {
  const context = new Box2dContext(box2d);
  return { createWorld: (gravity, listener) => new Box2dWorld(context, gravity, listener) };
}
