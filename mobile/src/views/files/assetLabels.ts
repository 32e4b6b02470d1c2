import type { FileRecord } from '@glowsmith/engine/assets/projectTree';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import type { IconName } from '~/atoms/Icon';

export type FileKind = AssetRecord['type'] | Exclude<FileRecord['recordType'], 'asset'>;

export const FILE_KIND_ICONS: Record<FileKind, IconName> = {
  image: 'image',
  sound: 'audio-lines',
  animation: 'film',
  glb: 'box',
  font: 'type',
  scene: 'clapperboard',
  prefab: 'component',
  script: 'file-code',
};

export function getFileKind(record: FileRecord): FileKind {
  return record.recordType === 'asset' ? record.type : record.recordType;
}

/** Formats 65.32 as `1:05.3`. */
export function formatClockTime(seconds: number): string {
  const tenthCount = Math.round(seconds * 10);
  return `${Math.floor(tenthCount / 600)}:${((tenthCount % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

/** Joins lengths as `2 × 1.5`. The isolate keeps their order in right-to-left text. */
export function formatDimensions(lengths: readonly number[]): string {
  const roundLength = (length: number): number =>
    length >= 100 ? Math.round(length) : Number(length.toPrecision(3));
  return `\u2066${lengths.map(roundLength).join(' × ')}\u2069`;
}
