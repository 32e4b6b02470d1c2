import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import type { ImageSize } from '@glowsmith/engine/assets/images/imageSize';
import { fitTextureSize } from '@glowsmith/engine/assets/images/imageSize';
import { readImageHeader } from '@glowsmith/engine/assets/images/readImageHeader';
import type { DecodedAsset } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { decodeAssetFile, readSourceFile } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { findDependencies } from '@glowsmith/engine/assets/import/findDependencies';
import type { SourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import { AppError } from '@glowsmith/engine/errors/AppError';

import { createNodeConverter } from './createNodeConverter';

async function openSourceFile(path: string): Promise<SourceFile> {
  return {
    path: basename(path),
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
  };
}

/** Looks at the relative path first, and then for the file's name in `directory`. */
async function readDependency(directory: string, relativePath: string): Promise<Uint8Array> {
  const siblings = (await readdir(directory)).map((path) => ({ path }));
  const path = existsSync(join(directory, relativePath))
    ? relativePath
    : findDependencies(siblings, '', relativePath)[0]?.path;
  if (!path) throw new AppError('assets.missingFile', { name: basename(relativePath) });
  return readSourceFile(await openSourceFile(join(directory, path)));
}

/** Runs the app's importer on a file, and finds the files that it refers to beside it. */
export async function decodeFileOnDisk(path: string): Promise<DecodedAsset<ImageSize>> {
  const readSibling = (relativePath: string): Promise<Uint8Array> =>
    readDependency(dirname(path), relativePath);
  return decodeAssetFile(await openSourceFile(path), createNodeConverter(), {
    readModelFile: readSibling,
    resolveSheetImage: async (imagePath) =>
      fitTextureSize(readImageHeader(await readSibling(imagePath), 'PNG')),
  });
}
