import { createStore } from 'zustand';

import { ProgressDialog, type TaskProgress } from '~/components/overlays/ProgressDialog';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';

interface TaskDescription {
  title: string;
  message: string;
  isCancellable?: boolean;
}

type Task<Result> = (
  signal: AbortSignal,
  reportProgress: (progress: TaskProgress) => void,
) => Promise<Result>;
export type RunWithProgress = <Result>(
  description: TaskDescription,
  task: Task<Result>,
) => Promise<Result>;

/** Returns a function that runs a task behind a modal progress dialog, with the screen kept on. */
export function useProgressDialog(): RunWithProgress {
  const { showDialog } = useDialogs();
  const { screen } = useServices();
  return async ({ title, message, isCancellable = true }, task) => {
    const controller = new AbortController();
    const progress = createStore<TaskProgress>(() => ({ message, fraction: null }));
    const allowSleep = screen.keepAwake();
    let closeDialog = (): void => undefined;
    void showDialog<void>((close) => {
      closeDialog = close;
      return (
        <ProgressDialog
          title={title}
          progress={progress}
          onCancel={isCancellable ? () => controller.abort() : undefined}
        />
      );
    });
    try {
      return await task(controller.signal, progress.setState);
    } finally {
      closeDialog();
      allowSleep();
    }
  };
}
