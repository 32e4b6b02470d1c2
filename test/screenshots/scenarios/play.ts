import { createId } from '@glowsmith/engine/project/primitives';

import { commonMessages } from '../../../mobile/src/locales/common';
import { playMessages } from '../../../mobile/src/locales/play';
import { tapButton } from '../../support/app';
import { createGameProject, createVector } from '../../support/createGameProject';
import { getPlayerElement, startPlayTest } from '../../support/playTest';
import { getCenter, longPress } from '../../support/touch';
import type { Scenario } from '../Scenario';

function createMeadow() {
  const project = createGameProject({ name: 'Meadow', scriptMode: 'csharp' });
  const createShape = (x, y, width, height, props, body = null) => ({
    transform: { pos: createVector(x, y) },
    props: { size: { x: width, y: height }, ...props },
    body,
  });
  project.addAll([
    createShape(-2, -5, 11, 9, { shape: 'circle', tint: '#8FD0D2' }),
    createShape(4, -6, 10, 8, { shape: 'circle', tint: '#6FBBB0' }),
    createShape(0, -9, 60, 10, { tint: '#A9714B' }),
    createShape(0, -4, 60, 0.7, { tint: '#70CE67' }, { type: 'static' }),
    createShape(-2.4, 4.6, 2.6, 0.8, { shape: 'capsule', opacity: 0.9 }),
    createShape(0, 2.6, 1, 1, {
      appearance: 'text',
      text: 'Meadow · مرج · Луг',
      fontSize: 0.7,
      tint: '#0B3A5C',
    }),
    createShape(-2.5, -2, 1.3, 1.3, { cornerRadius: 0.15, tint: '#E09A4E' }, {}),
    createShape(-0.5, -2, 1.2, 1.2, { shape: 'circle', tint: '#FF6B95' }, { shape: 'circle' }),
    createShape(2.2, -2, 1.6, 1.6, { shape: 'star', tint: '#FFC857' }, { shape: 'mesh' }),
    { kind: 'particles', transform: { pos: createVector(2.2, -2) } },
  ]);
  for (const [name, type, initial] of [
    ['score', 'number', 1250],
    ['playerName', 'text', 'Nova'],
    ['inventory', 'list', ['key', 'lantern', 'rope', 'map of the northern caves']],
  ]) {
    project.putRecord({
      recordType: 'variable',
      id: createId(),
      scope: 'global',
      ownerId: null,
      containerId: null,
      name,
      type,
      initial,
    });
  }
  return project;
}

export const capturePlayTest: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(playMessages);
  const project = createMeadow();
  const script = project.addScript(
    'Hero',
    `public override void Start() {
    System.Console.WriteLine("Level 1 loaded");
    for (int index = 0; index < 3; index++) System.Console.WriteLine("Coin placed");
    Audio.Play("fanfare");
    string[] items = new string[2];
    System.Console.WriteLine(items[2]);
  }`,
  );
  project.add({ kind: 'empty', name: 'Hero', scripts: [script] });
  await openApp({ project });
  await startPlayTest(page, translate('play'), translate('pause'));
  await page.getByText(translate('goToLine')).waitFor();
  await capture('play-error-toast');
  await page.getByText(translate('goToLine')).waitFor({ state: 'hidden' });
  await tapButton(page, translate('log'));
  await capture('play-log');
  await tapButton(page, translate('clearLog'));
  await capture('play-log-empty');
  await tapButton(page, translate('pause'));
  await tapButton(page, translate('colliders'));
  await tapButton(page, translate('variables'));
  await page.getByText('inventory').waitFor();
  await capture('play-variables');
  await getPlayerElement(page, translate('game')).dispatchEvent('crash');
  await tapButton(page, getTranslator(commonMessages)('close'));
  await capture('play-failed');
  await tapButton(page, translate('backToEditor'));
  await longPress(
    page,
    await getCenter(page.getByRole('button', { name: translate('play'), exact: true })),
  );
  await capture('play-menu');
};

export const capturePlayDisabled: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const project = createMeadow();
  project.addScript('Hero', 'int coins = 0');
  await openApp({ project });
  await tapButton(page, getTranslator(playMessages)('errorCount', { total: 1 }));
  await page.getByRole('alert').waitFor();
  await capture('play-disabled');
};

export const capture3dGame: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(playMessages);
  const project = createGameProject({ name: 'Island', dimension: '3d' });
  const createMesh = (primitive, pos, scale, props) => ({
    kind: 'mesh',
    transform: { pos: createVector(...pos), scale: createVector(...scale) },
    props: { primitive, ...props },
  });
  project.addAll([
    createMesh('box', [0, -0.25, 0], [6, 0.5, 7], { tint: '#79D872' }),
    createMesh('box', [0, -1.25, 0], [5.5, 1.5, 6.5], { tint: '#A9714B' }),
    createMesh('cylinder', [-1.8, 0.5, -2], [0.4, 1, 0.4], { tint: '#6B4630' }),
    createMesh('cone', [-1.8, 2, -2], [2, 2.4, 2], { tint: '#3FA66B' }),
    createMesh('box', [-1.4, 0.5, 1.6], [1, 1, 1], { tint: '#E09A4E' }),
    createMesh('capsule', [0.3, 0.9, 0.5], [1.8, 1.8, 1.8], { tint: '#7B5CFF', roughness: 0.4 }),
    createMesh('sphere', [1.8, 0.6, 2], [1.2, 1.2, 1.2], {
      tint: '#FFC857',
      metalness: 1,
      roughness: 0.3,
    }),
    createMesh('torus', [1.7, 0.25, -1.8], [1.6, 1.6, 1.6], { tint: '#FF6B95' }),
    { kind: 'particles', transform: { pos: createVector(1.7, 0.3, -1.8) } },
  ]);
  await openApp({ project });
  await startPlayTest(page, translate('play'), translate('pause'));
  await page.waitForTimeout(1000);
  await capture('play-3d');
};
