import { AppError } from '../../errors/AppError';
import { remapFrame } from './pixelEdits';
import type { SpriteDocument } from './spriteDocument';
import {
  createEmptyFrame,
  MAX_COLOR_COUNT,
  MAX_FRAME_COUNT,
  TRANSPARENT_PIXEL,
} from './spriteDocument';
import type { SpriteEditor } from './SpriteEditor';

// Each command is one undo entry, and throws an AppError without changing anything if it is refused.

function setFrames(editor: SpriteEditor, frames: string[], frameIndex: number): void {
  if (frames.length > MAX_FRAME_COUNT)
    throw new AppError('tools.tooManyFrames', { limit: MAX_FRAME_COUNT });
  editor.history.updateDocument({ frames });
  editor.state.setState({ frameIndex });
}

function insertAt(frames: readonly string[], index: number, frame: string): string[] {
  return [...frames.slice(0, index), frame, ...frames.slice(index)];
}

function listOtherFrames({ history, frameIndex }: SpriteEditor): string[] {
  return history.document.frames.filter((_, index) => index !== frameIndex);
}

/** Adds `frame`, by default an empty one, after the current frame, and selects it. */
export function addFrame(
  editor: SpriteEditor,
  frame = createEmptyFrame(editor.history.document.size),
): void {
  const frameIndex = editor.frameIndex + 1;
  setFrames(editor, insertAt(editor.history.document.frames, frameIndex, frame), frameIndex);
}

/** Removing the only frame clears it. */
export function removeFrame(editor: SpriteEditor): void {
  const frames = listOtherFrames(editor);
  setFrames(
    editor,
    frames.length > 0 ? frames : [createEmptyFrame(editor.history.document.size)],
    Math.max(editor.frameIndex - 1, 0),
  );
}

export function moveFrame(editor: SpriteEditor, frameIndex: number): void {
  setFrames(editor, insertAt(listOtherFrames(editor), frameIndex, editor.frame), frameIndex);
}

export function flipFrame(editor: SpriteEditor, axis: 'x' | 'y'): void {
  const { size } = editor.history.document;
  editor.history.setDocument(
    editor.mergeFrame(
      remapFrame(editor.frame, size, size, (cell) => ({ ...cell, [axis]: size - 1 - cell[axis] })),
    ),
  );
}

function countPaintedPixels(frames: readonly string[]): number {
  return frames.join('').replaceAll(TRANSPARENT_PIXEL, '').length;
}

/** Keeps the drawing centred and unscaled. Refuses a size that would crop it. */
export function resizeCanvas({ history }: SpriteEditor, newSize: SpriteDocument['size']): void {
  const { size, frames } = history.document;
  const offset = (size - newSize) / 2;
  const resizedFrames = frames.map((frame) =>
    remapFrame(frame, size, newSize, ({ x, y }) => ({ x: x + offset, y: y + offset })),
  );
  if (countPaintedPixels(resizedFrames) < countPaintedPixels(frames))
    throw new AppError('tools.drawingTooLarge', { size: newSize });
  history.updateDocument({ size: newSize, frames: resizedFrames });
}

/** Selects `color`, and adds it to the palette unless it is there. */
export function addColor(editor: SpriteEditor, color: string): void {
  const { palette } = editor.history.document;
  const existingIndex = palette.indexOf(color);
  if (existingIndex >= 0) return editor.selectColor(existingIndex);
  if (palette.length >= MAX_COLOR_COUNT)
    throw new AppError('tools.tooManyColors', { limit: MAX_COLOR_COUNT });
  editor.history.updateDocument({ palette: [...palette, color] });
  editor.selectColor(palette.length);
}

/** Changes the selected colour of the palette, and with it every pixel that has that colour. */
export function replaceColor({ history, colorIndex }: SpriteEditor, color: string): void {
  history.updateDocument({
    palette: history.document.palette.map((other, index) => (index === colorIndex ? color : other)),
  });
}
