import { createBinary, createBlock } from '../blockBuilder';
import { mapBlocks, setArgument } from '../blockTree';
import { findBlockDeclaration } from '../declarations/blockCatalog';
import { isAssignable } from '../valueTypes';
import type { ExpressionDraft, ResolvedSlot } from './expressionDraft';
import {
  findArgumentType,
  findNestedBlock,
  focusSlot,
  getFocusedSlot,
  getFocusPath,
  isSameSlot,
  setFocusedArgument,
} from './expressionDraft';

const MAX_NUMBER_TEXT_LENGTH = 16;
const COMPARISON_PRECEDENCE = 3;

const PRECEDENCES = {
  or: 1,
  and: 2,
  equal: COMPARISON_PRECEDENCE,
  notEqual: COMPARISON_PRECEDENCE,
  less: COMPARISON_PRECEDENCE,
  lessOrEqual: COMPARISON_PRECEDENCE,
  greater: COMPARISON_PRECEDENCE,
  greaterOrEqual: COMPARISON_PRECEDENCE,
  add: 4,
  subtract: 4,
  multiply: 5,
  divide: 5,
};

export type KeypadOperator = keyof typeof PRECEDENCES;

/** Returns 0 for a block that is not an operator of the keypad. */
function getPrecedence(type: string): number {
  return Object.hasOwn(PRECEDENCES, type) ? PRECEDENCES[type as KeypadOperator] : 0;
}

function getNumberText(draft: ExpressionDraft): string | null {
  const { argument } = getFocusedSlot(draft);
  return (
    draft.numberText ??
    (argument && 'value' in argument && typeof argument.value === 'number'
      ? String(argument.value)
      : null)
  );
}

function setNumberText(draft: ExpressionDraft, numberText: string): ExpressionDraft {
  if (numberText === '') return setFocusedArgument(draft, undefined);
  return { ...setFocusedArgument(draft, { value: Number(numberText) || 0 }), numberText };
}

/** `character` is a digit or the decimal point. */
export function typeCharacter(draft: ExpressionDraft, character: string): ExpressionDraft {
  const text = draft.numberText ?? '';
  if (text.length >= MAX_NUMBER_TEXT_LENGTH || (character === '.' && text.includes('.')))
    return draft;
  return setNumberText(
    draft,
    (text + character).replace(/^(-?)0(?=\d)/, '$1').replace(/^(-?)\./, '$10.'),
  );
}

export function toggleSign(draft: ExpressionDraft): ExpressionDraft {
  const nested = findNestedBlock(getFocusedSlot(draft).argument);
  if (nested) return setFocusedArgument(draft, { block: createBinary('multiply', -1, nested) });
  const text = getNumberText(draft) ?? '';
  return setNumberText(draft, text.startsWith('-') ? text.slice(1) : `-${text}`);
}

/** Deletes a typed character, else the focused value, else the operator around the empty slot. */
export function deleteBackward(draft: ExpressionDraft): ExpressionDraft {
  const text = getNumberText(draft);
  if (text) return setNumberText(draft, text.slice(0, -1));
  const [focused, parent] = getFocusPath(draft).reverse();
  if (focused.argument || !parent) return setFocusedArgument(draft, undefined);
  const remaining =
    getPrecedence(focused.block.type) > 0
      ? focused.block.args[focused.slotName === 'left' ? 'right' : 'left']
      : undefined;
  const remainingType = findArgumentType(draft.scope, { ...focused, argument: remaining });
  const fitsParent = remainingType && isAssignable(remainingType, parent.type);
  return setFocusedArgument(focusSlot(draft, parent), fitsParent ? remaining : undefined);
}

/** Returns the slot whose content becomes the left operand, by the usual precedence. */
function findOperandSlot(
  draft: ExpressionDraft,
  operator: KeypadOperator,
): ResolvedSlot | undefined {
  const { slots, returns = 'any' } = findBlockDeclaration(operator) ?? { slots: [] };
  const path = getFocusPath(draft).reverse();
  const openGroup = draft.openGroups.at(-1);
  return path.find((candidate) => {
    const bindsTighter =
      candidate.slotName === 'right' &&
      getPrecedence(candidate.block.type) >= PRECEDENCES[operator];
    if (bindsTighter && !isSameSlot(candidate, openGroup)) return false;
    const operandType =
      findNestedBlock(candidate.argument) && findArgumentType(draft.scope, candidate);
    const fitsAsOperand = !operandType || isAssignable(operandType, slots[0].type);
    return fitsAsOperand && !candidate.slot.isConstant && isAssignable(returns, candidate.type);
  });
}

/** A comparison key changes the comparison around the focus, and any operator one whose right operand is still empty. */
function replaceOperator(
  draft: ExpressionDraft,
  operator: KeypadOperator,
): ExpressionDraft | undefined {
  const focused = getFocusedSlot(draft);
  const isComparison = PRECEDENCES[operator] === COMPARISON_PRECEDENCE;
  const isAwaitingOperand = focused.slotName === 'right' && !focused.argument;
  const candidates = isComparison
    ? [
        findNestedBlock(focused.argument),
        ...getFocusPath(draft)
          .map(({ block }) => block)
          .reverse(),
      ]
    : isAwaitingOperand
      ? [focused.block]
      : [];
  const target = candidates.find(
    (block) => block && getPrecedence(block.type) === PRECEDENCES[operator],
  );
  if (!target) return undefined;
  return {
    ...draft,
    root: mapBlocks(draft.root, (block) =>
      block === target ? { ...block, type: operator } : block,
    ),
  };
}

/** Returns undefined if the operator's result or operand would have the wrong type here. */
export function applyOperator(
  draft: ExpressionDraft,
  operator: KeypadOperator,
): ExpressionDraft | undefined {
  const replaced = replaceOperator(draft, operator);
  const target = findOperandSlot(draft, operator);
  if (replaced || !target) return replaced;
  const operation = createBinary(operator, null, null);
  const operandType = findArgumentType(draft.scope, target);
  const isPlaceholder = operandType === 'boolean' && !findNestedBlock(target.argument);
  const left =
    operandType &&
    !isPlaceholder &&
    isAssignable(operandType, findBlockDeclaration(operator)?.slots[0].type ?? 'number')
      ? target.argument
      : undefined;
  const wrapped = setFocusedArgument(focusSlot(draft, target), {
    block: setArgument(operation, 'left', left),
  });
  return focusSlot(wrapped, { blockId: operation.id, slotName: left ? 'right' : 'left' });
}

/** Before any digit, the minus key starts a negative number. */
export function pressMinus(draft: ExpressionDraft): ExpressionDraft | undefined {
  const startsNumber =
    draft.numberText === null && !findNestedBlock(getFocusedSlot(draft).argument);
  return startsNumber ? setNumberText(draft, '-') : applyOperator(draft, 'subtract');
}

/** Negates the nearest condition around the focus. Returns undefined if there is none. */
export function negateCondition(draft: ExpressionDraft): ExpressionDraft | undefined {
  const target = getFocusPath(draft)
    .reverse()
    .find(({ type }) => type === 'boolean');
  if (!target) return undefined;
  const condition = findNestedBlock(target.argument);
  if (condition?.type === 'not')
    return setFocusedArgument(focusSlot(draft, target), condition.args.condition);
  const negation = setArgument(createBlock('not'), 'condition', target.argument);
  const result = setFocusedArgument(focusSlot(draft, target), { block: negation });
  return condition ? result : focusSlot(result, { blockId: negation.id, slotName: 'condition' });
}

export function openGroup(draft: ExpressionDraft): ExpressionDraft {
  return { ...draft, openGroups: [...draft.openGroups, draft.focus] };
}

/** Focuses the innermost open group, or else the expression around the focus. Returns undefined at the top. */
export function closeGroup(draft: ExpressionDraft): ExpressionDraft | undefined {
  const path = getFocusPath(draft);
  const group = path.find((slot) => isSameSlot(slot, draft.openGroups.at(-1))) ?? path.at(-2);
  return group && { ...focusSlot(draft, group), openGroups: draft.openGroups.slice(0, -1) };
}
