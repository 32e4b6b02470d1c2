import type { HttpClient } from 'isomorphic-git';

import type { TransferOptions } from '../GitClient';

/** A download is held in memory while it is unpacked. */
export const MAX_DOWNLOAD_BYTES = 150 * 1024 * 1024;

export interface GitCredentials {
  /** '' for hosts that ignore it, as GitHub and GitLab do. */
  username: string;
  token: string;
}

/** What Git needs from the device to reach a remote. */
export interface GitTransport {
  /** The client rejects with `git.unreachable`, `git.downloadTooLarge` or `cancelled`. */
  createHttpClient(options: TransferOptions): HttpClient;
  findCredentials(origin: string): Promise<GitCredentials | null>;
}
