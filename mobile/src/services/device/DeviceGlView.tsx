import { GLView } from 'expo-gl';
import type { ReactElement } from 'react';

import type { GlViewProps } from '../GlView';

export function DeviceGlView({ style, onContextCreate }: GlViewProps): ReactElement {
  return <GLView style={style} onContextCreate={onContextCreate} />;
}
