import { cameraProperties } from '../catalog/elements/camera';
import type { ElementProps } from '../catalog/elements/elementKinds';
import { getDefaultValues } from '../catalog/propertyDeclarations';
import type { Dimension, Vector3 } from '../project/primitives';
import type { Transform } from '../project/records/element';
import type { ProjectRecord } from '../project/records/project';
import { DESIGN_PIXELS_PER_METER } from '../project/records/project';
import { RADIANS_PER_DEGREE } from './angles';
import type { Matrix4 } from './matrix4';
import {
  composeTransform,
  createIdentityMatrix,
  invertMatrix,
  MATRIX_LENGTH,
  transformDirection,
  transformPoint,
} from './matrix4';

export type CameraProps = ElementProps<'camera'>;
export type ViewSettings = Pick<ProjectRecord, 'dimension' | 'designResolution' | 'scalingMode'>;

/** The part of the screen that shows the game, in screen pixels from the top left. */
export interface Viewport {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Screen pixels in one pixel of the design resolution. */
  scale: number;
}

export const DEFAULT_CAMERA_PROPS: CameraProps = getDefaultValues(cameraProperties);

/** Where the camera of a scene without a camera element is. */
export const DEFAULT_CAMERA_TRANSFORMS: Record<Dimension, Transform> = {
  '2d': { pos: { x: 0, y: 0, z: 0 }, rot: { x: 0, y: 0, z: 0 }, scale: { x: 1, y: 1, z: 1 } },
  '3d': { pos: { x: 0, y: 6, z: 11 }, rot: { x: -25, y: 0, z: 0 }, scale: { x: 1, y: 1, z: 1 } },
};

export function getViewport(
  { designResolution, scalingMode }: ViewSettings,
  screenWidth: number,
  screenHeight: number,
): Viewport {
  const chooseScale = scalingMode === 'crop' ? Math.max : Math.min;
  const scale = chooseScale(
    screenWidth / designResolution.width,
    screenHeight / designResolution.height,
  );
  const width = scalingMode === 'letterbox' ? designResolution.width * scale : screenWidth;
  const height = scalingMode === 'letterbox' ? designResolution.height * scale : screenHeight;
  return { x: (screenWidth - width) / 2, y: (screenHeight - height) / 2, width, height, scale };
}

/** What a game's camera sees. Its methods allocate nothing, except `setScreenSize`. */
export class CameraView {
  viewport: Viewport;
  props = DEFAULT_CAMERA_PROPS;
  isPerspective = false;
  /** Half of the view's size in metres. For a perspective camera it is measured 1 m away. */
  halfWidth = 1;
  halfHeight = 1;
  /** The camera's world matrix, without scale. */
  readonly worldMatrix: Matrix4 = createIdentityMatrix();
  readonly viewMatrix: Matrix4 = createIdentityMatrix();
  private readonly defaultMatrix: Matrix4;

  /** Starts as the default camera, on a screen of the design resolution. */
  constructor(private readonly settings: ViewSettings) {
    const { width, height } = settings.designResolution;
    this.viewport = getViewport(settings, width, height);
    this.defaultMatrix = composeTransform(DEFAULT_CAMERA_TRANSFORMS[settings.dimension]);
    this.setDefaultCamera();
  }

  setScreenSize(width: number, height: number): void {
    this.viewport = getViewport(this.settings, width, height);
    this.updateExtents();
  }

  setDefaultCamera(): void {
    this.setCamera(DEFAULT_CAMERA_PROPS, this.defaultMatrix);
  }

  /** The camera's world matrix starts at `offset` in `matrices`. */
  setCamera(props: CameraProps, matrices: Matrix4, offset = 0): void {
    const matrix = this.worldMatrix;
    for (let index = 0; index < MATRIX_LENGTH - 1; index += 1)
      matrix[index] = matrices[offset + index];
    if (this.settings.dimension === '2d') {
      // The y axis gives the angle, so that a mirrored parent does not turn the view over.
      matrix[0] = matrix[5];
      matrix[1] = -matrix[4];
      matrix[2] = matrix[6] = matrix[8] = matrix[9] = matrix[14] = 0;
      matrix[10] = 1;
    }
    for (let column = 0; column < 12; column += 4) {
      const length =
        Math.sqrt(matrix[column] ** 2 + matrix[column + 1] ** 2 + matrix[column + 2] ** 2) || 1;
      for (let row = 0; row < 3; row += 1) matrix[column + row] /= length;
    }
    invertMatrix(matrix, this.viewMatrix);
    this.props = props;
    this.updateExtents();
  }

  /** Writes the world ray through a screen point. In 2D, `origin` is the touched position. */
  getRay(screenX: number, screenY: number, origin: Vector3, direction: Vector3): void {
    const { x, y, width, height } = this.viewport;
    const viewX = (((screenX - x) / width) * 2 - 1) * this.halfWidth;
    const viewY = (1 - ((screenY - y) / height) * 2) * this.halfHeight;
    const inverseLength = 1 / Math.sqrt(viewX * viewX + viewY * viewY + 1);
    origin.x = this.isPerspective ? 0 : viewX;
    origin.y = this.isPerspective ? 0 : viewY;
    origin.z = 0;
    direction.x = this.isPerspective ? viewX * inverseLength : 0;
    direction.y = this.isPerspective ? viewY * inverseLength : 0;
    direction.z = this.isPerspective ? -inverseLength : -1;
    transformPoint(this.worldMatrix, origin, origin);
    transformDirection(this.worldMatrix, direction, direction);
  }

  /** Writes the screen position of `point`, with its distance in front of the camera as z. */
  projectPoint(point: Vector3, result: Vector3): Vector3 {
    const { x, y, width, height } = this.viewport;
    transformPoint(this.viewMatrix, point, result);
    result.z = -result.z;
    const divisor = this.isPerspective ? result.z : 1;
    result.x = x + ((result.x / divisor / this.halfWidth + 1) * width) / 2;
    result.y = y + ((1 - result.y / divisor / this.halfHeight) * height) / 2;
    return result;
  }

  private updateExtents(): void {
    const { settings, props, viewport } = this;
    this.isPerspective = settings.dimension === '3d' && props.projection === 'perspective';
    const designHeight = settings.designResolution.height;
    // The field of view spans the height of the design resolution.
    const designHalfHeight = this.isPerspective
      ? Math.tan((props.fieldOfView * RADIANS_PER_DEGREE) / 2)
      : designHeight / DESIGN_PIXELS_PER_METER / 2;
    this.halfHeight =
      ((designHalfHeight / props.zoom) * viewport.height) / (designHeight * viewport.scale);
    this.halfWidth = (this.halfHeight * viewport.width) / viewport.height;
  }
}
