import { ELEMENT_KINDS, propertiesByKind } from '../catalog/elements/elementKinds';
import { listPropertyKeys } from '../catalog/listPropertyKeys';
import type { ProjectReader } from '../project/ProjectReader';
import type { ElementRecord } from '../project/records/element';
import type { AnyRecord } from '../project/records/recordTypes';
import { hasScriptReference } from './scriptReferences';

/** These say where a record is, which is not a use of its scene, parent or owner. */
const LOCATION_KEYS = new Set(['id', 'containerId', 'parentId', 'ownerId']);

const REFERENCE_TYPES = [
  'asset',
  'element',
  'prefab',
  'prefabList',
  'scene',
  'variable',
  'custom',
] as const;
const REFERENCE_KEYS_BY_KIND = Object.fromEntries(
  ELEMENT_KINDS.map((kind) => [
    kind,
    REFERENCE_TYPES.flatMap((type) => listPropertyKeys(propertiesByKind[kind], type)),
  ]),
);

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

/** Like `containsId`, and skips the values whose type cannot be a reference, which most are. */
function hasElementReference(element: ElementRecord, ids: ReadonlySet<string>): boolean {
  const { prefabId, templateElementId, body, animation, behaviors, scripts } = element;
  const props: Record<string, unknown> = element.props;
  const values: unknown[] = [prefabId, templateElementId, body, animation];
  if (behaviors.length + scripts.length > 0) values.push(behaviors, scripts);
  for (const key of REFERENCE_KEYS_BY_KIND[element.kind]) values.push(props[key]);
  return values.some((value) => value !== null && containsId(value, ids));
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
    if (record.recordType === 'element') return hasElementReference(record, references);
    return record.recordType === 'script'
      ? assets.some((asset) => hasScriptReference(record.source, asset))
      : containsId(record, references);
  });
}
