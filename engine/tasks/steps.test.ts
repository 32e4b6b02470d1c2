import { jest } from '@jest/globals';

import { mapInSteps, runAllSteps, runInSlices, SLICE_MILLISECONDS } from './steps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step advances the clock by half of a slice. */
function createSlowSteps(stepCount, completedIndices = []) {
  return mapInSteps(Array.from({ length: stepCount }), (_, index) => {
    jest.setSystemTime(Date.now() + SLICE_MILLISECONDS / 2);
    completedIndices.push(index);
    return index * 2;
  });
}

test('running all steps returns the result of the computation', () => {
  expect(runAllSteps(createSlowSteps(3))).toEqual([0, 2, 4]);
});

test('a timer runs after the first slice, before the remaining steps', async () => {
  const completedIndices = [];
  setTimeout(() => completedIndices.push('timer'), 0);
  const result = runInSlices(createSlowSteps(3, completedIndices));
  await jest.runAllTimersAsync();
  await result;
  expect(completedIndices).toEqual([0, 1, 'timer', 2]);
});

test('an aborted signal stops the steps at the end of the slice', async () => {
  const completedIndices = [];
  const result = runInSlices(createSlowSteps(5, completedIndices), { aborted: true }).catch(
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  expect([await result, completedIndices]).toEqual(['cancelled', [0, 1]]);
});
