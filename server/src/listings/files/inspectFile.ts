import sharp from 'sharp';

import { ApiException } from '../../shared/errors/ApiException';
import { detectFormat, type FileFormat, SIGNATURE_BYTES } from './detectFormat';
import { inspectPack, type PackContents } from './inspectPack';
import { readFileRange } from './readFileRange';
import { validateGlb } from './validateGlb';

/** Identifies an upload by its content, without loading it whole. Throws `fileUnsupported`. */
export async function inspectFile(
  path: string,
  sizeBytes: number,
): Promise<FileFormat & Partial<PackContents>> {
  const format = detectFormat(await readFileRange(path, 0, SIGNATURE_BYTES));
  if (!format) {
    throw new ApiException('fileUnsupported', {
      detail: 'Expected a GLB, a resource pack, an image or a sound.',
    });
  }
  try {
    if (format.fileType === 'pack') return { ...format, ...(await inspectPack(path)) };
    if (format.fileType === 'glb') await validateGlb(path, sizeBytes);
    if (format.fileType === 'image') await sharp(path).metadata();
    return format;
  } catch (error) {
    throw new ApiException('fileUnsupported', {
      detail: (error as Error).message.replaceAll(path, 'file'),
    });
  }
}
