export const EXPORT_FORMATS = ['apk', 'aab', 'web-zip', 'desktop', 'project-zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_FILE_TYPES: Record<ExportFormat, { suffix: string; mimeType: string }> = {
  apk: { suffix: '.apk', mimeType: 'application/vnd.android.package-archive' },
  aab: { suffix: '.aab', mimeType: 'application/octet-stream' },
  'web-zip': { suffix: '-web.zip', mimeType: 'application/zip' },
  desktop: { suffix: '-desktop.zip', mimeType: 'application/zip' },
  'project-zip': { suffix: '-project.zip', mimeType: 'application/zip' },
};

const MAX_FILE_STEM_LENGTH = 40;

export function isAndroidFormat(format: ExportFormat): boolean {
  return format === 'apk' || format === 'aab';
}

/** Returns `name` with only the letters and digits that every file system takes, joined by hyphens. */
export function toFileStem(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['game'];
  return [...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('');
}
