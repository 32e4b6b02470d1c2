import { BEHAVIORS } from '@glowsmith/engine/behaviors/behaviorRegistry';
import { readLocal } from '@glowsmith/engine/blocks/blockBuilder';
import { adaptToScope } from '@glowsmith/engine/blocks/blockPalette';
import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { isWritable } from '@glowsmith/engine/blocks/blockScope';
import { getTextConstant } from '@glowsmith/engine/blocks/blockTree';
import type { SlotType } from '@glowsmith/engine/blocks/declarations/BlockDeclaration';
import { SELF } from '@glowsmith/engine/blocks/declarations/BlockDeclaration';
import { copyBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import type { ResolvedSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import {
  findTargetElement,
  listMessageNames,
  listPropertyPaths,
} from '@glowsmith/engine/blocks/slotChoices';
import { isReferenceMissing } from '@glowsmith/engine/blocks/slotValues';
import { KEY_LABELS } from '@glowsmith/engine/catalog/inputCodes';
import type { BlockArgument } from '@glowsmith/engine/project/records/blocks';

import type { Choice } from '~/components/choices/ChoiceSheet';
import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { listReferenceChoices } from '~/views/references/referenceChoices';
import { useReferencePicker } from '~/views/references/useReferencePicker';

import type { PaletteChoice } from '../palette/PaletteSheet';
import { PaletteSheet } from '../palette/PaletteSheet';
import { useBlockTexts } from '../useBlockTexts';
import { findOwnerElementId, getOwnerId } from './scopeOwner';

/** Null empties the slot, and undefined means that the user cancelled. */
export type PickedArgument = BlockArgument | null | undefined;

interface ArgumentPicker {
  /** For a slot whose type `hasPicker`. */
  pickArgument(scope: BlockScope, slot: ResolvedSlot): Promise<PickedArgument>;
  pickExpression(scope: BlockScope, slot: ResolvedSlot): Promise<BlockArgument | undefined>;
}

const TYPED_SLOT_TYPES: readonly SlotType[] = [
  'number',
  'integer',
  'boolean',
  'text',
  'any',
  'storable',
  'vector',
  'list',
  'elementList',
  'localName',
];
const LOCAL_PREFIX = 'local ';
const EXPRESSION_CHOICE = 'expression';

/** Whether a slot's constant is chosen from a list rather than typed. */
export function hasPicker(type: SlotType): boolean {
  return !TYPED_SLOT_TYPES.includes(type);
}

export function useArgumentPicker(): ArgumentPicker {
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const texts = useBlockTexts();
  const editorStore = useEditorStore();
  const { showDialog, promptText, promptColor } = useDialogs();
  const pickReference = useReferencePicker();

  async function pickExpression(
    scope: BlockScope,
    { type }: ResolvedSlot,
  ): Promise<BlockArgument | undefined> {
    const start = type === 'boolean' ? 'condition' : undefined;
    const choice = await showDialog<PaletteChoice | null>((close) => (
      <PaletteSheet ownerId={getOwnerId(scope)} slotType={type} start={start} onClose={close} />
    ));
    return choice && 'block' in choice
      ? { block: adaptToScope(scope, copyBlock(choice.block)) }
      : undefined;
  }

  function listElementChoices(scope: BlockScope, { slot }: ResolvedSlot): Choice[] {
    const locals = slot.isConstant ? [] : scope.locals.filter(({ type }) => type === 'element');
    return [
      ...(isReferenceMissing(scope, 'element', SELF)
        ? []
        : [{ value: SELF, title: texts.translate('self'), icon: 'user' } as const]),
      ...locals.map((local): Choice => ({
        value: LOCAL_PREFIX + local.name,
        title: texts.getLocalLabel(local),
        icon: 'square-dot',
      })),
      ...(slot.isConstant
        ? []
        : [
            {
              value: EXPRESSION_CHOICE,
              title: translate('moreValues'),
              icon: 'square-function',
            } as const,
          ]),
      ...listReferenceChoices(scope.reader, 'element', editorStore.getState()),
    ];
  }

  /** Returns undefined for the types that the shared reference picker lists. */
  function listChoices(scope: BlockScope, resolved: ResolvedSlot): Choice[] | undefined {
    const { block, slot, type } = resolved;
    const { reader } = scope;
    switch (type) {
      case 'element':
        return listElementChoices(scope, resolved);
      case 'option':
        return slot.options?.map((value) => ({ value, title: texts.getOptionLabel(value) }));
      case 'keyCode':
        return [...KEY_LABELS].map(([value, title]) => ({ value, title, icon: 'keyboard' }));
      case 'message':
        return listMessageNames(reader).map((value) => ({ value, title: value, icon: 'mail' }));
      case 'property':
        return listPropertyPaths(scope, block).map((property) => ({
          value: property.path,
          title: texts.getPropertyLabel(property),
          subtitle: texts.getSetLabel(property.setKey),
        }));
      case 'behavior': {
        const keys =
          findTargetElement(scope, block)?.behaviors.map(({ behaviorKey }) => behaviorKey) ??
          BEHAVIORS.map(({ key }) => key);
        return keys.map((value) => ({ value, title: texts.getSetLabel(value), icon: 'puzzle' }));
      }
      case 'local':
        return scope.locals
          .filter(
            (local) =>
              isWritable(local) && (block.type !== 'changeLocal' || local.type === 'number'),
          )
          .map(({ name }) => ({ value: name, title: name, icon: 'square-dot' }));
      case 'variable': {
        // The variable of an element that is known only while the game runs can be any element's.
        if (!block.args.element || findTargetElement(scope, block)) return undefined;
        const variables = reader
          .listRecords('variable')
          .filter((variable) => variable.scope === 'element');
        return variables.map(({ id, name, ownerId }) => ({
          value: id,
          title: name,
          subtitle: reader.findRecord('element', ownerId)?.name,
          icon: 'variable',
        }));
      }
      default:
        return undefined;
    }
  }

  async function createMessage(): Promise<string | null> {
    return (
      (
        await promptText({ title: translate('newMessage'), label: translateCommon('name') })
      )?.trim() ?? null
    );
  }

  async function pickConstant(
    scope: BlockScope,
    resolved: ResolvedSlot,
  ): Promise<string | null | undefined> {
    const { block, slot, type } = resolved;
    const label = texts.getSlotLabel({ ...slot, type });
    const selectedValue = getTextConstant(block, slot.name);
    const sheetProps = {
      title: label[0].toUpperCase() + label.slice(1),
      selectedValue,
      isOptional: slot.isOptional && type !== 'option',
    };
    if (type === 'color')
      return (
        (await promptColor({ title: sheetProps.title, value: selectedValue || '#FFFFFF' })) ??
        undefined
      );
    const choices = listChoices(scope, resolved);
    const creation =
      type === 'message' ? { label: translate('newMessage'), create: createMessage } : undefined;
    if (choices)
      return showDialog((close) => (
        <ChoiceSheet {...sheetProps} choices={choices} creation={creation} onClose={close} />
      ));
    return pickReference({
      ...sheetProps,
      referenceType: type as
        'prefab' | 'scene' | 'sound' | 'image' | 'variable' | 'tag' | 'inputAction' | 'clip',
      elementId: findTargetElement(scope, block)?.id ?? findOwnerElementId(scope),
      isChoiceAllowed:
        slot.variableTypes &&
        ((id) => !!slot.variableTypes?.includes(scope.reader.getRecord('variable', id).type)),
    });
  }

  async function pickArgument(scope: BlockScope, slot: ResolvedSlot): Promise<PickedArgument> {
    const value = await pickConstant(scope, slot);
    if (typeof value !== 'string') return value;
    if (slot.type === 'element' && value === EXPRESSION_CHOICE) return pickExpression(scope, slot);
    return slot.type === 'element' && value.startsWith(LOCAL_PREFIX)
      ? { block: readLocal(value.slice(LOCAL_PREFIX.length)) }
      : { value };
  }

  return { pickArgument, pickExpression };
}
