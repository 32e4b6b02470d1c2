import { createTranslator } from '../../i18n/createTranslator';
import { templateTextMessages } from '../../locales/templateTexts';
import { addBehavior } from '../../project/edits/behaviorEdits';
import { addScene } from '../../project/edits/sceneEdits';
import type { PrefabRecord } from '../../project/records/scene';
import { selectTheme } from '../../ui/edits/themeEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import type { ElementDescription, GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { describeCoinRules } from '../shared/characterRules';
import { addCounters } from '../shared/counters';
import { addBurstPrefab } from '../shared/effects';
import { addGameInterface } from '../shared/gameInterface';
import { addMenuScene } from '../shared/gameScenes';
import { addHillBackdrop, DAY_SKY } from '../shared/skies';
import type { FlappyVariables } from './flappyLogic';
import {
  createBirdBlocks,
  createGroundBlocks,
  createObstacleBlocks,
  createSpawnerBlocks,
} from './flappyLogic';

const GROUND_Y = -6.6;
const GAP_HEIGHT = 4;
const PIPE_LENGTH = 12;
const MUSIC = 'music-clouds';
const SENSOR = { type: 'kinematic', sensor: true } as const;

function addObstaclePrefab(builder: GameBuilder, variables: FlappyVariables): PrefabRecord {
  const describePipe = (side: number): ElementDescription => ({
    ...builder.describeSprite('pipe', 'platformer/pipe.png', { flipY: side > 0 }),
    tags: ['obstacle'],
    transform: { pos: toVector(0, (side * (GAP_HEIGHT + PIPE_LENGTH)) / 2) },
    body: { ...SENSOR, fitsElement: false, size: toVector(1.6, PIPE_LENGTH, 1) },
  });
  const coin: ElementDescription = {
    ...builder.describeSprite('coin', 'platformer/coin.json'),
    ...describeCoinRules(builder, variables.score, addBurstPrefab(builder, 'sparkles')),
    // The collider fills the gap, so that every pair of pipes scores.
    body: { ...SENSOR, fitsElement: false, size: toVector(0.4, GAP_HEIGHT, 1) },
  };
  return builder.addPrefab({
    nameKey: 'obstacle',
    kind: 'empty',
    blocks: createObstacleBlocks(variables),
    children: [describePipe(1), describePipe(-1), coin],
  });
}

function addLandscape(builder: GameBuilder, sceneId: string, ground: PrefabRecord): void {
  builder.addElement(sceneId, { nameKey: 'camera', kind: 'camera' });
  addHillBackdrop(builder, sceneId, { sky: DAY_SKY, horizonY: GROUND_Y, scrollSpeed: 0.6 });
  builder.addElement(sceneId, {
    ...builder.describeSprite('cloud', 'platformer/clouds.png'),
    layer: -10,
    locked: true,
    transform: { pos: toVector(4, 5) },
    behaviors: { parallax: { autoScrollVelocity: { x: -0.3, y: 0 } } },
  });
  builder.placePrefab(sceneId, ground, toVector(0, GROUND_Y - 2));
}

function addGameScene(builder: GameBuilder, variables: FlappyVariables): string {
  const { transaction } = builder;
  const { score, best, speed, isFlying, hasRecord } = variables;
  const translate = createTranslator(templateTextMessages, builder.language);
  const sceneId = addScene(transaction, translate('levelNumber', { number: 1 })).id;
  addCounters(builder, sceneId, [
    {
      nameKey: 'bestScore',
      variable: best,
      icon: { image: builder.includeAsset('interface/trophy.png') },
    },
  ]);
  addWidget(transaction, sceneId, {
    name: builder.getName('score'),
    props: {
      widget: 'text',
      text: '{value}',
      variable: score.id,
      textRole: 'title',
      fontSize: 160,
      anchor: 'top',
      margin: { x: 0, y: 200 },
      size: { x: 500, y: 200 },
    },
  });
  const hint = addWidget(transaction, sceneId, {
    name: builder.getName('hint'),
    props: {
      widget: 'text',
      text: translate('tapToStart'),
      textRole: 'outlined',
      fontSize: 64,
      offset: { x: 0, y: 160 },
      size: { x: 800, y: 110 },
    },
  });
  addGameInterface(builder, sceneId, {
    music: MUSIC,
    score,
    levelVariables: [speed, isFlying, hasRecord],
    winTitle: translate('newRecord'),
  });
  builder.addElement(sceneId, {
    ...builder.describeSprite('bird', 'platformer/bird.json'),
    layer: 2,
    tags: ['player'],
    transform: { pos: toVector(-2, 0.5) },
    body: {
      shape: 'circle',
      fitsElement: false,
      size: toVector(0.76, 0.76, 1),
      gravityScale: 0,
      locksRotation: true,
    },
    behaviors: {
      tapImpulse: { velocity: toVector(0, 8.2) },
      keepInBounds: {},
      highScore: { scoreVariable: score.id, highScoreVariable: best.id },
    },
    blocks: createBirdBlocks(builder, variables, hint, addBurstPrefab(builder, 'debris')),
  });
  builder.addElement(sceneId, {
    nameKey: 'spawner',
    kind: 'empty',
    blocks: createSpawnerBlocks(variables, addObstaclePrefab(builder, variables)),
  });
  return sceneId;
}

function decorateMenu(
  builder: GameBuilder,
  sceneId: string,
  { score, best }: FlappyVariables,
): void {
  const { transaction } = builder;
  const text = createTranslator(templateTextMessages, builder.language)('bestFormat');
  const label = addWidget(transaction, sceneId, {
    name: builder.getName('bestScore'),
    props: {
      widget: 'text',
      text,
      variable: best.id,
      textRole: 'outlined',
      fontSize: 56,
      offset: { x: 0, y: 370 },
    },
  });
  addBehavior(transaction, label.id, 'highScore', {
    scoreVariable: score.id,
    highScoreVariable: best.id,
  });
  builder.addElement(sceneId, {
    ...builder.describeSprite('bird', 'platformer/bird.json'),
    transform: { pos: toVector(0, 4), scale: toVector(1.8, 1.8, 1) },
    behaviors: { oscillate: { amplitude: 0.25, period: 1.4 } },
  });
  for (const [x, y] of [
    [-3.7, -9],
    [3.7, -8],
  ])
    builder.addElement(sceneId, {
      ...builder.describeSprite('pipe', 'platformer/pipe.png'),
      transform: { pos: toVector(x, y) },
    });
}

export function buildFlappy(builder: GameBuilder): void {
  selectTheme(builder.transaction, 'candy');
  const variables: FlappyVariables = {
    score: builder.addVariable('score', 0),
    best: builder.addVariable('best', 0),
    speed: builder.addVariable('speed', 3),
    isFlying: builder.addVariable('isFlying', false),
    hasRecord: builder.addVariable('hasRecord', false),
  };
  const gameSceneId = addGameScene(builder, variables);
  const menuSceneId = addMenuScene(builder, { gameKey: 'flappy', music: MUSIC }, gameSceneId);
  decorateMenu(builder, menuSceneId, variables);
  const ground = builder.addPrefab({
    ...builder.describeSprite('ground', 'platformer/ground.png', {
      drawMode: 'tile',
      size: { x: 20, y: 4 },
    }),
    layer: 1,
    tags: ['obstacle'],
    body: SENSOR,
    blocks: createGroundBlocks(variables),
  });
  for (const sceneId of [menuSceneId, gameSceneId]) addLandscape(builder, sceneId, ground);
}
