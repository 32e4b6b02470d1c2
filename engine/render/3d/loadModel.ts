import type {
  AnimationClip,
  BufferAttribute,
  BufferGeometry,
  Material,
  Object3D,
  Texture,
  TextureFilter,
  Wrapping,
} from 'three';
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
  SkinnedMesh,
  Sphere,
  Vector3,
  Vector4,
} from 'three';
import type { GLTFLoaderPlugin, GLTFParser } from 'three/addons/loaders/GLTFLoader.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { parseJsonBytesInSteps } from '../../assets/parseJsonBytesInSteps';
import { readGlbChunks } from '../../assets/models/readGlbContainer';
import type { SliceLimiter } from '../../tasks/createSliceLimiter';
import { createSliceLimiter } from '../../tasks/createSliceLimiter';
import type { Steps } from '../../tasks/steps';
import { runInSlices } from '../../tasks/steps';
import type { RgbaImage } from '../2d/textureSources';
import { addAmbientReflection } from './ambientReflection';
import { IncrementalLoadingPlugin } from './IncrementalLoadingPlugin';
import type { ModelLight } from './modelLights';
import { extractModelLights } from './modelLights';

/**
 * Decodes PNG, JPEG or WebP to a texture whose first row is the top, with alpha that is not
 * premultiplied. glTF ignores the colour profile of a model's texture.
 */
export type ImageDecoder = (bytes: Uint8Array, isModelTexture?: boolean) => Promise<Texture>;

/** Triangles of one material, in the model's space and rest pose. */
export interface ModelPart {
  geometry: BufferGeometry;
  material: Material | Material[];
}

export interface Model {
  root: Object3D;
  clips: AnimationClip[];
  lights: ModelLight[];
  /** Null before `bakeModel`, and if copies of the model cannot be drawn as instances. */
  parts: ModelPart[] | null;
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
const SKINNED_VERTICES_PER_STEP = 128;

export function createRgbaTexture({ rgba, width, height }: RgbaImage): Texture {
  const texture = new DataTexture(rgba, width, height);
  texture.needsUpdate = true;
  return texture;
}

export function listMaterials(mesh: Mesh): Material[] {
  return Array.isArray(mesh.material) ? mesh.material : [mesh.material];
}

export function listTextures(material: Material): Texture[] {
  return Object.values(material).filter((value) => value?.isTexture);
}

export function listMeshes(root: Object3D): Mesh[] {
  return root.getObjectsByProperty('isMesh', true).filter((object) => object instanceof Mesh);
}

/** Copies each buffer view out of the file. GLTFLoader would first copy the whole binary chunk. */
function createBufferPlugin({ json }: GLTFParser, binaryChunk?: Uint8Array): GLTFLoaderPlugin {
  function loadBufferView(viewIndex: number): Promise<ArrayBuffer> | null {
    const { buffer, byteOffset = 0, byteLength } = json.bufferViews[viewIndex];
    if (!binaryChunk || json.buffers[buffer].uri !== undefined) return null;
    const copy = new Uint8Array(binaryChunk.subarray(byteOffset, byteOffset + byteLength));
    return Promise.resolve(copy.buffer);
  }
  return { name: 'binary_chunk', loadBufferView };
}

/** GLTFLoader's own image loading needs Blob URLs, which Hermes lacks. */
function createTexturePlugin(
  parser: GLTFParser,
  decodeImage: ImageDecoder,
  limitSlice: SliceLimiter,
): GLTFLoaderPlugin {
  const images = new Map<number, Promise<Texture>>();
  let decodingStart: Promise<void> | undefined;
  /** The editor decodes during the call, and the player in parallel after it. */
  async function startDecoding(): Promise<void> {
    for (const [imageIndex, { bufferView }] of (parser.json.images ?? []).entries()) {
      // An image outside the file is never fetched.
      if (bufferView === undefined) continue;
      await limitSlice();
      const bytes = new Uint8Array(await parser.getDependency('bufferView', bufferView));
      const image = decodeImage(bytes, true);
      // `loadTexture` reports the failure if a material uses the image.
      image.catch(() => undefined);
      images.set(imageIndex, image);
    }
  }
  async function loadTexture(textureIndex: number): Promise<Texture | null> {
    const definition = parser.json.textures[textureIndex];
    const imageIndex = definition.extensions?.EXT_texture_webp?.source ?? definition.source;
    await (decodingStart ??= startDecoding());
    const texture = (await images.get(imageIndex))?.clone();
    if (!texture) return null;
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

/** Makes the weights of each vertex sum to 1. A vertex without weights follows its first bone. */
function* normalizeSkinWeights({ geometry }: SkinnedMesh): Steps {
  const { skinWeight } = geometry.attributes;
  const weights = new Vector4();
  for (let index = 0; index < skinWeight.count; index += 1) {
    const sum = weights.fromBufferAttribute(skinWeight as BufferAttribute, index).manhattanLength();
    if (sum === 0) weights.set(1, 0, 0, 0);
    else weights.divideScalar(sum);
    skinWeight.setXYZW(index, weights.x, weights.y, weights.z, weights.w);
    if (index % SKINNED_VERTICES_PER_STEP === 0) yield;
  }
}

/** three.js would otherwise skin every vertex for this during the first frame of each copy. */
function* computeSkinnedBounds(mesh: SkinnedMesh): Steps {
  const sphere = new Sphere();
  const vertex = new Vector3();
  for (let index = 0; index < mesh.geometry.attributes.position.count; index += 1) {
    sphere.expandByPoint(mesh.getVertexPosition(index, vertex));
    if (index % SKINNED_VERTICES_PER_STEP === 0) yield;
  }
  mesh.boundingSphere = sphere;
}

function* createModel(root: Object3D, clips: AnimationClip[]): Steps<Model> {
  // A clip addresses an unnamed node by its uuid, which a copy of the model does not keep.
  root.traverse((node) => (node.name ||= node.uuid));
  for (const mesh of listMeshes(root)) {
    yield;
    listMaterials(mesh).forEach(adaptMaterial);
    if (!(mesh instanceof SkinnedMesh)) continue;
    // The bounds of a skinned mesh are those of one pose.
    mesh.frustumCulled = false;
    yield* normalizeSkinWeights(mesh);
    yield* computeSkinnedBounds(mesh);
  }
  return { root, clips, lights: extractModelLights(root), parts: null };
}

/** Parses an imported GLB without a DOM, and lets the event loop handle touches between slices. */
export async function loadModel(bytes: Uint8Array, decodeImage: ImageDecoder): Promise<Model> {
  const limitSlice = createSliceLimiter();
  const { jsonChunk, binaryChunk } = readGlbChunks(bytes);
  const json = await runInSlices(parseJsonBytesInSteps(jsonChunk));
  await limitSlice();
  const loader = new GLTFLoader()
    .register((parser) => createBufferPlugin(parser, binaryChunk))
    .register((parser) => createTexturePlugin(parser, decodeImage, limitSlice))
    .register(createDefaultMaterialPlugin)
    .register((parser) => new IncrementalLoadingPlugin(parser, limitSlice));
  // The loader accepts parsed JSON, although its declarations omit that.
  const { scene, animations } = await loader.parseAsync(json as string, '');
  await limitSlice();
  return runInSlices(createModel(scene, animations));
}

/** Frees the GPU memory of a model and of every copy that shares its geometry. */
export function disposeModel({ root, parts }: Model): void {
  for (const { geometry } of parts ?? []) geometry.dispose();
  const meshes = listMeshes(root);
  for (const { geometry } of meshes) geometry.dispose();
  for (const material of new Set(meshes.flatMap(listMaterials))) {
    for (const texture of listTextures(material)) texture.dispose();
    material.dispose();
  }
}
