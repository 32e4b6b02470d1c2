import type { StyleProp, ViewStyle } from 'react-native';

/** expo-gl's subset of WebGL2. A frame appears only after `endFrameEXP`. */
export type GlContext = WebGL2RenderingContext & { endFrameEXP(): void };

export interface GlViewProps {
  style?: StyleProp<ViewStyle>;
  /** The drawing buffer keeps its first size: change the view's `key` when its size changes. */
  onContextCreate(context: GlContext): void;
}
