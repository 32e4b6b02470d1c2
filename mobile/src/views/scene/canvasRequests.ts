import type { CanvasRequests } from '@glowsmith/engine/editor/canvasRequests';
import { create } from 'zustand';

/** The inspector writes this store, and the scene canvas reads it. */
export const useCanvasRequests = create<CanvasRequests>(() => ({
  handleTarget: null,
  previewPose: null,
}));
