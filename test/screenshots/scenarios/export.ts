import { createScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import { GIT_TOKEN, startGitServer } from '@glowsmith/engine/git/testing/startGitServer';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { commonMessages } from '../../../mobile/src/locales/common';
import { exportMessages } from '../../../mobile/src/locales/export';
import { gitMessages } from '../../../mobile/src/locales/git';
import { getButton, tapButton } from '../../support/app';
import { fillField } from '../../support/forms';
import { AUTHOR_STORAGE, pushProject } from '../../support/gitProject';
import type { Scenario } from '../Scenario';

export const captureExport: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(exportMessages);
  const translateCommon = getTranslator(commonMessages);
  await openApp({ project: createTestProject({ name: 'Coin Hopper' }), tab: 'more' });
  await tapButton(page, translate('title'));
  await getButton(page, translate('continue')).waitFor();
  await capture('export-formats');

  await tapButton(page, translate('continue'));
  await getButton(page, translate('createKeystore')).waitFor();
  await capture('export-android');
  await tapButton(page, translate('createKeystore'));
  await fillField(page, translate('ownerName'), 'Zoë Studio');
  await fillField(page, translate('storePassword'), 'secret-1');
  await fillField(page, translate('repeatPassword'), 'secret-1');
  await capture('export-new-keystore');
  await tapButton(page, translateCommon('create'));
  await getButton(page, translate('later')).tap({ timeout: 30_000 });

  await fillField(page, translate('storePassword'), 'wrong');
  await tapButton(page, translate('buildAndShare'));
  await page.getByRole('alert').first().waitFor();
  await capture('export-wrong-password');
  await fillField(page, translate('storePassword'), 'secret-1');
  await Promise.all([
    page.waitForEvent('download', { timeout: 30_000 }),
    tapButton(page, translate('buildAndShare')),
  ]);
  await tapButton(page, translateCommon('back'));
  await getButton(page, `${translateCommon('share')} Coin-Hopper.apk`).scrollIntoViewIfNeeded();
  await capture('export-history');
};

function createGame() {
  const project = createTestProject({ name: 'Coin Hopper' });
  const hero = project.add({ name: 'Hero' });
  const editGame = (speed) =>
    project.history.applyEdit((transaction) => {
      updateElement(transaction, hero.id, {
        transform: { pos: { x: speed, y: 0.5, z: 0 } },
        props: { opacity: 1 / speed },
      });
      const source = `using Glowsmith;\n\npublic class Hero : Script\n{\n  public float speed = ${speed}f;\n  int coins = 0;\n}\n`;
      transaction.putRecord(createScriptRecord('scripts/Hero.cs', source));
    });
  editGame(2);
  return { ...project, editGame };
}

/** Shows the changes of a new repository, and then the conflicts with a remote that holds other values. */
export const captureGit: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(gitMessages);
  const translateCommon = getTranslator(commonMessages);
  const server = await startGitServer();
  try {
    const repository = server.createRepository();
    const game = createGame();
    await openApp({ project: game, tab: 'more', storage: AUTHOR_STORAGE });
    await tapButton(page, 'Git');
    await getButton(page, translate('startRepository')).waitFor();
    await capture('git-empty');
    await tapButton(page, translate('startRepository'));
    await fillField(page, translate('remoteUrl'), repository.url);
    await tapButton(page, translate('start'));
    await fillField(page, translate('commitMessage'), 'Add the hero');
    await capture('git-changes');
    await tapButton(page, 'Hero.cs');
    await page.getByText('using Glowsmith;').waitFor();
    await capture('git-diff');
    await tapButton(page, translateCommon('close'));
    await tapButton(page, translate('commit'));
    await page.getByText(translate('noChanges'), { exact: true }).waitFor();

    await tapButton(page, translate('push'));
    await fillField(page, translate('token'), GIT_TOKEN);
    await capture('git-token');
    await tapButton(page, translateCommon('cancel'));
    game.editGame(8);
    await pushProject(server, repository, game.store, 'Speed up the hero');
    await tapButton(page, translate('pull'));
    await getButton(page, translate('finishMerge')).waitFor();
    await capture('git-conflicts');
    await tapButton(page, 'Main');
    await capture('git-scene-conflict');
    await tapButton(page, translate('keepTheirs'));
    await tapButton(page, 'Hero.cs');
    await capture('git-script-conflict');
    await tapButton(page, translate('editText'));
    await capture('git-merged-text');
    await page.getByLabel(translate('mergedText')).fill('// Merged\n');
    await tapButton(page, translateCommon('save'));
    await tapButton(page, translate('finishMerge'));
    await page.getByRole('radio', { name: translate('history') }).tap();
    await capture('git-history');
    await tapButton(page, translate('addWorkflow'));
    await capture('git-workflow');
  } finally {
    await server.stop();
  }
};
