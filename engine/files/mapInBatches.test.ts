import { yieldToEventLoop } from '../tasks/steps';
import { mapInBatches } from './mapInBatches';

const items = Array.from({ length: 50 }, (_, index) => index);

test('the results keep the order of the items', async () => {
  expect(await mapInBatches(items, async (item) => item)).toEqual(items);
});

test('at most 20 calls are pending at once', async () => {
  let pendingCount = 0;
  const pendingCounts = await mapInBatches(items, async () => {
    const count = (pendingCount += 1);
    await yieldToEventLoop();
    pendingCount -= 1;
    return count;
  });
  expect(Math.max(...pendingCounts)).toBe(20);
});
