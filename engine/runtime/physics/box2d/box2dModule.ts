import type createBox2dModule from 'box2d3-wasm';

import type { Vector3 } from '../../../project/primitives';
import {
  Box2dHeap,
  getWordOffset,
  PROXY_LAYOUT,
  ROTATION_LAYOUT,
  VECTOR_LAYOUT,
} from './Box2dHeap';

export type Box2dModule = Awaited<ReturnType<typeof createBox2dModule>>;
export type Box2dWorldId = ReturnType<Box2dModule['b2CreateWorld']>;
export type Box2dBodyId = ReturnType<Box2dModule['b2CreateBody']>;
export type Box2dShapeId = ReturnType<Box2dModule['b2CreateCircleShape']>;
export type Box2dJointId = ReturnType<Box2dModule['b2CreateWeldJoint']>;
export type Box2dVector = InstanceType<Box2dModule['b2Vec2']>;
export type Box2dTransform = InstanceType<Box2dModule['b2Transform']>;

/** The category of queries. It is above the collision groups, and every shape's mask has it. */
export const QUERY_CATEGORY = 1 << 16;

/**
 * The structures that calls take, created once. The binding allocates each structure that a call
 * returns or passes to a callback on the WebAssembly heap, and the receiver must `delete` it.
 */
export class Box2dContext {
  readonly heap: Box2dHeap;
  readonly firstVector: Box2dVector;
  readonly secondVector: Box2dVector;
  readonly rotation: InstanceType<Box2dModule['b2Rot']>;
  readonly bodyDefinition: ReturnType<Box2dModule['b2DefaultBodyDef']>;
  readonly shapeDefinition: ReturnType<Box2dModule['b2DefaultShapeDef']>;
  /** Parts of `shapeDefinition`. Each read of one through the binding allocates a new handle. */
  readonly shapeFilter: Box2dContext['shapeDefinition']['filter'];
  readonly shapeMaterial: Box2dContext['shapeDefinition']['material'];
  readonly motionLocks: InstanceType<Box2dModule['b2MotionLocks']>;
  readonly queryFilter: ReturnType<Box2dModule['b2DefaultQueryFilter']>;
  readonly proxy: InstanceType<Box2dModule['b2ShapeProxy']>;
  readonly circle: InstanceType<Box2dModule['b2Circle']>;
  readonly capsule: InstanceType<Box2dModule['b2Capsule']>;

  constructor(readonly box2d: Box2dModule) {
    this.heap = new Box2dHeap(box2d);
    this.firstVector = new box2d.b2Vec2();
    this.secondVector = new box2d.b2Vec2();
    this.rotation = new box2d.b2Rot();
    this.bodyDefinition = box2d.b2DefaultBodyDef();
    this.shapeDefinition = box2d.b2DefaultShapeDef();
    this.shapeFilter = this.shapeDefinition.filter;
    this.shapeMaterial = this.shapeDefinition.material;
    this.motionLocks = new box2d.b2MotionLocks();
    this.motionLocks.linearX = this.motionLocks.linearY = false;
    this.queryFilter = box2d.b2DefaultQueryFilter();
    this.queryFilter.categoryBits = QUERY_CATEGORY;
    this.proxy = new box2d.b2ShapeProxy();
    this.proxy.count = 1;
    this.circle = new box2d.b2Circle();
    this.capsule = new box2d.b2Capsule();
  }

  /** Writes and returns `target`. */
  convertVector(
    { x, y }: { x: number; y: number },
    factor = 1,
    target = this.firstVector,
  ): Box2dVector {
    const { floats } = this.heap;
    const offset = getWordOffset(target);
    floats[offset + VECTOR_LAYOUT.x] = x * factor;
    floats[offset + VECTOR_LAYOUT.y] = y * factor;
    return target;
  }

  convertAngle(radians: number): Box2dContext['rotation'] {
    const { floats } = this.heap;
    const offset = getWordOffset(this.rotation);
    floats[offset + ROTATION_LAYOUT.cosine] = Math.cos(radians);
    floats[offset + ROTATION_LAYOUT.sine] = Math.sin(radians);
    return this.rotation;
  }

  convertCircle({ x, y }: Vector3, radius: number): Box2dContext['proxy'] {
    const { floats } = this.heap;
    const offset = getWordOffset(this.proxy);
    floats[offset + PROXY_LAYOUT.x] = x;
    floats[offset + PROXY_LAYOUT.y] = y;
    floats[offset + PROXY_LAYOUT.radius] = radius;
    return this.proxy;
  }

  /** Writes `result` from a vector that the binding returned, and deletes that. */
  readAndDeleteVector(vector: Box2dVector, result: Vector3): Vector3 {
    const { floats } = this.heap;
    const offset = getWordOffset(vector);
    result.x = floats[offset + VECTOR_LAYOUT.x];
    result.y = floats[offset + VECTOR_LAYOUT.y];
    result.z = 0;
    vector.delete();
    return result;
  }
}

/** Indices are reused, so the key includes the generation. */
export function packShapeKey(index: number, generation: number): number {
  return index * 2 ** 16 + generation;
}

export function getShapeKey({ index1, generation }: Box2dShapeId): number {
  return packShapeKey(index1, generation);
}

export function useAndDelete<Structure extends { delete(): void }, Result>(
  structure: Structure,
  use: (structure: Structure) => Result,
): Result {
  const result = use(structure);
  structure.delete();
  return result;
}
