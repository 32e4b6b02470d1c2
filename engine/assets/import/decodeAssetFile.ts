import { AppError } from '../../errors/AppError';
import { getExtension, getFileStem } from '../../files/paths';
import type { SheetClip, SheetFrame } from '../../project/records/asset';
import { runInSlices, yieldToEventLoop } from '../../tasks/steps';
import type { ImportableType } from '../assetFormats';
import { findImportableType } from '../assetFormats';
import { checkFileSize, MAX_ASSET_SIZE_BYTES } from '../assetLimits';
import type { ImageResizer } from '../images/ImageResizer';
import type { ImageSize } from '../images/imageSize';
import type { NormalizedImage } from '../images/normalizeImage';
import { normalizeImage } from '../images/normalizeImage';
import type {
  ModelConversion,
  ModelConversionRequest,
  ModelInspectionRequest,
  ModelSummary,
} from '../models/modelConversion';
import { readGlbChunks } from '../models/readGlbContainer';
import { readSheetClips } from '../sheets/readSheetClips';
import { readSheetFrames } from '../sheets/readSheetFrames';
import type { SheetFile } from '../sheets/sheetFileSchema';
import { parseSheetFile } from '../sheets/sheetFileSchema';
import type { NormalizedSound } from '../sounds/normalizeSound';
import { normalizeSound } from '../sounds/normalizeSound';
import type { SourceFile } from './SourceFile';

/** The steps that need WebAssembly or a JIT. The app runs them in the worker page. */
export interface AssetConverter {
  inspectModel(request: ModelInspectionRequest): Promise<string[]>;
  convertModel(request: ModelConversionRequest): Promise<ModelConversion>;
  resizeImage: ImageResizer;
}

/** Finds the files that another file names. Paths are relative to it, and separated by `/`. */
export interface DependencyResolver<Image extends ImageSize> {
  readModelFile(path: string): Promise<Uint8Array>;
  resolveSheetImage(path: string): Promise<Image>;
}

export type DecodedAsset<Image extends ImageSize> =
  | ({ type: 'image' } & NormalizedImage)
  | ({ type: 'sound' } & NormalizedSound)
  | { type: 'glb'; extension: 'glb'; bytes: Uint8Array; summary: ModelSummary }
  | {
      type: 'animation';
      extension: 'json';
      image: Image;
      frames: SheetFrame[];
      clips: SheetClip[];
    };

export function getImportableType(path: string): ImportableType {
  const type = findImportableType(path);
  if (!type) throw new AppError('assets.unsupportedType');
  return type;
}

/** Refuses a file over the size limit before it is read, and an empty one. */
export async function readSourceFile(file: SourceFile): Promise<Uint8Array> {
  checkFileSize(file.sizeBytes, MAX_ASSET_SIZE_BYTES);
  const bytes = await file.readBytes();
  // A document provider may report a wrong size.
  checkFileSize(bytes.length, MAX_ASSET_SIZE_BYTES);
  if (bytes.length === 0) throw new AppError('assets.emptyFile');
  return bytes;
}

function normalizeSeparators(path: string): string {
  return path.replace(/\\/g, '/');
}

/** Returns the path of a sheet's image, relative to the sheet file at `sheetPath`. */
export function getSheetImagePath(sheet: SheetFile, sheetPath: string): string {
  return normalizeSeparators(sheet.meta?.image || `${getFileStem(sheetPath)}.png`);
}

/** Some exporters leave a literal `%` unescaped, so a URI that does not decode is a plain path. */
function decodeUri(uri: string): string {
  try {
    return decodeURIComponent(uri);
  } catch {
    return uri;
  }
}

async function decodeModel(
  bytes: Uint8Array,
  converter: AssetConverter,
  resolver: DependencyResolver<ImageSize>,
): Promise<{ bytes: Uint8Array; summary: ModelSummary }> {
  const { jsonChunk, binaryChunk } = readGlbChunks(bytes);
  const uris = await converter.inspectModel({ jsonChunk, binaryLength: binaryChunk?.length ?? 0 });
  const externalFiles = [];
  for (const uri of uris)
    externalFiles.push({
      uri,
      bytes: await resolver.readModelFile(normalizeSeparators(decodeUri(uri))),
    });
  const { convertedBytes, summary } = await converter.convertModel({ bytes, externalFiles });
  return { bytes: convertedBytes ?? bytes, summary };
}

/** Validates one file and returns what a project stores for it. A user's mistake is an `AppError`. */
export async function decodeAssetFile<Image extends ImageSize>(
  file: SourceFile,
  converter: AssetConverter,
  resolver: DependencyResolver<Image>,
): Promise<DecodedAsset<Image>> {
  const type = getImportableType(file.path);
  const bytes = await readSourceFile(file);
  const expectedFormat = getExtension(file.path).toUpperCase();
  switch (type) {
    case 'image':
      return { type, ...(await normalizeImage(bytes, expectedFormat, converter.resizeImage)) };
    case 'sound':
      return { type, ...(await normalizeSound(bytes, expectedFormat)) };
    case 'glb':
      return { type, extension: 'glb', ...(await decodeModel(bytes, converter, resolver)) };
    case 'animation': {
      const sheet = await runInSlices(parseSheetFile(bytes));
      await yieldToEventLoop();
      const clips = readSheetClips(sheet);
      const image = await resolver.resolveSheetImage(getSheetImagePath(sheet, file.path));
      return { type, extension: 'json', image, frames: readSheetFrames(sheet, image), clips };
    }
  }
}
