import { Document, NodeIO } from '@gltf-transform/core';
import { KHRMaterialsUnlit } from '@gltf-transform/extensions';

const DURATION_SECONDS = 1;
export const SQUARE_MODEL_CLIPS = ['node', 'bone', 'morph'].map((name) => ({
  name,
  durationSeconds: DURATION_SECONDS,
}));

/**
 * Returns a GLB of an unlit 1 m square in the xy plane. With `animation`, it has a clip of that
 * name which moves the square 2 m along x in a second, by a node, a bone or a morph target.
 */
export async function createSquareModel({
  png,
  animation,
}: {
  png?: Uint8Array;
  animation?: string;
}): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const createAccessor = (type, array) =>
    document.createAccessor().setBuffer(buffer).setType(type).setArray(array);
  const repeatForCorners = (values) => [0, 1, 2, 3].flatMap(() => values);

  const material = document
    .createMaterial()
    .setExtension('KHR_materials_unlit', document.createExtension(KHRMaterialsUnlit).createUnlit());
  if (png)
    material
      .setBaseColorTexture(document.createTexture().setImage(png).setMimeType('image/png'))
      .getBaseColorTextureInfo()
      .setMagFilter(9728);
  const primitive = document
    .createPrimitive()
    .setMaterial(material)
    .setAttribute(
      'POSITION',
      createAccessor(
        'VEC3',
        Float32Array.of(-0.5, -0.5, 0, 0.5, -0.5, 0, -0.5, 0.5, 0, 0.5, 0.5, 0),
      ),
    )
    .setAttribute('TEXCOORD_0', createAccessor('VEC2', Float32Array.of(0, 1, 1, 1, 0, 0, 1, 0)))
    .setIndices(createAccessor('SCALAR', Uint16Array.of(0, 1, 2, 2, 1, 3)));
  const node = document.createNode('Square').setMesh(document.createMesh().addPrimitive(primitive));
  const scene = document.createScene().addChild(node);

  let animatedNode = node;
  if (animation === 'bone') {
    animatedNode = document.createNode('Bone');
    scene.addChild(animatedNode);
    node.setSkin(document.createSkin().addJoint(animatedNode));
    primitive.setAttribute('JOINTS_0', createAccessor('VEC4', new Uint8Array(16)));
    primitive.setAttribute(
      'WEIGHTS_0',
      createAccessor('VEC4', Float32Array.from(repeatForCorners([1, 0, 0, 0]))),
    );
  }
  const isMorph = animation === 'morph';
  if (isMorph)
    primitive.addTarget(
      document
        .createPrimitiveTarget()
        .setAttribute(
          'POSITION',
          createAccessor('VEC3', Float32Array.from(repeatForCorners([2, 0, 0]))),
        ),
    );
  if (animation) {
    const sampler = document
      .createAnimationSampler()
      .setInput(createAccessor('SCALAR', Float32Array.of(0, DURATION_SECONDS)))
      .setOutput(
        isMorph
          ? createAccessor('SCALAR', Float32Array.of(0, 1))
          : createAccessor('VEC3', Float32Array.of(0, 0, 0, 2, 0, 0)),
      );
    const channel = document
      .createAnimationChannel()
      .setSampler(sampler)
      .setTargetNode(animatedNode)
      .setTargetPath(isMorph ? 'weights' : 'translation');
    document.createAnimation(animation).addSampler(sampler).addChannel(channel);
  }
  return new NodeIO().registerExtensions([KHRMaterialsUnlit]).writeBinary(document);
}
