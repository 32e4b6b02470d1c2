import { listBlocks } from '../../blocks/blockTree';
import type { Steps } from '../../tasks/steps';
import { createId } from '../primitives';
import type { AnyRecord } from '../records/recordTypes';

/** Maps an original id to the id that replaces it. */
export type IdMap = Map<string, string>;

/** Returns a JSON value with each string that is a key of `idMap` replaced. Parts without one keep their identity. */
export function remapIds<Value>(value: Value, idMap: ReadonlyMap<string, string>): Value {
  if (typeof value === 'string') return (idMap.get(value) ?? value) as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    const items = value.map((item) => remapIds(item, idMap));
    return items.every((item, index) => item === value[index]) ? value : (items as Value);
  }
  let result = value;
  for (const key in value) {
    const field = remapIds(value[key], idMap);
    if (field === value[key]) continue;
    if (result === value) result = { ...value };
    result[key] = field;
  }
  return result;
}

/** Adds a new id to `idMap` for each record, and for each block nested in an event block. */
export function assignNewIds(records: readonly AnyRecord[], idMap: IdMap = new Map()): IdMap {
  for (const record of records) {
    for (const { id } of record.recordType === 'eventBlock' ? listBlocks(record) : [record])
      idMap.set(id, createId());
  }
  return idMap;
}

/** Like `assignNewIds`, with one step for each record. */
export function* assignNewIdsInSteps(records: readonly AnyRecord[]): Steps<IdMap> {
  const idMap: IdMap = new Map();
  for (const record of records) {
    assignNewIds([record], idMap);
    yield;
  }
  return idMap;
}
