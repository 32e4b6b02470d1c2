import { readFile } from 'node:fs/promises';

import { formatSchemaError } from '@glowsmith/engine/project/records/validateRecord';
import type { Replay } from '@glowsmith/engine/runtime/input/replaySchema';
import { replaySchema } from '@glowsmith/engine/runtime/input/replaySchema';

export async function readReplay(path: string): Promise<Replay> {
  // TextDecoder drops a byte order mark, which JSON.parse refuses.
  const text = new TextDecoder().decode(await readFile(path));
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not JSON: ${(error as Error).message}`, { cause: error });
  }
  const result = replaySchema.safeParse(json);
  if (!result.success)
    throw new Error(`${path} is not a replay: ${formatSchemaError(result.error)}`);
  return result.data;
}
