import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block } from '../../project/records/blocks';
import { createBlock } from '../blockBuilder';
import { adaptToScope } from '../blockPalette';
import { getRootBlock, listScripts } from '../blockScripts';
import { resolveDeclaration } from '../declarations/blockCatalog';
import { getBlockScope } from './argumentEdits';
import type { BlockAddress, BlockPosition } from './blockEdits';
import { copyBlock, getBlock, getBlockPosition, insertBlock, updateBlock } from './blockEdits';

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
  const position = getBlockPosition(reader, address);
  return { ...position, index: position.index + 1 };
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
    insertBlock(transaction, { ownerId, index: 0 }, createBlock('start'));
  const scripts = listScripts(transaction, ownerId);
  const { id, children } = getRootBlock(scripts[scripts.length - 1]);
  return { scriptId: id, parentId: id, index: children.length };
}

/** Inserts a copy of `block` at the gap `near`, or at the closest one that takes its shape. Null means the end. */
export function pasteBlock(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
  block: Block,
): BlockAddress {
  const isEvent = resolveDeclaration(transaction, block)?.shape === 'event';
  const position = (isEvent ? getEventPosition : getStatementPosition)(transaction, ownerId, near);
  return insertBlock(transaction, position, copyBlock(block));
}

/** Like `pasteBlock`, for a block with default arguments. A condition arrives inside an `if`. */
export function addPaletteBlock(
  transaction: Transaction,
  ownerId: string,
  near: BlockPosition | null,
  block: Block,
): BlockAddress {
  const isCondition = resolveDeclaration(transaction, block)?.shape === 'expression';
  const address = pasteBlock(
    transaction,
    ownerId,
    near,
    isCondition ? createBlock('if', { condition: block }) : block,
  );
  const scope = getBlockScope(transaction, address);
  updateBlock(transaction, address, (inserted) => adaptToScope(scope, inserted));
  return address;
}
