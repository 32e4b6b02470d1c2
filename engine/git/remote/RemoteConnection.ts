import {
  Errors,
  fetch,
  getRemoteInfo2,
  type GitAuth,
  type GitProgressEvent,
  push,
} from 'isomorphic-git';

import { AppError } from '../../errors/AppError';
import { throwIfCancelled } from '../../errors/cancellation';
import type { TransferOptions } from '../GitClient';
import {
  getBranchRef,
  getTrackingRef,
  REMOTE_NAME,
  type Repository,
} from '../repository/Repository';
import type { GitTransport } from './GitTransport';
import { getHost, getOrigin } from './remoteAddress';

/** Bitbucket requires this name with an access token. Other hosts accept any. */
const DEFAULT_USERNAME = 'x-token-auth';
const BRANCH_REF_PREFIX = 'refs/heads/';

export interface RemoteBranches {
  names: string[];
  defaultName: string | undefined;
}

/** The network operations on one remote. Failures become AppErrors. */
export class RemoteConnection {
  constructor(
    private readonly repository: Repository,
    private readonly transport: GitTransport,
    private readonly url: string,
    private readonly options: TransferOptions,
  ) {
    if (url === '') throw new AppError('git.remoteMissing');
    options.onProgress?.({ phase: 'connecting', fraction: null });
  }

  async listBranches(): Promise<RemoteBranches> {
    const information = await this.runRequest(() =>
      getRemoteInfo2({ ...this.getRequestOptions(), protocolVersion: 1 }),
    );
    const refs = information.refs ?? [];
    const names = refs
      .filter(({ ref }) => ref.startsWith(BRANCH_REF_PREFIX))
      .map(({ ref }) => ref.slice(BRANCH_REF_PREFIX.length));
    const headTarget = refs.find(({ ref }) => ref === 'HEAD')?.target;
    return {
      names,
      defaultName: names.find((name) => getBranchRef(name) === headTarget) ?? names[0],
    };
  }

  /** Returns the branch's newest commit. `depth` limits how many commits are downloaded. */
  async fetchBranch(branch: string, depth?: number): Promise<string> {
    const { fetchHead } = await this.runRequest(() =>
      fetch({
        ...this.repository.gitOptions,
        ...this.getRequestOptions(),
        remote: REMOTE_NAME,
        // isomorphic-git offers only `ref` as already known, and the server lacks unpushed commits.
        ref: getTrackingRef(branch),
        remoteRef: getBranchRef(branch),
        singleBranch: true,
        depth,
        onProgress: (event) => this.reportUnpacking(event),
      }),
    );
    if (!fetchHead) throw new AppError('git.branchMissing', { branch });
    throwIfCancelled(this.options.signal);
    return fetchHead;
  }

  async pushBranch(branch: string): Promise<void> {
    const ref = getBranchRef(branch);
    await this.runRequest(() =>
      push({
        ...this.repository.gitOptions,
        ...this.getRequestOptions(),
        remote: REMOTE_NAME,
        ref,
        remoteRef: ref,
      }),
    );
  }

  private getRequestOptions() {
    return {
      url: this.url,
      http: this.transport.createHttpClient(this.options),
      onAuth: (url: string) => this.getAuthentication(url),
    };
  }

  private async getAuthentication(url: string): Promise<GitAuth> {
    const credentials = await this.transport.findCredentials(getOrigin(url));
    if (!credentials) throw this.createHostError('git.tokenRequired');
    return { username: credentials.username || DEFAULT_USERNAME, password: credentials.token };
  }

  private reportUnpacking({ phase, loaded, total }: GitProgressEvent): void {
    if (phase === 'Resolving deltas')
      this.options.onProgress?.({ phase: 'unpacking', fraction: loaded / total });
  }

  private async runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    throwIfCancelled(this.options.signal);
    try {
      return await request();
    } catch (error) {
      throw this.convertError(error);
    }
  }

  private convertError(error: unknown): unknown {
    if (error instanceof Errors.PushRejectedError) return new AppError('git.pullFirst');
    if (error instanceof Errors.GitPushError) {
      const { refs, error: unpackError } = error.data.result;
      return new AppError('git.pushRefused', {
        detail: unpackError ?? Object.values(refs)[0].error,
      });
    }
    if (error instanceof Errors.SmartHttpError) return new AppError('git.repositoryNotFound');
    if (!(error instanceof Errors.HttpError)) return error;
    const { statusCode } = error.data;
    if (statusCode === 401 || statusCode === 403) return this.createHostError('git.tokenRejected');
    if (statusCode === 404) return new AppError('git.repositoryNotFound');
    return this.createHostError('git.unreachable');
  }

  private createHostError(
    code: 'git.tokenRequired' | 'git.tokenRejected' | 'git.unreachable',
  ): AppError {
    return new AppError(code, { host: getHost(this.url), origin: getOrigin(this.url) });
  }
}
