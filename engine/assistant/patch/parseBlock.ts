import { z } from 'zod';

import type { ArgumentInput } from '../../blocks/blockBuilder';
import { createBlock } from '../../blocks/blockBuilder';
import type { SlotDeclaration } from '../../blocks/declarations/BlockDeclaration';
import { SELF } from '../../blocks/declarations/BlockDeclaration';
import { findBlockDeclaration } from '../../blocks/declarations/blockCatalog';
import { RECORD_TYPE_BY_SLOT_TYPE } from '../../blocks/slotValues';
import type { Block } from '../../project/records/blocks';
import type { NameScope } from './findByName';
import { findByName } from './findByName';
import { valuesSchema } from './parsePropertyValues';

const blockInputSchema = z.strictObject({
  type: z.string(),
  args: valuesSchema.default({}),
  children: z.array(z.unknown()).default([]),
});
const coordinateSchema = z.number().default(0);
const constantSchema = z.union([
  z.number(),
  z.boolean(),
  z.string(),
  z.strictObject({ x: coordinateSchema, y: coordinateSchema, z: coordinateSchema }),
]);

function parseArgument(
  scope: NameScope,
  slot: SlotDeclaration | undefined,
  input: unknown,
): ArgumentInput {
  if (typeof input === 'object' && input !== null && 'type' in input)
    return parseBlock(scope, input);
  const constant = constantSchema.parse(input);
  const recordType = slot && RECORD_TYPE_BY_SLOT_TYPE[slot.type];
  return recordType && typeof constant === 'string' && constant !== SELF
    ? findByName(scope, recordType, constant).id
    : constant;
}

/** Builds a block from `{type, args, children}`, where an argument is a constant or another block. */
export function parseBlock(scope: NameScope, input: unknown): Block {
  const { type, args, children } = blockInputSchema.parse(input);
  const slots = findBlockDeclaration(type)?.slots ?? [];
  const inputs = Object.entries(args).map(([name, argument]) => [
    name,
    parseArgument(
      scope,
      slots.find((slot) => slot.name === name),
      argument,
    ),
  ]);
  return createBlock(
    type,
    Object.fromEntries(inputs),
    children.map((child) => parseBlock(scope, child)),
  );
}

/** The inverse of `parseBlock`. */
export function formatBlock({ type, args, children, isDisabled }: Block): object {
  const entries = Object.entries(args).map(([name, argument]) => [
    name,
    'block' in argument ? formatBlock(argument.block) : argument.value,
  ]);
  return {
    type,
    isDisabled,
    args: Object.fromEntries(entries),
    children: children.length > 0 ? children.map(formatBlock) : undefined,
  };
}
