import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from '../config/config';

const ABANDONED_UPLOAD_AGE_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Immutable files under random keys. No part of a stored path comes from a client. */
@Injectable()
export class StorageService implements OnModuleInit {
  /** Receives uploads. It shares a file system with the stored files, so a move is atomic. */
  readonly incomingDirectory: string;
  readonly filesDirectory: string;

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.incomingDirectory = join(config.storageDirectory, 'incoming');
    this.filesDirectory = join(config.storageDirectory, 'files');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.incomingDirectory, { recursive: true });
    await mkdir(this.filesDirectory, { recursive: true });
    await this.deleteAbandonedUploads();
  }

  /** Moves a file out of `incomingDirectory` and returns its key. */
  async storeUpload(incomingPath: string): Promise<string> {
    const key = randomUUID();
    await rename(incomingPath, this.getFilePath(key));
    return key;
  }

  async storeBytes(bytes: Uint8Array): Promise<string> {
    const key = randomUUID();
    await writeFile(this.getFilePath(key), bytes);
    return key;
  }

  getFilePath(key: string): string {
    return join(this.filesDirectory, key);
  }

  async deleteFiles(keys: (string | null)[]): Promise<void> {
    for (const key of keys) {
      if (key !== null) await rm(this.getFilePath(key), { force: true });
    }
  }

  /** Deletes what a crashed instance left. Newer files may belong to a running instance. */
  private async deleteAbandonedUploads(): Promise<void> {
    for (const name of await readdir(this.incomingDirectory)) {
      const path = join(this.incomingDirectory, name);
      // Another instance may have moved the file since it was listed.
      const stats = await stat(path).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_UPLOAD_AGE_MILLISECONDS) {
        await rm(path, { force: true });
      }
    }
  }
}
