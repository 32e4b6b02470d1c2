import { CameraView } from '../../math/CameraView';
import { transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import type { SceneEntry, SceneIndex } from './SceneIndex';

/** Returns the view of a camera element or, without one, of the default camera. */
export function createCameraView(
  { reader }: SceneIndex,
  entry: SceneEntry | undefined,
): CameraView {
  const view = new CameraView(reader.getProject());
  if (entry?.element.kind === 'camera') view.setCamera(entry.element.props, entry.worldMatrix);
  return view;
}

/** Returns the camera that play starts with: the first active one in tree order. */
export function findGameCamera(index: SceneIndex): SceneEntry | undefined {
  return index
    .listEntriesOfKind('camera')
    .find(({ element }) => element.kind === 'camera' && element.props.isActive);
}

export function getGameCameraView(index: SceneIndex): CameraView {
  return createCameraView(index, findGameCamera(index));
}

/** Returns the closed outline of what `view` shows at `depth` metres in front of it. */
export function listViewCorners(view: CameraView, depth: number): Vector3[] {
  const scale = view.isPerspective ? depth : 1;
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([signX, signY]) =>
    transformPoint(view.worldMatrix, {
      x: signX * view.halfWidth * scale,
      y: signY * view.halfHeight * scale,
      z: -depth,
    }),
  );
}
