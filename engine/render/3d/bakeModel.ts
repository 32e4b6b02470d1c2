import type { InterleavedBufferAttribute, Mesh, Object3D } from 'three';
import { BufferAttribute, BufferGeometry, InstancedMesh, Matrix3, Matrix4, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import type { Steps } from '../../tasks/steps';
import { mapInSteps, runInSlices } from '../../tasks/steps';
import type { Model, ModelPart } from './loadModel';
import { listMaterials, listMeshes } from './loadModel';

const IDENTITY_MATRIX = new Matrix4();
const VERTICES_PER_STEP = 512;
/** Parts are merged up to this size, so that one merge is a short step. */
const MAX_MERGED_VERTEX_COUNT = 2048;

function isInstanceable(root: Object3D): boolean {
  let isRigid = true;
  root.traverse((object) => {
    if (!('geometry' in object)) return;
    const mesh = object as Mesh;
    isRigid &&=
      mesh.type === 'Mesh' &&
      !(mesh instanceof InstancedMesh) &&
      !mesh.morphTargetInfluences &&
      mesh.matrixWorld.determinant() !== 0;
  });
  return isRigid;
}

/** Returns floats, because a quantized attribute cannot hold transformed values. */
function* transformAttribute(
  source: BufferAttribute | InterleavedBufferAttribute,
  transformVector: (vector: Vector3) => Vector3,
): Steps<BufferAttribute> {
  const { count, itemSize } = source;
  const values = new Float32Array(count * itemSize);
  const vector = new Vector3();
  for (let index = 0; index < count; index += 1) {
    transformVector(vector.fromBufferAttribute(source, index)).toArray(values, index * itemSize);
    // The fourth component of a tangent is its handedness.
    if (itemSize === 4) values[index * itemSize + 3] = source.getW(index);
    if (index % VERTICES_PER_STEP === 0) yield;
  }
  return new BufferAttribute(values, itemSize);
}

/** Returns an index with the opposite winding, which keeps mirrored triangles facing outwards. */
function* reverseTriangles({ index, attributes }: BufferGeometry): Steps<BufferAttribute> {
  const indices = new Uint32Array((index ?? attributes.position)?.count ?? 0);
  for (let corner = 0; corner < indices.length; corner += 1) {
    const oppositeCorner = corner + 2 - 2 * (corner % 3);
    indices[corner] = index ? index.getX(oppositeCorner) : oppositeCorner;
    if (corner % VERTICES_PER_STEP === 0) yield;
  }
  return new BufferAttribute(indices, 1);
}

/** Returns the mesh's geometry in the model's space. The two share the attributes that are equal. */
function* bakeGeometry({ geometry: source, matrixWorld }: Mesh): Steps<BufferGeometry> {
  if (matrixWorld.equals(IDENTITY_MATRIX)) return source;
  const normalMatrix = new Matrix3().getNormalMatrix(matrixWorld);
  const transformsByName: Record<string, ((vector: Vector3) => Vector3) | undefined> = {
    position: (vector) => vector.applyMatrix4(matrixWorld),
    normal: (vector) => vector.applyNormalMatrix(normalMatrix),
    tangent: (vector) => vector.transformDirection(matrixWorld),
  };
  const geometry = new BufferGeometry().setIndex(
    matrixWorld.determinant() < 0 ? yield* reverseTriangles(source) : source.index,
  );
  for (const [name, attribute] of Object.entries(source.attributes)) {
    const transform = transformsByName[name];
    geometry.setAttribute(
      name,
      transform ? yield* transformAttribute(attribute, transform) : attribute,
    );
  }
  geometry.boundingSphere = source.boundingSphere?.clone().applyMatrix4(matrixWorld) ?? null;
  return geometry;
}

/** Parts with equal keys can be merged. A transparent one stays apart, to be sorted by its depth. */
function getMergeKey(mesh: Mesh, { index, attributes }: BufferGeometry): string {
  const [material] = listMaterials(mesh);
  if (material.transparent) return mesh.uuid;
  const layouts = Object.entries(attributes).map(
    ([name, { itemSize, normalized, array }]) =>
      `${name} ${itemSize} ${normalized} ${array.constructor.name}`,
  );
  return `${material.uuid} ${index !== null} ${layouts.sort()}`;
}

interface PartBatch {
  material: ModelPart['material'];
  geometries: BufferGeometry[];
  vertexCount: number;
}

function mergeBatch({ material, geometries }: PartBatch): ModelPart {
  if (geometries.length === 1) return { material, geometry: geometries[0] };
  const geometry = mergeGeometries(geometries);
  geometry.computeBoundingSphere();
  return { material, geometry };
}

function* createModelParts(root: Object3D): Steps<ModelPart[] | null> {
  if (!isInstanceable(root)) return null;
  const batches: PartBatch[] = [];
  const openBatchesByKey = new Map<string, PartBatch>();
  for (const mesh of listMeshes(root)) {
    yield;
    const geometry = yield* bakeGeometry(mesh);
    const vertexCount = geometry.attributes.position?.count ?? Infinity;
    const key = getMergeKey(mesh, geometry);
    let batch = openBatchesByKey.get(key);
    if (!batch || batch.vertexCount + vertexCount > MAX_MERGED_VERTEX_COUNT) {
      batch = { material: mesh.material, geometries: [], vertexCount: 0 };
      batches.push(batch);
      openBatchesByKey.set(key, batch);
    }
    batch.geometries.push(geometry);
    batch.vertexCount += vertexCount;
  }
  return yield* mapInSteps(batches, mergeBatch);
}

/** Returns `model` with its `parts`, in which small meshes of one material share a draw call. */
export async function bakeModel(model: Model): Promise<Model> {
  return { ...model, parts: await runInSlices(createModelParts(model.root)) };
}
