import type { StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { getTextConstant } from '@glowsmith/engine/blocks/blockTree';
import { getBlockScope, renameLocal } from '@glowsmith/engine/blocks/edits/argumentEdits';
import type { BlockAddress } from '@glowsmith/engine/blocks/edits/blockEdits';
import { getBlock, updateBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import type {
  ExpressionDraft,
  ResolvedSlot,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';
import {
  createDraft,
  findNestedBlock,
  isNameBlock,
  listSlots,
  setFocusedArgument,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { hasPicker, useArgumentPicker } from './useArgumentPicker';
import { ValueSheet } from './ValueSheet';

type EditedStatement = Pick<StatementRow, 'address' | 'scope' | 'block'>;

interface SlotEditor {
  /** Opens the picker of the slot's type, or else the value sheet. */
  editSlot(row: EditedStatement, slot: ResolvedSlot): Promise<void>;
  /** Opens the value sheet. */
  calculateSlot(row: EditedStatement, slot: ResolvedSlot): Promise<void>;
  /** Opens the picker of the statement's first empty slot that is required, if it has one. */
  fillEmptySlot(address: BlockAddress): Promise<void>;
}

/** Each visit to a picker or to the value sheet is one undo entry. */
export function useSlotEditor(): SlotEditor {
  const translateCommon = useTranslator(commonMessages);
  const { history, store } = useProjectSession();
  const { showDialog, promptText } = useDialogs();
  const applyEdit = useApplyEdit();
  const { pickArgument } = useArgumentPicker();

  function saveDraft({ address }: EditedStatement, { root: { args } }: ExpressionDraft): void {
    applyEdit((transaction) => updateBlock(transaction, address, (block) => ({ ...block, args })));
  }

  async function calculateSlot(row: EditedStatement, slot: ResolvedSlot): Promise<void> {
    saveDraft(
      row,
      await showDialog<ExpressionDraft>((close) => (
        <ValueSheet initialDraft={createDraft(row.scope, row.block, slot)} onClose={close} />
      )),
    );
  }

  async function editSlot(row: EditedStatement, slot: ResolvedSlot): Promise<void> {
    const nested = findNestedBlock(slot.argument);
    if (slot.type === 'localName') {
      await promptText({
        title: translateCommon('rename'),
        label: translateCommon('name'),
        initialValue: getTextConstant(slot.block, slot.slotName),
        onSubmit: (text) =>
          history.applyEdit((transaction) => renameLocal(transaction, row.address, text)),
      });
    } else if (
      hasPicker(slot.type) &&
      (!nested || isNameBlock(nested) || slot.type === 'element')
    ) {
      const argument = await pickArgument(row.scope, slot);
      if (argument !== undefined)
        saveDraft(
          row,
          setFocusedArgument(createDraft(row.scope, row.block, slot), argument ?? undefined),
        );
    } else await calculateSlot(row, slot);
  }

  async function fillEmptySlot(address: BlockAddress): Promise<void> {
    const scope = getBlockScope(store, address);
    const block = getBlock(store, address);
    const emptySlot = listSlots(scope, block).find(
      ({ argument, slot, type }) => !argument && !slot.isOptional && hasPicker(type),
    );
    if (emptySlot) await editSlot({ address, scope, block }, emptySlot);
  }

  return { editSlot, calculateSlot, fillEmptySlot };
}
