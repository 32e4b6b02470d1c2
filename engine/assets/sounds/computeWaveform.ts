/** Returns the peak of each of `barCount` equal intervals, as a fraction of the highest peak. */
export function computeWaveform(channels: readonly Float32Array[], barCount: number): number[] {
  const peaks = new Array<number>(barCount).fill(0);
  for (const samples of channels) {
    for (let index = 0; index < samples.length; index++) {
      const barIndex = Math.floor((index * barCount) / samples.length);
      peaks[barIndex] = Math.max(peaks[barIndex], Math.abs(samples[index]));
    }
  }
  const highestPeak = Math.max(...peaks);
  return highestPeak === 0 ? peaks : peaks.map((peak) => peak / highestPeak);
}
