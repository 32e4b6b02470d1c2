import { createPlainFontStyle } from '@glowsmith/engine/math/textMetrics';
import { setTiles } from '@glowsmith/engine/project/tileChunks';
import sharp from 'sharp';

import { createVector, drawPng } from '../support/createGameProject';
import { expect } from '../support/fixtures';
import { findColorRegion } from '../support/pixels';
import {
  BLACK,
  BLUE,
  createPixelProject,
  expectColorNear,
  GREEN,
  PALETTE,
  PIXELS_PER_METER,
  PLACEHOLDER_COLOR,
  RED,
  test,
  WHITE,
} from '../support/playerPixels';

const QUADRANTS = drawPng(['rg', 'bw'], PALETTE);
const SIZE = { x: 2, y: 2 };
const FULL_VIEW = { size: { x: 4, y: 4 } };

/** Top left, top right, bottom left, bottom right. */
const readQuadrants = ({ getColor }) => [
  getColor(-0.5, 0.5),
  getColor(0.5, 0.5),
  getColor(-0.5, -0.5),
  getColor(0.5, -0.5),
];

function createImageProject(png, props = {}, element = {}, pixelsPerUnit = 100) {
  const project = createPixelProject('2d');
  const image = project.addImage(png, pixelsPerUnit).id;
  project.add({
    ...element,
    props: { appearance: 'image', image, size: SIZE, filtering: 'pixel', ...props },
  });
  return project;
}

function createSheetProject(png, frames, props = {}, element = {}) {
  const project = createPixelProject('2d');
  const sheet = project.addAsset('sheet.json', {
    type: 'animation',
    imageId: project.addImage(png).id,
    frames: frames.map((frame) => ({
      y: 0,
      isRotated: false,
      offsetX: 0,
      offsetY: 0,
      sourceWidth: frame.width,
      sourceHeight: frame.height,
      ...frame,
    })),
    clips: [
      { name: 'run', frames: frames.map((_frame, index) => ({ index, durationSeconds: 0.1 })) },
    ],
  });
  project.add({
    ...element,
    props: { appearance: 'sheet', sheet: sheet.id, size: SIZE, ...props },
  });
  return project;
}

test.describe('sprites', () => {
  for (const [title, props, element, expected] of [
    ['an image is upright', {}, {}, [RED, GREEN, BLUE, WHITE]],
    ['flipX mirrors an image', { flipX: true }, {}, [GREEN, RED, WHITE, BLUE]],
    [
      'a positive angle turns counter-clockwise',
      {},
      { transform: { rot: createVector(0, 0, 90) } },
      [GREEN, WHITE, RED, BLUE],
    ],
    ['the pivot sits on the position', { pivot: { x: 0, y: 0 } }, {}, [BLACK, BLUE, BLACK, BLACK]],
    ['a tint multiplies an image', { tint: '#FF00FF' }, {}, [RED, BLACK, BLUE, '#FF00FF']],
  ]) {
    test(title, async ({ drawGame }) => {
      expect(readQuadrants(await drawGame(createImageProject(QUADRANTS, props, element)))).toEqual(
        expected,
      );
    });
  }

  test('an image with a Display P3 profile shows its sRGB colour', async ({ drawGame }) => {
    const size = { width: 2, height: 2 };
    const image = sharp({ create: { ...size, channels: 3, background: '#20C040' } });
    const bytes = await image.withIccProfile('p3').png().toBuffer();
    const { getColor } = await drawGame(createImageProject({ ...size, bytes }));
    expectColorNear(getColor(0, 0), '#20C040');
  });

  test('a tiled image repeats at its own size', async ({ drawGame }) => {
    const { getColor } = await drawGame(createImageProject(QUADRANTS, { drawMode: 'tile' }, {}, 2));
    expect([-0.75, -0.25, 0.25, 0.75].map((x) => getColor(x, 0.75))).toEqual([
      RED,
      GREEN,
      RED,
      GREEN,
    ]);
  });

  test('a nine-slice image keeps the size of its corners', async ({ drawGame }) => {
    const png = drawPng(['rgr', 'gbg', 'rgr'], PALETTE);
    const { image } = await drawGame(
      createImageProject(png, { drawMode: 'nineSlice', sliceBorder: { x: 1, y: 1 } }, {}, 5),
    );
    expect(findColorRegion(image, RED).pixelCount).toBe(4 * (PIXELS_PER_METER / 5) ** 2);
  });

  test('a smooth sheet frame shows nothing of its neighbours', async ({ drawGame }) => {
    const frames = [0, 2, 4].map((x) => ({ x, width: 2, height: 2 }));
    const { image } = await drawGame(
      createSheetProject(drawPng(['rrggbb', 'rrggbb'], PALETTE), frames, { frame: 1 }),
    );
    expect(findColorRegion(image, GREEN, 1).pixelCount).toBe((2 * PIXELS_PER_METER) ** 2);
  });

  test('a frame that the sheet stores turned is upright', async ({ drawGame }) => {
    const project = createSheetProject(
      drawPng(['br', 'wg'], PALETTE),
      [{ x: 0, width: 2, height: 2, isRotated: true }],
      { filtering: 'pixel' },
    );
    expect(readQuadrants(await drawGame(project))).toEqual([RED, GREEN, BLUE, WHITE]);
  });

  test('a trimmed frame keeps its position in the untrimmed frame', async ({ drawGame }) => {
    const project = createSheetProject(drawPng(['g'], PALETTE), [
      { x: 0, width: 1, height: 1, sourceWidth: 2, sourceHeight: 2, offsetX: 1 },
    ]);
    expect(readQuadrants(await drawGame(project))).toEqual([BLACK, GREEN, BLACK, BLACK]);
  });

  test('a sheet clip reaches its second frame', async ({ drawGame }) => {
    const frames = [0, 1, 2].map((x) => ({ x, width: 1, height: 1 }));
    const { getColor } = await drawGame(
      createSheetProject(drawPng(['rgb'], PALETTE), frames, {}, { animation: { clip: 'run' } }),
      9,
    );
    expect(getColor(0, 0)).toBe(GREEN);
  });

  test('every shape covers its area', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    const shapes = [
      { shape: 'rectangle', cornerRadius: 0.25, tint: RED, area: 1.5 - (4 - Math.PI) / 16 },
      { shape: 'circle', tint: GREEN, area: (1.5 * Math.PI) / 4 },
      { shape: 'capsule', tint: BLUE, area: 0.5 + Math.PI / 4 },
      { shape: 'triangle', tint: '#FFFF00', area: 0.75 },
      { shape: 'hexagon', tint: '#00FFFF', area: 1.125 },
      {
        shape: 'star',
        tint: '#FF00FF',
        area:
          (1.5 * 5 * 0.48 * Math.sin(Math.PI / 5)) /
          (2 * Math.sin(0.4 * Math.PI) * (1 + Math.cos(Math.PI / 5))),
      },
    ];
    shapes.forEach(({ area, ...props }, index) =>
      project.add({
        transform: { pos: createVector((index % 2) * 2 - 1, Math.floor(index / 2) * 1.2 - 1.2) },
        props: { ...props, size: { x: 1.5, y: 1 } },
      }),
    );
    const { image } = await drawGame(project);
    for (const { tint, area } of shapes) {
      // The antialiased edge lies inside the outline, and half of it counts.
      expect(
        area - findColorRegion(image, tint, 127).pixelCount / PIXELS_PER_METER ** 2,
      ).toBeCloseTo(0.04, 1);
    }
  });

  test('a higher layer covers a later element', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.addAll([
      { layer: 1, props: { tint: RED } },
      { layer: 1, props: { tint: GREEN } },
      { props: { tint: BLUE } },
    ]);
    expect((await drawGame(project)).getColor(0, 0)).toBe(GREEN);
  });

  test('a hidden parent hides its child', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.add({ parentId: project.add({ kind: 'empty', visible: false }).id });
    expect((await drawGame(project)).getColor(0, 0)).toBe(BLACK);
  });

  for (const [blendMode, expected] of [
    ['normal', '#800080'],
    ['additive', '#FF0080'],
  ]) {
    test(`half-transparent blue on red blends ${blendMode}`, async ({ drawGame }) => {
      const project = createPixelProject('2d');
      project.addAll([
        { props: { tint: RED } },
        { props: { tint: BLUE, opacity: 0.5, blendMode } },
      ]);
      expectColorNear((await drawGame(project)).getColor(0, 0), expected);
    });
  }

  test('more images than one batch holds each keep their texture', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    const colors = Array.from(
      { length: 20 },
      (_, index) => `#${(20 + index * 10).toString(16).toUpperCase()}8040`,
    );
    const getX = (index) => index * 0.2 - 1.9;
    colors.forEach((color, index) =>
      project.add({
        transform: { pos: createVector(getX(index)) },
        props: {
          appearance: 'image',
          image: project.addImage(drawPng(['c'], { c: color })).id,
          size: { x: 0.2, y: 1 },
        },
      }),
    );
    const { getColor } = await drawGame(project);
    expect(colors.map((_color, index) => getColor(getX(index), 0))).toEqual(colors);
  });

  test('a damaged image draws a placeholder and logs its path', async ({ page, drawGame }) => {
    const messages = [];
    page.on('console', (message) => messages.push(message.text()));
    const { image } = await drawGame(
      createImageProject({ ...QUADRANTS, bytes: Uint8Array.of(1, 2, 3) }),
    );
    expect(findColorRegion(image, PLACEHOLDER_COLOR).pixelCount).toBe(2 * PIXELS_PER_METER ** 2);
    expect(messages.join()).toContain('assets/image0.png');
  });
});

test.describe('text', () => {
  /** Counts the runs of adjacent columns that hold any ink. */
  function countInkRuns({ data, width, height }) {
    const hasInk = (x) =>
      Array.from({ length: height }, (_, y) => data[(y * width + x) * 4]).some((red) => red > 127);
    return Array.from({ length: width }, (_, x) => hasInk(x) && !hasInk(x - 1)).filter(Boolean)
      .length;
  }

  for (const [title, text, expectedCount] of [
    ['Latin letters stand apart', 'HHH', 3],
    ['Arabic letters join', 'ببب', 1],
  ]) {
    test(title, async ({ drawGame }) => {
      const project = createPixelProject('2d');
      project.add({ props: { appearance: 'text', text, fontSize: 1 } });
      expect(countInkRuns((await drawGame(project)).image)).toBe(expectedCount);
    });
  }

  test('a font asset draws its outline around its fill', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    const style = {
      ...createPlainFontStyle('poppins', true),
      fillColor: GREEN,
      outlineColor: RED,
      outlineWidth: 0.1,
    };
    project.add({
      props: {
        appearance: 'text',
        text: 'I',
        fontSize: 2,
        font: project.addAsset('title.json', { type: 'font', style }).id,
      },
    });
    const { getColor } = await drawGame(project);
    expect([0, 0.27, 0.6].map((x) => getColor(x, 0))).toEqual([GREEN, RED, BLACK]);
  });
});

test('a tile map draws each tile in its cell, across chunks', async ({ drawGame }) => {
  const project = createPixelProject('2d');
  const cells = [
    [-1, 0],
    [0, 0],
    [-1, -1],
    [0, -1],
  ].map(([column, row], tile) => ({ column, row, tile }));
  const tileset = project.addImage(drawPng(['.....', '.r.g.', '.....', '.b.w.'], PALETTE)).id;
  project.add({
    kind: 'tilemap',
    props: {
      tileset,
      tileSize: { x: 1, y: 1 },
      margin: 1,
      spacing: 1,
      chunks: setTiles({}, cells),
    },
  });
  expect(readQuadrants(await drawGame(project))).toEqual([RED, GREEN, BLUE, WHITE]);
});

test.describe('light', () => {
  test('ambient light colours lit sprites only', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.updateScene({ environment: { ambientColor: '#FF8000', ambientIntensity: 0.5 } });
    project.addAll([{ props: FULL_VIEW }, { props: { isLit: false } }]);
    const { getColor } = await drawGame(project);
    expectColorNear(getColor(1.5, 0), '#804000');
    expect(getColor(0, 0)).toBe(WHITE);
  });

  test('a point light falls off to nothing at its range', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.updateScene({ environment: { ambientIntensity: 0 } });
    project.addAll([
      { props: FULL_VIEW },
      { kind: 'light', transform: { pos: createVector(-1) }, props: { color: GREEN, range: 2 } },
    ]);
    const { getColor } = await drawGame(project);
    // At half of the range, (1 - 0.5²)² is 0.5625.
    [
      [-1, GREEN],
      [0, '#008F00'],
      [1.1, BLACK],
    ].forEach(([x, color]) => expectColorNear(getColor(x, 0), color));
  });

  test('the sky runs from its colour to the horizon colour', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.updateScene({ environment: { hasSky: true, skyColor: BLUE, horizonColor: RED } });
    const { getColor } = await drawGame(project);
    [
      [1.99, BLUE],
      [0, '#800080'],
      [-1.99, RED],
    ].forEach(([y, color]) => expectColorNear(getColor(0, y), color));
  });
});

test.describe('cameras', () => {
  test('a camera centres and zooms the view', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    const transform = { pos: createVector(30, 10) };
    project.addAll([
      { transform, props: { tint: RED } },
      { kind: 'camera', transform, props: { zoom: 2 } },
    ]);
    expect(findColorRegion((await drawGame(project)).image, RED)).toEqual({
      x: 99.5,
      y: 99.5,
      pixelCount: (2 * PIXELS_PER_METER) ** 2,
    });
  });

  test('a letterboxed game leaves black bars', async ({ drawGame }) => {
    const project = createPixelProject('2d');
    project.updateProject({
      designResolution: { width: 400, height: 200 },
      scalingMode: 'letterbox',
    });
    project.add({ props: FULL_VIEW });
    const { getColor } = await drawGame(project);
    expect([1.1, 0.9, -0.9, -1.1].map((y) => getColor(0, y))).toEqual([BLACK, WHITE, WHITE, BLACK]);
  });
});
