import { readFile } from 'node:fs/promises';

import type { Plugin } from 'esbuild';

import type { PageConfig } from '../build/pageConfig';

const transcoderTextPlugin: Plugin = {
  name: 'basis-transcoder-text',
  setup(builder) {
    builder.onLoad({ filter: /basis_transcoder\.js$/ }, async ({ path }) => ({
      contents: await readFile(path),
      loader: 'text',
    }));
  },
};

export const pages: PageConfig[] = [
  {
    name: 'worker',
    entryPoint: 'main.ts',
    // The Basis transcoder's Emscripten bindings generate code.
    allowedSources: { 'worker-src': ['blob:'], 'script-src': ["'unsafe-eval'"] },
    // The decoders import Node modules only when they run in Node, and Opus needs no speech enhancement.
    buildOptions: {
      external: ['node:*', '@wasm-audio-decoders/opus-ml'],
      plugins: [transcoderTextPlugin],
    },
  },
];
