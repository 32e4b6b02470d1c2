import { tapButton } from '../../support/app';
import { createBehavior, createGameProject, createVector } from '../../support/createGameProject';
import { createSampleLevel2d } from '../../support/sampleLevels';
import { getCanvas } from '../../support/sceneCanvas';
import { dragFinger } from '../../support/touch';
import type { Scenario } from '../Scenario';
import { createSceneSteps } from '../sceneSteps';

export const capturePointHandles: Scenario = async (context) => {
  const { page, openApp, capture } = context;
  const { tap, translate } = createSceneSteps(context);
  // A short hierarchy has no search field.
  async function selectElement(name: string): Promise<void> {
    await tap('hierarchy');
    await tapButton(page, name);
    await tap('hierarchy');
  }
  const project = createGameProject();
  project.add({
    name: 'Rock',
    props: { shape: 'triangle', tint: '#E09A4E', size: { x: 3, y: 3 } },
    body: { shape: 'polygon' },
  });
  const waypoints = [createVector(2, 1), createVector(3, -1)];
  project.add({
    name: 'Bat',
    transform: { pos: createVector(-2, 3) },
    props: { shape: 'circle', tint: '#7C5CFF' },
    behaviors: [createBehavior('followPath', { waypoints })],
  });
  await openApp({ project });
  await selectElement('Rock');
  await tap('editCollider');
  await capture('handles-polygon');
  await tap('done');
  await selectElement('Bat');
  await tap('editPoints');
  await capture('handles-path');
  await tap('done');
  await tapButton(page, translate('property.tint'));
  await capture('color-picker');
};

export const captureSelectionAndParticles: Scenario = async (context) => {
  const { page, openApp, capture } = context;
  const { tap, selectInHierarchy } = createSceneSteps(context);
  await openApp({ project: createSampleLevel2d() });
  await tap('multiSelect');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await dragFinger(
    page,
    { x: x + width * 0.52, y: y + height * 0.3 },
    { x: x + width * 0.97, y: y + height * 0.45 },
    () => capture('selection-box'),
  );
  await capture('selection-multiple');
  await tap('done');
  await selectInHierarchy('Sparks');
  await capture('particle-preview');
};
