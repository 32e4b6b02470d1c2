import { z } from 'zod';

import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { readStateFile, writeStateFile } from '../../files/stateFile';
import type { GitAuthor, PullResult } from '../GitClient';
import type { GitWorker } from '../GitWorker';
import type { Repository } from '../repository/Repository';
import type { WorkingTree } from '../repository/WorkingTree';
import {
  type Conflict,
  conflictSchema,
  hasConflictMarkers,
  loadVersions,
  type Resolution,
} from './conflicts';
import { mergeTrees, type TreeMerge } from './mergeTrees';

const STATE_FILE_NAME = 'GLOWSMITH_MERGE.json';

const stateSchema = z.object({
  myOid: z.string(),
  theirOid: z.string(),
  conflicts: z.array(conflictSchema),
});
type MergeState = z.infer<typeof stateSchema>;

/**
 * Merges a fetched commit into the current branch. While conflicts wait, the choices live in a
 * state file and the project's files stay as they were, so the project still opens and plays.
 */
export class BranchMerger {
  private readonly statePath: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly repository: Repository,
    private readonly workingTree: WorkingTree,
    private readonly worker: GitWorker,
  ) {
    this.statePath = joinPath(repository.gitDirectory, STATE_FILE_NAME);
  }

  async merge(theirOid: string, author: GitAuthor): Promise<PullResult> {
    const myOid = await this.repository.findCommit('HEAD');
    const baseOid = myOid && (await this.repository.findMergeBase(myOid, theirOid));
    if (baseOid === theirOid) return 'upToDate';
    if (myOid === null || baseOid === myOid) {
      await this.checkOut(theirOid);
      return 'updated';
    }
    const { files, conflicts } = await this.mergeCommits({ myOid, theirOid, conflicts: [] });
    if (conflicts.length > 0) {
      await this.writeState({ myOid, theirOid, conflicts });
      return 'conflicted';
    }
    await this.commitMerge(files, [myOid, theirOid], author);
    return 'updated';
  }

  /** Returns null unless a merge is waiting. */
  async listConflicts(): Promise<Conflict[] | null> {
    return (await this.readState())?.conflicts ?? null;
  }

  async resolveConflict(path: string, resolution: Resolution): Promise<void> {
    if ('text' in resolution && hasConflictMarkers(resolution.text))
      throw new AppError('git.conflictMarkersRemain');
    const state = await this.requireState();
    const conflicts = state.conflicts.map((conflict) =>
      conflict.path === path ? { ...conflict, resolution } : conflict,
    );
    await this.writeState({ ...state, conflicts });
  }

  async finish(author: GitAuthor): Promise<void> {
    const state = await this.requireState();
    const { files, conflicts } = await this.mergeCommits(state);
    if (conflicts.some(({ resolution }) => !resolution))
      throw new AppError('git.conflictsUnresolved');
    await this.commitMerge(files, [state.myOid, state.theirOid], author);
    await this.abort();
  }

  abort(): Promise<void> {
    return this.fileSystem.remove(this.statePath);
  }

  /** A commit made while the merge waits changes my side, so the conflicts are found again. */
  private async readState(): Promise<MergeState | null> {
    const state = await readStateFile(this.fileSystem, this.statePath, stateSchema);
    const myOid = state && (await this.repository.findCommit('HEAD'));
    if (!state || !myOid || myOid === state.myOid) return state;
    if ((await this.repository.findMergeBase(myOid, state.theirOid)) === state.theirOid) {
      await this.abort();
      return null;
    }
    const { conflicts } = await this.mergeCommits({ ...state, myOid, conflicts: [] });
    const updatedState = {
      ...state,
      myOid,
      conflicts: conflicts.map((conflict) => keepResolution(conflict, state.conflicts)),
    };
    await this.writeState(updatedState);
    return updatedState;
  }

  private async requireState(): Promise<MergeState> {
    const state = await this.readState();
    if (!state) throw new Error(`No merge is pending: ${this.statePath} is missing`);
    return state;
  }

  private writeState(state: MergeState): Promise<void> {
    return writeStateFile(this.fileSystem, this.statePath, state);
  }

  private async mergeCommits({ myOid, theirOid, conflicts }: MergeState): Promise<TreeMerge> {
    const oids = {
      base: await this.repository.findMergeBase(myOid, theirOid),
      mine: myOid,
      theirs: theirOid,
    };
    const trees = await loadVersions(oids, (oid) => this.repository.readFileTree(oid));
    return mergeTrees(
      this.repository,
      this.worker,
      trees,
      new Map(conflicts.map(({ path, resolution }) => [path, resolution])),
    );
  }

  private async commitMerge(
    files: TreeMerge['files'],
    parentOids: string[],
    author: GitAuthor,
  ): Promise<void> {
    const { branch } = await this.repository.getRemote();
    await this.checkOut(
      await this.repository.writeCommit(
        files,
        parentOids,
        `Merge remote branch '${branch}'`,
        author,
      ),
    );
  }

  private async checkOut(oid: string): Promise<void> {
    const { branch } = await this.repository.getRemote();
    await this.workingTree.checkOut({ branch, oid });
  }
}

/** A choice stays valid only while the conflict that it decided is the same. */
function keepResolution(conflict: Conflict, previousConflicts: Conflict[]): Conflict {
  const isSame = (previous: Conflict) =>
    previous.path === conflict.path &&
    conflict.detail.type !== 'binary' &&
    JSON.stringify(previous.detail) === JSON.stringify(conflict.detail);
  return previousConflicts.find(isSame) ?? conflict;
}
