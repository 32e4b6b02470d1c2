import type { z } from 'zod';

import type { FileSystem } from './FileSystem';
import { getParentPath } from './paths';

/** Reads device-local state that can be rebuilt. Returns null if the file is missing or damaged. */
export async function readStateFile<State>(
  fileSystem: FileSystem,
  path: string,
  schema: z.ZodType<State>,
): Promise<State | null> {
  if (!(await fileSystem.getStatus(path))) return null;
  const text = await fileSystem.readText(path);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function writeStateFile(
  fileSystem: FileSystem,
  path: string,
  state: object,
): Promise<void> {
  await fileSystem.makeDirectory(getParentPath(path));
  await fileSystem.writeText(path, JSON.stringify(state));
}
