import type { WidgetProps, WidgetType } from '@glowsmith/engine/catalog/elements/widget';
import type { Translator } from '@glowsmith/engine/i18n/createTranslator';
import type { CatalogLabels } from '@glowsmith/engine/locales/catalog/catalogLabels';
import type { SampleWidget, WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import type { WidgetDescription } from '@glowsmith/engine/ui/edits/widgetEdits';

import type { interfaceMessages } from '~/locales/interface';

import { createWidgetSample } from '../previews/samples';

export interface WidgetPreset {
  description: WidgetDescription;
  sample: WidgetSample;
}

const CORNER_MARGIN = { x: 60, y: 60 };

/** A container draws nothing itself, so its picture shows how it would arrange some blocks. */
function listSampleBlocks(layout: WidgetProps['layout']): SampleWidget[] {
  const block = (props: Partial<WidgetProps>): SampleWidget => ({
    props: { widget: 'button', ...props },
  });
  if (layout === 'free')
    return (['topLeft', 'right', 'bottom'] as const).map((anchor) =>
      block({ anchor, size: { x: 210, y: 130 } }),
    );
  if (layout === 'scroll')
    return Array.from({ length: 6 }, () => block({ size: { x: 500, y: 120 } }));
  return Array.from({ length: layout === 'grid' ? 6 : 3 }, () => block({ fill: 'both' }));
}

/** `stickAction` is the input action that a new joystick drives. */
export function listWidgetPresets(
  labels: CatalogLabels,
  translate: Translator<typeof interfaceMessages>,
  stickAction: string,
): WidgetPreset[] {
  const getLabel = (option: string): string => labels.getOptionLabel('widget', option);
  function createPreset(
    widget: WidgetType,
    props: Partial<WidgetProps> = {},
    sampleProps: Partial<WidgetProps> = {},
    name = getLabel(widget),
  ): WidgetPreset {
    const children = widget === 'container' ? listSampleBlocks(props.layout ?? 'free') : [];
    return {
      description: { name, props: { widget, ...props } },
      sample: createWidgetSample({ props: { widget, ...props, ...sampleProps }, children }),
    };
  }
  const compact = { size: { x: 340, y: 110 } };
  return [
    createPreset('button', { text: getLabel('button') }, compact),
    createPreset(
      'text',
      { text: getLabel('text'), textRole: 'outlined' },
      { size: { x: 160, y: 80 } },
    ),
    createPreset(
      'text',
      { text: getLabel('title'), textRole: 'title', fontSize: 104, size: { x: 760, y: 160 } },
      compact,
      getLabel('title'),
    ),
    createPreset('image'),
    createPreset('panel'),
    createPreset('menu', { items: translate('sampleItems') }, { size: { x: 400, y: 320 } }),
    createPreset(
      'toggle',
      { text: translate('sampleToggle') },
      { text: '', size: { x: 160, y: 110 } },
    ),
    createPreset('slider', {}, compact),
    createPreset('textInput', { placeholder: translate('samplePlaceholder') }, compact),
    createPreset('progressBar', {}, { size: { x: 300, y: 60 } }),
    createPreset('joystick', {
      inputAction: stickAction,
      anchor: 'bottomLeft',
      margin: CORNER_MARGIN,
    }),
    createPreset('minimap', { anchor: 'topRight', margin: CORNER_MARGIN }),
    createPreset('container'),
    ...(['row', 'column', 'grid', 'scroll'] as const).map((layout) =>
      createPreset('container', { layout }, {}, getLabel(layout)),
    ),
  ];
}
