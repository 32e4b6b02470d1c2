import { z } from 'zod';

import type { Steps } from '../../tasks/steps';
import { isLongJson } from '../isLongJson';
import type { JsonValue } from '../primitives';
import { jsonValueSchema } from '../primitives';

/** A long value below this depth is left to the schema, which reports a stack overflow. */
const MAX_SPLIT_DEPTH = 8;

/** A field that can be too long to validate in one task. Its value must be immutable. */
export interface LongField<Value> {
  /** Accepts at once a value that `prevalidate` has found valid. */
  schema: z.ZodType<Value>;
  /** Reports no error: `schema` does that. */
  prevalidate(value: unknown): Steps;
}

function defineLongField<Value>(
  schema: z.ZodType<Value>,
  checkValue: (value: object) => Steps<boolean>,
): LongField<Value> {
  const validValues = new WeakSet<object>();
  return {
    schema: z.custom<Value>().transform((value, context) => {
      if (validValues.has(value as object)) return value;
      const result = schema.safeParse(value);
      for (const issue of result.error?.issues ?? []) context.addIssue({ ...issue });
      return result.success ? result.data : z.NEVER;
    }),
    *prevalidate(value) {
      if (isLongJson(value) && (yield* checkValue(value))) validValues.add(value);
    },
  };
}

export function defineLongArray<Item>(itemSchema: z.ZodType<Item>): LongField<Item[]> {
  return defineLongField(z.array(itemSchema), function* (items) {
    if (!Array.isArray(items)) return false;
    for (const item of items) {
      if (!itemSchema.safeParse(item).success) return false;
      yield;
    }
    return true;
  });
}

function* checkJson(value: unknown, depth = 0): Steps<boolean> {
  if (!isLongJson(value)) return jsonValueSchema.safeParse(value).success;
  const isContainer = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
  if (!isContainer || depth > MAX_SPLIT_DEPTH) return false;
  for (const child of Object.values(value)) {
    if (Number.isFinite(child)) continue;
    if (!(yield* checkJson(child, depth + 1))) return false;
    yield;
  }
  return true;
}

export function defineLongJson(): LongField<JsonValue> {
  return defineLongField(jsonValueSchema, checkJson);
}
