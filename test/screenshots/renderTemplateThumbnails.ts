import { mkdirSync } from 'node:fs';

import { LOCAL_LAYOUT } from '@glowsmith/engine/project/storage/localLayout';
import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';
import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';

import { openApp, tapButton } from '../support/app';
import { CHROMIUM_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../support/chromium';
import { readPreviewFiles } from '../support/previewFiles';
import startPreviewServer from '../support/previewServer';

// Usage: npx tsx test/screenshots/renderTemplateThumbnails.ts [<template key>...]
// Opens each template in the editor, and keeps the thumbnail that the editor saves for it.

const OUTPUT_DIRECTORY = 'mobile/assets/templates';
const THUMBNAIL_SIZE = { width: 560, height: 350 };

const requestedKeys = process.argv.slice(2);
const templates = PROJECT_TEMPLATES.filter(
  ({ key }) => requestedKeys.length === 0 || requestedKeys.includes(key),
);
const projects = await Promise.all(
  templates.map((template) =>
    buildNewProject(
      { ...template, name: template.key, scriptMode: template.scriptModes[0], language: 'en' },
      template,
    ),
  ),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const stopPreviewServer = await startPreviewServer();
const browser = await chromium.launch(CHROMIUM_OPTIONS);
try {
  const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  let localIds: string[];
  await openApp(page, { projects, editFiles: async (_fileSystem, ids) => void (localIds = ids) });
  for (const [index, { key }] of templates.entries()) {
    await tapButton(page, key);
    await tapButton(page, 'Back');
    await expect(async () => {
      const files = await readPreviewFiles(page);
      const thumbnailPath = files
        .listPaths()
        .find((path) => path.endsWith(`${localIds[index]}/${LOCAL_LAYOUT.thumbnail}`));
      await sharp(await files.readBytes(thumbnailPath))
        .resize(THUMBNAIL_SIZE)
        .webp({ quality: 88 })
        .toFile(`${OUTPUT_DIRECTORY}/${key}.webp`);
    }).toPass({ timeout: 30_000 });
    console.log(`${OUTPUT_DIRECTORY}/${key}.webp`);
  }
} finally {
  await browser.close();
  await stopPreviewServer();
}
