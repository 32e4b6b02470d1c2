import type { BlockRow } from '@glowsmith/engine/blocks/blockRows';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface HeldCellProps {
  row: BlockRow;
  heldRow: BlockRow | null;
  renderRow(row: BlockRow): ReactElement;
}

/**
 * A touch ends when the view that it began on unmounts. So if auto-scroll recycles the cell of the
 * dragged row, that row stays mounted, out of sight, until the drag ends.
 */
export function HeldCell({ row, heldRow, renderRow }: HeldCellProps): ReactElement {
  const [ownHeldRow, setOwnHeldRow] = useState<BlockRow | null>(null);
  if (heldRow && !ownHeldRow && row.key === heldRow.key) setOwnHeldRow(heldRow);
  if (!heldRow && ownHeldRow) setOwnHeldRow(null);
  const isRecycled = !!ownHeldRow && ownHeldRow.key !== row.key;
  return (
    <>
      <View aria-hidden={isRecycled} style={isRecycled && styles.hidden} collapsable={false}>
        {renderRow(isRecycled ? ownHeldRow : row)}
      </View>
      {isRecycled && renderRow(row)}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: '100%', opacity: 0 } });
