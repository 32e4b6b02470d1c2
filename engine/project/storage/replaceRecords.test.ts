import fc from 'fast-check';

import { runAllSteps } from '../../tasks/steps';
import { updateElement } from '../edits/elementEdits';
import { parseProject } from '../format/parseProject';
import { serializeProject } from '../format/serializeProject';
import { ProjectStore } from '../ProjectStore';
import { createTestProject } from '../testing/createTestProject';
import { editArbitrary, getRecordsById } from '../testing/randomEdits';
import { CHANGE_BATCH_SIZE, replaceRecords } from './replaceRecords';

const LINK_KEYS = ['mainSceneId', 'containerId', 'parentId', 'templateElementId', 'ownerId'];

function createLargeProject() {
  const project = createTestProject();
  for (let index = 0; index < 3 * CHANGE_BATCH_SIZE; index += 1) project.add();
  return project;
}

/** Returns the records that loading a copy of `store` gives after `edits`. */
function listEditedRecords(store, edits) {
  const copy = new ProjectStore(store.listAllRecords());
  for (const edit of edits) copy.runEdit(edit);
  return parseProject(serializeProject(copy));
}

function collectChangeSets(store, records) {
  const changeSets = [];
  store.subscribe((changes) => changeSets.push(changes));
  runAllSteps(replaceRecords(store, records));
  return changeSets;
}

function listIncompleteRecords(store) {
  return store
    .listAllRecords()
    .filter(
      (record) =>
        LINK_KEYS.some((key) => record[key] && !store.findAnyRecord(record[key])) ||
        (record.recordType === 'prefab' && store.listChildIds(record.id).length === 0),
    );
}

/** Calls `check` with two projects that share a history and then differ by more than one batch. */
function assertForDivergedProjects(check) {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 400, maxLength: 400 });
  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, (firstEdits, secondEdits) => {
      const { store } = createTestProject();
      for (const edit of firstEdits.slice(0, 100)) store.runEdit(edit);
      const records = listEditedRecords(store, secondEdits);
      for (const edit of firstEdits.slice(100)) store.runEdit(edit);
      check(store, records);
    }),
    { seed: 6, numRuns: 8, endOnFailure: true },
  );
}

test('the store ends with exactly the new records', () => {
  assertForDivergedProjects((store, records) => {
    runAllSteps(replaceRecords(store, records));
    expect(getRecordsById(store)).toEqual(getRecordsById(new ProjectStore(records)));
  });
});

test('no subscriber sees a link to a missing record, or a prefab without a root', () => {
  assertForDivergedProjects((store, records) => {
    store.subscribe(() => expect(listIncompleteRecords(store)).toEqual([]));
    expect(collectChangeSets(store, records).length).toBeGreaterThan(1);
  });
});

test('subscribers receive only the records that differ', () => {
  const { store } = createLargeProject();
  const [{ id }] = store.listRecords('element');
  const records = listEditedRecords(store, [
    (transaction) => updateElement(transaction, id, { name: 'Hero' }),
  ]);
  expect(collectChangeSets(store, records)).toMatchObject([[{ id, after: { name: 'Hero' } }]]);
});

test('a large difference arrives in batches', () => {
  const { store } = createLargeProject();
  const records = store.listAllRecords().filter(({ recordType }) => recordType !== 'element');
  expect(collectChangeSets(store, records).map(({ length }) => length)).toEqual(
    Array(3).fill(CHANGE_BATCH_SIZE),
  );
});

test('an error in a subscriber is thrown after the last batch', () => {
  const { store } = createLargeProject();
  const records = store.listAllRecords().filter(({ recordType }) => recordType !== 'element');
  store.subscribe(() => {
    throw new Error('Subscriber failed');
  });
  expect(() => runAllSteps(replaceRecords(store, records))).toThrow('Subscriber failed');
  expect(store.listRecords('element')).toEqual([]);
});
