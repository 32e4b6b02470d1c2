import { expect, test } from '@jest/globals';

import {
  appendClipFrame,
  createClip,
  limitClipFrames,
  moveClipFrame,
  setFrameDuration,
} from './clipEdits';
import { sliceSheet, suggestSheetGrid } from './sliceSheet';

const clip = createClip('walk', [0, 1, 2]);
const listIndices = ({ frames }) => frames.map(({ index }) => index);
const listDurations = ({ frames }) => frames.map(({ durationSeconds }) => durationSeconds);

test('a 4 by 2 grid with margin 1 and spacing 2 cuts 72 by 36 pixels into frames of 16', () => {
  const frames = sliceSheet(
    { width: 72, height: 36 },
    { columnCount: 4, rowCount: 2, margin: 1, spacing: 2 },
  );
  expect(frames.map(({ x, y, width, height }) => [x, y, width, height])).toEqual(
    [1, 19].flatMap((y) => [1, 19, 37, 55].map((x) => [x, y, 16, 16])),
  );
});

test('a grid that leaves no pixel for a frame is refused', () => {
  expect(() =>
    sliceSheet({ width: 8, height: 8 }, { columnCount: 2, rowCount: 1, margin: 4, spacing: 0 }),
  ).toThrow('assets.emptyGrid');
});

test('a strip is suggested as square frames', () => {
  expect(suggestSheetGrid({ width: 96, height: 16 })).toMatchObject({
    columnCount: 6,
    rowCount: 1,
  });
});

test('an appended frame lasts as long as the last one', () => {
  expect(listDurations(appendClipFrame(setFrameDuration(clip, 0.5, 2), 7))).toEqual([
    0.1, 0.1, 0.5, 0.5,
  ]);
});

test('a frame moves within its clip', () => {
  expect(listIndices(moveClipFrame(clip, 0, 1))).toEqual([1, 0, 2]);
});

test('a clip loses the frames that its sheet no longer has', () => {
  expect(listIndices(limitClipFrames(clip, 2))).toEqual([0, 1]);
});

test('a sheet that is sliced again starts from its current grid', () => {
  const image = { width: 72, height: 36 };
  const grid = { columnCount: 4, rowCount: 2, margin: 1, spacing: 2 };
  expect(suggestSheetGrid(image, sliceSheet(image, grid))).toEqual(grid);
});
