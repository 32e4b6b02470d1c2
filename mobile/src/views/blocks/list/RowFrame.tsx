import type { BlockRow } from '@glowsmith/engine/blocks/blockRows';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '~/theme/theme';

import { BLOCK_GAP, DISABLED_COLOR, getIndent, SECTION_APPEARANCES } from '../blockAppearance';
import { getRailWidth, Rails } from './Rails';

export const LIST_PADDING = 12;

interface RowFrameProps {
  row: BlockRow;
  isDragged: boolean;
  children?: ReactNode;
}

/** Indents a row between the rails of the blocks around it. An `end` row is the foot of the innermost one. */
export function RowFrame({ row, isDragged, children }: RowFrameProps): ReactElement {
  const isEnd = row.kind === 'end';
  const ancestors = isEnd ? row.ancestors.slice(0, -1) : row.ancestors;
  const depth = ancestors.length;
  const footColor =
    isEnd && !row.isDisabled
      ? SECTION_APPEARANCES[row.ancestors[depth].category].color
      : DISABLED_COLOR;
  return (
    <View style={[styles.frame, !isEnd && depth === 0 && styles.rootFrame]}>
      <Rails ancestors={ancestors} />
      <View style={[{ marginStart: getIndent(depth) }, isDragged && styles.dragged]}>
        {isEnd ? (
          <View>
            <View
              style={[styles.footJoint, { width: getRailWidth(depth), backgroundColor: footColor }]}
            />
            <View
              style={[
                styles.foot,
                row.isContinued && styles.continuedFoot,
                { backgroundColor: footColor },
              ]}
            />
          </View>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        {row.previousCategory && (
          <View
            style={[
              styles.tab,
              { backgroundColor: SECTION_APPEARANCES[row.previousCategory].color },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  rootFrame: { paddingTop: 10 },
  content: { paddingTop: BLOCK_GAP },
  tab: {
    position: 'absolute',
    top: -1,
    start: 30,
    width: 22,
    height: 8,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    pointerEvents: 'none',
  },
  footJoint: { height: BLOCK_GAP + 1, marginTop: -1 },
  foot: { width: 116, height: 11, borderRadius: 6, borderTopStartRadius: 0 },
  continuedFoot: {
    height: 7,
    marginBottom: -BLOCK_GAP,
    borderBottomStartRadius: 0,
    borderBottomEndRadius: 0,
  },
  dragged: { opacity: 0.3 },
});
