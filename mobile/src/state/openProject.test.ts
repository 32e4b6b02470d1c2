import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { createSceneRecord } from '@glowsmith/engine/project/createProject';
import { addElement } from '@glowsmith/engine/project/edits/elementEdits';
import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { loadProject, restoreProject } from './openProject';

beforeAll(() => jest.useFakeTimers());

async function createLibrary() {
  const library = new ProjectLibrary(new MemoryFileSystem(), '/documents');
  const { store, sceneId } = createTestProject();
  return { library, sceneId, localId: await library.createProject(store) };
}

const createPreferences = (location) => ({
  getItem: async () => JSON.stringify(location),
  removeItem: async () => undefined,
});

test('undoing an addition removes the element from the selection', async () => {
  const { library, localId, sceneId } = await createLibrary();
  const { session, editorStore } = await loadProject(library, localId);
  session.history.applyEdit((transaction) =>
    addElement(transaction, { kind: 'sprite', name: 'Hero', containerId: sceneId }),
  );
  editorStore.getState().selectElements(session.store.listChildIds(sceneId));
  session.history.undo();
  expect(editorStore.getState().selectedElementIds).toEqual([]);
});

test('removing the open scene opens the main scene', async () => {
  const { library, localId, sceneId } = await createLibrary();
  const { session, editorStore } = await loadProject(library, localId);
  const scene = createSceneRecord('Cave');
  session.history.applyEdit((transaction) => transaction.putRecord(scene));
  editorStore.getState().openContainer(scene.id);
  session.history.undo();
  expect(editorStore.getState().containerId).toBe(sceneId);
});

test('a stored scene that no longer exists restores to the main scene', async () => {
  const { library, localId, sceneId } = await createLibrary();
  const project = await restoreProject(
    library,
    createPreferences({ localId, tab: 'logic', sceneId: 'removed' }),
  );
  expect(project.editorStore.getState()).toMatchObject({ tab: 'logic', containerId: sceneId });
});

test('a stored project that no longer exists is not restored', async () => {
  const { library, sceneId } = await createLibrary();
  expect(
    await restoreProject(library, createPreferences({ localId: 'removed', tab: 'scene', sceneId })),
  ).toBeNull();
});
