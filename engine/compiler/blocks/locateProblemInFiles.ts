import { isRecordFilePath } from '../../project/format/filePaths';
import type { Problem } from '../diagnostics/DiagnosticList';
import { SourceFile } from '../diagnostics/SourceFile';

/** Points the problem of a block or an element at its `"id"` key in the project's files. */
export function locateProblemInFiles(
  problem: Problem,
  textsByPath: ReadonlyMap<string, string>,
): Problem {
  const { location } = problem;
  if ('path' in location) return problem;
  const pattern = new RegExp(
    `"id"\\s*:\\s*"${'blockId' in location ? location.blockId : location.elementId}"`,
  );
  for (const [path, source] of textsByPath) {
    const match = isRecordFilePath(path) ? pattern.exec(source) : null;
    if (match)
      return {
        ...problem,
        location: new SourceFile({ path, source }).getRange({
          start: match.index,
          end: match.index + match[0].length,
        }),
      };
  }
  return problem;
}
