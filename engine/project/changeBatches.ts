import type { Steps } from '../tasks/steps';
import type { ChangeSet } from './changeSet';
import { invertChangeSet } from './changeSet';
import type { SlicedEdit } from './ProjectReader';
import type { ProjectStore } from './ProjectStore';

/** Change sets that are applied in order. The project is valid after each. */
export type ChangeBatches = readonly ChangeSet[];

/** A batch ends at either limit. The count bounds the time that the store's subscribers take. */
export const MAX_BATCH_STEP_COUNT = 100;
const MAX_BATCH_MILLISECONDS = 8;

function runBatch<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
  const deadline = Date.now() + MAX_BATCH_MILLISECONDS;
  let step = steps.next();
  for (let count = 1; count < MAX_BATCH_STEP_COUNT && !step.done; count += 1) {
    if (Date.now() >= deadline) break;
    step = steps.next();
  }
  return step;
}

export function invertBatches(batches: ChangeBatches): ChangeBatches {
  return batches.map(invertChangeSet).reverse();
}

/** Takes one step for each batch. If a subscriber throws, the other batches are still applied. */
export function* applyBatches(store: ProjectStore, batches: ChangeBatches): Steps {
  const subscriberErrors: unknown[] = [];
  for (const [index, batch] of batches.entries()) {
    if (index > 0) yield;
    try {
      store.applyChanges(batch);
    } catch (error) {
      subscriberErrors.push(error);
    }
  }
  if (subscriberErrors.length > 0) throw subscriberErrors[0];
}

/** Runs `edit` as several transactions, with one step for each. If one throws, all are reverted. */
export function* runEditInBatches<Result>(
  store: ProjectStore,
  edit: SlicedEdit<Result>,
): Steps<{ result: Result; batches: ChangeBatches }> {
  const batches: ChangeSet[] = [];
  const addBatch = (changes: ChangeSet): void => {
    if (changes.length > 0) batches.push(changes);
  };
  try {
    const steps = edit(store);
    for (;;) {
      const { result: step } = store.runEdit(() => runBatch(steps), addBatch);
      if (step.done) return { result: step.value, batches };
      yield;
    }
  } catch (error) {
    yield* applyBatches(store, invertBatches(batches));
    throw error;
  }
}
