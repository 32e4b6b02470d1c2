import { getFileName, getFileStem } from '../files/paths';

/**
 * Lists the strings by which code may name an asset, from the most specific: `assets/sfx/jump.wav`,
 * `sfx/jump.wav`, `sfx/jump`, `jump.wav` and `jump`.
 */
export function listAssetAliases({ path }: { path: string }): string[] {
  const relativePath = path.slice(path.indexOf('/') + 1);
  const fileName = getFileName(path);
  const stem = getFileStem(path);
  return [path, relativePath, relativePath.slice(0, -fileName.length) + stem, fileName, stem];
}
