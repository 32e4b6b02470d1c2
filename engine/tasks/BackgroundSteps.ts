import type { Steps } from './steps';
import { runAllSteps, runInSlices } from './steps';

/** Runs one computation at a time in slices, and can finish it at once for a caller that needs its result. */
export class BackgroundSteps {
  private pendingSteps: Steps | null = null;
  private completion: Promise<void> = Promise.resolve();
  private isStepRunning = false;

  get isPending(): boolean {
    return this.pendingSteps !== null;
  }

  /** Runs the first slice before it returns. No other computation may be pending. */
  start<Result>(steps: Steps<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.pendingSteps = this.settleSteps(steps, resolve, reject);
      this.completion = runInSlices(this.pendingSteps);
    });
  }

  /** Runs the remaining steps in the current task. It does nothing if a step calls it. */
  finish(): void {
    if (this.pendingSteps && !this.isStepRunning) runAllSteps(this.pendingSteps);
  }

  /** Resolves when the pending computation has ended, also by an error. */
  waitForCompletion(): Promise<void> {
    return this.pendingSteps ? this.completion : Promise.resolve();
  }

  private *settleSteps<Result>(
    steps: Steps<Result>,
    resolve: (result: Result) => void,
    reject: (error: unknown) => void,
  ): Steps {
    try {
      for (let step = this.runStep(steps); ; step = this.runStep(steps)) {
        if (step.done) return resolve(step.value);
        yield;
      }
    } catch (error) {
      reject(error);
    } finally {
      this.pendingSteps = null;
    }
  }

  private runStep<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
    this.isStepRunning = true;
    try {
      return steps.next();
    } finally {
      this.isStepRunning = false;
    }
  }
}
