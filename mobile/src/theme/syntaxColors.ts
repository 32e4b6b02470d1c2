import type { Theme } from './theme';
import { BLOCK_COLORS } from './theme';

export type SyntaxColors = Record<
  'comment' | 'text' | 'number' | 'keyword' | 'call' | 'type',
  string
>;

/** The colours of highlighted code. `text` is for string literals. */
export function getSyntaxColors({ colors, isDark }: Theme): SyntaxColors {
  return {
    comment: colors.mutedText,
    text: isDark ? BLOCK_COLORS.sound : '#A81D62',
    number: colors.warning,
    keyword: isDark ? BLOCK_COLORS.data : '#6B35C9',
    call: colors.axisZ,
    type: isDark ? BLOCK_COLORS.world : colors.success,
  };
}
