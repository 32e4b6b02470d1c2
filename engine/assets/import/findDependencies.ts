import { getFileName, getFileStem, getParentPath, normalizePathCase } from '../../files/paths';
import { findImportableType } from '../assetFormats';

function resolveRelativePath(directory: string, relativePath: string): string {
  const segments = directory ? directory.split('/') : [];
  for (const segment of relativePath.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/**
 * Returns the candidates that best match a path which the file at `referrerPath` names: the exact
 * path; else the same file name, beside the referrer before anywhere; else an image with the same
 * stem, because import corrects extensions. Letter case is ignored.
 */
export function findDependencies<Candidate extends { path: string }>(
  candidates: readonly Candidate[],
  referrerPath: string,
  relativePath: string,
): Candidate[] {
  const directory = getParentPath(referrerPath);
  const fileName = getFileName(relativePath);
  const areEqual = (first: string, second: string): boolean =>
    normalizePathCase(first) === normalizePathCase(second);
  const exactPath = resolveRelativePath(directory, relativePath);
  const tests: ((path: string) => boolean)[] = [
    (path) => areEqual(path, exactPath),
    (path) => areEqual(path, resolveRelativePath(directory, fileName)),
    (path) => areEqual(getFileName(path), fileName),
    (path) =>
      [path, fileName].every((name) => findImportableType(name) === 'image') &&
      areEqual(getFileStem(path), getFileStem(fileName)),
  ];
  for (const isMatch of tests) {
    const matches = candidates.filter(({ path }) => isMatch(path));
    if (matches.length > 0) return matches;
  }
  return [];
}
