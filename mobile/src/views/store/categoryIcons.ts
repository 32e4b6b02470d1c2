import type { Category } from '@glowsmith/engine/store/listingRules';

import type { IconName } from '~/atoms/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  models: 'box',
  sprites: 'image',
  sounds: 'audio-lines',
  interface: 'panels-top-left',
  packs: 'package',
};
