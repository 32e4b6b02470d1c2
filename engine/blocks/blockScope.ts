import type { ProjectReader } from '../project/ProjectReader';
import type {
  Block,
  BlockArgument,
  CustomBlockRecord,
  EventBlockRecord,
} from '../project/records/blocks';
import { getTextConstant } from './blockTree';
import type { ExpressionType, SlotDeclaration, SlotType } from './declarations/BlockDeclaration';
import { findBlockDeclaration, resolveDeclaration } from './declarations/blockCatalog';
import { EXPRESSION_TYPE_BY_VARIABLE_TYPE, findConstantType, toExpressionType } from './valueTypes';

/** An event with its blocks, or the definition of a custom block. */
export type BlockScript = EventBlockRecord | CustomBlockRecord;

/** Blocks refer to a local by its name, which no other local in scope may have. */
export interface Local {
  name: string;
  type: ExpressionType;
  origin: 'payload' | 'parameter' | 'loop' | 'declaration';
}

/** What a block can refer to at its position. */
export interface BlockScope {
  reader: ProjectReader;
  script: BlockScript;
  locals: readonly Local[];
}

export function createScriptScope(reader: ProjectReader, script: BlockScript): BlockScope {
  const locals: Local[] =
    script.recordType === 'customBlock'
      ? script.params.map(({ name, type }) => ({ name, type, origin: 'parameter' }))
      : (findBlockDeclaration(script.type)?.payload ?? []).map(({ name, type }) => ({
          name,
          type: toExpressionType(type),
          origin: 'payload',
        }));
  return { reader, script, locals };
}

export function extendScope(scope: BlockScope, local: Local | undefined): BlockScope {
  return local ? { ...scope, locals: [...scope.locals, local] } : scope;
}

export function findLocal(scope: BlockScope, name: string): Local | undefined {
  return scope.locals.find((local) => local.name === name);
}

export function isWritable({ origin, type }: Local): boolean {
  return (origin === 'declaration' || origin === 'parameter') && type !== 'list';
}

/** Returns the type of the variable or the local that `block` names. */
function findTargetType(scope: BlockScope, block: Block): ExpressionType | undefined {
  if (block.args.local) return findLocal(scope, getTextConstant(block, 'local'))?.type;
  const variable = scope.reader.findRecord('variable', getTextConstant(block, 'variable'));
  return variable && EXPRESSION_TYPE_BY_VARIABLE_TYPE[variable.type];
}

/** Returns undefined if the block gives no value, or refers to something that does not exist. */
export function findResultType(scope: BlockScope, block: Block): ExpressionType | undefined {
  return block.type === 'getVariable' || block.type === 'getLocal'
    ? findTargetType(scope, block)
    : resolveDeclaration(scope.reader, block)?.returns;
}

/** Returns the type of a local that starts with `argument`. */
function findStoredType(
  scope: BlockScope,
  argument: BlockArgument | undefined,
): ExpressionType | undefined {
  if (!argument) return undefined;
  const type =
    'block' in argument
      ? findResultType(scope, argument.block)
      : findConstantType(argument.value, 'storable');
  return type === 'integer' ? 'number' : type;
}

/** A loop's local is in scope in its children, and a declared one in the siblings after it. */
export function findDeclaredLocal(scope: BlockScope, block: Block): Local | undefined {
  const name = getTextConstant(block, 'name');
  switch (block.type) {
    case 'declareLocal':
      return {
        name,
        type: findStoredType(scope, block.args.value) ?? 'any',
        origin: 'declaration',
      };
    case 'forRange':
      return { name, type: 'number', origin: 'loop' };
    case 'forEachTagged':
      return { name, type: 'element', origin: 'loop' };
    case 'forEachItem':
      return { name, type: 'any', origin: 'loop' };
    default:
      return undefined;
  }
}

/** Narrows a `storable` slot by the rest of its block: an assignment takes the type of its target. */
export function getSlotType(scope: BlockScope, block: Block, slot: SlotDeclaration): SlotType {
  if (slot.type !== 'storable') return slot.type;
  if (block.type === 'return')
    return (scope.script.recordType === 'customBlock' && scope.script.returnType) || 'storable';
  const narrowedType =
    slot.name === 'right' ? findStoredType(scope, block.args.left) : findTargetType(scope, block);
  return narrowedType ?? 'storable';
}
