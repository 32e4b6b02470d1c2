import fc from 'fast-check';
import { strFromU8 } from 'fflate';

import { updateElement } from '../edits/elementEdits';
import { createTestProject } from '../testing/createTestProject';
import { editListArbitrary } from '../testing/randomEdits';
import { ProjectSerializer, serializeProject } from './serializeProject';

function createSerializer(store) {
  const serializer = new ProjectSerializer(store);
  store.subscribe((changes) => serializer.markChanged(changes));
  return serializer;
}

test('after any edits and undos, the cached files equal those of a fresh serialization', () => {
  fc.assert(
    fc.property(editListArbitrary, (edits) => {
      const { store, history } = createTestProject();
      const serializer = createSerializer(store);
      for (const [index, edit] of edits.entries()) {
        history.applyEdit(edit);
        if (index % 5 === 4) history.undo();
        for (const [path, text] of serializeProject(store))
          expect(serializer.serializeFile(path)).toBe(text);
      }
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('after any edits, the encoded files are the UTF-8 of a fresh serialization', () => {
  fc.assert(
    fc.property(editListArbitrary, (edits) => {
      const { store, history } = createTestProject();
      const serializer = createSerializer(store);
      for (const edit of edits) {
        history.applyEdit(edit);
        for (const [path, text] of serializeProject(store))
          expect(strFromU8(serializer.encodeFile(path))).toBe(text);
      }
    }),
    { seed: 7, numRuns: 15 },
  );
});

test('a scene file is indented JSON with its elements sorted by id', () => {
  const { store, add } = createTestProject();
  const ids = Array.from({ length: 600 }, () => add().id);
  const text = serializeProject(store).get(`scenes/${store.getProject().mainSceneId}.json`);
  const file = JSON.parse(text);
  expect(text).toBe(`${JSON.stringify(file, null, 2)}\n`);
  expect(file.elements.map(({ id }) => id)).toEqual(ids.sort());
});

test('an edit between two preparation steps reaches the file', () => {
  const { store, history, add } = createTestProject();
  const [{ id, containerId }] = [add(), add(), add()];
  const path = `scenes/${containerId}.json`;
  const serializer = createSerializer(store);
  const steps = serializer.prepareFile(path);
  steps.next();
  history.applyEdit((transaction) => updateElement(transaction, id, { name: 'Hero' }));
  steps.next();
  expect(serializer.serializeFile(path)).toBe(serializeProject(store).get(path));
});
