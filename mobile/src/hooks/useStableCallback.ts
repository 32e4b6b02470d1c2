import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function that keeps its identity and calls the `callback` of the last committed render,
 * so that passing it does not render a memoized child again. Do not call it during a render.
 */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
