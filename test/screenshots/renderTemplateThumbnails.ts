import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addElement, updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { listScenes, setMainScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { CHROMIUM_OPTIONS } from '../support/chromium';
import { advanceFrames, openStandaloneGame } from '../support/standaloneGame';
import { buildTemplate } from '../templates/buildTemplate';

// Usage: npx tsx test/screenshots/renderTemplateThumbnails.ts [<template key>...]
// Plays a moment of each template in the player, without its widgets.

const OUTPUT_DIRECTORY = 'mobile/assets/templates';
const THUMBNAIL_SIZE = { width: 560, height: 350 };

interface Shot {
  sceneIndex: number;
  /** Overrides of the scene's camera. */
  camera: object;
  /** Each key is held for its number of frames. */
  keyPresses: [code: string, frameCount: number][];
}

const SHOTS: Record<string, Shot> = {
  platformer: {
    sceneIndex: 1,
    camera: { props: { zoom: 1.4 } },
    keyPresses: [
      ['Shift', 19],
      ['ArrowRight', 56],
      ['Space', 12],
    ],
  },
  flappy: {
    sceneIndex: 1,
    camera: { props: { zoom: 1.6 }, transform: { pos: { x: 0, y: 0, z: 0 } } },
    keyPresses: [
      ['Space', 40],
      ['Space', 40],
      ['Space', 40],
      ['Space', 12],
    ],
  },
  'top-down-shooter': {
    sceneIndex: 1,
    camera: { props: { zoom: 1.8 }, transform: { pos: { x: 0, y: -0.2, z: 0 } } },
    keyPresses: [
      ['Shift', 290],
      ['KeyF', 24],
    ],
  },
  'physics-puzzle': { sceneIndex: 2, camera: { props: { zoom: 1.05 } }, keyPresses: [] },
  'collector-3d': {
    sceneIndex: 1,
    camera: { props: { fieldOfView: 48 } },
    keyPresses: [['ArrowDown', 14]],
  },
  'falling-box': {
    sceneIndex: 0,
    camera: { props: { zoom: 2.4 }, transform: { pos: { x: 0, y: 1.6, z: 0 } } },
    keyPresses: [['Shift', 38]],
  },
};

async function buildShotProject(key: string) {
  const project = await buildTemplate(key);
  project.store.runEdit((transaction) => {
    const sceneId = listScenes(transaction)[SHOTS[key].sceneIndex].id;
    setMainScene(transaction, sceneId);
    const elements = transaction.listInContainer('element', sceneId);
    for (const { id, kind, parentId } of elements)
      if (kind === 'ui' && parentId === null) updateElement(transaction, id, { visible: false });
    const camera =
      elements.find(({ kind }) => kind === 'camera') ??
      addElement(transaction, { kind: 'camera', name: 'Camera', containerId: sceneId });
    updateElement(transaction, camera.id, SHOTS[key].camera);
  });
  return project;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const siteDirectory = await mkdtemp(path.join(tmpdir(), 'template-thumbnails-'));
const browser = await chromium.launch(CHROMIUM_OPTIONS);
try {
  for (const key of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SHOTS)) {
    const page = await browser.newPage({ viewport: THUMBNAIL_SIZE });
    await openStandaloneGame(page, path.join(siteDirectory, key), await buildShotProject(key));
    await advanceFrames(page, 5);
    for (const [code, frameCount] of SHOTS[key].keyPresses) {
      await page.keyboard.down(code);
      await advanceFrames(page, frameCount);
      await page.keyboard.up(code);
    }
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(`${OUTPUT_DIRECTORY}/${key}.webp`);
    await page.close();
    console.log(`${OUTPUT_DIRECTORY}/${key}.webp`);
  }
} finally {
  await browser.close();
  await rm(siteDirectory, { recursive: true });
}
