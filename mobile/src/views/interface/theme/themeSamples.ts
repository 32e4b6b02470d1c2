import type { WidgetProps } from '@glowsmith/engine/catalog/elements/widget';
import type { ThemeSurface } from '@glowsmith/engine/project/records/interfaceStyles';
import type { SampleWidget, WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';

import { createWidgetSample } from '../previews/samples';

export function createThemeSample(buttonText: string): WidgetSample {
  const children: SampleWidget[] = [
    {
      props: {
        widget: 'button',
        text: buttonText,
        fill: 'width',
        size: { x: 320, y: 110 },
        fontSize: 50,
      },
    },
    { props: { widget: 'slider', fill: 'width', size: { x: 320, y: 84 } } },
  ];
  return {
    ...createWidgetSample({
      props: { widget: 'panel', layout: 'column', padding: 44, size: { x: 420, y: 320 } },
      children,
    }),
    size: { x: 480, y: 380 },
  };
}

export function createFontSample(
  props: Pick<Partial<WidgetProps>, 'fontFamily' | 'font'>,
): WidgetSample {
  return createWidgetSample({
    props: {
      widget: 'text',
      text: 'Aa 12',
      textRole: 'outlined',
      fontSize: 100,
      size: { x: 320, y: 110 },
      ...props,
    },
  });
}

/** Returns a widget that shows the surface. */
export function createSurfaceSample(surface: ThemeSurface, text: string): WidgetSample {
  const isPressed = surface.endsWith('Pressed');
  switch (surface) {
    case 'panel':
      return createWidgetSample({
        props: { widget: 'panel', size: { x: 620, y: 200 } },
        children: [{ props: { widget: 'text', text } }],
      });
    case 'inset':
    case 'bar':
    case 'knob':
      return createWidgetSample({ props: { widget: 'slider' } });
    case 'control':
    case 'controlPressed':
      return createWidgetSample({
        props: { widget: 'button', variant: 'overlay', icon: 'arrowUp', size: { x: 200, y: 200 } },
        isPressed,
      });
    default:
      return createWidgetSample({
        props: {
          widget: 'button',
          text,
          variant: surface.startsWith('secondary') ? 'secondary' : 'primary',
          isDisabled: surface === 'disabled',
        },
        isPressed,
      });
  }
}
