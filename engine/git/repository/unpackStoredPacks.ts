import type { FileSystem } from '../../files/FileSystem';
import { listFiles } from '../../files/listFiles';
import { getExtension, getFileStem, joinPath } from '../../files/paths';
import type { GitWorker } from '../GitWorker';
import type { Repository } from './Repository';

/** Loose objects have no deltas and can be far larger than their packfile. This much stays free for saves. */
const FREE_SPACE_MARGIN_BYTES = 64 * 1024 * 1024;

/**
 * Replaces the packfiles that version 0.1.0 stored by loose objects, because isomorphic-git hashes
 * and inflates a packfile on the calling thread. A packfile is removed only after all of its
 * objects are written. One that cannot be unpacked stays, and isomorphic-git still reads it.
 */
export async function unpackStoredPacks(
  fileSystem: FileSystem,
  repository: Repository,
  worker: GitWorker,
): Promise<void> {
  const directory = joinPath(repository.gitDirectory, 'objects/pack');

  async function unpackPack(name: string): Promise<void> {
    const packPath = joinPath(directory, name);
    const objects = await worker.unpackObjects(await fileSystem.readBytes(packPath));
    const byteCount = objects.reduce((sum, { bytes }) => sum + bytes.length, 0);
    if ((await fileSystem.getFreeSpaceBytes()) < byteCount + FREE_SPACE_MARGIN_BYTES) return;
    for (const object of objects) await repository.writeLooseObject(object);
    // isomorphic-git finds a packfile by its index, so the index must not outlive it.
    await fileSystem.remove(joinPath(directory, `${getFileStem(name)}.idx`));
    await fileSystem.remove(packPath);
  }

  for (const name of await listFiles(fileSystem, directory)) {
    // A failed write or a crashed worker page must not make the repository unusable.
    if (getExtension(name) === 'pack') await unpackPack(name).catch(() => undefined);
  }
}
