import { getOpeningCamera } from '@glowsmith/engine/editor/commands/viewCommands';
import { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { listDescendants } from '@glowsmith/engine/project/elementTree';
import { ProjectHistory } from '@glowsmith/engine/project/ProjectHistory';
import type { Page } from '@playwright/test';

import type { SeededProject } from './app';
import { getButton } from './app';
import { expect } from './fixtures';
import { capturePixels, findColorRegion } from './pixels';
import { readSavedProject } from './previewFiles';
import type { Point } from './touch';
import { dragFinger } from './touch';

/** In each of the six languages. */
const CANVAS_LABEL =
  /Scene canvas|Lienzo de la escena|Zone de la scène|Tela da cena|Холст сцены|لوحة المشهد/;
const ARROW_COLORS = { x: '#FF4D62', y: '#17C673' };
/** In dp, on a screen of 390 by 844. */
const COLLAPSED_SHEET_HEIGHT = 68;
const HALF_SHEET_TOP = 430;

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: CANVAS_LABEL });
}

/** Returns the view that the canvas has when `project` has just opened in portrait. */
export async function getOpeningView(page: Page, { store }: SeededProject) {
  const { x, y, ...viewportSize } = await getCanvas(page).boundingBox();
  const selection = { getIds: () => [], setIds: () => undefined, subscribe: () => () => undefined };
  const editor = new SceneEditor({
    store,
    history: new ProjectHistory(store),
    containerId: store.getProject().mainSceneId,
    selection,
  });
  editor.state.setState({ viewportSize, coveredHeight: COLLAPSED_SHEET_HEIGHT });
  editor.state.setState({ camera: getOpeningCamera(editor) });
  const { projection, visibleArea } = editor;
  editor.dispose();
  return {
    projection,
    visibleArea,
    origin: { x, y },
    toPage(worldX: number, worldY: number, worldZ = 0): Point {
      const point = projection.projectPoint({ x: worldX, y: worldY, z: worldZ });
      return { x: x + point.x, y: y + point.y };
    },
  };
}

/** Waits until `color` is drawn at the same position twice, and returns its centre. Thumbnails in the half-open sheet do not count. */
export async function findDrawnColor(page: Page, color: string): Promise<Point> {
  let region = null;
  await expect
    .poll(
      async () => {
        const previousRegion = region;
        const image = await capturePixels(page);
        image.height = Math.min(image.height, HALF_SHEET_TOP);
        region = findColorRegion(image, color, 3);
        return region !== null && region.x === previousRegion?.x && region.y === previousRegion.y;
      },
      { intervals: [50] },
    )
    .toBe(true);
  return region;
}

/** Returns the centre of an arrow of the move gizmo, once the camera has stopped. */
export function findArrow(page: Page, axis: 'x' | 'y'): Promise<Point> {
  return findDrawnColor(page, ARROW_COLORS[axis]);
}

/** Drags an arrow of the move gizmo by `distance` dp: to the right for x, and up for y. */
export async function dragArrow(page: Page, axis: 'x' | 'y', distance: number): Promise<void> {
  const start = await findArrow(page, axis);
  await dragFinger(
    page,
    start,
    axis === 'x' ? { x: start.x + distance, y: start.y } : { x: start.x, y: start.y - distance },
  );
}

export async function addFromSheet(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add to scene').tap();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

/** Lists the elements of the saved main scene, or of the scene named `sceneName`, in tree order. */
export async function readSavedElements(page: Page, sceneName?: string) {
  await page.getByText(/^(Saved|محفوظ)$/).waitFor();
  const store = await readSavedProject(page);
  const scene = store.listRecords('scene').find(({ name }) => name === sceneName);
  return listDescendants(store, scene?.id ?? store.getProject().mainSceneId);
}
