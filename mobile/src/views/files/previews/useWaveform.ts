import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/contexts/ServicesContext';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { useAssetFiles } from './useAssetFiles';

const BAR_COUNT = 60;
const MAX_PEAK_BYTE = 255;

/** Returns peaks from 0 to 1. Each sound is decoded once, and its peaks are cached as bytes. */
export function useWaveform(
  sound: AssetOfType<'sound'>,
  isEnabled = true,
): UseQueryResult<number[]> {
  const { fileSystem } = useServices();
  const { cache, readBytes } = useAssetFiles();
  const runWorkerTask = useWorkerTasks();
  async function computePeakBytes(): Promise<Uint8Array> {
    const peaks = await runWorkerTask('computeWaveform', {
      bytes: await readBytes(sound),
      barCount: BAR_COUNT,
    });
    return Uint8Array.from(peaks, (peak) => peak * MAX_PEAK_BYTE);
  }
  return useQuery({
    queryKey: ['waveform', sound.contentHash],
    async queryFn() {
      const path = await cache.ensureFile(`${sound.contentHash}.peaks`, computePeakBytes);
      return Array.from(await fileSystem.readBytes(path), (byte) => byte / MAX_PEAK_BYTE);
    },
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
