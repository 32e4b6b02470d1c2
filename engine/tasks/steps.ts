import type { CancellationSignal } from '../errors/cancellation';
import { throwIfCancelled } from '../errors/cancellation';

/** A slice ends at the first step boundary after this time. */
export const SLICE_MILLISECONDS = 16;
/** A multiple of 3, so that the base64 of each chunk has no padding. */
const STEP_BYTE_COUNT = 3 * 8 * 1024;

/** A computation that can be suspended at each `yield`. A step should take well under a slice. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs all steps in the current task. */
export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs steps for about `SLICE_MILLISECONDS`, and returns the result of the last one. */
export function runSlice<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
  const deadline = Date.now() + SLICE_MILLISECONDS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) step = steps.next();
  return step;
}

/** Runs all steps, and lets the event loop handle touches between slices. Rejects with `cancelled` if `signal` aborts. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal?: CancellationSignal,
): Promise<Result> {
  let step = runSlice(steps);
  while (!step.done) {
    await yieldToEventLoop();
    throwIfCancelled(signal);
    step = runSlice(steps);
  }
  return step.value;
}

/** Like `Array.prototype.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}

/** Maps consecutive chunks of `bytes`, with one step for each. */
export function* mapByteChunks<Result>(
  bytes: Uint8Array,
  mapChunk: (chunk: Uint8Array) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < bytes.length; start += STEP_BYTE_COUNT) {
    results.push(mapChunk(bytes.subarray(start, start + STEP_BYTE_COUNT)));
    yield;
  }
  return results;
}
