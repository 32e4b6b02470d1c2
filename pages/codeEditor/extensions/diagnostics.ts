import { linter, setDiagnosticsEffect } from '@codemirror/lint';
import type { Extension } from '@codemirror/state';
import { RangeSet, StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';

import type { QueryService } from '../service/QueryService';

const CHECK_DELAY_MILLISECONDS = 350;

/** Checks the file again, because something else that it depends on has changed. */
export const refreshDiagnostics = StateEffect.define<null>();

const ERROR_LINE = Decoration.line({ class: 'error-line' });
const ERROR_MARKER = new (class extends GutterMarker {
  override elementClass = 'error-line';
})();

/** The start offsets of the lines that have an error. */
const errorLinesField = StateField.define<number[]>({
  create: () => [],
  update(lineStarts, { effects, changes, newDoc }) {
    const findLineStarts = (offsets: number[]): number[] => [
      ...new Set(offsets.map((offset) => newDoc.lineAt(offset).from)),
    ];
    for (const effect of effects) {
      if (effect.is(setDiagnosticsEffect))
        return findLineStarts(
          effect.value.filter(({ severity }) => severity === 'error').map(({ from }) => from),
        );
    }
    return changes.empty
      ? lineStarts
      : findLineStarts(lineStarts.map((offset) => changes.mapPos(offset)));
  },
  provide: (field) => [
    EditorView.decorations.from(field, (starts) =>
      Decoration.set(
        starts.map((start) => ERROR_LINE.range(start)),
        true,
      ),
    ),
    gutterLineClass.from(field, (starts) =>
      RangeSet.of(
        starts.map((start) => ERROR_MARKER.range(start)),
        true,
      ),
    ),
  ],
});

export function createDiagnostics(queryService: QueryService): Extension {
  return [
    errorLinesField,
    linter(() => queryService('diagnostics', 0), {
      delay: CHECK_DELAY_MILLISECONDS,
      needsRefresh: ({ transactions }) =>
        transactions.some(({ effects }) => effects.some((effect) => effect.is(refreshDiagnostics))),
    }),
  ];
}
