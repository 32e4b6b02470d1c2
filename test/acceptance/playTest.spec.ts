import { createId } from '@glowsmith/engine/project/primitives';

import { getButton, openApp, tapButton } from '../support/app';
import { AUDIO_PROBE_SCRIPT, createLevelWav } from '../support/audioProbe';
import { createGameProject, createVector } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels, findColorRegion } from '../support/pixels';
import { getPlayerFrame, startPlayTest, waitUntilPlaying } from '../support/playTest';
import { readSavedProject } from '../support/previewFiles';

const BOX_COLOR = '#FF00FF';
const OUTLINE_COLOR = '#3DFF8F';
/** A portrait project is 9 m wide, on a screen of 390 by 844. */
const PIXELS_PER_METER = 390 / 9;
const toScreenY = (meters: number) => 844 / 2 - meters * PIXELS_PER_METER;

function createProject(box = {}) {
  const project = createGameProject({ scriptMode: 'csharp' });
  project.add({
    name: 'Floor',
    transform: { pos: createVector(0, -3.5) },
    props: { size: { x: 8, y: 1 } },
    body: { type: 'static' },
  });
  project.add({ name: 'Box', props: { tint: BOX_COLOR }, ...box });
  return project;
}

async function findBoxY(page) {
  return findColorRegion(await capturePixels(page), BOX_COLOR)?.y;
}

async function selectBox(page) {
  await tapButton(page, 'Hierarchy');
  await tapButton(page, 'Box');
  // The second tap returns the panel to the inspector.
  await tapButton(page, 'Hierarchy');
}

test('acceptance 2: a sprite with a dynamic box body falls under gravity', async ({ page }) => {
  await openApp(page, { project: createProject() });
  await startPlayTest(page);
  expect(await findBoxY(page)).toBeCloseTo(toScreenY(0), -0.5);
  await tapButton(page, 'Stop');

  await selectBox(page);
  await tapButton(page, 'Add physics body');
  await startPlayTest(page);
  await expect.poll(() => findBoxY(page)).toBeCloseTo(toScreenY(-2.5), -0.5);
});

test('pause holds the game, and a step advances it by one frame', async ({ page }) => {
  const project = createProject();
  const variable = project.putRecord({
    recordType: 'variable',
    id: createId(),
    scope: 'global',
    ownerId: null,
    containerId: null,
    name: 'frames',
    type: 'number',
    initial: 0,
  });
  const script = project.addScript(
    'Counter',
    `public override void Update(float delta) { Variables.Add("${variable.name}", 1); }`,
  );
  project.add({ kind: 'empty', scripts: [script] });
  await openApp(page, { project });
  await startPlayTest(page);
  await tapButton(page, 'Pause');
  await tapButton(page, 'Variables');
  const value = page.getByText('frames', { exact: true }).locator('../..').getByText(/^\d+$/);
  const pausedCount = Number(await value.textContent());
  await tapButton(page, 'Step one frame');
  await expect(value).toHaveText(String(pausedCount + 1));
});

test('collider outlines are drawn around the bodies', async ({ page }) => {
  await openApp(page, { project: createProject() });
  await startPlayTest(page);
  await tapButton(page, 'Test tools');
  await tapButton(page, 'Collider outlines');
  await expect
    .poll(async () => findColorRegion(await capturePixels(page), OUTLINE_COLOR)?.y)
    .toBeCloseTo(toScreenY(-3.5), -1);
});

test('the script error toast opens the failing line', async ({ page }) => {
  const project = createProject();
  project.add({
    kind: 'empty',
    scripts: [
      project.addScript(
        'Hero',
        'public override void Start() { throw new System.Exception("No fuel"); }',
      ),
    ],
  });
  await openApp(page, { project });
  await startPlayTest(page);
  await expect(page.getByText(/Hero\.cs:5: .*No fuel/)).toBeVisible();
  await tapButton(page, 'Go to line');
  await expect(page.getByRole('tab', { name: 'Logic', selected: true })).toBeVisible();
});

test('twenty plays and Backs leave the editor, the sound and the memory as they were', async ({
  page,
}) => {
  const project = createProject({ body: {} });
  project.addAsset('theme.wav', { type: 'sound', durationSeconds: 1 }, createLevelWav(0.25, 1));
  project.add({
    kind: 'empty',
    scripts: [
      project.addScript('Music', 'public override void Start() { Audio.PlayMusic("theme"); }'),
    ],
  });
  project.addAll(
    Array.from({ length: 200 }, (_, index) => ({
      transform: { pos: createVector(20 + 2 * index) },
      body: {},
    })),
  );
  await page.addInitScript(AUDIO_PROBE_SCRIPT);
  await openApp(page, { project });
  await selectBox(page);
  const recordsBefore = (await readSavedProject(page)).listAllRecords();

  await startPlayTest(page);
  const frame = await getPlayerFrame(page);
  await expect.poll(() => frame.evaluate('readPeak()')).toBeCloseTo(0.25);
  const session = await page
    .context()
    .newCDPSession(frame)
    .catch(() => page.context().newCDPSession(page));
  async function playRepeatedly(count: number) {
    for (let index = 0; index < count; index += 1) {
      if (await getButton(page, 'Play').isVisible()) await startPlayTest(page);
      await page.evaluate(() => dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' })));
      await expect(getButton(page, 'Stop')).toBeHidden();
    }
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
    return usedSize + backingStorageSize;
  }
  // The first runs compile code and fill caches.
  const settledByteCount = await playRepeatedly(5);
  expect((await playRepeatedly(15)) - settledByteCount).toBeLessThan(1_500_000);
  expect(await frame.evaluate('readPeak()')).toBe(0);
  await expect(page.getByText('Physics body')).toBeVisible();
  expect((await readSavedProject(page)).listAllRecords()).toEqual(recordsBefore);
});

const FAILURES = {
  'a crash of every web view': [
    (page) =>
      page
        .locator('iframe')
        .evaluateAll((frames) =>
          frames.forEach((frame) => frame.dispatchEvent(new Event('crash'))),
        ),
    /system closed this view/,
  ],
  'a lost WebGL context': [
    async (page) =>
      (await getPlayerFrame(page)).evaluate(
        `document.querySelector('canvas').getContext('webgl2').getExtension('WEBGL_lose_context').loseContext()`,
      ),
    /reset its graphics/,
  ],
};
for (const [title, [causeFailure, expectedMessage]] of Object.entries(FAILURES)) {
  test(`after ${title}, a message explains it and Restart plays again`, async ({ page }) => {
    await openApp(page, { project: createProject() });
    await startPlayTest(page);
    await causeFailure(page);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await tapButton(page, 'Restart');
    await waitUntilPlaying(page);
    expect(await findBoxY(page)).toBeCloseTo(toScreenY(0), -0.5);
  });
}

for (const [feature, removalScript] of [
  [
    'WebGL 2',
    'HTMLCanvasElement.prototype.getContext = ((original) => function (type, ...rest) { return type === "webgl2" ? null : original.call(this, type, ...rest); })(HTMLCanvasElement.prototype.getContext)',
  ],
  ['WebAssembly', 'delete window.WebAssembly'],
]) {
  test(`a device without ${feature} is told so, and returns to the editor`, async ({ page }) => {
    await page.addInitScript(`if (window !== top) { ${removalScript} }`);
    await openApp(page, { project: createProject() });
    await tapButton(page, 'Play');
    await expect(page.getByText(`Games need ${feature}`)).toBeVisible();
    await tapButton(page, 'Back to the editor');
    await expect(getButton(page, 'Play')).toBeEnabled();
  });
}

test('the toolbar leaves a label at the top uncovered, and comes back at a tap', async ({
  page,
}) => {
  const project = createProject();
  project.add({
    kind: 'ui',
    name: 'Score',
    props: { widget: 'panel', anchor: 'top', size: { x: 400, y: 140 } },
  });
  await openApp(page, { project });
  await startPlayTest(page);
  const { x } = await getButton(page, 'Show test controls').boundingBox();
  // 900 interface units are 390 dp, so the label ends 87 dp from the centre.
  expect(x).toBeGreaterThan(195 + 87);
  await tapButton(page, 'Show test controls');
  await tapButton(page, 'Stop');
  await expect(getButton(page, 'Play')).toBeVisible();
});
