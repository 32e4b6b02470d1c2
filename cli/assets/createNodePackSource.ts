import { createHash } from 'node:crypto';

import type { PackSource } from '@glowsmith/engine/templates/TemplateAssets';
import { buildPack } from '@glowsmith/pages/packs/buildPack';

import { createNodeConverter } from './createNodeConverter';

/** Generates the packs from their sources, so that a template needs no earlier build. */
export function createNodePackSource(): PackSource {
  return {
    loadPack: buildPack,
    converter: createNodeConverter(),
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
