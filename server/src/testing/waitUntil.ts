import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MILLISECONDS = 20_000;

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + TIMEOUT_MILLISECONDS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isSatisfied}`);
    await setTimeout(10);
  }
}
