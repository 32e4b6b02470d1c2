import { remapIds } from '../../project/edits/remapIds';
import { createId, createOrderBetween } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { Block, EventBlockRecord } from '../../project/records/blocks';
import { getRootBlock, getScript, listEventBlocks, updateRootBlock } from '../blockScripts';
import { findBlockPath, isElseBranch, listBlockGroup, listBlocks, mapBlocks } from '../blockTree';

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
function getBlockPosition(reader: ProjectReader, address: BlockAddress): BlockPosition {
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

/** Returns the address of the first block. Expands a collapsed parent, so that the new blocks are visible. */
export function insertBlocks(
  transaction: Transaction,
  position: BlockPosition,
  blocks: readonly Block[],
): BlockAddress {
  const blockId = blocks[0].id;
  if ('ownerId' in position) {
    blocks.forEach((block, offset) =>
      addEventBlock(transaction, position.ownerId, block, position.index + offset),
    );
    return { scriptId: blockId, blockId };
  }
  const { scriptId, parentId, index } = position;
  updateBlock(transaction, { scriptId, blockId: parentId }, ({ isCollapsed, ...parent }) => ({
    ...parent,
    children: [...parent.children.slice(0, index), ...blocks, ...parent.children.slice(index)],
  }));
  return { scriptId, blockId };
}

function getBlockGroup(reader: ProjectReader, address: BlockAddress): Block[] {
  const [block, parent] = getBlockPath(reader, address).reverse();
  return parent ? listBlockGroup(parent.children, parent.children.indexOf(block)) : [block];
}

/** Returns the gap after a block, and after any `else` branches that follow it. */
export function getPositionBelow(reader: ProjectReader, address: BlockAddress): BlockPosition {
  const position = getBlockPosition(reader, address);
  const siblings = getBlockPath(reader, address).at(-2)?.children ?? [];
  let index = position.index + 1;
  while (isElseBranch(siblings[index])) index += 1;
  return { ...position, index };
}

/** Removes an event, or a statement with its children and its `else` branches. */
export function removeBlock(transaction: Transaction, address: BlockAddress): void {
  const position = getBlockPosition(transaction, address);
  if ('ownerId' in position) {
    transaction.removeRecord(address.scriptId);
    return;
  }
  const group = getBlockGroup(transaction, address);
  updateBlock(transaction, { ...address, blockId: position.parentId }, (parent) => ({
    ...parent,
    children: parent.children.filter((child) => !group.includes(child)),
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
  const group = getBlockGroup(transaction, address);
  const source = getBlockPosition(transaction, address);
  const isSameList = getListId(source) === getListId(position);
  const index =
    isSameList && position.index > source.index
      ? Math.max(source.index, position.index - group.length)
      : position.index;
  if (
    (isSameList && index === source.index) ||
    group.some((block) => findBlockPath(block, getListId(position)))
  )
    return address;
  removeBlock(transaction, address);
  return insertBlocks(transaction, { ...position, index }, group);
}

export function duplicateBlock(transaction: Transaction, address: BlockAddress): BlockAddress {
  const position = getBlockPosition(transaction, address);
  const group = getBlockGroup(transaction, address);
  return insertBlocks(
    transaction,
    { ...position, index: position.index + group.length },
    group.map(copyBlock),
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
