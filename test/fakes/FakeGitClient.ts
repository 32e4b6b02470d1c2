import { AppError } from '@glowsmith/engine/errors/AppError';
import type { GitClient, GitCommit, GitStatus, PullResult } from '@glowsmith/engine/git/GitClient';

/** A GitClient with no files and no network. A test sets `status` and `pullResult`. */
export class FakeGitClient implements GitClient {
  status: GitStatus | null = null;
  commits: GitCommit[] = [];
  pullResult: PullResult = 'upToDate';

  clone(remote) {
    return this.initialize(remote);
  }

  async initialize(remote) {
    this.status = { remote, changes: [], unpushedCommitCount: 0, conflicts: null };
  }

  async getStatus() {
    return this.status;
  }

  async setRemoteUrl(url) {
    this.status.remote.url = url;
  }

  async switchBranch(branch) {
    this.status.remote.branch = branch;
  }

  async getFileDiff() {
    return { type: 'lines' as const, lines: [] };
  }

  async discardChanges(paths) {
    this.status.changes = this.status.changes.filter(({ path }) => !paths.includes(path));
  }

  async commit(message, author) {
    if (this.status.changes.length === 0) throw new AppError('git.nothingToCommit');
    this.commits.unshift({
      oid: String(this.commits.length),
      message,
      authorName: author.name,
      createdAt: Date.now(),
      isPushed: false,
    });
    this.status.changes = [];
    this.status.unpushedCommitCount += 1;
  }

  async listCommits() {
    return this.commits;
  }

  async push() {
    if (this.status.conflicts) throw new AppError('git.conflictsUnresolved');
    for (const commit of this.commits) commit.isPushed = true;
    this.status.unpushedCommitCount = 0;
  }

  async pull() {
    return this.pullResult;
  }

  async resolveConflict(path, resolution) {
    this.status.conflicts.find((conflict) => conflict.path === path).resolution = resolution;
  }

  async finishMerge() {
    if (this.status.conflicts.some(({ resolution }) => !resolution))
      throw new AppError('git.conflictsUnresolved');
    this.status.conflicts = null;
  }

  async abortMerge() {
    this.status.conflicts = null;
  }
}
