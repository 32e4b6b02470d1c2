import type { GitRemote } from '@glowsmith/engine/git/GitClient';

import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { useAddProject } from '~/views/export/useAddProject';

import { RemoteDialog } from './RemoteDialog';
import { useTransfer } from './useTransfer';

/** Returns a function that asks for a repository, clones it, and opens it as a new project. */
export function useCloneRepository(): () => void {
  const services = useServices();
  const translate = useTranslator(gitMessages);
  const { showDialog } = useDialogs();
  const runTransfer = useTransfer();
  const runWorkerTask = useWorkerTasks();
  const addProject = useAddProject();

  function cloneRepository(remote: GitRemote): Promise<void> {
    return addProject((project) =>
      runTransfer(translate('cloneRepo'), async (options) => {
        const { createGitClient } = await import('~/services/git/createGitClient');
        await createGitClient(services, runWorkerTask, project).clone(remote, options);
      }),
    );
  }

  return () =>
    void showDialog<void>((close) => (
      <RemoteDialog
        purpose="clone"
        initialRemote={{ url: '', branch: '' }}
        onSubmit={cloneRepository}
        onClose={close}
      />
    ));
}
