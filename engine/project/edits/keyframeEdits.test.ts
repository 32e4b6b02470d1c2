import { putKeyframe, removeKeyframe } from './keyframeEdits';

function createClip(...entries) {
  const emptyClip = { name: 'Fade', duration: 2, tracks: {} };
  return entries.reduce(
    (clip, [time, value]) => putKeyframe(clip, 'opacity', { time, value, easing: 'linear' }),
    emptyClip,
  );
}

test('keyframes stay sorted, with one keyframe at each time', () => {
  const clip = createClip([1, 0.2], [0, 1], [1, 0.5]);
  expect(clip.tracks.opacity.map(({ time, value }) => [time, value])).toEqual([
    [0, 1],
    [1, 0.5],
  ]);
});

test('removing the last keyframe removes its track', () => {
  expect(removeKeyframe(createClip([1, 0.2]), 'opacity', 1).tracks).toEqual({});
});
