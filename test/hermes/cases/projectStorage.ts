import { createTranslator } from '@glowsmith/engine/i18n/createTranslator';
import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { errorMessages } from '@glowsmith/engine/locales/errorMessages';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { listDescendants } from '@glowsmith/engine/project/elementTree';
import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import { fallingBoxTemplate } from '@glowsmith/engine/templates/fallingBox';
import { buildNewProject } from '@glowsmith/engine/templates/projectTemplates';

export async function run() {
  const library = new ProjectLibrary(new MemoryFileSystem(), '/documents');
  const { store } = await buildNewProject(
    { name: 'لعبة', scriptMode: 'blocks', language: 'ar' },
    fallingBoxTemplate,
  );
  const localId = await library.createProject(store);
  const sceneId = store.getProject().mainSceneId;

  const session = await library.openProject(localId);
  const [, boxId] = session.store.listChildIds(sceneId);
  for (const x of [1, 2, 3]) {
    session.history.applyEdit((transaction) =>
      updateElement(transaction, boxId, { transform: { pos: { x, y: 5, z: 0 } } }),
    );
  }
  session.history.undo();
  await session.close();

  const reopened = await library.openProject(localId);
  return {
    name: reopened.store.getProject().name,
    elements: listDescendants(reopened.store, sceneId).map(({ name, transform, body }) => ({
      name,
      transform,
      body,
    })),
    message: createTranslator(errorMessages, 'ru')('project.nameTooLong', { max: 60 }),
  };
}
