import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import {
  Errors,
  fetch,
  getRemoteInfo2,
  type GitAuth,
  type GitHttpRequest,
  type GitHttpResponse,
  isDescendent,
  writeRef,
} from 'isomorphic-git';

import { AppError } from '../../errors/AppError';
import { throwIfCancelled } from '../../errors/cancellation';
import type { TransferOptions } from '../GitClient';
import type { GitWorker } from '../GitWorker';
import type { LooseObject } from '../repository/looseObjects';
import {
  getBranchRef,
  getTrackingRef,
  REMOTE_NAME,
  type Repository,
} from '../repository/Repository';
import type { GitTransport } from './GitTransport';
import { listMissingObjects } from './listMissingObjects';
import { checkPushReport, encodePushRequest } from './receivePack';
import { getHost, getOrigin } from './remoteAddress';

/** Bitbucket requires this name with an access token. Other hosts accept any. */
const DEFAULT_USERNAME = 'x-token-auth';
const BRANCH_REF_PREFIX = 'refs/heads/';
const HTTP_OK = 200;

export interface RemoteBranches {
  names: string[];
  defaultName: string | undefined;
}

async function readBody({ body }: GitHttpResponse): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of body ?? []) chunks.push(chunk);
  return concatBytes(...chunks);
}

/** The network operations on one remote. Failures become AppErrors. */
export class RemoteConnection {
  constructor(
    private readonly repository: Repository,
    private readonly transport: GitTransport,
    private readonly worker: GitWorker,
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
        http: { request: (request) => this.requestAndUnpack(request) },
      }),
    );
    if (!fetchHead) throw new AppError('git.branchMissing', { branch });
    throwIfCancelled(this.options.signal);
    return fetchHead;
  }

  /** isomorphic-git's `push` would build the packfile on the calling thread. */
  async pushBranch(branch: string, newOid: string): Promise<void> {
    const ref = getBranchRef(branch);
    const { gitOptions } = this.repository;
    let auth: GitAuth | undefined;
    const { refs = [] } = await this.runRequest(() =>
      getRemoteInfo2({
        ...this.getRequestOptions(),
        forPush: true,
        protocolVersion: 1,
        onAuthSuccess: (_url, acceptedAuth) => void (auth = acceptedAuth),
      }),
    );
    const oldOid = refs.find((remoteRef) => remoteRef.ref === ref)?.oid;
    if (oldOid !== newOid) {
      if (oldOid && !(await isDescendent({ ...gitOptions, oid: newOid, ancestor: oldOid })))
        throw new AppError('git.pullFirst');
      const branchRefs = refs.filter((remoteRef) => remoteRef.ref.startsWith(BRANCH_REF_PREFIX));
      const pack = await this.createPack(
        newOid,
        branchRefs.map(({ oid }) => oid),
      );
      const body = encodePushRequest({ ref, oldOid, newOid }, pack);
      checkPushReport(await this.runRequest(() => this.postPushRequest(body, auth)), ref);
    }
    await writeRef({ ...gitOptions, ref: getTrackingRef(branch), value: newOid, force: true });
  }

  private async createPack(headOid: string, remoteOids: string[]): Promise<Uint8Array> {
    const objects: LooseObject[] = [];
    for (const oid of await listMissingObjects(this.repository, headOid, remoteOids)) {
      throwIfCancelled(this.options.signal);
      objects.push(await this.repository.readLooseObject(oid));
    }
    return this.worker.createPack(objects);
  }

  private async postPushRequest(body: Uint8Array[], auth?: GitAuth): Promise<Uint8Array> {
    const headers: Record<string, string> = {
      'content-type': 'application/x-git-receive-pack-request',
      accept: 'application/x-git-receive-pack-result',
    };
    if (auth)
      headers.Authorization = `Basic ${fromByteArray(strToU8(`${auth.username}:${auth.password}`))}`;
    const response = await this.transport.createHttpClient(this.options).request({
      url: `${this.url}/git-receive-pack`,
      method: 'POST',
      headers,
      body: body as never,
    });
    if (response.statusCode !== HTTP_OK)
      throw new Errors.HttpError(response.statusCode, response.statusMessage, '');
    return readBody(response);
  }

  /**
   * Stores the objects of a downloaded packfile, and returns the response without it. `fetch` would
   * index it on the calling thread, and only after it has moved the tracking ref.
   */
  private async requestAndUnpack(request: GitHttpRequest): Promise<GitHttpResponse> {
    const { signal, onProgress } = this.options;
    const response = await this.transport.createHttpClient(this.options).request(request);
    if (request.method !== 'POST' || response.statusCode !== HTTP_OK) return response;
    onProgress?.({ phase: 'unpacking', fraction: null });
    const { objects, remainder } = await this.worker.unpackResponse(await readBody(response));
    for (const [index, object] of objects.entries()) {
      throwIfCancelled(signal);
      await this.repository.writeLooseObject(object);
      onProgress?.({ phase: 'unpacking', fraction: (index + 1) / objects.length });
    }
    return { ...response, body: [remainder] as never };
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

  private async runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    throwIfCancelled(this.options.signal);
    try {
      return await request();
    } catch (error) {
      throw this.convertError(error);
    }
  }

  private convertError(error: unknown): unknown {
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
