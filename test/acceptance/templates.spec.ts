import { createProjectByTouch, openApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startPlayTest } from '../support/playTest';
import { readSavedProject } from '../support/previewFiles';

const CASES = [
  { title: 'Coin Hopper', choices: [], assetPath: 'assets/platformer/hero.json' },
  { title: 'Sky Islands', choices: ['3D', 'C#'], assetPath: 'assets/islands/robot.glb' },
];

for (const { title, choices, assetPath } of CASES) {
  test(`a project made from the ${title} template has its assets and plays`, async ({ page }) => {
    await openApp(page);
    await createProjectByTouch(page, 'My game', [...choices, title]);
    await startPlayTest(page);
    await tapButton(page, 'Stop');

    const store = await readSavedProject(page);
    expect(store.listRecords('asset').map(({ path }) => path)).toContain(assetPath);
  });
}
