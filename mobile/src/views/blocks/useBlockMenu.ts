import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import type { StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { describeBlock, getSentence } from '@glowsmith/engine/blocks/blockSentence';
import { getTextConstant } from '@glowsmith/engine/blocks/blockTree';
import { getPositionAfterSelection } from '@glowsmith/engine/blocks/edits/addPaletteBlock';
import type { BlockPosition } from '@glowsmith/engine/blocks/edits/blockEdits';
import {
  getBlockPath,
  getPositionBelow,
  setBlockOption,
} from '@glowsmith/engine/blocks/edits/blockEdits';
import { listSlots } from '@glowsmith/engine/blocks/expressions/expressionDraft';

import type { IconName } from '~/atoms/Icon';
import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { useLogicStore } from '~/views/logic/logicState';
import { useOpenBlocks } from '~/views/logic/useBlockOwner';

import { useCustomBlockSheet } from './custom/useCustomBlockSheet';
import type { BlockCommands } from './useBlockCommands';
import { isDefinitionRow } from './useBlockCommands';
import { useBlockTexts } from './useBlockTexts';
import { hasPicker } from './values/useArgumentPicker';
import { useSlotEditor } from './values/useSlotEditor';

function createAction(label: string, icon: IconName, onPress: () => unknown): MenuAction {
  return { label, icon, onPress };
}

/** Returns a function that opens the menu of a block. */
export function useBlockMenu(
  commands: BlockCommands,
  openPalette: (position: BlockPosition) => void,
): (row: StatementRow) => void {
  const { store, history } = useProjectSession();
  const logicStore = useLogicStore();
  const { showActionMenu, promptText } = useDialogs();
  const { showToast } = useToast();
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const texts = useBlockTexts();
  const openBlocks = useOpenBlocks();
  const editCustomBlock = useCustomBlockSheet();
  const { editSlot, calculateSlot } = useSlotEditor();

  function listInsertActions({
    block,
    address,
    position,
    isContainer,
    ancestors,
  }: StatementRow): (MenuAction | false)[] {
    const below = { ...position, index: position.index + 1 };
    const isBranch = block.type === 'if' || block.type === 'elseIf';
    const siblings = getBlockPath(store, address).at(-2)?.children ?? [];
    const hasElse =
      isBranch && siblings[getPositionBelow(store, address).index - 1].type === 'else';
    const { copiedBlocks } = logicStore.getState();
    return [
      isContainer &&
        createAction(translate('addInside'), 'list-indent-increase', () =>
          openPalette({
            scriptId: address.scriptId,
            parentId: block.id,
            index: block.children.length,
          }),
        ),
      ancestors.length > 0 &&
        createAction(translate('addBelow'), 'plus', () =>
          openPalette(getPositionBelow(store, address)),
        ),
      isBranch &&
        !hasElse &&
        createAction(translate('addElse'), 'git-fork', () =>
          commands.addBlock(createBlock('else'), getPositionBelow(store, address)),
        ),
      isBranch &&
        createAction(translate('addElseIf'), 'git-fork', () =>
          commands.addBlock(createBlock('elseIf'), below),
        ),
      !!copiedBlocks &&
        createAction(translateCommon('paste'), 'clipboard-paste', () =>
          commands.pasteBlocks(copiedBlocks, getPositionAfterSelection(store, address)),
        ),
    ];
  }

  function listSlotActions(row: StatementRow): MenuAction[] {
    const { scope, block } = row;
    const calculableSlots = listSlots(scope, block).filter(
      ({ slot, type }) =>
        hasPicker(type) && !slot.isConstant && type !== 'option' && type !== 'element',
    );
    return [
      ...getSentence(texts, scope, block).hiddenSlots.map((slot) =>
        createAction(
          translate('setSlot', { name: texts.getSlotLabel(slot.slot) }),
          'sliders-horizontal',
          () => editSlot(row, slot),
        ),
      ),
      ...calculableSlots.map((slot) =>
        createAction(
          translate('calculateSlot', { name: texts.getSlotLabel(slot.slot) }),
          'square-function',
          () => calculateSlot(row, slot),
        ),
      ),
    ];
  }

  function listStatementActions(row: StatementRow): (MenuAction | false)[] {
    const { block, address } = row;
    const callee = store.findRecord('customBlock', getTextConstant(block, 'callee'));
    function copyBlock(): void {
      logicStore.setState({ copiedBlocks: row.group });
      showToast({ message: translate('copied') });
    }
    const editComment = () =>
      promptText({
        title: translate('comment'),
        label: translate('comment'),
        multiline: true,
        initialValue: block.comment,
        onSubmit: (text) =>
          history.applyEdit((transaction) =>
            setBlockOption(transaction, address, 'comment', text.trim()),
          ),
      });
    return [
      ...listSlotActions(row),
      !!callee && createAction(translate('openDefinition'), 'blocks', () => openBlocks(callee.id)),
      createAction(translateCommon('copy'), 'copy', copyBlock),
      createAction(translateCommon('duplicate'), 'copy-plus', () => commands.duplicateBlock(row)),
      createAction(
        translate(block.isDisabled ? 'enable' : 'disable'),
        block.isDisabled ? 'power' : 'power-off',
        () => commands.toggleOption(row, 'isDisabled'),
      ),
      row.isContainer &&
        createAction(
          translate(block.isCollapsed ? 'expand' : 'collapse'),
          block.isCollapsed ? 'chevrons-up-down' : 'chevrons-down-up',
          () => commands.toggleOption(row, 'isCollapsed'),
        ),
      createAction(translate('comment'), 'message-square', editComment),
    ];
  }

  return (row) => {
    const actions = [
      ...listInsertActions(row),
      ...(isDefinitionRow(row)
        ? [
            createAction(translate('editCustomBlock'), 'pencil', () =>
              editCustomBlock(row.block.id),
            ),
          ]
        : listStatementActions(row)),
      {
        ...createAction(translateCommon('delete'), 'trash', () => commands.deleteBlock(row)),
        isDestructive: true,
      },
    ];
    commands.selectBlock(row.address);
    showActionMenu({
      title: describeBlock(texts, row.scope, row.block),
      subtitle: texts.findText(`${row.block.type}.help`),
      actions: actions.filter((action) => action !== false),
    });
  };
}
