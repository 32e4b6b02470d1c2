import { GIT_TOKEN, runGit, startGitServer } from '@glowsmith/engine/git/testing/startGitServer';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';

import { enterNumber, getButton, openApp, openTab, tapButton } from '../support/app';
import { createGameProject, createVector } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { fillField } from '../support/forms';
import { AUTHOR_STORAGE, pushProject } from '../support/gitProject';

let server;
test.beforeAll(async () => void (server = await startGitServer()));
test.afterAll(() => server.stop());

/** Clones a project that has one sprite, moves the sprite to x = 2.5, and opens the Git screen. */
async function cloneAndMoveHero(page, storage = {}) {
  const repository = server.createRepository();
  const project = createGameProject();
  const hero = project.add({ name: 'Hero' });
  await pushProject(server, repository, project.store, 'Start');
  await openApp(page, { storage });
  await tapButton(page, 'Clone repo');
  await fillField(page, 'Remote URL', repository.url);
  await tapButton(page, 'Clone');
  await getButton(page, 'Hierarchy').tap({ timeout: 30_000 });
  await tapButton(page, 'Hero');
  await tapButton(page, 'Hierarchy');
  await enterNumber(page, 'Position X', '2.5');
  await openTab(page, 'More');
  await tapButton(page, 'Git');
  return { repository, project, hero };
}

async function commitChanges(page, message) {
  await fillField(page, 'Commit message', message);
  await tapButton(page, 'Commit');
}

test('acceptance 9: a scene change is committed as "move" and pushed with a token', async ({
  page,
}) => {
  const { repository, project } = await cloneAndMoveHero(page);
  await commitChanges(page, 'move');
  await fillField(page, 'Name', 'Zoë');
  await fillField(page, 'Email', 'zoe@example.com');
  await tapButton(page, 'Save');
  await tapButton(page, 'Push');
  await fillField(page, 'Access token', GIT_TOKEN);
  await tapButton(page, 'Save');

  await expect(page.getByText('Pushed.', { exact: true })).toBeVisible();
  await expect(page.getByText('No changes', { exact: true })).toBeVisible();
  expect(runGit(repository.directory, 'log', '-1', '--format=%s <%ae>')).toBe(
    'move <zoe@example.com>',
  );
  const scene = JSON.parse(
    runGit(repository.directory, 'show', `main:scenes/${project.sceneId}.json`),
  );
  expect(scene.elements[0].transform.pos.x).toBe(2.5);
});

test('a conflict blocks push until it is resolved, and the editor then shows the chosen value', async ({
  page,
}) => {
  const { repository, project, hero } = await cloneAndMoveHero(page, AUTHOR_STORAGE);
  await commitChanges(page, 'move');
  project.history.applyEdit((transaction) =>
    updateElement(transaction, hero.id, { transform: { pos: createVector(7.25) } }),
  );
  await pushProject(server, repository, project.store, 'Move further');
  await tapButton(page, 'Pull');
  await tapButton(page, 'Main');
  await expect(getButton(page, 'Push')).toBeDisabled();

  await tapButton(page, 'Keep theirs');
  await tapButton(page, 'Finish merge');
  await expect(getButton(page, 'Push')).toBeEnabled();
  await tapButton(page, 'Back');
  await openTab(page, 'Scene');
  await expect(getButton(page, 'Position X')).toContainText('7.25');
});

test('a change is shown as its property, and discarding it restores the open project', async ({
  page,
}) => {
  await cloneAndMoveHero(page);
  await tapButton(page, 'Main');
  await expect(page.getByRole('dialog')).toContainText(/Hero.*Position.*2\.5, 0, 0/);
  await tapButton(page, 'Discard changes');
  await tapButton(page, 'Discard');
  await expect(page.getByText('No changes', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Scene');
  await expect(getButton(page, 'Position X')).not.toContainText('2.5');
});
