import type { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

/** A JSON value in a `KeyValueStore`. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Returns the default value if the stored text is missing, is not JSON or violates the schema. */
export async function readPreference<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: Preference<Value>,
): Promise<Value> {
  const text = await store.getItem(key);
  try {
    return text === null ? defaultValue : schema.parse(JSON.parse(text));
  } catch {
    return defaultValue;
  }
}

export function writePreference<Value>(
  store: KeyValueStore,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
