import type { z } from 'zod';

import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { mapInSteps } from '../../tasks/steps';
import { formatSchemaError } from '../records/validateRecord';
import { parseJsonInSteps, removeByteOrderMark } from './parseJsonInSteps';

export function createDamagedFileError(path: string, detail: string): AppError {
  return new AppError('project.fileDamaged', { path, detail });
}

/** Throws `project.fileDamaged`, also if `readValue` throws for invalid JSON, or `schema` for a value that is nested too deeply. */
export function parseValue<Value>(
  path: string,
  readValue: () => unknown,
  schema: z.ZodType<Value>,
  keyPath: readonly PropertyKey[] = [],
): Value {
  let result;
  try {
    result = schema.safeParse(readValue());
  } catch (error) {
    throw createDamagedFileError(path, (error as Error).message);
  }
  if (!result.success) throw createDamagedFileError(path, formatSchemaError(result.error, keyPath));
  return result.data;
}

/** Throws `project.fileDamaged` if `text` is not JSON that `schema` accepts. */
export function parseJsonFile<Value>(path: string, text: string, schema: z.ZodType<Value>): Value {
  return parseValue(path, () => JSON.parse(removeByteOrderMark(text)), schema);
}

/** Like `parseJsonFile`, in steps. The top-level array at `arrayKey` can be long. */
export function* parseLongJsonFile<Value>(
  path: string,
  text: string,
  arrayKey: string,
  schema: z.ZodType<Value>,
): Steps<Value> {
  let value: unknown;
  try {
    value = yield* parseJsonInSteps(text, arrayKey);
  } catch (error) {
    throw createDamagedFileError(path, (error as Error).message);
  }
  return parseValue(path, () => value, schema);
}

/** Validates the array `file[key]` with one step for each item. Throws `project.fileDamaged`. */
export function parseArrayItems<Key extends string, Item>(
  path: string,
  file: Record<Key, unknown[]>,
  key: Key,
  itemSchema: z.ZodType<Item>,
): Steps<Item[]> {
  return mapInSteps(file[key], (item, index) =>
    parseValue(path, () => item, itemSchema, [key, index]),
  );
}
