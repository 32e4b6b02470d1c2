import { findBehavior } from '../../behaviors/behaviorRegistry';
import { createScriptScope } from '../../blocks/blockScope';
import { listAllScripts, updateRootBlock } from '../../blocks/blockScripts';
import { findConstant, mapBlocks, setArgument } from '../../blocks/blockTree';
import { findBlockDeclaration } from '../../blocks/declarations/blockCatalog';
import { findTargetElement } from '../../blocks/slotChoices';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { listPropertyKeys } from '../../catalog/listPropertyKeys';
import type { PropertySet } from '../../catalog/propertyDeclarations';
import type { JsonObject } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { Block } from '../records/blocks';
import type { ElementRecord } from '../records/element';
import { renameCodeReferences } from './codeReferences';
import { updateElement } from './elementEdits';

/** Tags, input actions and clips are referred to by name. */
export interface Renaming {
  type: 'tag' | 'inputAction' | 'clip';
  oldName: string;
  newName: string;
  /** Whether a reference that acts on `element`, or on one not known before the game runs, is meant. */
  appliesTo?(element: ElementRecord | undefined): boolean;
}

function listReferringKeys(
  propertySet: PropertySet | undefined,
  values: Record<string, unknown>,
  { type, oldName }: Renaming,
): string[] {
  if (!propertySet) return [];
  return listPropertyKeys(propertySet, type).filter(
    (key) => (values[key] ?? propertySet.properties[key].default) === oldName,
  );
}

function getRenamedValues(
  propertySet: PropertySet | undefined,
  values: Record<string, unknown>,
  renaming: Renaming,
): JsonObject {
  const keys = listReferringKeys(propertySet, values, renaming);
  return Object.fromEntries(keys.map((key) => [key, renaming.newName]));
}

function renameInBlock(block: Block, { type, oldName, newName }: Renaming): Block {
  const slots = findBlockDeclaration(block.type)?.slots ?? [];
  return slots
    .filter((slot) => slot.type === type && findConstant(block, slot.name) === oldName)
    .reduce((result, { name }) => setArgument(result, name, { value: newName }), block);
}

function refersToName(element: ElementRecord, renaming: Renaming): boolean {
  const { type, oldName } = renaming;
  return (
    (type === 'tag' && element.tags.includes(oldName)) ||
    (type === 'clip' && element.animation?.clip === oldName) ||
    listReferringKeys(propertiesByKind[element.kind], element.props, renaming).length > 0 ||
    element.behaviors.some(
      ({ behaviorKey, params }) =>
        listReferringKeys(findBehavior(behaviorKey), params, renaming).length > 0,
    )
  );
}

function renameInElement(
  transaction: Transaction,
  element: ElementRecord,
  renaming: Renaming,
): void {
  const { type, oldName, newName } = renaming;
  const startsWithClip = type === 'clip' && element.animation?.clip === oldName;
  updateElement(transaction, element.id, {
    tags: element.tags.map((tag) => (type === 'tag' && tag === oldName ? newName : tag)),
    props: getRenamedValues(propertiesByKind[element.kind], element.props, renaming),
    behaviors: element.behaviors.map(({ id, behaviorKey, params }) => ({
      id,
      params: getRenamedValues(findBehavior(behaviorKey), params, renaming),
    })),
    ...(startsWithClip && { animation: { clip: newName } }),
  });
}

/** Updates every element, behavior, block and script that uses the old name. */
export function renameNamedReferences(transaction: Transaction, renaming: Renaming): void {
  const { type, oldName, newName, appliesTo = () => true } = renaming;
  const elements = transaction.listRecords('element');
  for (const element of elements) {
    if (refersToName(element, renaming) && appliesTo(element))
      renameInElement(transaction, element, renaming);
  }

  for (const script of listAllScripts(transaction)) {
    const scope = createScriptScope(transaction, script);
    updateRootBlock(transaction, script.id, (root) =>
      mapBlocks(root, (block) => {
        const renamedBlock = renameInBlock(block, renaming);
        return renamedBlock !== block && appliesTo(findTargetElement(scope, block))
          ? renamedBlock
          : block;
      }),
    );
  }

  renameCodeReferences(transaction, type, oldName, newName, (scriptPath, isOnOwnElement) => {
    const hosts = isOnOwnElement
      ? elements.filter(({ scripts }) => scripts.some(({ path }) => path === scriptPath))
      : [];
    return appliesTo(undefined) || (hosts.length > 0 && hosts.every(appliesTo));
  });
}
