import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { writeProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';
import { TestScene } from '@glowsmith/engine/runtime/testing/TestScene';

import { nodeFileSystem } from '../nodeFileSystem';
import { simulateProject } from './simulateProject';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'simulation-'));
  const scene = new TestScene();
  scene.addGround();
  scene.addVariable('score', 0);
  scene.add('Hero', { at: [0, 0.5], behaviors: { platformerController: {} } });
  scene.add('Coin', { at: [3, 0.5], behaviors: { collectible: {} } });
  await writeProjectDirectory(nodeFileSystem, join(directory, 'game'), scene.store);
});
afterAll(() => rm(directory, { recursive: true }));

async function simulate(replayText, frames = '60') {
  const input = join(directory, 'replay.json');
  await writeFile(input, replayText);
  const print = jest.spyOn(console, 'log').mockImplementation(() => {});
  await simulateProject(join(directory, 'game'), { frames, input });
  return JSON.parse(print.mock.lastCall[0]);
}

test('a replay saved with a byte order mark walks the hero into the coin', async () => {
  const result = await simulate(
    `\uFEFF${JSON.stringify({ events: [{ frame: 0, type: 'stick', action: 'move', x: 1, y: 0 }] })}`,
  );
  expect(result).toMatchObject({
    variables: { score: 1 },
    elements: [{ name: 'Ground', position: { x: 0, y: -0.5, z: 0 } }, { name: 'Hero' }],
    log: [],
  });
});

test.each([
  ['{', '60', 'is not JSON'],
  ['{"events":[{"frame":-1,"type":"tilt","x":0,"y":0}]}', '60', 'events.0.frame'],
  ['{"events":[]}', '1.5', '--frames'],
])('the replay %s with %s frames is refused with "%s"', async (replayText, frames, message) => {
  await expect(simulate(replayText, frames)).rejects.toThrow(message);
});
