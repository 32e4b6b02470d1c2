import EventEmitter from 'eventemitter3';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import type { LineMeasurer } from '../math/textMetrics';
import type { ChangeSet } from '../project/changeSet';
import { listTopmostElements } from '../project/edits/hierarchyEdits';
import type { Dimension } from '../project/primitives';
import type { ProjectHistory } from '../project/ProjectHistory';
import type { ProjectStore } from '../project/ProjectStore';
import type { CanvasRequests } from './canvasRequests';
import type { EditorState } from './editorState';
import { createEditorState } from './editorState';
import type { ScreenRectangle } from './geometry/screenPoints';
import type { SnapSteps } from './gizmos/snapping';
import { getSnapSteps } from './gizmos/snapping';
import { PointerController } from './input/PointerController';
import type { ModelRaycaster } from './scene/raycastSurface';
import type { SceneEntry } from './scene/SceneIndex';
import { SceneIndex } from './scene/SceneIndex';
import { createActiveTool } from './tools/createActiveTool';
import { applyPinch } from './viewport/cameraMoves';
import { Projection } from './viewport/Projection';

/** The selection belongs to the caller, because other views share it. */
export interface Selection {
  getIds(): readonly string[];
  setIds(ids: readonly string[]): void;
  subscribe(listener: () => void): () => void;
}

export interface SceneEditorOptions {
  store: ProjectStore;
  history: ProjectHistory;
  /** The scene or prefab that is edited. */
  containerId: string;
  selection: Selection;
  requests?: StoreApi<CanvasRequests>;
  state?: StoreApi<EditorState>;
  measureLine?: LineMeasurer;
  /** From `loadSceneIndex`. Without it, the constructor builds one. */
  index?: SceneIndex;
}

interface SceneEditorEvents {
  /** `updatedIds` names the index entries that were added, replaced or removed. */
  sceneChange: (updatedIds: ReadonlySet<string>, changes: ChangeSet) => void;
  /** Something that the canvas shows has changed. */
  invalidate: () => void;
  /** An element was added at the centre of the visible area, and selected. */
  add: () => void;
  /** A long press selected an element, and its menu should open. */
  contextMenu: () => void;
  /** The edit that a drag applies on release was refused, and changed nothing. */
  editError: (error: unknown) => void;
}

/** In dp. Framing keeps clear of the viewport's edges and of the tools that float at its top and bottom. */
const FRAMING_MARGIN = 20;
const TOOLBAR_HEIGHT = 68;

/** Everything behind one scene canvas, with no user interface: a view forwards pointer events and draws. */
export class SceneEditor {
  readonly store: ProjectStore;
  readonly history: ProjectHistory;
  readonly containerId: string;
  readonly selection: Selection;
  readonly requests: StoreApi<CanvasRequests>;
  readonly state: StoreApi<EditorState>;
  readonly dimension: Dimension;
  readonly index: SceneIndex;
  readonly events = new EventEmitter<SceneEditorEvents>();
  readonly pointers = new PointerController(
    () => createActiveTool(this),
    (pinch) => this.state.setState({ camera: applyPinch(this.projection, pinch) }),
  );
  raycastModel: ModelRaycaster | undefined;
  private cachedProjection: Projection | undefined;
  private readonly unsubscribers: (() => void)[];

  constructor(options: SceneEditorOptions) {
    this.store = options.store;
    this.history = options.history;
    this.containerId = options.containerId;
    this.selection = options.selection;
    this.dimension = this.store.getProject().dimension;
    this.requests =
      options.requests ??
      createStore<CanvasRequests>(() => ({ handleTarget: null, previewPose: null }));
    this.state = options.state ?? createStore(() => createEditorState(this.dimension));
    this.index = options.index ?? new SceneIndex(this.store, this.containerId, options.measureLine);
    this.unsubscribers = [
      this.store.subscribe((changes) =>
        this.emitSceneChange(this.index.applyChanges(changes), changes),
      ),
      this.state.subscribe(() => this.events.emit('invalidate')),
      this.history.subscribe(() => this.events.emit('invalidate')),
      this.selection.subscribe(() => this.clearRequests()),
      this.requests.subscribe((requests, previous) => {
        if (requests.handleTarget !== previous.handleTarget)
          this.state.setState({ activePointIndex: null });
        if (requests.previewPose !== previous.previewPose)
          this.emitSceneChange(this.index.setPose(requests.previewPose), []);
        this.events.emit('invalidate');
      }),
    ];
  }

  get projection(): Projection {
    const { camera, viewportSize } = this.state.getState();
    if (this.cachedProjection?.camera !== camera || this.cachedProjection.size !== viewportSize) {
      this.cachedProjection = new Projection(camera, viewportSize);
    }
    return this.cachedProjection;
  }

  /** The part of the viewport that no panel or toolbar covers. */
  get visibleArea(): ScreenRectangle {
    const { viewportSize, coveredHeight } = this.state.getState();
    const right = Math.max(viewportSize.width - FRAMING_MARGIN, FRAMING_MARGIN + 1);
    const bottom = Math.max(
      viewportSize.height - coveredHeight - TOOLBAR_HEIGHT,
      TOOLBAR_HEIGHT + 1,
    );
    return { left: FRAMING_MARGIN, top: TOOLBAR_HEIGHT, right, bottom };
  }

  get snapSteps(): SnapSteps {
    const { isSnapping, gridStep, camera } = this.state.getState();
    return getSnapSteps(isSnapping ? gridStep : null, camera.pixelsPerMeter);
  }

  /** Lists the selected elements that have no selected ancestor, in tree order. */
  listSelectedRoots(): SceneEntry[] {
    return this.index.listEntries(
      listTopmostElements(this.store, this.selection.getIds()).map(({ id }) => id),
    );
  }

  /** Without one, a model is picked by its box. */
  setModelRaycaster(raycastModel: ModelRaycaster): void {
    this.raycastModel = raycastModel;
  }

  dispose(): void {
    this.pointers.cancelPointers();
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.events.removeAllListeners();
    this.clearRequests();
  }

  private clearRequests(): void {
    this.requests.setState({ handleTarget: null, previewPose: null });
  }

  private emitSceneChange(updatedIds: ReadonlySet<string>, changes: ChangeSet): void {
    this.events.emit('sceneChange', updatedIds, changes);
    this.events.emit('invalidate');
  }
}
