import type { AppChannel } from '@glowsmith/engine/channel/Channel';
import { AppError, hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type {
  workerProtocol,
  WorkerTaskName,
  WorkerTaskParameters,
  WorkerTaskResult,
} from '@glowsmith/engine/worker/workerProtocol';

import { createSerialQueue } from '~/utils/createSerialQueue';

export const IDLE_TIMEOUT_MILLISECONDS = 30_000;

type WorkerChannel = AppChannel<typeof workerProtocol>;

export type RunWorkerTask = <Name extends WorkerTaskName>(
  name: Name,
  parameters: WorkerTaskParameters<Name>,
  signal?: AbortSignal,
) => Promise<WorkerTaskResult<Name>>;

/** One mount of the worker page. Its host reports how the load ended. */
export interface PageLoad {
  key: number;
  resolve(channel: WorkerChannel): void;
  reject(error: unknown): void;
}

/**
 * Runs tasks in the worker page, one at a time. The page is mounted for the first task, and is
 * unmounted to cancel a task or when it is idle, because WebAssembly memory never shrinks.
 */
export class WorkerTaskQueue {
  private page: { load: PageLoad; channel: Promise<WorkerChannel> } | null = null;
  private readonly enqueueTask = createSerialQueue();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private loadCount = 0;

  constructor(private readonly setPageLoad: (load: PageLoad | null) => void) {}

  runTask: RunWorkerTask = (name, parameters, signal) =>
    this.enqueueTask(
      () => this.runWithChannel((channel) => channel.sendRequest(name, parameters), signal),
      signal,
    );

  /** Has no effect if a later load has replaced `load`. */
  unloadPage = (load: PageLoad): void => {
    if (this.page?.load !== load) return;
    load.reject(new AppError('cancelled'));
    this.page = null;
    this.setPageLoad(null);
  };

  private async runWithChannel<Result>(
    sendRequest: (channel: WorkerChannel) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    clearTimeout(this.idleTimer);
    const { load, channel } = (this.page ??= this.loadPage());
    const unloadPage = (): void => this.unloadPage(load);
    signal?.addEventListener('abort', unloadPage);
    try {
      return await sendRequest(await channel);
    } catch (cause) {
      throw hasErrorCode(cause, 'page.crashed')
        ? new AppError('assets.workerStopped', {}, { cause })
        : cause;
    } finally {
      signal?.removeEventListener('abort', unloadPage);
      this.idleTimer = setTimeout(unloadPage, IDLE_TIMEOUT_MILLISECONDS);
    }
  }

  private loadPage(): { load: PageLoad; channel: Promise<WorkerChannel> } {
    let load!: PageLoad;
    const channel = new Promise<WorkerChannel>((resolve, reject) => {
      load = { key: this.loadCount++, resolve, reject };
    });
    this.setPageLoad(load);
    return { load, channel };
  }
}
