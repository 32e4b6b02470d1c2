import { z } from 'zod';

import { type JsonValue, jsonValueSchema } from '../../project/primitives';
import { isJsonObject, type JsonObject } from '../fileContent';

// How the JSON of a record file divides into the parts that are compared and merged one by one.

/** A value, or undefined where a version lacks it. */
export type OptionalValue = JsonValue | undefined;

/** Where a value lies: the records that contain it, then the keys inside the innermost one. */
export const valueLocationSchema = z.object({
  records: z.array(
    z.object({ collection: z.string(), name: z.string().nullable(), type: z.string().nullable() }),
  ),
  keys: z.array(z.string()),
});
export type ValueLocation = z.infer<typeof valueLocationSchema>;

export const ROOT_LOCATION: ValueLocation = { records: [], keys: [] };

/** Two versions of one value: old and new in a diff, mine and theirs in a conflict. */
export const valueDifferenceSchema = z.object({
  location: valueLocationSchema,
  first: jsonValueSchema.optional(),
  second: jsonValueSchema.optional(),
});
export type ValueDifference = z.infer<typeof valueDifferenceSchema>;

/** These hold only what differs from the defaults, so their absence equals an empty value. */
const EMPTY_VALUES = new Map<string | undefined, JsonValue>([
  ['transform', {}],
  ['props', {}],
  ['params', {}],
  ['chunks', {}],
  ['behaviors', []],
  ['scripts', []],
]);

/** Replaces each absent version by the empty value that its absence stands for, if there is one. */
export function fillEmptyValues(
  versions: OptionalValue[],
  location: ValueLocation,
): OptionalValue[] {
  const emptyValue = EMPTY_VALUES.get(location.keys[location.keys.length - 1]);
  return versions.map((version) => (version === undefined ? emptyValue : version));
}

/** Whether `value` has parts. A vector is one property, and so is a block's constant. */
export function isComposite(value: OptionalValue): value is JsonObject {
  return isJsonObject(value) && !('x' in value && 'y' in value) && !('value' in value);
}

/** Returns the items by id, or by name if they have none. Returns null for any other list. */
export function indexRecords(value: OptionalValue): Map<string, JsonObject> | null {
  if (!Array.isArray(value) || !value.every(isJsonObject)) return null;
  const recordsById = new Map(value.map((record) => [record.id ?? record.name, record]));
  const hasUniqueIds =
    recordsById.size === value.length &&
    [...recordsById.keys()].every((id) => typeof id === 'string');
  return hasUniqueIds ? (recordsById as Map<string, JsonObject>) : null;
}

export function listKeys(...objects: JsonObject[]): string[] {
  return [...new Set(objects.flatMap((object) => Object.keys(object)))];
}

export function enterKey(location: ValueLocation, key: string): ValueLocation {
  return { ...location, keys: [...location.keys, key] };
}

/** `location` is that of the list that holds `record`. */
export function enterRecord(location: ValueLocation, record: JsonObject): ValueLocation {
  const findText = (...keys: string[]) =>
    keys.map((key) => record[key]).find((value) => typeof value === 'string') ?? null;
  const description = {
    collection: location.keys[location.keys.length - 1] ?? '',
    name: findText('name', 'path'),
    type: findText('kind', 'behaviorKey', 'type'),
  };
  return { records: [...location.records, description], keys: [] };
}
