import { boxStyleSchema } from '@glowsmith/engine/catalog/elements/boxStyle';
import { updateThemeSurface } from '@glowsmith/engine/ui/edits/themeEdits';

import { createVector, drawPng } from '../support/createGameProject';
import { expect } from '../support/fixtures';
import { capturePixels, findColorBounds, getPixelColor } from '../support/pixels';
import {
  BLACK,
  BLUE,
  createPixelProject,
  expectColorNear,
  GREEN,
  PALETTE,
  RED,
  test,
  WHITE,
} from '../support/playerPixels';
import { advanceFrames } from '../support/standaloneGame';

// The view is 200 pixels and 900 interface units wide, so 225 units are 50 pixels, or 1 m.
const HALF_VIEW = { x: 450, y: 450 };

/** A project whose theme is flat rectangles in plain colours, and a function that adds a widget to it. */
function createWidgetProject(dimension: '2d' | '3d' = '2d') {
  const project = createPixelProject(dimension);
  const colors = {
    button: RED,
    buttonPressed: GREEN,
    disabled: BLUE,
    inset: BLUE,
    bar: GREEN,
    knob: WHITE,
    control: BLUE,
  } as const;
  project.history.applyEdit((transaction) => {
    for (const [surface, color] of Object.entries(colors))
      updateThemeSurface(
        transaction,
        surface as keyof typeof colors,
        boxStyleSchema.parse({ topColor: color, bottomColor: color, cornerRadius: 0 }),
      );
  });
  const addWidget = (props, parentId = null) =>
    project.add({ kind: 'ui', parentId, props: { size: HALF_VIEW, ...props } });
  return { project, addWidget };
}

async function holdPointer(page, x, y) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await advanceFrames(page, 2);
  return capturePixels(page);
}

for (const dimension of ['2d', '3d'] as const) {
  test(`a button covers its anchored rectangle in ${dimension}`, async ({ drawGame }) => {
    const { project, addWidget } = createWidgetProject(dimension);
    addWidget({ widget: 'button', anchor: 'topRight', margin: { x: 90, y: 45 } });
    expect(findColorBounds((await drawGame(project)).image, RED)).toEqual({
      x: 80,
      y: 10,
      width: 100,
      height: 100,
    });
  });
}

test('a held button shows its pressed style', async ({ drawGame, page }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'button' });
  await drawGame(project);
  expect(getPixelColor(await holdPointer(page, 100, 100), { x: 100, y: 100 })).toBe(GREEN);
});

test('a disabled button shows its disabled style', async ({ drawGame }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'button', isDisabled: true });
  expect((await drawGame(project)).getColor(0, 0)).toBe(BLUE);
});

test('a box has its gradient, border, round corners and shadow', async ({ drawGame }) => {
  const { project, addWidget } = createWidgetProject();
  const style = {
    topColor: RED,
    bottomColor: BLUE,
    cornerRadius: 90,
    borderWidth: 18,
    borderColor: WHITE,
    shadowColor: GREEN,
    shadowOffset: 27,
  };
  project.history.applyEdit((transaction) => updateThemeSurface(transaction, 'button', style));
  addWidget({ widget: 'button' });
  const { getColor } = await drawGame(project);
  expectColorNear(getColor(0, 0), '#800080');
  expect([getColor(-0.98, 0), getColor(-0.98, 0.98), getColor(0, -1.06)]).toEqual([
    WHITE,
    BLACK,
    GREEN,
  ]);
});

test('a progress bar is filled up to its value', async ({ drawGame }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'progressBar', value: 25, fill: 'width' });
  const { getColor } = await drawGame(project);
  expect([getColor(-1.1, 0), getColor(-0.9, 0)]).toEqual([GREEN, BLUE]);
});

test('the knob of a joystick follows the finger', async ({ drawGame, page }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'joystick', inputAction: 'move' });
  await drawGame(project);
  const knob = findColorBounds(await holdPointer(page, 120, 90), WHITE);
  expect([knob.x + knob.width / 2, knob.y + knob.height / 2]).toEqual([120, 90]);
});

test('an image keeps its proportions and is upright', async ({ drawGame }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({
    widget: 'image',
    image: project.addImage(drawPng(['rg', 'bw'], PALETTE)).id,
    filtering: 'pixel',
    fill: 'width',
  });
  const { getColor } = await drawGame(project);
  expect([getColor(-0.5, 0.5), getColor(0.5, -0.5), getColor(1.5, 0)]).toEqual([RED, WHITE, BLACK]);
});

test('a scrolling container clips its children', async ({ drawGame }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget(
    { widget: 'button', size: { x: 225, y: 2000 } },
    addWidget({ widget: 'container', layout: 'scroll' }).id,
  );
  expect(findColorBounds((await drawGame(project)).image, RED)).toEqual({
    x: 75,
    y: 50,
    width: 50,
    height: 100,
  });
});

for (const [dimension, position] of [
  ['2d', createVector(50, 50)],
  ['3d', createVector(50, 0, -50)],
] as const) {
  test(`a minimap shows an enemy ahead and to the right of its target in ${dimension}`, async ({
    drawGame,
  }) => {
    const { project, addWidget } = createWidgetProject(dimension);
    project.add({ kind: 'empty', tags: ['enemy'], transform: { pos: position } });
    addWidget({
      widget: 'minimap',
      fill: 'both',
      mapRange: 100,
      mapTarget: project.add({ kind: 'empty' }).id,
    });
    expectColorNear((await drawGame(project)).getColor(0.98, 0.98), '#FF4D5E', 40);
  });
}

test('text typed into an input appears in the widget', async ({ drawGame, page }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'textInput', placeholder: 'Name', fontSize: 200, fill: 'width' });
  await drawGame(project);
  await page.getByRole('textbox', { name: 'Name' }).click();
  await advanceFrames(page, 1);
  await page.keyboard.type('H\n');
  await advanceFrames(page, 1);
  expect(findColorBounds(await capturePixels(page), WHITE).width).toBeLessThan(40);
});

test('the element of a text input covers its widget', async ({ drawGame, page }) => {
  const { project, addWidget } = createWidgetProject();
  addWidget({ widget: 'textInput', placeholder: 'Name', anchor: 'bottomRight', size: HALF_VIEW });
  await drawGame(project);
  expect(await page.getByRole('textbox', { name: 'Name' }).boundingBox()).toEqual({
    x: 100,
    y: 100,
    width: 100,
    height: 100,
  });
});
