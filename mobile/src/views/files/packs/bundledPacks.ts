import {
  BUNDLED_PACK_KEYS,
  getBundledPackPath,
} from '@glowsmith/engine/assets/packs/bundledPackKeys';
import type { Message } from '@glowsmith/engine/i18n/messages';
import { bundledPackMessages } from '@glowsmith/engine/locales/bundledPacks';

export interface BundledPack {
  /** The name of a resource pack in mobile/assets/generated/. */
  fileName: string;
  title: Message;
  description: Message;
  /** An image source with an aspect ratio of 4:3. */
  picture: number;
}

const pictures = require.context('../../../../assets/packs', false, /\.png$/);

export const BUNDLED_PACKS: readonly BundledPack[] = BUNDLED_PACK_KEYS.map((key) => ({
  fileName: getBundledPackPath(key),
  title: bundledPackMessages[key],
  description: bundledPackMessages[`${key}.description`],
  picture: pictures<number>(`./${key}.png`),
}));
