import { createBinary, createBlock } from '../../blocks/blockBuilder';
import { translateMessage } from '../../i18n/createTranslator';
import { templateTextMessages } from '../../locales/templateTexts';
import { updateElement } from '../../project/edits/elementEdits';
import { selectTheme } from '../../ui/edits/themeEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import type { GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addCounters, STAR_ICON } from '../shared/counters';
import { createOutcomeBlock } from '../shared/gameInterface';
import { addLevelScenes } from '../shared/gameScenes';
import type { Sky } from '../shared/skies';
import { addHillBackdrop, DAY_SKY } from '../shared/skies';
import { addPiecePrefabs, addSlingshotPrefabs } from './addPuzzlePrefabs';
import type { Piece } from './puzzleLevels';
import { MENU_PIECES, PUZZLE_LEVELS } from './puzzleLevels';

const BALL_POSITION = toVector(-6, 2);

function addLandscape(builder: GameBuilder, sceneId: string, sky: Sky): void {
  builder.addElement(sceneId, {
    nameKey: 'camera',
    kind: 'camera',
    transform: { pos: toVector(0, 3.4) },
    props: { zoom: 0.9 },
  });
  addHillBackdrop(builder, sceneId, { sky, horizonY: 0 });
  builder.addElement(sceneId, {
    ...builder.describeSprite('ground', 'platformer/ground.png', {
      drawMode: 'tile',
      size: { x: 40, y: 4 },
    }),
    tags: ['ground'],
    transform: { pos: toVector(0, -2) },
    body: { type: 'static', friction: 0.9 },
  });
  const plants = [
    ['tree', -9.4, 1.55],
    ['bush', -3.6, 0.33],
    ['flowers', -1.4, 0.23],
    ['bush', 9.4, 0.33],
  ] as const;
  for (const [nameKey, x, y] of plants)
    builder.addElement(sceneId, {
      ...builder.describeSprite(nameKey, `platformer/${nameKey}.png`),
      layer: -1,
      transform: { pos: toVector(x, y) },
    });
}

export function buildPhysicsPuzzle(builder: GameBuilder): void {
  const { transaction } = builder;
  selectTheme(transaction, 'parchment');
  const score = builder.addVariable('score', 0);
  const shotsLeft = builder.addVariable('shotsLeft', 3);
  const piecePrefabs = addPiecePrefabs(builder, score);
  const slingshotPrefabs = addSlingshotPrefabs(builder, shotsLeft);
  const rules = builder.addPrefab({
    nameKey: 'levelRules',
    kind: 'empty',
    blocks: [
      createBlock(
        'conditionBecomesTrue',
        { condition: createBinary('equal', createBlock('countByTag', { tag: 'enemy' }), 0) },
        [createOutcomeBlock('won')],
      ),
    ],
  });
  const { menuSceneId, levelIds } = addLevelScenes(builder, {
    gameKey: 'physics-puzzle',
    music: 'music-meadow',
    levelCount: PUZZLE_LEVELS.length,
    score,
    levelVariables: [shotsLeft],
    addWidgets: (sceneId) =>
      addCounters(builder, sceneId, [
        {
          nameKey: 'shots',
          variable: shotsLeft,
          icon: { image: builder.includeAsset('puzzle/ball.png') },
        },
        { nameKey: 'score', variable: score, icon: STAR_ICON, digitCount: 3 },
      ]),
  });

  function addPuzzle(sceneId: string, sky: Sky, pieces: Piece[]): void {
    addLandscape(builder, sceneId, sky);
    for (const prefab of slingshotPrefabs) builder.placePrefab(sceneId, prefab, BALL_POSITION);
    for (const { key, x, y, isUpright } of pieces) {
      const { id } = builder.placePrefab(sceneId, piecePrefabs[key], toVector(x, y));
      if (isUpright) updateElement(transaction, id, { transform: { rot: toVector(0, 0, 90) } });
    }
  }
  addPuzzle(menuSceneId, DAY_SKY, MENU_PIECES);
  PUZZLE_LEVELS.forEach(({ sky, pieces }, index) => {
    addPuzzle(levelIds[index], sky, pieces);
    builder.placePrefab(levelIds[index], rules, toVector(0, 0));
  });
  const hint = addWidget(transaction, levelIds[0], {
    name: builder.getName('hint'),
    props: {
      widget: 'text',
      text: translateMessage(templateTextMessages.pullHint, builder.language),
      textRole: 'outlined',
      anchor: 'bottom',
      margin: { x: 0, y: 20 },
      size: { x: 1000, y: 80 },
    },
  });
  builder.addBlocks(hint.id, [
    createBlock('message', { message: 'launched' }, [createBlock('destroy')]),
  ]);
}
