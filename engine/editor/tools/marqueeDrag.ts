import type { Vector2 } from '../../project/primitives';
import { getEnclosingRectangle } from '../geometry/screenPoints';
import type { Drag } from '../input/pointerTool';
import { listEnclosedIds } from '../scene/picking';
import type { SceneEditor } from '../SceneEditor';

/** Adds the elements inside the dragged rectangle to the selection. */
export function beginMarqueeDrag(editor: SceneEditor, startPoint: Vector2): Drag {
  const { state, selection } = editor;
  return {
    update: (point) => state.setState({ marquee: getEnclosingRectangle([startPoint, point]) }),
    finish() {
      const { marquee } = state.getState();
      state.setState({ marquee: null });
      if (marquee)
        selection.setIds([
          ...new Set([...selection.getIds(), ...listEnclosedIds(editor, marquee)]),
        ]);
    },
    cancel: () => state.setState({ marquee: null }),
  };
}
