// The package exports only an entry that chooses a build itself, so page.config.ts resolves these.
declare module 'box2d3-wasm/*.mjs' {
  import type createDefaultModule from 'box2d3-wasm';

  export default function createModule(options: {
    wasmBinary: Uint8Array;
    locateFile(path: string): string;
    pthreadCount?: number;
  }): ReturnType<typeof createDefaultModule>;
}
