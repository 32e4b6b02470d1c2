import { fileURLToPath } from 'node:url';

import { createPageArchive } from '@glowsmith/engine/channel/pageArchive';
import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import { bundlePage } from '@glowsmith/pages/build/bundlePage';
import type { PageConfig } from '@glowsmith/pages/build/pageConfig';
import { pages } from '@glowsmith/pages/player/page.config';

const PLAYER_DIRECTORY = fileURLToPath(new URL('../pages/player', import.meta.url));

/** Bundles the player from its source, so that an export needs no earlier build and is never stale. */
export async function buildPlayerArchive(dimension: Dimension): Promise<Uint8Array> {
  const config = pages.find(({ name }) => name === getPlayerPageName(dimension)) as PageConfig;
  return createPageArchive(await bundlePage(config, PLAYER_DIRECTORY), config.isExported);
}
