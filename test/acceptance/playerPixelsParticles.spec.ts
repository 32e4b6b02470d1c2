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
  RED,
  test,
  WHITE,
} from '../support/playerPixels';

const createRange = (value) => ({ min: value, max: value });

/** One white particle of 1 m that stands still and lives for a second. */
const ONE_PARTICLE = {
  rate: 0,
  burstCount: 1,
  lifetime: createRange(1),
  speed: createRange(0),
  spreadAngle: 0,
  startSize: 1,
  endSize: 1,
  startColor: WHITE,
  endColor: WHITE,
};
/** The first step emits, and the next 30 make half a second. */
const HALF_SECOND_FRAME_COUNT = 31;

for (const dimension of ['2d', '3d'] as const) {
  function createEmitterProject(props, png?) {
    const project = createPixelProject(dimension);
    project.add({
      kind: 'camera',
      transform: { pos: createVector(0, 0, 10) },
      props: { projection: 'orthographic' },
    });
    project.add({
      kind: 'particles',
      props: { ...ONE_PARTICLE, image: png ? project.addImage(png).id : null, ...props },
    });
    return project;
  }

  test.describe(`${dimension} particles`, () => {
    test('the default particle is a disc', async ({ drawGame }) => {
      const { getColor } = await drawGame(createEmitterProject({}), 2);
      expect([getColor(0, 0), getColor(0.45, 0.45)]).toEqual([WHITE, BLACK]);
    });

    test('a particle moves up while its size and colour change', async ({ drawGame }) => {
      const project = createEmitterProject(
        { speed: createRange(2), endSize: 0.2, startColor: RED, endColor: BLUE },
        drawPng(['w'], PALETTE),
      );
      const { x, y, pixelCount } = findColorRegion(
        (await drawGame(project, HALF_SECOND_FRAME_COUNT)).image,
        '#800080',
      );
      expect([x, y, Math.sqrt(pixelCount)].map((pixels) => pixels / PIXELS_PER_METER)).toEqual(
        [2, 1, 0.6].map((meters) => expect.closeTo(meters, 1)),
      );
    });

    test('spin turns the image of a particle', async ({ drawGame }) => {
      const png = drawPng(['rrrr', 'rrrr', 'gggg', 'gggg'], PALETTE);
      const readTop = async (spin) =>
        (
          await drawGame(
            createEmitterProject({ spin: createRange(spin) }, png),
            HALF_SECOND_FRAME_COUNT,
          )
        ).getColor(0, 0.35);
      expect([await readTop(0), await readTop(360)]).toEqual([RED, GREEN]);
    });

    test('additive particles sum their colours', async ({ drawGame }) => {
      const project = createEmitterProject({
        burstCount: 3,
        blendMode: 'additive',
        startColor: '#402000',
        endColor: '#402000',
      });
      expectColorNear((await drawGame(project, 2)).getColor(0, 0), '#C06000');
    });
  });
}
