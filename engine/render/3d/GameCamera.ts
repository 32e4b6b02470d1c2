import type { Camera } from 'three';
import { OrthographicCamera, PerspectiveCamera } from 'three';

import { DEGREES_PER_RADIAN } from '../../math/angles';
import type { CameraView } from '../../math/CameraView';

/** Turns a game's `CameraView` into a three.js camera. */
export class GameCamera {
  private readonly perspectiveCamera = new PerspectiveCamera();
  private readonly orthographicCamera = new OrthographicCamera();

  getCamera({ isPerspective, halfWidth, halfHeight, props, worldMatrix }: CameraView): Camera {
    const camera = isPerspective ? this.perspectiveCamera : this.orthographicCamera;
    if (camera instanceof PerspectiveCamera) {
      camera.fov = 2 * Math.atan(halfHeight) * DEGREES_PER_RADIAN;
      camera.aspect = halfWidth / halfHeight;
    } else {
      camera.left = -halfWidth;
      camera.right = halfWidth;
      camera.top = halfHeight;
      camera.bottom = -halfHeight;
    }
    camera.near = props.nearPlane;
    camera.far = Math.max(props.farPlane, props.nearPlane + 0.01);
    camera.updateProjectionMatrix();
    camera.matrixAutoUpdate = false;
    camera.matrix.fromArray(worldMatrix);
    camera.updateMatrixWorld(true);
    return camera;
  }
}
