import type { Animation, Document, GLTF, JSONDocument, Scene } from '@gltf-transform/core';
import { GLB_BUFFER, Logger, VertexLayout, WebIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';

import { AppError } from '../../errors/AppError';
import { makeNamesUnique } from '../uniqueNames';
import { checkModelStructure } from './checkModelStructure';
import { convertSpecularGlossiness } from './convertSpecularGlossiness';
import { measureScene } from './measureScene';
import type { ModelCodecs } from './ModelCodecs';
import type { ModelConversion, ModelConversionRequest, ModelSummary } from './modelConversion';
import { modelSummarySchema } from './modelConversion';
import { DECODED_EXTENSIONS, isSupportedExtension } from './modelExtensions';
import { normalizeTextures } from './normalizeTextures';
import type { GlbContainer } from './readGlbContainer';
import { createDamagedModelError, readGlbContainer } from './readGlbContainer';

/** glTF-Transform knows only the EXT name. The KHR extension has the same JSON and decoder. */
function renameMeshoptExtension(json: GLTF.IGLTF): GLTF.IGLTF {
  if (!json.extensionsUsed?.includes('KHR_meshopt_compression')) return json;
  return JSON.parse(
    JSON.stringify(json).replaceAll('"KHR_meshopt_compression"', '"EXT_meshopt_compression"'),
  );
}

async function createIo({ extensionsUsed = [] }: GLTF.IGLTF, codecs: ModelCodecs): Promise<WebIO> {
  const io = new WebIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .setVertexLayout(VertexLayout.SEPARATE)
    .registerExtensions(
      ALL_EXTENSIONS.filter(({ EXTENSION_NAME }) => isSupportedExtension(EXTENSION_NAME)),
    );
  if (extensionsUsed.includes('KHR_draco_mesh_compression'))
    io.registerDependencies({ 'draco3d.decoder': await codecs.loadDracoDecoder() });
  if (extensionsUsed.includes('EXT_meshopt_compression'))
    io.registerDependencies({ 'meshopt.decoder': await codecs.loadMeshoptDecoder() });
  return io;
}

function checkIndices(document: Document): void {
  for (const primitive of document
    .getRoot()
    .listMeshes()
    .flatMap((mesh) => mesh.listPrimitives())) {
    const vertexCount = primitive.getAttribute('POSITION')?.getCount() ?? Infinity;
    if (
      primitive
        .getIndices()
        ?.getArray()
        ?.some((index: number) => index >= vertexCount)
    )
      throw new Error(`an index exceeds vertexCount ${vertexCount}`);
  }
}

function getDuration(animation: Animation): number {
  return animation
    .listSamplers()
    .reduce((duration, sampler) => Math.max(duration, sampler.getInput()?.getMax([])[0] ?? 0), 0);
}

/** Elements refer to a clip by name, so each clip gets one of its own. */
function nameClips(document: Document): ModelSummary['clips'] {
  const animations = document.getRoot().listAnimations();
  const names = makeNamesUnique(animations.map((animation) => animation.getName() || 'Animation'));
  return animations.map((animation, index) => {
    const sourceName = animation.getName();
    animation.setName(names[index]);
    return { name: names[index], sourceName, durationSeconds: getDuration(animation) };
  });
}

function hasMesh(scene: Scene): boolean {
  let isFound = false;
  scene.traverse((node) => (isFound ||= node.getMesh() !== null));
  return isFound;
}

/** Returns the declared scene unless it is empty and another is not. A file without scenes gets one of its root nodes. */
function selectScene(document: Document, declaredScene: Scene | undefined): Scene {
  const root = document.getRoot();
  if (declaredScene) return [declaredScene, ...root.listScenes()].find(hasMesh) ?? declaredScene;
  const scene = document.createScene();
  for (const node of root.listNodes()) if (!node.getParentNode()) scene.addChild(node);
  return scene;
}

function writePlainGlb(document: Document, io: WebIO): Promise<Uint8Array> {
  const root = document.getRoot();
  for (const extension of root.listExtensionsUsed()) {
    if (DECODED_EXTENSIONS.includes(extension.extensionName)) extension.dispose();
  }
  const sourceBuffers = root.listBuffers();
  const buffer = document.createBuffer();
  for (const accessor of root.listAccessors()) accessor.setBuffer(buffer);
  for (const sourceBuffer of sourceBuffers) sourceBuffer.dispose();
  return io.writeBinary(document);
}

async function convertContainer(
  container: GlbContainer,
  { externalFiles }: ModelConversionRequest,
  codecs: ModelCodecs,
): Promise<ModelConversion> {
  const json = renameMeshoptExtension(container.json);
  const resources = Object.fromEntries(externalFiles.map(({ uri, bytes }) => [uri, bytes]));
  if (container.binaryChunk) resources[GLB_BUFFER] = container.binaryChunk;
  const io = await createIo(json, codecs);
  const document = await io.readJSON({ json, resources } as JSONDocument);
  checkIndices(document);

  convertSpecularGlossiness(document);
  const textures = await normalizeTextures(document, codecs);
  const clips = nameClips(document);
  const root = document.getRoot();
  const declaredScene = root.getDefaultScene() ?? root.listScenes()[0];
  const scene = selectScene(document, declaredScene);
  root.setDefaultScene(scene);
  // Parsing refuses bounds and durations that are not finite.
  const summary = modelSummarySchema.parse({
    ...measureScene(scene),
    textureCount: json.textures?.length ?? 0,
    scaledTextureCount: textures.scaledTextureCount,
    clips,
  });

  const needsRewrite =
    scene !== declaredScene ||
    textures.hasChanges ||
    clips.some(({ name, sourceName }) => name !== sourceName) ||
    [...(json.buffers ?? []), ...(json.images ?? [])].some(({ uri }) => uri !== undefined) ||
    !!json.extensionsUsed?.some((name) => DECODED_EXTENSIONS.includes(name));
  return { summary, convertedBytes: needsRewrite ? await writePlainGlb(document, io) : null };
}

/** Measures a GLB file, and rewrites it if it is compressed or refers to other files. */
export async function convertModel(
  request: ModelConversionRequest,
  codecs: ModelCodecs,
): Promise<ModelConversion> {
  const container = readGlbContainer(request.bytes);
  checkModelStructure(container.json, container.binaryChunk?.length ?? 0);
  try {
    return await convertContainer(container, request, codecs);
  } catch (error) {
    throw error instanceof AppError ? error : createDamagedModelError(error);
  }
}
