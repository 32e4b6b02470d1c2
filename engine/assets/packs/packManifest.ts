import { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { isSafeRelativePath } from '../../files/paths';
import { COLLIDER_SHAPES } from '../../project/records/asset';
import { findImportableType } from '../assetFormats';
import { MAX_PACK_ENTRY_COUNT } from '../assetLimits';
import { parseJsonBytes } from '../parseJsonBytes';

export const PACK_MANIFEST_PATH = 'pack.json';
export const PACK_FORMAT_VERSION = 1;

const packEntrySchema = z.object({
  path: z.string().refine((path) => isSafeRelativePath(path) && !!findImportableType(path)),
  pixelsPerUnit: z.number().positive().optional(),
  defaultScale: z.number().positive().optional(),
  colliderShape: z.enum(COLLIDER_SHAPES).optional(),
});
export type PackEntry = z.infer<typeof packEntrySchema>;

const packManifestSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  title: z.string().trim().min(1).max(80),
  license: z.string().trim().min(1).max(200),
  author: z.string().max(200).optional(),
  description: z.string().max(2000).optional(),
  entries: z.array(packEntrySchema).min(1).max(MAX_PACK_ENTRY_COUNT),
});
export type PackManifest = z.infer<typeof packManifestSchema>;

const newerManifestSchema = z.object({ formatVersion: z.number().gt(PACK_FORMAT_VERSION) });

/** Parses the content of `pack.json`. It does not check that the entries exist. */
export function parsePackManifest(bytes: Uint8Array): PackManifest {
  const json = parseJsonBytes(bytes);
  if (newerManifestSchema.safeParse(json).success) throw new AppError('assets.newerPack');
  const result = packManifestSchema.safeParse(json);
  if (result.success) return result.data;
  throw new AppError('assets.invalidPack', {
    location: result.error.issues[0].path.join('.') || PACK_MANIFEST_PATH,
  });
}
