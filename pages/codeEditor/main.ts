import './editor.css';
import './tooltips.css';

import { EditorView } from '@codemirror/view';
import type { CodeEditorProtocol } from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import { codeEditorProtocol } from '@glowsmith/engine/codeEditor/codeEditorProtocol';

import { connectToApp } from '../channel/connectToApp';
import { CodeEditor } from './CodeEditor';
import { COMMANDS } from './commands';
import { applySearchQuery } from './extensions/search';
import { createTypingTransaction } from './extensions/typing';

const editor: CodeEditor = new CodeEditor((name, payload) => channel.sendEvent(name, payload));
const { view } = editor;

const channel = connectToApp<CodeEditorProtocol>(codeEditorProtocol, {
  setAppearance: (appearance) => editor.setAppearance(appearance),
  updateFiles: (updates) => editor.updateFiles(updates),
  setCustomBlocks: (customBlocks) => editor.setCustomBlocks(customBlocks),
  showFile: ({ path, cursorOffset }) => editor.showFile(path, cursorOffset),
  revealPosition: (position) => editor.revealPosition(position),
  runCommand: (command) => void COMMANDS[command](view),
  setSearchQuery: (query) => applySearchQuery(view, query),
  typeText(text) {
    view.focus();
    view.dispatch(createTypingTransaction(view.state, text));
  },
  async findDefinition() {
    const { state } = view;
    const word = state.wordAt(state.selection.main.head);
    if (!word) return { name: '', location: null };
    return {
      name: state.sliceDoc(word.from, word.to),
      location: await editor.queryService('definition', word.from),
    };
  },
});

// The keyboard and the error panel take their space from this page.
addEventListener('resize', () => {
  if (view.hasFocus)
    view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
});
