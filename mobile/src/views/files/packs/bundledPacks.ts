import type { Message } from '@glowsmith/engine/i18n/messages';

import type { IconName } from '~/atoms/Icon';

export interface BundledPack {
  /** The name of a resource pack in mobile/assets/generated/. */
  fileName: string;
  title: Message;
  description: Message;
  icon: IconName;
}

export const BUNDLED_PACKS: readonly BundledPack[] = [];
