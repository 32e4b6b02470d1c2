import type { BlockRow } from '@glowsmith/engine/blocks/blockRows';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_COLOR, getIndent, SECTION_APPEARANCES } from '../blockAppearance';

const RAIL_FRACTION = 0.75;

/** The sides of the blocks around a row. Consecutive rows join them into one line each. */
export function Rails({ ancestors }: Pick<BlockRow, 'ancestors'>): ReactElement {
  return (
    <>
      {ancestors.map(({ category, isDisabled }, depth) => (
        <View
          key={depth}
          style={[
            styles.rail,

            {
              start: getIndent(depth),
              width: getRailWidth(depth),
              backgroundColor: isDisabled ? DISABLED_COLOR : SECTION_APPEARANCES[category].color,
            },
          ]}
        />
      ))}
    </>
  );
}

export function getRailWidth(depth: number): number {
  return (getIndent(depth + 1) - getIndent(depth)) * RAIL_FRACTION;
}

const styles = StyleSheet.create({
  // Half a pixel of overlap hides the seam between rows of fractional height.
  rail: { position: 'absolute', top: -0.5, bottom: 0, pointerEvents: 'none' },
});
