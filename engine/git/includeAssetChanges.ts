import { ASSET_INDEX_PATH } from '../project/format/filePaths';

const isAssetPath = (path: string): boolean =>
  path === ASSET_INDEX_PATH || path.startsWith('assets/');

/** Returns what discarding `paths` discards. The asset index and its files must agree, so they go together. */
export function includeAssetChanges(paths: string[], changedPaths: string[]): string[] {
  const includesAssets = paths.some(isAssetPath);
  return changedPaths.filter(
    (path) => paths.includes(path) || (includesAssets && isAssetPath(path)),
  );
}
