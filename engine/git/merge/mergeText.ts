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

type Region = { ok?: string[]; conflict?: { a: string[]; b: string[] } };

function countCommonLines(first: string[], second: string[]): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count++;
  return count;
}

/** Moves the lines that both sides have at a conflict's start and end out of it, as Git does. */
function narrowConflict(region: Region): Region[] {
  if (!region.conflict) return [region];
  const { a: myLines, b: theirLines } = region.conflict;
  const startCount = countCommonLines(myLines, theirLines);
  const endCount = countCommonLines(
    myLines.slice(startCount).reverse(),
    theirLines.slice(startCount).reverse(),
  );
  const getMiddle = (lines: string[]) => lines.slice(startCount, lines.length - endCount);
  return [
    { ok: myLines.slice(0, startCount) },
    { conflict: { a: getMiddle(myLines), b: getMiddle(theirLines) } },
    { ok: myLines.slice(myLines.length - endCount) },
  ];
}

/** Merges by line. A change of line endings alone conflicts with nothing, and mine are kept. */
export function mergeText({ base, mine, theirs }: Versions<string>): TextMerge {
  const lineEnding = mine.includes('\r\n') ? '\r\n' : '\n';
  const regions = diff3Merge(splitLines(mine), splitLines(base), splitLines(theirs), {
    excludeFalseConflicts: true,
  }).flatMap(narrowConflict);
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
