import { addScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { getPreviewDevice } from '@glowsmith/engine/ui/editor/previewDevices';
import { boxStyleSchema } from '@glowsmith/engine/catalog/elements/boxStyle';
import { deriveButtonStyle } from '@glowsmith/engine/ui/themes/buttonStyles';

import { getButton, openApp, tapButton } from '../support/app';
import { createGameProject } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels, findColorBounds, getPixelColor, listInkRuns } from '../support/pixels';
import { startPlayTest } from '../support/playTest';
import { readSavedProject } from '../support/previewFiles';
import { openStandaloneGame } from '../support/standaloneGame';
import { dragFinger } from '../support/touch';

const BACKGROUND = '#400060';
const [RED, GREEN, YELLOW] = ['#FF0000', '#00FF00', '#FFFF00'];

function createPlainProject() {
  const project = createGameProject();
  project.updateScene({ backgroundColor: BACKGROUND, environment: { hasSky: false } });
  return project;
}

function addFlatButton(project, color, props, parentId = null) {
  const buttonStyle = deriveButtonStyle(
    boxStyleSchema.parse({ topColor: color, bottomColor: color, cornerRadius: 0 }),
  );
  return project.add({ kind: 'ui', parentId, props: { widget: 'button', buttonStyle, ...props } });
}

async function waitForBounds(page, color) {
  await expect.poll(async () => findColorBounds(await capturePixels(page), color)).not.toBeNull();
  return findColorBounds(await capturePixels(page), color);
}

const getMiddle = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function readWidgetProps(page) {
  return (await readSavedProject(page)).listRecords('element').map(({ props }) => props);
}

test('a menu built by touch plays, and its button changes the scene', async ({ page }) => {
  const project = createPlainProject();
  const level = project.history.applyEdit((transaction) => addScene(transaction, 'Level'));
  project.putRecord({
    ...level,
    backgroundColor: GREEN,
    environment: { ...level.environment, hasSky: false },
  });
  await openApp(page, { project, tab: 'interface' });
  for (const widget of ['Panel', 'Button']) {
    await tapButton(page, 'Add to the screen');
    await page.getByRole('dialog').getByRole('button', { name: widget, exact: true }).tap();
  }
  await tapButton(page, 'When tapped');
  await page.getByRole('dialog').getByText('Go to a scene').tap();
  await tapButton(page, 'Scene');
  await page.getByRole('dialog').getByText('Level', { exact: true }).tap();

  await startPlayTest(page);
  const { width, height } = page.viewportSize();
  await page.touchscreen.tap(width / 2, height / 2);

  await expect
    .poll(async () => getPixelColor(await capturePixels(page), { x: width / 2, y: height / 2 }))
    .toBe(GREEN);
});

test('dragging a widget into a corner anchors it there', async ({ page }) => {
  const project = createPlainProject();
  addFlatButton(project, RED, { size: { x: 200, y: 200 } });
  await openApp(page, { project, tab: 'interface' });
  const screen = await waitForBounds(page, BACKGROUND);

  await dragFinger(page, getMiddle(await waitForBounds(page, RED)), {
    x: screen.x + screen.width * 0.8,
    y: screen.y + screen.height * 0.2,
  });

  await expect.poll(() => readWidgetProps(page)).toMatchObject([{ anchor: 'topRight' }]);
});

test('a button from the button maker reaches the scene with its edited design', async ({
  page,
}) => {
  await openApp(page, { project: createPlainProject(), tab: 'interface' });
  await tapButton(page, 'Add to the screen');
  await page.getByRole('radio', { name: 'Saved' }).tap();
  for (const label of ['New button', 'Lime', 'Icon: Trophy', 'Add to the scene'])
    await tapButton(page, label);

  await expect(getButton(page, 'Lime, Button · Prefab instance')).toBeVisible();
  const design = { icon: 'trophy', buttonStyle: { normal: { topColor: '#A4EB4B' } } };
  await expect.poll(() => readWidgetProps(page)).toMatchObject([design, design]);
});

test('widget rectangles agree between the editor and the player at three screen sizes', async ({
  page,
  context,
}, testInfo) => {
  const project = createPlainProject();
  addFlatButton(project, RED, {
    anchor: 'top',
    fill: 'width',
    margin: { x: 150, y: 40 },
    size: { x: 100, y: 160 },
  });
  const row = project.add({
    kind: 'ui',
    props: {
      widget: 'container',
      layout: 'row',
      anchor: 'bottom',
      fill: 'width',
      margin: { x: 120, y: 90 },
    },
  });
  addFlatButton(project, GREEN, { size: { x: 200, y: 120 } }, row.id);
  addFlatButton(project, YELLOW, { fill: 'both' }, row.id);
  await openApp(page, { project, tab: 'interface' });

  for (const [key, label] of [
    ['smallPhone', 'Small phone'],
    ['largePhone', 'Large phone'],
    ['tablet', 'Tablet'],
  ] as const) {
    const { insets, ...size } = getPreviewDevice(key, 'portrait');
    await tapButton(page, 'Screen size');
    await page.getByRole('dialog').getByText(label).tap();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await expect
      .poll(async () => {
        const { width, height } = await waitForBounds(page, BACKGROUND);
        return width / height;
      })
      .toBeCloseTo(size.width / size.height, 1.8);
    const editorImage = await capturePixels(page);
    const screen = findColorBounds(editorImage, BACKGROUND);
    const zoom = screen.height / size.height;

    const playerPage = await context.newPage();
    await playerPage.setViewportSize(size);
    await (
      await context.newCDPSession(playerPage)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openStandaloneGame(playerPage, testInfo.outputPath(key), project);
    const playerImage = await capturePixels(playerPage);
    await playerPage.close();

    for (const color of [RED, GREEN, YELLOW]) {
      const { x, y, width, height } = findColorBounds(editorImage, color);
      const player = findColorBounds(playerImage, color);
      const differences = [
        x - screen.x - player.x * zoom,
        y - screen.y - player.y * zoom,
        width - player.width * zoom,
        height - player.height * zoom,
      ];
      // Each measured edge can be one antialiased pixel off.
      expect(Math.max(...differences.map(Math.abs)), `${color} on ${key}`).toBeLessThan(2.5);
    }
  }
});

test('Arabic text has joined letters and the right order in the editor and the player', async ({
  page,
}) => {
  const project = createPlainProject();
  project.add({
    kind: 'ui',
    props: {
      widget: 'text',
      text: 'النقاط: 12.',
      fontFamily: 'rubik',
      tint: GREEN,
      fontSize: 170,
      size: { x: 880, y: 300 },
    },
  });

  async function expectArabicLine() {
    await waitForBounds(page, GREEN);
    const runs = listInkRuns(await capturePixels(page), GREEN);
    // From the left: the full stop, 1, 2, the colon, ط, the four joined letters لنقا, and ا.
    expect(runs).toHaveLength(7);
    const [fullStop, one, two, colon, , joinedLetters] = runs;
    expect(fullStop.height).toBeLessThan(colon.height / 2);
    expect(one.width).toBeLessThan(two.width);
    expect(joinedLetters.width).toBe(Math.max(...runs.map(({ width }) => width)));
  }
  await openApp(page, { project, tab: 'interface' });
  await expectArabicLine();
  await startPlayTest(page);
  await expectArabicLine();
});
