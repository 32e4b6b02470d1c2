import type { Dimension } from '../project/primitives';
import type { ProjectReader } from '../project/ProjectReader';
import type { FileAsset } from '../project/records/asset';
import { isFileAsset } from '../project/records/asset';
import type { AnyRecord, RecordType } from '../project/records/recordTypes';

/** The player gets these as compiled code, or does not need them. */
const SOURCE_RECORD_TYPES: readonly RecordType[] = [
  'script',
  'eventBlock',
  'customBlock',
  'workflow',
];

export function isGameRecord(record: AnyRecord): boolean {
  return !SOURCE_RECORD_TYPES.includes(record.recordType);
}

/** Lists one asset for each distinct content. */
export function listGameFiles(reader: ProjectReader): FileAsset[] {
  const assets = reader.listRecords('asset').filter(isFileAsset);
  return [...new Map(assets.map((asset) => [asset.contentHash, asset])).values()];
}

/** The page that plays a project. The build writes it to `mobile/assets/generated/<name>.zip`. */
export function getPlayerPageName(dimension: Dimension): string {
  return `player${dimension}`;
}

/** Whether a game may read the tilt sensor, which costs battery and on iOS Safari asks for permission. */
export function usesTilt(reader: ProjectReader, code: string): boolean {
  return (
    /tilt/i.test(code) ||
    reader.getProject().inputActions.some((action) => action.type === 'stick' && action.usesTilt) ||
    reader
      .listRecords('element')
      .some(({ behaviors }) => behaviors.some(({ behaviorKey }) => behaviorKey === 'tiltControl'))
  );
}
