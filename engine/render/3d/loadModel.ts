import type { AnimationClip, Material, Object3D, Texture, TextureFilter, Wrapping } from 'three';
import {
  ClampToEdgeWrapping,
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  Mesh,
  MeshPhysicalMaterial,
  MirroredRepeatWrapping,
  NearestFilter,
  RepeatWrapping,
} from 'three';
import type { GLTFLoaderPlugin, GLTFParser } from 'three/addons/loaders/GLTFLoader.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import type { RgbaImage } from '../2d/textureSources';
import { addAmbientReflection } from './ambientReflection';
import type { ModelLight } from './modelLights';
import { extractModelLights } from './modelLights';

/**
 * Decodes PNG, JPEG or WebP to a texture whose first row is the top, with alpha that is not
 * premultiplied. glTF ignores the colour profile of a model's texture.
 */
export type ImageDecoder = (bytes: Uint8Array, isModelTexture?: boolean) => Promise<Texture>;

export interface Model {
  root: Object3D;
  clips: AnimationClip[];
  lights: ModelLight[];
}

const GLTF_NEAREST = 9728;
const WRAPPING_BY_GLTF_CODE: Record<number, Wrapping> = {
  33071: ClampToEdgeWrapping,
  33648: MirroredRepeatWrapping,
};
/** The opacity that stands in for fully transmissive glass. */
const GLASS_OPACITY = 0.35;
/** The linear grey and the roughness of a primitive that has no material. */
const DEFAULT_SHADE = 0.6;
const DEFAULT_ROUGHNESS = 0.8;

export function createRgbaTexture({ rgba, width, height }: RgbaImage): Texture {
  const texture = new DataTexture(rgba, width, height);
  texture.needsUpdate = true;
  return texture;
}

export function listMaterials(mesh: Mesh): Material[] {
  return Array.isArray(mesh.material) ? mesh.material : [mesh.material];
}

export function listMeshes(root: Object3D): Mesh[] {
  return root.getObjectsByProperty('isMesh', true).filter((object) => object instanceof Mesh);
}

/** GLTFLoader's own image loading needs Blob URLs, which Hermes lacks. */
function createTexturePlugin(parser: GLTFParser, decodeImage: ImageDecoder): GLTFLoaderPlugin {
  const images = new Map<number, Promise<Texture>>();
  async function decodeSource(imageIndex: number): Promise<Texture> {
    return decodeImage(
      new Uint8Array(
        await parser.getDependency('bufferView', parser.json.images[imageIndex].bufferView),
      ),
      true,
    );
  }
  async function loadTexture(textureIndex: number): Promise<Texture | null> {
    const definition = parser.json.textures[textureIndex];
    const imageIndex = definition.extensions?.EXT_texture_webp?.source ?? definition.source;
    // An image outside the file is never fetched.
    if (parser.json.images?.[imageIndex]?.bufferView === undefined) return null;
    if (!images.has(imageIndex)) images.set(imageIndex, decodeSource(imageIndex));
    const texture = (await images.get(imageIndex)!).clone();
    const sampler = parser.json.samplers?.[definition.sampler] ?? {};
    const minFilter: TextureFilter =
      sampler.minFilter === GLTF_NEAREST ? NearestFilter : LinearMipmapLinearFilter;
    return Object.assign(texture, {
      flipY: false,
      magFilter: sampler.magFilter === GLTF_NEAREST ? NearestFilter : LinearFilter,
      minFilter,
      generateMipmaps: minFilter !== NearestFilter,
      wrapS: WRAPPING_BY_GLTF_CODE[sampler.wrapS] ?? RepeatWrapping,
      wrapT: WRAPPING_BY_GLTF_CODE[sampler.wrapT] ?? RepeatWrapping,
    });
  }
  // This name replaces the built-in WebP plugin, and the loader asks plugins before itself.
  return { name: 'EXT_texture_webp', loadTexture: loadTexture as GLTFLoaderPlugin['loadTexture'] };
}

/** glTF's default material is a white metal, which shows no shape without an environment map. */
function createDefaultMaterialPlugin({ json }: GLTFParser): GLTFLoaderPlugin {
  function addMaterial(shade: number): number {
    const pbrMetallicRoughness = {
      baseColorFactor: [shade, shade, shade, 1],
      metallicFactor: 0,
      roughnessFactor: DEFAULT_ROUGHNESS,
    };
    return (json.materials ??= []).push({ pbrMetallicRoughness }) - 1;
  }
  // A material that declares no surface is the same white metal.
  for (const material of json.materials ?? []) {
    if (Object.keys(material.pbrMetallicRoughness ?? {}).length === 0)
      material.pbrMetallicRoughness = { metallicFactor: 0, roughnessFactor: DEFAULT_ROUGHNESS };
  }
  const [plainIndex, vertexColorIndex] = [addMaterial(DEFAULT_SHADE), addMaterial(1)];
  for (const mesh of json.meshes ?? []) {
    for (const primitive of mesh.primitives)
      primitive.material ??= 'COLOR_0' in primitive.attributes ? vertexColorIndex : plainIndex;
  }
  return { name: 'default_material' };
}

function adaptMaterial(material: Material): void {
  addAmbientReflection(material);
  // Transmission needs a multisampled render target, which expo-gl lacks, and a second pass.
  if (material instanceof MeshPhysicalMaterial && material.transmission > 0) {
    material.opacity *= 1 - material.transmission * (1 - GLASS_OPACITY);
    material.transparent = true;
    material.depthWrite = false;
    material.transmission = 0;
  }
}

/** Parses an imported GLB without a DOM. */
export async function loadModel(bytes: Uint8Array, decodeImage: ImageDecoder): Promise<Model> {
  const loader = new GLTFLoader()
    .register((parser) => createTexturePlugin(parser, decodeImage))
    .register(createDefaultMaterialPlugin);
  const { scene: root, animations: clips } = await loader.parseAsync(
    new Uint8Array(bytes).buffer,
    '',
  );
  // A clip addresses an unnamed node by its uuid, which a copy of the model does not keep.
  root.traverse((node) => (node.name ||= node.uuid));
  for (const mesh of listMeshes(root)) {
    listMaterials(mesh).forEach(adaptMaterial);
    // The bounds of a skinned mesh are those of one pose.
    mesh.frustumCulled = !('isSkinnedMesh' in mesh);
  }
  root.updateMatrixWorld(true);
  return { root, clips, lights: extractModelLights(root) };
}

/** Frees the GPU memory of a model and of every copy that shares its geometry. */
export function disposeModel({ root }: Model): void {
  for (const mesh of listMeshes(root)) {
    mesh.geometry.dispose();
    for (const material of listMaterials(mesh)) {
      for (const value of Object.values(material)) if (value?.isTexture) value.dispose();
      material.dispose();
    }
  }
}
