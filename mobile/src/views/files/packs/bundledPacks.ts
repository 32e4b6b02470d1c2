import type { BundledPackKey } from '@glowsmith/engine/assets/packs/bundledPackKeys';
import {
  BUNDLED_PACK_KEYS,
  getBundledPackPath,
} from '@glowsmith/engine/assets/packs/bundledPackKeys';
import type { Message } from '@glowsmith/engine/i18n/messages';
import { bundledPackMessages } from '@glowsmith/engine/locales/bundledPacks';

import type { IconName } from '~/atoms/Icon';

export interface BundledPack {
  /** The name of a resource pack in mobile/assets/generated/. */
  fileName: string;
  title: Message;
  description: Message;
  icon: IconName;
}

const ICONS: Record<BundledPackKey, IconName> = {
  platformer: 'footprints',
  space: 'rocket',
  puzzle: 'puzzle',
  islands: 'box',
  interface: 'panels-top-left',
  sounds: 'audio-lines',
};

export const BUNDLED_PACKS: readonly BundledPack[] = BUNDLED_PACK_KEYS.map((key) => ({
  fileName: getBundledPackPath(key),
  title: bundledPackMessages[key],
  description: bundledPackMessages[`${key}.description`],
  icon: ICONS[key],
}));
