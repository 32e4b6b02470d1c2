import { DocumentHistory } from '@glowsmith/engine/tools/DocumentHistory';
import { subtractParts } from '@glowsmith/engine/tools/model/booleanOperations';
import { jscadKernel } from '@glowsmith/engine/tools/model/jscadKernel';
import {
  addPrimitive,
  replaceSelectedParts,
  updateSelectedParts,
} from '@glowsmith/engine/tools/model/modelCommands';
import { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { encodeModel, modelTool } from '@glowsmith/engine/tools/model/modelTool';
import { soundTool, synthesizeSound } from '@glowsmith/engine/tools/sound/soundTool';
import { resizeCanvas } from '@glowsmith/engine/tools/sprite/spriteCommands';
import { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import { encodeSprite, spriteTool } from '@glowsmith/engine/tools/sprite/spriteTool';

/** Subtracts a sphere from a box, resizes a sprite and synthesizes a sound, and saves each. */
export async function run(): Promise<unknown> {
  const modelEditor = new ModelEditor(new DocumentHistory(modelTool.initialDocument));
  addPrimitive(modelEditor, 'box');
  addPrimitive(modelEditor, 'sphere');
  updateSelectedParts(modelEditor, ({ transform }) => ({
    transform: { ...transform, pos: { x: 0.2, y: 1, z: 0.1 } },
  }));
  modelEditor.selectParts(modelEditor.parts);
  const [box, sphere] = modelEditor.parts;
  replaceSelectedParts(modelEditor, subtractParts(jscadKernel, [box], [sphere]));
  const spriteEditor = new SpriteEditor(
    new DocumentHistory({ ...spriteTool.initialDocument, frames: ['01.'.padEnd(256, '2')] }),
  );
  resizeCanvas(spriteEditor, 24);
  return {
    model: encodeModel(modelEditor.history.document).fields,
    sprite: [...encodeSprite(spriteEditor.history.document)],
    sound: synthesizeSound(soundTool.initialDocument).durationSeconds,
  };
}
