import type { StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { CUSTOM_DEFINITION } from '@glowsmith/engine/blocks/declarations/callBlocks';
import { addPaletteBlock, pasteBlocks } from '@glowsmith/engine/blocks/edits/addPaletteBlock';
import type { BlockAddress, BlockPosition } from '@glowsmith/engine/blocks/edits/blockEdits';
import {
  duplicateBlock,
  moveBlock,
  removeBlock,
  setBlockOption,
} from '@glowsmith/engine/blocks/edits/blockEdits';
import type { Edit } from '@glowsmith/engine/project/ProjectReader';
import type { Block } from '@glowsmith/engine/project/records/blocks';

import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useLogicStore } from '~/views/logic/logicState';
import type { BlockOwner } from '~/views/logic/useBlockOwner';
import { useUsageConfirmation } from '~/views/references/useUsageConfirmation';

/** Each command is one undo entry, and selects the block that it adds or moves. */
export interface BlockCommands {
  selectBlock(address: BlockAddress | null): void;
  /** Returns null if the edit was refused. */
  addBlock(block: Block, position: BlockPosition | null): BlockAddress | null;
  pasteBlocks(blocks: readonly Block[], position: BlockPosition | null): void;
  moveBlock(row: StatementRow, position: BlockPosition): void;
  duplicateBlock(row: StatementRow): void;
  deleteBlock(row: StatementRow): Promise<void>;
  toggleOption(row: StatementRow, option: 'isDisabled' | 'isCollapsed'): void;
}

export function isDefinitionRow({ block }: StatementRow): boolean {
  return block.type === CUSTOM_DEFINITION;
}

export function useBlockCommands(owner: BlockOwner): BlockCommands {
  const applyEdit = useApplyEdit();
  const logicStore = useLogicStore();
  const confirmRemoval = useUsageConfirmation();
  const selectBlock = (selection: BlockAddress | null) => logicStore.setState({ selection });

  function applyAndSelect(edit: Edit<BlockAddress>): BlockAddress | null {
    const address = applyEdit(edit) ?? null;
    selectBlock(address);
    return address;
  }

  return {
    selectBlock,
    addBlock: (block, position) =>
      applyAndSelect((transaction) => addPaletteBlock(transaction, owner.id, position, block)),
    pasteBlocks: (blocks, position) =>
      applyAndSelect((transaction) => pasteBlocks(transaction, owner.id, position, blocks)),
    moveBlock(row, position) {
      if (!isDefinitionRow(row))
        applyAndSelect((transaction) => moveBlock(transaction, row.address, position));
    },
    duplicateBlock: ({ address }) =>
      applyAndSelect((transaction) => duplicateBlock(transaction, address)),
    async deleteBlock(row) {
      if (!isDefinitionRow(row)) applyEdit((transaction) => removeBlock(transaction, row.address));
      else if (await confirmRemoval(owner.id, owner.name))
        applyEdit((transaction) => transaction.removeRecord(owner.id));
    },
    toggleOption: ({ address, block }, option) =>
      applyEdit((transaction) => setBlockOption(transaction, address, option, !block[option])),
  };
}
