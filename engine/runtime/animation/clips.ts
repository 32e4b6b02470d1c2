import type { KeyframeClip } from '../../catalog/elements/animation';
import type { SheetClip } from '../../project/records/asset';
import { TIME_TOLERANCE } from '../limits';
import type { Entity } from '../world/Entity';

export type Clip = { name: string; duration: number } & (
  | { source: 'keyframes'; keyframes: KeyframeClip }
  | { source: 'sheet'; frames: SheetClip['frames'] }
  | { source: 'model' }
);

function listClips(entity: Entity): Clip[] {
  const clips = (entity.record.animation?.keyframeClips ?? []).map((keyframes): Clip => ({
    source: 'keyframes',
    name: keyframes.name,
    duration: keyframes.duration,
    keyframes,
  }));
  const assetId = entity.is('sprite')
    ? entity.props.sheet
    : entity.is('mesh')
      ? entity.props.model
      : null;
  const asset = entity.world.game.project.findRecord('asset', assetId);
  if (asset?.type === 'animation') {
    for (const { name, frames } of asset.clips) {
      clips.push({
        source: 'sheet',
        name,
        frames,
        duration: frames.reduce((sum, frame) => sum + frame.durationSeconds, 0),
      });
    }
  } else if (asset?.type === 'glb') {
    for (const { name, durationSeconds } of asset.clips)
      clips.push({ source: 'model', name, duration: durationSeconds });
  }
  return clips;
}

/** Finds a keyframe clip, or a clip of the entity's sheet or model. An exact name wins over another casing. */
export function findClip(entity: Entity, name: string): Clip | undefined {
  const clips = listClips(entity);
  return (
    clips.find((clip) => clip.name === name) ??
    clips.find((clip) => clip.name.toLowerCase() === name.toLowerCase())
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
