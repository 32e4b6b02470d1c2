import { createBinary, createBlock, readLocal } from '../../blocks/blockBuilder';
import type { VariableRecord } from '../../project/records/variable';
import { addHud } from '../../ui/edits/layoutEdits';
import { addScreenControls } from '../../ui/edits/screenControls';
import { selectTheme } from '../../ui/edits/themeEdits';
import type { ElementDescription, GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addLevelScenes } from '../shared/gameScenes';
import { updateEnvironment } from '../shared/skies';
import type { EnemyKey, ShooterPrefabs } from './addShooterPrefabs';
import { addShooterPrefabs, FACING_UP } from './addShooterPrefabs';

interface ShooterLevel {
  planet: string;
  horizonColor: string;
  enemies: EnemyKey[];
  spawnSeconds: number;
  /** The mothership arrives at this score. */
  goalScore: number;
  mothershipShotCount: number;
}

const LEVELS: ShooterLevel[] = [
  {
    planet: 'orange',
    horizonColor: '#35206B',
    enemies: ['scout', 'scout', 'asteroid'],
    spawnSeconds: 0.6,
    goalScore: 300,
    mothershipShotCount: 2,
  },
  {
    planet: 'blue',
    horizonColor: '#12466B',
    enemies: ['scout', 'scout', 'scout', 'asteroid', 'gunner'],
    spawnSeconds: 0.6,
    goalScore: 450,
    mothershipShotCount: 3,
  },
  {
    planet: 'ringed',
    horizonColor: '#5C1C55',
    enemies: ['scout', 'scout', 'asteroid', 'gunner'],
    spawnSeconds: 0.55,
    goalScore: 600,
    mothershipShotCount: 4,
  },
];

/** Above the view of the tallest phone. */
const SPAWN_POSITION = toVector(0, 11.5);
const SPAWN_AREA = toVector(7, 0);
const MAX_HEALTH = 5;

function addStarfield(
  builder: GameBuilder,
  sceneId: string,
  { planet, horizonColor }: ShooterLevel,
): void {
  updateEnvironment(builder, sceneId, { skyColor: '#120F33', horizonColor });
  const describeLayer = (nameKey: 'nebula' | 'stars', speed: number): ElementDescription => ({
    ...builder.describeSprite(nameKey, `space/${nameKey}.png`),
    behaviors: { parallax: { autoScrollVelocity: { x: 0, y: -speed }, repeatAxes: 'both' } },
  });
  const planetLayer = {
    ...builder.describeSprite('planet', `space/planet-${planet}.png`, { tint: '#E0D8F0' }),
    transform: { pos: toVector(3.2, 5.2) },
    behaviors: { oscillate: { amplitude: 0.3, period: 12 } },
  };
  builder.addElement(sceneId, { nameKey: 'camera', kind: 'camera' });
  builder.addElement(sceneId, {
    nameKey: 'background',
    kind: 'empty',
    children: [describeLayer('nebula', 0.3), describeLayer('stars', 1.5), planetLayer].map(
      (layer) => ({ ...layer, layer: -10, locked: true }),
    ),
  });
}

function addSpawners(
  builder: GameBuilder,
  sceneId: string,
  level: ShooterLevel,
  prefabs: ShooterPrefabs,
  score: VariableRecord,
): void {
  const describeSpawner = (prefabIds: string[], seconds: number): ElementDescription => ({
    nameKey: 'spawner',
    kind: 'empty',
    transform: { pos: SPAWN_POSITION },
    behaviors: {
      spawner: {
        prefabs: prefabIds,
        area: SPAWN_AREA,
        intervalRange: { min: seconds, max: seconds * 1.5 },
      },
    },
  });
  builder.addElement(sceneId, {
    ...describeSpawner([prefabs.repairKit.id], 8),
    nameKey: 'repairKit',
  });
  builder.addElement(sceneId, {
    ...describeSpawner(
      level.enemies.map((key) => prefabs[key].id),
      level.spawnSeconds,
    ),
    blocks: [
      createBlock(
        'conditionBecomesTrue',
        { condition: createBinary('greaterOrEqual', score, level.goalScore) },
        [
          createBlock('declareLocal', {
            name: 'mothership',
            value: createBlock('spawn', { prefab: prefabs.mothership, position: SPAWN_POSITION }),
          }),
          createBlock('setBehaviorParameter', {
            element: readLocal('mothership'),
            behavior: 'weapon',
            property: 'projectileCount',
            value: level.mothershipShotCount,
          }),
          createBlock('destroy'),
        ],
      ),
    ],
  });
}

export function buildShooter(builder: GameBuilder): void {
  const { transaction, language } = builder;
  selectTheme(transaction, 'neon');
  const score = builder.addVariable('score', 0);
  const health = builder.addVariable('health', MAX_HEALTH);
  const prefabs = addShooterPrefabs(builder, score, health);
  const { menuSceneId, levelIds } = addLevelScenes(builder, {
    gameKey: 'top-down-shooter',
    music: 'music-space',
    levelCount: LEVELS.length,
    score,
    levelVariables: [],
    addWidgets(sceneId) {
      addHud(transaction, sceneId, {
        language,
        scoreVariableId: score.id,
        healthVariableId: health.id,
        maxHealth: MAX_HEALTH,
      });
      addScreenControls(transaction, sceneId, [
        { widget: 'joystick', inputAction: 'move' },
        { widget: 'button', inputAction: 'fire' },
      ]);
    },
  });

  addStarfield(builder, menuSceneId, LEVELS[0]);
  const hover = { oscillate: { amplitude: 0.2, randomPhase: true } };
  builder.addElement(menuSceneId, {
    ...builder.describeSprite('ship', 'space/ship.json'),
    transform: { pos: toVector(0, -5), rot: FACING_UP, scale: toVector(1.6, 1.6, 1) },
    behaviors: hover,
  });
  builder.addElement(menuSceneId, {
    ...builder.describeSprite('scout', 'space/scout.png'),
    transform: { pos: toVector(-2.6, 5.2), rot: toVector(0, 0, -70) },
    behaviors: hover,
  });
  builder.addElement(menuSceneId, {
    ...builder.describeSprite('asteroid', 'space/asteroid.png'),
    transform: { pos: toVector(-3.2, -3.8) },
    behaviors: { constantRotation: { degreesPerSecond: 20 } },
  });
  levelIds.forEach((sceneId, index) => {
    addStarfield(builder, sceneId, LEVELS[index]);
    builder.placePrefab(sceneId, prefabs.ship, toVector(0, -3.5));
    addSpawners(builder, sceneId, LEVELS[index], prefabs, score);
  });
}
