import { workerProtocol } from '@glowsmith/engine/worker/workerProtocol';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '~/contexts/createRequiredContext';
import { usePage } from '~/services/pages/usePage';

import type { PageLoad, RunWorkerTask } from './WorkerTaskQueue';
import { WorkerTaskQueue } from './WorkerTaskQueue';

export const [WorkerTasksContext, useWorkerTasks] =
  createRequiredContext<RunWorkerTask>('WorkerTasksContext');

/** Hosts the worker page, out of sight, while it has work. */
export function WorkerTasksProvider({ children }: { children: ReactNode }): ReactElement {
  const [pageLoad, setPageLoad] = useState<PageLoad | null>(null);
  const [queue] = useState(() => new WorkerTaskQueue(setPageLoad));
  return (
    <WorkerTasksContext value={queue.runTask}>
      {pageLoad && <WorkerPage key={pageLoad.key} load={pageLoad} onStop={queue.unloadPage} />}
      {children}
    </WorkerTasksContext>
  );
}

function WorkerPage({
  load,
  onStop,
}: {
  load: PageLoad;
  onStop(load: PageLoad): void;
}): ReactElement {
  const { channel, error, pageView } = usePage({
    name: 'worker',
    protocol: workerProtocol,
    handlers: {},
  });
  useEffect(() => {
    if (!channel) return;
    load.resolve(channel);
    // A crash replaces the channel.
    return () => onStop(load);
  }, [channel, load, onStop]);
  useEffect(() => {
    if (!error) return;
    load.reject(error);
    onStop(load);
  }, [error, load, onStop]);
  return (
    <View aria-hidden style={styles.hiddenPage}>
      {pageView}
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenPage: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
