import { normalizeVector, UNIT_VECTORS, mapAxes } from '../../editor/geometry/vectors';
import { AppError } from '../../errors/AppError';
import { parseColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import { composeTransform, invertMatrix, transformDirection } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import { roundVector } from '../../project/worldTransform';
import { getDotProduct, getLength } from '../../runtime/vectorMath';
import { runAllSteps } from '../../tasks/steps';
import type { AssetTool, ToolOutput } from '../assetTool';
import { flattenVectors, listVertices, orientTriangles, transformPositions } from './faceMesh';
import type { ModelDocument, Part } from './modelDocument';
import { FINISHES, modelDocumentSchema, prevalidateModelDocument } from './modelDocument';
import { getPositionBounds, getShapeMesh } from './partGeometry';
import type { ShadedMesh } from './shadeMesh';
import { shadeMesh } from './shadeMesh';
import type { GlbPrimitive } from './writeGlb';
import { writeGlb } from './writeGlb';

function convertSrgbToLinear(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function createMaterial({ color, finish }: Part): object {
  const { r, g, b } = parseColor(color);
  const linearColor = [r, g, b].map(convertSrgbToLinear);
  const { metalness, roughness, emission } = FINISHES[finish];
  return {
    pbrMetallicRoughness: {
      baseColorFactor: [...linearColor, 1],
      metallicFactor: metalness,
      roughnessFactor: roughness,
    },
    emissiveFactor: linearColor.map((value) => value * emission),
  };
}

/** Multiplies by the transpose of `inverseMatrix`. glTF requires unit length even for a face without area. */
function transformNormal(inverseMatrix: Matrix4, normal: Vector3): Vector3 {
  const direction = mapAxes((axis) =>
    getDotProduct(transformDirection(inverseMatrix, UNIT_VECTORS[axis]), normal),
  );
  return getLength(direction) > 0 ? normalizeVector(direction) : UNIT_VECTORS.y;
}

function bakeTransform({ shape, isSmooth, transform }: Part): ShadedMesh {
  const mesh = runAllSteps(shadeMesh(getShapeMesh(shape), isSmooth));
  const matrix = composeTransform(transform);
  const inverseMatrix = invertMatrix(matrix);
  return {
    positions: transformPositions(mesh.positions, matrix),
    normals: flattenVectors(
      listVertices(mesh.normals).map((normal) => transformNormal(inverseMatrix, normal)),
    ),
    indices: orientTriangles(mesh.indices, matrix),
  };
}

/** Merges parts by material, so that a model takes one draw call for each. */
function createPrimitives(parts: readonly Part[]): GlbPrimitive[] {
  const primitivesByMaterial = new Map<string, GlbPrimitive>();
  for (const part of parts) {
    const key = `${part.color} ${part.finish}`;
    const primitive = primitivesByMaterial.get(key) ?? {
      material: createMaterial(part),
      positions: [],
      normals: [],
      indices: [],
    };
    primitivesByMaterial.set(key, primitive);
    const { positions, normals, indices } = bakeTransform(part);
    for (const index of indices) primitive.indices.push(index + primitive.positions.length / 3);
    for (const value of positions) primitive.positions.push(value);
    for (const value of normals) primitive.normals.push(value);
  }
  return [...primitivesByMaterial.values()];
}

/** The model must have a part. */
export function encodeModel({ parts }: ModelDocument): ToolOutput {
  const primitives = createPrimitives(parts);
  const { min, max } = getPositionBounds(primitives.flatMap(({ positions }) => positions));
  return {
    extension: 'glb',
    bytes: writeGlb(primitives),
    fields: {
      type: 'glb',
      triangleCount: primitives.reduce((count, { indices }) => count + indices.length / 3, 0),
      textureCount: 0,
      bounds: { min: roundVector(min), max: roundVector(max) },
      clips: [],
      defaultScale: 1,
    },
  };
}

export const modelTool: AssetTool<ModelDocument> = {
  key: 'model',
  schema: modelDocumentSchema,
  prevalidate: prevalidateModelDocument,
  initialDocument: { parts: [] },
  requireContent({ parts }) {
    if (parts.length === 0) throw new AppError('tools.emptyModel');
  },
  createOutput: (document, encoder) => encoder.encodeModel(document),
};
