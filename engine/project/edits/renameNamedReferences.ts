import { findBehavior } from '../../behaviors/behaviorRegistry';
import { listAllScripts, updateRootBlock } from '../../blocks/blockScripts';
import { findConstant, mapBlocks, setArgument } from '../../blocks/blockTree';
import { findBlockDeclaration } from '../../blocks/declarations/blockCatalog';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import type { PropertySet } from '../../catalog/propertyDeclarations';
import type { JsonObject } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { Block } from '../records/blocks';
import { renameCodeReferences } from './codeReferences';
import { updateElement } from './elementEdits';

/** Tags and input actions are referred to by name. */
export interface Renaming {
  type: 'tag' | 'inputAction';
  oldName: string;
  newName: string;
}

function getRenamedValues(
  propertySet: PropertySet | undefined,
  values: Record<string, unknown>,
  { type, oldName, newName }: Renaming,
): JsonObject {
  const entries = Object.entries(propertySet?.properties ?? {}).filter(
    ([key, declaration]) =>
      declaration.type === type && (values[key] ?? declaration.default) === oldName,
  );
  return Object.fromEntries(entries.map(([key]) => [key, newName]));
}

function renameInBlock(block: Block, { type, oldName, newName }: Renaming): Block {
  const slots = findBlockDeclaration(block.type)?.slots ?? [];
  return slots
    .filter((slot) => slot.type === type && findConstant(block, slot.name) === oldName)
    .reduce((result, { name }) => setArgument(result, name, { value: newName }), block);
}

/** Updates every element, behavior, block and script that uses the old name. */
export function renameNamedReferences(transaction: Transaction, renaming: Renaming): void {
  const { type, oldName, newName } = renaming;
  for (const element of transaction.listRecords('element')) {
    updateElement(transaction, element.id, {
      tags: element.tags.map((tag) => (type === 'tag' && tag === oldName ? newName : tag)),
      props: getRenamedValues(propertiesByKind[element.kind], element.props, renaming),
      behaviors: element.behaviors.map(({ id, behaviorKey, params }) => ({
        id,
        params: getRenamedValues(findBehavior(behaviorKey), params, renaming),
      })),
    });
  }
  for (const { id } of listAllScripts(transaction))
    updateRootBlock(transaction, id, (root) =>
      mapBlocks(root, (block) => renameInBlock(block, renaming)),
    );
  renameCodeReferences(transaction, type, oldName, newName);
}
