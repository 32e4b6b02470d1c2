import { rotateVector } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import type { Axis } from '../vectorMath';
import { addVector, AXES, createVector } from '../vectorMath';
import type { ColliderShape, Pose } from './physicsBackend';

const CIRCLE_SEGMENT_COUNT = 24;
/** Bounds the cost of outlining a detailed model. */
const MAX_OUTLINED_TRIANGLE_COUNT = 2000;

type Loop = Vector3[];

/** A circle in the plane of two axes, whose halves are `stretch` apart from the centre along the first. */
function createRing(
  center: Vector3,
  radius: number,
  firstAxis: Axis,
  secondAxis: Axis,
  stretch = 0,
): Loop {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 2 }, (_, index) => {
    const isFirstHalf = index <= CIRCLE_SEGMENT_COUNT / 2;
    const angle = (2 * Math.PI * (isFirstHalf ? index : index - 1)) / CIRCLE_SEGMENT_COUNT;
    const point = { ...center };
    point[firstAxis] += radius * Math.sin(angle) + (isFirstHalf ? stretch : -stretch);
    point[secondAxis] += radius * Math.cos(angle);
    return point;
  });
}

/** Joins the corresponding points of two loops. */
function createPrism(back: Loop, front: Loop): Loop[] {
  return [back, front, ...back.map((point, index) => [point, front[index]])];
}

function listLoops(shape: ColliderShape, is2d: boolean): Loop[] {
  switch (shape.type) {
    case 'box': {
      const { center, halfSize } = shape;
      const createFace = (z: number): Loop =>
        [
          [-1, -1],
          [1, -1],
          [1, 1],
          [-1, 1],
        ].map(([x, y]) => addVector(createVector(x * halfSize.x, y * halfSize.y, z), center));
      return is2d ? [createFace(0)] : createPrism(createFace(-halfSize.z), createFace(halfSize.z));
    }
    case 'sphere':
      return AXES.slice(0, is2d ? 1 : 3).map((axis, index) =>
        createRing(shape.center, shape.radius, axis, AXES[(index + 1) % 3]),
      );
    case 'capsule': {
      const crossAxes = AXES.filter((axis) => axis !== shape.axis).slice(0, is2d ? 1 : 2);
      return crossAxes.map((axis) =>
        createRing(shape.center, shape.radius, shape.axis, axis, shape.halfLength),
      );
    }
    case 'hull': {
      const { points } = shape;
      const back = points.slice(0, points.length / 2);
      const isPrism =
        !is2d &&
        back.every(
          ({ x, y }, index) =>
            x === points[back.length + index]?.x && y === points[back.length + index].y,
        );
      return isPrism
        ? createPrism(back, points.slice(back.length))
        : [points.slice(0, MAX_OUTLINED_TRIANGLE_COUNT)];
    }
    case 'triangles': {
      const { positions, indices } = shape;
      const getVertex = (index: number): Vector3 =>
        createVector(...positions.subarray(indices[index] * 3, indices[index] * 3 + 3));
      const triangleCount = Math.min(indices.length / 3, MAX_OUTLINED_TRIANGLE_COUNT);
      return Array.from({ length: triangleCount }, (_, triangle) =>
        [0, 1, 2].map((corner) => getVertex(triangle * 3 + corner)),
      );
    }
  }
}

/** Appends the world x, y and z of both ends of each edge of `shape`. */
export function appendColliderOutline(
  coordinates: number[],
  shape: ColliderShape,
  pose: Pose,
  is2d: boolean,
): void {
  for (const loop of listLoops(shape, is2d)) {
    const points = loop.map((point) =>
      addVector(rotateVector(pose.rotation, point), pose.position),
    );
    points.forEach(({ x, y, z }, index) => {
      const next = points[(index + 1) % points.length];
      coordinates.push(x, y, z, next.x, next.y, next.z);
    });
  }
}
