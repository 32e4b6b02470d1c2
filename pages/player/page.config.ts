import { fileURLToPath } from 'node:url';

import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import { DIMENSIONS } from '@glowsmith/engine/project/primitives';
import type { Plugin } from 'esbuild';

import type { PageConfig } from '../build/pageConfig';

const BOX2D_BUILD_PREFIX = 'box2d3-wasm/build/dist/es/';

/** The package's `exports` hide its two builds. */
const box2dBuildPlugin: Plugin = {
  name: 'box2d-builds',
  setup(builder) {
    builder.onResolve({ filter: new RegExp(`^${BOX2D_BUILD_PREFIX}`) }, ({ path }) => ({
      path: fileURLToPath(
        new URL(path.slice(BOX2D_BUILD_PREFIX.length), import.meta.resolve('box2d3-wasm')),
      ),
    }));
  },
};

export const pages: PageConfig[] = DIMENSIONS.map((dimension) => ({
  name: getPlayerPageName(dimension),
  entryPoint: `${dimension}/main.ts`,
  isExported: true,
  // Compiled scripts, WebAssembly and Box2D's bindings all create code at run time.
  allowedSources: { 'script-src': ["'unsafe-eval'"] },
  buildOptions: {
    plugins: [box2dBuildPlugin],
    // Never imported here: Box2D's Node support, and 4 MB of optional speech enhancement for Opus.
    external: [
      'module',
      'worker_threads',
      'fs',
      'path',
      'url',
      'util',
      'os',
      'node:*',
      '@wasm-audio-decoders/opus-ml',
    ],
  },
}));
