/** Starts a sliced edit that runs `edit` in a later task, or when the history finishes it. */
export function startPendingEdit(history, edit) {
  const getTime = Date.now;
  let time = getTime();
  // With a clock that advances a second for each reading, the first slice has one step.
  Date.now = () => (time += 1000);
  try {
    return history.applyEditInSlices(function* (transaction) {
      yield;
      edit(transaction);
    });
  } finally {
    Date.now = getTime;
  }
}
