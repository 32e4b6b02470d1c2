import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { BlockScope } from './blockScope';
import { createScriptScope, extendScope, findDeclaredLocal } from './blockScope';
import { getRootBlock, listScripts } from './blockScripts';
import { isElseBranch, listBlockGroup } from './blockTree';
import type { BlockCategory } from './declarations/BlockDeclaration';
import { resolveDeclaration } from './declarations/blockCatalog';
import { CUSTOM_DEFINITION } from './declarations/callBlocks';
import type { BlockAddress, BlockPosition } from './edits/blockEdits';

interface RowBase {
  key: string;
  /** The gap above the row. */
  position: BlockPosition;
  /** The blocks around the row, the outermost first. */
  ancestors: readonly { id: string; category: BlockCategory; isDisabled: boolean }[];
  /** Whether the block or one around it is disabled. */
  isDisabled: boolean;
  /** The category of the enabled block directly above, whose tab reaches into this row. */
  previousCategory: BlockCategory | null;
}

export interface StatementRow extends RowBase {
  kind: 'block';
  address: BlockAddress;
  block: Block;
  scope: BlockScope;
  category: BlockCategory;
  isContainer: boolean;
  /** The block, and the `else` branches that go with it. */
  group: readonly Block[];
}

export type BlockRow =
  | StatementRow
  | (RowBase & { kind: 'add' })
  /** Closes its last ancestor. `isContinued` is set if an `else` follows. */
  | (RowBase & { kind: 'end'; isContinued: boolean });

function appendRows(
  rows: BlockRow[],
  scope: BlockScope,
  block: Block,
  context: Pick<RowBase, 'position' | 'ancestors' | 'isDisabled'>,
  siblings: readonly Block[] = [block],
): void {
  const declaration = resolveDeclaration(scope.reader, block);
  const siblingIndex = 'ownerId' in context.position ? 0 : context.position.index;
  const isRoot = context.ancestors.length === 0;
  const isContainer = isRoot || declaration?.shape === 'container';
  const category =
    block.type === CUSTOM_DEFINITION
      ? 'custom'
      : isRoot
        ? 'event'
        : (declaration?.category ?? 'custom');
  const isDisabled = context.isDisabled || !!block.isDisabled;
  const scriptId = scope.script.id;
  rows.push({
    ...context,
    kind: 'block',
    key: block.id,
    address: { scriptId, blockId: block.id },
    block,
    scope,
    category,
    isContainer,
    group: listBlockGroup(siblings, siblingIndex),
    isDisabled,
    previousCategory: isRoot ? null : findLastCategory(rows),
  });
  if (!isContainer || block.isCollapsed) return;

  const ancestors = [...context.ancestors, { id: block.id, category, isDisabled }];
  const getContext = (index: number) => ({
    position: { scriptId, parentId: block.id, index },
    ancestors,
    isDisabled,
  });
  let childScope = extendScope(scope, findDeclaredLocal(scope, block));
  block.children.forEach((child, index) => {
    appendRows(rows, childScope, child, getContext(index), block.children);
    if (child.type === 'declareLocal' && !child.isDisabled)
      childScope = extendScope(childScope, findDeclaredLocal(childScope, child));
  });
  const endContext = getContext(block.children.length);
  if (isRoot || block.children.length === 0)
    rows.push({
      ...endContext,
      kind: 'add',
      key: `add ${block.id}`,
      previousCategory: findLastCategory(rows),
    });
  rows.push({
    ...endContext,
    kind: 'end',
    key: `end ${block.id}`,
    previousCategory: null,
    isContinued: isElseBranch(siblings[siblingIndex + 1]),
  });
}

function findLastCategory(rows: readonly BlockRow[]): BlockCategory | null {
  const lastRow = rows[rows.length - 1];
  return lastRow.kind === 'block' && !lastRow.isDisabled ? lastRow.category : null;
}

/** Flattens the scripts of a scene, an element or a custom block into the rows of one list. */
export function listBlockRows(reader: ProjectReader, ownerId: string): BlockRow[] {
  const rows: BlockRow[] = [];
  listScripts(reader, ownerId).forEach((script, index) => {
    appendRows(rows, createScriptScope(reader, script), getRootBlock(script), {
      position: { ownerId, index },
      ancestors: [],
      isDisabled: false,
    });
  });
  return rows;
}

/** Whether `row` shows a part of the group of `statement`. */
export function isRowInGroup(row: BlockRow, { group }: StatementRow): boolean {
  return group.some(
    ({ id }) => id === row.key || row.ancestors.some((ancestor) => ancestor.id === id),
  );
}
