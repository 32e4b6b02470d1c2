import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { SampleWidget, WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import { describeWidgetRecord } from '@glowsmith/engine/ui/editor/widgetPreview';
import type { WidgetRecord } from '@glowsmith/engine/ui/edits/widgetEdits';
import { getInitialProps } from '@glowsmith/engine/ui/edits/widgetEdits';

/** In interface units. */
const SAMPLE_MARGIN = 50;
const ZERO = { x: 0, y: 0 };

/** Shows one widget, centred and as large as fits. */
export function createWidgetSample(widget: SampleWidget): WidgetSample {
  const { size = ZERO } = getInitialProps(widget.props);
  return {
    widgets: [
      {
        ...widget,
        props: { ...widget.props, anchor: 'center', offset: ZERO, margin: ZERO, fill: 'none' },
      },
    ],
    size: { x: size.x + 2 * SAMPLE_MARGIN, y: size.y + 2 * SAMPLE_MARGIN },
  };
}

export function createRecordSample(reader: ProjectReader, record: WidgetRecord): WidgetSample {
  return createWidgetSample(describeWidgetRecord(reader, record));
}
