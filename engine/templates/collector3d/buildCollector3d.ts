import { createBinary, createBlock } from '../../blocks/blockBuilder';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import { addScreenControls } from '../../ui/edits/screenControls';
import { selectTheme } from '../../ui/edits/themeEdits';
import type { GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addCounters, HEART_ICON } from '../shared/counters';
import { createOutcomeBlock } from '../shared/gameInterface';
import { addLevelScenes } from '../shared/gameScenes';
import { DAY_SKY, updateEnvironment } from '../shared/skies';
import { addIslandPrefabs, describeModel } from './addIslandPrefabs';
import type { IslandLevel, PropKey } from './islandLevels';
import { ISLAND_LEVELS, MENU_ISLANDS } from './islandLevels';

const LEVEL_SECONDS = 45;
const COIN_HEIGHT = 0.8;
const CLOUD_POSITIONS = [
  toVector(-9, -5, -3),
  toVector(9, -5, -2),
  toVector(-2, -6, -13),
  toVector(9, -4, -13),
  toVector(-15, 0, -20),
  toVector(17, 1, -24),
  toVector(1, -2, -32),
  toVector(-18, 3, -36),
];

function addIslands(
  builder: GameBuilder,
  sceneId: string,
  { sky, islands }: IslandLevel,
  prefabs: Record<PropKey, PrefabRecord>,
): void {
  const { skyColor, horizonColor, sceneryTint } = sky;
  updateEnvironment(builder, sceneId, {
    skyColor,
    horizonColor,
    ambientColor: sceneryTint,
  });
  builder.addElement(sceneId, {
    nameKey: 'background',
    kind: 'empty',
    children: CLOUD_POSITIONS.map((pos) => ({
      ...describeModel(builder, 'cloud', 'cloud'),
      transform: { pos },
      behaviors: {
        oscillate: { direction: toVector(1, 0), amplitude: 1, period: 14, randomPhase: true },
      },
    })),
  });
  for (const {
    size,
    center: [x, y, z],
    props,
  } of islands) {
    builder.addElement(sceneId, {
      ...describeModel(builder, 'island', `island-${size}`),
      tags: ['ground'],
      transform: { pos: toVector(x, y, z) },
      body: { type: 'static' },
    });
    for (const [key, offsets] of Object.entries(props)) {
      for (const [offsetX, offsetZ] of offsets)
        builder.placePrefab(
          sceneId,
          prefabs[key as PropKey],
          toVector(x + offsetX, y + (key === 'coin' ? COIN_HEIGHT : 0), z + offsetZ),
        );
    }
  }
}

function addRulesPrefab(
  builder: GameBuilder,
  coinsLeft: VariableRecord,
  timeLeft: VariableRecord,
): PrefabRecord {
  return builder.addPrefab({
    nameKey: 'levelRules',
    kind: 'empty',
    behaviors: { countdownTimer: { duration: LEVEL_SECONDS, variable: timeLeft.id } },
    blocks: [
      createBlock('update', {}, [
        createBlock('setVariable', {
          variable: coinsLeft,
          value: createBlock('countByTag', { tag: 'pickup' }),
        }),
        createBlock('if', { condition: createBinary('equal', coinsLeft, 0) }, [
          createOutcomeBlock('won'),
        ]),
      ]),
      createBlock('countdownTimer.finished', {}, [createOutcomeBlock('lost')]),
    ],
  });
}

export function buildCollector3d(builder: GameBuilder): void {
  selectTheme(builder.transaction, 'candy');
  const score = builder.addVariable('score', 0);
  const lives = builder.addVariable('lives', 3);
  const coinsLeft = builder.addVariable('coinsLeft', 0);
  const timeLeft = builder.addVariable('timeLeft', LEVEL_SECONDS);
  const prefabs = addIslandPrefabs(builder, score, lives);
  const rules = addRulesPrefab(builder, coinsLeft, timeLeft);
  const { menuSceneId, levelIds } = addLevelScenes(builder, {
    gameKey: 'collector-3d',
    music: 'music-clouds',
    levelCount: ISLAND_LEVELS.length,
    score,
    levelVariables: [lives],
    addWidgets(sceneId) {
      addCounters(builder, sceneId, [
        { nameKey: 'lives', variable: lives, icon: HEART_ICON },
        {
          nameKey: 'coin',
          variable: coinsLeft,
          icon: { image: builder.includeAsset('interface/coin.png') },
        },
        { nameKey: 'time', variable: timeLeft, icon: { icon: 'clock', tint: '#3FA9F5' } },
      ]);
      addScreenControls(builder.transaction, sceneId, [
        { widget: 'joystick', inputAction: 'move' },
        { widget: 'button', inputAction: 'jump' },
      ]);
    },
  });

  addIslands(builder, menuSceneId, { sky: DAY_SKY, islands: MENU_ISLANDS }, prefabs);
  builder.addElement(menuSceneId, {
    nameKey: 'camera',
    kind: 'camera',
    transform: { pos: toVector(0, 4.5, 10), rot: toVector(-18, 0) },
  });
  levelIds.forEach((sceneId, index) => {
    addIslands(builder, sceneId, ISLAND_LEVELS[index], prefabs);
    builder.placePrefab(sceneId, rules, toVector(0, 0));
    builder.addElement(sceneId, {
      nameKey: 'camera',
      kind: 'camera',
      transform: { pos: toVector(0, 5.8, 8.5), rot: toVector(-28, 0) },
      behaviors: {
        cameraFollow: {
          offset: toVector(0, 5.8, 7),
          smoothing: 0.2,
          looksAtTarget: false,
          // It does not follow a fall down into the islands.
          hasBounds: true,
          boundsMin: toVector(-100, 5.8, -100),
          boundsMax: toVector(100, 100, 100),
        },
      },
    });
  });
}
