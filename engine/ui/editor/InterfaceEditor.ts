import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import type { Pinch } from '../../editor/input/pointerTool';
import type { SceneEditor } from '../../editor/SceneEditor';
import type { Orientation, Vector2 } from '../../project/primitives';
import type { ProjectHistory } from '../../project/ProjectHistory';
import type { ProjectStore } from '../../project/ProjectStore';
import { clamp } from '../../runtime/vectorMath';
import { LENGTH_KEYS } from '../layout/anchors';
import type { InterfaceScreen } from '../layout/interfaceScreen';
import { convertToScreenPixels } from '../layout/interfaceScreen';
import type { ScreenRectangle } from '../layout/rectangles';
import { createRectangle } from '../layout/rectangles';
import { getCoordinate, mapScreenAxes } from './placement';
import type { DeviceKey, PreviewDevice } from './previewDevices';
import { createDeviceScreen, getPreviewDevice } from './previewDevices';
import type { EditorWidget } from './WidgetTree';
import { WidgetTree } from './WidgetTree';

const MIN_ZOOM = 0.1;
const MAX_ZOOM = 4;

export interface InterfaceEditorState {
  deviceKey: DeviceKey;
  /** Null for the project's own. */
  orientation: Orientation | null;
  isSnapping: boolean;
  /** Whether a moved widget takes the anchor that is nearest to it. */
  picksAnchors: boolean;
}

export function createInterfaceEditorState(): StoreApi<InterfaceEditorState> {
  return createStore<InterfaceEditorState>(() => ({
    deviceKey: 'phone',
    orientation: null,
    isSnapping: true,
    picksAnchors: true,
  }));
}

/** What the overlay shows of a drag. `guides` are the lines that it has snapped to, in interface units. */
export interface DragFeedback {
  elementId: string;
  guides: Partial<Vector2>;
  dropTargetId?: string;
}

/** The widgets of a scene or prefab on a previewed device. It shares the scene editor's selection and history. */
export class InterfaceEditor {
  readonly store: ProjectStore;
  readonly history: ProjectHistory;
  readonly selection: SceneEditor['selection'];
  readonly containerId: string;
  /** The canvas position of the device's top left corner, and the canvas dp in one dp of the device. */
  camera = { x: 0, y: 0, zoom: 1 };
  /** Whether the user has panned or zoomed since the device was last framed. */
  isCameraManual = false;
  dragFeedback: DragFeedback | null = null;
  private readonly widgetTree: WidgetTree;
  private isLayoutCurrent = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    source: Pick<SceneEditor, 'store' | 'history' | 'selection' | 'containerId'>,
    readonly state: StoreApi<InterfaceEditorState>,
  ) {
    this.store = source.store;
    this.history = source.history;
    this.selection = source.selection;
    this.containerId = source.containerId;
    this.widgetTree = new WidgetTree(this.store, this.containerId);
  }

  get orientation(): Orientation {
    return this.state.getState().orientation ?? this.store.getProject().orientation;
  }

  get device(): PreviewDevice {
    return getPreviewDevice(this.state.getState().deviceKey, this.orientation);
  }

  get screen(): InterfaceScreen {
    return createDeviceScreen(this.store.getProject(), this.device);
  }

  /** Each change replaces the nodes, so a node that a drag holds keeps the state from before the drag. */
  get tree(): WidgetTree {
    if (!this.isLayoutCurrent) this.widgetTree.layOut(this.screen, this.selection.getIds());
    this.isLayoutCurrent = true;
    return this.widgetTree;
  }

  /** Follows the project, the selection and the state until the returned function is called. */
  connect(): () => void {
    const invalidateLayout = (): void => {
      this.isLayoutCurrent = false;
      this.requestRedraw();
    };
    const unsubscribers = [
      this.store.subscribe((changes) => {
        this.widgetTree.applyChanges(changes);
        invalidateLayout();
      }),
      this.selection.subscribe(invalidateLayout),
      this.state.subscribe(invalidateLayout),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Calls `listener` whenever the canvas must be drawn again. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  requestRedraw(): void {
    for (const listener of this.listeners) listener();
  }

  getWidget(elementId: string): EditorWidget {
    const widget = this.tree.widgetsById.get(elementId);
    if (!widget) throw new Error(`Container ${this.containerId} has no widget ${elementId}`);
    return widget;
  }

  /** Returns undefined unless exactly one widget is selected. */
  findSelectedWidget(): EditorWidget | undefined {
    const ids = this.selection.getIds();
    return ids.length === 1 ? this.tree.widgetsById.get(ids[0]) : undefined;
  }

  /** Returns the canvas dp in one interface unit. */
  getUnitScale(): number {
    return this.camera.zoom * this.screen.scale;
  }

  convertToCanvas(frame: ScreenRectangle): ScreenRectangle {
    const { x, y, width, height } = convertToScreenPixels(createRectangle(), this.screen, frame);
    const { camera } = this;
    return createRectangle(
      camera.x + x * camera.zoom,
      camera.y + y * camera.zoom,
      width * camera.zoom,
      height * camera.zoom,
    );
  }

  convertToUnits(point: Vector2): Vector2 {
    const origin = this.convertToCanvas(this.screen.bounds);
    return mapScreenAxes((axis) => (point[axis] - origin[axis]) / this.getUnitScale());
  }

  applyPinch(pinch: Pinch): void {
    this.isCameraManual = true;
    this.moveCamera(pinch);
  }

  private moveCamera({ from, to, zoomFactor }: Pinch): void {
    const { camera } = this;
    const zoom = clamp(camera.zoom * zoomFactor, MIN_ZOOM, MAX_ZOOM);
    this.camera = {
      ...mapScreenAxes((axis) => to[axis] - ((from[axis] - camera[axis]) * zoom) / camera.zoom),
      zoom,
    };
    this.requestRedraw();
  }

  /** Centres the device in `area` of the canvas, as large as fits but at `minZoom` at least. */
  frameDevice(area: ScreenRectangle, minZoom = MIN_ZOOM): void {
    const { device } = this;
    this.isCameraManual = false;
    const zoom = clamp(
      Math.min(area.width / device.width, area.height / device.height),
      minZoom,
      MAX_ZOOM,
    );
    this.camera = {
      ...mapScreenAxes(
        (axis) => getCoordinate(area, axis, 0.5) - (device[LENGTH_KEYS[axis]] * zoom) / 2,
      ),
      zoom,
    };
    this.requestRedraw();
  }

  /** Pans, and zooms out if it must, by the least that brings the selected widget into `area` of the canvas. */
  revealSelection(area: ScreenRectangle): void {
    const widget = this.findSelectedWidget();
    if (!widget) return;
    const frame = this.convertToCanvas(widget.frame);
    const zoomFactor = Math.min(1, area.width / frame.width, area.height / frame.height);
    const from = mapScreenAxes((axis) => getCoordinate(frame, axis, 0.5));
    const to = mapScreenAxes((axis) => {
      const halfLength = (frame[LENGTH_KEYS[axis]] * zoomFactor) / 2;
      return clamp(from[axis], area[axis] + halfLength, getCoordinate(area, axis, 1) - halfLength);
    });
    this.moveCamera({ from, to, zoomFactor });
  }
}
