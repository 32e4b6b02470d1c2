import { enterNumber, getButton, openApp, openTab, tapButton } from '../support/app';
import {
  createCodeProject,
  getCodeFrame,
  HERO_SOURCE,
  tapLineEnd,
  waitForCode,
} from '../support/codeEditor';
import { createGameProject } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';

const getActiveLine = (page) => getCodeFrame(page).locator('.cm-activeLine');

async function readSavedSource(page, path = 'scripts/Hero.cs') {
  return (await readSavedProject(page)).listRecords('script').find((script) => script.path === path)
    ?.source;
}

/** Leaves the cursor on a new line at the end of Hero's `Update`. */
async function openNewLine(page) {
  await openApp(page, { project: createCodeProject(), tab: 'logic' });
  await openTab(page, 'Hero.cs');
  await waitForCode(page, 'class Hero');
  await tapLineEnd(page, 'Game.Log');
  await page.keyboard.press('Enter');
}

async function chooseAction(page, label: string) {
  await tapButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: label }).tap();
}

test('code written with completion, the symbol row and smart quotes is saved as plain code', async ({
  page,
}) => {
  await openNewLine(page);
  await page.keyboard.type('Game.Lo');
  await getCodeFrame(page)
    .getByRole('option', { name: /^Log\(/ })
    .tap();
  await expect(getCodeFrame(page).getByRole('tooltip')).toContainText('void Log(');
  for (const text of ['“', 'hi', '”']) await page.keyboard.insertText(text);
  await tapButton(page, ')');
  await tapButton(page, ';');
  await expect
    .poll(() => readSavedSource(page))
    .toBe(HERO_SOURCE.replace('(coins));\n', '(coins));\n    Game.Log("hi");\n'));
});

test('undo and redo step by words, also in the middle of a composition', async ({ page }) => {
  await openNewLine(page);
  await page.keyboard.type('// one two ');
  const session = await page.context().newCDPSession(page);
  for (const text of ['t', 'th', 'thr'])
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await expect(getActiveLine(page)).toHaveText('// one two thr');
  // A tap would move the browser's focus and end the composition, which a phone's native button does not.
  await getButton(page, 'Undo').dispatchEvent('click');
  await expect(getActiveLine(page)).toHaveText('// one two');
  await page.keyboard.press('Control+z');
  await expect(getActiveLine(page)).toHaveText('// one');
  await tapButton(page, 'Redo');
  await expect(getActiveLine(page)).toHaveText('// one two');
});

test('after a crash the page returns with the text and the cursor', async ({ page }) => {
  await openNewLine(page);
  await page.keyboard.type('// kept');
  await expect.poll(() => readSavedSource(page)).toContain('// kept');
  const oldFrame = await page.getByTitle('Code editor').elementHandle();
  await oldFrame.dispatchEvent('crash');
  await oldFrame.waitForElementState('hidden');
  await waitForCode(page, 'class Hero');
  await tapButton(page, ';');
  await expect.poll(() => readSavedSource(page)).toContain('// kept;\n');
});

test('go to definition opens the declaration in another file', async ({ page }) => {
  await openNewLine(page);
  await page.keyboard.type('Coin.Describe(1);');
  for (let index = 0; index < 6; index += 1) await page.keyboard.press('ArrowLeft');
  await chooseAction(page, 'Go to definition');
  await expect(getActiveLine(page)).toHaveText('public static string Describe(int count)');
});

test('replace all changes each match that has the same case', async ({ page }) => {
  await openNewLine(page);
  await chooseAction(page, 'Find and replace');
  await page.getByRole('textbox', { name: 'Find' }).fill('coin');
  await expect(page.getByText('1/3')).toBeVisible();
  await tapButton(page, 'Match case');
  await page.getByRole('textbox', { name: 'Replace with' }).fill('gem');
  await tapButton(page, 'Replace all');
  await expect.poll(() => readSavedSource(page)).toMatch(/int gems = 0;[^]*Coin\.Describe\(gems\)/);
});

test('a script made in the inspector of a blocks project keeps its field value when renamed', async ({
  page,
}) => {
  const project = createGameProject();
  project.add({ name: 'big rock' });
  await openApp(page, { project });
  for (const label of ['Hierarchy', 'big rock', 'Hierarchy', 'Add script', 'C#', 'Create'])
    await tapButton(page, label);
  await enterNumber(page, 'Turn speed', '45');
  await tapButton(page, 'Edit code');
  await waitForCode(page, 'class BigRock');
  await chooseAction(page, 'Rename');
  await page.getByRole('dialog').getByRole('textbox').fill('Spinner');
  await page.keyboard.press('Enter');
  await waitForCode(page, 'class Spinner');
  await expect
    .poll(async () => (await readSavedProject(page)).listRecords('element')[0].scripts)
    .toMatchObject([{ path: 'scripts/Spinner.cs', params: { turnSpeed: 45 } }]);
});

test('deleting a script first lists the elements that use it', async ({ page }) => {
  await openApp(page, { project: createCodeProject({ 'Rock.cs': 'class Rock {}' }), tab: 'logic' });
  await waitForCode(page, 'class Rock');
  await chooseAction(page, 'Delete');
  const dialog = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  await expect(dialog.getByText('Main › Rock')).toBeVisible();
  await dialog.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('No scripts yet')).toBeVisible();
});
