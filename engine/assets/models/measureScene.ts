import type { Accessor, Node, Primitive, Scene } from '@gltf-transform/core';
import type { InstancedMesh } from '@gltf-transform/extensions';
import { Box3 } from 'three/src/math/Box3.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Quaternion } from 'three/src/math/Quaternion.js';
import { Vector3 } from 'three/src/math/Vector3.js';

import type { ModelBounds } from './modelConversion';

const TRIANGLES_MODE = 4;
const TRIANGLE_STRIP_MODE = 5;
const TRIANGLE_FAN_MODE = 6;

function countTriangles(primitive: Primitive): number {
  const cornerCount =
    (primitive.getIndices() ?? primitive.getAttribute('POSITION'))?.getCount() ?? 0;
  const mode = primitive.getMode();
  if (mode === TRIANGLES_MODE) return Math.floor(cornerCount / 3);
  return mode === TRIANGLE_STRIP_MODE || mode === TRIANGLE_FAN_MODE
    ? Math.max(0, cornerCount - 2)
    : 0;
}

function getWorldMatrix(node: Node): Matrix4 {
  return new Matrix4().fromArray(node.getWorldMatrix());
}

/** Yields the world matrix of each GPU instance, or the node's own if it has none. */
function* iterateInstanceMatrices(node: Node): Generator<Matrix4> {
  const worldMatrix = getWorldMatrix(node);
  const instancing = node.getExtension<InstancedMesh>('EXT_mesh_gpu_instancing');
  const instanceCount = instancing?.listAttributes()[0]?.getCount();
  if (!instancing || instanceCount === undefined) {
    yield worldMatrix;
    return;
  }
  for (let index = 0; index < instanceCount; index++) {
    const readAttribute = (name: string, defaultValue: number[]): number[] =>
      instancing.getAttribute(name)?.getElement(index, []) ?? defaultValue;
    yield new Matrix4()
      .compose(
        new Vector3().fromArray(readAttribute('TRANSLATION', [0, 0, 0])),
        new Quaternion().fromArray(readAttribute('ROTATION', [0, 0, 0, 1])),
        new Vector3().fromArray(readAttribute('SCALE', [1, 1, 1])),
      )
      .premultiply(worldMatrix);
  }
}

function listJointMatrices(node: Node): Matrix4[] {
  const skin = node.getSkin();
  const inverseBindMatrices = skin?.getInverseBindMatrices();
  return (skin?.listJoints() ?? []).map((joint, index) =>
    inverseBindMatrices
      ? getWorldMatrix(joint).multiply(
          new Matrix4().fromArray(inverseBindMatrices.getElement(index, [])),
        )
      : getWorldMatrix(joint),
  );
}

interface Pose {
  worldMatrix: Matrix4;
  jointMatrices: Matrix4[];
  morphWeights: number[];
}

function expandByPrimitive(
  box: Box3,
  primitive: Primitive,
  { worldMatrix, jointMatrices, morphWeights }: Pose,
): void {
  const positions = primitive.getAttribute('POSITION');
  if (!positions) return;
  const joints = primitive.getAttribute('JOINTS_0');
  const weights = primitive.getAttribute('WEIGHTS_0');
  const morphs = primitive
    .listTargets()
    .map((target, index) => ({
      offsets: target.getAttribute('POSITION'),
      weight: morphWeights[index],
    }))
    .filter(
      (morph): morph is { offsets: Accessor; weight: number } => !!morph.offsets && !!morph.weight,
    );

  const [vertex, term, skinnedVertex] = [new Vector3(), new Vector3(), new Vector3()];
  const [element, jointIndices, jointWeights]: number[][] = [[], [], []];
  for (let index = 0; index < positions.getCount(); index++) {
    vertex.fromArray(positions.getElement(index, element));
    for (const { offsets, weight } of morphs)
      vertex.addScaledVector(term.fromArray(offsets.getElement(index, element)), weight);
    if (!joints || !weights || jointMatrices.length === 0) {
      box.expandByPoint(vertex.applyMatrix4(worldMatrix));
      continue;
    }
    joints.getElement(index, jointIndices);
    weights.getElement(index, jointWeights);
    skinnedVertex.set(0, 0, 0);
    for (let slot = 0; slot < jointWeights.length; slot++) {
      if (jointWeights[slot] === 0) continue;
      skinnedVertex.addScaledVector(
        term.copy(vertex).applyMatrix4(jointMatrices[jointIndices[slot]]),
        jointWeights[slot],
      );
    }
    box.expandByPoint(skinnedVertex);
  }
}

/** Measures what a renderer draws in the rest pose: with skins, morph weights and GPU instances. */
export function measureScene(scene: Scene): {
  triangleCount: number;
  bounds: ModelBounds;
} {
  const box = new Box3();
  let triangleCount = 0;
  scene.traverse((node) => {
    const mesh = node.getMesh();
    if (!mesh) return;
    const jointMatrices = listJointMatrices(node);
    const morphWeights = node.getWeights().length > 0 ? node.getWeights() : mesh.getWeights();
    for (const worldMatrix of iterateInstanceMatrices(node)) {
      for (const primitive of mesh.listPrimitives()) {
        triangleCount += countTriangles(primitive);
        expandByPrimitive(box, primitive, { worldMatrix, jointMatrices, morphWeights });
      }
    }
  });
  if (box.isEmpty()) box.set(new Vector3(), new Vector3());
  const [min, max] = [box.min, box.max].map(({ x, y, z }) => ({ x, y, z }));
  return { triangleCount, bounds: { min, max } };
}
