import type { CancellationSignal } from '../errors/cancellation';
import type { FileDiff } from './diff/createFileDiff';
import type { Conflict, Resolution } from './merge/conflicts';

/** An open or a pending project. Both directories have the same parent. */
export interface RepositoryLocation {
  filesDirectory: string;
  localDirectory: string;
}

export interface GitRemote {
  /** '' while the repository has no remote. */
  url: string;
  branch: string;
}

export interface GitAuthor {
  name: string;
  email: string;
}

export interface FileChange {
  path: string;
  kind: 'added' | 'modified' | 'deleted';
  /** The name of the scene, prefab or custom block, whose file is named by its id. */
  recordName: string | null;
}

export interface GitStatus {
  remote: GitRemote;
  changes: FileChange[];
  unpushedCommitCount: number;
  /** Null unless a pull is waiting for its conflicts to be resolved. */
  conflicts: Conflict[] | null;
}

export interface GitCommit {
  oid: string;
  message: string;
  authorName: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  isPushed: boolean;
}

export interface TransferProgress {
  phase: 'connecting' | 'transferring' | 'unpacking';
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
}

/** The part of `AbortSignal` that lets a request end at once. */
export interface TransferSignal extends CancellationSignal {
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

export interface TransferOptions {
  signal?: TransferSignal;
  onProgress?(progress: TransferProgress): void;
}

export type PullResult = 'upToDate' | 'updated' | 'conflicted';

/**
 * Git for one project. Save the project before each call, and reload it after a call that changes
 * files: `switchBranch`, `discardChanges`, `pull` and `finishMerge`. Calls must not overlap.
 * A transfer rejects with `git.tokenRequired` or `git.tokenRejected` when it needs credentials.
 */
export interface GitClient {
  /** Fills an empty directory. A `branch` of '' selects the remote's default. */
  clone(remote: GitRemote, options?: TransferOptions): Promise<void>;
  initialize(remote: GitRemote): Promise<void>;
  /** Returns null if the project has no repository. */
  getStatus(): Promise<GitStatus | null>;
  setRemoteUrl(url: string): Promise<void>;
  /** Checks out `branch` if it exists here or on the remote, and otherwise creates it. */
  switchBranch(branch: string, options?: TransferOptions): Promise<void>;
  getFileDiff(path: string): Promise<FileDiff>;
  discardChanges(paths: string[]): Promise<void>;
  /** Commits every change. */
  commit(message: string, author: GitAuthor): Promise<void>;
  /** Lists the newest commits first. */
  listCommits(): Promise<GitCommit[]>;
  push(options?: TransferOptions): Promise<void>;
  /** Changes no file if the result is 'conflicted'. `author` signs a merge commit. */
  pull(author: GitAuthor, options?: TransferOptions): Promise<PullResult>;
  resolveConflict(path: string, resolution: Resolution): Promise<void>;
  finishMerge(author: GitAuthor): Promise<void>;
  abortMerge(): Promise<void>;
}
