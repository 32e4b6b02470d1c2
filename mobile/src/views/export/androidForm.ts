import type { ErrorCode } from '@glowsmith/engine/errors/AppError';
import type { ExportSettings } from '@glowsmith/engine/export/exportSettings';
import type { KeystoreCredentials } from '@glowsmith/engine/export/keystore/SigningKey';

export interface AndroidForm extends ExportSettings, KeystoreCredentials {
  /** '' while no keystore is selected. */
  keystoreFileName: string;
}

/** The field that each signing failure is about. */
export const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof AndroidForm>> = {
  'export.keystoreRequired': 'keystoreFileName',
  'export.keystoreUnreadable': 'keystoreFileName',
  'export.keyUnsupported': 'keystoreFileName',
  'export.storePasswordWrong': 'storePassword',
  'export.aliasWrong': 'alias',
  'export.keyPasswordWrong': 'keyPassword',
};

export function toExportSettings({
  appName,
  applicationId,
  versionName,
  versionCode,
  iconAssetId,
}: AndroidForm): ExportSettings {
  return {
    appName: appName.trim(),
    applicationId: applicationId.trim(),
    versionName: versionName.trim(),
    versionCode,
    iconAssetId,
  };
}
