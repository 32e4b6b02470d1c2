import type { Accessor, GLTF, Node, Primitive } from '@gltf-transform/core';
import { Document, NodeIO } from '@gltf-transform/core';
import { convertEulerToQuaternion, createQuaternion } from '@glowsmith/engine/math/quaternion';
import { Color } from 'three';
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';

import type { Model, ModelPart, Shape, Triple } from './modelParts';

function toQuaternionComponents([x, y, z]: Triple): number[] {
  const quaternion = convertEulerToQuaternion({ x, y, z }, createQuaternion());
  return [quaternion.x, quaternion.y, quaternion.z, quaternion.w];
}

/** Returns a GLB file. A part has one primitive for each of its colours. */
export function writeModel(model: Model): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const nodeByName = new Map<string, Node>();

  function createAccessor(
    type: GLTF.AccessorType,
    array: Float32Array<ArrayBuffer> | Uint16Array<ArrayBuffer>,
  ): Accessor {
    return document.createAccessor().setBuffer(buffer).setType(type).setArray(array);
  }

  function createPrimitive(shapes: Shape[]): Primitive {
    const [{ color, emission = 0 }] = shapes;
    const { r, g, b } = new Color(color);
    const material = document
      .createMaterial(color)
      .setBaseColorFactor([r, g, b, 1])
      .setMetallicFactor(0)
      .setRoughnessFactor(0.75)
      .setEmissiveFactor([r * emission, g * emission, b * emission]);
    const { attributes, index } = mergeVertices(
      mergeGeometries(
        shapes.map(({ geometry }) =>
          (geometry.index ? geometry.toNonIndexed() : geometry.clone()).deleteAttribute('uv'),
        ),
      ),
    );
    return document
      .createPrimitive()
      .setMaterial(material)
      .setAttribute(
        'POSITION',
        createAccessor('VEC3', Float32Array.from(attributes.position.array)),
      )
      .setAttribute('NORMAL', createAccessor('VEC3', Float32Array.from(attributes.normal.array)))
      .setIndices(createAccessor('SCALAR', Uint16Array.from(index?.array ?? [])));
  }

  function createNode({ name, position = [0, 0, 0], shapes = [], children = [] }: ModelPart): Node {
    const node = document.createNode(name).setTranslation(position);
    nodeByName.set(name, node);
    if (shapes.length > 0) {
      const mesh = document.createMesh(name);
      for (const color of new Set(shapes.map((shape) => shape.color)))
        mesh.addPrimitive(createPrimitive(shapes.filter((shape) => shape.color === color)));
      node.setMesh(mesh);
    }
    for (const child of children) node.addChild(createNode(child));
    return node;
  }

  document.getRoot().setDefaultScene(document.createScene().addChild(createNode(model)));
  for (const { name, durationSeconds, tracks } of model.clips ?? []) {
    const animation = document.createAnimation(name);
    for (const { partName, path, keyframes } of tracks) {
      const times = Float32Array.from(
        keyframes,
        (_keyframe, index) => (index * durationSeconds) / (keyframes.length - 1),
      );
      const values =
        path === 'rotation'
          ? createAccessor('VEC4', Float32Array.from(keyframes.flatMap(toQuaternionComponents)))
          : createAccessor('VEC3', Float32Array.from(keyframes.flat()));
      const sampler = document
        .createAnimationSampler()
        .setInput(createAccessor('SCALAR', times))
        .setOutput(values);
      animation.addSampler(sampler).addChannel(
        document
          .createAnimationChannel()
          .setSampler(sampler)
          .setTargetPath(path)
          .setTargetNode(nodeByName.get(partName) ?? null),
      );
    }
  }
  return new NodeIO().writeBinary(document);
}
