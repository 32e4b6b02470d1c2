import type { KeyframeClip } from '@glowsmith/engine/catalog/elements/animation';
import { snapKeyframeTime } from '@glowsmith/engine/project/edits/keyframeEdits';
import { sampleKeyframeClip } from '@glowsmith/engine/runtime/animation/keyframeSampling';
import { useEffect, useState } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useCanvasRequests } from '~/views/scene/canvasRequests';

interface ClipPreview {
  time: number;
  /** Whether the canvas shows the clip at `time` instead of the element's own values. */
  isPosed: boolean;
  isPlaying: boolean;
  seekTo(time: number): void;
  togglePlayback(): void;
}

/** The playhead of the keyframe editor. Editing the element's own values ends the pose. */
export function useClipPreview(elementId: string, clip: KeyframeClip): ClipPreview {
  const { store } = useProjectSession();
  const [time, setTime] = useState(0);
  const [mode, setMode] = useState<'hidden' | 'posed' | 'playing'>('hidden');

  useEffect(() => {
    if (mode === 'hidden') return undefined;
    const ownTransform = store.getRecord('element', elementId).transform;
    const {
      opacity,
      tint,
      pos = ownTransform.pos,
      rot = ownTransform.rot,
      scale = ownTransform.scale,
    } = sampleKeyframeClip(clip, time);
    const transform = { pos, rot, scale };
    useCanvasRequests.setState({ previewPose: { elementId, transform, opacity, tint } });
    return () => useCanvasRequests.setState({ previewPose: null });
  }, [store, elementId, clip, time, mode]);

  useEffect(
    () =>
      store.subscribe((changes) => {
        const isRepositioned = changes.some(
          ({ id, before, after }) =>
            id === elementId &&
            before?.recordType === 'element' &&
            after?.recordType === 'element' &&
            (before.transform !== after.transform || before.props !== after.props),
        );
        if (isRepositioned) setMode('hidden');
      }),
    [store, elementId],
  );

  useEffect(() => {
    if (mode !== 'playing') return undefined;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function advancePlayhead() {
      setTime(((Date.now() - startTime) / 1000) % clip.duration);
      frameId = requestAnimationFrame(advancePlayhead);
    });
    return () => cancelAnimationFrame(frameId);
  }, [mode, clip.duration]);

  function seekTo(newTime: number): void {
    setTime(snapKeyframeTime(newTime));
    setMode('posed');
  }

  return {
    time: Math.min(time, clip.duration),
    isPosed: mode !== 'hidden',
    isPlaying: mode === 'playing',
    seekTo,
    togglePlayback: () => (mode === 'playing' ? seekTo(time) : setMode('playing')),
  };
}
