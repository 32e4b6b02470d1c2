import fc from 'fast-check';

import { updateElement } from '../edits/elementEdits';
import { ProjectStore } from '../ProjectStore';
import { createTestProject } from '../testing/createTestProject';
import { editListArbitrary, getRecordsById } from '../testing/randomEdits';
import { parseProject } from './parseProject';
import { serializeProject } from './serializeProject';

function serializeWithChange(store, path, changeFile) {
  const files = serializeProject(store);
  const file = JSON.parse(files.get(path));
  changeFile(file);
  return files.set(path, JSON.stringify(file));
}

test('any project is the same, in records and in bytes, after it is serialized and parsed', () => {
  fc.assert(
    fc.property(editListArbitrary, (edits) => {
      const { store, history } = createTestProject();
      edits.forEach((edit) => history.applyEdit(edit));
      const files = serializeProject(store);
      const loadedStore = new ProjectStore(parseProject(files));
      expect(getRecordsById(loadedStore)).toEqual(getRecordsById(store));
      expect(serializeProject(loadedStore)).toEqual(files);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('renaming an element changes one line', () => {
  const { store, history, add } = createTestProject();
  const [, { id }] = [add(), add(), add()];
  const listLines = () => [...serializeProject(store).values()].join('').split('\n');
  const originalLines = listLines();
  history.applyEdit((transaction) => updateElement(transaction, id, { name: 'Hero' }));
  expect(listLines().filter((line, index) => line !== originalLines[index])).toEqual([
    '      "name": "Hero",',
  ]);
});

test('files saved with a byte-order mark and CRLF load unchanged', () => {
  const { store, add } = createTestProject();
  add();
  const files = [...serializeProject(store)].map(([path, text]) => [
    path,
    `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  ]);
  expect(getRecordsById(new ProjectStore(parseProject(new Map(files))))).toEqual(
    getRecordsById(store),
  );
});

test('a newer format version is refused', () => {
  const files = serializeWithChange(
    createTestProject().store,
    'project.json',
    (file) => (file.formatVersion = 2),
  );
  expect(() => parseProject(files)).toThrow('project.formatTooNew');
});

test('an invalid value is reported with its file and property', () => {
  const { store, sceneId, add } = createTestProject();
  add();
  const files = serializeWithChange(
    store,
    `scenes/${sceneId}.json`,
    (file) => (file.elements[0].body = { mass: 0 }),
  );
  expect(() => parseProject(files)).toThrow(new RegExp(`${sceneId}.json.*elements.0.body.mass`));
});

test('elements whose parents form a cycle all stay reachable', () => {
  const { store, sceneId, add } = createTestProject();
  add({ parentId: add().id });
  const files = serializeWithChange(
    store,
    `scenes/${sceneId}.json`,
    ({ elements: [first, second] }) => {
      [first.parentId, second.parentId] = [second.id, first.id];
    },
  );
  const loadedStore = new ProjectStore(parseProject(files));
  expect(loadedStore.listChildIds(loadedStore.listChildIds(sceneId)[0])).toHaveLength(1);
});
