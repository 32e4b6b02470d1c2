import type { VariableRecord } from '../../project/records/variable';
import type { WidgetDescription } from '../../ui/edits/widgetEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import type { WidgetProps } from '../../catalog/elements/widget';
import type { GameBuilder, NameKey } from '../GameBuilder';

export interface Counter {
  nameKey: NameKey;
  variable: VariableRecord;
  icon: Partial<WidgetProps>;
  /** The panel is as wide as a value with this many digits needs. 2 by default. */
  digitCount?: number;
}

const DIGIT_WIDTH = 32;

export const HEART_ICON = { icon: 'heart', tint: '#FF5470' } as const;
export const STAR_ICON = { icon: 'star', tint: '#FFC933' } as const;

/** Adds a row of icons with numbers to the top left corner. */
export function addCounters(builder: GameBuilder, sceneId: string, counters: Counter[]): void {
  const describeCounter = ({
    nameKey,
    variable,
    icon,
    digitCount = 2,
  }: Counter): WidgetDescription => ({
    name: builder.getName(nameKey),
    props: {
      widget: 'panel',
      layout: 'row',
      size: { x: 120 + digitCount * DIGIT_WIDTH, y: 96 },
      padding: 22,
      gap: 12,
    },
    children: [
      {
        name: builder.getName('icon'),
        props: { widget: 'image', size: { x: 56, y: 56 }, ...icon },
      },
      {
        name: builder.getName('value'),
        props: {
          widget: 'text',
          text: '{value}',
          variable: variable.id,
          fill: 'width',
          size: { x: digitCount * DIGIT_WIDTH, y: 56 },
          fontSize: 46,
        },
      },
    ],
  });
  addWidget(builder.transaction, sceneId, {
    name: builder.getName('counters'),
    props: {
      widget: 'container',
      layout: 'row',
      fitsContent: true,
      anchor: 'topLeft',
      margin: { x: 40, y: 40 },
      size: { x: 520, y: 96 },
      gap: 20,
    },
    children: counters.map(describeCounter),
  });
}
