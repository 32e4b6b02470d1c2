import type { Vector3 } from '../project/primitives';
import type { Transform } from '../project/records/element';

export type HandleTarget =
  /** The size and offset of a box, circle or capsule collider, or the points of a polygon. */
  | { type: 'collider'; elementId: string }
  /** A `points` parameter of a behavior. `defaultPoints` applies while the parameter is unset. */
  | {
      type: 'points';
      elementId: string;
      behaviorId: string;
      property: string;
      defaultPoints: readonly Vector3[];
    }
  | { type: 'jointAnchors'; jointId: string }
  | { type: 'tiles'; elementId: string };

/** Values that the canvas draws instead of the element's own. The project is not edited. */
export interface PreviewPose {
  elementId: string;
  transform?: Partial<Transform>;
  opacity?: number;
  tint?: string;
}

/** What other views ask of the canvas. Both fields are cleared when the selection changes. */
export interface CanvasRequests {
  handleTarget: HandleTarget | null;
  previewPose: PreviewPose | null;
}
