import {
  AnimationClip,
  InstancedMesh,
  Object3D,
  PerspectiveCamera,
  Vector3,
  VectorKeyframeTrack,
} from 'three';

import { composeTransform, createIdentityMatrix } from '../math/matrix4';
import { estimateLineWidth } from '../math/textMetrics';
import { DEFAULT_TRANSFORM } from '../project/records/element';
import { createTestProject } from '../project/testing/createTestProject';
import { setTiles } from '../project/tileChunks';
import { DrawList } from './2d/DrawList';
import { DrawOrder } from './2d/DrawOrder';
import { SpriteDrawable } from './2d/SpriteDrawable';
import { SpriteModelCache } from './2d/SpriteModelCache';
import { TilemapDrawable } from './2d/TilemapDrawable';
import { triangulateBatch } from './2d/triangulateBatch';
import { AssetCache3d } from './3d/AssetCache3d';
import { ModelAnimator } from './3d/ModelAnimator';
import { Scene3d } from './3d/Scene3d';

const createMatrix = (x, y = 0) => composeTransform({ ...DEFAULT_TRANSFORM, pos: { x, y, z: 0 } });

describe('2D', () => {
  function drawSprites(sprites, view = {}) {
    const { store, add } = createTestProject();
    const models = new SpriteModelCache(store, estimateLineWidth);
    const list = new DrawList(8);
    Object.assign(list.view, view);
    for (const { x = 0, ...props } of sprites)
      new SpriteDrawable(models, add({ props }).props).draw(list, createMatrix(x), 0);
    return list;
  }

  test('a sprite is culled only when it is wholly outside the view', () => {
    expect(drawSprites([{ x: 5.4 }, { x: 5.6 }], { halfWidth: 5 }).instanceCount).toBe(1);
  });

  test('sprites with different textures share a batch until the blend mode changes', () => {
    const list = drawSprites([{}, { appearance: 'image' }, { blendMode: 'additive' }]);
    expect(list.batches.map(({ count }) => count)).toEqual([2, 1]);
  });

  test('a list keeps its first quad when it grows', () => {
    const list = drawSprites(Array.from({ length: 300 }, (_, x) => ({ x })));
    expect(triangulateBatch(list, { start: 0, count: 1 }).positions).toEqual([
      -0.5, -0.5, 0.5, -0.5, -0.5, 0.5, 0.5, 0.5,
    ]);
  });

  test('a sprite whose props change in place gets new geometry', () => {
    const { store, add } = createTestProject();
    const models = new SpriteModelCache(store, estimateLineWidth);
    const props = { ...add().props, size: { x: 1, y: 1 } };
    const model = models.getModel(props);
    props.size.x = 4;
    expect(models.getModel(props, model).getDetailedGeometry(8, true).halfWidth).toBe(2);
  });

  describe('a sprite that is resized', () => {
    function createSprite(initialProps) {
      const { store, add } = createTestProject();
      const models = new SpriteModelCache(store, estimateLineWidth);
      const { props } = add({ props: initialProps });
      return { models, props, resize: (x) => ({ ...props, size: { x, y: 1 } }) };
    }

    function listVertices(drawable) {
      const list = new DrawList(1);
      drawable.draw(list, createMatrix(0), 0);
      return triangulateBatch(list, list.batches[0]);
    }

    test.each([
      { shape: 'rectangle' },
      { shape: 'circle', flipX: true },
      { shape: 'capsule', pivot: { x: 0, y: 0 } },
      { appearance: 'image' },
    ])('draws like a new sprite of that size: %j', (initialProps) => {
      const { models, props, resize } = createSprite(initialProps);
      const drawable = new SpriteDrawable(models, props);
      for (const width of [2, 9, 0.25]) {
        drawable.update(models, resize(width));
        expect(listVertices(drawable)).toEqual(
          listVertices(new SpriteDrawable(models, resize(width))),
        );
      }
    });

    test('keeps its geometry object from the second change on', () => {
      const { models, props, resize } = createSprite({ shape: 'star' });
      const model = models.getModel(resize(2), models.getModel(props));
      const geometry = model.getDetailedGeometry(8, true);
      expect(models.getModel(resize(3), model).getDetailedGeometry(8, true)).toBe(geometry);
    });

    test('does not change the sprites that shared its model', () => {
      const { models, props, resize } = createSprite({});
      const sharedModel = models.getModel(props);
      models.getModel(resize(3), models.getModel(resize(2), sharedModel));
      expect(sharedModel.getDetailedGeometry(8, true).halfWidth).toBe(0.5);
    });
  });

  describe('tile maps', () => {
    const listGeometries = (drawable) =>
      drawable.regions.flatMap(({ chunks }) => chunks.map((chunk) => drawable.getGeometry(chunk)));

    function createTilemap() {
      const { store, add } = createTestProject();
      const chunks = setTiles(
        {},
        [0, 100].map((column) => ({ column, row: 0, tile: 0 })),
      );
      const { props } = add({ kind: 'tilemap', props: { chunks } });
      return { store, props, drawable: new TilemapDrawable(store, props) };
    }

    test('painting a cell rebuilds its chunk alone', () => {
      const { store, props, drawable } = createTilemap();
      const geometries = listGeometries(drawable);
      drawable.update(store, {
        ...props,
        chunks: setTiles(props.chunks, [{ column: 1, row: 0, tile: 0 }]),
      });
      expect(
        listGeometries(drawable).map((geometry, index) => geometry === geometries[index]),
      ).toEqual([false, true]);
    });

    test('a cell size that changes in place rebuilds the chunks', () => {
      const { store, props } = createTilemap();
      const liveProps = { ...props, cellSize: { x: 1, y: 1 } };
      const drawable = new TilemapDrawable(store, liveProps);
      listGeometries(drawable);
      liveProps.cellSize.x = 4;
      drawable.update(store, liveProps);
      expect(listGeometries(drawable)[0].halfWidth).toBeCloseTo(2, 2);
    });

    test('chunks outside the view are not drawn', () => {
      const list = new DrawList(1);
      list.view.halfWidth = 10;
      createTilemap().drawable.draw(list, createIdentityMatrix(), 0);
      expect(list.instanceCount).toBe(1);
    });
  });

  test('the draw order is by layer, then sort key, then tree order', () => {
    const order = new DrawOrder();
    order.reset(
      [
        [1, 0],
        [0, 5],
        [0, -5],
        [0, 5],
      ].map(([layer, sortKey], treeIndex) => ({ index: 10 + treeIndex, layer, sortKey })),
    );
    order.sort();
    expect([...order.slots.subarray(0, order.count)]).toEqual([12, 11, 13, 10]);
  });
});

describe('3D', () => {
  function createScene() {
    const { store, add } = createTestProject({ dimension: '3d' });
    const scene3d = new Scene3d(store, new AssetCache3d({ measureLine: estimateLineWidth }));
    const listBatches = () =>
      scene3d.scene.children.filter((child) => child instanceof InstancedMesh && child.count > 0);
    return { scene3d, add, listBatches };
  }

  test('meshes that differ only in tint are one instanced mesh', () => {
    const { scene3d, add, listBatches } = createScene();
    for (let index = 0; index < 40; index += 1)
      scene3d.setElement(
        index,
        add({ kind: 'mesh', props: { tint: `#0000${10 + index}` } }),
        createMatrix(index),
      );
    expect(listBatches().map(({ count }) => count)).toEqual([40]);
  });

  test('removing an instance leaves the others where they were', () => {
    const { scene3d, add, listBatches } = createScene();
    for (const x of [1, 2, 3]) scene3d.setElement(x, add({ kind: 'mesh' }), createMatrix(x));
    scene3d.removeElement(1);
    const [{ count, instanceMatrix }] = listBatches();
    expect(
      Array.from({ length: count }, (_, index) => instanceMatrix.array[index * 16 + 12]).sort(),
    ).toEqual([2, 3]);
  });

  test('a mesh that fades leaves its batch', () => {
    const { scene3d, add, listBatches } = createScene();
    const mesh = add({ kind: 'mesh' });
    scene3d.setElement(0, mesh, createMatrix(0));
    scene3d.setElement(0, { ...mesh, props: { ...mesh.props, opacity: 0.5 } }, createMatrix(0));
    expect(listBatches()).toEqual([]);
  });

  test.each([
    ['roughness', (props) => (props.roughness = 0.1)],
    ['texture repeat', (props) => (props.textureRepeat.x = 3)],
    ['primitive', (props) => (props.primitive = 'sphere')],
    ['shadow', (props) => (props.castsShadow = false)],
  ])('a mesh whose %s changes in place moves to another batch', (_name, changeProps) => {
    const { scene3d, add, listBatches } = createScene();
    const record = add({ kind: 'mesh' });
    const mesh = { ...record, props: { ...record.props, textureRepeat: { x: 1, y: 1 } } };
    scene3d.setElement(0, record, createMatrix(0));
    scene3d.setElement(1, mesh, createMatrix(1));
    changeProps(mesh.props);
    scene3d.setElement(1, mesh, createMatrix(1));
    expect(listBatches().map(({ count }) => count)).toEqual([1, 1]);
  });

  test('a sprite whose shape changes keeps the mesh of its new shape alone', () => {
    const { scene3d, add } = createScene();
    const sprite = add({ props: { shape: 'star' } });
    scene3d.setElement(0, sprite, createMatrix(0));
    scene3d.setElement(
      0,
      { ...sprite, props: { ...sprite.props, shape: 'triangle' } },
      createMatrix(0),
    );
    expect(scene3d.scene.getObjectsByProperty('isMesh', true)).toMatchObject([{ visible: true }]);
  });

  test.each([9, 0.25])('the mesh of a circle follows it to a diameter of %d', (diameter) => {
    const { scene3d, add } = createScene();
    const sprite = add({ props: { shape: 'circle' } });
    for (const x of [1, 2, diameter])
      scene3d.setElement(
        0,
        { ...sprite, props: { ...sprite.props, size: { x, y: x } } },
        createMatrix(0),
      );
    const [{ geometry }] = scene3d.scene.getObjectsByProperty('isMesh', true);
    expect(geometry.boundingSphere.radius).toBeCloseTo(diameter / 2, 4);
  });

  test('lights beyond the limits are off or cast no shadow', () => {
    const { scene3d, add } = createScene();
    for (let index = 0; index < 20; index += 1)
      scene3d.setElement(
        index,
        add({ kind: 'light', props: { castsShadow: true } }),
        createMatrix(0),
      );
    scene3d.prepareFrame(new PerspectiveCamera());
    const lights = scene3d.scene
      .getObjectsByProperty('isPointLight', true)
      .filter(({ visible }) => visible);
    expect([lights.length, lights.filter(({ castShadow }) => castShadow).length]).toEqual([16, 3]);
  });

  test('a cross-fade blends the poses of two clips', () => {
    const root = new Object3D();
    const createClip = (name, end) =>
      new AnimationClip(name, 1, [new VectorKeyframeTrack('.position', [0, 1], [0, 0, 0, ...end])]);
    const animator = new ModelAnimator(root, [
      createClip('walk', [4, 0, 0]),
      createClip('jump', [0, 8, 0]),
    ]);
    animator.applyPose({
      clipName: 'jump',
      timeSeconds: 1,
      previousClipName: 'walk',
      previousTimeSeconds: 0.5,
      blendWeight: 0.25,
    });
    expect(root.position).toEqual(new Vector3(1.5, 2, 0));
  });
});
