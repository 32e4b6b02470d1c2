import { listAssetAliases } from '../../assets/assetAliases';
import { listVisibleVariables } from '../../project/visibleVariables';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AnyRecord } from '../../project/records/recordTypes';

export type NamedRecordType = 'element' | 'prefab' | 'scene' | 'variable' | 'asset';

/** Where a name is looked up. */
export interface NameScope {
  reader: ProjectReader;
  containerId: string;
  elementId?: string;
}

const MAX_SUGGESTION_COUNT = 30;

function listNames(record: AnyRecord): readonly string[] {
  if (record.recordType === 'asset') return [record.path, ...listAssetAliases(record)];
  return 'name' in record ? [record.name] : [];
}

function pickRecord(
  records: readonly AnyRecord[],
  description: string,
  nameOrId: string,
): AnyRecord {
  const matches = records.filter(
    (record) => record.id === nameOrId || listNames(record).includes(nameOrId),
  );
  // Variables are listed from the innermost scope, which hides the outer ones.
  if (matches.length === 1 || matches[0]?.recordType === 'variable') return matches[0];
  if (matches.length > 1)
    throw new Error(
      `"${nameOrId}" names several of type ${description}. Use an id: ${matches.map(({ id }) => id).join(', ')}`,
    );
  const names = records.slice(0, MAX_SUGGESTION_COUNT).map((record) => listNames(record)[0]);
  throw new Error(
    `No ${description} is named "${nameOrId}". Existing: ${names.join(', ') || 'none'}`,
  );
}

/** Throws an error that lists the alternatives, so that a model can correct itself. */
export function findByName(
  { reader, containerId, elementId }: NameScope,
  type: NamedRecordType,
  nameOrId: string,
): AnyRecord {
  if (type === 'element')
    return (
      reader.findRecord(type, nameOrId) ??
      pickRecord(reader.listInContainer(type, containerId), type, nameOrId)
    );
  return pickRecord(
    type === 'variable'
      ? listVisibleVariables(reader, containerId, elementId)
      : reader.listRecords(type),
    type,
    nameOrId,
  );
}

export function findContainerId(reader: ProjectReader, nameOrId: string): string {
  return pickRecord(
    [...reader.listRecords('scene'), ...reader.listRecords('prefab')],
    'scene or prefab',
    nameOrId,
  ).id;
}
