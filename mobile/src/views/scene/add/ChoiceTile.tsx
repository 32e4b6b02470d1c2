import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';

export const MIN_CHOICE_TILE_WIDTH = 84;

export interface Choice {
  key: string;
  label: string;
  renderPicture(size: number): ReactNode;
  onPress(): void;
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
