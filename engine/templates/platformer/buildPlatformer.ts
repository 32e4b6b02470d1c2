import { addScreenControls } from '../../ui/edits/screenControls';
import { selectTheme } from '../../ui/edits/themeEdits';
import type { GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addCounters, HEART_ICON } from '../shared/counters';
import { addLevelScenes } from '../shared/gameScenes';
import { addHillBackdrop } from '../shared/skies';
import type { MapSymbol } from './addPlatformerPrefabs';
import { addPlatformerPrefabs } from './addPlatformerPrefabs';
import { addTerrain } from './addTerrain';
import type { LevelMap } from './levelMaps';
import { LEVEL_MAPS, LEVEL_WIDTH, MENU_MAP } from './levelMaps';

/** The top of the map's lowest row. */
const GROUND_Y = 1;
const WATER_Y = 0.45;
const START_VIEW_X = 8;

function addMap(
  builder: GameBuilder,
  sceneId: string,
  { sky, rows }: LevelMap,
  symbols: Record<string, MapSymbol | undefined>,
): void {
  builder.addElement(sceneId, {
    ...builder.describeSprite('water', 'platformer/water.png', {
      pivot: { x: 0.5, y: 1 },
      tint: sky.sceneryTint,
    }),
    layer: -3,
    locked: true,
    transform: { pos: toVector(START_VIEW_X, WATER_Y) },
    behaviors: {
      parallax: { scrollFactor: { x: 1, y: 1 }, autoScrollVelocity: { x: 0.4, y: 0 } },
    },
  });
  addTerrain(builder, sceneId, rows);
  rows.forEach((characters, rowIndex) => {
    [...characters].forEach((character, column) => {
      const symbol = symbols[character];
      if (symbol)
        builder.placePrefab(
          sceneId,
          symbol.prefab,
          toVector(column + 0.5, rows.length - 1 - rowIndex + symbol.centerY),
        );
    });
  });
}

export function buildPlatformer(builder: GameBuilder): void {
  selectTheme(builder.transaction, 'candy');
  const score = builder.addVariable('score', 0);
  const lives = builder.addVariable('lives', 3);
  const symbols = addPlatformerPrefabs(builder, score, lives);
  const { menuSceneId, levelIds } = addLevelScenes(builder, {
    gameKey: 'platformer',
    music: 'music-meadow',
    levelCount: LEVEL_MAPS.length,
    score,
    levelVariables: [lives],
    addWidgets(sceneId) {
      addCounters(builder, sceneId, [
        { nameKey: 'lives', variable: lives, icon: HEART_ICON },
        {
          nameKey: 'score',
          variable: score,
          icon: { image: builder.includeAsset('interface/coin.png') },
        },
      ]);
      addScreenControls(builder.transaction, sceneId, [
        { widget: 'joystick', inputAction: 'move' },
        { widget: 'button', inputAction: 'jump' },
      ]);
    },
  });

  const menuCenterX = MENU_MAP.rows[0].length / 2;
  addHillBackdrop(builder, menuSceneId, {
    sky: MENU_MAP.sky,
    horizonY: GROUND_Y,
    centerX: menuCenterX,
  });
  addMap(builder, menuSceneId, MENU_MAP, symbols);
  builder.addElement(menuSceneId, {
    nameKey: 'camera',
    kind: 'camera',
    transform: { pos: toVector(menuCenterX, 4.2) },
  });
  levelIds.forEach((sceneId, index) => {
    const { sky } = LEVEL_MAPS[index];
    addHillBackdrop(builder, sceneId, { sky, horizonY: GROUND_Y, centerX: START_VIEW_X });
    addMap(builder, sceneId, LEVEL_MAPS[index], symbols);
    builder.addElement(sceneId, {
      nameKey: 'camera',
      kind: 'camera',
      transform: { pos: toVector(START_VIEW_X, 2.7) },
      behaviors: {
        cameraFollow: {
          offset: toVector(1.5, -0.5),
          smoothing: 0.2,
          hasBounds: true,
          boundsMin: toVector(0.3, -1.8),
          boundsMax: toVector(LEVEL_WIDTH - 0.3, 9),
        },
      },
    });
  });
}
