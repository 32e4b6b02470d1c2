import type { AssetOfType, SheetClip, SheetFrame } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { SheetFrameView } from './SheetFrameView';

interface ClipPlayerProps {
  image: AssetOfType<'image'>;
  frames: readonly SheetFrame[];
  /** Without a clip, or with an empty one, the sheet's first frame shows. */
  clip: SheetClip | undefined;
  size: number;
}

/** Plays a clip in a loop. */
export function ClipPlayer({ image, frames, clip, size }: ClipPlayerProps): ReactElement | null {
  const [stepCount, setStepCount] = useState(0);
  const clipFrame = clip?.frames[stepCount % clip.frames.length];
  const durationSeconds = clipFrame?.durationSeconds;
  useEffect(() => {
    if (durationSeconds === undefined) return;
    const timer = setTimeout(() => setStepCount(stepCount + 1), durationSeconds * 1000);
    return () => clearTimeout(timer);
  }, [durationSeconds, stepCount]);

  const frame = frames[clipFrame?.index ?? 0];
  return frame ? <SheetFrameView image={image} frame={frame} size={size} /> : null;
}
