import type { Steps } from '../../tasks/steps';
import { mapInSteps, runAllSteps } from '../../tasks/steps';
import { listSubtree } from '../elementTree';
import { findInstanceRoot } from '../prefabs/instances';
import {
  assertNoPrefabCycle,
  assertNotTemplateRoot,
  getDefaultParentId,
  listPartsOfOuterInstances,
} from '../prefabs/prefabRules';
import { unpackInstance } from '../prefabs/unpackInstance';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ProjectStore } from '../ProjectStore';
import type { ElementRecord } from '../records/element';
import { convertTransform } from '../worldTransform';
import type { DependentRecord } from './dependentRecords';
import { listDependentRecordsInSteps } from './dependentRecords';
import type { TreePosition } from './hierarchyEdits';
import {
  createOrderAt,
  findNextSiblingId,
  listTopmostElements,
  listTopmostElementsInSteps,
} from './hierarchyEdits';
import { assignNewIdsInSteps, remapIds } from './remapIds';

/** Copied subtrees. The value stays valid when the originals change or are removed. */
export interface ElementClipboard {
  /** The copied roots as they were, each with its transform in world space. */
  roots: { element: ElementRecord; worldTransform: ElementRecord['transform'] }[];
  descendants: ElementRecord[];
  dependents: DependentRecord[];
}

function findOuterInstanceRoot(
  reader: ProjectReader,
  elementId: string,
): ElementRecord | undefined {
  const [part] = listPartsOfOuterInstances(reader, elementId);
  return part && findInstanceRoot(reader, part);
}

function* readClipboard(reader: ProjectReader, roots: ElementRecord[]): Steps<ElementClipboard> {
  const subtrees = yield* mapInSteps(roots, ({ id }) => listSubtree(reader, id));
  return {
    roots: yield* mapInSteps(roots, (element) => ({
      element,
      worldTransform: convertTransform(reader, element.transform, element.parentId, null),
    })),
    descendants: subtrees.flatMap((subtree) => subtree.slice(1)),
    dependents: yield* listDependentRecordsInSteps(reader, subtrees.flat()),
  };
}

/** A part of a prefab instance is copied as an ordinary element, with what it shared with its template. */
export function copyElements(store: ProjectStore, elementIds: readonly string[]): ElementClipboard {
  return store.previewEdit((transaction) => {
    for (const { id } of listTopmostElements(transaction, elementIds)) {
      for (let root; (root = findOuterInstanceRoot(transaction, id));)
        unpackInstance(transaction, root.id);
    }
    return runAllSteps(readClipboard(transaction, listTopmostElements(transaction, elementIds)));
  }).result;
}

/**
 * Like `copyElements`, in steps. Returns null if a part of a prefab instance is copied without the
 * instance's root: that needs a previewed edit, which cannot be suspended.
 */
export function* copyElementsInSteps(
  reader: ProjectReader,
  elementIds: readonly string[],
): Steps<ElementClipboard | null> {
  const roots = yield* listTopmostElementsInSteps(reader, elementIds);
  for (const { id } of roots) {
    if (findOuterInstanceRoot(reader, id)) return null;
    yield;
  }
  return yield* readClipboard(reader, roots);
}

type RootPlacement = TreePosition & Pick<ElementRecord, 'transform'>;

function* insertCopies(
  transaction: Transaction,
  { roots, descendants, dependents }: ElementClipboard,
  containerId: string,
  getPlacement: (root: ElementClipboard['roots'][number]) => RootPlacement,
): Steps<string[]> {
  const idMap = yield* assignNewIdsInSteps([
    ...roots.map(({ element }) => element),
    ...descendants,
    ...dependents,
  ]);
  function putElement(element: ElementRecord): void {
    // The template can have been removed since the copy was made.
    const hasTemplate = transaction.findRecord('element', element.templateElementId) !== undefined;
    if (hasTemplate && element.prefabId)
      assertNoPrefabCycle(transaction, element.prefabId, containerId);
    transaction.putRecord({
      ...element,
      containerId,
      ...(hasTemplate ? {} : { prefabId: null, templateElementId: null }),
    });
  }
  const rootIds = yield* mapInSteps(roots, (root) => {
    const { transform, ...position } = getPlacement(root);
    const order = createOrderAt(transaction, containerId, position);
    const copy = {
      ...remapIds(root.element, idMap),
      parentId: position.parentId,
      order,
      transform,
    };
    putElement(copy);
    return copy.id;
  });
  for (const element of descendants) {
    putElement(remapIds(element, idMap));
    yield;
  }
  for (const record of dependents) {
    transaction.putRecord({ ...remapIds(record, idMap), containerId });
    yield;
  }
  return rootIds;
}

/**
 * Adds copies at the originals' world transforms, and returns the ids of their roots. References
 * among the copied records point to the copies, and references to other records are kept.
 */
export function* pasteElements(
  transaction: Transaction,
  clipboard: ElementClipboard,
  containerId: string,
): Steps<string[]> {
  const parentId = getDefaultParentId(transaction, containerId);
  return yield* insertCopies(transaction, clipboard, containerId, ({ worldTransform }) => ({
    parentId,
    nextSiblingId: null,
    transform: convertTransform(transaction, worldTransform, null, parentId),
  }));
}

/** Like `pasteElements`, but each copy directly follows its original, which must still exist. */
export function* duplicateElements(
  transaction: Transaction,
  clipboard: ElementClipboard,
): Steps<string[]> {
  return yield* insertCopies(
    transaction,
    clipboard,
    clipboard.roots[0].element.containerId,
    ({ element }) => {
      assertNotTemplateRoot(transaction, element);
      return {
        parentId: element.parentId,
        nextSiblingId: findNextSiblingId(transaction, element),
        transform: element.transform,
      };
    },
  );
}
