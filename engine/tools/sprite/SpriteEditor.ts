import { createStore } from 'zustand/vanilla';

import { PointerController } from '../../editor/input/PointerController';
import type { Pinch } from '../../editor/input/pointerTool';
import type { ViewportSize } from '../../editor/viewport/Projection';
import type { Vector2 } from '../../project/primitives';
import { clamp } from '../../runtime/vectorMath';
import type { DocumentHistory } from '../DocumentHistory';
import type { SpriteDocument } from './spriteDocument';
import { createSpritePointerTool } from './spritePointerTool';

export const PIXEL_TOOLS = ['pencil', 'eraser', 'fill', 'line', 'shift', 'picker'] as const;
export type PixelTool = (typeof PIXEL_TOOLS)[number];

export interface SpriteEditorState {
  tool: PixelTool;
  /** An undo can leave these two past the end. `SpriteEditor` has the clamped values. */
  colorIndex: number;
  frameIndex: number;
  /** While set, each stroke is repeated on the other side of the vertical centre line. */
  isMirrored: boolean;
  showsOnionSkin: boolean;
  viewportSize: ViewportSize;
  /** At 1 the frame fits the viewport. */
  zoom: number;
  /** From the viewport's centre to the frame's centre, in dp. */
  panOffset: Vector2;
}

/** Where the frame appears in the viewport, in dp. */
export interface FrameLayout {
  left: number;
  top: number;
  cellSize: number;
}

const FRAME_MARGIN = 12;
const MAX_ZOOM = 8;

/** Everything behind the sprite editor's canvas, with no user interface. */
export class SpriteEditor {
  readonly state = createStore<SpriteEditorState>(() => ({
    tool: 'pencil',
    colorIndex: 0,
    frameIndex: 0,
    isMirrored: false,
    showsOnionSkin: true,
    viewportSize: { width: 0, height: 0 },
    zoom: 1,
    panOffset: { x: 0, y: 0 },
  }));
  readonly pointers = new PointerController(
    () => createSpritePointerTool(this),
    (pinch) => this.applyPinch(pinch),
  );

  constructor(readonly history: DocumentHistory<SpriteDocument>) {}

  get frameIndex(): number {
    return Math.min(this.state.getState().frameIndex, this.history.document.frames.length - 1);
  }

  get colorIndex(): number {
    return Math.min(this.state.getState().colorIndex, this.history.document.palette.length - 1);
  }

  get frame(): string {
    return this.history.document.frames[this.frameIndex];
  }

  get layout(): FrameLayout {
    const { viewportSize, zoom, panOffset } = this.state.getState();
    const side = this.fittedSide * zoom;
    return {
      left: (viewportSize.width - side) / 2 + panOffset.x,
      top: (viewportSize.height - side) / 2 + panOffset.y,
      cellSize: side / this.history.document.size,
    };
  }

  /** Calls `listener` when anything that the canvas shows changes. */
  subscribe = (listener: () => void): (() => void) => {
    const unsubscribers = [this.state.subscribe(listener), this.history.state.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  getCell({ x, y }: Vector2): Vector2 {
    const { left, top, cellSize } = this.layout;
    return { x: Math.floor((x - left) / cellSize), y: Math.floor((y - top) / cellSize) };
  }

  /** Returns the document with `frame` in place of the current frame. */
  mergeFrame(frame: string): SpriteDocument {
    const { document } = this.history;
    return {
      ...document,
      frames: document.frames.map((other, index) => (index === this.frameIndex ? frame : other)),
    };
  }

  /** Choosing a colour also leaves a tool that paints none. */
  selectColor(colorIndex: number): void {
    this.state.setState(({ tool }) => ({
      colorIndex,
      tool: tool === 'fill' || tool === 'line' ? tool : 'pencil',
    }));
  }

  private get fittedSide(): number {
    const { width, height } = this.state.getState().viewportSize;
    return Math.max(Math.min(width, height) - 2 * FRAME_MARGIN, 1);
  }

  private applyPinch({ from, to, zoomFactor }: Pinch): void {
    const previous = this.state.getState();
    const zoom = clamp(previous.zoom * zoomFactor, 1, MAX_ZOOM);
    // The frame can move only as far as zooming has enlarged it, so it never leaves the viewport.
    const maxOffset = (this.fittedSide * (zoom - 1)) / 2;
    const getOffset = (axis: 'x' | 'y', center: number): number =>
      clamp(
        to[axis] -
          center +
          ((center + previous.panOffset[axis] - from[axis]) * zoom) / previous.zoom,
        -maxOffset,
        maxOffset,
      );
    const { width, height } = previous.viewportSize;
    this.state.setState({
      zoom,
      panOffset: { x: getOffset('x', width / 2), y: getOffset('y', height / 2) },
    });
  }
}
