import { AppError } from '@glowsmith/engine/errors/AppError';
import type { FileDiff } from '@glowsmith/engine/git/diff/createFileDiff';
import type { GitCommit, GitRemote, GitStatus } from '@glowsmith/engine/git/GitClient';
import { GitSession } from '@glowsmith/engine/git/GitSession';
import type { Resolution } from '@glowsmith/engine/git/merge/conflicts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useProgressDialog } from '~/hooks/useProgressDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { createGitClient } from '~/services/git/createGitClient';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { useGitAuthor } from './useGitAuthor';
import { useTransfer } from './useTransfer';

/** A merge commit follows a commit made here, which sets the author, so this is only a last resort. */
const FALLBACK_AUTHOR = { name: 'Glowsmith', email: 'glowsmith@localhost' };

export type RepositoryState = GitStatus & { commits: GitCommit[] };

/** Each action rejects with the error to show, and refreshes the state when it ends. */
export interface GitActions {
  refresh(): Promise<unknown>;
  initialize(remote: GitRemote): Promise<void>;
  updateRemote(remote: GitRemote): Promise<void>;
  getFileDiff(path: string): Promise<FileDiff>;
  discardChanges(paths: string[]): Promise<void>;
  commit(message: string): Promise<void>;
  push(): Promise<void>;
  pull(): Promise<void>;
  resolveConflict(path: string, resolution: Resolution): Promise<void>;
  finishMerge(): Promise<void>;
  abortMerge(): Promise<void>;
}

/** The open project's repository. Its state is null until one is started. */
export function useGitRepository(): {
  state: UseQueryResult<RepositoryState | null>;
  actions: GitActions;
} {
  const services = useServices();
  const session = useProjectSession();
  const translate = useTranslator(gitMessages);
  const { showToast } = useToast();
  const { author, editAuthor } = useGitAuthor();
  const runTransfer = useTransfer();
  const runWithProgress = useProgressDialog();
  const runWorkerTask = useWorkerTasks();
  const git = useMemo(
    () => new GitSession(session, createGitClient(services, runWorkerTask, session)),
    [services, runWorkerTask, session],
  );
  const state = useQuery({
    queryKey: ['gitState', session.localId],
    gcTime: 0,
    queryFn: () =>
      git.run(async (client) => {
        const status = await client.getStatus();
        return status && { ...status, commits: await client.listCommits() };
      }),
  });

  const refresh = () => state.refetch();
  const mergeAuthor = author ?? FALLBACK_AUTHOR;
  const showSuccess = (key: 'committed' | 'pushed' | 'upToDate' | 'updated') =>
    showToast({ tone: 'success', message: translate(key) });
  /** The dialog keeps the editor out of reach while Git writes the project's files. */
  const runBlocking = (title: string, task: () => Promise<void>) =>
    runWithProgress({ title, message: translate('updatingFiles'), isCancellable: false }, () =>
      task().finally(refresh),
    );

  async function updateRemote({ url, branch }: GitRemote): Promise<void> {
    if (url !== state.data?.remote.url) await git.run((client) => client.setRemoteUrl(url));
    if (branch === state.data?.remote.branch) return;
    await runTransfer(translate('remoteAndBranch'), (options) =>
      git.runAndReload((client) => client.switchBranch(branch, options)),
    );
  }

  async function commit(message: string): Promise<void> {
    const commitAuthor = author ?? (await editAuthor());
    if (!commitAuthor) throw new AppError('cancelled');
    await runBlocking(translate('commit'), () =>
      git.run((client) => client.commit(message, commitAuthor)),
    );
    showSuccess('committed');
  }

  async function push(): Promise<void> {
    await runTransfer(translate('push'), (options) =>
      git.run((client) => client.push(options)),
    ).finally(refresh);
    showSuccess('pushed');
  }

  async function pull(): Promise<void> {
    const result = await runTransfer(translate('pull'), (options) =>
      git.pull(mergeAuthor, options),
    ).finally(refresh);
    if (result !== 'conflicted') showSuccess(result);
  }

  async function finishMerge(): Promise<void> {
    await runBlocking(translate('finishMerge'), () =>
      git.runAndReload((client) => client.finishMerge(mergeAuthor)),
    );
    showSuccess('updated');
  }

  const actions: GitActions = {
    refresh,
    commit,
    push,
    pull,
    finishMerge,
    initialize: (remote) => git.run((client) => client.initialize(remote)).finally(refresh),
    updateRemote: (remote) => updateRemote(remote).finally(refresh),
    getFileDiff: (path) => git.run((client) => client.getFileDiff(path)),
    discardChanges: (paths) =>
      runBlocking(translate('discardChanges'), () =>
        git.runAndReload((client) => client.discardChanges(paths)),
      ),
    resolveConflict: (path, resolution) =>
      git.run((client) => client.resolveConflict(path, resolution)).finally(refresh),
    abortMerge: () => git.run((client) => client.abortMerge()).finally(refresh),
  };
  return { state, actions };
}
