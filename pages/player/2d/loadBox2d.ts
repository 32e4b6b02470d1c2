import type { PhysicsBackend } from '@glowsmith/engine/runtime/physics/physicsBackend';
import { createBox2dBackend } from '@glowsmith/engine/runtime/physics/box2d/createBox2dBackend';
import createCompatModule from 'box2d3-wasm/build/dist/es/compat/Box2D.compat.mjs';
import compatBinary from 'box2d3-wasm/build/dist/es/compat/Box2D.compat.wasm';
import createDeluxeModule from 'box2d3-wasm/build/dist/es/deluxe/Box2D.deluxe.mjs';
import deluxeBinary from 'box2d3-wasm/build/dist/es/deluxe/Box2D.deluxe.wasm';

// With `wasmBinary` nothing is fetched, but Emscripten would still resolve the file's URL.
const locateFile = (path: string): string => path;

/** The deluxe build needs SIMD and shared memory. A web view that lacks either gets the compat build. */
export async function loadBox2d(): Promise<PhysicsBackend> {
  const box2d = await createDeluxeModule({
    wasmBinary: deluxeBinary,
    locateFile,
    pthreadCount: 0,
  }).catch(() => createCompatModule({ wasmBinary: compatBinary, locateFile }));
  return createBox2dBackend(box2d);
}
