import { createSceneRecord } from '@glowsmith/engine/project/createProject';
import { addElement } from '@glowsmith/engine/project/edits/elementEdits';
import { removeScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import { openTestSession } from '@glowsmith/engine/project/testing/openTestSession';
import { runAllSteps, yieldToEventLoop } from '@glowsmith/engine/tasks/steps';

import { createEditorStore } from '~/state/editorState';

import { SceneWorkspace } from './SceneWorkspace';

jest.mock('~/graphics/skia/loadProjectTextures', () => ({}));

async function openWorkspace() {
  const { session, sceneId } = await openTestSession();
  const otherScene = createSceneRecord('Other');
  const element = session.history.applyEdit((transaction) => {
    transaction.putRecord(otherScene);
    return addElement(transaction, { kind: 'sprite', name: 'Hero', containerId: sceneId });
  });
  await session.close();
  const editorStore = createEditorStore(session.store);
  const workspace = new SceneWorkspace(
    { session, editorStore },
    { textRasterizer: {} },
    new SceneIndex(session.store, sceneId),
  );
  return { ...editorStore.getState(), session, workspace, element, otherSceneId: otherScene.id };
}

test('the canvas shows another scene once its index has loaded', async () => {
  const { workspace, openContainer, otherSceneId } = await openWorkspace();
  openContainer(otherSceneId);
  await yieldToEventLoop();
  expect(workspace.editor.containerId).toBe(otherSceneId);
});

test('a scene that is left while its index loads is not shown', async () => {
  const { workspace, openContainer, sceneId, otherSceneId } = await openWorkspace();
  openContainer(otherSceneId);
  openContainer(sceneId);
  await yieldToEventLoop();
  expect(workspace.editor.containerId).toBe(sceneId);
});

test('an element of the previous scene that is selected meanwhile is deselected', async () => {
  const { workspace, openContainer, selectElements, element, otherSceneId } = await openWorkspace();
  openContainer(otherSceneId);
  selectElements([element.id]);
  await yieldToEventLoop();
  expect(workspace.editor.selection.getIds()).toEqual([]);
});

describe('when the open scene is deleted', () => {
  async function deleteOpenScene() {
    const fixture = await openWorkspace();
    const { session, openContainer, pruneRemovedRecords, otherSceneId } = fixture;
    openContainer(otherSceneId);
    await yieldToEventLoop();
    session.store.runEdit((transaction) => runAllSteps(removeScene(transaction, otherSceneId)));
    pruneRemovedRecords();
    return { ...fixture, firstEditor: fixture.workspace.editor };
  }

  test('the canvas leaves it without building the next index', async () => {
    const { firstEditor, sceneId } = await deleteOpenScene();
    expect([firstEditor.containerId, firstEditor.index.listAllIds()]).toEqual([sceneId, []]);
  });

  test('the canvas shows the next scene once its index has loaded', async () => {
    const { workspace, element } = await deleteOpenScene();
    await yieldToEventLoop();
    expect(workspace.editor.index.listAllIds()).toEqual([element.id]);
  });
});
