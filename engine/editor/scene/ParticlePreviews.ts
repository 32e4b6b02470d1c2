import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { Dimension } from '../../project/primitives';
import { ParticleEmitter } from '../../runtime/particles/ParticleEmitter';
import type { SceneEntry } from './SceneIndex';

const WARM_UP_STEP_COUNT = 24;
const MAX_WARM_UP_SECONDS = 4;
const MAX_STEP_SECONDS = 0.1;

interface Preview {
  entry: SceneEntry;
  emitter: ParticleEmitter;
}

/** The particles that the editor shows: a still moment of each emitter, and a running one for those that `advance` gets. */
export class ParticlePreviews {
  private readonly previewsById = new Map<string, Preview>();

  constructor(private readonly dimension: Dimension) {}

  getEmitter(entry: SceneEntry, props: ElementProps<'particles'>): ParticleEmitter {
    const preview = this.previewsById.get(entry.id);
    if (preview?.entry === entry) return preview.emitter;
    const emitter = new ParticleEmitter(this.dimension);
    // A stream is shown once it is fully developed, and a burst while it spreads.
    const seconds =
      props.isEmitting && props.rate > 0
        ? Math.min(props.lifetime.max, MAX_WARM_UP_SECONDS)
        : props.lifetime.min / 2;
    for (let step = 0; step < WARM_UP_STEP_COUNT; step += 1)
      stepEmitter(emitter, entry, props, seconds / WARM_UP_STEP_COUNT);
    this.previewsById.set(entry.id, { entry, emitter });
    return emitter;
  }

  /** Runs the visible emitters among `entries`, and returns their ids. */
  advance(entries: readonly SceneEntry[], elapsedSeconds: number): string[] {
    return entries.flatMap((entry) => {
      const { id, element, isVisible } = entry;
      if (element.kind !== 'particles' || !isVisible) return [];
      const emitter = this.previewsById.get(id)?.emitter ?? this.getEmitter(entry, element.props);
      this.previewsById.set(id, { entry, emitter });
      stepEmitter(emitter, entry, element.props, Math.min(elapsedSeconds, MAX_STEP_SECONDS));
      return [id];
    });
  }
}

/** A burst repeats whenever its particles are gone. */
function stepEmitter(
  emitter: ParticleEmitter,
  { worldMatrix }: SceneEntry,
  props: ElementProps<'particles'>,
  seconds: number,
): void {
  emitter.step(props, worldMatrix, seconds);
  if (emitter.count === 0) emitter.burst(props.burstCount);
}
