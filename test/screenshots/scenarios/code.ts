import { codeMessages } from '../../../mobile/src/locales/code';
import { commonMessages } from '../../../mobile/src/locales/common';
import { editorShellMessages } from '../../../mobile/src/locales/editorShell';
import { logicMessages } from '../../../mobile/src/locales/logic';
import { sceneMessages } from '../../../mobile/src/locales/scene';
import { openTab, tapButton } from '../../support/app';
import {
  COIN_SOURCE,
  createCodeProject,
  getCodeFrame,
  HERO_SOURCE,
  tapLineEnd,
  waitForCode,
} from '../../support/codeEditor';
import type { Scenario } from '../Scenario';

export const captureCodeEditor: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...logicMessages, ...codeMessages });
  const title = translate('codeEditor');
  const frame = getCodeFrame(page, title);
  const dialog = page.getByRole('dialog').last();
  const closeSheet = () =>
    dialog
      .getByRole('button', { name: translate('close') })
      .last()
      .tap();
  async function chooseAction(label: string) {
    await tapButton(page, translate('moreActions'));
    await dialog.getByRole('button', { name: label }).tap();
  }
  const project = createCodeProject({
    'Hero.cs': HERO_SOURCE.replace('coins = 0;', 'coins = 0'),
    'Coin.cs': COIN_SOURCE,
  });
  await openApp({ project, tab: 'logic' });
  await page.getByRole('tab', { name: /Hero\.cs/ }).tap();
  await waitForCode(page, 'class Hero', title);
  await page.getByText(translate('fixToPlay')).waitFor();
  await frame.locator('.cm-line.error-line').waitFor();
  await capture('code-error');

  await tapLineEnd(page, 'Game.Log', title);
  await page.keyboard.type('\nElement.App');
  await frame.getByRole('option').first().waitFor();
  await capture('code-completion');
  await frame.getByRole('option').first().tap();
  await frame.getByRole('tooltip').waitFor();
  await capture('code-signature');

  await chooseAction(translate('findAndReplace'));
  await page.getByRole('textbox', { name: translate('find'), exact: true }).fill('coin');
  await capture('code-find');
  await tapButton(page, translate('close'));

  await tapButton(page, translate('moreActions'));
  await capture('code-menu');
  await tapButton(page, translate('apiReference'));
  await dialog.getByRole('button', { name: /^Element/ }).waitFor();
  await capture('code-api-types');
  await dialog.getByRole('textbox').fill('veloc');
  await capture('code-api');
  await closeSheet();
  await chooseAction(translate('textSettings'));
  await tapButton(page, translate('largerText'));
  await capture('code-text-settings');
  await closeSheet();

  await openTab(page, getTranslator(editorShellMessages)('scene'));
  const hierarchyLabel = getTranslator(sceneMessages)('hierarchy');
  await tapButton(page, hierarchyLabel);
  await tapButton(page, 'Hero');
  await tapButton(page, hierarchyLabel);
  await page.getByRole('button', { name: translate('editCode') }).waitFor();
  await page.getByText('Hero.cs', { exact: true }).evaluate((title) => title.scrollIntoView());
  await capture('code-inspector');
};
