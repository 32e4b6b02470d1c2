import type { SharedSignature } from '../compiler/languageFrontEnd';
import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import { createBlock, createCodeCall, createCustomCall } from './blockBuilder';
import type { BlockScope } from './blockScope';
import { isWritable } from './blockScope';
import { findConstant, mapBlocks, setArgument } from './blockTree';
import type { BlockCategory, BlockDeclaration, SlotType } from './declarations/BlockDeclaration';
import { SELF } from './declarations/BlockDeclaration';
import { BLOCK_DECLARATIONS, findBlockDeclaration } from './declarations/blockCatalog';
import { declareCodeCall, declareCustomCall } from './declarations/callBlocks';
import { resetMismatchedConstants } from './edits/argumentEdits';
import { isReferenceMissing } from './slotValues';
import { isAssignable } from './valueTypes';

/** `condition` holds the expressions that are true or false, whatever their category. */
export type PaletteSection = BlockCategory | 'condition';

export const PALETTE_SECTIONS: readonly PaletteSection[] = [
  'event',
  'control',
  'motion',
  'data',
  'condition',
  'math',
  'world',
  'physics',
  'appearance',
  'sound',
  'input',
  'interface',
  'behavior',
  'custom',
];

export interface PaletteEntry {
  /** Stays the same between sessions. */
  id: string;
  declaration: BlockDeclaration;
  sections: PaletteSection[];
  /** Has the default arguments. Insert a copy of it. */
  block: Block;
}

export interface PaletteRequest {
  /** The scene, element or custom block whose scripts are open. */
  ownerId: string;
  /** Asks for the expressions that fit a slot. Without it, events, statements and conditions are listed. */
  slotType?: SlotType;
  codeFunctions?: readonly SharedSignature[];
}

/** The value sheet offers variables and locals by name instead. */
const UNLISTED_KEYS = new Set(['getVariable', 'getLocal']);

let catalogEntries: PaletteEntry[] | undefined;

function createEntry(id: string, declaration: BlockDeclaration, block: Block): PaletteEntry {
  const isCondition = declaration.shape === 'expression' && declaration.returns === 'boolean';
  return {
    id,
    declaration,
    block,
    sections: isCondition ? ['condition', declaration.category] : [declaration.category],
  };
}

/** Blocks of the behaviors that the owner has come before those of other behaviors. */
export function listPaletteEntries(
  reader: ProjectReader,
  { ownerId, slotType, codeFunctions = [] }: PaletteRequest,
): PaletteEntry[] {
  const { dimension } = reader.getProject();
  const customBlock = reader.findRecord('customBlock', ownerId);
  const ownBehaviorKeys =
    reader.findRecord('element', ownerId)?.behaviors.map(({ behaviorKey }) => behaviorKey) ?? [];
  catalogEntries ??= BLOCK_DECLARATIONS.map((declaration) =>
    createEntry(declaration.key, declaration, createBlock(declaration.key)),
  );

  function isOffered({
    key,
    shape,
    returns,
    dimension: blockDimension = dimension,
  }: BlockDeclaration): boolean {
    if (blockDimension !== dimension || UNLISTED_KEYS.has(key)) return false;
    if (slotType)
      return (
        !!returns &&
        isAssignable(returns, slotType) &&
        (key !== 'getElement' || slotType !== 'element')
      );
    if (key === 'return') return !!customBlock?.returnType;
    return shape === 'event' ? !customBlock : shape !== 'expression' || returns === 'boolean';
  }
  const isOfOtherBehavior = ({ declaration: { behaviorKey } }: PaletteEntry) =>
    !!behaviorKey && !ownBehaviorKeys.includes(behaviorKey);
  const entries = [
    ...catalogEntries,
    ...reader
      .listRecords('customBlock')
      .map((record) => createEntry(record.id, declareCustomCall(record), createCustomCall(record))),
    ...codeFunctions.map((signature) =>
      createEntry(`code ${signature.name}`, declareCodeCall(signature), createCodeCall(signature)),
    ),
  ].filter(({ declaration }) => isOffered(declaration));
  return [
    ...entries.filter((entry) => !isOfOtherBehavior(entry)),
    ...entries.filter(isOfOtherBehavior),
  ];
}

function createUniqueLocalName(scope: BlockScope, stem: string): string {
  let name = stem;
  for (let suffix = 2; scope.locals.some((local) => local.name === name); suffix += 1)
    name = `${stem}${suffix}`;
  return name;
}

/** Fits a new block to its position: a scene has no `SELF`, a new local gets a free name, and an assignment the nearest local. */
export function adaptToScope(scope: BlockScope, root: Block): Block {
  const hasSelf = !isReferenceMissing(scope, 'element', SELF);
  const nearestLocal = scope.locals.filter(isWritable).at(-1);
  return mapBlocks(root, (block) => {
    const slots = findBlockDeclaration(block.type)?.slots ?? [];
    let result = block;
    for (const { name, type } of slots) {
      const value = findConstant(block, name);
      if (type === 'element' && value === SELF && !hasSelf)
        result = setArgument(result, name, undefined);
      if (type === 'localName')
        result = setArgument(result, name, { value: createUniqueLocalName(scope, String(value)) });
      if (type === 'local' && !block.args[name] && nearestLocal)
        result = setArgument(result, name, { value: nearestLocal.name });
    }
    return resetMismatchedConstants(scope, result);
  });
}
