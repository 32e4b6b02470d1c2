import { AppError } from '../../../errors/AppError';

/** Stops a loop that only adds before it exhausts the player's memory. */
export const MAX_BLOCK_LIST_LENGTH = 1_000_000;

function checkIndex(index: number, limit: number, length: number): number {
  if (index >= 0 && index < limit) return index;
  throw new AppError('blocks.indexOutOfRange', { index, length });
}

function checkCapacity(list: unknown[]): void {
  if (list.length >= MAX_BLOCK_LIST_LENGTH)
    throw new AppError('blocks.listTooLong', { max: MAX_BLOCK_LIST_LENGTH });
}

export function addBlockListItem(list: unknown[], item: unknown): void {
  checkCapacity(list);
  list.push(item);
}

export function insertBlockListItem(list: unknown[], index: number, item: unknown): void {
  checkCapacity(list);
  list.splice(checkIndex(index, list.length + 1, list.length), 0, item);
}

export function replaceBlockListItem(list: unknown[], index: number, item: unknown): void {
  list[checkIndex(index, list.length, list.length)] = item;
}

export function removeBlockListItem(list: unknown[], index: number): void {
  list.splice(checkIndex(index, list.length, list.length), 1);
}

export function getBlockListItem(list: unknown[], index: number): unknown {
  return list[checkIndex(index, list.length, list.length)];
}
