import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import { addEventBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import { setTiles } from '@glowsmith/engine/project/tileChunks';

import { createVector, drawPng } from '../support/createGameProject';
import { createSquareModel, SQUARE_MODEL_CLIPS } from '../support/createSquareModel';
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
  RED,
  test,
  WHITE,
} from '../support/playerPixels';

const QUADRANTS = drawPng(['rrrrgggg', 'rrrrgggg', 'bbbbwwww', 'bbbbwwww'], PALETTE);
const DARKNESS = { ambientIntensity: 0, hasSun: false };
/** A matte white surface that fills the view, 0.5 m behind the origin. */
const WALL = {
  kind: 'mesh',
  transform: { pos: createVector(0, 0, -1), scale: createVector(4, 4, 1) },
  props: { roughness: 1 },
};

const readQuadrants = ({ getColor }) => [
  getColor(-0.25, 0.3),
  getColor(0.25, 0.3),
  getColor(-0.25, -0.3),
  getColor(0.25, -0.3),
];
const getBrightness = (color: string) => Number.parseInt(color.slice(3, 5), 16);
const createGlowingMesh = (emissive, props = {}) => ({
  kind: 'mesh',
  props: { tint: BLACK, roughness: 1, emissive, ...props },
});

/** The camera is 10 m in front of the xy plane. */
function createProject(environment = {}, cameraProps = { projection: 'orthographic' }) {
  const project = createPixelProject('3d');
  project.updateScene({ environment });
  project.add({ kind: 'camera', transform: { pos: createVector(0, 0, 10) }, props: cameraProps });
  return project;
}

test.describe('meshes', () => {
  test('every primitive has its silhouette', async ({ drawGame }) => {
    const project = createProject(DARKNESS);
    const primitives = [
      ['box', RED, 1, createVector()],
      ['sphere', GREEN, Math.PI / 4, createVector()],
      ['cylinder', BLUE, Math.PI / 4, createVector(90)],
      ['cone', '#FFFF00', 0.5, createVector()],
      ['capsule', '#00FFFF', 0.25 + Math.PI / 16, createVector()],
      ['torus', '#FF00FF', Math.PI * (0.5 ** 2 - 0.2 ** 2), createVector(90)],
      ['wedge', WHITE, 0.5, createVector(0, 90)],
    ];
    project.addAll(
      primitives.map(([primitive, color, , rot], index) => ({
        ...createGlowingMesh(color, { primitive }),
        transform: {
          pos: createVector((index % 3) * 1.2 - 1.2, Math.floor(index / 3) * 1.2 - 1.2),
          rot,
        },
      })),
    );
    const { image } = await drawGame(project);
    for (const [, color, area] of primitives)
      expect(findColorRegion(image, color, 120).pixelCount / PIXELS_PER_METER ** 2).toBeCloseTo(
        area,
        1,
      );
  });

  test('in the default light, a surface that faces up shows its tint', async ({ drawGame }) => {
    const project = createPixelProject('3d');
    project.add({
      kind: 'mesh',
      transform: { scale: createVector(40, 1, 40) },
      props: { primitive: 'plane', tint: '#70CE67' },
    });
    expectColorNear((await drawGame(project)).getColor(0, 0), '#70CE67', 12);
  });

  test('metal reflects the ambient light', async ({ drawGame }) => {
    const project = createProject({ hasSun: false });
    project.add({ kind: 'mesh', props: { metalness: 1, roughness: 0.2 } });
    expect(getBrightness((await drawGame(project)).getColor(0, 0))).toBeGreaterThan(128);
  });

  test('instances of one model keep their own tints', async ({ drawGame }) => {
    const project = createProject();
    const model = project.addModel(await createSquareModel({})).id;
    const tints = Array.from({ length: 40 }, (_, index) => [RED, GREEN, BLUE][index % 3]);
    const getX = (index) => index * 0.1 - 1.95;
    project.addAll(
      tints.map((tint, index) => ({
        kind: 'mesh',
        transform: { pos: createVector(getX(index)), scale: createVector(0.1, 1, 1) },
        props: { source: 'model', model, tint },
      })),
    );
    const { getColor } = await drawGame(project);
    expect(tints.map((_tint, index) => getColor(getX(index), 0))).toEqual(tints);
  });

  for (const [title, scaleX, expected] of [
    ['an embedded texture is upright', 1, [RED, GREEN, BLUE, WHITE]],
    ['a mirrored model still shows its front', -1, [GREEN, RED, WHITE, BLUE]],
  ]) {
    test(title, async ({ drawGame }) => {
      const project = createProject();
      const model = project.addModel(await createSquareModel({ png: QUADRANTS.bytes })).id;
      project.add({
        kind: 'mesh',
        transform: { scale: createVector(scaleX, 1, 1) },
        props: { source: 'model', model },
      });
      expect(readQuadrants(await drawGame(project))).toEqual(expected);
    });
  }

  test('a texture is upright on a box', async ({ drawGame }) => {
    const project = createProject({ ...DARKNESS, ambientIntensity: 2 });
    project.add({ kind: 'mesh', props: { texture: project.addImage(QUADRANTS).id, roughness: 1 } });
    readQuadrants(await drawGame(project)).forEach((color, index) =>
      expectColorNear(color, [RED, GREEN, BLUE, WHITE][index], 40),
    );
  });

  test('a restarted scene keeps the texture that it shared with the previous one', async ({
    drawGame,
  }) => {
    const project = createProject({ ...DARKNESS, ambientIntensity: 2 });
    project.add({ kind: 'mesh', props: { texture: project.addImage(QUADRANTS).id, roughness: 1 } });
    const restart = createBlock('interval', { seconds: 0.1 }, [createBlock('restartScene')]);
    project.history.applyEdit((transaction) =>
      addEventBlock(transaction, project.sceneId, restart),
    );
    readQuadrants(await drawGame(project, 9)).forEach((color, index) =>
      expectColorNear(color, [RED, GREEN, BLUE, WHITE][index], 40),
    );
  });

  test('a translucent mesh shows what is behind it', async ({ drawGame }) => {
    const project = createProject(DARKNESS);
    project.addAll([
      createGlowingMesh(BLUE, { opacity: 0.5 }),
      { ...createGlowingMesh(RED), transform: WALL.transform },
    ]);
    expectColorNear((await drawGame(project)).getColor(0, 0), '#800080');
  });

  for (const { name } of SQUARE_MODEL_CLIPS) {
    test(`a ${name} clip moves its model`, async ({ drawGame }) => {
      const project = createProject();
      const model = project.addModel(
        await createSquareModel({ animation: name }),
        SQUARE_MODEL_CLIPS,
      ).id;
      project.add({ kind: 'mesh', props: { source: 'model', model }, animation: { clip: name } });
      const { x } = findColorRegion((await drawGame(project, 30)).image, WHITE);
      expect(x / PIXELS_PER_METER - 2).toBeCloseTo(1, 1);
    });
  }

  test('a damaged model draws a placeholder', async ({ drawGame }) => {
    const project = createProject();
    project.add({
      kind: 'mesh',
      props: { source: 'model', model: project.addModel(new Uint8Array(40)).id },
    });
    const { getColor } = await drawGame(project);
    expect(new Set([BLACK, getColor(-0.4, 0.4), getColor(-0.1, 0.4)]).size).toBe(3);
  });
});

test.describe('flat elements', () => {
  test('a sprite is upright and unlit', async ({ drawGame }) => {
    const project = createProject(DARKNESS);
    project.add({
      props: { appearance: 'image', image: project.addImage(QUADRANTS).id, filtering: 'pixel' },
    });
    expect(readQuadrants(await drawGame(project))).toEqual([RED, GREEN, BLUE, WHITE]);
  });

  test('text is drawn above a shape of a lower layer', async ({ drawGame }) => {
    const project = createProject();
    project.addAll([
      { layer: 1, props: { appearance: 'text', text: 'I', fontSize: 2, tint: GREEN } },
      { props: { shape: 'circle', tint: RED } },
    ]);
    const { getColor } = await drawGame(project);
    expect([0, 0.35, 0.6].map((x) => getColor(x, 0))).toEqual([GREEN, RED, BLACK]);
  });

  test('a tile map draws each tile in its cell', async ({ drawGame }) => {
    const project = createProject();
    const cells = [
      [-1, 0],
      [0, 0],
      [-1, -1],
      [0, -1],
    ].map(([column, row], tile) => ({ column, row, tile }));
    project.add({
      kind: 'tilemap',
      props: {
        tileset: project.addImage(QUADRANTS).id,
        tileSize: { x: 4, y: 2 },
        chunks: setTiles({}, cells),
      },
    });
    expect(readQuadrants(await drawGame(project))).toEqual([RED, GREEN, BLUE, WHITE]);
  });
});

test.describe('light', () => {
  function createLitWall(lightProps, rot = createVector()) {
    const project = createProject(DARKNESS);
    project.addAll([
      WALL,
      {
        kind: 'light',
        transform: { pos: createVector(0, 0, 0.5), rot },
        props: { color: GREEN, ...lightProps },
      },
    ]);
    return project;
  }

  test('a directional light follows the cosine of its angle', async ({ drawGame }) => {
    const { getColor } = await drawGame(
      createLitWall({ lightType: 'directional' }, createVector(0, 60)),
    );
    // Half of the light is 0xBC in sRGB.
    expectColorNear(getColor(1, 1), '#00BC00', 6);
  });

  test('a point light ends at its range', async ({ drawGame }) => {
    const { getColor } = await drawGame(createLitWall({ lightType: 'point', range: 2 }));
    expect(getBrightness(getColor(0, 0))).toBeGreaterThan(220);
    expect(getColor(1.8, 0)).toBe(BLACK);
  });

  test('a spot light lights the inside of its cone', async ({ drawGame }) => {
    const { getColor } = await drawGame(
      createLitWall({ lightType: 'spot', coneAngle: 90, softness: 0.01 }),
    );
    expect(getBrightness(getColor(0.9, 0))).toBeGreaterThan(180);
    expect(getColor(1.1, 0)).toBe(BLACK);
  });

  for (const lightType of ['directional', 'point', 'spot']) {
    test(`a ${lightType} light casts a shadow`, async ({ drawGame }) => {
      const project = createProject(DARKNESS);
      const light = {
        kind: 'light',
        transform: { pos: createVector(3, 0, 2.5), rot: createVector(0, 45) },
        props: { lightType, range: 20, coneAngle: 120, castsShadow: true },
      };
      project.addAll([
        WALL,
        light,
        {
          kind: 'mesh',
          transform: { pos: createVector(1, 0, 0.5), scale: createVector(0.5, 0.5, 0.5) },
        },
      ]);
      const { getColor } = await drawGame(project);
      expect(getBrightness(getColor(0, 0))).toBeLessThan(getBrightness(getColor(0, 1.2)) / 2);
    });
  }

  test('the sky runs from its colour to the horizon colour', async ({ drawGame }) => {
    const { getColor } = await drawGame(
      createProject({ hasSky: true, skyColor: BLUE, horizonColor: RED }),
    );
    [
      [1.99, BLUE],
      [0, '#800080'],
      [-1.99, RED],
    ].forEach(([y, color]) => expectColorNear(getColor(0, y), color));
  });

  test('fog hides what is beyond its range', async ({ drawGame }) => {
    const project = createProject({
      ...DARKNESS,
      hasFog: true,
      fogColor: BLUE,
      fogRange: { min: 10, max: 15 },
    });
    project.addAll([
      createGlowingMesh(RED),
      { ...createGlowingMesh(RED), transform: { pos: createVector(1.5, 0, -6) } },
    ]);
    const { getColor } = await drawGame(project);
    expect([getColor(0, 0), getColor(1.5, 0)]).toEqual([RED, BLUE]);
  });
});

test('a perspective camera shows its field of view', async ({ drawGame }) => {
  const project = createProject({}, { projection: 'perspective', fieldOfView: 90 });
  project.add({ props: { size: { x: 10, y: 10 } } });
  // At 90 degrees the view is 20 m high at a distance of 10 m.
  expect(findColorRegion((await drawGame(project)).image, WHITE).pixelCount).toBe(100 ** 2);
});
