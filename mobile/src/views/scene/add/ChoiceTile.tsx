import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';

/** In dp. A narrow tile fits a word of up to `MAX_NARROW_WORD_LENGTH` letters. */
const NARROW_TILE_WIDTH = 84;
const WIDE_TILE_WIDTH = 104;
const MAX_NARROW_WORD_LENGTH = 11;

export interface Choice {
  key: string;
  label: string;
  renderPicture(size: number): ReactNode;
  onPress(): void;
}

/** Returns a width in which no word of the labels breaks, such as the Russian names of shapes. */
export function getMinTileWidth(choices: readonly Choice[]): number {
  const hasLongWord = choices.some(({ label }) =>
    label.split(' ').some((word) => word.length > MAX_NARROW_WORD_LENGTH),
  );
  return hasLongWord ? WIDE_TILE_WIDTH : NARROW_TILE_WIDTH;
}

export function ChoiceTile({ choice, width }: { choice: Choice; width: number }): ReactElement {
  return (
    <Touchable
      accessibilityLabel={choice.label}
      onPress={() => choice.onPress()}
      style={[styles.tile, { width }]}
    >
      {choice.renderPicture(width - 16)}
      <AppText isDense variant="caption" align="center" numberOfLines={2}>
        {choice.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 4, paddingHorizontal: 2, paddingVertical: 6 },
});
