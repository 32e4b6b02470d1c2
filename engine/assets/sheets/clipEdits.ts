import type { SheetClip } from '../../project/records/asset';
import { DEFAULT_FRAME_DURATION_SECONDS } from './readSheetClips';

/** Returns a clip that plays `frameIndices` at the default rate. */
export function createClip(name: string, frameIndices: readonly number[]): SheetClip {
  return {
    name,
    frames: frameIndices.map((index) => ({
      index,
      durationSeconds: DEFAULT_FRAME_DURATION_SECONDS,
    })),
  };
}

/** The new frame lasts as long as the one before it. */
export function appendClipFrame(clip: SheetClip, index: number): SheetClip {
  const durationSeconds = clip.frames.at(-1)?.durationSeconds ?? DEFAULT_FRAME_DURATION_SECONDS;
  return { ...clip, frames: [...clip.frames, { index, durationSeconds }] };
}

export function removeClipFrame(clip: SheetClip, position: number): SheetClip {
  return {
    ...clip,
    frames: clip.frames.filter((_frame, otherPosition) => otherPosition !== position),
  };
}

export function moveClipFrame(clip: SheetClip, position: number, newPosition: number): SheetClip {
  const { frames } = removeClipFrame(clip, position);
  frames.splice(newPosition, 0, clip.frames[position]);
  return { ...clip, frames };
}

/** Sets the duration of the frame at `position`, or of every frame. */
export function setFrameDuration(
  clip: SheetClip,
  durationSeconds: number,
  position?: number,
): SheetClip {
  const frames = clip.frames.map((frame, otherPosition) =>
    (position ?? otherPosition) === otherPosition ? { ...frame, durationSeconds } : frame,
  );
  return { ...clip, frames };
}

/** Drops the frames that a sheet no longer has after it was sliced again. */
export function limitClipFrames(clip: SheetClip, frameCount: number): SheetClip {
  return { ...clip, frames: clip.frames.filter(({ index }) => index < frameCount) };
}
