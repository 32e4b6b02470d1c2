import type { ProjectReader } from '../project/ProjectReader';
import type { ElementRecord } from '../project/records/element';
import type { Matrix4 } from './matrix4';
import { composeTransform, createIdentityMatrix, multiplyMatrices } from './matrix4';

/** Returns the identity for an element that has no parent. */
export function getParentWorldMatrix(reader: ProjectReader, element: ElementRecord): Matrix4 {
  const parent = reader.findRecord('element', element.parentId);
  return parent ? getWorldMatrix(reader, parent) : createIdentityMatrix();
}

export function getWorldMatrix(reader: ProjectReader, element: ElementRecord): Matrix4 {
  return multiplyMatrices(
    getParentWorldMatrix(reader, element),
    composeTransform(element.transform),
  );
}
