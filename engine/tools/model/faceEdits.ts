import { getBoundsCenter } from '../../editor/geometry/boxes';
import { scaleVector, UNIT_VECTORS } from '../../editor/geometry/vectors';
import type { TransformDelta } from '../../editor/gizmos/transformDelta';
import { applyTransformDelta } from '../../editor/gizmos/transformDelta';
import type { Bounds } from '../../math/elementBounds';
import { composeTransform, transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import {
  flattenVectors,
  getFaceNormal,
  getVertex,
  listBoundaryEdges,
  listVertices,
  orientTriangles,
  transformPositions,
} from './faceMesh';
import type { Part } from './modelDocument';
import { getPositionBounds, getShapeMesh } from './partGeometry';

export interface PartFace {
  part: Part;
  faceIndex: number;
}

/** Returns the boundary of a face as line segments in world space. */
export function listFaceSegments({ part, faceIndex }: PartFace): Vector3[][] {
  const { positions, faces } = getShapeMesh(part.shape);
  const matrix = composeTransform(part.transform);
  return listBoundaryEdges(faces[faceIndex]).map((edge) =>
    edge.map((index) => roundVector(transformPoint(matrix, getVertex(positions, index)))),
  );
}

export function getFaceBounds(face: PartFace): Bounds {
  return getPositionBounds(flattenVectors(listFaceSegments(face).flat()));
}

/** Applies a change in world space to the vertices of a face. The adjacent faces stretch. */
export function transformFace({ part, faceIndex }: PartFace, delta: TransformDelta): Part {
  const { positions, faces } = getShapeMesh(part.shape);
  const matrix = composeTransform(part.transform);
  const movedIndices = new Set(faces[faceIndex]);
  const vertices = listVertices(positions).map((pos, index) =>
    movedIndices.has(index)
      ? applyTransformDelta({ ...DEFAULT_TRANSFORM, pos }, matrix, delta).pos
      : pos,
  );
  return { ...part, shape: { type: 'mesh', mesh: { positions: flattenVectors(vertices), faces } } };
}

/** Moves a face along its normal by `distance` metres, which is negative for inwards. */
export function offsetFace(face: PartFace, distance: number): Part {
  const { positions, faces } = getShapeMesh(face.part.shape);
  const matrix = composeTransform(face.part.transform);
  const normal = getFaceNormal(
    transformPositions(positions, matrix),
    orientTriangles(faces[face.faceIndex], matrix),
  );
  return transformFace(face, { type: 'move', offset: scaleVector(normal, distance) });
}

export function scaleFace(face: PartFace, factor: number): Part {
  return transformFace(face, {
    type: 'scale',
    pivot: getBoundsCenter(getFaceBounds(face)),
    axes: UNIT_VECTORS,
    factors: { x: factor, y: factor, z: factor },
  });
}

/** Like `offsetFace`, and joins the face to its former boundary with new walls. The face keeps its index. */
export function extrudeFace({ part, faceIndex }: PartFace, distance: number): Part {
  const mesh = getShapeMesh(part.shape);
  const face = mesh.faces[faceIndex];
  const copiedIndices = [...new Set(face)];
  const getCopyIndex = (index: number): number =>
    mesh.positions.length / 3 + copiedIndices.indexOf(index);
  const positions = [
    ...mesh.positions,
    ...flattenVectors(copiedIndices.map((index) => getVertex(mesh.positions, index))),
  ];
  const walls = listBoundaryEdges(face).map(([start, end]) => [
    start,
    end,
    getCopyIndex(end),
    start,
    getCopyIndex(end),
    getCopyIndex(start),
  ]);
  const faces = [
    ...mesh.faces.map((other) => (other === face ? face.map(getCopyIndex) : other)),
    ...walls,
  ];
  return offsetFace(
    { part: { ...part, shape: { type: 'mesh', mesh: { positions, faces } } }, faceIndex },
    distance,
  );
}
