import { SLICE_MILLISECONDS, yieldToEventLoop } from './steps';

/** Awaited between the steps of asynchronous work. Gives the event loop a turn if the slice is used up. */
export type SliceLimiter = () => Promise<void>;

/** For work that awaits promises, whose callbacks would otherwise all run in one task. */
export function createSliceLimiter(): SliceLimiter {
  let deadline = Date.now() + SLICE_MILLISECONDS;
  return async () => {
    if (Date.now() < deadline) return;
    await yieldToEventLoop();
    deadline = Date.now() + SLICE_MILLISECONDS;
  };
}
