import type { Bounds } from '../../math/elementBounds';
import type { Vector2 } from '../../project/primitives';
import { createBounds, getBoundsCenter, getBoundsSize, overlapsInPlane } from '../geometry/boxes';
import { addVectors, scaleVector } from '../geometry/vectors';
import { getRepeatAxes, listCopyOffsets } from './parallaxCopies';
import type { SceneEntry, SceneIndex } from './SceneIndex';
import { compareDrawOrder } from './SceneIndex';

/** How a run is composited. Additive blending matters only with light, which is applied to a layer. */
export type RunStyle = 'unlit' | 'lit' | 'litAdditive';

/** Consecutive elements in draw order, which a painter caches as one picture. */
export interface DrawRun {
  style: RunStyle;
  ids: string[];
}

const MAX_RUN_LENGTH = 64;
/** The planned region's size relative to the view's, so that a short pan needs no new plan. */
const REGION_RATIO = 2;
/** In metres. An emitter this far outside the region can still show in it. */
const EFFECT_REACH = 20;

function getRunStyle({ element }: SceneEntry): RunStyle {
  if (element.kind !== 'sprite') return element.kind === 'tilemap' ? 'lit' : 'unlit';
  if (!element.props.isLit) return 'unlit';
  return element.props.blendMode === 'additive' ? 'litAdditive' : 'lit';
}

function isDrawn({ element: { kind }, isVisible }: SceneEntry): boolean {
  return isVisible && (kind === 'sprite' || kind === 'tilemap' || kind === 'particles');
}

/** The 2D elements around a view, in draw order. A move or a change of looks leaves the plan valid. */
export class DrawPlan {
  readonly runs: DrawRun[] = [];
  private readonly region: Bounds;
  private readonly effectRegion: Bounds;
  private readonly placementsById = new Map<string, { entry: SceneEntry; run: DrawRun }>();

  constructor(
    private readonly index: SceneIndex,
    view: Bounds,
  ) {
    const size = scaleVector(getBoundsSize(view), REGION_RATIO);
    this.region = createBounds(getBoundsCenter(view), size);
    this.effectRegion = createBounds(
      getBoundsCenter(view),
      addVectors(size, { x: 2, y: 2, z: 0 }, EFFECT_REACH),
    );
    const entries = [
      ...new Set([
        ...index.querySurfaces((bounds) => overlapsInPlane(bounds, this.region)),
        ...index.listRepeatingEntries(),
      ]),
      ...index.queryIcons((bounds) => overlapsInPlane(bounds, this.effectRegion)),
    ];
    for (const entry of entries.filter(isDrawn).sort(compareDrawOrder)) {
      const style = getRunStyle(entry);
      let run = this.runs.at(-1);
      if (run?.style !== style || run.ids.length === MAX_RUN_LENGTH)
        this.runs.push((run = { style, ids: [] }));
      run.ids.push(entry.id);
      this.placementsById.set(entry.id, { entry, run });
    }
  }

  /** False once `view` has left the region, or has become so small that most of the plan is wasted. */
  coversView({ min, max }: Bounds): boolean {
    const { region } = this;
    const isInside =
      min.x >= region.min.x &&
      min.y >= region.min.y &&
      max.x <= region.max.x &&
      max.y <= region.max.y;
    return isInside && (max.x - min.x) * REGION_RATIO ** 2 > region.max.x - region.min.x;
  }

  /** Lists the offsets at which to draw an element that repeats. Returns null for any other. */
  findCopyOffsets({ element, hasSurface, worldBounds }: SceneEntry): Vector2[] | null {
    const axes = getRepeatAxes(element);
    return hasSurface && axes !== 'none' ? listCopyOffsets(worldBounds, axes, this.region) : null;
  }

  findRun(id: string): DrawRun | undefined {
    return this.placementsById.get(id)?.run;
  }

  /** Whether the plan still holds after the index entry with `id` was added, replaced or removed. */
  acceptsUpdate(id: string): boolean {
    const entry = this.index.findEntry(id);
    const placement = this.placementsById.get(id);
    if (!entry || !isDrawn(entry)) return !placement;
    if (!placement)
      return (
        getRepeatAxes(entry.element) === 'none' &&
        !overlapsInPlane(entry.worldBounds, entry.hasSurface ? this.region : this.effectRegion)
      );
    return (
      entry.treeKey === placement.entry.treeKey &&
      entry.element.layer === placement.entry.element.layer &&
      getRunStyle(entry) === placement.run.style
    );
  }
}
