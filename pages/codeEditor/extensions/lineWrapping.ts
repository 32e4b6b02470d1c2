import type { Extension } from '@codemirror/state';
import { countColumn } from '@codemirror/state';
import type { DecorationSet } from '@codemirror/view';
import { Decoration, EditorView } from '@codemirror/view';

const CONTINUATION_COLUMN_COUNT = 2;
const MAX_HANGING_COLUMN_COUNT = 18;

function createHangingIndents({ state, viewport }: EditorView): DecorationSet {
  const decorations = [];
  for (let offset = viewport.from; offset <= viewport.to;) {
    const { from, to, text } = state.doc.lineAt(offset);
    const indentation = countColumn(text, state.tabSize, text.length - text.trimStart().length);
    const columnCount = Math.min(indentation + CONTINUATION_COLUMN_COUNT, MAX_HANGING_COLUMN_COUNT);
    // A negative text indent would move the tab stops.
    if (!text.startsWith('\t'))
      decorations.push(
        Decoration.line({ attributes: { style: `--hanging-indent: ${columnCount}ch` } }).range(
          from,
        ),
      );
    offset = to + 1;
  }
  return Decoration.set(decorations);
}

/** Wraps a long line below its own indentation. */
export const indentedLineWrapping: Extension = [
  EditorView.lineWrapping,
  EditorView.decorations.of(createHangingIndents),
];
