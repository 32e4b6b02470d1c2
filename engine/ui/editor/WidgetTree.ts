import type { ChangeSet } from '../../project/changeSet';
import { listTopmostElements } from '../../project/edits/hierarchyEdits';
import { listAncestors } from '../../project/elementTree';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AnyRecord } from '../../project/records/recordTypes';
import { getBoundProps } from '../boundProps';
import type { WidgetRecord } from '../edits/widgetEdits';
import type { InterfaceScreen } from '../layout/interfaceScreen';
import { createRootNode, layOutWidgets } from '../layout/layOutWidgets';
import { WidgetNode } from '../WidgetNode';

/** A widget as the editor shows it: with the initial value of its variable. */
export class EditorWidget extends WidgetNode {
  constructor(
    reader: ProjectReader,
    readonly record: WidgetRecord,
  ) {
    super(record.props);
    this.layer = record.layer;
    this.boundValue = reader.findRecord('variable', record.props.variable)?.initial;
    if (this.boundValue !== undefined)
      this.props = { ...record.props, ...getBoundProps(record.props.widget, this.boundValue) };
  }
}

export function isWidgetRecord(record: AnyRecord | null | undefined): record is WidgetRecord {
  return record?.recordType === 'element' && record.kind === 'ui';
}

/** Scrolls each container around `node` so that `node` is in its middle. */
function scrollIntoView(node: WidgetNode): void {
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) {
    const { y, height } = ancestor.frame;
    const isOutside = node.frame.y < y || node.frame.y + node.frame.height > y + height;
    if (isOutside) ancestor.scrollOffset = node.frame.y + node.frame.height / 2 - y - height / 2;
  }
}

/** The laid-out widgets of a scene or prefab. An update costs in proportion to the widgets, not to the scene. */
export class WidgetTree {
  root = createRootNode();
  readonly widgetsById = new Map<string, EditorWidget>();
  private readonly widgetIds: Set<string>;

  constructor(
    private readonly reader: ProjectReader,
    private readonly containerId: string,
  ) {
    this.widgetIds = new Set(
      reader
        .listInContainer('element', containerId)
        .filter(isWidgetRecord)
        .map(({ id }) => id),
    );
  }

  applyChanges(changes: ChangeSet): void {
    for (const { id, after } of changes) {
      if (isWidgetRecord(after) && after.containerId === this.containerId) this.widgetIds.add(id);
      else this.widgetIds.delete(id);
    }
  }

  /** A hidden widget is shown while it or a descendant is selected, so that it can be edited. */
  layOut(screen: InterfaceScreen, selectedIds: readonly string[] = []): void {
    const { reader } = this;
    const selectedElements = selectedIds.flatMap((id) => reader.findRecord('element', id) ?? []);
    const revealedIds = new Set(
      selectedElements
        .flatMap((element) => [element, ...listAncestors(reader, element)])
        .map(({ id }) => id),
    );
    this.widgetsById.clear();
    this.root = createRootNode();
    this.root.setChildren(
      this.createWidgets(listTopmostElements(reader, [...this.widgetIds]), revealedIds),
    );
    layOutWidgets(this.root, screen);
    const selectedWidget = this.widgetsById.get(selectedIds[0]);
    if (!selectedWidget) return;
    scrollIntoView(selectedWidget);
    layOutWidgets(this.root, screen);
  }

  private createWidgets(
    records: readonly AnyRecord[],
    revealedIds: ReadonlySet<string>,
  ): EditorWidget[] {
    return records.filter(isWidgetRecord).map((record) => {
      const widget = new EditorWidget(this.reader, record);
      const childRecords = this.reader
        .listChildIds(record.id)
        .map((id) => this.reader.getRecord('element', id));
      widget.isVisible = record.visible || revealedIds.has(record.id);
      widget.setChildren(this.createWidgets(childRecords, revealedIds));
      this.widgetsById.set(record.id, widget);
      return widget;
    });
  }
}
