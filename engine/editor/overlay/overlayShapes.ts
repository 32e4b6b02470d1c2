import type { Vector2, Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import type { Projection } from '../viewport/Projection';

/** What a line stands for. The painter chooses its colour, width and dashes. */
export type LineRole =
  | Axis
  | 'selection'
  | 'marquee'
  | 'collider'
  | 'joint'
  | 'path'
  | 'camera'
  | 'light'
  | 'grid'
  | 'gridAxis';

export type HandleRole = Exclude<LineRole, 'grid' | 'gridAxis' | 'camera'>;

export type OverlayIcon = 'light' | 'sun' | 'camera' | 'particles' | 'empty';

/** What the canvas draws over the scene. Points are in dp from the viewport's top left corner. */
export type OverlayShape =
  | { type: 'lines'; role: LineRole; polylines: Vector2[][] }
  | { type: 'arrow'; role: Axis; start: Vector2; end: Vector2 }
  | {
      type: 'handle';
      role: HandleRole;
      center: Vector2;
      form: 'circle' | 'square' | 'plus' | 'dot';
      isActive?: boolean;
    }
  | { type: 'icon'; icon: OverlayIcon; center: Vector2; isSelected: boolean };

export function projectLines(
  projection: Projection,
  role: LineRole,
  polylines: readonly (readonly Vector3[])[],
): OverlayShape {
  return {
    type: 'lines',
    role,
    polylines: polylines.flatMap((polyline) => projection.projectPolyline(polyline)),
  };
}
