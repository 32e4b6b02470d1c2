import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let directory;

function runCommand(...commandArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...commandArguments], {
    encoding: 'utf8',
  });
}

function createFallingBox() {
  return runCommand('create-project', directory, '--template', 'falling-box');
}

beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'glowsmith-cli-'))));
afterEach(() => rmSync(directory, { recursive: true }));

test('list-templates prints the key, dimension and modes of each template', () => {
  expect(JSON.parse(runCommand('list-templates').stdout)).toContainEqual({
    key: 'falling-box',
    dimension: '2d',
    scriptModes: ['blocks', 'csharp', 'java', 'cpp'],
  });
});

test('a created project passes check-project', () => {
  createFallingBox();
  expect(runCommand('check-project', directory)).toMatchObject({ status: 0, stderr: '' });
});

test('the box of falling-box falls by gt²/2 in half a second', () => {
  createFallingBox();
  const { elements } = JSON.parse(
    runCommand('simulate-project', directory, '--frames', '30').stdout,
  );
  expect(elements.find(({ name }) => name === 'Box').position.y).toBeCloseTo(5 - 9.81 / 8, 1);
});

test('create-project leaves a directory that is not empty as it is', () => {
  writeFileSync(join(directory, 'notes.txt'), 'mine');
  expect([createFallingBox().status, readdirSync(directory)]).toEqual([1, ['notes.txt']]);
});

test('check-project reports a damaged file as file:line:column: message', () => {
  createFallingBox();
  writeFileSync(join(directory, 'assets.json'), '{');
  expect(runCommand('check-project', directory)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^assets\.json:1:1: .*damaged/),
  });
});
