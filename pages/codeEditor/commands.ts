import { acceptCompletion, startCompletion } from '@codemirror/autocomplete';
import {
  cursorCharLeft,
  cursorCharRight,
  indentLess,
  indentMore,
  toggleComment,
} from '@codemirror/commands';
import { indentRange, indentUnit } from '@codemirror/language';
import { findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import type { Command, EditorView } from '@codemirror/view';
import type { EditorCommand } from '@glowsmith/engine/codeEditor/codeEditorProtocol';

import { createTypingTransaction } from './extensions/typing';

/** Accepts the selected completion, indents the line or selection, or inserts one indent unit. */
export function pressTab(view: EditorView): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  if (acceptCompletion(view)) return true;
  if (!empty || state.sliceDoc(state.doc.lineAt(head).from, head).trim() === '')
    return indentMore(view);
  view.dispatch(createTypingTransaction(state, state.facet(indentUnit)));
  return true;
}

function reindentFile(view: EditorView): boolean {
  view.dispatch({
    changes: indentRange(view.state, 0, view.state.doc.length),
    userEvent: 'indent',
  });
  return true;
}

function hideKeyboard(view: EditorView): boolean {
  view.contentDOM.blur();
  return true;
}

/** A key of the symbol row acts at the cursor, so it also opens the keyboard. */
function withFocus(command: Command): Command {
  return (view) => {
    view.focus();
    return command(view);
  };
}

export const COMMANDS: Record<EditorCommand, Command> = {
  indent: withFocus(pressTab),
  outdent: withFocus(indentLess),
  moveLeft: withFocus(cursorCharLeft),
  moveRight: withFocus(cursorCharRight),
  complete: withFocus(startCompletion),
  toggleComment: withFocus(toggleComment),
  reindent: reindentFile,
  hideKeyboard,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};
