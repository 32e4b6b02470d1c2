import { createBlock, readLocal } from '../../../blocks/blockBuilder';
import { BLOCK_DECLARATIONS } from '../../../blocks/declarations/blockCatalog';
import { toExpressionType } from '../../../blocks/valueTypes';
import { findEvent, findFunction } from '../../../catalog/gameplay/gameplayCatalog';
import { createId } from '../../../project/primitives';
import { BlockScene } from './BlockScene';
import { log } from './loggingBlocks';

export const FUNCTION_BLOCKS = BLOCK_DECLARATIONS.filter(({ key }) => findFunction(key));
/** `interval` has no payload to raise, and has a case among the language cases. */
export const EVENT_BLOCKS = BLOCK_DECLARATIONS.filter(
  ({ key }) => findEvent(key) && key !== 'interval',
);

/** Has something of each kind that a slot can refer to. */
export class GameplayScene extends BlockScene {
  constructor(dimension) {
    super(dimension);
    const image = {
      recordType: 'asset',
      type: 'image',
      path: 'assets/hero.png',
      sizeBytes: 1,
      storeListingId: null,
      contentHash: '0'.repeat(64),
      width: 1,
      height: 1,
      pixelsPerUnit: 100,
    };
    this.samples = {
      element: this.add('Coin', { at: [3, 4], tags: ['coin'], body: {} }),
      prefab: this.store.getRecord('prefab', this.addPrefab('Bullet').containerId),
      scene: this.addScene('Next'),
      sound: this.addSound('jump'),
      image: this.put(image),
      variable: this.addVariable('energy', 2, this.hero),
      tag: 'coin',
      clip: 'run',
      message: 'open',
      behavior: 'constantRotation',
      inputAction: 'jump',
      keyCode: 'Space',
      property: 'opacity',
      text: 'name',
      number: 1,
      integer: 1,
      boolean: true,
    };
  }

  /** Leaves the hero with the one behavior that a block belongs to, or with the sample one. */
  prepareBehavior({ behaviorKey = this.samples.behavior }) {
    this.put({
      ...this.store.getRecord('element', this.hero.id),
      behaviors: [{ id: createId(), behaviorKey, enabled: true, params: {} }],
    });
  }

  /** Fills the slots that have no default. */
  createSampleBlock({ key, slots }, children = []) {
    const inputs = slots
      .filter((slot) => slot.default === undefined && slot.name !== 'element')
      .map(({ name, type }) => [name, this.samples[type]]);
    return createBlock(
      key,
      {
        ...Object.fromEntries(inputs),
        ...(key.endsWith('BehaviorParameter') && { property: 'degreesPerSecond' }),
      },
      children,
    );
  }
}

/** Returns statements that log a value of any type. */
function logValue(value, type) {
  if (type === 'element') return [log(createBlock('exists', { element: value }))];
  if (type === 'color') return [createBlock('setTint', { color: value })];
  if (type !== 'vector') return [log(value)];
  return [
    createBlock('declareLocal', { name: `copy ${value.id}`, value }),
    ...['getVectorX', 'getVectorY'].map((key) =>
      log(createBlock(key, { vector: readLocal(`copy ${value.id}`) })),
    ),
  ];
}

/** Returns an event that runs a function block and logs any result, on the message that is the block's key. */
export function createFunctionEvent(scene, declaration) {
  const block = scene.createSampleBlock(declaration);
  return createBlock(
    'message',
    { message: declaration.key },
    declaration.returns ? logValue(block, declaration.returns) : [block],
  );
}

export function runFunctionEvent({ game }, { key }) {
  game.events.broadcast('message', key, 0);
}

/** Returns an event block with a sample filter, which logs its key and its payload. */
export function createLoggingEvent(scene, declaration) {
  const payloadLogs = declaration.payload.flatMap(({ name, type }) =>
    logValue(readLocal(name), toExpressionType(type)),
  );
  return scene.createSampleBlock(declaration, [log(declaration.key), ...payloadLogs]);
}

/** Raises an event on the hero, with a payload that matches the sample filter. */
export function raiseSampleEvent({ game, find }, { key, payload }) {
  if (key === 'variableChange') return game.api.setElementVariable(find('Hero'), 'energy', 5);
  const samples = {
    element: find('Coin'),
    vector: { x: 1, y: 2, z: 0 },
    number: 0.5,
    integer: 2,
    boolean: true,
    any: 7,
    text: 'timer',
    keyCode: 'Space',
    inputAction: 'jump',
    message: 'open',
    clip: 'run',
  };
  return game.world.scripts.raise(
    key,
    find('Hero'),
    ...payload.map(({ type }) => samples[type] ?? 'name'),
  );
}
