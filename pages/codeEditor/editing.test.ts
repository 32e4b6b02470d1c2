import { closeBrackets } from '@codemirror/autocomplete';
import { indentRange } from '@codemirror/language';
import { EditorState } from '@codemirror/state';

import { createSyntaxSupport } from './extensions/syntax';
import { createTypingTransaction, restoreTypedText } from './extensions/typing';
import { findTextChange } from './findTextChange';
import { UndoGrouper } from './UndoGrouper';

const BACKSPACE = '\b';

/** Returns the text at the end of each undo entry. A step is a string of keys or a transaction spec. */
function listEntryTexts(doc, ...steps) {
  const grouper = new UndoGrouper();
  const texts = [];
  let state = EditorState.create({
    doc,
    selection: { anchor: doc.length },
    extensions: closeBrackets(),
  });
  for (const step of steps.flatMap((keys) => (typeof keys === 'string' ? [...keys] : keys))) {
    const { head } = state.selection.main;
    const spec =
      step === BACKSPACE
        ? { changes: { from: head - 1, to: head }, userEvent: 'delete.backward' }
        : step;
    const transaction =
      typeof spec === 'string' ? createTypingTransaction(state, spec) : state.update(spec);
    state = transaction.state;
    if (!transaction.docChanged) continue;
    if (grouper.addTransaction(transaction)) texts.pop();
    texts.push(state.doc.toString());
  }
  return texts;
}

describe('undo entries', () => {
  test('each typed word, with the space after it, is one entry', () => {
    expect(listEntryTexts('', 'int count;\nx')).toEqual(['int ', 'int count;\n', 'int count;\nx']);
  });

  test('brackets that close themselves do not split a word', () => {
    expect(listEntryTexts('', 'Log("a");')).toEqual(['Log("a");']);
  });

  test('typing somewhere else starts an entry', () => {
    expect(listEntryTexts('one two', 'x', { selection: { anchor: 0 } }, 'y')).toEqual([
      'one twox',
      'yone twox',
    ]);
  });

  test('deletions are one entry for each line', () => {
    expect(listEntryTexts('ab\ncd', BACKSPACE.repeat(5))).toEqual(['ab', '']);
  });

  test('a paste is an entry of its own', () => {
    const paste = {
      changes: { from: 1, insert: 'b' },
      selection: { anchor: 2 },
      userEvent: 'input.paste',
    };
    expect(listEntryTexts('', 'a', paste, 'c')).toEqual(['a', 'ab', 'abc']);
  });
});

test.each([
  ['“', '', '"'],
  ['\u00a0»', '', '"'],
  ['’', '', "'"],
  ['—', '-', '--'],
  ['…', '..', '...'],
  ['—', '', '—'],
  ['é', '', 'é'],
])('the keyboard input %s over "%s" is entered as %s', (text, replacedText, expectedText) =>
  expect(restoreTypedText(text, replacedText)).toBe(expectedText),
);

test.each([
  ['int a;', 'int ab;', { from: 5, to: 5, insert: 'b' }],
  ['aaa', 'aa', { from: 2, to: 3, insert: '' }],
  ['x = 1;', 'x = 25;', { from: 4, to: 5, insert: '25' }],
])(
  'the change from "%s" to "%s" leaves their common ends alone',
  (oldText, newText, expectedChange) => {
    expect(findTextChange(oldText, newText)).toEqual(expectedChange);
  },
);

test.each([
  ['csharp', 'class A\n{\n  void Run()\n  {\n    Stop();\n  }\n}'],
  ['java', 'class A {\n\tvoid run() {\n\t\tstop();\n\t}\n}'],
  ['cpp', 'class A {\npublic:\n    void run() {\n        stop();\n    }\n};'],
])('%s code is indented with the unit that its file uses', (language, source) => {
  const state = EditorState.create({
    doc: source.replace(/^[ \t]+/gm, ''),
    extensions: createSyntaxSupport(language, source),
  });
  expect(state.update({ changes: indentRange(state, 0, state.doc.length) }).newDoc.toString()).toBe(
    source,
  );
});
