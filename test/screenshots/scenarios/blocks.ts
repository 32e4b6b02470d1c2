import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';

import { blockEditorMessages } from '../../../mobile/src/locales/blocks';
import { commonMessages } from '../../../mobile/src/locales/common';
import { logicMessages } from '../../../mobile/src/locales/logic';
import { getButton, tapButton } from '../../support/app';
import { createHeroProject } from '../../support/blocksProject';
import { getCenter, longPress } from '../../support/touch';
import type { Scenario } from '../Scenario';

export const captureBlockEditor: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...logicMessages, ...blockEditorMessages });
  const dialog = page.getByRole('dialog').last();
  const closeSheet = () =>
    dialog
      .getByRole('button', { name: translate('close') })
      .last()
      .tap();
  await openApp({ project: createHeroProject(), tab: 'logic' });
  await getButton(page, translate('addEvent')).waitFor();
  await capture('blocks-empty');
  await tapButton(page, 'Level 1');
  await capture('blocks-switcher');
  await tapButton(page, 'Hero');
  await capture('blocks');
  const start = await getCenter(page.getByRole('button', { name: /: 1$/ }));
  await longPress(page, start, { x: start.x, y: start.y + 185 }, () => capture('blocks-drag'));
  await tapButton(page, translate('moreActions'));
  await tapButton(page, translate('disable'));
  await tapButton(page, translate('moreActions'));
  await tapButton(page, translate('comment'));
  await dialog.getByRole('textbox').fill('One point for each coin');
  await tapButton(page, translate('save'));
  await capture('blocks-disabled');
  await tapButton(page, translate('deselect'));

  await page.getByRole('button', { name: /: 10$/ }).tap();
  for (const key of ['2', '×', '5']) await tapButton(page, key);
  await capture('blocks-keypad');
  await tapButton(page, translate('done'));
  await page.getByRole('radio').nth(1).tap();
  await getButton(page, translate('convert')).waitFor();
  await capture('blocks-source');
  await page.getByRole('radio').first().tap();

  await tapButton(page, translate('data'));
  await capture('blocks-palette');
  await dialog.getByRole('button', { name: /0$/ }).first().tap();
  await capture('blocks-variable-picker');
  await closeSheet();
  await getButton(page, translate('errorCount', { count: 1 })).tap();
  await capture('blocks-problem');
  await tapButton(page, translate('moreActions'));
  await capture('blocks-menu');
  await closeSheet();

  await tapButton(page, 'Hero');
  await tapButton(page, translate('newCustomBlock'));
  await tapButton(page, translate('addParameter'));
  await tapButton(page, translate('create'));
  await capture('blocks-custom');
};

export const captureMissingBody: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(blockEditorMessages);
  const project = createHeroProject();
  const hero = project.store.listRecords('element').find(({ name }) => name === 'Hero');
  project.history.applyEdit((transaction) => updateElement(transaction, hero.id, { body: null }));
  await openApp({ project, tab: 'logic' });
  await tapButton(page, 'Level 1');
  await tapButton(page, 'Hero');
  await getButton(page, translate('addBody')).waitFor();
  await capture('blocks-missing-body');
};
