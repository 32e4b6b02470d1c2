import { PIXEL_CHARACTERS } from '@glowsmith/engine/tools/sprite/spriteDocument';
import type { ReactElement } from 'react';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

const PICTURE_SIZE = 48;

/** Returns, for each pixel character, a path with one rectangle for each horizontal run. */
function traceRuns(frame: string, size: number): Map<string, string> {
  const pathsByPixel = new Map<string, string>();
  for (let row = 0; row < size; row += 1) {
    for (const { 0: run, index } of frame
      .slice(row * size, (row + 1) * size)
      .matchAll(/([^.])\1*/g))
      pathsByPixel.set(
        run[0],
        `${pathsByPixel.get(run[0]) ?? ''}M${index} ${row}h${run.length}v1h-${run.length}z`,
      );
  }
  return pathsByPixel;
}

export const FramePicture = memo(function FramePicture({
  frame,
  size,
  palette,
}: {
  frame: string;
  size: number;
  palette: readonly string[];
}): ReactElement {
  return (
    <Svg aria-hidden width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      {[...traceRuns(frame, size)].map(([pixel, path]) => (
        <Path key={pixel} d={path} fill={palette[PIXEL_CHARACTERS.indexOf(pixel)]} />
      ))}
    </Svg>
  );
});
