import { useEffect, useRef, useState } from 'react';

import type { TransferOptions } from '~/services/server/ServerClient';

export interface Transfer {
  /** Null while nothing is being transferred. */
  progress: number | null;
  runTransfer<Result>(run: (options: TransferOptions) => Promise<Result>): Promise<Result>;
  cancelTransfer(): void;
}

/** Tracks one upload or download. Leaving the screen cancels it. */
export function useTransfer(): Transfer {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    progress,
    async runTransfer(run) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      try {
        // A throttled progress event can arrive after the transfer has ended.
        return await run({
          signal: controller.signal,
          onProgress: (value) => setProgress((current) => (current === null ? null : value)),
        });
      } finally {
        setProgress(null);
      }
    },
    cancelTransfer: () => controllerRef.current?.abort(),
  };
}
