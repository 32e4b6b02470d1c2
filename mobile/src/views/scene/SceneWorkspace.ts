import type { EditorState } from '@glowsmith/engine/editor/editorState';
import { createEditorState } from '@glowsmith/engine/editor/editorState';
import {
  getOpeningCamera,
  getRecenteredCamera,
} from '@glowsmith/engine/editor/commands/viewCommands';
import { getRectangleCenter } from '@glowsmith/engine/editor/geometry/screenPoints';
import { loadSceneIndex } from '@glowsmith/engine/editor/scene/loadSceneIndex';
import type { SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { createDefaultCamera } from '@glowsmith/engine/editor/viewport/cameraMoves';
import type { ViewportCamera, ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { ElementClipboard } from '@glowsmith/engine/project/edits/clipboardEdits';
import { use } from 'react';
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

  /** The previous scene or prefab stays on the canvas while the index loads, unless it was deleted. */
  private async switchContainer(containerId: string): Promise<void> {
    const { store, containerId: previousId } = this.editor;
    if (containerId === previousId) return;
    if (!store.findRecord('scene', previousId) && !store.findRecord('prefab', previousId))
      return this.replaceEditor();
    const index = await loadSceneIndex(
      store,
      containerId,
      this.textures.textRasterizer.measureLine,
    );
    const isRequested = this.project.editorStore.getState().containerId === containerId;
    if (isRequested && this.editor.containerId !== containerId) this.replaceEditor(index);
  }

  private replaceEditor(index?: SceneIndex): void {
    if (!this.needsOpeningCamera)
      this.camerasByContainerId.set(this.editor.containerId, this.editorState.getState().camera);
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

  /** Framing needs the viewport's size, which a layout pass gives. */
  private applyOpeningCamera(): void {
    if (!this.needsOpeningCamera || this.editorState.getState().viewportSize.width === 0) return;
    this.needsOpeningCamera = false;
    this.editorState.setState({ camera: getOpeningCamera(this.editor) });
  }
}

async function createWorkspace(project: OpenProject): Promise<SceneWorkspace> {
  const textures = await loadProjectTextures(project.session);
  const index = await loadSceneIndex(
    project.session.store,
    project.editorStore.getState().containerId,
    textures.textRasterizer.measureLine,
  );
  return new SceneWorkspace(project, textures, index);
}

const workspacesByProject = new WeakMap<OpenProject, Promise<SceneWorkspace>>();

/** Creates the project's workspace on first use, once the game fonts, which size text elements, have loaded. */
export function loadSceneWorkspace(project: OpenProject): Promise<SceneWorkspace> {
  const workspace = workspacesByProject.get(project) ?? createWorkspace(project);
  workspacesByProject.set(project, workspace);
  return workspace;
}

/** Suspends until the workspace has loaded. */
export function useSceneWorkspace(): SceneWorkspace {
  return use(loadSceneWorkspace(useCurrentProject()));
}

export function useWorkspaceState<Selection>(
  selector: (state: WorkspaceState) => Selection,
): Selection {
  return useStore(useSceneWorkspace().state, selector);
}

export function useSceneEditor(): SceneEditor {
  return useWorkspaceState((state) => state.editor);
}
