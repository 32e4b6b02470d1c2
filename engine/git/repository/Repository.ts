import { strToU8 } from 'fflate';
import * as git from 'isomorphic-git';

import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { getParentPath, isSafeRelativePath, joinPath } from '../../files/paths';
import type { GitAuthor, GitRemote } from '../GitClient';
import { decodeTree, encodeTree } from '../pack/trees';
import { createGitFileSystem } from './createGitFileSystem';
import { type FileTree, REGULAR_FILE_MODE, type TreeFile } from './FileTree';
import type { GitWorker } from '../GitWorker';
import {
  addObjectHeader,
  extractObjectContent,
  getLooseObjectPath,
  type LooseObject,
} from './looseObjects';

export const REMOTE_NAME = 'origin';
const REMOTE_URL_KEY = `remote.${REMOTE_NAME}.url`;
const DIRECTORY_MODE = '040000';
const SUBMODULE_MODE = '160000';
const MAX_LOG_LENGTH = 200;
/** isomorphic-git takes about 10 ms on Hermes for a directory of this size. A larger one goes to the worker. */
const MAX_LOCAL_TREE_ENTRY_COUNT = 100;
/** A compressed entry takes about 30 bytes. */
const MAX_LOCAL_TREE_BYTES = 30 * MAX_LOCAL_TREE_ENTRY_COUNT;

export const getBranchRef = (branch: string): string => `refs/heads/${branch}`;
export const getTrackingRef = (branch: string): string => `refs/remotes/${REMOTE_NAME}/${branch}`;

/** The objects, refs and configuration in a `.git` directory. It keeps no Git index. */
export class Repository {
  readonly gitDirectory: string;
  /** What every isomorphic-git call takes. The cache holds opened packfiles. */
  readonly gitOptions: { fs: git.PromiseFsClient; dir: string; cache: object };

  constructor(
    private readonly fileSystem: FileSystem,
    filesDirectory: string,
    private readonly worker: GitWorker,
  ) {
    this.gitDirectory = joinPath(filesDirectory, '.git');
    this.gitOptions = { fs: createGitFileSystem(fileSystem), dir: filesDirectory, cache: {} };
  }

  async isInitialized(): Promise<boolean> {
    return (await this.fileSystem.getStatus(joinPath(this.gitDirectory, 'HEAD'))) !== null;
  }

  async initialize({ url, branch }: GitRemote): Promise<void> {
    await git.init({ ...this.gitOptions, defaultBranch: branch });
    await this.setRemoteUrl(url);
  }

  async getRemote(): Promise<GitRemote> {
    return {
      url: (await git.getConfig({ ...this.gitOptions, path: REMOTE_URL_KEY })) ?? '',
      branch: (await git.currentBranch(this.gitOptions)) as string,
    };
  }

  /** Also forgets what the previous remote held. */
  async setRemoteUrl(url: string): Promise<void> {
    await this.fileSystem.remove(joinPath(this.gitDirectory, 'refs/remotes'));
    if (url === '') await git.deleteRemote({ ...this.gitOptions, remote: REMOTE_NAME });
    else await git.addRemote({ ...this.gitOptions, remote: REMOTE_NAME, url, force: true });
  }

  /** Returns null for a ref without a commit. */
  async findCommit(ref: string): Promise<string | null> {
    return (await this.listCommits(ref, 1))[0]?.oid ?? null;
  }

  async listCommits(ref: string, depth = MAX_LOG_LENGTH): Promise<git.ReadCommitResult[]> {
    try {
      return await git.log({ ...this.gitOptions, ref, depth });
    } catch (error) {
      if (error instanceof git.Errors.NotFoundError) return [];
      throw error;
    }
  }

  async findMergeBase(firstOid: string, secondOid: string): Promise<string | null> {
    const [baseOid] = await git.findMergeBase({ ...this.gitOptions, oids: [firstOid, secondOid] });
    return baseOid ?? null;
  }

  /** Returns an empty tree for null. Throws `git.unsafePath` for a path that escapes the project. */
  async readFileTree(commitOid: string | null): Promise<FileTree> {
    const files: FileTree = new Map();
    const addDirectory = async (directory: string, treeOid: string): Promise<void> => {
      for (const { path: name, type, oid, mode } of await this.readTreeEntries(treeOid)) {
        const path = joinPath(directory, name);
        if (!isSafeRelativePath(path)) throw new AppError('git.unsafePath', { path });
        if (type === 'tree') await addDirectory(path, oid);
        else files.set(path, { oid, mode });
      }
    };
    if (!commitOid) return files;
    const { commit } = await git.readCommit({ ...this.gitOptions, oid: commitOid });
    await addDirectory('', commit.tree);
    return files;
  }

  async readBytes(file: TreeFile): Promise<Uint8Array> {
    const { oid } = file;
    // `git.readBlob` would inflate and hash on the calling thread.
    const { isCompressed, bytes } = await this.readStoredObject(oid);
    if (!isCompressed) return bytes;
    const blob = await this.worker.decompress(bytes);
    return extractObjectContent(blob, await this.worker.computeSha1(blob), oid);
  }

  async writeFile(content: Uint8Array | string, mode = REGULAR_FILE_MODE): Promise<TreeFile> {
    const blob = addObjectHeader('blob', typeof content === 'string' ? strToU8(content) : content);
    const oid = await this.worker.computeSha1(blob);
    // `git.writeBlob` would hash and compress on the calling thread.
    await this.writeLooseObject({ oid, bytes: await this.worker.compress(blob) });
    return { oid, mode };
  }

  async readLooseObject(oid: string): Promise<LooseObject> {
    const { type, isCompressed, bytes } = await this.readStoredObject(oid);
    return {
      oid,
      bytes: isCompressed ? bytes : await this.worker.compress(addObjectHeader(type, bytes)),
    };
  }

  /** An object is never written twice, so an interrupted write must leave no file under its id. */
  async writeLooseObject({ oid, bytes }: LooseObject): Promise<void> {
    const path = joinPath(this.gitDirectory, getLooseObjectPath(oid));
    if (await this.fileSystem.getStatus(path)) return;
    const temporaryPath = joinPath(this.gitDirectory, `objects/tmp_obj_${oid}`);
    await this.fileSystem.makeDirectory(getParentPath(path));
    await this.fileSystem.writeBytes(temporaryPath, bytes);
    await this.fileSystem.move(temporaryPath, path);
  }

  /** Returns the new commit's id, and moves no ref. */
  async writeCommit(
    files: FileTree,
    parentOids: string[],
    message: string,
    author: GitAuthor,
  ): Promise<string> {
    const signature = {
      ...author,
      timestamp: Math.floor(Date.now() / 1000),
      timezoneOffset: new Date().getTimezoneOffset(),
    };
    const commit = {
      tree: await this.writeFileTree(files),
      parent: parentOids,
      message: `${message}\n`,
      author: signature,
      committer: signature,
    };
    return git.writeCommit({ ...this.gitOptions, commit });
  }

  async readTreeEntries(oid: string): Promise<git.TreeObject> {
    const tree = await this.readLooseObject(oid);
    return tree.bytes.length > MAX_LOCAL_TREE_BYTES
      ? this.worker.decodeTree(tree)
      : decodeTree(tree);
  }

  /** An object in a packfile comes back inflated and without its header. Only such an object has a `type`. */
  private async readStoredObject(
    oid: string,
  ): Promise<{ type: string; isCompressed: boolean; bytes: Uint8Array }> {
    const { type, format, object } = await git.readObject({
      ...this.gitOptions,
      oid,
      format: 'deflated',
    });
    const { buffer, byteOffset, length } = object as Uint8Array;
    const bytes = new Uint8Array(buffer, byteOffset, length);
    return { type, isCompressed: format === 'deflated', bytes };
  }

  private async writeFileTree(files: FileTree): Promise<string> {
    const entries: git.TreeObject = [];
    const subdirectories = new Map<string, FileTree>();
    for (const [path, file] of files) {
      const [name, ...otherSegments] = path.split('/');
      if (otherSegments.length === 0)
        entries.push({ ...file, path, type: file.mode === SUBMODULE_MODE ? 'commit' : 'blob' });
      else
        subdirectories.set(
          name,
          (subdirectories.get(name) ?? new Map()).set(otherSegments.join('/'), file),
        );
    }
    for (const [name, subdirectory] of subdirectories) {
      entries.push({
        path: name,
        type: 'tree',
        mode: DIRECTORY_MODE,
        oid: await this.writeFileTree(subdirectory),
      });
    }
    const isLarge = entries.length > MAX_LOCAL_TREE_ENTRY_COUNT;
    const tree = await (isLarge ? this.worker.encodeTree(entries) : encodeTree(entries));
    await this.writeLooseObject(tree);
    return tree.oid;
  }
}
