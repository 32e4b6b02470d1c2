import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SearchableIcon } from '@glowsmith/engine/assets/icons/searchIcons';
import iconNodes from 'lucide-static/icon-nodes.json';
import lucideTags from 'lucide-static/tags.json';

export type IconStyle = 'outline' | 'solid';

export interface LibraryIcon extends SearchableIcon {
  style: IconStyle;
}

/** These come before the rest of the alphabet, for each set that has them. */
const GAME_ICON_NAMES = [
  'heart',
  'star',
  'coins',
  'circle-multiple',
  'gem',
  'diamond-stone',
  'key',
  'sword',
  'swords',
  'shield',
  'bomb',
  'skull',
  'ghost',
  'flame',
  'fire',
  'zap',
  'lightning-bolt',
  'rocket',
  'trophy',
  'crown',
  'flag',
  'target',
  'treasure-chest',
  'gamepad-2',
  'controller',
  'play',
  'pause',
  'settings',
  'cog',
  'house',
  'home',
  'music',
  'timer',
  'lock',
  'gift',
  'cloud',
  'car',
  'cat',
  'fish',
  'bird',
  'castle',
];

function listIcons(
  style: IconStyle,
  names: string[],
  tagsByName: Record<string, string[]>,
): LibraryIcon[] {
  const availableNames = new Set(names);
  const orderedNames = new Set([
    ...GAME_ICON_NAMES.filter((name) => availableNames.has(name)),
    ...names,
  ]);
  return [...orderedNames].map((name) => ({ style, name, tags: tagsByName[name] ?? [] }));
}

export const ICONS_BY_STYLE: Record<IconStyle, LibraryIcon[]> = {
  outline: listIcons('outline', Object.keys(iconNodes), lucideTags),
  solid: listIcons(
    'solid',
    Object.keys(MaterialCommunityIcons.glyphMap).filter((name) => !name.endsWith('-outline')),
    lucideTags,
  ),
};
