import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { commonMessages } from '../../../mobile/src/locales/common';
import { editorShellMessages } from '../../../mobile/src/locales/editorShell';
import { homeMessages } from '../../../mobile/src/locales/home';
import { newProjectMessages } from '../../../mobile/src/locales/newProject';
import { projectSettingsMessages } from '../../../mobile/src/locales/projectSettings';
import { settingsMessages } from '../../../mobile/src/locales/settings';
import { openTab, tapButton } from '../../support/app';
import { setSettingsScreenFailing, setWritesFailing } from '../../support/failures';
import type { Scenario } from '../Scenario';

export const captureFirstRun: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({
    ...homeMessages,
    ...newProjectMessages,
    ...editorShellMessages,
    ...settingsMessages,
  });
  await openApp();
  await capture('home-empty');
  await tapButton(page, translate('newProject'));
  await capture('new-project');
  await tapButton(page, translate('create'));
  await capture('new-project-error');
  await page.getByRole('textbox').fill('Coin Hopper');
  await tapButton(page, translate('create'));
  await openTab(page, translate('more'));
  await capture('editor-more');
  await tapButton(page, translate('settings'));
  await capture('settings');
  await tapButton(page, translate('language'));
  await capture('settings-language');
  await page.keyboard.press('Escape');
  await tapButton(page, translate('credits'));
  await capture('credits');
};

export const captureProjectList: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...homeMessages });
  await openApp({
    projects: [
      createTestProject({ name: 'Damaged' }),
      createTestProject({
        name: 'The remarkably long adventures of a very small robot, part 2',
        scriptMode: 'cpp',
      }),
      createTestProject({ name: 'Sky Islands', dimension: '3d', scriptMode: 'csharp' }),
      createTestProject({ name: 'Coin Hopper' }),
    ],
    async editFiles(fileSystem, [damagedLocalId]) {
      for (const path of fileSystem.listPaths())
        if (path.includes(damagedLocalId) && path.endsWith('project.json'))
          await fileSystem.writeText(path, '{');
    },
  });
  await capture('home');
  await tapButton(page, translate('projectActions', { name: 'Coin Hopper' }));
  await capture('home-menu');
  await tapButton(page, translate('rename'));
  await capture('home-rename');
  await tapButton(page, translate('cancel'));
  await tapButton(page, translate('projectActions', { name: 'Coin Hopper' }));
  await tapButton(page, translate('delete'));
  await capture('home-delete');
  await tapButton(page, translate('cancel'));
  await tapButton(page, translate('searchProjects'));
  await page.getByRole('textbox').fill('zebra');
  await capture('home-no-results');
};

export const captureSaveFailure: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...projectSettingsMessages, ...commonMessages });
  await openApp({ project: createTestProject({ name: 'Coin Hopper' }), tab: 'more' });
  await setWritesFailing(page, true);
  await tapButton(page, translate('title'));
  await tapButton(page, translate('width'));
  for (const key of ['2', '×', '4', translate('done')]) await tapButton(page, key);
  await capture('keypad-refusal');
  for (const key of ['0', translate('done'), translate('back'), translate('retry')])
    await tapButton(page, key);
  await capture('editor-save-failed');
  await tapButton(page, translate('back'));
  await capture('editor-leave-unsaved');
};

export const captureRecovery: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(editorShellMessages);
  await openApp({ project: createTestProject(), tab: 'more' });
  await setSettingsScreenFailing(page, true);
  // The injected failure is reported on the console, where it would fail the run.
  await page.evaluate(() => void (console.error = console.debug));
  await tapButton(page, translate('settings'));
  await page.getByText(translate('recoveryTitle')).waitFor();
  await capture('recovery');
};
