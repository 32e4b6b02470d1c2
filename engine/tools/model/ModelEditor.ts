import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import type { EditorState } from '../../editor/editorState';
import { createEditorState } from '../../editor/editorState';
import { createBounds } from '../../editor/geometry/boxes';
import { PointerController } from '../../editor/input/PointerController';
import { applyPinch, frameBounds } from '../../editor/viewport/cameraMoves';
import type { ViewportCamera } from '../../editor/viewport/Projection';
import { Projection } from '../../editor/viewport/Projection';
import { AppError } from '../../errors/AppError';
import type { DocumentHistory } from '../DocumentHistory';
import type { PartFace } from './faceEdits';
import type { ModelDocument, Part } from './modelDocument';
import { MAX_PART_COUNT } from './modelDocument';
import { createModelPointerTool } from './modelPointerTool';
import { getPartsBounds, getShapeMesh } from './partGeometry';

export interface ModelSelection {
  /** In the order of selection. After an undo, an id may name no part. */
  partIds: readonly string[];
  /** While set, a tap selects a face instead of a part. */
  isFaceMode: boolean;
  /** A face of the first selected part. */
  faceIndex: number | null;
}

/** In dp. Framing keeps clear of the tools that float above the canvas. */
const FRAMING_MARGIN = 56;
const MAX_FRAMING_PIXELS_PER_METER = 96;
const EMPTY_MODEL_BOUNDS = createBounds({ x: 0, y: 0.5, z: 0 }, { x: 1, y: 1, z: 1 });

/** Everything behind the model maker's canvas, with no user interface. */
export class ModelEditor {
  readonly dimension = '3d';
  readonly state: StoreApi<EditorState> = createStore<EditorState>(() => ({
    ...createEditorState(this.dimension),
    gridStep: 0.25,
  }));
  readonly selection = createStore<ModelSelection>(() => ({
    partIds: [],
    isFaceMode: false,
    faceIndex: null,
  }));
  readonly pointers = new PointerController(
    () => createModelPointerTool(this),
    (pinch) => this.state.setState({ camera: applyPinch(this.projection, pinch) }),
  );

  constructor(readonly history: DocumentHistory<ModelDocument>) {}

  get parts(): readonly Part[] {
    return this.history.document.parts;
  }

  get projection(): Projection {
    const { camera, viewportSize } = this.state.getState();
    return new Projection(camera, viewportSize);
  }

  /** Calls `listener` when anything that the canvas shows changes. */
  subscribe = (listener: () => void): (() => void) => {
    const unsubscribers = [this.state, this.selection, this.history.state].map((store) =>
      store.subscribe(listener),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  listSelectedParts(): Part[] {
    return this.selection
      .getState()
      .partIds.flatMap((partId) => this.parts.find(({ id }) => id === partId) ?? []);
  }

  findSelectedFace(): PartFace | null {
    const { faceIndex } = this.selection.getState();
    const part = this.listSelectedParts().at(0);
    return part && faceIndex !== null && faceIndex < getShapeMesh(part.shape).faces.length
      ? { part, faceIndex }
      : null;
  }

  /** Lists the parts of the group of `part`, or `part` alone. */
  listGroupParts(part: Part): Part[] {
    return part.groupId === null
      ? [part]
      : this.parts.filter(({ groupId }) => groupId === part.groupId);
  }

  selectParts(parts: readonly Part[]): void {
    this.selection.setState({
      partIds: parts.map(({ id }) => id),
      isFaceMode: false,
      faceIndex: null,
    });
  }

  /** Selects the group of `part`. While multi-selecting, adds it to the selection or removes it. */
  pickPart(part: Part): void {
    const groupParts = this.listGroupParts(part);
    const selectedParts = this.state.getState().isMultiSelecting ? this.listSelectedParts() : [];
    const otherParts = selectedParts.filter((other) => !groupParts.includes(other));
    this.selectParts(selectedParts.includes(part) ? otherParts : [...otherParts, ...groupParts]);
  }

  setParts(parts: Part[]): void {
    if (parts.length > MAX_PART_COUNT)
      throw new AppError('tools.tooManyParts', { limit: MAX_PART_COUNT });
    this.history.setDocument({ parts });
  }

  /** Returns the parts, with each that has the id of one of `replacements` replaced. */
  mergeParts(replacements: readonly Part[]): Part[] {
    return this.parts.map((part) => replacements.find(({ id }) => id === part.id) ?? part);
  }

  /** Returns the camera that shows the whole model, from the direction of `camera`. */
  getFramingCamera(camera: ViewportCamera = this.projection.camera): ViewportCamera {
    const { size } = this.projection;
    const bounds = this.parts.length > 0 ? getPartsBounds(this.parts) : EMPTY_MODEL_BOUNDS;
    const area = {
      left: FRAMING_MARGIN,
      top: FRAMING_MARGIN,
      right: size.width - FRAMING_MARGIN,
      bottom: size.height - FRAMING_MARGIN,
    };
    return frameBounds(new Projection(camera, size), bounds, area, MAX_FRAMING_PIXELS_PER_METER);
  }
}
