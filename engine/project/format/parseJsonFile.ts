import type { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { formatSchemaError } from '../records/validateRecord';

export function createDamagedFileError(path: string, detail: string): AppError {
  return new AppError('project.fileDamaged', { path, detail });
}

/** Throws `project.fileDamaged` if `text` is not JSON that `schema` accepts. */
export function parseJsonFile<Value>(path: string, text: string, schema: z.ZodType<Value>): Value {
  let result;
  try {
    result = schema.safeParse(JSON.parse(text.replace(/^\uFEFF/, '')));
  } catch (error) {
    throw createDamagedFileError(path, (error as Error).message);
  }
  if (!result.success) throw createDamagedFileError(path, formatSchemaError(result.error));
  return result.data;
}
