import type { Transaction } from '../ProjectReader';
import type { ProjectRecord } from '../records/project';
import { updateElement } from './elementEdits';
import { parseName } from './recordNames';
import { updateProject } from './settingsEdits';

function isSamePair([first, second]: [number, number], indexA: number, indexB: number): boolean {
  return (first === indexA && second === indexB) || (first === indexB && second === indexA);
}

export function doGroupsCollide(project: ProjectRecord, indexA: number, indexB: number): boolean {
  return !project.ignoredCollisionPairs.some((pair) => isSamePair(pair, indexA, indexB));
}

export function setGroupsCollide(
  transaction: Transaction,
  indexA: number,
  indexB: number,
  doCollide: boolean,
): void {
  const otherPairs = transaction
    .getProject()
    .ignoredCollisionPairs.filter((pair) => !isSamePair(pair, indexA, indexB));
  updateProject(transaction, {
    ignoredCollisionPairs: doCollide ? otherPairs : [...otherPairs, [indexA, indexB]],
  });
}

/** An `index` equal to the group count adds a group. */
export function setCollisionGroupName(transaction: Transaction, index: number, name: string): void {
  const collisionGroups = [...transaction.getProject().collisionGroups];
  collisionGroups[index] = parseName(
    name,
    collisionGroups.filter((_, otherIndex) => otherIndex !== index),
  );
  updateProject(transaction, { collisionGroups });
}

/** The group's bodies move to the first group. */
export function removeCollisionGroup(transaction: Transaction, removedIndex: number): void {
  const { collisionGroups, ignoredCollisionPairs } = transaction.getProject();
  const getNewIndex = (index: number): number =>
    index === removedIndex ? 0 : index - Number(index > removedIndex);
  updateProject(transaction, {
    collisionGroups: collisionGroups.filter((_, index) => index !== removedIndex),
    ignoredCollisionPairs: ignoredCollisionPairs
      .filter((pair) => !pair.includes(removedIndex))
      .map(([first, second]) => [getNewIndex(first), getNewIndex(second)]),
  });
  // An instance that inherits its group follows its template when the edit ends.
  const elements = transaction
    .listRecords('element')
    .filter(
      ({ body, templateElementId }) =>
        body?.collisionGroup !==
        transaction.findRecord('element', templateElementId)?.body?.collisionGroup,
    );
  for (const { id, body } of elements) {
    if (body)
      updateElement(transaction, id, {
        body: { collisionGroup: getNewIndex(body.collisionGroup) },
      });
  }
}
