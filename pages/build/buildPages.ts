import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { strToU8, zipSync } from 'fflate';

import { bundlePage } from './bundlePage';
import type { PageConfig } from './pageConfig';

// Usage: npm run build:pages [-- <page name>...]

const PAGES_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PAGES_DIRECTORY, '../mobile/assets/generated');
/** A fixed time makes the same sources give the same archive. */
const ARCHIVE_TIME = new Date(2020, 0, 1);

async function listPages(): Promise<{ config: PageConfig; directory: string }[]> {
  const pages = [];
  for (const name of await readdir(PAGES_DIRECTORY)) {
    const directory = path.join(PAGES_DIRECTORY, name);
    const configPath = path.join(directory, 'page.config.ts');
    if (!existsSync(configPath)) continue;
    const configModule: { pages: PageConfig[] } = await import(pathToFileURL(configPath).href);
    pages.push(...configModule.pages.map((config) => ({ config, directory })));
  }
  return pages;
}

async function writePage(config: PageConfig, directory: string): Promise<void> {
  const html = strToU8(await bundlePage(config, directory));
  // Stored, because inflating megabytes would block the app's JavaScript thread for seconds.
  const archive = zipSync({ 'index.html': html }, { level: 0, mtime: ARCHIVE_TIME });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${config.name}.zip`);
  // Metro watches the directory, and must never read half of a file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, archive);
  await rename(temporaryPath, outputPath);
  console.log(`${config.name}: ${Math.round(html.length / 1024)} KiB`);
}

const requestedNames = process.argv.slice(2);
const pages = await listPages();
const unknownName = requestedNames.find(
  (name) => !pages.some(({ config }) => config.name === name),
);
if (unknownName) throw new Error(`No page is named ${unknownName}`);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  pages
    .filter(({ config }) => requestedNames.length === 0 || requestedNames.includes(config.name))
    .map(({ config, directory }) => writePage(config, directory)),
);
