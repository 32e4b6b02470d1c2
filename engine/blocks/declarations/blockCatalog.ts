import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from '../../catalog/gameplay/gameplayCatalog';
import type { EventDeclaration, FunctionDeclaration } from '../../catalog/gameplayDeclarations';
import type { ProjectReader } from '../../project/ProjectReader';
import type { Block } from '../../project/records/blocks';
import { getTextConstant } from '../blockTree';
import { toExpressionType } from '../valueTypes';
import type { BlockDeclaration } from './BlockDeclaration';
import {
  CODE_CALL,
  CUSTOM_CALL,
  declareCodeCall,
  declareCustomCall,
  findCodeSignature,
} from './callBlocks';
import { CONTROL_BLOCKS } from './controlBlocks';
import { VARIABLE_BLOCKS } from './dataBlocks';
import { OPERATOR_BLOCKS } from './operatorBlocks';

function declareEventBlock({
  key,
  icon,
  filters,
  payload,
  dimension,
  behaviorKey,
}: EventDeclaration): BlockDeclaration {
  const slots = filters.map((filter) => ({ ...filter, isConstant: true, isOptional: true }));
  return {
    key,
    shape: 'event',
    category: behaviorKey ? 'behavior' : 'event',
    icon,
    slots,
    payload,
    dimension,
    behaviorKey,
  };
}

function declareFunctionBlock({
  key,
  category,
  icon,
  parameters,
  returns,
  hasSideEffect,
  dimension,
  behaviorKey,
}: FunctionDeclaration): BlockDeclaration {
  const shape = returns && !hasSideEffect ? 'expression' : 'action';
  return {
    key,
    shape,
    category,
    icon,
    slots: parameters,
    returns: returns && toExpressionType(returns),
    dimension,
    behaviorKey,
  };
}

/** The variable blocks replace the access by name that code has, and `forEachTagged` the element lists. */
function hasBlock({ className, returns }: FunctionDeclaration): boolean {
  return className !== 'Variables' && returns !== 'elementList';
}

/** Every block apart from the calls of custom blocks and of code, in palette order. */
export const BLOCK_DECLARATIONS: readonly BlockDeclaration[] = [
  ...GAMEPLAY_EVENTS.map(declareEventBlock),
  ...VARIABLE_BLOCKS,
  ...CONTROL_BLOCKS,
  ...OPERATOR_BLOCKS,
  ...GAMEPLAY_FUNCTIONS.filter(hasBlock).map(declareFunctionBlock),
];

const declarationsByKey = new Map(
  BLOCK_DECLARATIONS.map((declaration) => [declaration.key, declaration]),
);

export function findBlockDeclaration(key: string): BlockDeclaration | undefined {
  return declarationsByKey.get(key);
}

/** Also resolves calls. Returns undefined for an unknown type and for a call of a deleted custom block. */
export function resolveDeclaration(
  reader: ProjectReader,
  block: Block,
): BlockDeclaration | undefined {
  if (block.type === CUSTOM_CALL) {
    const customBlock = reader.findRecord('customBlock', getTextConstant(block, 'callee'));
    return customBlock && declareCustomCall(customBlock);
  }
  if (block.type !== CODE_CALL) return findBlockDeclaration(block.type);
  const signature = findCodeSignature(block);
  return signature && declareCodeCall(signature);
}
