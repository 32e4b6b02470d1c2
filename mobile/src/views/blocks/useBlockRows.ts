import type { BlockRow, StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { listBlockRows } from '@glowsmith/engine/blocks/blockRows';
import { findScript, getRootBlock } from '@glowsmith/engine/blocks/blockScripts';
import { findBlockPath } from '@glowsmith/engine/blocks/blockTree';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { useCallback } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useLogicState } from '~/views/logic/logicState';

/** The selected row is the innermost one that holds the selected block, which may be an expression or be collapsed. */
export function useBlockRows(ownerId: string): {
  rows: readonly BlockRow[];
  selectedRow: StatementRow | undefined;
} {
  const { store } = useProjectSession();
  const rows = useProjectSelector(
    useCallback((reader: ProjectReader) => listBlockRows(reader, ownerId), [ownerId]),
  );
  const selection = useLogicState((state) => state.selection);
  const script = selection && findScript(store, selection.scriptId);
  const pathIds = new Set(
    script ? findBlockPath(getRootBlock(script), selection.blockId)?.map(({ id }) => id) : [],
  );
  return {
    rows,
    selectedRow: rows.filter((row): row is StatementRow => pathIds.has(row.key)).at(-1),
  };
}
