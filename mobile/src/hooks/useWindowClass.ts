import { useWindowDimensions } from 'react-native';

/** Material's boundaries between compact and medium windows, in dp. */
const MIN_TABLET_SIDE = 600;
const MIN_TALL_HEIGHT = 480;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

/** True on a phone in portrait, and in a narrow split view. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_TABLET_SIDE;
}

/** True on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
