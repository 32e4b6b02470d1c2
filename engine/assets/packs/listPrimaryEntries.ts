import { runInSlices } from '../../tasks/steps';
import { findImportableType } from '../assetFormats';
import { getSheetImagePath, readSourceFile } from '../import/decodeAssetFile';
import { findDependencies } from '../import/findDependencies';
import type { SourceFile } from '../import/SourceFile';
import { parseSheetFile } from '../sheets/sheetFileSchema';
import type { ResourcePack } from './readResourcePack';

async function findSheetImage(
  pack: ResourcePack,
  sheetFile: SourceFile,
): Promise<SourceFile | undefined> {
  const sheet = await runInSlices(parseSheetFile(await readSourceFile(sheetFile)));
  return findDependencies(
    pack.entryFiles,
    sheetFile.path,
    getSheetImagePath(sheet, sheetFile.path),
  )[0];
}

/** Lists the entries of a pack without the images of its animations, which arrive with those. */
export async function listPrimaryEntries(pack: ResourcePack): Promise<SourceFile[]> {
  const sheetImages = new Set<SourceFile | undefined>();
  for (const file of pack.entryFiles.filter(({ path }) => findImportableType(path) === 'animation'))
    // A damaged animation stays in the list, and reports its error when it is previewed or imported.
    sheetImages.add(await findSheetImage(pack, file).catch(() => undefined));
  return pack.entryFiles.filter((file) => !sheetImages.has(file));
}
