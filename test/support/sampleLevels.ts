import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { addScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { makePrefab, placePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';
import { setTiles } from '@glowsmith/engine/project/tileChunks';

import type { GameProject } from './createGameProject';
import { createGameProject, createVector, drawPng } from './createGameProject';

const TILE_PALETTE = {
  g: '#6CCB63',
  l: '#8FE07F',
  b: '#A96F49',
  d: '#8A5636',
  s: '#9AA7B2',
  t: '#74828F',
  o: '#E8A04C',
  c: '#B8732C',
};
/** Grass, earth, stone and a crate, each 8 pixels square. */
const TILE_ROWS = [
  'llllllllbbbbbbbbssstsssscccccccc',
  'ggggggggbdbbbbbbssstssssccoooocc',
  'gggbggggbbbbbbdbttttttttcocoococ',
  'bgbbbgbbbbbbbbbbssssssstcooccooc',
  'bbbbbbbbbbbdbbbbssssssstcooccooc',
  'bdbbbbdbbbbbbbbbttttttttcocoococ',
  'bbbbbbbbbbbbbbdbssstssssccoooocc',
  'bbbdbbbbdbbbbbbbssstsssscccccccc',
];

function addPrefabCopies(
  { history, sceneId }: GameProject,
  elementId: string,
  positions: number[][],
): void {
  const prefab = history.applyEdit((transaction) => makePrefab(transaction, elementId));
  for (const position of positions) {
    history.applyEdit((transaction) =>
      placePrefab(transaction, prefab.id, {
        containerId: sceneId,
        position: createVector(...position),
      }),
    );
  }
}

export function addTileset(project: GameProject) {
  return project.addImage(drawPng(TILE_ROWS, TILE_PALETTE), 8);
}

/** A platform level with shapes, text, a tile map, a prefab, a group and an emitter. */
export function createSampleLevel2d(): GameProject {
  const project = createGameProject({ name: 'Coin Hopper', mainSceneName: 'Level 1' });
  project.updateProject({ designResolution: { width: 900, height: 1100 } });
  const addShape = (name, [x, y], [width, height], tint, props = {}, element = {}) =>
    project.add({
      name,
      transform: { pos: createVector(x, y) },
      props: { size: { x: width, y: height }, tint, ...props },
      ...element,
    });

  const backdrop = project.add({ kind: 'empty', name: 'Backdrop', locked: true });
  for (const [x, y, width, tint] of [
    [-3, -4, 9, '#9AD3D3'],
    [4, -4.5, 9, '#9AD3D3'],
    [0.5, -6, 12, '#74BFB0'],
  ])
    addShape('Hill', [x, y], [width, 8], tint, { shape: 'circle' }, { parentId: backdrop.id });
  for (const [x, y] of [
    [-2.4, 3.2],
    [2.6, 2.4],
  ]) {
    const cloud = addShape(
      'Cloud',
      [x, y],
      [2, 0.6],
      '#F1F8FF',
      { shape: 'capsule' },
      { parentId: backdrop.id },
    );
    addShape(
      'Puff',
      [-0.1, 0.3],
      [0.9, 0.9],
      '#F1F8FF',
      { shape: 'circle' },
      { parentId: cloud.id },
    );
  }
  const cells = [-8, -7, -6, -5, -4, -3, -2, -1, 0, 3, 4, 5, 6, 7].flatMap((column) =>
    [-3, -4, -5, -6, -7, -8].map((row) => ({ column, row, tile: row === -3 ? 0 : 1 })),
  );
  cells.push(
    { column: -4, row: -2, tile: 3 },
    ...[1, 2, 3].map((column) => ({ column, row: -1, tile: 2 })),
  );
  project.add({
    kind: 'tilemap',
    name: 'Ground',
    props: {
      tileset: addTileset(project).id,
      tileSize: { x: 8, y: 8 },
      solidTiles: [0, 1],
      chunks: setTiles({}, cells),
    },
  });

  const hero = addShape(
    'Hero',
    [-1.5, -1.5],
    [0.8, 1],
    '#7C5CFF',
    { cornerRadius: 0.25 },
    { body: { shape: 'capsule' } },
  );
  const visor = addShape(
    'Visor',
    [0, 0.18],
    [0.6, 0.32],
    '#16222E',
    { shape: 'capsule' },
    { parentId: hero.id },
  );
  for (const x of [-0.13, 0.13])
    addShape('Eye', [x, 0], [0.13, 0.13], '#87FBFF', { shape: 'circle' }, { parentId: visor.id });
  const coin = addShape('Coin', [1.5, 0.6], [0.6, 0.6], '#F5A623', { shape: 'circle' });
  addShape('Star', [0, 0], [0.38, 0.38], '#FFE27A', { shape: 'star' }, { parentId: coin.id });
  addPrefabCopies(project, coin.id, [
    [2.5, 0.6],
    [3.5, 0.6],
  ]);
  project.add({
    name: 'Title',
    transform: { pos: createVector(0, 4.4) },
    props: { appearance: 'text', text: 'Coin Hopper', fontFamily: 'orbitron' },
  });
  project.add({ kind: 'particles', name: 'Sparks', transform: { pos: createVector(3.8, -2) } });
  project.history.applyEdit((transaction) => addScene(transaction, 'Level 2'));
  return project;
}

/** Floating islands built from primitives, with a prefab, a light and a camera. */
export function createSampleLevel3d(): GameProject {
  const project = createGameProject({
    name: 'Sky Islands',
    dimension: '3d',
    mainSceneName: 'Meadow',
  });
  const addMesh = (name, position, scale, tint, primitive = 'box', parent = null) =>
    project.add({
      kind: 'mesh',
      name,
      parentId: parent?.id,
      transform: { pos: createVector(...position), scale: createVector(...scale) },
      props: { primitive, tint },
    });
  const addGroup = (name, position) =>
    project.add({ kind: 'empty', name, transform: { pos: createVector(...position) } });

  for (const [position, size] of [
    [[0, 0, 0], 5],
    [[-3.5, 1, -4.5], 2.6],
    [[4, 0.5, -4], 3],
  ]) {
    const island = addGroup('Island', position);
    addMesh('Grass', [0, -0.15, 0], [size, 0.3, size], '#78D46E', 'box', island);
    addMesh('Earth', [0, -0.8, 0], [size - 0.3, 1, size - 0.3], '#A96F49', 'box', island);
  }
  const tree = addGroup('Tree', [-1.5, 0, -1.5]);
  addMesh('Trunk', [0, 0.25, 0], [0.25, 0.5, 0.25], '#8A5636', 'cylinder', tree);
  for (const [y, size] of [
    [1, 1.2],
    [1.6, 0.9],
  ])
    addMesh('Crown', [0, y, 0], [size, size, size], '#3FA874', 'cone', tree);
  addPrefabCopies(project, tree.id, [
    [-3.5, 1, -4.5],
    [4.4, 0.5, -4.4],
  ]);
  addMesh('Crate', [-1.5, 0.4, 1.4], [0.8, 0.8, 0.8], '#E8A04C');
  const robot = addGroup('Robot', [0.7, 0, 0.6]);
  addMesh('Body', [0, 0.4, 0], [0.6, 0.8, 0.45], '#7C5CFF', 'box', robot);
  addMesh('Head', [0, 1.1, 0], [0.7, 0.65, 0.65], '#F1F8FF', 'sphere', robot);
  project.history.applyEdit((transaction) =>
    updateElement(transaction, robot.id, { tags: ['player'] }),
  );
  project.add({
    kind: 'light',
    name: 'Lamp',
    transform: { pos: createVector(2, 2, -1) },
    props: { intensity: 0.3 },
  });
  project.add({
    kind: 'camera',
    name: 'Camera',
    transform: { pos: createVector(-3, 3, 4), rot: createVector(-25, -30, 0) },
  });
  return project;
}
