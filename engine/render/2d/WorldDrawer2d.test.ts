import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { CameraView } from '../../math/CameraView';
import { estimateLineWidth } from '../../math/textMetrics';
import { TestScene } from '../../runtime/testing/TestScene';
import { createVector } from '../../runtime/vectorMath';
import { DrawList, INSTANCE_LENGTH } from './DrawList';
import { SpriteModelCache } from './SpriteModelCache';
import { WorldDrawer2d } from './WorldDrawer2d';

/** With its pivot at the bottom left, a sprite's quad starts at its position. */
const IMAGE_PROPS = { appearance: 'image', pivot: { x: 0, y: 0 } };

async function startDrawing(scene) {
  const play = await scene.start();
  const { game } = play;
  const drawer = new WorldDrawer2d(
    game.world,
    new SpriteModelCache(game.project, estimateLineWidth),
  );
  const list = new DrawList(8);
  const view = new CameraView(game.settings);
  game.isSuspended = true;

  /** Draws a frame, and returns the x of each quad after the background's. */
  function drawFrame() {
    drawer.drawWorld(list, game, view, 1);
    return Array.from(
      { length: list.instanceCount - 1 },
      (_, index) => list.floats[(index + 1) * INSTANCE_LENGTH],
    );
  }
  return { ...play, list, drawFrame };
}

test('sprites outside the view leave no gap among the instances', async () => {
  const scene = new TestScene();
  for (const x of [100, 1, 100, 2, 100]) scene.add('Sprite', { at: [x], props: IMAGE_PROPS });
  const { list, drawFrame } = await startDrawing(scene);
  expect(drawFrame()).toEqual([1, 2]);
  expect(list.batches[list.batchCount - 1].count).toBe(2);
});

test('a sprite outside the view does not split a batch', async () => {
  const scene = new TestScene();
  scene.add('Left', { props: IMAGE_PROPS });
  scene.add('Far', { at: [100], props: { ...IMAGE_PROPS, blendMode: 'additive' } });
  scene.add('Right', { props: IMAGE_PROPS });
  const { list, drawFrame } = await startDrawing(scene);
  drawFrame();
  expect(list.batches.map(({ count }) => count)).toEqual([1, 2]);
});

test('shapes and images keep their order among each other', async () => {
  const scene = new TestScene();
  ['image', 'shape', 'shape', 'image', 'image', 'shape'].forEach((appearance, index) =>
    scene.add('Sprite', { at: [index / 2], props: { ...IMAGE_PROPS, appearance } }),
  );
  expect((await startDrawing(scene)).drawFrame()).toEqual([0, 0.5, 1, 1.5, 2, 2.5]);
});

test('a sprite that is spawned into the slot of a destroyed one has its own look', async () => {
  const scene = new TestScene();
  scene.addPrefab('Left', { props: { ...IMAGE_PROPS, pivot: { x: 1, y: 0 } } });
  scene.addPrefab('Right', { props: IMAGE_PROPS });
  const { api, step, drawFrame } = await startDrawing(scene);
  const left = api.spawn('Left', createVector());
  const slot = left.index;
  step();
  drawFrame();
  api.destroy(left);
  step();
  const right = api.spawn('Right', createVector());
  step();
  expect([right.index, drawFrame()]).toEqual([slot, [0]]);
});

test('after any spawns, removals and reorderings, sprites draw by layer, sort key and tree order', async () => {
  const scene = new TestScene();
  scene.addPrefab('Single', { props: IMAGE_PROPS, layer: 1 });
  const pair = scene.addPrefab('Pair', { props: IMAGE_PROPS });
  scene.add('Child', { parent: pair, at: [1 / 64], props: IMAGE_PROPS, layer: 1 });
  const names = ['spawn', 'spawn', 'spawn', 'destroy', 'reorder', 'reparent', 'step', 'draw'];
  const changes = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(), fc.nat()), {
    minLength: 20,
    maxLength: 60,
  });

  await fc.assert(
    fc.asyncProperty(changes, async (changeList) => {
      const { game, api, step, drawFrame } = await startDrawing(scene);
      const entities = [];
      let roots = [];
      const listSubtrees = (parents) =>
        parents
          .filter(({ isDestroyed }) => !isDestroyed)
          .flatMap((entity) => [entity, ...listSubtrees(entity.children)]);

      for (const [name, first, second] of [...changeList, ['draw']]) {
        const entity = entities[first % entities.length];
        if (name === 'spawn') {
          const root = api.spawn(first % 2 ? 'Single' : 'Pair', createVector(entities.length / 32));
          entities.push(root, ...root.children);
          roots.push(root);
        } else if (name === 'step' || name === 'draw') step();
        else if (!entity || entity.isDestroyed) continue;
        else if (name === 'destroy') api.destroy(entity);
        else if (name === 'reorder') entity.setDrawOrder(second % 3, (second % 5) - 2);
        else {
          api.setParent(entity, entities[second % (entities.length + 1)] ?? null);
          roots = [...new Set([...roots, entity])].filter(({ parent }) => !parent);
        }
        if (name !== 'draw') continue;
        const expectedXs = listSubtrees(roots)
          .sort((left, right) => left.layer - right.layer || left.sortKey - right.sortKey)
          .map((sprite) => api.getX(sprite));
        expect(drawFrame()).toEqual(expectedXs);
        expect(game.world.listInTreeOrder().map(api.getX)).toEqual(
          listSubtrees(roots).map(api.getX),
        );
      }
    }),
    { numRuns: 50 },
  );
});
