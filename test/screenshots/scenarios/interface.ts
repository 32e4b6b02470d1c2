import { layoutMessages } from '@glowsmith/engine/locales/interfaceLayouts';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { interfaceMessages } from '../../../mobile/src/locales/interface';
import { sceneMessages } from '../../../mobile/src/locales/scene';
import { getButton, tapButton } from '../../support/app';
import { createInterfaceProject } from '../../support/interfaceProject';
import type { Scenario, ScenarioContext } from '../Scenario';

function createSteps({ page, getTranslator }: ScenarioContext) {
  const translate = getTranslator({ ...sceneMessages, ...layoutMessages, ...interfaceMessages });
  return {
    translate,
    tap: (key) => tapButton(page, translate(key)),
    tapOption: (key) => page.getByRole('radio', { name: translate(key), exact: true }).tap(),
  };
}

export const captureNewInterface: Scenario = async (context) => {
  const { page, openApp, capture } = context;
  const { tap, tapOption, translate } = createSteps(context);
  await openApp({ project: createTestProject({ name: 'Coin Hopper' }), tab: 'interface' });
  await capture('interface-empty');
  await tap('chooseLayout');
  await page.getByRole('dialog').locator('img').nth(4).waitFor();
  await capture('interface-add-layouts');
  await tap('mainMenu');
  await capture('interface-main-menu');
  await tap('addWidget');
  await page.getByRole('dialog').locator('img').nth(11).waitFor();
  await capture('interface-add-widgets');
  await tapOption('saved');
  await tap('newButton');
  await getButton(page, translate('preset.ghost')).locator('img').waitFor();
  await capture('button-maker-gallery');
  await tap('preset.gold');
  await capture('button-maker');
  await tap('addToScene');
  await capture('interface-saved-button');
};

export const captureGameInterface: Scenario = async (context) => {
  const { page, openApp, capture } = context;
  const { tap, translate } = createSteps(context);
  await openApp({ project: createInterfaceProject(), tab: 'interface' });
  await capture('interface-hud');
  await tap('theme');
  await tap('theme.candy');
  await capture('interface-theme');
  await tap('editTheme');
  await getButton(page, translate('part')).evaluate((row) => row.scrollIntoView());
  await capture('interface-theme-editor');
  await tapButton(page, 'Options');
  await capture('interface-options');
  await tap('hierarchy');
  await tapButton(page, 'Jump');
  await capture('interface-hierarchy');
  await tap('hierarchy');
  await tap('rotateScreen');
  await capture('interface-rotated');
};
