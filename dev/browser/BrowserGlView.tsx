import type { ReactElement } from 'react';
import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { View } from 'react-native';

import type { GlViewProps } from '~/services/GlView';

import { restrictToExpoGl } from './restrictToExpoGl';

export function BrowserGlView({ style, onContextCreate }: GlViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const hasContext = useRef(false);

  function createContext({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const canvas = canvasRef.current;
    if (!canvas || hasContext.current || layout.width === 0 || layout.height === 0) return;
    canvas.width = Math.round(layout.width * devicePixelRatio);
    canvas.height = Math.round(layout.height * devicePixelRatio);
    const context = canvas.getContext('webgl2', { stencil: true });
    if (!context) throw new Error('This browser has no WebGL2');
    hasContext.current = true;
    onContextCreate(restrictToExpoGl(context));
  }

  return (
    <View style={style} onLayout={createContext}>
      <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />
    </View>
  );
}
