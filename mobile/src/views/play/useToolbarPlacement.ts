import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { usePlayTestState } from './PlayTestContext';
import type { HandleOffset } from './toolbarPlacement';
import { findHandleOffset, hasRoomForFrameRate } from './toolbarPlacement';

interface ToolbarPlacement {
  /** Null while the toolbar's buttons cover no widget of the running game. */
  handleOffset: HandleOffset | null;
  showsFrameRate: boolean;
}

export function useToolbarPlacement(): ToolbarPlacement {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = { x: left, y: top, width: width - left - right, height: height - top - bottom };
  const handleOffset = usePlayTestState(
    useShallow(({ phase, widgetFrames }) =>
      phase === 'running' ? findHandleOffset(safeArea, widgetFrames) : null,
    ),
  );
  const showsFrameRate = usePlayTestState(({ widgetFrames }) =>
    hasRoomForFrameRate(safeArea, widgetFrames),
  );
  return { handleOffset, showsFrameRate };
}
