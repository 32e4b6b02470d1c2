import type { KeyframeClip } from '../../catalog/elements/animation';
import type { AssetRecord, SheetClip } from '../../project/records/asset';
import type { ElementAnimation } from '../../project/records/element';
import { TIME_TOLERANCE } from '../limits';
import { getLowerCase } from '../memoize';
import type { Entity } from '../world/Entity';

export type Clip = { name: string; duration: number } & (
  | { source: 'keyframes'; keyframes: KeyframeClip }
  | { source: 'sheet'; frames: SheetClip['frames'] }
  | { source: 'model' }
);

/** The clips of an element's animation or of an asset. Both are immutable. */
const clipsBySource = new WeakMap<ElementAnimation | AssetRecord, readonly Clip[]>();
const NO_CLIPS: readonly Clip[] = [];

function createClips(source: ElementAnimation | AssetRecord): readonly Clip[] {
  if ('keyframeClips' in source)
    return source.keyframeClips.map((keyframes) => ({
      source: 'keyframes',
      name: keyframes.name,
      duration: keyframes.duration,
      keyframes,
    }));
  if (source.type === 'animation')
    return source.clips.map(({ name, frames }) => ({
      source: 'sheet',
      name,
      frames,
      duration: frames.reduce((sum, frame) => sum + frame.durationSeconds, 0),
    }));
  if (source.type === 'glb')
    return source.clips.map(({ name, durationSeconds }) => ({
      source: 'model',
      name,
      duration: durationSeconds,
    }));
  return NO_CLIPS;
}

function findClipOf(
  source: ElementAnimation | AssetRecord | null | undefined,
  name: string,
  ignoresCase: boolean,
): Clip | undefined {
  if (!source) return undefined;
  if (!clipsBySource.has(source)) clipsBySource.set(source, createClips(source));
  const clips = clipsBySource.get(source)!;
  for (let index = 0; index < clips.length; index += 1) {
    const clip = clips[index];
    if (ignoresCase ? getLowerCase(clip.name) === getLowerCase(name) : clip.name === name)
      return clip;
  }
  return undefined;
}

/** Finds a keyframe clip, or a clip of the entity's sheet or model. An exact name wins over another casing. */
export function findClip(entity: Entity, name: string): Clip | undefined {
  const { animation } = entity.record;
  const assetId = entity.is('sprite')
    ? entity.props.sheet
    : entity.is('mesh')
      ? entity.props.model
      : null;
  const asset = entity.world.game.project.findRecord('asset', assetId);
  return (
    findClipOf(animation, name, false) ??
    findClipOf(asset, name, false) ??
    findClipOf(animation, name, true) ??
    findClipOf(asset, name, true)
  );
}

/** Returns the index in the sheet of the frame that shows at `time`. */
export function getSheetFrame(frames: SheetClip['frames'], time: number): number {
  let endTime = 0;
  for (let index = 0; index < frames.length; index += 1) {
    endTime += frames[index].durationSeconds;
    if (time < endTime - TIME_TOLERANCE) return frames[index].index;
  }
  return frames.at(-1)?.index ?? 0;
}
