import type { EditorState } from '@glowsmith/engine/editor/editorState';
import { createEditorState } from '@glowsmith/engine/editor/editorState';
import {
  getOpeningCamera,
  getRecenteredCamera,
} from '@glowsmith/engine/editor/commands/viewCommands';
import { getRectangleCenter } from '@glowsmith/engine/editor/geometry/screenPoints';
import { loadSceneIndex } from '@glowsmith/engine/editor/scene/loadSceneIndex';
import { SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { createDefaultCamera } from '@glowsmith/engine/editor/viewport/cameraMoves';
import type { ViewportCamera, ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { ElementClipboard } from '@glowsmith/engine/project/edits/clipboardEdits';
import { use, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { SheetDetent } from '~/components/overlays/sheetDetents';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { loadProjectTextures } from '~/graphics/skia/loadProjectTextures';
import type { TextureCache } from '~/graphics/skia/TextureCache';
import type { OpenProject } from '~/state/openProject';

import { useCanvasRequests } from './canvasRequests';

export type AddPage = 'elements' | 'assets' | 'prefabs';

export interface WorkspaceState {
  /** The editor of the open scene or prefab. */
  editor: SceneEditor;
  clipboard: ElementClipboard | null;
  panelTab: 'inspector' | 'hierarchy';
  /** Null until the user sizes the sheet. Until then it opens for a selection. */
  chosenDetent: SheetDetent | null;
  /** The Add sheet reopens on this page, so that placing many prefabs takes two taps each. */
  addPage: AddPage;
  isNudging: boolean;
  collapsedIds: ReadonlySet<string>;
  hierarchyQuery: string;
}

/** The scene editor's state for one open project. It outlives the Scene tab and any layout. */
export class SceneWorkspace {
  readonly state: StoreApi<WorkspaceState>;
  private readonly editorState: StoreApi<EditorState>;
  private readonly camerasByContainerId = new Map<string, ViewportCamera>();
  private needsOpeningCamera = true;
  private isIndexLoaded = true;

  constructor(
    private readonly project: OpenProject,
    readonly textures: TextureCache,
    index: SceneIndex,
  ) {
    this.editorState = createStore(() =>
      createEditorState(project.session.store.getProject().dimension),
    );
    this.state = createStore<WorkspaceState>(() => ({
      editor: this.createEditor(index),
      clipboard: null,
      panelTab: 'inspector',
      chosenDetent: null,
      addPage: 'elements',
      isNudging: false,
      collapsedIds: new Set(),
      hierarchyQuery: '',
    }));
    project.editorStore.subscribe(({ containerId }, previous) => {
      if (containerId !== previous.containerId) void this.switchContainer(containerId);
    });
  }

  get editor(): SceneEditor {
    return this.state.getState().editor;
  }

  /** A rotation or another layout keeps the centre of the view. A sheet that only changes height moves nothing. */
  setViewport(viewportSize: ViewportSize, coveredHeight: number): void {
    const previous = this.editorState.getState();
    const isRearranged =
      !shallow(previous.viewportSize, viewportSize) ||
      previous.coveredHeight > 0 !== coveredHeight > 0;
    const center = this.editor.projection.unprojectPoint(
      getRectangleCenter(this.editor.visibleArea),
    );
    this.editorState.setState({ viewportSize, coveredHeight });
    if (isRearranged)
      this.editorState.setState({
        camera: getRecenteredCamera(this.editor, this.editor.projection.projectPoint(center)),
      });
    this.applyOpeningCamera();
  }

  private createEditor(loadedIndex?: SceneIndex): SceneEditor {
    const { session, editorStore } = this.project;
    const { containerId } = editorStore.getState();
    return new SceneEditor({
      store: session.store,
      history: session.history,
      containerId,
      index: loadedIndex?.containerId === containerId ? loadedIndex : undefined,
      state: this.editorState,
      requests: useCanvasRequests,
      measureLine: this.textures.textRasterizer.measureLine,
      selection: {
        getIds: () => editorStore.getState().selectedElementIds,
        setIds: (ids) => editorStore.getState().selectElements(ids),
        subscribe: (listener) =>
          editorStore.subscribe((state, previous) => {
            if (state.selectedElementIds !== previous.selectedElementIds) listener();
          }),
      },
    });
  }

  /** While the index loads, the canvas shows the previous scene or prefab, or nothing if that was deleted. */
  private async switchContainer(containerId: string): Promise<void> {
    const { store, containerId: previousId } = this.editor;
    if (this.isShowing(containerId)) return;
    const { measureLine } = this.textures.textRasterizer;
    if (!store.findRecord('scene', previousId) && !store.findRecord('prefab', previousId))
      this.replaceEditor(SceneIndex.createEmpty(store, containerId, measureLine), false);
    const index = await loadSceneIndex(store, containerId, measureLine);
    const isRequested = this.project.editorStore.getState().containerId === containerId;
    if (isRequested && !this.isShowing(containerId)) this.replaceEditor(index, true);
  }

  private isShowing(containerId: string): boolean {
    return this.isIndexLoaded && this.editor.containerId === containerId;
  }

  private replaceEditor(index: SceneIndex, isIndexLoaded: boolean): void {
    if (!this.needsOpeningCamera)
      this.camerasByContainerId.set(this.editor.containerId, this.editorState.getState().camera);
    this.isIndexLoaded = isIndexLoaded;
    this.editor.dispose();
    const editor = this.createEditor(index);
    const camera = this.camerasByContainerId.get(editor.containerId);
    this.needsOpeningCamera = !camera;
    this.editorState.setState({
      camera: camera ?? createDefaultCamera(editor.dimension),
      isMultiSelecting: false,
    });
    this.state.setState({ editor, hierarchyQuery: '' });
    const { store, selection, containerId } = editor;
    // An element of the previous scene may have been tapped while the index loaded.
    const selectedIds = selection
      .getIds()
      .filter((id) => store.findRecord('element', id)?.containerId === containerId);
    const selectsRoots = selectedIds.length === 0 && store.findRecord('prefab', containerId);
    selection.setIds(selectsRoots ? store.listChildIds(containerId) : selectedIds);
    this.applyOpeningCamera();
  }

  /** Framing needs the viewport's size, which a layout pass gives, and the loaded index. */
  private applyOpeningCamera(): void {
    const hasViewport = this.editorState.getState().viewportSize.width > 0;
    if (!this.needsOpeningCamera || !hasViewport || !this.isIndexLoaded) return;
    this.needsOpeningCamera = false;
    this.editorState.setState({ camera: getOpeningCamera(this.editor) });
  }
}

const workspacesByProject = new WeakMap<OpenProject, Promise<SceneWorkspace>>();
const loadedWorkspaces = new WeakMap<OpenProject, SceneWorkspace>();

async function createWorkspace(project: OpenProject): Promise<SceneWorkspace> {
  const textures = await loadProjectTextures(project.session);
  const index = await loadSceneIndex(
    project.session.store,
    project.editorStore.getState().containerId,
    textures.textRasterizer.measureLine,
  );
  const workspace = new SceneWorkspace(project, textures, index);
  loadedWorkspaces.set(project, workspace);
  return workspace;
}

/** Creates the project's workspace on first use, once the game fonts, which size text elements, have loaded. */
export function loadSceneWorkspace(project: OpenProject): Promise<SceneWorkspace> {
  const workspace = workspacesByProject.get(project) ?? createWorkspace(project);
  workspacesByProject.set(project, workspace);
  return workspace;
}

/** Starts to load the workspace, and returns whether that has succeeded or failed. */
export function useIsWorkspaceSettled(): boolean {
  const project = useCurrentProject();
  const [isSettled, setIsSettled] = useState(loadedWorkspaces.has(project));
  useEffect(() => {
    const markSettled = (): void => setIsSettled(true);
    loadSceneWorkspace(project).then(markSettled, markSettled);
  }, [project]);
  return isSettled;
}

/** Suspends until the workspace has loaded, and throws if it failed to. */
export function useSceneWorkspace(): SceneWorkspace {
  const project = useCurrentProject();
  return loadedWorkspaces.get(project) ?? use(loadSceneWorkspace(project));
}

export function useWorkspaceState<Selection>(
  selector: (state: WorkspaceState) => Selection,
): Selection {
  return useStore(useSceneWorkspace().state, selector);
}

export function useSceneEditor(): SceneEditor {
  return useWorkspaceState((state) => state.editor);
}
