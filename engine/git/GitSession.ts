import type { ProjectSession } from '../project/storage/ProjectSession';
import type { GitAuthor, GitClient, PullResult, TransferOptions } from './GitClient';

type GitOperation<Result> = (client: GitClient) => Promise<Result>;

/** Runs Git on an open project: one operation at a time, each after the project is saved. */
export class GitSession {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly session: Pick<ProjectSession, 'save' | 'reload'>,
    private readonly client: GitClient,
  ) {}

  run<Result>(operation: GitOperation<Result>): Promise<Result> {
    const result = this.lastOperation.then(async () => {
      await this.session.save();
      return operation(this.client);
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** For an operation that changes the project's files. Reloading clears the undo history. */
  runAndReload(operation: GitOperation<void>): Promise<void> {
    return this.run(async (client) => {
      await operation(client);
      await this.session.reload();
    });
  }

  pull(author: GitAuthor, options?: TransferOptions): Promise<PullResult> {
    return this.run(async (client) => {
      const result = await client.pull(author, options);
      if (result === 'updated') await this.session.reload();
      return result;
    });
  }
}
