import { AppError } from '../errors/AppError';
import type { FileSystem } from '../files/FileSystem';
import { PROJECT_FILE_PATH } from '../project/format/filePaths';
import type { FileDiff } from './diff/createFileDiff';
import { findRecordName } from './fileContent';
import { includeAssetChanges } from './includeAssetChanges';
import type {
  FileChange,
  GitAuthor,
  GitClient,
  GitCommit,
  GitRemote,
  GitStatus,
  PullResult,
  RepositoryLocation,
  TransferOptions,
} from './GitClient';
import { BranchMerger } from './merge/BranchMerger';
import type { Resolution } from './merge/conflicts';
import type { GitTransport } from './remote/GitTransport';
import { DEFAULT_BRANCH, normalizeBranchName } from './remote/remoteAddress';
import { RemoteConnection } from './remote/RemoteConnection';
import { type FileTree, listChangedPaths } from './repository/FileTree';
import type { GitWorker } from './GitWorker';
import { getBranchRef, getTrackingRef, Repository } from './repository/Repository';
import { unpackStoredPacks } from './repository/unpackStoredPacks';
import { WorkingTree } from './repository/WorkingTree';

/** A clone downloads only this many commits, because its packfile is unpacked in memory. */
const CLONE_DEPTH = 20;

/**
 * Uses isomorphic-git for objects and for the wire protocol. Status, merge and checkout are our
 * own, because the library's lose data in the ways that docs/git.md lists.
 */
export class IsomorphicGitClient implements GitClient {
  private readonly repository: Repository;
  private readonly workingTree: WorkingTree;
  private readonly merger: BranchMerger;
  private unpacking: Promise<void> | undefined;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly transport: GitTransport,
    location: RepositoryLocation,
    private readonly worker: GitWorker,
  ) {
    this.repository = new Repository(fileSystem, location.filesDirectory, worker);
    this.workingTree = new WorkingTree(fileSystem, location, this.repository, worker);
    this.merger = new BranchMerger(fileSystem, this.repository, this.workingTree, worker);
  }

  async clone(
    { url, branch: requestedBranch }: GitRemote,
    options: TransferOptions = {},
  ): Promise<void> {
    const connection = this.connect(url, options);
    const { names, defaultName } = await connection.listBranches();
    if (!defaultName) throw new AppError('git.remoteEmpty');
    const branch = requestedBranch || normalizeBranchName(defaultName);
    if (!names.includes(branch)) throw new AppError('git.branchMissing', { branch });
    await this.repository.initialize({ url, branch });
    const oid = await connection.fetchBranch(branch, CLONE_DEPTH);
    if (!(await this.repository.readFileTree(oid)).has(PROJECT_FILE_PATH))
      throw new AppError('git.notAProject');
    await this.workingTree.checkOut({ branch, oid });
  }

  initialize({ url, branch }: GitRemote): Promise<void> {
    return this.repository.initialize({ url, branch: branch || DEFAULT_BRANCH });
  }

  async getStatus(): Promise<GitStatus | null> {
    if (!(await this.repository.isInitialized())) return null;
    // The app asks for the status before any other operation on an existing repository.
    await (this.unpacking ??= unpackStoredPacks(this.fileSystem, this.repository, this.worker));
    return {
      remote: await this.repository.getRemote(),
      changes: await this.listChanges(),
      unpushedCommitCount: (await this.listCommits()).filter((commit) => !commit.isPushed).length,
      conflicts: await this.merger.listConflicts(),
    };
  }

  setRemoteUrl(url: string): Promise<void> {
    return this.repository.setRemoteUrl(url);
  }

  async switchBranch(branch: string, options: TransferOptions = {}): Promise<void> {
    await this.requireNoMerge();
    const { url } = await this.repository.getRemote();
    const oid =
      (await this.repository.findCommit(getBranchRef(branch))) ??
      (url === '' ? null : await this.fetchBranchIfPresent(branch, options)) ??
      (await this.repository.findCommit('HEAD'));
    if (!oid) throw new AppError('git.noCommits');
    await this.workingTree.checkOut({ branch, oid });
  }

  async getFileDiff(path: string): Promise<FileDiff> {
    const { headFiles, workingFiles } = await this.readTrees();
    const headFile = headFiles.get(path);
    return this.worker.createFileDiff(
      path,
      headFile ? await this.repository.readLooseObject(headFile.oid) : null,
      workingFiles.has(path) ? await this.workingTree.readBytes(path) : null,
    );
  }

  async discardChanges(paths: string[]): Promise<void> {
    const { headOid, headFiles, workingFiles } = await this.readTrees();
    if (!headOid) throw new AppError('git.noCommits');
    await this.workingTree.restoreFiles(
      headFiles,
      includeAssetChanges(paths, listChangedPaths(headFiles, workingFiles)),
    );
  }

  async commit(message: string, author: GitAuthor): Promise<void> {
    if (message.trim() === '') throw new AppError('git.messageEmpty');
    const { headOid, headFiles, workingFiles } = await this.readTrees();
    const changedPaths = listChangedPaths(headFiles, workingFiles);
    if (changedPaths.length === 0) throw new AppError('git.nothingToCommit');
    for (const path of changedPaths) {
      const mode = workingFiles.get(path)?.mode;
      if (mode)
        workingFiles.set(
          path,
          await this.repository.writeFile(await this.workingTree.readBytes(path), mode),
        );
    }
    const oid = await this.repository.writeCommit(
      workingFiles,
      headOid ? [headOid] : [],
      message.trim(),
      author,
    );
    await this.workingTree.setHead({ branch: (await this.repository.getRemote()).branch, oid });
  }

  async listCommits(): Promise<GitCommit[]> {
    const { branch } = await this.repository.getRemote();
    const pushedOids = new Set(
      (await this.repository.listCommits(getTrackingRef(branch))).map(({ oid }) => oid),
    );
    return (await this.repository.listCommits('HEAD')).map(({ oid, commit }) => ({
      oid,
      message: commit.message.trim(),
      authorName: commit.author.name,
      createdAt: commit.author.timestamp * 1000,
      isPushed: pushedOids.has(oid),
    }));
  }

  async push(options: TransferOptions = {}): Promise<void> {
    await this.requireNoMerge();
    const headOid = await this.repository.findCommit('HEAD');
    if (!headOid) throw new AppError('git.noCommits');
    const { url, branch } = await this.repository.getRemote();
    await this.connect(url, options).pushBranch(branch, headOid);
  }

  async pull(author: GitAuthor, options: TransferOptions = {}): Promise<PullResult> {
    await this.requireNoMerge();
    const theirOid = await this.fetchBranchIfPresent(
      (await this.repository.getRemote()).branch,
      options,
    );
    return theirOid ? this.merger.merge(theirOid, author) : 'upToDate';
  }

  resolveConflict(path: string, resolution: Resolution): Promise<void> {
    return this.merger.resolveConflict(path, resolution);
  }

  finishMerge(author: GitAuthor): Promise<void> {
    return this.merger.finish(author);
  }

  abortMerge(): Promise<void> {
    return this.merger.abort();
  }

  private connect(url: string, options: TransferOptions): RemoteConnection {
    return new RemoteConnection(this.repository, this.transport, this.worker, url, options);
  }

  private async fetchBranchIfPresent(
    branch: string,
    options: TransferOptions,
  ): Promise<string | null> {
    const connection = this.connect((await this.repository.getRemote()).url, options);
    const { names } = await connection.listBranches();
    return names.includes(branch) ? connection.fetchBranch(branch) : null;
  }

  private async requireNoMerge(): Promise<void> {
    if (await this.merger.listConflicts()) throw new AppError('git.conflictsUnresolved');
  }

  private async readTrees(): Promise<{
    headOid: string | null;
    headFiles: FileTree;
    workingFiles: FileTree;
  }> {
    const headOid = await this.repository.findCommit('HEAD');
    const headFiles = await this.repository.readFileTree(headOid);
    return { headOid, headFiles, workingFiles: await this.workingTree.readFileTree(headFiles) };
  }

  private async listChanges(): Promise<FileChange[]> {
    const { headFiles, workingFiles } = await this.readTrees();
    const changes: FileChange[] = [];
    for (const path of listChangedPaths(headFiles, workingFiles)) {
      const headFile = headFiles.get(path);
      if (headFile && !workingFiles.has(path)) {
        changes.push({
          path,
          kind: 'deleted',
          recordName: await findRecordName(path, () => this.repository.readBytes(headFile)),
        });
      } else {
        changes.push({
          path,
          kind: headFile ? 'modified' : 'added',
          recordName: await findRecordName(path, (byteCount) =>
            this.workingTree.readLeadingBytes(path, byteCount),
          ),
        });
      }
    }
    return changes;
  }
}
