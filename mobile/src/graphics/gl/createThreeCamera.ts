import type { Projection } from '@glowsmith/engine/editor/viewport/Projection';
import { FOCAL_LENGTH } from '@glowsmith/engine/editor/viewport/Projection';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@glowsmith/engine/math/angles';
import type { Camera } from 'three';
import { OrthographicCamera, PerspectiveCamera } from 'three';

/** The near and far planes, as multiples of the distance to the camera's target. */
const NEAR_RATIO = 0.02;
const FAR_RATIO = 200;
/** An orthographic view keeps this many viewport heights of depth on each side of its target. */
const ORTHOGRAPHIC_DEPTH_RATIO = 8;

/** Returns the three.js camera that sees what `projection` describes. */
export function createThreeCamera({
  camera,
  size,
  position,
  forward,
  targetDistance,
}: Projection): Camera {
  const halfWidth = size.width / camera.pixelsPerMeter / 2;
  const halfHeight = size.height / camera.pixelsPerMeter / 2;
  const halfDepth = 2 * halfHeight * ORTHOGRAPHIC_DEPTH_RATIO;
  const fieldOfView = 2 * Math.atan(size.height / 2 / FOCAL_LENGTH) * DEGREES_PER_RADIAN;
  const threeCamera = camera.isOrthographic
    ? new OrthographicCamera(-halfWidth, halfWidth, halfHeight, -halfHeight, -halfDepth, halfDepth)
    : new PerspectiveCamera(
        fieldOfView,
        size.width / size.height,
        targetDistance * NEAR_RATIO,
        targetDistance * FAR_RATIO,
      );
  threeCamera.position.copy(position);
  // Shadows and fog follow the camera, so an orthographic one stands where the perspective one would.
  if (camera.isOrthographic)
    threeCamera.position
      .copy(forward)
      .multiplyScalar(-FOCAL_LENGTH / camera.pixelsPerMeter)
      .add(camera.target);
  threeCamera.rotation.set(
    camera.pitch * RADIANS_PER_DEGREE,
    camera.yaw * RADIANS_PER_DEGREE,
    0,
    'YXZ',
  );
  threeCamera.updateMatrixWorld();
  return threeCamera;
}
