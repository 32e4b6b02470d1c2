import { getFileName, getFileStem } from '@glowsmith/engine/files/paths';

const MAX_STEM_LENGTH = 80;

/** Returns one path segment that is valid on every platform, with the detected `extension`. */
export function buildDownloadName(uploadedName: string, extension: string): string {
  const stem = getFileStem(getFileName(uploadedName.replaceAll('\\', '/')))
    .normalize('NFC')
    .replace(/[\p{C}<>:"|?*]/gu, '')
    .replace(/^[.\s]+/, '');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'asset'}.${extension}`;
}
