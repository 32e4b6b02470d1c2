import { diff3Merge } from 'node-diff3';

import type { Side, Versions } from './conflicts';

export interface TextMerge {
  /** The merged text for each way to decide the conflicting hunks. */
  textBySide: Record<Side, string>;
  /** The merged text with Git's conflict markers. */
  markedText: string;
  hunks: Record<Side, string>[];
}

const splitLines = (text: string): string[] => text.split(/\r?\n/);

/** Merges by line. A change of line endings alone conflicts with nothing, and mine are kept. */
export function mergeText({ base, mine, theirs }: Versions<string>): TextMerge {
  const lineEnding = mine.includes('\r\n') ? '\r\n' : '\n';
  const regions = diff3Merge(splitLines(mine), splitLines(base), splitLines(theirs), {
    excludeFalseConflicts: true,
  });
  function joinRegions(selectLines: (myLines: string[], theirLines: string[]) => string[]): string {
    return regions
      .flatMap(({ ok, conflict }) => (conflict ? selectLines(conflict.a, conflict.b) : (ok ?? [])))
      .join(lineEnding);
  }
  return {
    textBySide: {
      mine: joinRegions((myLines) => myLines),
      theirs: joinRegions((_myLines, theirLines) => theirLines),
    },
    markedText: joinRegions((myLines, theirLines) => [
      '<<<<<<< mine',
      ...myLines,
      '=======',
      ...theirLines,
      '>>>>>>> theirs',
    ]),
    hunks: regions.flatMap(({ conflict }) =>
      conflict ? [{ mine: conflict.a.join('\n'), theirs: conflict.b.join('\n') }] : [],
    ),
  };
}
