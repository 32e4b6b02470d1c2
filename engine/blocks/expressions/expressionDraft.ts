import type { Block, BlockArgument } from '../../project/records/blocks';
import type { BlockScope } from '../blockScope';
import { findResultType, getSlotType } from '../blockScope';
import { findBlockPath, mapBlocks, setArgument } from '../blockTree';
import type { ExpressionType, SlotDeclaration, SlotType } from '../declarations/BlockDeclaration';
import { resolveDeclaration } from '../declarations/blockCatalog';
import { resetMismatchedConstants } from '../edits/argumentEdits';
import { findConstantType, isAssignable } from '../valueTypes';

export interface SlotAddress {
  blockId: string;
  slotName: string;
}

/** The slots of one statement while they are being edited. Each function returns a new draft. */
export interface ExpressionDraft {
  scope: BlockScope;
  /** The statement, without its children. */
  root: Block;
  focus: SlotAddress;
  /** What has been typed into the focused slot. Null until the first key, which replaces the value. */
  numberText: string | null;
  /** The slots at which a parenthesis is open, the innermost last. */
  openGroups: readonly SlotAddress[];
}

export interface ResolvedSlot extends SlotAddress {
  block: Block;
  slot: SlotDeclaration;
  type: SlotType;
  argument: BlockArgument | undefined;
}

export function createDraft(
  scope: BlockScope,
  statement: Block,
  focus: SlotAddress,
): ExpressionDraft {
  return { scope, root: { ...statement, children: [] }, focus, numberText: null, openGroups: [] };
}

export function isSameSlot(first: SlotAddress, second: SlotAddress | undefined): boolean {
  return first.blockId === second?.blockId && first.slotName === second.slotName;
}

export function listSlots(scope: BlockScope, block: Block): ResolvedSlot[] {
  const slots = resolveDeclaration(scope.reader, block)?.slots ?? [];
  return slots.map((slot) => ({
    blockId: block.id,
    slotName: slot.name,
    block,
    slot,
    type: getSlotType(scope, block, slot),
    argument: block.args[slot.name],
  }));
}

/** Lists the slots from the statement's own down to the focused one. */
export function getFocusPath({ scope, root, focus }: ExpressionDraft): ResolvedSlot[] {
  const blocks = findBlockPath(root, focus.blockId) ?? [];
  return blocks.flatMap((block, index) =>
    listSlots(scope, block).filter(({ slotName, argument }) =>
      index === blocks.length - 1
        ? slotName === focus.slotName
        : findNestedBlock(argument) === blocks[index + 1],
    ),
  );
}

export function getFocusedSlot(draft: ExpressionDraft): ResolvedSlot {
  const path = getFocusPath(draft);
  return path[path.length - 1];
}

export function findNestedBlock(argument: BlockArgument | undefined): Block | undefined {
  return argument && 'block' in argument ? argument.block : undefined;
}

export function findArgumentType(
  scope: BlockScope,
  { argument, type }: ResolvedSlot,
): ExpressionType | undefined {
  if (!argument) return undefined;
  return 'block' in argument
    ? findResultType(scope, argument.block)
    : findConstantType(argument.value, type);
}

export function focusSlot(
  draft: ExpressionDraft,
  { blockId, slotName }: SlotAddress,
): ExpressionDraft {
  return { ...draft, focus: { blockId, slotName }, numberText: null };
}

/** An `argument` of undefined empties the slot. */
export function setFocusedArgument(
  draft: ExpressionDraft,
  argument: BlockArgument | undefined,
): ExpressionDraft {
  const { scope, focus } = draft;
  const root = mapBlocks(draft.root, (block) =>
    resetMismatchedConstants(
      scope,
      block.id === focus.blockId ? setArgument(block, focus.slotName, argument) : block,
    ),
  );
  return { ...draft, root, numberText: null };
}

/** A variable or a local is shown as one pill, so its own slot takes no focus. */
export function isNameBlock({ type }: Block): boolean {
  return type === 'getVariable' || type === 'getLocal';
}

/** Lists the slots that show a pill and can hold an expression. */
function listLeafSlots(scope: BlockScope, block: Block): ResolvedSlot[] {
  const isFlatVector = block.type === 'makeVector' && scope.reader.getProject().dimension === '2d';
  return listSlots(scope, block).flatMap((resolved) => {
    const nested = findNestedBlock(resolved.argument);
    if (
      resolved.slot.isConstant ||
      resolved.type === 'option' ||
      (isFlatVector && resolved.slotName === 'z')
    )
      return [];
    const nestedSlots = nested && !isNameBlock(nested) ? listLeafSlots(scope, nested) : [];
    return nestedSlots.length > 0 ? nestedSlots : [resolved];
  });
}

export function focusNextSlot(draft: ExpressionDraft): ExpressionDraft {
  const slots = listLeafSlots(draft.scope, draft.root);
  const index = slots.findIndex((slot) => isSameSlot(slot, draft.focus));
  return focusSlot(draft, slots[(index + 1) % slots.length] ?? draft.focus);
}

/**
 * Puts a chosen value in the focused slot, and moves to an empty slot if there is one. A function
 * such as `round` takes the expression that it replaces as its first operand.
 */
export function chooseArgument(
  draft: ExpressionDraft,
  argument: BlockArgument | undefined,
): ExpressionDraft {
  const { scope } = draft;
  const focused = getFocusedSlot(draft);
  const chosen = findNestedBlock(argument);
  const replacedType = findNestedBlock(focused.argument) && findArgumentType(scope, focused);
  const [operandSlot] =
    chosen && resolveDeclaration(scope.reader, chosen)?.category === 'math'
      ? listSlots(scope, chosen)
      : [];
  const wrapsReplaced =
    chosen && operandSlot && replacedType && isAssignable(replacedType, operandSlot.type);
  const result = setFocusedArgument(
    draft,
    wrapsReplaced
      ? { block: setArgument(chosen, operandSlot.slotName, focused.argument) }
      : argument,
  );
  const emptySlot =
    argument &&
    listLeafSlots(scope, result.root).find((slot) => !slot.argument && !slot.slot.isOptional);
  return emptySlot ? focusSlot(result, emptySlot) : result;
}
