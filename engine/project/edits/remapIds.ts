import { listBlocks } from '../../blocks/blockTree';
import { createId } from '../primitives';
import type { AnyRecord } from '../records/recordTypes';

/** Maps an original id to the id that replaces it. */
export type IdMap = Map<string, string>;

/** Returns a deep copy of a JSON value in which each string that is a key of `idMap` is replaced. */
export function remapIds<Value>(value: Value, idMap: ReadonlyMap<string, string>): Value {
  if (typeof value === 'string') return (idMap.get(value) ?? value) as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => remapIds(item, idMap)) as Value;
  const copy = { ...value };
  for (const key in copy) copy[key] = remapIds(copy[key], idMap);
  return copy;
}

/** Adds a new id to `idMap` for each record, and for each block nested in an event block. */
export function assignNewIds(records: readonly AnyRecord[], idMap: IdMap = new Map()): IdMap {
  for (const record of records) {
    for (const { id } of record.recordType === 'eventBlock' ? listBlocks(record) : [record])
      idMap.set(id, createId());
  }
  return idMap;
}
