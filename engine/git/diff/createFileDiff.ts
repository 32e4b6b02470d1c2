import { structuredPatch } from 'diff';

import { decodeText, type JsonObject, parseRecordFile } from '../fileContent';
import { listValueDifferences } from './listValueDifferences';
import type { ValueDifference } from './recordStructure';

const CONTEXT_LINE_COUNT = 3;
/** Beyond this many changed lines, finding the shortest diff would stall the app. */
const MAX_EDIT_LENGTH = 2000;
const KIND_BY_PREFIX: Record<string, DiffLine['kind']> = {
  '+': 'added',
  '-': 'removed',
  ' ': 'unchanged',
};

export interface DiffLine {
  kind: 'added' | 'removed' | 'unchanged' | 'gap';
  text: string;
  /** In the new text. Null for a removed line and for a gap between hunks. */
  lineNumber: number | null;
}

export type FileDiff =
  | { type: 'records'; differences: ValueDifference[] }
  | { type: 'lines'; lines: DiffLine[] }
  | { type: 'sizes'; sizeBytesBefore: number | null; sizeBytesAfter: number | null };

/** Compares two versions of a file. Null stands for a file that does not exist. */
export function createFileDiff(
  path: string,
  before: Uint8Array | null,
  after: Uint8Array | null,
): FileDiff {
  const textBefore = before ? decodeText(before) : '';
  const textAfter = after ? decodeText(after) : '';
  const recordsBefore = parseRecordFile(path, textBefore);
  const recordsAfter = parseRecordFile(path, textAfter);
  if ((recordsBefore || !before) && (recordsAfter || !after)) {
    const differences = listValueDifferences(
      recordsBefore ?? removeRecords(recordsAfter),
      recordsAfter ?? removeRecords(recordsBefore),
    );
    if (differences.length > 0 || !before || !after) return { type: 'records', differences };
  }
  const lines =
    textBefore !== null && textAfter !== null ? listDiffLines(textBefore, textAfter) : null;
  return lines
    ? { type: 'lines', lines }
    : {
        type: 'sizes',
        sizeBytesBefore: before?.length ?? null,
        sizeBytesAfter: after?.length ?? null,
      };
}

/** Returns null if the texts differ too much to compare. */
export function listDiffLines(before: string, after: string): DiffLine[] | null {
  const patch = structuredPatch('', '', before, after, '', '', {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!patch) return null;
  return patch.hunks.flatMap((hunk, hunkIndex) => {
    const lines: DiffLine[] = hunkIndex > 0 ? [{ kind: 'gap', text: '', lineNumber: null }] : [];
    let nextLineNumber = hunk.newStart;
    for (const line of hunk.lines) {
      const kind = KIND_BY_PREFIX[line[0]];
      if (kind)
        lines.push({
          kind,
          text: line.slice(1).replace(/\r$/, ''),
          lineNumber: kind === 'removed' ? null : nextLineNumber++,
        });
    }
    return lines;
  });
}

/** Stands in for the absent version, so that an added or deleted file lists its records. */
function removeRecords(file: JsonObject | null): JsonObject {
  const isRecordList = (value: unknown) =>
    Array.isArray(value) && value.every((item) => typeof item?.id === 'string');
  return Object.fromEntries(
    Object.entries(file ?? {}).map(([key, value]) => [key, isRecordList(value) ? [] : value]),
  );
}
