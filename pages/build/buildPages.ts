import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  BUNDLED_PACK_KEYS,
  getBundledPackPath,
} from '@glowsmith/engine/assets/packs/bundledPackKeys';
import { createPageArchive } from '@glowsmith/engine/channel/pageArchive';

import { bundlePage } from './bundlePage';
import type { PageConfig } from './pageConfig';

// Usage: npm run build:pages [-- <page name or "packs">...]

const PAGES_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PAGES_DIRECTORY, '../mobile/assets/generated');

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

async function writeArchive(relativePath: string, archive: Uint8Array): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  // Metro watches the directory, and must never read half of a file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, archive);
  await rename(temporaryPath, outputPath);
  console.log(`${relativePath}: ${Math.round(archive.length / 1024)} KiB`);
}

async function writePage(config: PageConfig, directory: string): Promise<void> {
  const html = await bundlePage(config, directory);
  await writeArchive(`${config.name}.zip`, createPageArchive(html, config.isExported));
}

async function writePacks(): Promise<void> {
  const { buildPack } = await import('../packs/buildPack');
  await Promise.all(
    BUNDLED_PACK_KEYS.map(async (key) =>
      writeArchive(getBundledPackPath(key), await buildPack(key)),
    ),
  );
}

const targets = [
  ...(await listPages()).map(({ config, directory }) => ({
    name: config.name,
    write: () => writePage(config, directory),
  })),
  { name: 'packs', write: writePacks },
];
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !targets.some((target) => target.name === name));
if (unknownName) throw new Error(`No page is named ${unknownName}`);
await Promise.all(
  targets
    .filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name))
    .map(({ write }) => write()),
);
