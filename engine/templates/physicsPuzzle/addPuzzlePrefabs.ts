import { createBinary, createBlock } from '../../blocks/blockBuilder';
import type { JsonObject } from '../../project/primitives';
import type { Block } from '../../project/records/blocks';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { ElementDescription, GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addBurstPrefab } from '../shared/effects';
import { createOutcomeBlock } from '../shared/gameInterface';
import type { PieceKey } from './puzzleLevels';
import { BEAM_SIZE, BLOCK_SIZE } from './puzzleLevels';

const MAX_PULL_DISTANCE = 1.6;
/** The ball is in the slingshot while it is within this distance of a band's anchor. */
const MAX_BAND_LENGTH = MAX_PULL_DISTANCE + 0.6;

export function addPiecePrefabs(
  builder: GameBuilder,
  score: VariableRecord,
): Record<PieceKey, PrefabRecord> {
  const debris = addBurstPrefab(builder, 'debris');
  function describePiece(
    key: PieceKey,
    fileStem: string,
    mass: number,
    breakable: JsonObject,
  ): ElementDescription {
    const size = fileStem.endsWith('beam') ? BEAM_SIZE : { x: BLOCK_SIZE, y: BLOCK_SIZE };
    return {
      ...builder.describeSprite(key, `puzzle/${fileStem}.png`, { size }),
      body: { mass, friction: 0.7 },
      behaviors: {
        breakable: {
          debrisPrefab: debris.id,
          score: 10,
          scoreVariable: score.id,
          sound: builder.includeSound('crack'),
          ...breakable,
        },
        destroyOffscreen: {},
      },
    };
  }
  const blast = {
    blastRadius: 3.5,
    blastImpulse: 12,
    debrisPrefab: addBurstPrefab(builder, 'explosion').id,
    sound: builder.includeSound('explosion'),
  };
  return {
    slime: builder.addPrefab({
      ...describePiece('slime', 'slime', 1, {
        impulseThreshold: 2.5,
        score: 100,
        sound: builder.includeSound('pop'),
      }),
      tags: ['enemy'],
      body: { shape: 'circle', angularDamping: 2 },
    }),
    woodBeam: builder.addPrefab(
      describePiece('woodBeam', 'wood-beam', 0.8, { impulseThreshold: 7 }),
    ),
    iceBeam: builder.addPrefab(
      describePiece('iceBeam', 'ice-beam', 0.6, { impulseThreshold: 3.5 }),
    ),
    crate: builder.addPrefab(describePiece('crate', 'wood-block', 1, { impulseThreshold: 8 })),
    stoneBlock: builder.addPrefab(
      describePiece('stoneBlock', 'stone-block', 4, { impulseThreshold: 40 }),
    ),
    bombCrate: builder.addPrefab({
      ...describePiece('bombCrate', 'bomb-crate', 1, { impulseThreshold: 3, ...blast }),
      blocks: [createBlock('breakable.broke', {}, [createBlock('shakeCamera')])],
    }),
  };
}

/** A band is 1 m long and starts at its anchor, so its scale along x is its length. */
function createBandBlocks(): Block[] {
  const findBall = (): Block => createBlock('findByTag', { tag: 'player' });
  const getDistance = (): Block => createBlock('getDistanceTo', { other: findBall() });
  return [
    createBlock('update', {}, [
      createBlock('if', { condition: createBinary('less', getDistance(), MAX_BAND_LENGTH) }, [
        createBlock('show'),
        createBlock('lookAt', { position: createBlock('getPosition', { element: findBall() }) }),
        createBlock('setScale', {
          scale: createBlock('makeVector', { x: getDistance(), y: 1, z: 1 }),
        }),
      ]),
      createBlock('else', {}, [createBlock('hide')]),
    ]),
  ];
}

/** The prefabs' origins coincide: the ball rests between the tips of the fork. */
export function addSlingshotPrefabs(
  builder: GameBuilder,
  shotsLeft: VariableRecord,
): PrefabRecord[] {
  const describeBand = (x: number): ElementDescription => ({
    nameKey: 'band',
    kind: 'sprite',
    transform: {
      pos: toVector(x, 0),
      rot: toVector(0, 0, x > 0 ? 180 : 0),
      scale: toVector(Math.abs(x), 1, 1),
    },
    props: { size: { x: 1, y: 0.13 }, pivot: { x: 0, y: 0.5 }, tint: '#5B3A29' },
    blocks: createBandBlocks(),
  });
  const fork = builder.addPrefab({
    ...builder.describeSprite('slingshot', 'puzzle/slingshot.png', { pivot: { x: 0.5, y: 0.86 } }),
    children: [describeBand(-0.47), describeBand(0.47)],
  });
  const ball = builder.addPrefab({
    ...builder.describeSprite('ball', 'puzzle/ball.png'),
    layer: 2,
    tags: ['player'],
    body: { shape: 'circle', mass: 2, restitution: 0.25, angularDamping: 2, isContinuous: true },
    behaviors: {
      slingshot: {
        launchImpulse: 29,
        maxDistance: MAX_PULL_DISTANCE,
        shotCount: Number(shotsLeft.initial),
        reloadTime: 4,
      },
    },
    blocks: [
      createBlock('slingshot.launched', {}, [
        builder.createSoundBlock('launch'),
        createBlock('broadcastMessage', { message: 'launched' }),
        createBlock('changeVariable', { variable: shotsLeft, value: -1 }),
      ]),
      createBlock('slingshot.emptied', {}, [createOutcomeBlock('lost')]),
    ],
  });
  return [fork, ball];
}
