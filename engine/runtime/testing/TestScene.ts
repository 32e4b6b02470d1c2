import { jointProperties } from '../../catalog/elements/joint';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { createSceneRecord } from '../../project/createProject';
import { createId } from '../../project/primitives';
import { createTestProject } from '../../project/testing/createTestProject';
import { createVector } from '../vectorMath';
import { startGame } from './startGame';

/** Records hold plain objects, as a file does. */
const toJson = (value) => JSON.parse(JSON.stringify(value));

export const DIMENSIONS = ['2d', '3d'];

/** Builds a project for a simulation test. Scripts are plain functions, in place of a compiled program. */
export class TestScene {
  scripts = [];

  constructor(dimension = '2d', { gravityY = -10 } = {}) {
    this.dimension = dimension;
    const { store, history, sceneId, add } = createTestProject({ dimension });
    Object.assign(this, { store, history, sceneId, addElement: add });
    this.put({ ...store.getRecord('scene', sceneId), gravity: createVector(0, gravityY, 0) });
  }

  put(record) {
    const completeRecord = toJson({ id: createId(), ...record });
    this.history.applyEdit((transaction) => transaction.putRecord(completeRecord));
    return completeRecord;
  }

  /**
   * Adds a box of 1 m. `at`, `size` (the scale) and `rot` are arrays, and `behaviors` maps a key
   * to its parameters.
   */
  add(
    name,
    { at = [], size = [1, 1, 1], rot = [], behaviors = {}, parent = null, ...fields } = {},
  ) {
    return this.addElement(
      toJson({
        kind: this.dimension === '2d' ? 'sprite' : 'mesh',
        name,
        transform: {
          pos: createVector(...at),
          rot: createVector(...rot),
          scale: createVector(size[0], size[1], size[2] ?? 1),
        },
        behaviors: Object.entries(behaviors).map(([behaviorKey, params]) => ({
          id: createId(),
          behaviorKey,
          enabled: true,
          params,
        })),
        ...(parent ? { parentId: parent.id, containerId: parent.containerId } : {}),
        ...fields,
      }),
    );
  }

  addSolid(name, { body = {}, ...fields } = {}) {
    return this.add(name, { body: { type: 'static', ...body }, ...fields });
  }

  /** Its top is at y = 0. */
  addGround(fields = {}) {
    return this.addSolid('Ground', { at: [0, -0.5, 0], size: [200, 1, 200], ...fields });
  }

  /** Returns the root element. Its `containerId` is the prefab's id. */
  addPrefab(name, fields = {}) {
    return this.add(name, { containerId: this.put({ recordType: 'prefab', name }).id, ...fields });
  }

  addScene(name) {
    return this.put(createSceneRecord(name, 'a0'));
  }

  addVariable(name, initial, owner = null) {
    const type = Array.isArray(initial)
      ? 'list'
      : { number: 'number', string: 'text', boolean: 'bool' }[typeof initial];
    return this.put({
      recordType: 'variable',
      name,
      type,
      initial,
      scope: owner ? 'element' : 'global',
      ownerId: owner?.id ?? null,
      containerId: owner?.containerId ?? null,
    });
  }

  addSound(name) {
    return this.put({
      recordType: 'asset',
      type: 'sound',
      path: `assets/${name}.wav`,
      sizeBytes: 1,
      storeListingId: null,
      contentHash: '0'.repeat(64),
      durationSeconds: 1,
    });
  }

  addJoint(first, second, type, params = {}) {
    this.put({
      recordType: 'joint',
      containerId: first.containerId,
      aId: first.id,
      bId: second.id,
      type,
      params: { ...getDefaultValues(jointProperties), ...params },
    });
  }

  /** Adds a handler to an element, or to the scene for null. It takes `{ api, self, host }` and the payload, and may be a generator. */
  on(owner, eventKey, handle, filters = {}) {
    const ownerId = owner?.id ?? this.sceneId;
    const { id } = this.put({
      recordType: 'eventBlock',
      type: eventKey,
      args: {},
      children: [],
      ownerId,
      containerId: owner?.containerId ?? this.sceneId,
      order: 'a0',
    });
    this.scripts.push({ blockId: id, ownerId, eventKey, handle, filters });
  }

  /** Returns an array that receives the payload of each occurrence. An element is recorded as its name. */
  record(owner, eventKey, filters = {}) {
    const payloads = [];
    const describe = (value) =>
      typeof value === 'object' && value ? (value.name ?? { ...value }) : value;
    this.on(
      owner,
      eventKey,
      (_, ...payload) =>
        payloads.push(payload.filter((value) => value !== undefined).map(describe)),
      filters,
    );
    return payloads;
  }

  start(options = {}) {
    return startGame(this.store, {
      program: (host) => createProgram(host, this.scripts),
      ...options,
    });
  }
}

function createProgram(host, scripts) {
  const api = new Proxy({}, { get: (_, key) => host.getFunction(key) });
  return {
    resetBudget() {},
    describeFailure: (error) => ({ kind: 'exception', message: error.stack, location: null }),
    scripts: scripts.map(({ blockId, ownerId, eventKey, handle, filters }) => {
      const definition = {
        origin: { kind: 'blocks', blockId, ownerId },
        handlers: [
          {
            eventKey,
            filters,
            canWait: handle.constructor.name === 'GeneratorFunction',
            invoke: handle,
          },
        ],
        createInstance: (self) => ({
          definition,
          element: self,
          state: { api, self, host },
          dispose() {},
        }),
      };
      return definition;
    }),
  };
}
