import { createHash } from 'node:crypto';

import type { PackSource } from '@glowsmith/engine/templates/TemplateAssets';

import { createNodeConverter } from './createNodeConverter';

/** Generates the packs from their sources, so that a template needs no earlier build. */
export function createNodePackSource(): PackSource {
  return {
    loadPack: async (packKey) =>
      (await import('@glowsmith/pages/packs/buildPack')).buildPack(packKey),
    converter: createNodeConverter(),
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
