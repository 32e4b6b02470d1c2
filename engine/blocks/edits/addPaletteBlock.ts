import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block } from '../../project/records/blocks';
import { createBlock } from '../blockBuilder';
import { adaptToScope } from '../blockPalette';
import { getRootBlock, listScripts } from '../blockScripts';
import { resolveDeclaration } from '../declarations/blockCatalog';
import { getBlockScope } from './argumentEdits';
import type { BlockAddress, BlockPosition } from './blockEdits';
import { copyBlock, getBlock, getPositionBelow, insertBlocks, updateBlock } from './blockEdits';

/** Returns the gap after a statement. For an event or an empty container, it is the end of its children. */
export function getPositionAfterSelection(
  reader: ProjectReader,
  address: BlockAddress,
): BlockPosition {
  const { scriptId, blockId } = address;
  const block = getBlock(reader, address);
  const isEmptyContainer =
    resolveDeclaration(reader, block)?.shape === 'container' && block.children.length === 0;
  if (blockId === scriptId || isEmptyContainer)
    return { scriptId, parentId: blockId, index: block.children.length };
  return getPositionBelow(reader, address);
}

function getEventPosition(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
): BlockPosition {
  if (near && 'ownerId' in near) return near;
  const index = listScripts(transaction, ownerId).findIndex(({ id }) => id === near?.scriptId);
  return { ownerId, index: index < 0 ? Infinity : index + 1 };
}

/** Adds a `start` event if the owner has no script yet. */
function getStatementPosition(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
): BlockPosition {
  if (near && 'parentId' in near) return near;
  if (listScripts(transaction, ownerId).length === 0)
    insertBlocks(transaction, { ownerId, index: 0 }, [createBlock('start')]);
  const scripts = listScripts(transaction, ownerId);
  const { id, children } = getRootBlock(scripts[scripts.length - 1]);
  return { scriptId: id, parentId: id, index: children.length };
}

/** Inserts copies of `blocks` at the gap `near`, or at the closest one that takes their shape. Null means the end. */
export function pasteBlocks(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
  blocks: readonly Block[],
): BlockAddress {
  const isEvent = resolveDeclaration(transaction, blocks[0])?.shape === 'event';
  const position = (isEvent ? getEventPosition : getStatementPosition)(transaction, ownerId, near);
  return insertBlocks(transaction, position, blocks.map(copyBlock));
}

/** Like `pasteBlocks`, for a block with default arguments. A condition arrives inside an `if`. */
export function addPaletteBlock(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
  block: Block,
): BlockAddress {
  const isCondition = resolveDeclaration(transaction, block)?.shape === 'expression';
  const address = pasteBlocks(transaction, ownerId, near, [
    isCondition ? createBlock('if', { condition: block }) : block,
  ]);
  const scope = getBlockScope(transaction, address);
  updateBlock(transaction, address, (inserted) => adaptToScope(scope, inserted));
  return address;
}
