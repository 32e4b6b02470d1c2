import { insertBracket } from '@codemirror/autocomplete';
import type { EditorState, Transaction } from '@codemirror/state';
import { Prec } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

/** Types `text` at the cursor as a keyboard does, with closing brackets and re-indentation. */
export function createTypingTransaction(state: EditorState, text: string): Transaction {
  return (
    insertBracket(state, text) ??
    state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true })
  );
}

/** Returns what the user typed, given what a keyboard's smart punctuation put in place of `replacedText`. */
export function restoreTypedText(text: string, replacedText: string): string {
  if (replacedText === '-' && /^[–—]$/.test(text)) return '--';
  if (replacedText === '..' && text === '…') return '...';
  // French keyboards also add a no-break space inside a guillemet.
  if (/^(?:[“”„]|«\s?|\s?»)$/.test(text)) return '"';
  return /^[‘’‚]$/.test(text) ? "'" : text;
}

/** CodeMirror turns autocorrection off, but some keyboards keep their smart punctuation. Pasted text is left as it is. */
export const plainPunctuation = Prec.highest(
  EditorView.inputHandler.of((view, from, to, text) => {
    const typedText = restoreTypedText(text, view.state.sliceDoc(from, to));
    if (typedText === text) return false;
    view.dispatch({ selection: { anchor: from, head: to } });
    view.dispatch(createTypingTransaction(view.state, typedText));
    return true;
  }),
);
