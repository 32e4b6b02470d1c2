import type { ProjectReader } from '../project/ProjectReader';
import type { AnyRecord } from '../project/records/recordTypes';
import { hasScriptReference } from './scriptReferences';

/** These say where a record is, which is not a use of its scene, parent or owner. */
const LOCATION_KEYS = new Set(['id', 'containerId', 'parentId', 'ownerId']);

function containsId(value: unknown, ids: ReadonlySet<string>): boolean {
  if (typeof value === 'string') return ids.has(value);
  if (typeof value !== 'object' || value === null) return false;
  for (const key in value) {
    const child = (value as Record<string, unknown>)[key];
    const canHoldId = typeof child === 'string' || typeof child === 'object';
    if (canHoldId && containsId(child, ids) && !LOCATION_KEYS.has(key)) return true;
  }
  return false;
}

/**
 * Lists the other records that refer to one of `recordIds`: elements, blocks, animations and so on,
 * and the scripts that name an asset. It reads the whole project, so call it only on request.
 */
export function listRecordUsages(
  reader: ProjectReader,
  recordIds: string | readonly string[],
): AnyRecord[] {
  const ids = new Set([recordIds].flat());
  const assets = [...ids].flatMap((id) => reader.findRecord('asset', id) ?? []);
  // An element names an attached script by its path.
  const scriptPaths = [...ids].flatMap((id) => reader.findRecord('script', id)?.path ?? []);
  const references = new Set([...ids, ...scriptPaths]);
  return reader.listAllRecords().filter((record) => {
    if (ids.has(record.id)) return false;
    return record.recordType === 'script'
      ? assets.some((asset) => hasScriptReference(record.source, asset))
      : containsId(record, references);
  });
}
