import { AppError } from '../../errors/AppError';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block } from '../../project/records/blocks';
import { createArgument } from '../blockBuilder';
import type { BlockScope } from '../blockScope';
import {
  createScriptScope,
  extendScope,
  findDeclaredLocal,
  findLocal,
  getSlotType,
} from '../blockScope';
import { getScript } from '../blockScripts';
import { findConstant, getTextConstant, listBlocks, mapBlocks, setArgument } from '../blockTree';
import type { SlotType } from '../declarations/BlockDeclaration';
import { SELF } from '../declarations/BlockDeclaration';
import { resolveDeclaration } from '../declarations/blockCatalog';
import { findConstantType } from '../valueTypes';
import type { BlockAddress } from './blockEdits';
import { getBlockPath, updateBlock } from './blockEdits';

const INITIAL_CONSTANTS: Partial<Record<SlotType, Parameters<typeof createArgument>[1]>> = {
  number: 0,
  text: '',
  boolean: true,
  color: '#FFFFFF',
  vector: { x: 0, y: 0, z: 0 },
  element: SELF,
};

/** Returns the scope of the gap before child `index` of `parent`, which is in `scope`. */
export function getChildScope(scope: BlockScope, parent: Block, index: number): BlockScope {
  let childScope = extendScope(scope, findDeclaredLocal(scope, parent));
  for (const sibling of parent.children.slice(0, index)) {
    if (sibling.type === 'declareLocal' && !sibling.isDisabled)
      childScope = extendScope(childScope, findDeclaredLocal(childScope, sibling));
  }
  return childScope;
}

/** Returns the scope in which the slots of a statement or an expression are evaluated. */
export function getBlockScope(reader: ProjectReader, address: BlockAddress): BlockScope {
  const path = getBlockPath(reader, address);
  let scope = createScriptScope(reader, getScript(reader, address.scriptId));
  path.slice(1).forEach((block, parentIndex) => {
    const index = path[parentIndex].children.indexOf(block);
    if (index >= 0) scope = getChildScope(scope, path[parentIndex], index);
  });
  return scope;
}

/** Replaces a constant that no longer has its slot's type, as after choosing a variable of another type. */
export function resetMismatchedConstants(scope: BlockScope, block: Block): Block {
  let result = block;
  for (const slot of resolveDeclaration(scope.reader, block)?.slots ?? []) {
    const value = findConstant(block, slot.name);
    if (slot.type !== 'storable' || value === undefined) continue;
    const type = getSlotType(scope, block, slot);
    const initial = INITIAL_CONSTANTS[type];
    if (initial !== undefined && findConstantType(value, type) !== type)
      result = setArgument(result, slot.name, createArgument({ type }, initial));
  }
  return result;
}

/** `newNames` maps old names to new ones. All change at once, so two names can be swapped. */
export function renameLocalReferences(
  blocks: Block[],
  newNames: ReadonlyMap<string, string>,
): Block[] {
  return blocks.map((root) =>
    mapBlocks(root, (block) => {
      const newName = block.args.local && newNames.get(getTextConstant(block, 'local'));
      return newName ? setArgument(block, 'local', { value: newName }) : block;
    }),
  );
}

/** Renames the local that a block declares, and its uses. Throws if the name is empty or taken. */
export function renameLocal(transaction: Transaction, address: BlockAddress, text: string): void {
  const name = text.trim();
  const scope = getBlockScope(transaction, address);
  const [parent, block] = getBlockPath(transaction, address).slice(-2);
  const oldName = getTextConstant(block, 'name');
  if (name === oldName) return;
  const index = parent.children.indexOf(block);
  const laterSiblings = parent.children.slice(index + 1);
  const isLoop = block.type !== 'declareLocal';
  const blocksInScope = (isLoop ? block.children : laterSiblings).flatMap((root) =>
    listBlocks(root),
  );
  if (!name) throw new AppError('blocks.nameEmpty');
  if (
    findLocal(scope, name) ||
    blocksInScope.some((nested) => findDeclaredLocal(scope, nested)?.name === name)
  )
    throw new AppError('blocks.nameTaken', { name });

  const newNames = new Map([[oldName, name]]);
  const renamed = {
    ...setArgument(block, 'name', { value: name }),
    children: renameLocalReferences(block.children, newNames),
  };
  updateBlock(transaction, { ...address, blockId: parent.id }, () => ({
    ...parent,
    children: [
      ...parent.children.slice(0, index),
      renamed,
      ...(isLoop ? laterSiblings : renameLocalReferences(laterSiblings, newNames)),
    ],
  }));
}
