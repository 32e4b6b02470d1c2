import type { PaletteSection } from '@glowsmith/engine/blocks/blockPalette';
import type { BlockDeclaration } from '@glowsmith/engine/blocks/declarations/BlockDeclaration';

import type { IconName } from '~/atoms/Icon';
import { BLOCK_COLORS } from '~/theme/theme';

export const SECTION_APPEARANCES: Record<PaletteSection, { color: string; icon: IconName }> = {
  event: { color: BLOCK_COLORS.event, icon: 'zap' },
  control: { color: BLOCK_COLORS.control, icon: 'git-fork' },
  condition: { color: BLOCK_COLORS.control, icon: 'equal' },
  motion: { color: BLOCK_COLORS.motion, icon: 'move' },
  physics: { color: BLOCK_COLORS.motion, icon: 'weight' },
  input: { color: BLOCK_COLORS.motion, icon: 'gamepad-2' },
  data: { color: BLOCK_COLORS.data, icon: 'variable' },
  math: { color: BLOCK_COLORS.data, icon: 'calculator' },
  sound: { color: BLOCK_COLORS.sound, icon: 'volume-2' },
  appearance: { color: BLOCK_COLORS.sound, icon: 'palette' },
  custom: { color: BLOCK_COLORS.sound, icon: 'blocks' },
  world: { color: BLOCK_COLORS.world, icon: 'box' },
  interface: { color: BLOCK_COLORS.world, icon: 'panels-top-left' },
  behavior: { color: BLOCK_COLORS.world, icon: 'puzzle' },
};

/** Pills are dark in both themes, because the blocks around them are light in both. */
export const PILL_COLORS = {
  fill: '#1C2129',
  value: '#F4F8FA',
  name: '#D9C6FF',
  unset: '#B5C3CC',
  errorFill: '#8E1424',
  groupFill: '#0B12181F',
  groupBorder: '#0B121847',
  focus: '#FFFFFF',
} as const;

/** Replaces the colour of a block that is turned off, and keeps its text readable. */
export const DISABLED_COLOR = '#A9B4BC';
export const BLOCK_RADIUS = 10;
/** The space between two blocks, and between a rail and the blocks inside it. */
export const BLOCK_GAP = 3;
const FULL_INDENT = 12;
const MAX_TOTAL_INDENT = 108;

/** Levels get narrower with depth, so that any depth leaves room for the block. */
export function getIndent(depth: number): number {
  const fullLevelCount = MAX_TOTAL_INDENT / FULL_INDENT / 2;
  return depth <= fullLevelCount
    ? depth * FULL_INDENT
    : MAX_TOTAL_INDENT - (MAX_TOTAL_INDENT / 2) * (fullLevelCount / depth);
}

export function getBlockColor(declaration: BlockDeclaration | undefined): string {
  return SECTION_APPEARANCES[
    declaration?.shape === 'event' ? 'event' : (declaration?.category ?? 'custom')
  ].color;
}
