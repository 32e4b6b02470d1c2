import { useEffect, useEffectEvent } from 'react';

/** Registers a listener that is called when the picture is out of date. Returns the function that unsubscribes. */
export type SubscribeToInvalidation = (listener: () => void) => () => void;

/**
 * Calls `runFrame` on the next animation frame after `content` changes or `subscribe` fires, and
 * again for as long as it returns true. It does no work while nothing changes.
 */
export function useFrameLoop(
  content: unknown,
  subscribe: SubscribeToInvalidation | undefined,
  runFrame: () => boolean,
): void {
  const runLatestFrame = useEffectEvent(runFrame);
  useEffect(() => {
    let frameRequest: number | null = null;
    function requestFrame(): void {
      frameRequest ??= requestAnimationFrame(() => {
        frameRequest = null;
        if (runLatestFrame()) requestFrame();
      });
    }
    requestFrame();
    const unsubscribe = subscribe?.(requestFrame);
    return () => {
      unsubscribe?.();
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    };
  }, [content, subscribe]);
}
