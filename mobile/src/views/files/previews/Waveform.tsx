import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface WaveformProps {
  /** From 0 to 1. */
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
  /** The bars before `progress`, a fraction of the duration, take this colour. */
  playedColor?: string;
  progress?: number;
}

const MIN_BAR_PITCH = 4;

export function Waveform({
  peaks,
  width,
  height,
  color,
  playedColor = color,
  progress = 0,
}: WaveformProps): ReactElement {
  const peaksPerBar = Math.ceil((peaks.length * MIN_BAR_PITCH) / width);
  const barCount = Math.ceil(peaks.length / peaksPerBar);
  const pitch = width / barCount;
  const barWidth = pitch * 0.6;
  const bars = Array.from({ length: barCount }, (_value, index) => {
    const peak = Math.max(...peaks.slice(index * peaksPerBar, (index + 1) * peaksPerBar));
    const length = Math.max(0.1, peak * (height - barWidth));
    return `M${(index + 0.5) * pitch} ${(height - length) / 2}v${length}`;
  });
  const playedCount = Math.round(progress * barCount);
  return (
    <Svg aria-hidden width={width} height={height} strokeWidth={barWidth} strokeLinecap="round">
      <Path d={bars.slice(playedCount).join('')} stroke={color} />
      <Path d={bars.slice(0, playedCount).join('')} stroke={playedColor} />
    </Svg>
  );
}
