import type { SharedSignature } from '../compiler/languageFrontEnd';
import type { Vector3 } from '../project/primitives';
import { createId } from '../project/primitives';
import type { Block, BlockArgument, CustomBlockRecord } from '../project/records/blocks';
import type { BlockDeclaration, SlotDeclaration } from './declarations/BlockDeclaration';
import { SELF } from './declarations/BlockDeclaration';
import { findBlockDeclaration } from './declarations/blockCatalog';
import { declareCodeCall, declareCustomCall } from './declarations/callBlocks';

/** A constant, an expression block, or a record to refer to. Null leaves the slot empty. */
export type ArgumentInput =
  number | boolean | string | Vector3 | Block | { recordType: string; id: string } | null;

/** A variable record in a slot for a value reads the variable. */
export function createArgument(
  slot: Pick<SlotDeclaration, 'type'>,
  input: Exclude<ArgumentInput, null>,
): BlockArgument {
  if (typeof input !== 'object') return { value: input };
  if ('args' in input) return { block: input };
  if (!('recordType' in input)) return { block: createBlock('makeVector', { ...input }) };
  if (input.recordType === 'variable' && slot.type !== 'variable')
    return { block: createBlock('getVariable', { variable: input }) };
  if (input.recordType === 'element' && slot.type !== 'element')
    return { block: createBlock('getElement', { element: input }) };
  return { value: input.id };
}

/** The element that an action applies to is the script's own, unless another is chosen. */
export function getDefaultInput(slot: SlotDeclaration): ArgumentInput {
  return slot.default ?? (slot.type === 'element' && slot.name === 'element' ? SELF : null);
}

function fillSlots(
  { key, slots }: BlockDeclaration,
  findInput: (slot: SlotDeclaration, index: number) => ArgumentInput | undefined,
): Block {
  const args: Block['args'] = {};
  slots.forEach((slot, index) => {
    const givenInput = findInput(slot, index);
    const input = givenInput === undefined ? getDefaultInput(slot) : givenInput;
    if (input !== null) args[slot.name] = createArgument(slot, input);
  });
  return { id: createId(), type: key, args, children: [] };
}

/**
 * Builds a block whose omitted slots have their defaults. Throws on an unknown type or slot name.
 *
 *     createBlock('overlapBegin', { tag: 'coin' }, [
 *       createBlock('changeVariable', { variable: score }),
 *       createBlock('destroy', { element: readLocal('other') }),
 *     ]);
 */
export function createBlock(
  type: string,
  inputs: Record<string, ArgumentInput> = {},
  children: Block[] = [],
): Block {
  const declaration = findBlockDeclaration(type);
  if (!declaration) throw new Error(`Unknown block type: ${type}`);
  const unknownName = Object.keys(inputs).find(
    (name) => !declaration.slots.some((slot) => slot.name === name),
  );
  if (unknownName !== undefined)
    throw new Error(`Block type ${type} has no slot named ${unknownName}`);
  return { ...fillSlots(declaration, (slot) => inputs[slot.name]), children };
}

/** Reads an event's payload, a parameter, a loop's counter or a declared local. */
export function readLocal(name: string): Block {
  return createBlock('getLocal', { local: name });
}

/** Builds a block with the slots `left` and `right`, such as `add` or `less`. */
export function createBinary(type: string, left: ArgumentInput, right: ArgumentInput): Block {
  return createBlock(type, { left, right });
}

export function createCustomCall(
  customBlock: CustomBlockRecord,
  ...inputs: ArgumentInput[]
): Block {
  const block = fillSlots(declareCustomCall(customBlock), (_, index) => inputs[index]);
  return { ...block, args: { callee: { value: customBlock.id }, ...block.args } };
}

export function createCodeCall(
  { name, parameters, returns }: SharedSignature,
  ...inputs: ArgumentInput[]
): Block {
  const signature = { name, parameters, returns };
  const block = fillSlots(declareCodeCall(signature), (_, index) => inputs[index]);
  return { ...block, args: { callee: { value: signature }, ...block.args } };
}
