import type { GizmoHandle } from '../gizmos/gizmoHandles';
import type { OverlayShape } from './overlayShapes';

export function createGizmoShape(handle: GizmoHandle): OverlayShape {
  const [center] = handle.points;
  switch (handle.type) {
    case 'moveAlongAxis':
      return { type: 'arrow', role: handle.axis, start: handle.shaftStart, end: handle.points[1] };
    case 'moveFreely':
      return { type: 'handle', role: 'selection', center, form: 'dot' };
    case 'rotate':
      return { type: 'lines', role: handle.axis, polylines: [handle.points] };
    case 'stretch':
      return { type: 'handle', role: handle.axis, center, form: 'square' };
    case 'scaleEvenly':
      return { type: 'handle', role: 'selection', center, form: 'circle' };
  }
}
