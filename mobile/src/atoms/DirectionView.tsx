import type { ReactElement } from 'react';
import { createContext, useContext } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import type { TextDirection } from '~/services/TextDirectionSupport';

const DirectionContext = createContext<TextDirection>('ltr');

/** Whether the nearest `DirectionView` lays out from right to left. */
export function useIsRightToLeft(): boolean {
  return useContext(DirectionContext) === 'rtl';
}

/** Sets the layout direction of its children. Canvases, code and vector fields use `ltr`. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: TextDirection }): ReactElement {
  const directionProps = useServices().textDirection.getViewProps(direction);
  return (
    <DirectionContext value={direction}>
      <View {...props} {...directionProps} style={[directionProps.style, style]} />
    </DirectionContext>
  );
}
