import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { listFiles } from '../../files/listFiles';
import { getFileStem, joinPath, normalizePathCase } from '../../files/paths';
import { toFileStem } from '../exportFormats';
import { DER_TAGS } from './der';
import { MAX_KEYSTORE_BYTES } from './keystoreRules';
import { isJks } from './readJks';

/** The device's keystores. They lie outside every project, and no password is stored. */
export class KeystoreLibrary {
  private readonly directory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    rootDirectory: string,
  ) {
    this.directory = joinPath(rootDirectory, 'keystores');
  }

  listFileNames(): Promise<string[]> {
    return listFiles(this.fileSystem, this.directory);
  }

  getPath(fileName: string): string {
    return joinPath(this.directory, fileName);
  }

  readKeystore(fileName: string): Promise<Uint8Array> {
    return this.fileSystem.readBytes(this.getPath(fileName));
  }

  /** Returns the file's name. It never replaces a keystore, because a lost key cannot be made again. */
  async addKeystore(name: string, keystore: Uint8Array): Promise<string> {
    const extension = isJks(keystore) ? 'jks' : 'p12';
    const usedNames = (await this.listFileNames()).map(normalizePathCase);
    let fileName = `${toFileStem(name)}.${extension}`;
    for (let number = 2; usedNames.includes(normalizePathCase(fileName)); number++)
      fileName = `${toFileStem(name)}-${number}.${extension}`;
    await this.fileSystem.makeDirectory(this.directory);
    await this.fileSystem.writeBytes(this.getPath(fileName), keystore);
    return fileName;
  }

  /** Rejects with `export.keystoreUnreadable` unless the file starts as PKCS#12 or JKS does. */
  async importKeystore(file: { name: string; path: string }): Promise<string> {
    const keystore = await this.fileSystem.readByteRange(file.path, 0, MAX_KEYSTORE_BYTES + 1);
    if (
      keystore.length > MAX_KEYSTORE_BYTES ||
      !(isJks(keystore) || keystore[0] === DER_TAGS.sequence)
    )
      throw new AppError('export.keystoreUnreadable');
    return this.addKeystore(getFileStem(file.name), keystore);
  }

  removeKeystore(fileName: string): Promise<void> {
    return this.fileSystem.remove(this.getPath(fileName));
  }
}
