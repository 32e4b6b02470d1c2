import { createId } from '../primitives';
import type { Block } from '../records/blocks';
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

function assignBlockIds(block: Block, idMap: IdMap): void {
  idMap.set(block.id, createId());
  for (const child of block.children) assignBlockIds(child, idMap);
  for (const argument of Object.values(block.args)) {
    if ('block' in argument) assignBlockIds(argument.block, idMap);
  }
}

/** Adds a new id to `idMap` for each record, and for each block nested in an event block. */
export function assignNewIds(records: readonly AnyRecord[], idMap: IdMap = new Map()): IdMap {
  for (const record of records) {
    if (record.recordType === 'eventBlock') assignBlockIds(record, idMap);
    else idMap.set(record.id, createId());
  }
  return idMap;
}
