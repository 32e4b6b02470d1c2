import { findHandleSet } from '../handles/findHandleSet';
import type { PointerTool } from '../input/pointerTool';
import type { SceneEditor } from '../SceneEditor';
import { createHandleTool } from './handleTool';
import { createSelectTool } from './selectTool';
import { createTileTool, findPaintedTilemap } from './tileTool';

export function createActiveTool(editor: SceneEditor): PointerTool {
  const tilemap = findPaintedTilemap(editor);
  if (tilemap) return createTileTool(editor, tilemap);
  const handleSet = findHandleSet(editor);
  return handleSet ? createHandleTool(editor, handleSet) : createSelectTool(editor);
}
