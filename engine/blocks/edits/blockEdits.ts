import { remapIds } from '../../project/edits/remapIds';
import { createId, createOrderBetween } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block, EventBlockRecord } from '../../project/records/blocks';
import { getRootBlock, getScript, listEventBlocks, updateRootBlock } from '../blockScripts';
import { findBlockPath, listBlocks, mapBlocks } from '../blockTree';

/** `scriptId` is the event block or the custom block that holds the block, or is the block. */
export interface BlockAddress {
  scriptId: string;
  blockId: string;
}

/** A gap among the children of a block, or among the events of an owner. `index` counts from 0. */
export type BlockPosition =
  { scriptId: string; parentId: string; index: number } | { ownerId: string; index: number };

/** Returns the blocks from the script's root down to the addressed one. Throws if there is none. */
export function getBlockPath(reader: ProjectReader, { scriptId, blockId }: BlockAddress): Block[] {
  const path = findBlockPath(getRootBlock(getScript(reader, scriptId)), blockId);
  if (!path) throw new Error(`Script ${scriptId} has no block ${blockId}`);
  return path;
}

export function getBlock(reader: ProjectReader, address: BlockAddress): Block {
  const path = getBlockPath(reader, address);
  return path[path.length - 1];
}

/** Returns the gap before a statement or an event. */
export function getBlockPosition(reader: ProjectReader, address: BlockAddress): BlockPosition {
  const isAddressed = ({ id }: Block) => id === address.blockId;
  const parent = getBlockPath(reader, address).at(-2);
  if (parent)
    return {
      scriptId: address.scriptId,
      parentId: parent.id,
      index: parent.children.findIndex(isAddressed),
    };
  const { ownerId } = reader.getRecord('eventBlock', address.scriptId);
  return { ownerId, index: listEventBlocks(reader, ownerId).findIndex(isAddressed) };
}

/** Returns a deep copy in which every block has a new id. */
export function copyBlock(block: Block): Block {
  return remapIds(block, new Map(listBlocks(block).map(({ id }) => [id, createId()])));
}

/** `ownerId` is a scene or an element. By default the event goes after the owner's others. */
export function addEventBlock(
  transaction: Transaction,
  ownerId: string,
  block: Block,
  index?: number,
): EventBlockRecord {
  const siblings = listEventBlocks(transaction, ownerId);
  const nextIndex = Math.min(index ?? Infinity, siblings.length);
  const record: EventBlockRecord = {
    ...block,
    recordType: 'eventBlock',
    ownerId,
    containerId: transaction.findRecord('element', ownerId)?.containerId ?? ownerId,
    order: createOrderBetween(siblings[nextIndex - 1]?.order, siblings[nextIndex]?.order),
  };
  transaction.putRecord(record);
  return record;
}

export function updateBlock(
  transaction: Transaction,
  { scriptId, blockId }: BlockAddress,
  update: (block: Block) => Block,
): void {
  updateRootBlock(transaction, scriptId, (root) =>
    mapBlocks(root, (block) => (block.id === blockId ? update(block) : block)),
  );
}

/** Expands a collapsed parent, so that the new block is visible. */
export function insertBlock(
  transaction: Transaction,
  position: BlockPosition,
  block: Block,
): BlockAddress {
  if ('ownerId' in position) {
    addEventBlock(transaction, position.ownerId, block, position.index);
    return { scriptId: block.id, blockId: block.id };
  }
  const { scriptId, parentId, index } = position;
  updateBlock(transaction, { scriptId, blockId: parentId }, ({ isCollapsed, ...parent }) => ({
    ...parent,
    children: [...parent.children.slice(0, index), block, ...parent.children.slice(index)],
  }));
  return { scriptId, blockId: block.id };
}

/** Removes a statement or an event, with its children. */
export function removeBlock(transaction: Transaction, address: BlockAddress): void {
  const position = getBlockPosition(transaction, address);
  if ('ownerId' in position) {
    transaction.removeRecord(address.scriptId);
    return;
  }
  updateBlock(transaction, { ...address, blockId: position.parentId }, (parent) => ({
    ...parent,
    children: parent.children.filter(({ id }) => id !== address.blockId),
  }));
}

function getListId(position: BlockPosition): string {
  return 'ownerId' in position ? position.ownerId : position.parentId;
}

/** `position` is a gap as it is before the move. A move into the block itself changes nothing. */
export function moveBlock(
  transaction: Transaction,
  address: BlockAddress,
  position: BlockPosition,
): BlockAddress {
  const block = getBlock(transaction, address);
  const source = getBlockPosition(transaction, address);
  const isSameList = getListId(source) === getListId(position);
  const index = isSameList && position.index > source.index ? position.index - 1 : position.index;
  if ((isSameList && index === source.index) || findBlockPath(block, getListId(position)))
    return address;
  removeBlock(transaction, address);
  return insertBlock(transaction, { ...position, index }, block);
}

export function duplicateBlock(transaction: Transaction, address: BlockAddress): BlockAddress {
  const position = getBlockPosition(transaction, address);
  return insertBlock(
    transaction,
    { ...position, index: position.index + 1 },
    copyBlock(getBlock(transaction, address)),
  );
}

/** A flag that is off and an empty comment are left out of the record. */
export function setBlockOption<Option extends 'isDisabled' | 'isCollapsed' | 'comment'>(
  transaction: Transaction,
  address: BlockAddress,
  option: Option,
  value: Block[Option],
): void {
  updateBlock(transaction, address, (block) => {
    const updated = { ...block, [option]: value };
    if (!value) delete updated[option];
    return updated;
  });
}
