import { getButton, openApp, tapButton } from '../support/app';
import { createGameProject } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { getCanvas, getOpeningView } from '../support/sceneCanvas';

test.beforeEach(async ({ page }) => {
  const project = createGameProject();
  project.add({ name: 'Box', body: {} });
  await openApp(page, { project });
  const { x, y } = (await getOpeningView(page, project)).toPage(0, 0);
  await page.touchscreen.tap(x, y);
});

test('a rotation keeps the scroll position of the inspector', async ({ page }) => {
  await getButton(page, 'Physics body').evaluate((header) => header.scrollIntoView());
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('radio', { name: 'Inspector' }).waitFor();
  await expect(getButton(page, 'Position X')).not.toBeInViewport();
});

test('in portrait, the side panel leaves the canvas 65% of the screen until it is opened', async ({
  page,
}) => {
  const { width, height } = page.viewportSize();
  await tapButton(page, 'Put the panel at the side');
  await getButton(page, 'Inspector').waitFor();
  const canvas = await getCanvas(page).boundingBox();
  expect((canvas.width * canvas.height) / (width * height)).toBeGreaterThan(0.65);
  await tapButton(page, 'Inspector');
  await expect(getButton(page, 'Position X')).toBeInViewport();
});
