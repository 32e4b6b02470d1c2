import { findBehavior } from '../../behaviors/behaviorRegistry';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { findEvent, findFunction } from '../../catalog/gameplay/gameplayCatalog';
import type { PropertySet } from '../../catalog/propertyDeclarations';
import type { JsonObject } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { Block, BlockArgument } from '../records/blocks';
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

function renameInBlock<Item extends Block>(block: Item, renaming: Renaming): Item {
  const parameters = findFunction(block.type)?.parameters ?? findEvent(block.type)?.filters;
  function renameInArgument(name: string, argument: BlockArgument): BlockArgument {
    if ('block' in argument) return { block: renameInBlock(argument.block, renaming) };
    const isReference =
      parameters?.find((parameter) => parameter.name === name)?.type === renaming.type;
    return isReference && argument.value === renaming.oldName
      ? { value: renaming.newName }
      : argument;
  }
  return {
    ...block,
    args: Object.fromEntries(
      Object.entries(block.args).map(([name, argument]) => [
        name,
        renameInArgument(name, argument),
      ]),
    ),
    children: block.children.map((child) => renameInBlock(child, renaming)),
  };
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
  for (const event of transaction.listRecords('eventBlock'))
    transaction.putRecord(renameInBlock(event, renaming));
  for (const customBlock of transaction.listRecords('customBlock')) {
    transaction.putRecord({
      ...customBlock,
      body: customBlock.body.map((block) => renameInBlock(block, renaming)),
    });
  }
  renameCodeReferences(transaction, type, oldName, newName);
}
