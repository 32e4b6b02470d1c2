import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { usePlayTestState } from './PlayTestContext';
import type { HandleOffset } from './toolbarPlacement';
import { findHandleOffset } from './toolbarPlacement';

/** Returns null while the play toolbar covers no widget of the running game. */
export function useHandleOffset(): HandleOffset | null {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = { x: left, y: top, width: width - left - right, height: height - top - bottom };
  return usePlayTestState(
    useShallow(({ phase, widgetFrames }) =>
      phase === 'running' ? findHandleOffset(safeArea, widgetFrames) : null,
    ),
  );
}
