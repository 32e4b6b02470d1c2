import { AppError } from '../../errors/AppError';
import type { SheetClip } from '../../project/records/asset';
import { MAX_TAGGED_FRAME_COUNT } from '../assetLimits';
import { makeNamesUnique } from '../uniqueNames';
import type { SheetFile, SheetTag } from './sheetFileSchema';

export const DEFAULT_FRAME_DURATION_SECONDS = 0.1;
export const DEFAULT_CLIP_NAME = 'default';

interface FrameSequence {
  name: string;
  indices: number[];
}

function readTag({ name, from, to, direction }: SheetTag, frameCount: number): FrameSequence {
  if (from > to || to >= frameCount)
    throw new AppError('assets.invalidAnimation', { location: `meta.frameTags.${name}` });
  const indices = Array.from({ length: to - from + 1 }, (_value, offset) => from + offset);
  if (direction?.endsWith('reverse')) indices.reverse();
  if (direction?.startsWith('pingpong')) indices.push(...indices.slice(1, -1).reverse());
  return { name, indices };
}

function readNamedAnimations({ frames, animations }: SheetFile): FrameSequence[] {
  const indexByName = new Map(frames.map(({ filename }, index) => [filename, index]));
  return Object.entries(animations ?? {}).map(([name, frameNames]) => ({
    name,
    indices: frameNames.map((frameName) => {
      const index = indexByName.get(frameName);
      if (index === undefined)
        throw new AppError('assets.invalidAnimation', { location: `animations.${name}` });
      return index;
    }),
  }));
}

/** Makes the clip `walk` from frames named `walk_01.png`, `walk_02.png` and so on. */
function groupNumberedFrames({ frames }: SheetFile): FrameSequence[] {
  const groups = new Map<string, { index: number; number: number }[]>();
  frames.forEach(({ filename }, index) => {
    const match = /[\s_./(-]{0,3}(\d{1,9})\)?(\.[a-z]{3,8})?$/i.exec(filename);
    if (!match) return;
    const name = filename.slice(0, match.index);
    const members = groups.get(name) ?? [];
    members.push({ index, number: Number(match[1]) });
    groups.set(name, members);
  });
  return [...groups]
    .filter(([, members]) => members.length > 1)
    .map(([name, members]) => ({
      name,
      indices: members
        .sort((first, second) => first.number - second.number)
        .map(({ index }) => index),
    }));
}

function listSequences(sheet: SheetFile): FrameSequence[] {
  let taggedFrameCount = 0;
  const tags = (sheet.meta?.frameTags ?? []).map((tag) => {
    const sequence = readTag(tag, sheet.frames.length);
    taggedFrameCount += sequence.indices.length;
    if (taggedFrameCount > MAX_TAGGED_FRAME_COUNT)
      throw new AppError('assets.tooManyFrames', { limit: MAX_TAGGED_FRAME_COUNT });
    return sequence;
  });
  const declaredSequences = [...tags, ...readNamedAnimations(sheet)];
  if (declaredSequences.length > 0) return declaredSequences;
  const groups = groupNumberedFrames(sheet);
  return groups.length > 0
    ? groups
    : [{ name: '', indices: sheet.frames.map((_frame, index) => index) }];
}

/** Returns the declared clips; else one for each run of numbered frame names; else one of all frames. */
export function readSheetClips(sheet: SheetFile): SheetClip[] {
  const ownClips = sheet.meta?.clips;
  if (ownClips?.some((clip) => clip.frames.some(({ index }) => index >= sheet.frames.length)))
    throw new AppError('assets.invalidAnimation', { location: 'meta.clips' });
  if (ownClips) return ownClips;

  const sequences = listSequences(sheet);
  const names = makeNamesUnique(sequences.map(({ name }) => name.trim() || DEFAULT_CLIP_NAME));
  return sequences.map(({ indices }, sequenceIndex) => ({
    name: names[sequenceIndex],
    frames: indices.map((index) => {
      const { duration } = sheet.frames[index];
      return {
        index,
        durationSeconds: duration ? duration / 1000 : DEFAULT_FRAME_DURATION_SECONDS,
      };
    }),
  }));
}

export function getClipDuration(clip: SheetClip): number {
  return clip.frames.reduce((sum, frame) => sum + frame.durationSeconds, 0);
}
