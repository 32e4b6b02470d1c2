import { encodeModel } from './model/modelTool';
import { synthesizeSound } from './sound/soundTool';
import { encodeSprite } from './sprite/spriteTool';
import type { ToolEncoder } from './ToolEncoder';

/** Runs the steps on the calling thread, as the worker page does. */
export const localToolEncoder: ToolEncoder = {
  encodeModel: async (document) => encodeModel(document),
  encodeSprite: async (document) => encodeSprite(document),
  renderSound: async (document) => synthesizeSound(document),
};
