import { Errors, readTree, type TreeObject, writeTree } from 'isomorphic-git';

import { AppError } from '../../errors/AppError';
import type { LooseObject } from '../repository/looseObjects';
import { getLooseObjectPath } from '../repository/looseObjects';
import { createScratchRepository } from './createScratchRepository';

/** Throws `git.unsafePath` for a name that escapes the directory. */
export async function decodeTree({ oid, bytes }: LooseObject): Promise<TreeObject> {
  const repository = createScratchRepository(new Map([[`/git/${getLooseObjectPath(oid)}`, bytes]]));
  try {
    return (await readTree({ ...repository, oid })).tree;
  } catch (error) {
    if (error instanceof Errors.UnsafeFilepathError)
      throw new AppError('git.unsafePath', { path: error.data.filepath });
    throw error;
  }
}

export async function encodeTree(entries: TreeObject): Promise<LooseObject> {
  const bytesByPath = new Map<string, Uint8Array>();
  const oid = await writeTree({ ...createScratchRepository(bytesByPath), tree: entries });
  // Native modules take a plain Uint8Array, not a Buffer.
  return { oid, bytes: new Uint8Array(bytesByPath.get(`/git/${getLooseObjectPath(oid)}`)!) };
}
