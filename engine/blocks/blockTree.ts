import type { JsonValue } from '../project/primitives';
import type { Block, BlockArgument } from '../project/records/blocks';

/** Returns undefined if the slot is empty or holds an expression block. */
export function findConstant(block: Block, slotName: string): JsonValue | undefined {
  const argument: BlockArgument | undefined = block.args[slotName];
  return argument && 'value' in argument ? argument.value : undefined;
}

/** Returns '' unless the slot holds a string. */
export function getTextConstant(block: Block, slotName: string): string {
  const value = findConstant(block, slotName);
  return typeof value === 'string' ? value : '';
}

export function listArgumentBlocks(block: Block): Block[] {
  return Object.values(block.args).flatMap((argument) =>
    'block' in argument ? [argument.block] : [],
  );
}

/** Lists `root` and every statement and expression in it, in reading order. */
export function listBlocks(root: Block, result: Block[] = []): Block[] {
  result.push(root);
  for (const nested of [...listArgumentBlocks(root), ...root.children]) listBlocks(nested, result);
  return result;
}

/** Returns the blocks from `root` down to the one with `blockId`, or null if it has none. */
export function findBlockPath(root: Block, blockId: string): Block[] | null {
  if (root.id === blockId) return [root];
  for (const nested of [...listArgumentBlocks(root), ...root.children]) {
    const path = findBlockPath(nested, blockId);
    if (path) return [root, ...path];
  }
  return null;
}

/** Applies `transform` to every block, the innermost first. An unchanged block keeps its identity. */
export function mapBlocks(block: Block, transform: (block: Block) => Block): Block {
  let result = block;
  for (const [name, argument] of Object.entries(block.args)) {
    if (!('block' in argument)) continue;
    const mapped = mapBlocks(argument.block, transform);
    if (mapped !== argument.block) result = setArgument(result, name, { block: mapped });
  }
  const children = block.children.map((child) => mapBlocks(child, transform));
  if (children.some((child, index) => child !== block.children[index]))
    result = { ...result, children };
  return transform(result);
}

/** Returns a copy of `block`. An `argument` of undefined empties the slot. */
export function setArgument(
  block: Block,
  slotName: string,
  argument: BlockArgument | undefined,
): Block {
  const args = { ...block.args };
  if (argument) args[slotName] = argument;
  else delete args[slotName];
  return { ...block, args };
}

export function isElseBranch(block: Block | undefined): boolean {
  return block?.type === 'elseIf' || block?.type === 'else';
}

/** Returns the sibling at `index` and, if it is an `if`, the branches that continue it. They are edited as one. */
export function listBlockGroup(siblings: readonly Block[], index: number): Block[] {
  let end = index + 1;
  while (siblings[index].type === 'if' && isElseBranch(siblings[end])) end += 1;
  return siblings.slice(index, end);
}
