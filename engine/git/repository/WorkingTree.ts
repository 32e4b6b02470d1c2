import { isIgnored } from 'isomorphic-git';

import { AppError, hasErrorCode } from '../../errors/AppError';
import { isKeystorePath } from '../../export/keystore/keystoreRules';
import type { FileSystem } from '../../files/FileSystem';
import { listFiles } from '../../files/listFiles';
import { getParentPath, joinPath } from '../../files/paths';
import { isProjectTextPath } from '../../project/format/filePaths';
import { parseProjectInSteps } from '../../project/format/parseProject';
import { type FileOperation, Journal } from '../../project/storage/Journal';
import { LOCAL_LAYOUT } from '../../project/storage/localLayout';
import { readProjectTexts } from '../../project/storage/projectDirectory';
import { runInSlices } from '../../tasks/steps';
import type { RepositoryLocation } from '../GitClient';
import { computeBlobIds } from './computeBlobIds';
import { type FileTree, isRegularFile, listChangedPaths, REGULAR_FILE_MODE } from './FileTree';
import type { GitWorker } from '../GitWorker';
import { getBranchRef, type Repository } from './Repository';

const CHECKOUT_DIRECTORY_NAME = 'git-checkout';

/** The commit that the current branch is to point at. */
export interface BranchHead {
  branch: string;
  oid: string;
}

/** The new content of a project file, written outside the project. Null removes the file. */
interface StagedFile {
  path: string;
  content: { sourcePath: string } | null;
}

/** The project's files. Every change to them and to the branch is one journal commit. */
export class WorkingTree {
  private readonly journal: Journal;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly location: RepositoryLocation,
    private readonly repository: Repository,
    private readonly worker: GitWorker,
  ) {
    this.journal = new Journal(fileSystem, getParentPath(location.filesDirectory));
  }

  readBytes(path: string): Promise<Uint8Array> {
    return this.fileSystem.readBytes(joinPath(this.location.filesDirectory, path));
  }

  readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array> {
    return this.fileSystem.readByteRange(
      joinPath(this.location.filesDirectory, path),
      0,
      byteCount,
    );
  }

  /** Returns the tree that a commit on top of `headFiles` would have. */
  async readFileTree(headFiles: FileTree): Promise<FileTree> {
    const paths: string[] = [];
    for (const path of await this.listPaths()) {
      if (headFiles.has(path) || !(await this.isExcluded(path))) paths.push(path);
    }
    const blobIds = await computeBlobIds(this.fileSystem, this.location, paths, this.worker);
    const files: FileTree = new Map([...headFiles].filter(([, file]) => !isRegularFile(file)));
    paths.forEach((path, index) => {
      const headFile = headFiles.get(path);
      files.set(path, {
        oid: blobIds[index],
        mode: headFile && isRegularFile(headFile) ? headFile.mode : REGULAR_FILE_MODE,
      });
    });
    return files;
  }

  /**
   * Moves to `head` and keeps uncommitted changes. Throws `git.uncommittedChanges`, before any
   * write, if that would replace one of them.
   */
  async checkOut(head: BranchHead): Promise<void> {
    const currentFiles = await this.repository.readFileTree(
      await this.repository.findCommit('HEAD'),
    );
    const targetFiles = await this.repository.readFileTree(head.oid);
    const workingFiles = await this.readFileTree(currentFiles);
    const ignoredPaths = (await this.listPaths()).filter((path) => !workingFiles.has(path));
    const uncommittedPaths = [...listChangedPaths(currentFiles, workingFiles), ...ignoredPaths];
    const incomingPaths = listChangedPaths(currentFiles, targetFiles).filter(
      (path) => workingFiles.get(path)?.oid !== targetFiles.get(path)?.oid,
    );
    if (doPathsOverlap(uncommittedPaths, incomingPaths))
      throw new AppError('git.uncommittedChanges');
    await this.restoreFiles(targetFiles, incomingPaths, head);
  }

  /** Makes `paths` match `files`. Throws `git.resultInvalid` if the project would no longer open. */
  async restoreFiles(files: FileTree, paths: string[], head?: BranchHead): Promise<void> {
    const checkoutDirectory = joinPath(this.location.localDirectory, CHECKOUT_DIRECTORY_NAME);
    await this.fileSystem.makeDirectory(checkoutDirectory);
    try {
      const stagedFiles: StagedFile[] = [];
      for (const [index, path] of paths.entries()) {
        const file = files.get(path);
        const sourcePath = joinPath(checkoutDirectory, String(index));
        const isPresent = file !== undefined && isRegularFile(file);
        if (isPresent)
          await this.fileSystem.writeBytes(sourcePath, await this.repository.readBytes(file));
        stagedFiles.push({ path, content: isPresent ? { sourcePath } : null });
      }
      await this.requireValidProject(stagedFiles);
      await this.journal.commit([
        ...(head ? listRefOperations(head) : []),
        ...stagedFiles.map(({ path, content }) => ({
          path: joinPath(LOCAL_LAYOUT.files, path),
          content,
        })),
      ]);
    } finally {
      await this.fileSystem.remove(checkoutDirectory);
    }
  }

  /** Moves the branch without touching a file. */
  setHead(head: BranchHead): Promise<void> {
    return this.journal.commit(listRefOperations(head));
  }

  private async isExcluded(path: string): Promise<boolean> {
    return isKeystorePath(path) || isIgnored({ ...this.repository.gitOptions, filepath: path });
  }

  private listPaths(): Promise<string[]> {
    return listFiles(this.fileSystem, this.location.filesDirectory, ['.git']);
  }

  private async requireValidProject(stagedFiles: StagedFile[]): Promise<void> {
    const textByPath = await readProjectTexts(this.fileSystem, this.location.filesDirectory);
    for (const { path, content } of stagedFiles) {
      if (!isProjectTextPath(path)) continue;
      if (content) textByPath.set(path, await this.fileSystem.readText(content.sourcePath));
      else textByPath.delete(path);
    }
    try {
      await runInSlices(parseProjectInSteps(textByPath));
    } catch (cause) {
      const isFileError =
        hasErrorCode(cause, 'project.fileDamaged') || hasErrorCode(cause, 'project.fileMissing');
      throw isFileError ? new AppError('git.resultInvalid', cause.parameters, { cause }) : cause;
    }
  }
}

/** Whether one of `paths` is in `rootPaths` or lies inside one of them. Phones ignore case. */
function isAnyPathWithin(paths: readonly string[], rootPaths: readonly string[]): boolean {
  const roots = new Set(rootPaths.map((path) => path.toLowerCase()));
  return paths.some((path) => {
    for (let current = path.toLowerCase(); current !== ''; current = getParentPath(current))
      if (roots.has(current)) return true;
    return false;
  });
}

function doPathsOverlap(firstPaths: readonly string[], secondPaths: readonly string[]): boolean {
  return isAnyPathWithin(firstPaths, secondPaths) || isAnyPathWithin(secondPaths, firstPaths);
}

function listRefOperations({ branch, oid }: BranchHead): FileOperation[] {
  const gitDirectory = joinPath(LOCAL_LAYOUT.files, '.git');
  return [
    { path: joinPath(gitDirectory, getBranchRef(branch)), content: { text: `${oid}\n` } },
    { path: joinPath(gitDirectory, 'HEAD'), content: { text: `ref: ${getBranchRef(branch)}\n` } },
  ];
}
