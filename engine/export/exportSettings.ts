import { z } from 'zod';

import { AppError } from '../errors/AppError';
import type { FileSystem } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import { findProjectNameError } from '../project/createProject';
import { formatJson } from '../project/format/formatJson';
import { parseJsonFile } from '../project/format/parseJsonFile';
import type { ProjectReader } from '../project/ProjectReader';
import type { AssetOfType } from '../project/records/asset';
import type { ProjectRecord } from '../project/records/project';

/** In the project's directory, so that a build in CI has the same identity as one on the phone. */
export const EXPORT_SETTINGS_PATH = 'export.json';
export const MAX_VERSION_CODE = 2_100_000_000;
export const MAX_ICON_PIXELS = 1024;
const MAX_VERSION_NAME_LENGTH = 30;
const MAX_APPLICATION_ID_LENGTH = 127;

const exportSettingsSchema = z.object({
  appName: z.string(),
  applicationId: z.string(),
  versionName: z.string(),
  versionCode: z.number(),
  /** Null selects the default icon. */
  iconAssetId: z.string().nullable(),
});
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

export function createDefaultSettings(project: ProjectRecord): ExportSettings {
  const keepAlphanumerics = (text: string) =>
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z\d]/g, '');
  const name = keepAlphanumerics(project.name).replace(/^\d+/, '') || 'game';
  // Part of the project's id keeps two creators' games of one name from replacing each other.
  const applicationId = `com.glowsmith.${name}_${keepAlphanumerics(project.id).slice(0, 4)}`;
  return {
    appName: project.name,
    applicationId,
    versionName: '1.0',
    versionCode: 1,
    iconAssetId: null,
  };
}

export async function readExportSettings(
  fileSystem: FileSystem,
  filesDirectory: string,
  project: ProjectRecord,
): Promise<ExportSettings> {
  const path = joinPath(filesDirectory, EXPORT_SETTINGS_PATH);
  const text = (await fileSystem.getStatus(path)) ? await fileSystem.readText(path) : '{}';
  return {
    ...createDefaultSettings(project),
    ...parseJsonFile(EXPORT_SETTINGS_PATH, text, exportSettingsSchema.partial()),
  };
}

export function writeExportSettings(
  fileSystem: FileSystem,
  filesDirectory: string,
  settings: ExportSettings,
): Promise<void> {
  return fileSystem.writeText(joinPath(filesDirectory, EXPORT_SETTINGS_PATH), formatJson(settings));
}

export function findIconAsset(
  reader: ProjectReader,
  iconAssetId: string | null,
): AssetOfType<'image'> | null {
  const asset = reader.findRecord('asset', iconAssetId);
  return asset?.type === 'image' && Math.max(asset.width, asset.height) <= MAX_ICON_PIXELS
    ? asset
    : null;
}

/** Returns the error of each invalid field. */
export function findSettingsErrors(
  settings: ExportSettings,
  reader: ProjectReader,
): Map<keyof ExportSettings, AppError> {
  const { appName, applicationId, versionName, versionCode, iconAssetId } = settings;
  const errors = new Map<keyof ExportSettings, AppError>();
  const nameError = findProjectNameError(appName, []);
  if (nameError) errors.set('appName', nameError);
  if (
    applicationId.length > MAX_APPLICATION_ID_LENGTH ||
    !/^[a-z]\w*(\.[a-z]\w*)+$/i.test(applicationId)
  ) {
    errors.set('applicationId', new AppError('export.applicationIdInvalid'));
  }
  if (versionName === '' || versionName.length > MAX_VERSION_NAME_LENGTH)
    errors.set('versionName', new AppError('export.versionNameInvalid'));
  if (!Number.isInteger(versionCode) || versionCode < 1 || versionCode > MAX_VERSION_CODE)
    errors.set('versionCode', new AppError('export.versionCodeInvalid'));
  if (iconAssetId !== null && !findIconAsset(reader, iconAssetId))
    errors.set('iconAssetId', new AppError('export.iconInvalid', { max: MAX_ICON_PIXELS }));
  return errors;
}
