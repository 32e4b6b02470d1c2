import { createId } from '@glowsmith/engine/project/primitives';

import { getButton, openApp, openTab, tapButton } from '../support/app';
import { createCodeProject, getCodeFrame, waitForCode } from '../support/codeEditor';
import { expect, test } from '../support/fixtures';
import { startPlayTest } from '../support/playTest';

/** `statement` is on line 5 of each script. */
const LANGUAGES = [
  {
    title: 'C#',
    scriptMode: 'csharp',
    extension: 'cs',
    createSource: (name, statement) =>
      `using Glowsmith;\n\npublic class ${name} : Script {\n  public override void Update(float deltaTime) {\n    ${statement}\n  }\n}\n`,
    throwStatement: 'throw new System.Exception("No fuel");',
    countStatement: 'Variables.Add("frames", 1);',
  },
  {
    title: 'Java',
    scriptMode: 'java',
    extension: 'java',
    createSource: (name, statement) =>
      `import glowsmith.*;\n\npublic class ${name} extends Script {\n  public void update(double deltaTime) {\n    ${statement}\n  }\n}\n`,
    throwStatement: 'throw new IllegalStateException("No fuel");',
    countStatement: 'Variables.add("frames", 1);',
  },
  {
    title: 'C++',
    scriptMode: 'cpp',
    extension: 'cpp',
    createSource: (name, statement) =>
      `#include <glowsmith.h>\n#include <stdexcept>\nclass ${name} : public glowsmith::Script {\n  public: void update(double delta_time) override {\n    ${statement}\n  }\n};\n`,
    throwStatement: 'throw std::runtime_error("No fuel");',
    countStatement: 'glowsmith::Variables::add("frames", 1);',
  },
];

for (const {
  title,
  scriptMode,
  extension,
  createSource,
  throwStatement,
  countStatement,
} of LANGUAGES) {
  test(`acceptance 5: a syntax error in ${title} shows its line and disables Play until it is fixed`, async ({
    page,
  }) => {
    const sources = {
      [`Coin.${extension}`]: createSource('Coin', ''),
      [`Hero.${extension}`]: createSource('Hero', 'int coins = ;'),
    };
    await openApp(page, { project: createCodeProject(sources, scriptMode), tab: 'logic' });
    const errorRow = page.getByRole('button', { name: new RegExp(`^Hero\\.${extension}:5: `) });
    await expect(errorRow).toBeVisible();
    await expect(getButton(page, 'Play')).toBeDisabled();

    await errorRow.tap();
    await waitForCode(page, 'class Hero');
    await expect(getCodeFrame(page).locator('.cm-activeLine.error-line')).toHaveText(
      'int coins = ;',
    );
    await tapButton(page, 'Errors to fix: 1');
    await expect(page.getByText(`Fix this to play: Hero.${extension}:5: `)).toBeVisible();
    await expect(getButton(page, 'Stop')).toBeHidden();

    await tapButton(page, 'Show');
    await expect(getCodeFrame(page).getByRole('textbox')).toBeFocused();
    await page.keyboard.type('0');
    await expect(getButton(page, 'Play')).toBeEnabled();
  });

  test(`acceptance 6: an exception in ${title} is logged, and other elements and the editor keep running`, async ({
    page,
  }) => {
    const sources = {
      [`Counter.${extension}`]: createSource('Counter', countStatement),
      [`Hero.${extension}`]: createSource('Hero', throwStatement),
    };
    const project = createCodeProject(sources, scriptMode);
    project.putRecord({
      recordType: 'variable',
      id: createId(),
      scope: 'global',
      ownerId: null,
      containerId: null,
      name: 'frames',
      type: 'number',
      initial: 0,
    });
    await openApp(page, { project, tab: 'logic' });
    await startPlayTest(page);
    await tapButton(page, 'Log');
    const logEntry = page.getByRole('button', {
      name: new RegExp(`Hero\\.${extension}:5: .*No fuel`),
    });
    await expect(logEntry).toHaveCount(1);

    await page.getByRole('radio', { name: 'Variables' }).tap();
    const readFrameCount = async () =>
      Number(
        await page
          .getByText('frames', { exact: true })
          .locator('../..')
          .getByText(/^\d+$/)
          .textContent(),
      );
    const frameCount = await readFrameCount();
    await expect.poll(readFrameCount).toBeGreaterThan(frameCount);

    await page.getByRole('radio', { name: 'Log' }).tap();
    await logEntry.tap();
    await waitForCode(page, 'class Hero');
    await expect(getCodeFrame(page).locator('.cm-activeLine')).toHaveText(throwStatement);
    await openTab(page, 'Scene');
    await expect(getButton(page, 'Hierarchy')).toBeVisible();
  });
}
