import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

/** Returns a directory that is removed when the file's tests end. */
export function createTemporaryDirectory(prefix = 'glowsmith-export-') {
  const directory = mkdtempSync(join(tmpdir(), prefix));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a program and returns its stdout. Throws with its whole output if it fails. */
export function runTool(command, parameters, options = {}) {
  const { status, stdout, stderr, error } = spawnSync(command, parameters, {
    encoding: 'utf8',
    ...options,
  });
  if (status !== 0)
    throw new Error(`${command} exited with ${status}: ${error ?? stdout + stderr}`);
  return stdout;
}
