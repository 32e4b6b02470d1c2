import { createScriptRecord } from '../project/records/textFiles';
import { createTestProject } from '../project/testing/createTestProject';
import { ScriptSynchronizer } from './ScriptSynchronizer';

const PATH = 'scripts/Hero.cs';

function connectPage(source = '') {
  const project = createTestProject();
  const script = createScriptRecord(PATH, source);
  project.history.applyEdit((transaction) => transaction.putRecord(script));
  const updates = [];
  const synchronizer = new ScriptSynchronizer(project, (sentUpdates) =>
    updates.push(...sentUpdates),
  );
  synchronizer.start();
  return {
    ...project,
    updates,
    getSource: () => project.store.getRecord('script', script.id).source,
    insertText: (from, insert, fields = {}) =>
      synchronizer.applyPageEdit({
        path: PATH,
        revision: updates.at(-1).revision,
        changes: [{ from, to: from, insert }],
        continuesEntry: false,
        ...fields,
      }),
  };
}

test('an edit from the page changes the script and is not sent back', () => {
  const { insertText, getSource, updates } = connectPage('ac');
  insertText(1, 'b');
  expect([getSource(), updates.length]).toEqual(['abc', 1]);
});

test('an undo sends the earlier text of a whole entry to the page', () => {
  const { insertText, history, updates } = connectPage('a');
  insertText(1, 'b');
  insertText(2, 'c', { continuesEntry: true });
  history.undo();
  expect(updates.at(-1).source).toBe('a');
});

test('typing never joins the entry of an edit that was made elsewhere', () => {
  const { insertText, history, add, store } = connectPage();
  insertText(0, 'a');
  add();
  insertText(1, 'b', { continuesEntry: true });
  history.undo();
  expect(store.listRecords('element')).toHaveLength(1);
});

test('an edit that crossed an undo is dropped', () => {
  const { insertText, history, getSource, updates } = connectPage('a');
  insertText(1, 'b');
  history.undo();
  insertText(2, 'c', { revision: updates[0].revision });
  expect(getSource()).toBe('a');
});

test('a CRLF file is edited at the offsets of the page and keeps its line endings', () => {
  const { insertText, getSource } = connectPage('a\r\nb\r\n');
  insertText(3, '\nc');
  expect(getSource()).toBe('a\r\nb\r\nc\r\n');
});

test('a removed script is sent with no source', () => {
  const { history, updates } = connectPage();
  history.undo();
  expect(updates.at(-1)).toMatchObject({ path: PATH, source: null });
});
