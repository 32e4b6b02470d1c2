import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { tapButton } from '../../support/app';
import { createSampleLevel2d, createSampleLevel3d } from '../../support/sampleLevels';
import type { Scenario } from '../Scenario';
import { createSceneSteps } from '../sceneSteps';

export const captureEmptyScene: Scenario = async (context) => {
  const { openApp, capture } = context;
  const { tap, tapOption } = createSceneSteps(context);
  await openApp({ project: createTestProject() });
  await capture('scene-empty');
  await tap('addElement');
  await capture('scene-add-2d');
  await tapOption('assets');
  await capture('scene-add-assets-empty');
  await tapOption('prefabs');
  await capture('scene-add-prefabs-empty');
  await tapOption('elements');
  await tap('tilemap');
  await capture('scene-tiles-empty');
};

export const captureLevel2d: Scenario = async (context) => {
  const { page, openApp, capture } = context;
  const { tap, goBack, selectInHierarchy } = createSceneSteps(context);
  await openApp({ project: createSampleLevel2d() });
  await capture('scene-2d');
  await selectInHierarchy('Hero');
  await capture('scene-2d-move');
  await tap('scale');
  await tap('hierarchy');
  await capture('scene-2d-scale-hierarchy');
  await tap('hierarchy');
  await tap('rotate');
  await tap('nudge');
  await capture('scene-2d-rotate-nudge');
  await tap('done');
  await tap('moreActions');
  await capture('scene-element-menu');
  await goBack();
  await tapButton(page, 'Level 1');
  await capture('scene-switcher');
  await page.getByRole('dialog').getByRole('button', { name: 'Coin', exact: true }).tap();
  await capture('scene-prefab');
};

export const captureCanvasModes: Scenario = async (context) => {
  const { openApp, capture } = context;
  const { tap, goBack, selectInHierarchy } = createSceneSteps(context);
  await openApp({ project: createSampleLevel2d() });
  await selectInHierarchy('Ground');
  await tap('paintTiles');
  await capture('scene-tiles');
  await tap('tilesetSettings');
  await capture('scene-tileset');
  await goBack();
  await tap('done');
  await selectInHierarchy('Hero');
  await tap('editCollider');
  await capture('scene-collider');
  await tap('done');
  await tap('horizontalLayout');
  await capture('scene-side-panel');
  await tap('collapsePanel');
  await capture('scene-side-panel-collapsed');
};

export const captureLevel3d: Scenario = async (context) => {
  const { openApp, capture } = context;
  const { tap, tapOption, goBack, selectInHierarchy } = createSceneSteps(context);
  await openApp({ project: createSampleLevel3d() });
  await capture('scene-3d');
  await selectInHierarchy('Robot');
  await capture('scene-3d-move');
  await tap('addElement');
  await capture('scene-add-3d');
  await goBack();
  await tap('rotate');
  await capture('scene-3d-rotate');
  await tap('scale');
  await tap('view');
  await capture('scene-view-options');
  await tapOption('top');
  await capture('scene-3d-top');
};
