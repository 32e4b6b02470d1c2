import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import { listStandaloneFiles } from '@glowsmith/engine/player/standaloneFiles';
import type { Page } from '@playwright/test';

import type { SeededProject } from './app';

/** Replaces the display's clock. `runFrame()` then runs one frame, at 60 Hz by default, and returns its milliseconds of script time. */
export const MANUAL_FRAMES_SCRIPT = `{
  let callbacks = new Map();
  let nextId = 1;
  let time = null;
  window.requestAnimationFrame = (callback) => (callbacks.set(nextId, callback), nextId++);
  window.cancelAnimationFrame = (id) => callbacks.delete(id);
  window.runFrame = (milliseconds = 1000 / 60) => {
    const dueCallbacks = callbacks;
    callbacks = new Map();
    time = (time ?? performance.now()) + milliseconds;
    const startTime = performance.now();
    for (const callback of dueCallbacks.values()) callback(time);
    return performance.now() - startTime;
  };
}`;

/** Writes the playable site of a project. */
export async function writeStandaloneGame(
  directory: string,
  { store, assetContents }: SeededProject,
): Promise<void> {
  const { code, problems } = await compileProject(store);
  if (code === null)
    throw new Error(problems.map((problem) => formatProblem(problem, 'en')).join('\n'));
  const archiveUrl = new URL(
    `../../mobile/assets/generated/${getPlayerPageName(store.getProject().dimension)}.zip`,
    import.meta.url,
  );
  const files = listStandaloneFiles({
    reader: store,
    code,
    playerArchive: await readFile(archiveUrl),
    readAssetContent: async ({ contentHash }) => assetContents.get(contentHash),
  });
  await mkdir(path.join(directory, 'files'), { recursive: true });
  for (const file of files)
    await writeFile(path.join(directory, file.path), await file.readContent());
}

/** Opens the project's export from `file://`, stopped at its first frame. */
export async function openStandaloneGame(
  page: Page,
  directory: string,
  project: SeededProject,
): Promise<void> {
  await writeStandaloneGame(directory, project);
  await page.addInitScript(MANUAL_FRAMES_SCRIPT);
  await page.goto(pathToFileURL(path.join(directory, 'index.html')).href);
  await page.locator('body.loaded').waitFor();
  // The first animation frame starts the game's clock.
  await advanceFrames(page, 1);
}

export async function advanceFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(`for (let index = 0; index < ${frameCount}; index += 1) runFrame()`);
}
