import type { TextStyle, ViewProps } from 'react-native';

export type TextDirection = 'ltr' | 'rtl';

/** How the renderer switches direction without the restart that `I18nManager` needs. */
export interface TextDirectionSupport {
  /** Returns the props of a View that lays out its descendants in `direction`. */
  getViewProps(direction: TextDirection): ViewProps;
  /** The `textAlign` values that follow the direction of the enclosing View. */
  textAlign: Record<'start' | 'end', TextStyle['textAlign']>;
}
