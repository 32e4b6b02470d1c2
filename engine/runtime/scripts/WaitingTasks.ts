import type { ScriptTask } from '../../compiler/programInterface';
import { AppError } from '../../errors/AppError';
import { MAX_WAITING_TASK_COUNT, STEP_SECONDS, TIME_TOLERANCE } from '../limits';
import { PooledList } from '../PooledList';
import type { Entity } from '../world/Entity';
import type { RunningScript, Subscription } from './Subscription';

export interface WaitingTask {
  script: RunningScript;
  /** That of `script`, which most steps then need not read. */
  entity: Entity | null;
  task: ScriptTask;
  subscription: Subscription | null;
  /** 0 once the task has ended. */
  remainingStepCount: number;
}

/** The seconds that a task waits next, or null if it has ended. */
export type TaskWait = { value: number } | null;

/** Half a year, and the largest integer that V8 stores without allocating. */
const MAX_WAIT_STEP_COUNT = 2 ** 30 - 1;
/** Ended tasks stay in the list until they are this fraction of it. */
const MAX_ENDED_FRACTION = 0.2;

/** A wait lasts at least one step. */
function countWaitSteps(seconds: number): number {
  const stepCount = Math.ceil((seconds - TIME_TOLERANCE) / STEP_SECONDS);
  return stepCount > 1 ? Math.min(stepCount, MAX_WAIT_STEP_COUNT) | 0 : 1;
}

/** `addTask` sets every field. */
function createWaitingTask(): WaitingTask {
  return { script: null!, entity: null, task: null!, subscription: null, remainingStepCount: 0 };
}

function isWaiting({ remainingStepCount }: WaitingTask): boolean {
  return remainingStepCount > 0;
}

/** The handlers and coroutines that wait, in the order in which they first did. A disabled entity's stand still. */
export class WaitingTasks {
  private readonly tasks = new PooledList(createWaitingTask);
  private endedCount = 0;
  private hasFailedScript = false;

  constructor(private readonly resumeTask: (waitingTask: WaitingTask) => TaskWait) {}

  /** Throws `runtime.taskLimit`. */
  addTask(
    script: RunningScript,
    task: ScriptTask,
    subscription: Subscription | null,
    seconds: number,
  ): void {
    if (this.tasks.length - this.endedCount >= MAX_WAITING_TASK_COUNT)
      throw new AppError('runtime.taskLimit', { max: MAX_WAITING_TASK_COUNT });
    if (subscription) subscription.waitingCount += 1;
    const waitingTask = this.tasks.append();
    waitingTask.script = script;
    waitingTask.entity = script.entity;
    waitingTask.task = task;
    waitingTask.subscription = subscription;
    waitingTask.remainingStepCount = countWaitSteps(seconds);
  }

  /** A failed script's entity stays active, so the next step looks at every task's script. */
  markScriptFailed(): void {
    this.hasFailedScript = true;
  }

  /** Resumes the tasks that are due. One that is added meanwhile first resumes in the next step. */
  advanceStep(): void {
    this.resumeDueTasks();
    if (this.endedCount <= this.tasks.length * MAX_ENDED_FRACTION) return;
    this.tasks.retain(isWaiting);
    this.endedCount = 0;
  }

  private resumeDueTasks(): void {
    const { tasks, hasFailedScript } = this;
    this.hasFailedScript = false;
    for (let index = 0, taskCount = tasks.length; index < taskCount; index += 1) {
      const waitingTask = tasks.get(index);
      if (!isWaiting(waitingTask)) continue;
      const isActive = waitingTask.entity?.isActive ?? true;
      const isDue = isActive && --waitingTask.remainingStepCount === 0;
      if ((isDue || !isActive || hasFailedScript) && waitingTask.script.isStopped)
        this.setWait(waitingTask, null);
      else if (isDue) this.setWait(waitingTask, this.resumeTask(waitingTask));
    }
  }

  private setWait(waitingTask: WaitingTask, wait: TaskWait): void {
    waitingTask.remainingStepCount = wait ? countWaitSteps(wait.value) : 0;
    if (wait) return;
    this.endedCount += 1;
    // The pool must not keep a removed entity and its scripts alive.
    waitingTask.script = waitingTask.task = null!;
    waitingTask.entity = waitingTask.subscription = null;
  }
}
