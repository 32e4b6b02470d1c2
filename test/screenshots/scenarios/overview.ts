import { listScenes, setMainScene } from '@glowsmith/engine/project/edits/sceneEdits';

import { commonMessages } from '../../../mobile/src/locales/common';
import { sceneMessages } from '../../../mobile/src/locales/scene';
import { getButton, tapButton } from '../../support/app';
import { buildTemplate } from '../../templates/buildTemplate';
import type { Scenario } from '../Scenario';

const ASSET_LOAD_MILLISECONDS = 2500;

const GAMES = [
  ['top-down-shooter', 'Comet Patrol', 'blocks'],
  ['collector-3d', 'Sky Islands', 'csharp'],
  ['platformer', 'Coin Hopper', 'blocks'],
];

async function buildFirstLevel([key, name, scriptMode]) {
  const project = await buildTemplate(key, { name, scriptMode });
  const level = listScenes(project.store)[1];
  project.store.runEdit((transaction) => setMainScene(transaction, level.id));
  const player = project.store
    .listInContainer('element', level.id)
    .find(({ tags }) => tags.includes('player'));
  return { ...project, key, name, playerName: player.name };
}

/** Template games in the editor, and then on the home screen with the thumbnails that this leaves. */
export const captureOverview: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...sceneMessages });
  const projects = await Promise.all(GAMES.map(buildFirstLevel));
  await openApp({ projects });
  for (const { key, name, playerName } of projects) {
    await page.getByText(name, { exact: true }).tap();
    await tapButton(page, translate('hierarchy'));
    await page.getByRole('textbox').fill(playerName);
    await getButton(page, playerName).first().tap();
    // Searching raised the sheet to its full height.
    await page.keyboard.press('Escape');
    await tapButton(page, translate('hierarchy'));
    await page.waitForTimeout(ASSET_LOAD_MILLISECONDS);
    await capture(`overview-${key}`);
    await tapButton(page, translate('back'));
    await page.waitForTimeout(ASSET_LOAD_MILLISECONDS);
  }
  await capture('overview-home');
};
