import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { createSceneRecord } from '../createProject';
import { listDescendants } from '../elementTree';
import { compareOrder, createOrderBetween } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { SceneRecord } from '../records/scene';
import { listContainedDependents, listContainedRecords } from './dependentRecords';
import { removeDescendants } from './elementEdits';
import { createUniqueName, parseName } from './recordNames';
import { assignNewIdsInSteps, remapIds } from './remapIds';

export function listScenes(reader: ProjectReader): SceneRecord[] {
  return reader.listRecords('scene').sort(compareOrder);
}

export function listSceneNames(reader: ProjectReader, excludedSceneId?: string): string[] {
  return reader
    .listRecords('scene')
    .filter(({ id }) => id !== excludedSceneId)
    .map(({ name }) => name);
}

/** Adds an empty scene after the others. Throws if `name` is empty, too long or in use. */
export function addScene(transaction: Transaction, name: string): SceneRecord {
  const scene = createSceneRecord(
    parseName(name, listSceneNames(transaction)),
    listScenes(transaction).at(-1)?.order,
  );
  transaction.putRecord(scene);
  return scene;
}

export function renameScene(transaction: Transaction, sceneId: string, name: string): void {
  transaction.putRecord({
    ...transaction.getRecord('scene', sceneId),
    name: parseName(name, listSceneNames(transaction, sceneId)),
  });
}

export function setMainScene(transaction: Transaction, sceneId: string): void {
  const { id } = transaction.getRecord('scene', sceneId);
  transaction.putRecord({ ...transaction.getProject(), mainSceneId: id });
}

/** Adds a copy directly after the scene. References within the scene point to the copy's records. */
export function* duplicateScene(transaction: Transaction, sceneId: string): Steps<SceneRecord> {
  const scenes = listScenes(transaction);
  const scene = transaction.getRecord('scene', sceneId);
  // A record follows its parent and its owner.
  const records = [
    ...listDescendants(transaction, sceneId),
    ...listContainedDependents(transaction, sceneId),
  ];
  const idMap = yield* assignNewIdsInSteps([scene, ...records]);
  const copy = {
    ...remapIds(scene, idMap),
    name: createUniqueName(scene.name, listSceneNames(transaction)),
    order: createOrderBetween(scene.order, scenes.at(scenes.indexOf(scene) + 1)?.order),
  };
  transaction.putRecord(copy);
  for (const record of records) {
    transaction.putRecord(remapIds(record, idMap));
    yield;
  }
  return copy;
}

/** If it was the main scene, the first remaining scene becomes it. Throws for the last scene. */
export function* removeScene(transaction: Transaction, sceneId: string): Steps {
  const remainingScene = listScenes(transaction).find(({ id }) => id !== sceneId);
  if (!remainingScene) throw new AppError('editor.lastScene');
  if (transaction.getProject().mainSceneId === sceneId)
    setMainScene(transaction, remainingScene.id);
  yield* removeDescendants(transaction, sceneId);
  for (const { id } of listContainedRecords(transaction, sceneId)) transaction.removeRecord(id);
  transaction.removeRecord(sceneId);
}
