import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../errors/AppError';
import type { FileSystem } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import { readStateFile, writeStateFile } from '../files/stateFile';
import { createId } from '../project/primitives';
import type { ProjectSession } from '../project/storage/ProjectSession';
import type { Proposal } from './proposals';
import { findCurrentChanges, proposalSchema } from './proposals';

const MAX_ENTRY_COUNT = 200;

const entrySchema = z.object({
  id: z.string(),
  /** An `agent` entry came through the remote connector. */
  role: z.enum(['user', 'assistant', 'agent']),
  text: z.string(),
  proposal: proposalSchema.optional(),
});
export type ChatEntry = z.infer<typeof entrySchema>;

/** A project's chat and its proposals. It is device-local, so it stays out of Git and exports. */
export class Conversation {
  readonly entries: StoreApi<readonly ChatEntry[]>;
  private lastWrite: Promise<void> = Promise.resolve();

  private constructor(
    private readonly fileSystem: FileSystem,
    private readonly session: ProjectSession,
    initialEntries: readonly ChatEntry[],
  ) {
    this.entries = createStore(() => initialEntries);
  }

  static async open(fileSystem: FileSystem, session: ProjectSession): Promise<Conversation> {
    return new Conversation(
      fileSystem,
      session,
      (await readStateFile(fileSystem, getChatPath(session), z.array(entrySchema))) ?? [],
    );
  }

  addEntry(entry: Omit<ChatEntry, 'id'>): Promise<void> {
    return this.setEntries(
      [...this.entries.getState(), { id: createId(), ...entry }].slice(-MAX_ENTRY_COUNT),
    );
  }

  clear(): Promise<void> {
    return this.setEntries([]);
  }

  /** Applies the proposal as one undo entry. Rejects with `assistant.outdated` instead of overwriting newer work. */
  async applyProposal(entryId: string): Promise<void> {
    const proposal = this.entries.getState().find(({ id }) => id === entryId)?.proposal;
    if (proposal?.state !== 'pending') return;
    // A pending edit can still change the records that the proposal is compared with.
    this.session.history.finishPendingEdit();
    const changes = findCurrentChanges(this.session.store, proposal);
    if (!changes) throw new AppError('assistant.outdated');
    this.session.history.applyChanges(changes);
    await this.setProposalState(entryId, 'applied');
  }

  discardProposal(entryId: string): Promise<void> {
    return this.setProposalState(entryId, 'discarded');
  }

  private setProposalState(entryId: string, state: Proposal['state']): Promise<void> {
    return this.setEntries(
      this.entries
        .getState()
        .map((entry) =>
          entry.id === entryId && entry.proposal
            ? { ...entry, proposal: { ...entry.proposal, state } }
            : entry,
        ),
    );
  }

  private setEntries(entries: readonly ChatEntry[]): Promise<void> {
    this.entries.setState(entries, true);
    const writeEntries = (): Promise<void> =>
      writeStateFile(this.fileSystem, getChatPath(this.session), entries);
    this.lastWrite = this.lastWrite.then(writeEntries, writeEntries);
    return this.lastWrite;
  }
}

function getChatPath(session: ProjectSession): string {
  return joinPath(session.localDirectory, 'chat.json');
}
