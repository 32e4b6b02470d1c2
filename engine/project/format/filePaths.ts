import type { ChangeSet } from '../changeSet';
import type { ProjectReader } from '../ProjectReader';
import type { AnyRecord } from '../records/recordTypes';
import { isScriptPath, isWorkflowPath } from '../records/textFiles';

export const PROJECT_FILE_PATH = 'project.json';
export const ASSET_INDEX_PATH = 'assets.json';

const RECORD_FILE_PATTERN = /^(scenes|prefabs|blocks)\/([^/.][^/]*)\.json$/;

export interface RecordFileLocation {
  directory: 'scenes' | 'prefabs' | 'blocks';
  id: string;
}

export function parseRecordFilePath(path: string): RecordFileLocation | null {
  const match = RECORD_FILE_PATTERN.exec(path);
  return match && { directory: match[1] as RecordFileLocation['directory'], id: match[2] };
}

/** Whether the file holds records as JSON. */
export function isRecordFilePath(path: string): boolean {
  return path === PROJECT_FILE_PATH || path === ASSET_INDEX_PATH || RECORD_FILE_PATTERN.test(path);
}

/** Whether the file is read when a project opens. Asset files and unknown files are not. */
export function isProjectTextPath(path: string): boolean {
  return isRecordFilePath(path) || isScriptPath(path) || isWorkflowPath(path);
}

/** Returns the file that holds `record`, or null if its scene or prefab no longer exists. */
export function findRecordFilePath(reader: ProjectReader, record: AnyRecord): string | null {
  switch (record.recordType) {
    case 'project':
    case 'uiTheme':
      return PROJECT_FILE_PATH;
    case 'asset':
      return ASSET_INDEX_PATH;
    case 'scene':
      return `scenes/${record.id}.json`;
    case 'prefab':
      return `prefabs/${record.id}.json`;
    case 'customBlock':
      return `blocks/${record.id}.json`;
    case 'script':
    case 'workflow':
      return record.path;
    default: {
      const { containerId } = record;
      if (containerId === null) return PROJECT_FILE_PATH;
      const container =
        reader.findRecord('scene', containerId) ?? reader.findRecord('prefab', containerId);
      return container ? findRecordFilePath(reader, container) : null;
    }
  }
}

/** Lists the files that hold a changed record, before or after the change. */
export function listChangedFilePaths(reader: ProjectReader, changes: ChangeSet): string[] {
  // The records of one scene or prefab share a file, so one of them stands for all.
  const recordsByFile = new Map<string | AnyRecord, AnyRecord>();
  function addRecord(record: AnyRecord | null): void {
    if (record) recordsByFile.set(findContainerId(record) ?? record, record);
  }
  for (const { before, after } of changes) {
    if (!isInSameContainer(before, after)) addRecord(before);
    addRecord(after);
  }
  return [...recordsByFile.values()].flatMap((record) => findRecordFilePath(reader, record) ?? []);
}

export function findContainerId(record: AnyRecord): string | null {
  return (record as { containerId?: string | null }).containerId ?? null;
}

/** Whether both versions of a record exist, have one type, and belong to one scene or prefab. */
export function isInSameContainer(before: AnyRecord | null, after: AnyRecord | null): boolean {
  if (!before || before.recordType !== after?.recordType) return false;
  const containerId = findContainerId(before);
  return containerId !== null && containerId === findContainerId(after);
}
