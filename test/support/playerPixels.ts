import { createGameProject } from './createGameProject';
import type { GameProject } from './createGameProject';
import { expect, test as baseTest } from './fixtures';
import { capturePixels, getPixelColor } from './pixels';
import { advanceFrames, openStandaloneGame } from './standaloneGame';

export const [RED, GREEN, BLUE, WHITE, BLACK] = [
  '#FF0000',
  '#00FF00',
  '#0000FF',
  '#FFFFFF',
  '#000000',
];
export const PALETTE = { r: RED, g: GREEN, b: BLUE, w: WHITE, '.': '#00000000' };
export const PLACEHOLDER_COLOR = '#FF5EC8';

/** The view is 4 m square around the origin, at 50 pixels a metre. */
const VIEW_SIZE = 200;
export const PIXELS_PER_METER = 50;

/** Returns a project with a black background. */
export function createPixelProject(dimension: '2d' | '3d'): GameProject {
  const project = createGameProject({ dimension, scriptMode: 'csharp' });
  project.updateProject({ designResolution: { width: 400, height: 400 } });
  project.updateScene({ backgroundColor: BLACK, environment: { hasSky: false } });
  return project;
}

export function expectColorNear(actual: string, expected: string, tolerance = 3): void {
  const [actualChannels, expectedChannels] = [actual, expected].map((color) => [
    ...Buffer.from(color.slice(1), 'hex'),
  ]);
  const difference = Math.max(
    ...actualChannels.map((value, index) => Math.abs(value - expectedChannels[index])),
  );
  expect(difference, `${actual} should be ${expected}`).toBeLessThanOrEqual(tolerance);
}

export const test = baseTest.extend({
  viewport: { width: VIEW_SIZE, height: VIEW_SIZE },
  isMobile: false,
  /** Plays the project for some frames. `getColor` takes metres from the centre of the view. */
  drawGame: async ({ page }, runTest, testInfo) => {
    await runTest(async (project: GameProject, frameCount = 0) => {
      await openStandaloneGame(page, testInfo.outputPath('game'), project);
      await advanceFrames(page, frameCount);
      const image = await capturePixels(page);
      const toPixel = (meters: number) => Math.floor(VIEW_SIZE / 2 + meters * PIXELS_PER_METER);
      return {
        image,
        getColor: (x: number, y: number) => getPixelColor(image, { x: toPixel(x), y: toPixel(-y) }),
      };
    });
  },
});
