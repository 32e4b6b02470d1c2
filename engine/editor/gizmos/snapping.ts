export const GRID_STEPS = [0.1, 0.25, 0.5, 1, 2] as const;

/** The increments to which a drag rounds its result. */
export interface SnapSteps {
  meters: number;
  degrees: number;
  scaleFactor: number;
}

/** Without snapping, values are still rounded, to less than a finger can aim at. */
export function getSnapSteps(gridStep: number | null, pixelsPerMeter: number): SnapSteps {
  return gridStep === null
    ? { meters: pixelsPerMeter > 150 ? 0.001 : 0.01, degrees: 0.5, scaleFactor: 0.01 }
    : { meters: gridStep, degrees: 15, scaleFactor: 0.25 };
}

export function snapValue(value: number, step: number): number {
  return Math.round(value / step) * step;
}
